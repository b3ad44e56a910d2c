import { DELETED_USER } from '@corporate-car/domain/deletionRequests';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Scope } from '../context';
import { summarizeThread } from './threads';

/** Deletes what is personal. Returns the ids of the records whose files must go too. */
export async function deletePersonalRecords(scope: Scope, userId: string): Promise<string[]> {
  const { db, company } = scope;
  const ours = sql`company_id = ${company.id}`;
  const licences = await db.column<string>(sql`DELETE FROM documents WHERE owner_id = ${userId} RETURNING id`);
  const receipts = await db.column<string>(
    sql`UPDATE fines SET receipt_path = NULL WHERE driver_id = ${userId} RETURNING id`,
  );
  const messages = await db.rows<{ id: string; threadId: string }>(sql`
    DELETE FROM messages WHERE ${ours} AND ${userId} IN (thread_id, sender_id) RETURNING id, thread_id AS "threadId"`);

  for (const statement of [
    sql`DELETE FROM notifications WHERE ${ours} AND (
      ${userId} IN (user_id, about_user_id) OR ref_path = ${`/threads/${userId}`}
      OR ref_path IN (SELECT '/support-tickets/' || id FROM support_tickets WHERE user_id = ${userId}))`,
    sql`DELETE FROM threads WHERE id = ${userId}`,
    sql`DELETE FROM thread_reads WHERE user_id = ${userId}`,
    sql`DELETE FROM support_tickets WHERE user_id = ${userId}`,
    sql`DELETE FROM ticket_messages WHERE author_id = ${userId}`,
    sql`DELETE FROM policy_acks WHERE user_id = ${userId}`,
    sql`DELETE FROM client_writes WHERE user_id = ${userId}`,
    sql`DELETE FROM timeline_entries WHERE actor_id = ${userId} AND kind = 'comment'`,
  ]) {
    await db.run(statement);
  }
  for (const threadId of new Set(messages.map((message) => message.threadId))) await summarizeThread(scope, threadId);
  return [...licences, ...receipts, ...messages.map((message) => message.id)];
}

/** Regular expressions: what identifies the person in any text, and what does so in their own records. */
export interface Mentions {
  anywhere: string;
  inOwnRecords: string;
}

export async function strikeMentions({ db, company }: Scope, userId: string, mentions: Mentions): Promise<void> {
  const drove = sql`driver_id = ${userId}`;
  const ownIds = sql`SELECT id FROM service_requests WHERE ${drove} UNION ALL SELECT id FROM incidents WHERE ${drove} UNION ALL SELECT id FROM fines WHERE ${drove}`;
  const freeText: [table: string, columns: string[], own?: Sql][] = [
    ['service_requests', ['description', 'note', 'workshop'], drove],
    ['incidents', ['description', 'location_text', 'other_party', 'resolution'], drove],
    ['fines', ['violation', 'location', 'payment_url'], drove],
    ['expenses', ['note'], sql`source_id IN (${ownIds})`],
    ['timeline_entries', ['text'], sql`actor_id = ${userId} OR record_id IN (${ownIds})`],
    ['messages', ['text']],
    ['support_tickets', ['subject']],
    ['ticket_messages', ['text']],
    ['policies', ['title', 'body_md']],
    ['documents', ['title', 'number']],
    ['workshops', ['address']],
  ];
  const patternFor = (own = raw('false')): Sql =>
    sql`CASE WHEN ${own} THEN ${mentions.inOwnRecords} ELSE ${mentions.anywhere} END`;

  for (const [table, names, own] of freeText) {
    const [columns, pattern] = [names.map(raw), patternFor(own)];
    await db.run(sql`
      UPDATE ${raw(table)}
      SET ${join(columns.map((column) => sql`${column} = regexp_replace(${column}, ${pattern}, ${DELETED_USER}, 'g')`))}
      WHERE company_id = ${company.id} AND concat_ws(' ', ${join(columns)}) ~ ${pattern}`);
  }
  await db.run(sql`
    DELETE FROM notifications WHERE company_id = ${company.id}
      AND title || ' ' || body ~ ${patternFor(sql`right(ref_path, 36) IN (SELECT id::text FROM (${ownIds}) own)`)}`);
  await db.run(sql`
    UPDATE client_writes SET remains = NULL
    WHERE remains::text ~ ${`${userId}|${mentions.anywhere}`} AND user_id IN (SELECT id FROM users WHERE company_id = ${company.id})`);
}
