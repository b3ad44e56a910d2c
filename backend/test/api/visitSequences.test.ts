import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();

const LEGAL = [
  'new>scheduled',
  'scheduled>in_progress',
  'in_progress>done',
  'new>cancelled',
  'scheduled>cancelled',
  'in_progress>cancelled',
];
const VERBS = [
  'schedule',
  'schedule',
  'schedule',
  'confirm',
  'ask-to-move',
  'start',
  'progress',
  'complete',
  'complete',
  'correct-cost',
  'cancel',
  'comments',
];
const action = fc.record({
  who: fc.constantFrom('manager', 'manager', 'd1', 'd2'),
  verb: fc.constantFrom(...VERBS),
  n: fc.integer({ min: 1, max: 3 }),
});

test('no sequence of actions by either role gives an illegal status, a second expense or a gap in the timeline', async () => {
  const fleet = await newFleet(server);
  const reached = new Set();
  await fc.assert(
    // The actions of one round are sent at the same moment.
    fc.asyncProperty(
      fc.array(fc.array(action, { minLength: 1, maxLength: 3 }), { minLength: 2, maxLength: 8 }),
      async (rounds) => {
        const { path, id } = await fleet.request();
        for (const round of rounds) {
          const statuses = await Promise.all(
            round.map(({ who, verb, n }) =>
              fleet[who].status('POST', `${path}/${verb}`, {
                slotAt: `2027-06-0${n}T09:00`,
                overbook: true,
                date: '2027-06-09',
                costMinor: n * 100,
                reason: 'Because',
                text: 'Hello',
              }),
            ),
          );
          for (const status of statuses) expect([200, 201, 400, 403, 409]).toContain(status);
        }

        const { timeline, status, costMinor } = await fleet.manager.get(path);
        const moves = timeline.filter((entry) => entry.status);
        expect(timeline.map((entry) => entry.seq)).toEqual(timeline.map((_, index) => index + 1));
        expect([moves[0].status, moves.at(-1).status]).toEqual(['new', status]);
        moves.slice(1).forEach((move, index) => {
          const allowed =
            move.actorId === fleet.manager.id
              ? LEGAL
              : move.actorId === fleet.d1.id
                ? ['new>cancelled', 'scheduled>cancelled']
                : [];
          expect(allowed).toContain(`${moves[index].status}>${move.status}`);
        });
        const expenses = await fleet.manager.list(`/expenses?sourceId=${id}`);
        expect(expenses.map((expense) => expense.amountMinor)).toEqual(status === 'done' ? [costMinor] : []);
        reached.add(status);
      },
    ),
    { seed: 1, numRuns: 80 },
  );
  expect(reached.size).toBe(5);
});
