import sql, { join, raw } from 'sql-template-tag';
import { latestNow } from '../clock';
import type { Context, Work } from '../context';
import { among, values } from '../db/fragments';
import { visible } from './visibility';

const HOLDERS = ['service_requests', 'documents', 'fines', 'incidents', 'messages'] as const;
export type MediaHolder = (typeof HOLDERS)[number];

const unlinked = sql`NOT EXISTS (SELECT FROM media_links WHERE path = m.path)`;

export function insertMedia(context: Context, path: string, bytes: number): Promise<void> {
  const { db, company, actor } = context;
  return db.run(
    sql`INSERT INTO media ${values({ path, bytes, companyId: company.id, uploaderId: actor.id, createdAt: latestNow(context) })}`,
  );
}

/** Undefined when the company has no such file. One that no record uses yet is its uploader's alone. */
export async function maySeeMedia(context: Context, path: string): Promise<boolean | undefined> {
  const throughRecords = HOLDERS.map(
    (table) => sql`
    EXISTS (
      SELECT FROM media_links l JOIN ${raw(table)} t ON t.id = l.record_id
      WHERE l.path = m.path AND l.record_type = ${table} AND ${visible(context, table, 't')})`,
  );
  const [allowed] = await context.db.column<boolean>(sql`
    SELECT (m.uploader_id = ${context.actor.id} AND ${unlinked}) OR ${join(throughRecords, ' OR ')}
    FROM media m WHERE m.path = ${path} AND m.company_id = ${context.company.id}`);
  return allowed;
}

/** Those of the paths that the member uploaded, or that the record already has. */
export function attachableAmong({ db, actor }: Context, paths: string[], recordIds: string[]): Promise<string[]> {
  return db.column(sql`
    SELECT m.path FROM media m
    WHERE m.path ${among(paths)} AND (
      m.uploader_id = ${actor.id} OR EXISTS (SELECT FROM media_links WHERE path = m.path AND record_id ${among(recordIds)}))
    FOR KEY SHARE`);
}

export function insertLinks({ db }: Work, holder: MediaHolder, recordIds: string[], paths: string[]): Promise<void> {
  return db.run(sql`
    INSERT INTO media_links (record_id, record_type, path)
    SELECT id, ${holder}, path FROM unnest(${recordIds}::uuid[]) id, unnest(${paths}::text[]) path ON CONFLICT DO NOTHING`);
}

export function deleteLinks({ db }: Work, recordIds: string[], keep: string[]): Promise<string[]> {
  return db.column(
    sql`DELETE FROM media_links WHERE record_id ${among(recordIds)} AND path <> ALL (${keep}) RETURNING path`,
  );
}

/** Moves the chosen files to the trash, unless a record still uses them. */
export function trashUnlinked(
  { db }: Work,
  which: { paths: string[] } | { uploaderId: string } | { before: Date },
): Promise<void> {
  const chosen =
    'paths' in which
      ? sql`m.path ${among(which.paths)}`
      : 'uploaderId' in which
        ? sql`m.uploader_id = ${which.uploaderId}`
        : sql`m.created_at < ${which.before}`;
  return db.run(sql`
    WITH gone AS (DELETE FROM media m WHERE ${chosen} AND ${unlinked} RETURNING path)
    INSERT INTO media_trash SELECT path FROM gone ON CONFLICT DO NOTHING`);
}

export const someTrash = ({ db }: Work): Promise<string[]> => db.column(sql`SELECT path FROM media_trash LIMIT 500`);

export const forgetTrash = ({ db }: Work, paths: string[]): Promise<void> =>
  db.run(sql`DELETE FROM media_trash WHERE path ${among(paths)}`);
