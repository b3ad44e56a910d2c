import type pg from 'pg';
import type { Sql } from 'sql-template-tag';
import { explainFailure } from './failures';

const MAX_PREPARED = 1000;
const statementNames = new Map<string, string>();

const isBulky = (value: unknown): boolean =>
  (Array.isArray(value) && value.length > 20) || (typeof value === 'string' && value.length > 10_000);

/** Statements are planned once per connection, except with bulk input, which needs a plan of its own. */
function statementName(text: string, values: unknown[]): string | undefined {
  if (values.length === 0 || values.some(isBulky)) return undefined;
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED)
    statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

export async function send(client: pg.PoolClient, { text, values }: Sql): Promise<pg.QueryResult> {
  try {
    return await client.query({ name: statementName(text, values), text, values });
  } catch (error) {
    throw explainFailure(error);
  }
}
