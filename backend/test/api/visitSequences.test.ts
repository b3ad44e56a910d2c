import { isEqual } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCar, newFleet } from '../support/fleet';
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
  'handover',
];
const action = fc.record({
  who: fc.constantFrom('manager', 'manager', 'd1', 'd2'),
  verb: fc.constantFrom(...VERBS),
  n: fc.integer({ min: 1, max: 3 }),
});

test('no sequence of actions by either role gives an illegal status, a second expense or a gap in the timeline', async () => {
  const fleet = await newFleet(server);
  const car = `/vehicles/${fleet.car.id}`;
  const crews = [[], [fleet.d1.id], [fleet.d2.id], [fleet.d1.id, fleet.d2.id]];
  const reached = new Set();
  await fc.assert(
    // The actions of one round are sent at the same moment.
    fc.asyncProperty(
      fc.array(fc.array(action, { minLength: 1, maxLength: 3 }), { minLength: 2, maxLength: 8 }),
      async (rounds) => {
        await fleet.manager.patch(car, { driverIds: crews[3] });
        const { path, id } = await fleet.request();
        for (const round of rounds) {
          const statuses = await Promise.all(
            round.map(({ who, verb, n }) =>
              verb === 'handover'
                ? fleet.manager.status('PATCH', car, { driverIds: crews[n] })
                : fleet[who].status('POST', `${path}/${verb}`, {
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

        const { timeline, status, costMinor, confirmedAt, vehicleDriverIds } = await fleet.manager.get(path);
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
        if (status === 'scheduled' && confirmedAt)
          expect(timeline.some(({ kind, actorId }) => kind === 'confirmed' && vehicleDriverIds.includes(actorId))).toBe(
            true,
          );
        reached.add(status);
      },
    ),
    { seed: 1, numRuns: 80 },
  );
  expect(reached.size).toBe(5);
});

const drivers = fc.subarray(['d1', 'd2']);
const booking = fc.record({
  slotAt: fc.constantFrom('2027-06-02T09:00', '2027-06-02T16:30', '2027-06-08T09:00'),
  workshop: fc.constantFrom('Garage', 'Depot', 'Van Centre'),
});
const mistake = fc.oneof(
  fc.record({ drivers }),
  fc.record({ booking }),
  fc.record({ closes: fc.constantFrom('08:30', '12:00', '24:00') }),
);

test('mistaken moves, handovers and opening hours, once corrected, leave a visit as if they had never been made', async () => {
  const fleet = await newFleet(server);
  const { manager, d1, d2 } = fleet;
  const garage = await manager.post('/workshops', { name: 'Garage' });
  const answers = new Set();
  let cars = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.record({ drivers, booking }),
      fc.constantFrom('confirm', 'ask-to-move', 'comments'),
      fc.array(mistake, { minLength: 1, maxLength: 4 }),
      fc.shuffledSubarray(['drivers', 'booking', 'closes'], { minLength: 3 }),
      async (facts, answer, mistakes, order) => {
        const { id: vehicleId } = await addCar(manager, `V ${(cars += 1)}`);
        const { path, id } = await fleet.request({ vehicleId }, manager);
        const hours = (closes) => garage.openingHours.map((span) => ({ ...span, closes }));
        let booked;
        const enter = ({ drivers, booking, closes }) => {
          // Saving the same booking again is a decision to keep it, and no mistake.
          if (booking) return isEqual(booking, booked) || manager.post(`${path}/schedule`, (booked = booking));
          if (closes) return manager.patch(`/workshops/${garage.id}`, { openingHours: hours(closes) });
          return manager.patch(`/vehicles/${vehicleId}`, { driverIds: drivers.map((name) => fleet[name].id) });
        };
        const workedOut = async () => {
          await server.runJob();
          const { confirmedAt, askedDate, note, misfit } = await manager.get(path);
          const { cells } = await manager.get('/agenda');
          const inboxes = await Promise.all([manager, d1, d2].map((who) => who.notices()));
          return {
            ...{ confirmedAt, askedDate, note, misfit },
            days: cells.filter(({ visits }) => visits.some((visit) => visit.id === id)).map(({ day }) => day),
            // The news of a correction repeats what its reader knew, so what counts is the set of things said.
            notices: inboxes.map((inbox) => {
              const own = inbox.filter(({ refPath, title }) => refPath === path && !title.startsWith('Workshop'));
              return new Set(own.map(({ body }) => body.replace(/\. Confirm it.*|\.$/, '')));
            }),
          };
        };

        const right = { ...facts, closes: '17:00' };
        for (const name of ['drivers', 'booking']) await enter({ [name]: right[name] });
        await fleet[facts.drivers[0] ?? 'manager'].post(`${path}/${answer}`, { date: '2027-06-09', text: 'Hello' });
        const expected = await workedOut();
        for (const each of mistakes) await enter(each);
        await server.runJob();
        for (const name of order) await enter({ [name]: right[name] });
        expect(await workedOut()).toEqual(expected);
        answers.add(expected.confirmedAt ? 'confirmed' : expected.askedDate ? 'asked' : 'none');
        await manager.post(`${path}/cancel`, { reason: 'Over' });
      },
    ),
    { seed: 1, numRuns: 20 },
  );
  expect(answers.size).toBe(3);
});

const outcome = fc.record({
  costMinor: fc.constantFrom(0, 5000, 50_000),
  completedOn: fc.constantFrom('2027-06-02', '2027-06-10', '2027-06-20'),
  odometerKm: fc.constantFrom(null, 4600, 46_000, 47_000, 460_000),
  note: fc.constantFrom(null, 'Oil changed'),
  withPlan: fc.boolean(),
});

test('a visit that is finished with typos and then corrected ends like one that was entered rightly', async () => {
  const fleet = await newFleet(server);
  const { manager } = fleet;
  let cars = 0;
  async function enter(first, ...corrections) {
    server.setTime('2027-06-01T08:00Z');
    const { id: vehicleId } = await addCar(manager, `V ${(cars += 1)}`);
    const plan = await fleet.plan({ vehicleId, everyMonths: 12, lastDoneOn: '2026-06-15', lastDoneKm: 31_500 });
    const { path } = await fleet.visit('2027-06-02T09:00', {}, { vehicleId });
    server.setTime('2027-06-20T08:00Z');
    const body = ({ withPlan, ...fields }) => ({ ...fields, planIds: withPlan ? [plan.id] : [], reason: 'Typo' });
    await manager.post(`${path}/complete`, body(first));
    for (const each of corrections) await manager.post(`${path}/correct-cost`, body(each));

    const { costMinor, completedOn, note, workReading } = await manager.get(path);
    const { state, dueOn, dueKm } = await manager.get(plan.path);
    const expenses = await manager.list(`/expenses?vehicleId=${vehicleId}`);
    const readings = await manager.list(`/vehicles/${vehicleId}/odometer-readings`);
    return {
      ...{ costMinor, completedOn, note, workReading, state, dueOn, dueKm },
      expenses: expenses.map(({ date, amountMinor, note }) => [date, amountMinor, note.replace(/^#\d+/, '')]),
      readings: readings.map(({ km, status, takenAt }) => [km, status, takenAt]),
    };
  }
  await fc.assert(
    fc.asyncProperty(fc.array(outcome, { minLength: 2, maxLength: 4 }), async (entries) => {
      expect(await enter(...entries)).toEqual(await enter(entries.at(-1)));
    }),
    { seed: 1, numRuns: 12 },
  );
});
