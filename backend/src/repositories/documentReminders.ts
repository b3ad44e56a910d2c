import type { Document } from '@corporate-car/domain/documents';
import type { ExpiringDocument } from '@corporate-car/domain/reminders';
import sql from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { among, idArray } from '../db/fragments';
import { ownerColumns } from './documents';
import { visible } from './visibility';

export type WatchedDocument = ExpiringDocument & Pick<Document, 'ownerType' | 'ownerId' | 'version'>;

const columns = sql`d.id, ${ownerColumns}, d.type, d.title, d.expires_on AS "expiresOn", d.reminded_stages AS "remindedStages", d.version`;

export function lockDocumentsToRemind({ db, company, today }: Scope, limit: number): Promise<WatchedDocument[]> {
  return db.rows(sql`
    SELECT ${columns} FROM documents d WHERE d.company_id = ${company.id} AND d.remind_on <= ${today}
    ORDER BY d.remind_on LIMIT ${limit} FOR NO KEY UPDATE`);
}

export function setRemindedStages({ db }: Scope, ids: string[], stages: number[]): Promise<void> {
  return db.run(sql`UPDATE documents SET reminded_stages = ${stages} WHERE id ${among(ids)}`);
}

export function documentsToRemindNext(context: Context, limit: number): Promise<WatchedDocument[]> {
  return context.db.rows(sql`
    SELECT ${columns} FROM documents d WHERE ${visible(context, 'documents', 'd')} AND d.remind_on IS NOT NULL
    ORDER BY d.remind_on LIMIT ${limit}`);
}

export function documentsExpiringFrom(context: Context, day: string, limit: number): Promise<WatchedDocument[]> {
  return context.db.rows(sql`
    SELECT ${columns} FROM documents d
    WHERE ${visible(context, 'documents', 'd')} AND d.watched AND d.ends_on >= ${day} AND d.ends_on < 'infinity'
    ORDER BY d.ends_on LIMIT ${limit}`);
}

/** One sending of a reminder, to however many people. */
export interface SentReminder {
  refPath: string;
  premise: string;
  key: string;
  title: string;
  sentAt: string;
}

export function remindersSentAbout({ db }: Scope, refPaths: string[]): Promise<SentReminder[]> {
  return db.rows(sql`
    SELECT sent.* FROM json_array_elements_text(${JSON.stringify(refPaths)}) AS wanted (path), LATERAL (
      SELECT ref_path AS "refPath", premise, key, title, iso(min(created_at)) AS "sentAt"
      FROM notifications WHERE ref_path = wanted.path AND premise IS NOT NULL GROUP BY 1, 2, 3, 4) sent`);
}

export async function retitleReminders({ db }: Scope, reminders: SentReminder[]): Promise<void> {
  if (reminders.length === 0) return;
  const titles = JSON.stringify(Object.fromEntries(reminders.map(({ key, title }) => [key, title])));
  await db.run(sql`
    UPDATE notifications SET title = ${titles}::jsonb ->> key
    WHERE ref_path ${among(reminders.map(({ refPath }) => refPath))} AND ${titles}::jsonb ? key`);
}

export const ownersOfDocuments = ({ db }: Scope, ids: string[]): Promise<string[]> =>
  db.column(sql`SELECT DISTINCT owner_id FROM documents WHERE id = ANY (${idArray(ids)})`);
