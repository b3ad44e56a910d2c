import { COUNTERS } from '@corporate-car/domain/counters';
import { addDays } from '@corporate-car/domain/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { insertNotifications } from '../../src/repositories/notices';
import { askToErase } from '../support/erasing';
import { addCar, join, newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();
const day = (offset) => addDays('2027-06-01', offset);

/** What a member does to a car on a day. The server may refuse some, as it does in life. */
const DEEDS = {
  async request({ fleet, car, on, n, m }) {
    const { manager, d1 } = fleet;
    const { path } = await fleet.request({ vehicleId: car.id, preferredDate: day(on + 1) }, manager);
    if (n === 0) return;
    await manager.post(`${path}/schedule`, {
      slotAt: `${day(on + (m % 3))}T${11 + n}:00`,
      workshopId: fleet.workshopId,
      overbook: true,
    });
    if (n === 2) await d1.post(`${path}/confirm`, {});
    if (n === 3) await d1.post(`${path}/ask-to-move`, { date: day(on + 9) });
    if (n === 4) await manager.post(`${path}/start`, { expectedReadyAt: `${day(on + 2)}T17:00` });
    if (n === 5) await manager.post(`${path}/cancel`, { reason: 'Sold' });
  },
  async document({ fleet, car, on, n, m }) {
    const expiresOn = day(on + [-3, 0, 1, 20, 31, 200][n]);
    const { path } = await fleet.document({
      ownerId: car.id,
      type: m % 2 ? 'insurance' : 'other',
      title: `Paper ${m}`,
      expiresOn,
    });
    if (m > 3)
      await fleet.manager.post(`${path}/renew`, {
        number: 'P2',
        issuedOn: day(on),
        validFrom: addDays(expiresOn, 5),
        expiresOn: day(700),
      });
  },
  async fine({ fleet, car, n, m }) {
    const driver = m % 2 ? fleet.d1 : fleet.d2;
    const { path } = await fleet.fine({ vehicleId: car.id, driverId: driver.id });
    if (n > 3) await driver.post(`${path}/dispute`, { reason: 'Not me' });
    else if (n > 1) await driver.post(`${path}/mark-paid`, { receiptPath: await driver.upload() });
  },
  async incident({ fleet, n, m }) {
    const { path } = await fleet.incident(m % 2 ? {} : { kind: 'technical', injuries: undefined });
    if (n > 3) await fleet.manager.patch(path, { status: n > 4 ? 'resolved' : 'acknowledged', resolution: 'Fixed' });
  },
  async plan({ fleet, car, on, n, m }) {
    const plan = await fleet.plan({
      vehicleId: car.id,
      name: `Plan ${n}${m}`,
      everyKm: null,
      everyMonths: 1 + (n % 2),
      lastDoneOn: day(on - 8 * m),
      lastDoneKm: 45_000,
    });
    if (n > 3)
      await fleet.request({ vehicleId: car.id, planIds: [plan.id], preferredDate: day(on + 1) }, fleet.manager);
  },
  reading: ({ fleet, n }) =>
    fleet.d1.post(`/vehicles/${fleet.car.id}/odometer-readings`, { km: n % 2 ? 45_010 : 900_000 }),
  message: ({ fleet, n, m }) => {
    const driver = m % 2 ? fleet.d1 : fleet.d2;
    return (n > 3 ? fleet.manager : driver).post(`/threads/${driver.id}/messages`, { text: 'Hello' });
  },
  handOver: ({ fleet, car, n }) =>
    fleet.manager.patch(`/vehicles/${car.id}`, { driverIds: [fleet.d1.id, fleet.d2.id].slice(0, 1 + (n % 2)) }),
  newHours: ({ fleet, n }) =>
    fleet.manager.patch(`/workshops/${fleet.workshopId}`, {
      openingHours: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
        weekday,
        opens: '08:00',
        closes: n % 2 ? '10:00' : '18:00',
      })),
    }),
  async policy({ fleet, n }) {
    const { path } = await fleet.policy({ requiresAck: n > 0 });
    await fleet.manager.post(`${path}/publish`);
    if (n > 3) await fleet.d1.post(`${path}/ack`);
  },
  async erasure({ fleet, n }) {
    const name = `Lea Ver${'m'.repeat(n)}`;
    const leaver = await join(fleet.admin, 'driver', name);
    if (n % 2) await fleet.expense({ note: `Paid back to ${name}` });
    await (await askToErase(fleet.admin, leaver)).complete();
  },
  archive: ({ fleet, car, n }) => n > 3 && fleet.manager.delete(`/vehicles/${car.id}`),
};

const upTo5 = fc.integer({ min: 0, max: 5 });
const deed = fc.record({
  name: fc.constantFrom(...Object.keys(DEEDS), 'request', 'request', 'request', 'document', 'fine'),
  car: fc.nat(2),
  n: upTo5,
  m: upTo5,
});
const history = fc.array(
  fc.record({ daysLater: fc.constantFrom(1, 1, 2, 12), deeds: fc.array(deed, { minLength: 14, maxLength: 18 }) }),
  { minLength: 3, maxLength: 3 },
);

async function sizeOfList(member, { list, filter }) {
  const rows = await member.list(`${list}?${new URLSearchParams(filter)}`);
  if (!filter.concern) return rows.length;
  return rows.flatMap((row) => row.cells).filter((cell) => cell.concerns.includes(filter.concern)).length;
}

test('each counter on both Homes equals the list that it opens, in any fleet on any day', async () => {
  const counted = new Set();
  for (const days of fc.sample(history, { seed: 11, numRuns: 3, unbiased: true })) {
    server.setTime('2027-06-01T08:00:00Z');
    const fleet = await newFleet(server);
    const { admin, manager, d1, d2 } = fleet;
    await admin.patch('/company', { requiredVehicleDocuments: ['insurance'], requiredDriverDocuments: ['license'] });
    fleet.workshopId = (await manager.post('/workshops', { name: 'Garage' })).id;
    const cars = [fleet.car, await addCar(manager, 'CD 1', { driverIds: [d1.id] }), await addCar(manager, 'EF 2')];

    async function compare() {
      for (const member of [admin, d1, d2]) {
        const { counters, unreadRows, policies, threads } = await member.get('/home');
        const sizes = {};
        for (const [name, counter] of Object.entries(COUNTERS)) {
          sizes[name] = counter.roles.includes(member.session.user.role) ? await sizeOfList(member, counter) : 0;
          if (sizes[name] > 0) counted.add(name);
        }
        expect(counters).toEqual(sizes);
        expect(unreadRows).toBe((await member.list('/notifications?folded=true')).filter((row) => !row.read).length);
        if (member === admin) continue;
        const toRead = (await member.list('/policies')).filter((policy) => policy.requiresAck && !policy.ackedAt);
        const unread = (await member.list(`/threads/${member.id}/messages`)).filter(
          ({ readBy }) => !readBy.includes(member.id),
        );
        expect([policies.toAcknowledge, threads.unread]).toEqual([toRead.length, unread.length]);
      }
    }

    let on = 0;
    for (const { daysLater, deeds } of days) {
      server.setTime(`${day(on)}T08:00:00Z`);
      await server.runJob();
      for (const { name, car, n, m } of deeds)
        await Promise.resolve(DEEDS[name]({ fleet, car: cars[car], on, n, m })).catch((refusal) =>
          expect([400, 403, 404, 409]).toContain(refusal.status),
        );
      on += daysLater;
      // Half past midnight in Berlin, when nothing has been written yet and UTC is still on the day before.
      server.setTime(`${day(on - 1)}T22:30:00Z`);
      await compare();
    }
  }
  expect(Object.keys(COUNTERS).filter((name) => !counted.has(name))).toEqual([]);
});

test('a driver’s Home has the overdue plan that three requested ones come before', async () => {
  const { d1, plan, request } = await newFleet(server);
  const plans = [];
  for (const month of [1, 2, 3, 4])
    plans.push(
      await plan({ name: `Plan ${month}`, everyMonths: 1, lastDoneOn: `2027-0${month}-01`, lastDoneKm: 45_000 }),
    );
  await request({ planIds: plans.slice(0, 3).map(({ id }) => id) });
  const { maintenance } = await d1.get('/home');
  expect(maintenance.plans.filter(({ openRequestId }) => !openRequestId)).toMatchObject([
    { name: 'Plan 4', state: 'overdue' },
  ]);
});

test('accidents are counted until each is acknowledged', async () => {
  const { manager, incident } = await newFleet(server);
  const [first] = [await incident(), await incident(), await incident({ kind: 'technical', injuries: undefined })];
  const count = async () => (await manager.get('/home')).counters.unacknowledgedAccidents;
  expect(await count()).toBe(2);
  await manager.patch(first.path, { status: 'acknowledged' });
  expect(await count()).toBe(1);
});

async function managerWithNotices(groupKeys) {
  const { manager } = await newFleet(server);
  const notice = { category: 'document', title: 'Due', body: '', refPath: '/documents', userIds: [manager.id] };
  await insertNotifications(
    { ...server.work, company: await manager.get('/company') },
    groupKeys.map((groupKey) => ({ ...notice, groupKey })),
  );
  return manager;
}

test('the Alerts badge counts a folded group as one row, and marking a group read leaves the rest', async () => {
  const manager = await managerWithNotices([
    ...Array(120).fill('big'),
    'trio',
    'trio',
    'trio',
    'pair',
    'pair',
    undefined,
  ]);
  const badge = async () => (await manager.get('/home')).unreadRows;
  expect(await manager.get('/home')).toMatchObject({ unreadRows: 5, unreadNotifications: 100 });

  for (const left of [5, 5, 4]) {
    const [{ id }] = await manager.list('/notifications?groupKey=trio&read=false');
    await manager.patch(`/notifications/${id}`, { read: true });
    expect(await badge()).toBe(left);
  }
  await manager.post('/notifications/read', { groupKey: 'big' });
  expect(await manager.get('/home')).toMatchObject({ unreadRows: 3, unreadNotifications: 3 });
  await manager.post('/notifications/read', {});
  expect(await badge()).toBe(0);
});

test('the Alerts badge stops counting at 100', async () => {
  const manager = await managerWithNotices(
    Array.from({ length: 240 }, (_, at) => (at % 2 ? `group ${at}` : undefined)),
  );
  expect((await manager.get('/home')).unreadRows).toBe(100);
});

test('notification switches that are saved at the same moment all hold', async () => {
  const { d1 } = await newFleet(server);
  const categories = ['fine', 'document', 'request', 'chat'];
  await Promise.all(categories.map((category) => d1.patch('/me', { notifPrefs: { [category]: false } })));
  expect((await d1.get('/me')).notifPrefs).toEqual({ fine: false, document: false, request: false, chat: false });
});
