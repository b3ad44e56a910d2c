import { expect, test } from 'vitest';
import { refused } from '../support/client';
import { addCar } from '../support/fleet';
import { newFleetAt } from '../support/mileage';
import { useServer } from '../support/server';

const server = useServer();

const fleetAt = (km) => newFleetAt(server, km);

test('a plan goes from ok to due soon to overdue, and then counts from the actual completion', async () => {
  const { manager, d1, plan, log, visit } = await fleetAt(43_500);
  const { path, id } = await plan({ everyMonths: 12, lastDoneOn: '2026-08-31', lastDoneKm: 30_000 });
  for (const [km, state, alerts] of [
    [43_999, 'ok', []],
    [44_000, 'due_soon', ['Service due soon: AB 123 C']],
    [45_000, 'due_soon', ['Service due soon: AB 123 C']],
    [45_001, 'overdue', ['Service overdue: AB 123 C']],
  ]) {
    await log(km);
    expect([(await d1.get(path)).state, await d1.titles('maintenance')]).toEqual([state, alerts]);
  }
  const booked = await visit('2027-06-10T09:00', {}, { planIds: [id], odometerKm: 45_001 });
  expect((await d1.get(path)).openRequestId).toBe(booked.id);
  server.setTime('2027-06-10T12:00Z');
  await manager.post(`${booked.path}/complete`, { costMinor: 100, odometerKm: 45_400 });
  expect(await d1.get(path)).toMatchObject({ state: 'ok', dueKm: 60_400, dueOn: '2028-06-10', openRequestId: null });
  expect(await d1.titles('maintenance')).toEqual([]);
});

test('the list of each state holds the plans in that state, on the days either side of a change', async () => {
  const { manager, plan } = await fleetAt(45_000);
  await plan({ name: 'By date', everyKm: null, everyMonths: 12, lastDoneOn: '2026-08-31' });
  await plan({ name: 'Near', lastDoneKm: 30_500 });
  await plan({ name: 'Past', lastDoneKm: 29_000 });
  for (const [day, byDate] of [
    ['06-01', 'ok'],
    ['07-31', 'ok'],
    ['08-01', 'due_soon'],
    ['08-31', 'due_soon'],
    ['09-01', 'overdue'],
  ]) {
    server.setTime(`2027-${day}T08:00Z`);
    const listed = [];
    for (const state of ['ok', 'due_soon', 'overdue'])
      listed.push(...(await manager.list(`/maintenance-plans?state=${state}`)).map(({ name }) => `${name}: ${state}`));
    expect(listed.sort()).toEqual([`By date: ${byDate}`, 'Near: due_soon', 'Past: overdue']);
  }
});

test('a plan by months clamps to the month’s end and ignores kilometres, and one with no interval is refused', async () => {
  server.setTime('2027-09-01T08:00Z');
  const { manager, d1, plan, vehicle } = await fleetAt(10_000);
  const { path } = await plan({ everyKm: null, everyMonths: 6, lastDoneOn: '2027-08-31' });
  await manager.patch(vehicle, { odometerKm: 100_000 });
  expect(await manager.get(path)).toMatchObject({ dueOn: '2028-02-29', dueKm: null, state: 'ok' });
  await refused(plan({ everyKm: null }), 400, 'everyKm');
  await refused(manager.patch(path, { everyMonths: null }), 400, 'everyKm');
  const sent = new Set();
  for (const [day, standing, everSent] of [
    ['01-29', [], 0],
    ['01-30', ['Service due soon: AB 123 C'], 1],
    ['02-29', ['Service due soon: AB 123 C'], 1],
    ['03-01', ['Service overdue: AB 123 C'], 2],
    ['03-02', ['Service overdue: AB 123 C'], 2],
  ]) {
    server.setTime(`2028-${day}T10:00Z`);
    await server.runJob();
    for (const { id } of await d1.notices('maintenance')) sent.add(id);
    expect([await d1.titles('maintenance'), sent.size]).toEqual([standing, everSent]);
  }
});

test('a mistyped reading is held while its request is saved, and a late one takes its place in time', async () => {
  server.setTime('2027-05-30T08:00Z');
  const { manager, plan, request, log, odometer } = await fleetAt(45_000);
  await plan();
  server.setTime('2027-06-01T08:00Z');
  expect((await request({ odometerKm: 452_000 })).odometerKm).toBe(452_000);
  server.setTime('2027-06-02T08:00Z');
  await log(45_300);
  expect((await log(45_100, '2027-05-31T12:00')).status).toBe('accepted');
  expect(await odometer()).toBe(45_300);
  expect(await manager.notices('maintenance')).toEqual([]);
  expect(await manager.list('/odometer-readings/held')).toMatchObject([{ km: 452_000, source: 'request' }]);
  expect((await manager.get('/home')).maintenance.heldReadings).toBe(1);
});

test('accepting or voiding a reading, or correcting the vehicle’s figure, recomputes the plans', async () => {
  const { manager, plan, log, odometer, vehicle } = await fleetAt(45_000);
  const { path } = await plan();
  const now = async () => [await odometer(), (await manager.get(path)).state];
  const reading = `/odometer-readings/${(await log(61_000)).id}`;
  await manager.post(`${reading}/accept`);
  expect(await now()).toEqual([61_000, 'overdue']);
  await manager.post(`${reading}/void`);
  expect(await now()).toEqual([45_000, 'ok']);
  await manager.patch(vehicle, { odometerKm: 59_500 });
  expect(await now()).toEqual([59_500, 'due_soon']);
  await manager.patch(vehicle, { odometerKm: 49_500 });
  expect(await now()).toEqual([49_500, 'ok']);
});

test('a reading alone makes a plan overdue, with one notice', async () => {
  const { manager, d1, plan, log } = await fleetAt(13_900);
  const { path } = await plan({ lastDoneKm: 0 });
  await log(15_010);
  await log(15_020);
  await server.runJob();
  expect((await d1.get(path)).state).toBe('overdue');
  for (const who of [d1, manager]) expect(await who.titles('maintenance')).toEqual(['Service overdue: AB 123 C']);
});

test('a plan is silent while its request is open, and speaks up when that is cancelled', async () => {
  const { d1, plan, log, request } = await fleetAt(13_900);
  const { path } = await request({ planIds: [(await plan({ lastDoneKm: 0 })).id] });
  await log(15_010);
  expect(await d1.notices('maintenance')).toEqual([]);
  await d1.post(`${path}/cancel`);
  expect(await d1.notices('maintenance')).toHaveLength(1);
});

test('a past service moves on only the plans that it names, and deleting it moves them back', async () => {
  const { manager, plan, expense, odometer } = await fleetAt(45_000);
  const since = { lastDoneOn: '2026-08-31', lastDoneKm: 30_000 };
  const [oil, brakes] = [await plan(since), await plan({ ...since, name: 'Brakes' })];
  const past = await expense({ date: '2027-05-10', odometerKm: 44_000, planIds: [oil.id] });
  await expense({ date: '2027-01-10', odometerKm: 38_000, planIds: [oil.id] });
  expect([(await manager.get(oil.path)).dueKm, (await manager.get(brakes.path)).dueKm, await odometer()]).toEqual([
    59_000, 45_000, 45_000,
  ]);
  await manager.delete(past.path);
  expect((await manager.get(oil.path)).dueKm).toBe(53_000);
});

test('a plan is applied to many cars, each from its own odometer, once', async () => {
  const { manager, car } = await fleetAt(45_000);
  const apply = {
    name: 'Oil',
    everyKm: 10_000,
    vehicleIds: [car.id, (await addCar(manager, 'V 2', { odometerKm: 100 })).id],
  };
  expect(await manager.post('/maintenance-plans/apply', apply)).toEqual({ created: 2, skipped: 0 });
  expect(await manager.post('/maintenance-plans/apply', apply)).toEqual({ created: 0, skipped: 2 });
  expect((await manager.list('/maintenance-plans')).map((plan) => plan.dueKm).sort()).toEqual([10_100, 55_000]);
});

test('readings give a forecast, and Home asks for one after 30 days', async () => {
  const { d1, car, plan, log } = await fleetAt(45_000);
  const { path, forecastOn } = await plan();
  expect([forecastOn, (await d1.get('/home')).maintenance.readingWantedFor]).toEqual([null, []]);
  server.setTime('2027-07-01T08:00Z');
  expect((await d1.get('/home')).maintenance.readingWantedFor).toEqual([car.id]);
  await log(48_000);
  expect(await d1.get(path)).toMatchObject({ forecastOn: '2027-10-29', state: 'ok' });
});

test('a plan needs a name of its own on its car, and a last service that the odometer has reached', async () => {
  const { manager, plan } = await fleetAt(45_000);
  await plan();
  const { path } = await plan({ name: 'Brakes' });
  await refused(plan({ name: 'service' }), 409, 'name', /AB 123 C already has/);
  await refused(manager.patch(path, { name: 'Service' }), 409, 'name');
  expect((await manager.patch(path, { name: 'BRAKES' })).name).toBe('BRAKES');
  await refused(plan({ name: 'Oil', lastDoneKm: 45_001 }), 400, 'lastDoneKm', /45,000 km/);
  await refused(manager.patch(path, { lastDoneKm: 450_000 }), 400, 'lastDoneKm');
});

test('the same plan applied or added twice at once is there once', async () => {
  const { admin, manager, car } = await fleetAt(45_000);
  const vehicleIds = [car.id, (await addCar(manager, 'V 2')).id];
  const both = (path, body) => Promise.all([admin, manager].map((who) => who.send('POST', path, body)));
  for (const name of ['A', 'B', 'C']) {
    const applied = await both('/maintenance-plans/apply', { name, everyKm: 9000, vehicleIds });
    expect(applied.map(({ body }) => body.created).sort()).toEqual([0, 2]);
    const added = await both('/maintenance-plans', { name: `${name}2`, everyKm: 9000, vehicleId: car.id });
    expect(added.map(({ status }) => status).sort()).toEqual([201, 409]);
  }
});

test('a past “last done” takes each car’s reading of that day, and asks where there is none', async () => {
  server.setTime('2027-01-01T08:00Z');
  const { manager, car, plan, log } = await fleetAt(30_000);
  server.setTime('2027-06-01T08:00Z');
  await log(30_950, '2027-01-20T17:00');
  await log(45_000);
  const newcomer = await addCar(manager, 'V 2');
  const oil = { name: 'Oil', everyKm: 15_000, lastDoneOn: '2027-01-20' };
  const apply = (...cars) => manager.post('/maintenance-plans/apply', { ...oil, vehicleIds: cars.map(({ id }) => id) });
  await refused(apply(car, newcomer), 400, 'lastDoneOn', /V 2 has no reading as old as 20 Jan 2027/);
  await refused(plan({ ...oil, vehicleId: newcomer.id }), 400, 'lastDoneKm');
  const byTime = await plan({ ...oil, vehicleId: newcomer.id, everyKm: null, everyMonths: 12 });
  await refused(manager.patch(byTime.path, { everyKm: 15_000 }), 400, 'lastDoneKm');

  await apply(car);
  const [applied] = await manager.list(`/maintenance-plans?vehicleId=${car.id}`);
  expect(applied).toMatchObject({ dueKm: 45_950, state: 'due_soon', lastDoneKmGiven: false });
  const edit = async (changes) => (await manager.patch(`/maintenance-plans/${applied.id}`, changes)).lastDoneKm;
  expect(await edit({ lastDoneOn: '2027-01-10' })).toBe(30_000);
  expect(await edit({ lastDoneKm: 30_400 })).toBe(30_400);
  expect(await edit({ lastDoneOn: '2027-01-21' })).toBe(30_400);
  expect(await edit({ lastDoneKm: null })).toBe(30_950);
});

test('deleting a plan, or its car, withdraws its alerts', async () => {
  const { manager, d1, plan, vehicle } = await fleetAt(45_000);
  const [oil] = [await plan({ name: 'Oil', lastDoneKm: 0 }), await plan({ lastDoneKm: 0 })];
  await manager.delete(oil.path);
  expect(await d1.titles()).toEqual(['Service overdue: AB 123 C']);
  expect(await manager.get(`${vehicle}/use`)).toEqual({
    hasOpenWork: false,
    hasHistory: false,
    planNames: ['Service'],
  });
  await manager.delete(vehicle);
  expect([await d1.titles(), await manager.titles()]).toEqual([[], []]);
});

test('a plan’s alert leaves a driver with the car, and rests while the car is archived', async () => {
  const { manager, d1, d2, plan, vehicle } = await fleetAt(45_000);
  await plan({ lastDoneKm: 0 });
  const counts = () => Promise.all([manager, d1, d2].map(async (who) => (await who.notices('maintenance')).length));
  await manager.patch(vehicle, { driverIds: [d2.id] });
  expect(await counts()).toEqual([1, 0, 1]);
  await manager.patch(vehicle, { archived: true });
  expect(await counts()).toEqual([0, 0, 0]);
  await manager.patch(vehicle, { archived: false, driverIds: [d2.id] });
  expect(await counts()).toEqual([1, 0, 1]);
});
