import sql, { raw } from 'sql-template-tag';
import type { Work } from '../context';
import { SCHEMA } from '../db/database';
import type { Assignment } from './restoredAccess';

/** What one restore leaves for the next. It is the schema's comment, so it swaps with the data and no backup brings it back. */
export interface Lineage {
  /** When the backup was made that this installation began from. */
  forkedAt?: string;
  /** The drivers of cars that a restore took away, for a restore that brings those back. */
  setAside: Assignment[];
}

export const readLineage = ({ db }: Work): Promise<Lineage> =>
  db.value(sql`
    SELECT coalesce(obj_description(${SCHEMA}::text::regnamespace, 'pg_namespace'), '{"setAside":[]}')::json`);

export async function saveLineage({ db }: Work, lineage: Lineage): Promise<void> {
  const comment = sql`SELECT format('COMMENT ON SCHEMA %I IS %L', ${SCHEMA}::text, ${JSON.stringify(lineage)}::text)`;
  await db.run(raw(await db.value(comment)));
}
