import type pg from 'pg';
import { raw, type Sql } from 'sql-template-tag';
import { explainFailure, isDeadlock, unreachable } from './failures';

const MAX_PREPARED = 500;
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

async function send(client: pg.PoolClient, { text, values }: Sql): Promise<pg.QueryResult> {
  try {
    return await client.query({ name: statementName(text, values), text, values });
  } catch (error) {
    throw explainFailure(error);
  }
}

export async function withClient<T>(pool: pg.Pool, work: (client: pg.PoolClient) => Promise<T>): Promise<T> {
  const client = await pool.connect().catch((error: unknown) => Promise.reject(unreachable(error)));
  try {
    return await work(client);
  } finally {
    client.release();
  }
}

interface Transaction {
  client: pg.PoolClient;
  hooks: (() => void)[];
}

const DEADLOCK_ATTEMPTS = 4;

/** The pool, or one transaction in it. */
export class Db {
  constructor(
    private readonly pool: pg.Pool,
    private readonly open?: Transaction,
  ) {}

  private query(query: Sql): Promise<pg.QueryResult> {
    return this.open ? send(this.open.client, query) : withClient(this.pool, (client) => send(client, query));
  }

  async rows<T>(query: Sql): Promise<T[]> {
    return (await this.query(query)).rows as T[];
  }

  async maybe<T>(query: Sql): Promise<T | undefined> {
    return (await this.rows<T>(query))[0];
  }

  async one<T>(query: Sql): Promise<T> {
    const row = await this.maybe<T>(query);
    if (row === undefined) throw new Error('Expected a row');
    return row;
  }

  /** The first column of each row. */
  async column<T>(query: Sql): Promise<T[]> {
    return (await this.rows<object>(query)).map((row) => Object.values(row)[0] as T);
  }

  async value<T>(query: Sql): Promise<T> {
    return Object.values(await this.one<object>(query))[0] as T;
  }

  async run(query: Sql): Promise<void> {
    await this.query(query);
  }

  afterCommit(hook: () => void): void {
    if (this.open) this.open.hooks.push(hook);
    else hook();
  }

  /** Inside a transaction, joins it. The loser of a deadlock runs again, so `work` must act on the database alone. */
  async transaction<T>(work: (db: Db) => Promise<T>): Promise<T> {
    if (this.open) return work(this);
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await withClient(this.pool, (client) => this.attempt(client, work));
      } catch (error) {
        if (!isDeadlock(error)) throw error;
        if (attempt === DEADLOCK_ATTEMPTS) throw unreachable(error);
      }
    }
  }

  private async attempt<T>(client: pg.PoolClient, work: (db: Db) => Promise<T>): Promise<T> {
    const hooks: Transaction['hooks'] = [];
    await send(client, raw('BEGIN'));
    const result = await work(new Db(this.pool, { client, hooks })).catch(async (error: unknown) => {
      await send(client, raw('ROLLBACK'));
      throw error;
    });
    await send(client, raw('COMMIT'));
    for (const hook of hooks) hook();
    return result;
  }
}
