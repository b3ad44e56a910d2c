import sql, { raw } from 'sql-template-tag';
import type { Work } from '../context';

/** Those that have grown by half since the planner last looked. */
export const grownTables = ({ db }: Work): Promise<string[]> =>
  db.column(sql`
    SELECT quote_ident(relname) FROM pg_class
    WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r' AND pg_relation_size(oid) / 8192 > relpages * 1.5 + 8`);

/** Without a backup's temporary table, which may be gone before its turn. */
export const everyTable = ({ db }: Work): Promise<string[]> =>
  db.column(sql`SELECT oid::regclass::text FROM pg_class WHERE relkind = 'r' AND relpersistence <> 't'`);

/** Until the commit, ANALYZE reads 3,000 rows of a table instead of 30,000. */
export const takeSmallSamples = ({ db }: Work): Promise<void> =>
  db.run(raw('SET LOCAL default_statistics_target = 10'));

export const analyze = ({ db }: Work, table: string): Promise<void> => db.run(raw(`ANALYZE (SKIP_LOCKED) ${table}`));
export const vacuum = ({ db }: Work, table: string): Promise<void> => db.run(raw(`VACUUM ${table}`));
export const checkpoint = ({ db }: Work): Promise<void> => db.run(raw('CHECKPOINT'));
