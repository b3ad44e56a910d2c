import sql from 'sql-template-tag';
import { beforeEach, expect, test, vi } from 'vitest';
import { useServer } from '../support/server';

const server = useServer();
const add = (db, n) => db.run(sql`INSERT INTO numbers VALUES (${n})`);
const stored = (db = server.work.db) => db.column(sql`SELECT n FROM numbers ORDER BY n`);
const transaction = (work) => server.work.db.transaction(work);

beforeEach(() => server.work.db.run(sql`DROP TABLE IF EXISTS numbers; CREATE TABLE numbers (n int CHECK (n > 0))`));

test.each([
  ['nothing', async () => {}],
  ['a read', (db) => stored(db)],
  ['a refusal', () => Promise.reject(new Error('Refused'))],
])('a failed write with %s after it undoes the transaction, and is what its caller hears', async (_, next) => {
  const announce = vi.fn();
  const outcome = transaction(async (db) => {
    for (const n of [1, 0, 2]) await add(db, n);
    db.afterCommit(announce);
    await next(db);
  });
  await expect(outcome).rejects.toMatchObject({ constraint: 'numbers_n_check' });
  expect(announce).not.toHaveBeenCalled();
  await transaction((db) => add(db, 3));
  expect(await stored()).toEqual([3]);
});

test('a write that outlives its transaction is refused', async () => {
  const ended = await transaction(async (db) => db);
  await expect(add(ended, 1)).rejects.toThrow('has ended');
  expect(await stored()).toEqual([]);
});

test('lone statements neither see nor join the transactions that run beside them', async () => {
  const undone = () =>
    transaction(async (db) => {
      await add(db, 99);
      expect(await stored(db)).toContain(99);
      throw new Error('Refused');
    });
  const numbers = Array.from({ length: 30 }, (_, at) => at + 1);
  await Promise.all(
    numbers.flatMap((n) => [
      add(server.work.db, n),
      expect(undone()).rejects.toThrow('Refused'),
      expect(stored()).resolves.not.toContain(99),
    ]),
  );
  expect(await stored()).toEqual(numbers);
});
