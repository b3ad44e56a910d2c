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
