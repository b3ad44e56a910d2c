import type { Document } from '@corporate-car/domain/documents';
import type { ExpiringDocument } from '@corporate-car/domain/reminders';
import sql from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { among } from '../db/fragments';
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
