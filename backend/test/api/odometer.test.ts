import { addDays } from '@corporate-car/domain/dates';
import { expect, test } from 'vitest';
import { refused } from '../support/client';
import { addCar } from '../support/fleet';
import { newFleetAt } from '../support/mileage';
import { useServer } from '../support/server';

const server = useServer();
const fleetAt = (km) => newFleetAt(server, km);
const goTo = (days) => server.setTime(`${addDays('2027-06-01', days)}T08:00Z`);

test('a past service on the wrong car takes its reading along when it is deleted', async () => {
  goTo(-90);
  const { manager, plan, expense, log, odometer, readings } = await fleetAt(25_000);
  const { path } = await plan();
  goTo(0);
  const wrong = await expense({ date: '2027-05-20', odometerKm: 41_000 });
  await log(27_000);
  expect([await readings(), (await manager.get(path)).state]).toEqual([
    ['25000 accepted', '41000 accepted', '27000 held'],
    'overdue',
  ]);
  await manager.delete(wrong.path);
  expect(await readings()).toEqual(['25000 accepted', '27000 accepted']);
  expect([await odometer(), (await manager.get(path)).state, await manager.titles()]).toEqual([27_000, 'ok', []]);
});

test('a service’s reading and plans follow its date, figure, category and car', async () => {
  const { manager, plan, expense, odometer } = await fleetAt(45_000);
  const oil = await plan({ lastDoneOn: '2026-08-31', lastDoneKm: 29_000 });
  const service = await expense({ odometerKm: 41_000, planIds: [oil.id] });
  expect(service).toMatchObject({ reading: { km: 41_000, status: 'held' }, planIds: [oil.id] });
  const edit = async (changes) => [
    (await manager.patch(service.path, changes)).reading,
    (await manager.get(oil.path)).dueKm,
  ];
  expect(await edit({ date: '2027-04-01' })).toEqual([{ km: 41_000, status: 'accepted' }, 56_000]);
  expect(await edit({ odometerKm: 40_100 })).toEqual([{ km: 40_100, status: 'accepted' }, 55_100]);
  expect((await edit({ category: 'wash' }))[1]).toBe(44_000);
  expect((await edit({ category: 'service' }))[1]).toBe(55_100);

  const other = await addCar(manager, 'V 2', { odometerKm: 40_000 });
  await refused(
    manager.patch(service.path, { vehicleId: other.id, planIds: [(await plan({ name: 'Brakes' })).id] }),
    400,
    'planIds',
  );
  expect(await edit({ vehicleId: other.id, date: '2027-06-01' })).toEqual([{ km: 40_100, status: 'accepted' }, 44_000]);
  const otherKm = async () => (await manager.get(`/vehicles/${other.id}`)).odometerKm;
  expect([await odometer(), await otherKm()]).toEqual([45_000, 40_100]);
  expect([(await edit({ odometerKm: null }))[0], await otherKm()]).toEqual([null, 40_000]);
});

test('a typo is held, the true figure counts, and the plan’s alerts come when they are true', async () => {
  const { d1, plan, log, decide, odometer } = await fleetAt(1200);
  await plan();
  goTo(40);
  const [typo, right] = [await log(21_500), await log(2150)];
  expect([typo.status, right.status, await d1.titles()]).toEqual(['held', 'accepted', []]);

  await decide(typo, 'accept');
  const [falseAlert] = await d1.notices();
  expect(falseAlert.title).toBe('Service overdue: AB 123 C');
  await d1.patch(`/notifications/${falseAlert.id}`, { read: true });
  await decide(typo, 'void');
  expect([await odometer(), await d1.titles()]).toEqual([2150, []]);

  goTo(300);
  await log(15_500);
  expect(await d1.titles()).toEqual(['Service due soon: AB 123 C']);
  await log(16_300);
  expect(await d1.notices()).toMatchObject([{ title: 'Service overdue: AB 123 C', read: false }]);
});

test('a false “overdue” gives way to the “due soon” that was sent before it', async () => {
  const { d1, plan, log, decide } = await fleetAt(44_500);
  await plan({ lastDoneKm: 30_000 });
  const before = await d1.notices();
  await decide(await log(45_400), 'void');
  expect(await d1.notices()).toEqual(before);
});

test('a car that does 6,000 km a month is never held, and a slow one is for as much', async () => {
  const [fast, slow] = [await fleetAt(1200), await fleetAt(1200)];
  for (const month of [1, 2, 3]) {
    goTo(30 * month);
    expect((await fast.log(1200 + 6000 * month)).status).toBe('accepted');
    expect((await slow.log(1200 + (month < 3 ? 500 * month : 7000))).status).toBe(month < 3 ? 'accepted' : 'held');
  }
});

test('a car that was added with too high a figure counts its plans from the corrected one', async () => {
  const { manager, plan, vehicle, readings } = await fleetAt(450_000);
  const [blank, copied] = [await plan(), await plan({ name: 'Brakes', lastDoneKm: 450_000 })];
  goTo(3);
  await manager.patch(vehicle, { odometerKm: 45_000 });
  for (const { path } of [blank, copied])
    expect(await manager.get(path)).toMatchObject({ dueKm: 60_000, kmLeft: 15_000 });
  expect(await readings()).toEqual(['450000 void', '45000 accepted']);
});

test('so does one that was added with too low a figure, once that is named as the mistake', async () => {
  const { manager, plan, vehicle } = await fleetAt(4500);
  const { path } = await plan();
  await manager.patch(vehicle, { odometerKm: 45_000, mistakenKm: 4500 });
  expect([(await manager.get(path)).dueKm, await manager.titles()]).toEqual([60_000, []]);
});

test('a mistaken correction gives back the readings that it voided', async () => {
  const { manager, plan, log, decide, vehicle, readings } = await fleetAt(45_000);
  const { path } = await plan();
  goTo(10);
  const reading = await log(46_000);
  await manager.patch(vehicle, { odometerKm: 4610 });
  await refused(decide(reading, 'accept'), 409);
  await manager.patch(vehicle, { odometerKm: 46_100, mistakenKm: 4610 });
  expect(await readings()).toEqual(['45000 accepted', '46000 accepted', '4610 void', '46100 accepted']);
  expect((await manager.get(path)).dueKm).toBe(60_000);
});

test('a service of today neither holds the day’s later readings nor outlasts a correction', async () => {
  const { manager, expense, log, odometer, vehicle } = await fleetAt(45_000);
  await expense({ odometerKm: 45_400 });
  server.setTime('2027-06-01T15:00Z');
  expect([(await log(45_450)).status, await odometer()]).toEqual(['accepted', 45_450]);
  await manager.patch(vehicle, { odometerKm: 45_050 });
  expect(await odometer()).toBe(45_050);
  await expense({ odometerKm: 45_060 });
  expect(await odometer()).toBe(45_060);
});

test('a driver corrects a reading of their own until a manager has decided on it', async () => {
  const { manager, d1, d2, log, decide, vehicle } = await fleetAt(45_000);
  const reading = await log(451_000);
  const path = `/odometer-readings/${reading.id}`;
  await refused(d2.patch(path, { km: 45_100 }), 403);
  expect(await d1.patch(path, { km: 45_100 })).toMatchObject({ status: 'accepted', vehicleKm: 45_100 });
  await decide(reading, 'void');
  await refused(d1.patch(path, { km: 45_200 }), 403);
  expect((await manager.patch(path, { km: 45_200 })).status).toBe('accepted');
  const first = (await manager.list(`${vehicle}/odometer-readings`)).at(-1);
  await refused(manager.patch(`/odometer-readings/${first.id}`, { km: 1 }), 409);
});

test('the only reading that counts cannot be voided', async () => {
  const { manager, decide, vehicle, odometer } = await fleetAt(45_000);
  await refused(decide((await manager.list(`${vehicle}/odometer-readings`))[0], 'void'), 409);
  expect(await odometer()).toBe(45_000);
});

test('an expense cannot lie in the future, nor a period end before it starts', async () => {
  const { manager, expense } = await fleetAt(45_000);
  await refused(expense({ category: 'fuel', date: '2072-06-01' }), 400, 'date');
  await refused(manager.patch((await expense({ category: 'fuel' })).path, { date: '2027-06-02' }), 400, 'date');
  for (const path of ['/expenses', '/expenses/export'])
    await refused(manager.get(`${path}?from=2027-06-02&to=2027-06-01`), 400, 'to');
  expect((await manager.get('/expenses?from=2027-06-01&to=2027-06-01')).items).toHaveLength(1);
});

test('accepting the true reading of a car that was added with a typo puts its plans right', async () => {
  goTo(0);
  const { manager, plan, log } = await fleetAt(450_000);
  const { path } = await plan();
  goTo(2);
  const { id } = await log(45_100);
  await manager.post(`/odometer-readings/${id}/accept`, {});
  expect(await manager.get(path)).toMatchObject({ dueKm: 60_100, kmLeft: 15_000 });
  await manager.post(`/odometer-readings/${id}/void`, {});
  expect((await manager.get(path)).dueKm).toBe(465_000);
});

test('a visit that a typed “last done” replaced no longer names the plan, and can name it again', async () => {
  goTo(0);
  const { manager, plan, visit } = await fleetAt(45_000);
  const oil = await plan();
  const { path } = await visit('2027-06-02T10:00');
  await manager.post(`${path}/complete`, { costMinor: 0, odometerKm: 45_200, planIds: [oil.id] });
  await manager.patch(oil.path, { lastDoneOn: '2027-01-06', lastDoneKm: 40_000 });
  expect([(await manager.get(path)).planIds, (await manager.get(oil.path)).dueKm]).toEqual([[], 55_000]);
  await manager.post(`${path}/correct-cost`, { reason: 'The oil was changed', planIds: [oil.id] });
  expect((await manager.get(oil.path)).dueKm).toBe(60_200);
});

test('a figure that two requests state stays, no fresher than it was, until both are deleted', async () => {
  goTo(0);
  const { manager, d1, request, vehicle, readings } = await fleetAt(45_000);
  const first = await request({ odometerKm: 45_300 });
  const { odometerAt } = await manager.get(vehicle);
  goTo(1);
  const second = await request({ odometerKm: 45_300 });
  await d1.delete(first.path);
  expect(await manager.get(vehicle)).toMatchObject({ odometerKm: 45_300, odometerAt });
  expect((await d1.get(second.path)).reading).toEqual({ km: 45_300, status: 'accepted' });
  await d1.delete(second.path);
  expect(await readings()).toEqual(['45000 accepted']);
});

test.each([
  [1, ['45000 accepted', '46000 accepted', '45100 void', '46100 accepted']],
  [30, ['45000 accepted', '46000 void', '45100 accepted', '46100 accepted']],
])('a higher figure %i days after a correction undoes it only if the car cannot have got there', async (days, log) => {
  goTo(0);
  const fleet = await fleetAt(45_000);
  await fleet.log(46_000);
  await fleet.manager.patch(fleet.vehicle, { odometerKm: 45_100 });
  goTo(days);
  await fleet.manager.patch(fleet.vehicle, { odometerKm: 46_100 });
  expect(await fleet.readings()).toEqual(log);
});

test('an admin who becomes a driver keeps no notice of plans or deletion requests, until that is undone', async () => {
  const { admin, manager, d1, plan } = await fleetAt(45_000);
  const become = (role) => admin.patch(`/members/${manager.id}`, { role });
  await become('admin');
  await plan({ lastDoneKm: 20_000 });
  await d1.post('/deletion-requests', {});
  const before = await manager.titles();
  await become('driver');
  expect([before.length, await manager.titles()]).toEqual([2, []]);
  await become('admin');
  expect(await manager.titles()).toEqual(before);
});
