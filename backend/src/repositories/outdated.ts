import sql from 'sql-template-tag';
import type { Scope } from '../context';

/** Takes some of a subject's outdated records off the list. Two servers that start together take turns. */
export function takeOutdated({ db, company }: Scope, subject: string, atMost: number): Promise<string[]> {
  const ours = sql`company_id = ${company.id} AND subject = ${subject}`;
  return db.column(sql`
    DELETE FROM outdated WHERE ${ours} AND record_id = ANY (ARRAY(
      SELECT record_id FROM outdated WHERE ${ours} ORDER BY record_id LIMIT ${atMost} FOR UPDATE))
    RETURNING record_id`);
}
