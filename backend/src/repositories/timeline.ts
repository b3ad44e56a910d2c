import type { TimelineEntry } from '@corporate-car/domain/timeline';
import sql, { type Sql } from 'sql-template-tag';
import type { Context, Scope } from '../context';

export type Step = Pick<TimelineEntry, 'kind'> & Partial<Pick<TimelineEntry, 'status' | 'text' | 'details'>>;

export const timelineOf = (recordId: Sql): Sql => sql`(
  SELECT coalesce(json_agg(entry ORDER BY entry.seq), '[]') FROM (
    SELECT t.seq, t.kind, t.status, t.actor_id AS "actorId",
      (SELECT display_name FROM users WHERE id = t.actor_id) AS "actorName", iso(t.at) AS at, t.text, t.details
    FROM timeline_entries t WHERE t.record_id = ${recordId}) entry)`;

/** The record must be locked, or new. */
export function appendStep({ db, company, actor, now }: Context, recordId: string, step: Step): Promise<void> {
  return db.run(sql`
    INSERT INTO timeline_entries (record_id, seq, company_id, kind, status, actor_id, at, text, details)
    SELECT ${recordId}, coalesce(max(seq), 0) + 1, ${company.id}, ${step.kind}, ${step.status}, ${actor.id}, ${now},
      ${step.text || null}, ${JSON.stringify(step.details ?? {})}
    FROM timeline_entries WHERE record_id = ${recordId}`);
}

export function deleteTimeline({ db, company }: Scope, recordId: string): Promise<void> {
  return db.run(sql`DELETE FROM timeline_entries WHERE record_id = ${recordId} AND company_id = ${company.id}`);
}
