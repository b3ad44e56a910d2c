import type pg from 'pg';
import { raw, type Sql } from 'sql-template-tag';
import { send } from './statements';

const heardLater = (): void => {};

/** Its statements are pipelined: each leaves without waiting for those before it, and the database runs them in order. */
export class Transaction {
  readonly afterCommit: (() => void)[] = [];
  private soFar: Promise<unknown> = Promise.resolve();
  private ended = false;

  private constructor(private readonly client: pg.PoolClient) {}

  static async run<T>(client: pg.PoolClient, work: (transaction: Transaction) => Promise<T>): Promise<T> {
    const transaction = new Transaction(client);
    void transaction.send(raw('BEGIN'));
    let result: T;
    try {
      // A failed statement comes before whatever the work made of it.
      result = await work(transaction).finally(() => transaction.soFar);
    } catch (error) {
      await transaction.end('ROLLBACK');
      throw error;
    }
    await transaction.end('COMMIT');
    for (const hook of transaction.afterCommit) hook();
    return result;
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
