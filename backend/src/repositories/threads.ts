import type { InputOf, PageQuery } from '@corporate-car/domain/endpoint';
import type { Message, Thread, threadEndpoints } from '@corporate-car/domain/threads';
import sql, { type Sql } from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { whether } from '../db/fragments';
import { selectPage, type JsonPage } from '../db/pages';
import { writesTo } from './records';
import { visible } from './visibility';

export const messages = writesTo<Omit<Message, 'senderName' | 'readBy' | 'writtenAt'> & { writtenAt?: string }>(
  'messages',
);

// Unread means written by the other side: the driver for a manager, any manager for the driver.
const threadColumns = ({ actor }: Context): Sql => sql`
  u.id, u.display_name AS "driverName", u.status AS "driverStatus", iso(t.last_message_at) AS "lastMessageAt",
  t.unanswered IS TRUE AS unanswered,
  (SELECT left(text, 200) FROM messages WHERE thread_id = u.id ORDER BY seq DESC LIMIT 1) AS "lastText",
  (SELECT count(*) FROM messages WHERE thread_id = u.id AND (sender_id = u.id) <> (u.id = ${actor.id})
     AND seq > coalesce((SELECT seq FROM thread_reads WHERE thread_id = u.id AND user_id = ${actor.id}), 0)) AS unread`;

const messageColumns = sql`
  m.id, m.thread_id AS "threadId", m.seq, m.sender_id AS "senderId",
  (SELECT display_name FROM users WHERE id = m.sender_id) AS "senderName", m.text, m.photo_path AS "photoPath",
  iso(coalesce(m.written_at, m.sent_at)) AS "writtenAt", iso(m.sent_at) AS "sentAt",
  m.client_id AS "clientId", m.sender_id || ARRAY(
    SELECT user_id FROM thread_reads WHERE thread_id = m.thread_id AND seq >= m.seq AND user_id <> m.sender_id) AS "readBy"`;

export function pageOfThreads(
  context: Context,
  query: InputOf<typeof threadEndpoints.list>,
): Promise<JsonPage<Thread>> {
  const where = [
    visible(context, 'threads', 't'),
    sql`t.last_message_at IS NOT NULL`,
    whether(query.unanswered, sql`t.unanswered`),
  ];
  return selectPage(
    context.db,
    {
      columns: threadColumns(context),
      from: sql`threads t JOIN users u ON u.id = t.id`,
      where,
      order: { 't.last_message_at': 'timestamptz', 't.id': 'uuid' },
      descending: true,
    },
    query,
  );
}

/** Every driver has a thread, even before its first message. */
export function findThread(context: Context, id: string): Promise<Thread | undefined> {
  return context.db.maybe(sql`
    SELECT ${threadColumns(context)} FROM users u LEFT JOIN threads t ON t.id = u.id
    WHERE u.id = ${id} AND u.company_id = ${context.company.id}
      AND (t.id IS NOT NULL OR (u.role = 'driver' AND u.status <> 'removed'))`);
}

/** Also locks the thread, so that its messages commit in the order of their numbers. */
export function nextMessageSeq({ db, company }: Scope, threadId: string): Promise<number> {
  return db.value(sql`
    INSERT INTO threads AS t (id, company_id, last_seq) VALUES (${threadId}, ${company.id}, 1)
    ON CONFLICT (id) DO UPDATE SET last_seq = t.last_seq + 1 RETURNING last_seq`);
}

export function summarizeThread({ db, company }: Scope, id: string): Promise<void> {
  const last = sql`FROM messages WHERE thread_id = t.id ORDER BY seq DESC LIMIT 1`;
  return db.run(sql`
    UPDATE threads t SET last_message_at = (SELECT sent_at ${last}), unanswered = (SELECT sender_id = t.id ${last}) IS TRUE
    WHERE t.id = ${id} AND t.company_id = ${company.id}`);
}

export function pageOfMessages(context: Context, query: PageQuery & { id: string }): Promise<JsonPage<Message>> {
  const where = [visible(context, 'messages', 'm'), sql`m.thread_id = ${query.id}`];
  return selectPage(
    context.db,
    { columns: messageColumns, from: sql`messages m`, where, order: { 'm.seq': 'bigint' }, descending: true },
    query,
  );
}

export function messagesAfter(context: Context, threadId: string, seq: number): Promise<Message[]> {
  return context.db.rows(sql`
    SELECT ${messageColumns} FROM messages m
    WHERE ${visible(context, 'messages', 'm')} AND m.thread_id = ${threadId} AND m.seq > ${seq} ORDER BY m.seq LIMIT 200`);
}

export function lastMessageSeq({ db, company }: Scope, threadId: string): Promise<number> {
  return db.value(
    sql`SELECT coalesce(max(last_seq), 0) FROM threads WHERE id = ${threadId} AND company_id = ${company.id}`,
  );
}

export function findMessage({ db, company }: Scope, id: string): Promise<Message | undefined> {
  return db.maybe(sql`SELECT ${messageColumns} FROM messages m WHERE m.id = ${id} AND m.company_id = ${company.id}`);
}

/** Hides a deleted message's notices for good, since no premise of a thread is `deleted`. Returns who had them. */
export function retractMessageNotices(
  { db, company, now }: Scope,
  { refPath, key }: { refPath: string; key: string },
): Promise<string[]> {
  return db.column(sql`
    UPDATE notifications SET body = '', premise = 'deleted', withdrawn_at = ${now}
    WHERE ref_path = ${refPath} AND key = ${key} AND company_id = ${company.id} RETURNING user_id`);
}

/** Returns whether the mark moved. */
export async function setReadMark({ db, actor }: Context, threadId: string, seq: number | undefined): Promise<boolean> {
  const moved = await db.rows(sql`
    INSERT INTO thread_reads AS mark (thread_id, user_id, seq)
    SELECT id, ${actor.id}, least(last_seq, ${seq}) FROM threads WHERE id = ${threadId}
    ON CONFLICT (thread_id, user_id) DO UPDATE SET seq = excluded.seq WHERE mark.seq < excluded.seq RETURNING 1`);
  return moved.length > 0;
}
