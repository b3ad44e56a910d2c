import type pg from 'pg';
import type { Sql } from 'sql-template-tag';
import { isDeadlock, unreachable } from './failures';
import { send } from './statements';
import { Transaction, type DeferredWork } from './transaction';

export async function withClient<T>(pool: pg.Pool, work: (client: pg.PoolClient) => Promise<T>): Promise<T> {
  const client = await pool.connect().catch((error: unknown) => Promise.reject(unreachable(error)));
  try {
    return await work(client);
  } finally {
    client.release();
  }
}

/** A pool's only connection is passed on as soon as the statement has left, so that the database never waits for the next. */
async function sendAlone(pool: pg.Pool, query: Sql): Promise<pg.QueryResult> {
  if (pool.options.max > 1) return withClient(pool, (client) => send(client, query));
  return (await withClient(pool, async (client) => ({ answer: send(client, query) }))).answer;
}

const DEADLOCK_ATTEMPTS = 4;

/** The pool, or one transaction in it. */
export class Db {
  constructor(
    private readonly pool: pg.Pool,
    private readonly open?: Transaction,
  ) {}

  private query(query: Sql): Promise<pg.QueryResult> {
    return this.open ? this.open.send(query) : sendAlone(this.pool, query);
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

  /** In a transaction it does not wait. If the statement fails, the next one with an answer throws, or else the commit. */
  async run(query: Sql): Promise<void> {
    const answer = this.query(query);
    if (!this.open) await answer;
  }

  afterCommit(hook: () => void): void {
    if (this.open) this.open.afterCommit.push(hook);
    else hook();
  }

  /** Gathers ids by subject, for one run before the commit. Services use it through `consequence`. */
  defer(subject: unknown, ids: readonly string[], run: DeferredWork): void {
    if (!this.open) throw new Error('Facts change only inside a transaction');
    this.open.defer(subject, ids, run);
  }

  /** Call before reading what follows from this transaction's own changes. */
  async workOutConsequences(): Promise<void> {
    await this.open?.runDeferred();
  }

  get inTransaction(): boolean {
    return this.open !== undefined;
  }

  /** Inside a transaction, joins it. The loser of a deadlock runs again, so `work` must act on the database alone. */
  async transaction<T>(work: (db: Db) => Promise<T>): Promise<T> {
    if (this.open) return work(this);
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await withClient(this.pool, (client) =>
          Transaction.run(client, (open) => work(new Db(this.pool, open))),
        );
      } catch (error) {
        if (!isDeadlock(error)) throw error;
        if (attempt === DEADLOCK_ATTEMPTS) throw unreachable(error);
      }
    }
  }
}
