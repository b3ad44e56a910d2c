import { randomUUID } from 'node:crypto';
import { httpCall } from '@corporate-car/domain/endpoint';
import { expenseEndpoints } from '@corporate-car/domain/expenses';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { newFleet } from '../../../backend/test/support/fleet';
import { useServer } from '../../../backend/test/support/server';
import { OFFLINE } from '../../src/api/failure';
import { ALREADY_SAVED, Attempts } from '../../src/components/form/attempts';

const server = useServer();
let fleet;
beforeAll(async () => void (fleet = await newFleet(server)));

const DATE = '2020-06-01';

/** A form that adds an expense, on a link to the real server where each call meets the next of `faults`. */
function expenseForm(faults, options = {}) {
  const [note, said, late] = [randomUUID(), [], []];
  const attempts = new Attempts({
    newKey: randomUUID,
    async write(endpoint, args, { key }) {
      const { method, url, body } = httpCall(endpoint, args);
      const send = () => fleet.manager.send(method, url, JSON.parse(body), { 'Idempotency-Key': key });
      const fault = faults.shift();
      if (fault === 'arrives late') late.push(send);
      if (fault === 'request lost' || fault === 'arrives late') throw OFFLINE;
      if (fault === 'throttled') throw { status: 429 };
      const { status, body: answer } = await send();
      if (fault === 'answer lost') throw OFFLINE;
      if (fault === 'proxy fails') throw { status: 502 };
      if (status >= 300) throw { ...answer, status };
      return answer;
    },
  });
  const handlers = {
    save: async (values, { send }) => said.push(await send(expenseEndpoints.create, { ...values, note })),
    amend: async (_values, { send, changes, id }) => said.push(await send(expenseEndpoints.update, { ...changes, id })),
    ...options,
  };
  return {
    said,
    late,
    /** Gives the failure, if there is one. */
    save(amountMinor, more = {}) {
      const values = { vehicleId: fleet.car.id, date: DATE, category: 'fuel', amountMinor, ...more };
      return attempts.save({ values, changes: values, version: undefined }, handlers).catch((failure) => failure);
    },
    stored: async () =>
      (await fleet.manager.list('/expenses')).filter((each) => each.note === note).map((each) => each.amountMinor),
  };
}

test('whatever is lost or late, and whatever is typed in between, the last values are stored once', async () => {
  const fault = fc.constantFrom('request lost', 'arrives late', 'answer lost', 'proxy fails', 'throttled', undefined);
  const amounts = fc.array(fc.constantFrom(5, 50, 500), { minLength: 1, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.array(fault, { maxLength: 8 }), amounts, async (faults, typed) => {
      const form = expenseForm([...faults]);
      let [amount, tries] = [typed[0], 0];
      while (await form.save(amount)) {
        amount = typed[++tries] ?? amount;
        expect(tries).toBeLessThan(12);
      }
      for (const send of form.late) await send();
      expect([await form.stored(), form.said.map((answer) => answer.amountMinor)]).toEqual([[amount], [amount]]);
    }),
    { numRuns: 80, seed: 11 },
  );
});

test('a typo that never arrived is never stored, so it needs no correction', async () => {
  const form = expenseForm(['request lost'], { amend: undefined });
  expect([await form.save(500), await form.save(50), await form.stored()]).toEqual([OFFLINE, undefined, [50]]);
});

test('a correction that is refused can be typed again, and still makes no second record', async () => {
  const form = expenseForm(['answer lost']);
  await form.save(500);
  expect(await form.save(50, { date: '2172-01-01' })).toMatchObject({ fields: { date: expect.any(String) } });
  expect([await form.save(50), await form.stored()]).toEqual([undefined, [50]]);
});

test.each([{ amend: undefined }, { fixed: ['amountMinor'] }])(
  'a form with %o reports no success until it holds what is stored',
  async (options) => {
    const form = expenseForm(['answer lost'], options);
    await form.save(500);
    expect([await form.save(50), await form.save(5), form.said]).toEqual([ALREADY_SAVED, ALREADY_SAVED, []]);
    expect([await form.save(500), form.said.length, await form.stored()]).toEqual([undefined, 1, [500]]);
  },
);
