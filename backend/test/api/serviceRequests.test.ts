import { describe, expect, test } from 'vitest';
import { refused } from '../support/client';
import { addCar, newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();

describe('a request', () => {
  test('gets the company’s next number, and reaches the managers live', async () => {
    const { manager, d1, request } = await newFleet(server);
    const stream = await manager.listen();
    const first = await request({ photoPaths: [await d1.upload(), await d1.upload()] });
    expect(first).toMatchObject({ number: 1, status: 'new', driverId: d1.id, timeline: [{ kind: 'created' }] });
    expect((await request({ preferredDate: '2027-05-01' })).number).toBe(2);
    expect((await manager.get('/home')).counters.newRequests).toBe(2);
    await expect.poll(() => stream.of('notification')[0]).toMatchObject({ category: 'request', refPath: first.path });
    expect(await d1.notices()).toEqual([]);
  });

  test('sent again with its clientId is the original and notifies nobody, even after it is deleted', async () => {
    const { manager, d1, car } = await newFleet(server);
    const send = () =>
      d1.send('POST', '/service-requests', {
        vehicleId: car.id,
        type: 'repair',
        description: 'Brakes squeal',
        odometerKm: 45_010,
        preferredDate: '2027-06-03',
        clientId: 'one',
      });
    const answers = await Promise.all([send(), send(), send()]);
    const { id } = answers[0].body;
    expect(answers.map(({ status, body }) => [status, body.id]).sort()).toEqual([
      [200, id],
      [200, id],
      [201, id],
    ]);
    expect(await manager.notices()).toHaveLength(1);
    await d1.delete(`/service-requests/${id}`);
    expect(await send()).toMatchObject({ status: 200, body: { id } });
    expect([await manager.list('/service-requests'), await manager.notices()]).toEqual([[], []]);
  });

  test('can be raised by a manager for one of the car’s drivers', async () => {
    const { admin, manager, d1, d2, request } = await newFleet(server);
    expect((await request({ driverId: d2.id }, manager)).driverId).toBe(d2.id);
    expect(await d2.titles()).toEqual(['New maintenance request: AB 123 C']);
    await refused(request({ driverId: admin.id }, manager), 400, 'driverId');
    await refused(request({ driverId: d2.id }, d1), 403);
  });

  test('takes late photos once each, five at most, without making an open form stale', async () => {
    const { d1, request } = await newFleet(server);
    const { path, version } = await request();
    for (let count = 1; count <= 5; count += 1) {
      const photo = { path: await d1.upload() };
      await d1.post(`${path}/photos`, photo);
      expect(await d1.post(`${path}/photos`, photo)).toMatchObject({ version, photoPaths: { length: count } });
    }
    await refused(d1.post(`${path}/photos`, { path: await d1.upload() }), 400, 'path');
  });

  test('says that its reading is held, and an edit or a deletion takes the reading with it', async () => {
    const { manager, d1, car, request } = await newFleet(server);
    const odometer = async () => (await manager.get(`/vehicles/${car.id}`)).odometerKm;
    const { path, reading } = await request({ odometerKm: 451_000 });
    expect(reading).toEqual({ km: 451_000, status: 'held' });
    expect(await d1.patch(path, { odometerKm: 45_100 })).toMatchObject({
      odometerKm: 45_100,
      reading: { km: 45_100, status: 'accepted' },
    });
    expect([await odometer(), await manager.list('/odometer-readings/held')]).toEqual([45_100, []]);
    await d1.delete(path);
    expect(await odometer()).toBe(45_000);
  });

  test('keeps a preferred date that has passed, but cannot be given one by an edit', async () => {
    const { d1, request } = await newFleet(server);
    const { path } = await request({ preferredDate: '2027-05-30' });
    await d1.patch(path, { preferredDate: '2027-05-30', description: 'Oil and filter' });
    await refused(d1.patch(path, { preferredDate: '2027-05-31' }), 400, 'preferredDate');
  });

  test('is cancelled by its author and not by a co-driver, and a manager’s open form then gets 409', async () => {
    const { manager, d1, d2, request } = await newFleet(server);
    const { path, version } = await request();
    await refused(d2.post(`${path}/cancel`), 403);
    await d1.post(`${path}/cancel`);
    await expect(manager.post(`${path}/schedule`, { slotAt: '2027-06-03T09:00', version })).rejects.toThrow(
      /409 .*cancelled\. Make a new request/,
    );
    expect((await manager.get(path)).status).toBe('cancelled');
  });

  test('under way is cancelled only by a manager, with a reason, and is never deleted', async () => {
    const { manager, d1, visit } = await newFleet(server);
    const { path } = await visit();
    await refused(d1.delete(path), 409);
    await manager.post(`${path}/start`);
    await refused(d1.post(`${path}/cancel`), 409);
    await refused(manager.post(`${path}/cancel`), 400, 'reason');
    expect((await manager.post(`${path}/cancel`, { reason: 'Car sold' })).timeline.at(-1)).toMatchObject({
      status: 'cancelled',
      text: 'Car sold',
    });
  });
});

describe('finishing a visit', () => {
  test('twice makes one expense, and correcting the cost changes that one', async () => {
    const { manager, d1, visit } = await newFleet(server);
    const { path, id } = await visit();
    await manager.post(`${path}/complete`, { costMinor: 12_500 });
    const done = await manager.post(`${path}/complete`, { costMinor: 12_500 });
    expect(done.timeline.map((entry) => entry.status)).toEqual(['new', 'scheduled', 'in_progress', 'done']);
    expect(await manager.get('/expenses')).toMatchObject({
      totalMinor: 12_500,
      items: [{ category: 'service', sourceId: id, date: '2027-06-01' }],
    });
    await refused(manager.post(`${path}/complete`, { costMinor: 1 }), 409);

    await manager.post(`${path}/correct-cost`, {
      costMinor: 13_900,
      reason: 'Late invoice',
      invoicePath: await manager.upload(),
    });
    const { items, totalMinor } = await manager.get('/expenses');
    expect([items.length, items[0].amountMinor, totalMinor]).toEqual([1, 13_900, 13_900]);
    await refused(manager.patch(`/expenses/${items[0].id}`, { amountMinor: 1 }), 409);
    expect(await d1.titles()).toEqual(['Visit booked: AB 123 C', 'Service done: AB 123 C', 'Cost corrected: AB 123 C']);
  });

  test('a second time, with an invoice or a note that the first lacked, is refused and not dropped', async () => {
    const { admin, manager, visit } = await newFleet(server);
    const complete = `${(await visit()).path}/complete`;
    await manager.post(complete, { costMinor: 12_500 });
    await refused(admin.post(complete, { costMinor: 12_500, invoicePath: await admin.upload() }), 409);
    await refused(admin.post(complete, { costMinor: 12_500, note: 'Pads changed' }), 409);
    await refused(admin.post(complete, { costMinor: 12_500, odometerKm: 45_100 }), 409);
  });

  test('takes no date before the request, and its date is corrected with its expense, reading and plans', async () => {
    const { manager, plan, visit } = await newFleet(server);
    const oil = await plan({ everyMonths: 12 });
    const { path } = await visit('2027-06-03T09:00', {}, { planIds: [oil.id] });
    server.setTime('2027-06-10T08:00Z');
    await refused(manager.post(`${path}/complete`, { costMinor: 900, completedOn: '2026-06-03' }), 400, 'completedOn');
    const done = await manager.post(`${path}/complete`, { costMinor: 900, odometerKm: 452_000 });
    expect(done.workReading).toEqual({ km: 452_000, status: 'held' });

    const correct = (changes) => manager.post(`${path}/correct-cost`, { reason: 'Typo', ...changes });
    await refused(correct({ completedOn: '2026-06-03' }), 400, 'completedOn');
    const corrected = await correct({ completedOn: '2027-06-03', odometerKm: 45_200 });
    expect(corrected).toMatchObject({ costMinor: 900, workReading: { km: 45_200, status: 'accepted' } });
    expect(corrected.timeline.at(-1)).toMatchObject({
      text: 'Typo',
      details: { oldCompletedOn: '2027-06-10', completedOn: '2027-06-03', oldOdometerKm: 452_000, odometerKm: 45_200 },
    });
    expect(await manager.list('/expenses')).toMatchObject([{ date: '2027-06-03', amountMinor: 900 }]);
    expect(await manager.get(oil.path)).toMatchObject({ dueOn: '2028-06-03', dueKm: 60_200 });
  });

  test('keeps its invoice through a correction, unless that removes it', async () => {
    const { manager, visit } = await newFleet(server);
    const [{ path }, invoicePath] = [await visit(), await manager.upload()];
    await manager.post(`${path}/complete`, { costMinor: 900, invoicePath });
    const correct = (changes) => manager.post(`${path}/correct-cost`, { reason: 'Typo', ...changes });
    expect(await correct({ costMinor: 90, invoicePath: null })).toMatchObject({ invoicePath });
    expect(await correct({ removeInvoice: true })).toMatchObject({ invoicePath: null, costMinor: 90 });
    expect(await manager.status('GET', invoicePath)).toBe(404);
  });

  test('takes a cost of 0, but no blank cost, no future date and no request without a slot', async () => {
    const { manager, request, visit } = await newFleet(server);
    await refused(manager.post(`${(await request()).path}/complete`, { costMinor: 1 }), 409);
    const complete = `${(await visit()).path}/complete`;
    await refused(manager.post(complete, {}), 400, 'costMinor');
    await refused(manager.post(complete, { costMinor: 10_000_001 }), 400, 'costMinor');
    await refused(manager.post(complete, { costMinor: 0, completedOn: '2027-06-02' }), 400, 'completedOn');
    await refused(manager.post(complete, { costMinor: 5, planIds: [manager.id] }), 400, 'planIds');
    expect(await manager.post(complete, { costMinor: 0 })).toMatchObject({ status: 'done', costMinor: 0 });
  });
});

test('work under way carries a ready time and a note, and comments reach the other side', async () => {
  const { manager, d1, d2, visit } = await newFleet(server);
  const { path } = await visit();
  await manager.post(`${path}/start`, { expectedReadyAt: '2027-06-03T15:00' });
  expect(await manager.post(`${path}/progress`, { note: 'Waiting for parts' })).toMatchObject({
    expectedReadyAt: '2027-06-03T13:00:00.000Z',
    note: 'Waiting for parts',
  });
  await d2.post(`${path}/comments`, { text: 'Thanks', clientId: 'c' });
  const { timeline } = await d2.post(`${path}/comments`, { text: 'Thanks', clientId: 'c' });
  expect(timeline.map((entry) => entry.kind)).toEqual(['created', 'scheduled', 'started', 'progress', 'comment']);
  expect((await manager.titles()).at(-1)).toBe('New comment: AB 123 C');
  expect(await d1.titles()).not.toContain('New comment: AB 123 C');
});

test('each count of the work list is the length of its list, and search finds a number, plate or driver', async () => {
  const { manager, d1, d2, request, visit } = await newFleet(server);
  await request({}, d2);
  await visit('2027-06-01T11:00');
  await d1.post(`${(await visit('2027-06-01T16:00')).path}/confirm`);
  await d1.post(`${(await visit('2027-06-03T09:00')).path}/ask-to-move`, { date: '2027-06-04' });
  await manager.post(`${(await visit('2027-06-02T09:00')).path}/start`);
  await visit('2027-06-08T09:00', {}, { vehicleId: (await addCar(manager, 'ZZ 99')).id });
  server.setTime('2027-06-01T11:00Z');

  const numbers = async (query) => (await manager.list(`/service-requests?${query}`, 1)).map((item) => item.number);
  const expected = {
    needs_slot: [1],
    slot_passed: [2],
    today: [2, 3],
    asked_to_move: [4],
    in_workshop: [5],
    unconfirmed: [6],
    upcoming: [4, 6],
  };
  const { counts } = (await manager.get('/home')).serviceRequests;
  for (const [queue, items] of Object.entries(expected))
    expect([queue, await numbers(`queue=${queue}`), counts[queue]]).toEqual([queue, items, items.length]);
  expect([await numbers('q=%234'), await numbers('q=zz9'), await numbers('q=two')]).toEqual([[4], [6], [1]]);
  const { cells } = await manager.get('/agenda');
  expect(cells.map(({ day, count }) => [day, count])).toEqual([
    ['2027-06-01', 3],
    ['2027-06-02', 1],
    ['2027-06-03', 1],
  ]);
  expect(cells[0].visits).toMatchObject([
    { number: 2, slotPassed: true },
    { number: 3, slotPassed: false },
    { number: 5, status: 'in_progress' },
  ]);
});
