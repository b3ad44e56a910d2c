import { expect, test } from 'vitest';
import { atomically, scopeOf } from '../../src/context';
import { takeTurn, updateCompany } from '../../src/repositories/companies';
import { newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();

/** Each gets ready, and gives the call that stores a company's first amount. */
const FIRST_AMOUNTS = {
  'a fine': async ({ fine }) => fine,
  'an expense': async ({ expense }) => expense,
  'an import of fines':
    async ({ manager }) =>
    () =>
      manager.post(
        '/fines/import',
        'ref,plate,violation,issued,amount,due\nA,AB123C,Parking,2027-05-02,19.99,2027-07-01',
      ),
  'the cost of a visit': async ({ manager, visit }) => {
    const { path } = await visit();
    return () => manager.post(`${path}/complete`, { costMinor: 1999 });
  },
};

const ask = (text) => server.work.db.value({ text, values: [] });
const untilWaiting = (count) =>
  expect
    .poll(() =>
      ask(`SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`),
    )
    .toBe(count);
const outcomeOf = (call) =>
  call.then(
    () => 'saved',
    ({ code }) => code,
  );

test.each(Object.keys(FIRST_AMOUNTS))(
  '%s is refused when the currency changes while it is on its way',
  async (kind) => {
    const fleet = await newFleet(server);
    const store = await FIRST_AMOUNTS[kind](fleet);
    const { storing } = await atomically(scopeOf(server.work, await fleet.admin.get('/company')), async (scope) => {
      await takeTurn(scope, 'currency');
      await updateCompany(scope, { currency: 'JPY', minorDigits: 0 });
      const storing = outcomeOf(store());
      await untilWaiting(1);
      return { storing };
    });
    expect(await storing).toBe('currency_changed');
    expect([await fleet.admin.list('/fines'), await fleet.admin.list('/expenses')]).toEqual([[], []]);
  },
);

test.each(Object.keys(FIRST_AMOUNTS))('the currency stays when %s is being stored', async (kind) => {
  const fleet = await newFleet(server);
  const store = await FIRST_AMOUNTS[kind](fleet);
  const calls = await atomically(server.work, async ({ db }) => {
    await db.rows({ text: 'LOCK fines, expenses IN SHARE MODE', values: [] });
    const storing = outcomeOf(store());
    await untilWaiting(1);
    const changing = outcomeOf(fleet.admin.patch('/company', { currency: 'JPY' }));
    await untilWaiting(2);
    return [storing, changing];
  });
  expect(await Promise.all(calls)).toEqual(['saved', 'currency_fixed']);
});
