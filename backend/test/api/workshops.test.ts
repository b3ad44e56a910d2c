import { describe, expect, test } from 'vitest';
import { refused } from '../support/client';
import { addCar, newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();

const weekdays = (opens, closes) => [1, 2, 3, 4, 5].map((weekday) => ({ weekday, opens, closes }));

// 2 June 2027 is a Wednesday.
async function withWorkshop(settings = {}) {
  const fleet = await newFleet(server);
  const { manager } = fleet;
  const { id: workshopId } = await manager.post('/workshops', { name: 'Garage', capacity: 1, ...settings });
  const other = { vehicleId: (await addCar(manager, 'V 2')).id };
  const numbers = async (query) => (await manager.list(`/service-requests?${query}`)).map(({ number }) => number);
  return {
    ...fleet,
    workshopId,
    other,
    numbers,
    book: (slotAt, booking = {}, car = {}) => fleet.visit(slotAt, { workshopId, ...booking }, car),
    edit: (changes) => manager.patch(`/workshops/${workshopId}`, changes),
    /** The days of two weeks that have a visit, which the agenda and the day's list must agree on. */
    agendaDays: async () => {
      const weeks = await Promise.all(['2027-05-31', '2027-06-07'].map((from) => manager.get(`/agenda?from=${from}`)));
      const days = weeks.flatMap(({ cells }) => cells.map(({ day }) => Number(day.slice(8))));
      for (let day = 1; day < 10; day += 1)
        expect([day, (await numbers(`on=2027-06-0${day}`)).length > 0]).toEqual([day, days.includes(day)]);
      return days;
    },
  };
}

describe('a car in the workshop', () => {
  async function startedOnWednesday(progress) {
    const fleet = await withWorkshop();
    const { path } = await fleet.book('2027-06-02T10:00');
    server.setTime('2027-06-02T10:00+02:00');
    await fleet.manager.post(`${path}/start`, progress);
    return { ...fleet, path };
  }

  test('holds its place until it is ready, and shows on each day', async () => {
    const { manager, book, visit, request, other, workshopId, agendaDays } = await startedOnWednesday({
      expectedReadyAt: '2027-06-04T15:00',
    });
    await expect(book('2027-06-03T09:00', {}, other)).rejects.toThrow(
      /409 Garage is full.*until Fri 4 Jun 2027, 15:00/,
    );
    await expect(visit('2027-06-03T09:00', { workshop: 'Depot' })).rejects.toMatchObject({ code: 'clash' });
    const { path } = await request(other, manager);
    const { days } = await manager.get(`${path}/free-slots?workshopId=${workshopId}`);
    expect(days[0].slots[0]).toBe('2027-06-04T13:00:00.000Z');
    expect(await agendaDays()).toEqual([2, 3, 4]);
  });

  test('is late once its ready time has passed, and keeps its place from day to day until it is done', async () => {
    const { manager, path, book, other, numbers, agendaDays } = await startedOnWednesday({
      expectedReadyAt: '2027-06-02T15:00',
    });
    expect([(await manager.get(path)).late, await numbers('queue=late')]).toEqual([false, []]);
    server.setTime('2027-06-03T08:00+02:00');
    expect([(await manager.get(path)).late, await numbers('queue=late')]).toEqual([true, [1]]);
    await refused(book('2027-06-03T14:00', {}, other), 409);
    expect(await agendaDays()).toEqual([2, 3]);
    expect(await manager.post(`${path}/progress`, { note: 'Still waiting' })).toMatchObject({ late: true });

    expect(await manager.post(`${path}/complete`, { costMinor: 0 })).toMatchObject({ late: false });
    expect((await book('2027-06-03T14:00', {}, other)).status).toBe('scheduled');
  });

  test('takes no ready time in the past', async () => {
    const { manager, book, path } = await startedOnWednesday({});
    const past = { expectedReadyAt: '2027-06-02T09:59' };
    await refused(manager.post(`${path}/progress`, past), 400, 'expectedReadyAt');
    await refused(manager.post(`${(await book('2027-06-08T10:00')).path}/start`, past), 400, 'expectedReadyAt');
  });

  test('for longer than planned shows the visit that it crowds out, until it is done', async () => {
    const { manager, path, book, other, numbers } = await startedOnWednesday({});
    await book('2027-06-03T09:00', {}, other);
    await manager.post(`${path}/progress`, { expectedReadyAt: '2027-06-04T15:00' });
    expect(await numbers('queue=misfit')).toEqual([2]);
    await manager.post(`${path}/complete`, { costMinor: 0 });
    expect(await numbers('queue=misfit')).toEqual([]);
  });

  test('for longer than planned shows its own visits elsewhere, which cannot be kept', async () => {
    const { manager, path, book, visit, numbers } = await startedOnWednesday({});
    const { id: workshopId } = await manager.post('/workshops', { name: 'Body shop' });
    const saved = await visit('2027-06-03T09:00', { workshopId });
    await visit('2027-06-04T09:00', { workshop: 'Tyre shop' });
    await book('2027-06-03T14:00');
    const readyBy = (expectedReadyAt) => manager.post(`${path}/progress`, { expectedReadyAt });

    await readyBy('2027-06-04T15:00');
    expect(await numbers('queue=misfit')).toEqual([2, 3]);
    await refused(manager.post(`${saved.path}/schedule`, { overbook: true }), 409);
    await manager.patch(`/workshops/${workshopId}`, { capacity: 2 });
    expect((await manager.get(saved.path)).misfit).toBe('car_elsewhere');
    await readyBy('2027-06-03T15:00');
    expect(await numbers('queue=misfit')).toEqual([2]);
    await readyBy('2027-06-04T15:00');
    await manager.post(`${path}/complete`, { costMinor: 0 });
    expect(await numbers('queue=misfit')).toEqual([]);
  });
});

test('keeping a slot outside the hours does not also overbook the workshop', async () => {
  const { manager, book, other, edit } = await withWorkshop({ capacity: 2 });
  const { path } = await book('2027-06-08T08:00');
  await book('2027-06-08T08:00', {}, other);
  await edit({ capacity: 1, openingHours: weekdays('08:30', '17:00') });
  expect((await manager.post(`${path}/schedule`, {})).misfit).toBe('full');
  expect((await manager.post(`${path}/schedule`, { overbook: true })).misfit).toBe(null);
});

test('another time zone lists the visits that now fall outside the hours', async () => {
  const { admin, book, numbers } = await withWorkshop();
  await book('2027-06-08T08:00');
  await admin.patch('/company', { timeZone: 'Europe/London' });
  expect(await numbers('queue=misfit')).toEqual([1]);
  await admin.patch('/company', { timeZone: 'Europe/Berlin' });
  expect(await numbers('queue=misfit')).toEqual([]);
});

test('a visit that is finished early leaves its future day', async () => {
  const { manager, book, agendaDays } = await withWorkshop();
  const { path } = await book('2027-06-08T10:00');
  expect(await agendaDays()).toEqual([8]);
  await manager.post(`${path}/complete`, { costMinor: 0 });
  expect(await agendaDays()).toEqual([1]);
});

describe('opening hours', () => {
  const warningsFor = async (openingHours, query) => {
    const { manager, request, workshopId } = await withWorkshop({ openingHours });
    return (await manager.get(`${(await request()).path}/slot-check?workshopId=${workshopId}&${query}`)).warnings;
  };

  test('warn of a visit that runs past closing time', async () => {
    expect(await warningsFor(weekdays('08:00', '16:00'), 'slotAt=2027-06-03T15:30&durationMin=480')).toEqual([
      'Garage closes at 16:00, before the visit ends.',
    ]);
  });

  test('may end at midnight, and run on into the next day', async () => {
    expect(await warningsFor(weekdays('18:00', '00:00'), 'slotAt=2027-06-03T23:00')).toEqual([]);
    expect(await warningsFor(weekdays('00:00', '00:00'), 'slotAt=2027-06-03T23:00&durationMin=480')).toEqual([]);
  });
});

describe('editing a workshop', () => {
  test('tells the drivers of a new address, and withdraws that when it was a mistake', async () => {
    const { d1, book, edit } = await withWorkshop({ address: 'Works Road 1' });
    await book('2027-06-03T09:00');
    const changes = async () =>
      (await d1.notices()).filter(({ title }) => title.startsWith('Workshop changed')).map(({ body }) => body);
    expect((await edit({ phone: '030 1234' })).told.reachedCount).toBe(0);
    expect((await edit({ address: 'Mill Lane 2' })).told.reachedCount).toBe(2);
    expect(await changes()).toEqual(['#1 · Garage: Mill Lane 2. Open 08:00–17:00 on Thu 3 Jun.']);
    await edit({ address: 'Mill Lane 20' });
    expect(await changes()).toEqual(['#1 · Garage: Mill Lane 20. Open 08:00–17:00 on Thu 3 Jun.']);
  });

  test('lists the visits that no longer fit its hours, until the hours are put back or the slot is kept', async () => {
    const { manager, d1, book, edit, numbers } = await withWorkshop();
    await book('2027-06-03T09:00');
    const { path } = await book('2027-06-03T15:00');
    await book('2027-06-05T09:00');
    const { confirmedAt } = await d1.post(`${path}/confirm`);
    expect((await edit({ openingHours: weekdays('08:00', '12:00') })).told.reachedCount).toBe(2);
    expect([await numbers('queue=misfit'), (await manager.get(path)).misfit]).toEqual([[2], 'closed']);
    await edit({ openingHours: weekdays('08:00', '17:00') });
    expect(await numbers('queue=misfit')).toEqual([]);

    await edit({ openingHours: weekdays('08:00', '12:00') });
    expect(await manager.post(`${path}/schedule`)).toMatchObject({ misfit: null, confirmedAt });
    await edit({ phone: '030 1234' });
    expect(await numbers('queue=misfit')).toEqual([]);
  });

  test('lists the visits that a lower capacity leaves no room for, until one is overbooked', async () => {
    const { manager, book, edit, other, numbers } = await withWorkshop({ capacity: 2 });
    await book('2027-06-03T09:00');
    const { path } = await book('2027-06-03T09:30', {}, other);
    await edit({ capacity: 1 });
    expect(await numbers('queue=misfit')).toEqual([1, 2]);
    await refused(manager.post(`${path}/schedule`), 409);
    await manager.post(`${path}/schedule`, { overbook: true });
    expect(await numbers('queue=misfit')).toEqual([]);
  });
});
