import sql, { raw } from 'sql-template-tag';
import type { Work } from '../context';

/** Gives the planner fresh figures for the tables that have grown by half since it last looked. */
export async function analyzeGrownTables({ db }: Work): Promise<void> {
  const grown = await db.column<string>(sql`
    SELECT quote_ident(relname) FROM pg_class
    WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r' AND pg_relation_size(oid) / 8192 > relpages * 1.5 + 8`);
  if (grown.length > 0) await db.run(raw(`ANALYZE (SKIP_LOCKED) ${grown.join()}`));
}

/** What PostgreSQL's background processes would do. The embedded engine has none. */
export async function vacuumAndCheckpoint({ db }: Work): Promise<void> {
  const tables = await db.column<string>(sql`SELECT oid::regclass::text FROM pg_class WHERE relkind = 'r'`);
  for (const table of tables) await db.run(raw(`VACUUM ${table}`));
  await db.run(raw('CHECKPOINT'));
}
