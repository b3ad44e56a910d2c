import type pg from 'pg';
import { raw, type Sql } from 'sql-template-tag';
import { send } from './statements';

const heardLater = (): void => {};

export type DeferredWork = (ids: string[]) => Promise<void>;

/** Its statements are pipelined: each leaves without waiting for those before it, and the database runs them in order. */
export class Transaction {
  readonly afterCommit: (() => void)[] = [];
  private readonly deferred = new Map<unknown, { ids: Set<string>; run: DeferredWork }>();
  private soFar: Promise<unknown> = Promise.resolve();
  private ended = false;

  private constructor(private readonly client: pg.PoolClient) {}

  static async run<T>(client: pg.PoolClient, work: (transaction: Transaction) => Promise<T>): Promise<T> {
    const transaction = new Transaction(client);
    void transaction.send(raw('BEGIN'));
    let result: T;
    try {
      // A failed statement comes before whatever the work made of it.
      result = await transaction.carryOut(work).finally(() => transaction.soFar);
    } catch (error) {
      await transaction.end('ROLLBACK');
      throw error;
    }
    await transaction.end('COMMIT');
    for (const hook of transaction.afterCommit) hook();
    return result;
  }

  private async carryOut<T>(work: (transaction: Transaction) => Promise<T>): Promise<T> {
    const result = await work(this);
    await this.runDeferred();
    return result;
  }

  defer(subject: unknown, ids: readonly string[], run: DeferredWork): void {
    const all = this.deferred.get(subject)?.ids ?? new Set();
    for (const id of ids) all.add(id);
    if (all.size > 0) this.deferred.set(subject, { ids: all, run });
  }

  /** Deferred work may defer more, which the loop then reaches too. Ids are sorted, so that locks are taken in one order. */
  async runDeferred(): Promise<void> {
    for (const [subject, { ids, run }] of this.deferred) {
      this.deferred.delete(subject);
      await run([...ids].sort());
    }
  }

  /** Rejects with the transaction's first failure, so one that nobody waited for is still heard of. */
  send(query: Sql): Promise<pg.QueryResult> {
    if (this.ended) throw new Error('The transaction has ended');
    const answer = send(this.client, query);
    const inTurn = this.soFar.then(() => answer);
    for (const promise of [answer, inTurn]) promise.catch(heardLater);
    return (this.soFar = inTurn);
  }

  private end(how: 'COMMIT' | 'ROLLBACK'): Promise<unknown> {
    this.ended = true;
    return send(this.client, raw(how));
  }
}
