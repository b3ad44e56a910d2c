import sql, { raw, type Sql } from 'sql-template-tag';
import type { Scope } from '../context';
import { idArray } from '../db/fragments';

export interface Person {
  email: string;
  /** With every one that they have had. */
  names: string[];
  phones: string[];
}

/** Undefined once they are erased. */
export function findPerson({ db, company }: Scope, userId: string): Promise<Person | undefined> {
  return db.maybe(sql`
    SELECT email, array_remove(former_names || display_name, email) AS names, array_remove(former_phones || phone, NULL) AS phones
    FROM users WHERE id = ${userId} AND company_id = ${company.id} AND email IS NOT NULL`);
}

export function otherNamesMatching({ db, company }: Scope, userId: string, sieve: string): Promise<string[]> {
  return db.column(sql`
    SELECT DISTINCT name FROM users, unnest(former_names || display_name) name
    WHERE company_id = ${company.id} AND id <> ${userId} AND name <> email AND name ~ ${sieve}`);
}

/** By table, the rows `t` with text that go whole. What a manager or agent answered to others stays. */
export const goesWith = (userId: string): Record<string, Sql | undefined> => ({
  messages: sql`t.thread_id = ${userId}`,
  ticket_messages: sql`t.ticket_id IN (SELECT id FROM support_tickets WHERE user_id = ${userId})`,
  support_tickets: sql`t.user_id = ${userId}`,
  timeline_entries: sql`
    t.actor_id = ${userId} AND t.kind = 'comment' AND (
      (SELECT role FROM users WHERE id = ${userId}) = 'driver'
      OR t.record_id IN (SELECT id FROM service_requests WHERE driver_id = ${userId}))`,
});

/** Deletes what is personal. Returns the ids of the records whose files must go too. */
export async function deletePersonalRecords({ db, company }: Scope, userId: string): Promise<string[]> {
  const withFiles = await db.column<string>(sql`
    SELECT id FROM documents WHERE owner_id = ${userId} UNION ALL SELECT id FROM fines WHERE driver_id = ${userId}
    UNION ALL SELECT id FROM messages WHERE thread_id = ${userId}`);

  for (const statement of [
    sql`DELETE FROM notifications WHERE company_id = ${company.id} AND (
      ${userId} IN (user_id, about_user_id) OR ref_path = ${`/threads/${userId}`}
      OR ref_path IN (SELECT '/support-tickets/' || id FROM support_tickets WHERE user_id = ${userId})
      OR ref_path IN (SELECT '/documents/' || id FROM documents WHERE owner_id = ${userId}))`,
    ...Object.entries(goesWith(userId)).map(
      ([table, goes]) => sql`DELETE FROM ${raw(table)} t WHERE t.company_id = ${company.id} AND ${goes}`,
    ),
    sql`DELETE FROM documents WHERE owner_id = ${userId}`,
    sql`UPDATE fines SET receipt_path = NULL WHERE driver_id = ${userId}`,
    sql`UPDATE client_writes SET remains = NULL
      WHERE user_id IN (SELECT id FROM users WHERE company_id = ${company.id}) AND remains ->> 'ownerId' = ${userId}`,
    sql`DELETE FROM threads WHERE id = ${userId}`,
    ...['thread_reads', 'policy_acks', 'client_writes', 'attempts'].map(
      (table) => sql`DELETE FROM ${raw(table)} WHERE user_id = ${userId}`,
    ),
  ]) {
    await db.run(statement);
  }
  return withFiles;
}

/** Text that was copied from a record, and may have outlived what it quotes. */
export interface Copy {
  id: string;
  text: string;
  refPath: string | null;
}

const noticeText = sql`n.title || ' ' || n.body`;

/** Those about policies and documents are left out, since they quote nothing that an erasure changes. */
export function noticesMatching({ db, company }: Scope, sieve: string): Promise<Copy[]> {
  return db.rows(sql`
    SELECT id, ${noticeText} AS text, ref_path AS "refPath" FROM notifications n
    WHERE company_id = ${company.id} AND category NOT IN ('policy', 'document') AND ${noticeText} ~ ${sieve}`);
}

export const deleteNotices = ({ db }: Scope, ids: string[]): Promise<void> =>
  db.run(sql`DELETE FROM notifications WHERE id = ANY (${idArray(ids)})`);

/** A record's notices that hold both pieces of text. */
export function deleteNoticesQuoting(
  { db, company }: Scope,
  quotes: { refPath: string | null; pieces: [string, string] }[],
): Promise<void> {
  return db.run(sql`
    DELETE FROM notifications n USING json_to_recordset(${JSON.stringify(quotes)}) AS quoted ("refPath" text, pieces text[])
    WHERE n.ref_path = quoted."refPath" AND n.company_id = ${company.id}
      AND strpos(${noticeText}, pieces[1]) > 0 AND strpos(${noticeText}, pieces[2]) > 0`);
}

export function remainsMatching({ db, company }: Scope, sieve: string): Promise<Copy[]> {
  return db.rows(sql`
    SELECT record_id AS id, remains::text AS text, NULL AS "refPath" FROM client_writes
    WHERE user_id IN (SELECT id FROM users WHERE company_id = ${company.id}) AND remains::text ~ ${sieve}`);
}

export const replaceRemains = ({ db }: Scope, id: string, remains: unknown): Promise<void> =>
  db.run(sql`UPDATE client_writes SET remains = ${JSON.stringify(remains)} WHERE record_id = ${id}`);
