import { raw } from 'sql-template-tag';

export async function everyRow(server) {
  const { db } = server.work;
  const tables = await db.column(raw('SELECT tablename FROM pg_tables WHERE schemaname = current_schema()'));
  return (
    await db.column(raw(tables.map((table) => `SELECT to_json(t)::text FROM ${table} t`).join(' UNION ALL ')))
  ).join('\n');
}

/** As `table.column`: all that can hold what somebody typed. Generated columns only repeat others. */
export const textColumns = (server) =>
  server.work.db.column(
    raw(`
      SELECT table_name || '.' || column_name FROM information_schema.columns
      WHERE table_schema = current_schema() AND is_generated = 'NEVER'
        AND ltrim(udt_name, '_') IN ('text', 'varchar', 'bpchar', 'json', 'jsonb', 'bytea', 'tsvector')`),
  );

/** Opens the member's request. `ticked` chooses among the mentions, and without it the admin decides nothing. */
export async function askToErase(admin, member) {
  const path = `/deletion-requests/${(await member.post('/deletion-requests')).id}`;
  const mentions = async () => (await admin.get(`${path}/mentions`)).items;
  async function complete(ticked?) {
    if (!ticked) return admin.post(`${path}/complete`);
    const doubtful = (await mentions()).filter(({ certain }) => !certain);
    const ids = (wanted) => doubtful.filter((each) => ticked(each) === wanted).map(({ id }) => id);
    return admin.post(`${path}/complete`, { strike: ids(true), keep: ids(false) });
  }
  return { path, mentions, complete };
}

export const asSuggested = ({ suggested }) => suggested;

/** "Paid to [Ann Lee] (ticked)" */
export const shown = ({ before, words, after, certain, suggested }) =>
  `${before}[${words}]${after} (${certain ? 'certain' : suggested ? 'ticked' : 'unticked'})`;
