import { describe, expect, test } from 'vitest';
import { Client, PASSWORD, refused } from '../support/client';
import { addCar, newEmail, newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();

const bodies = async (who, category = 'request') => (await who.notices(category)).map(({ body }) => body).reverse();
const names = ({ told }) => told.reached.map(({ name }) => name).sort();

/** The first driver alone has the car, and has confirmed its visit. */
async function confirmedVisit(booking = { workshop: 'Garage' }) {
  const fleet = await newFleet(server);
  const handTo = (...drivers) =>
    fleet.manager.patch(`/vehicles/${fleet.car.id}`, { driverIds: drivers.map(({ id }) => id) });
  await handTo(fleet.d1);
  const { path } = await fleet.visit('2027-06-03T09:00', booking);
  const { confirmedAt } = await fleet.d1.post(`${path}/confirm`);
  expect(confirmedAt).not.toBeNull();
  const confirmation = async () => (await fleet.manager.get(path)).confirmedAt;
  return { ...fleet, path, handTo, confirmedAt, confirmation };
}

describe('a confirmation', () => {
  test('ends when the car goes to another driver, who is asked, and is back when the handover is undone', async () => {
    const { manager, d1, d2, handTo, confirmedAt, confirmation } = await confirmedVisit();
    const before = await d1.notices();
    await handTo(d2);
    expect(await confirmation()).toBeNull();
    expect(await manager.list('/service-requests?queue=unconfirmed')).toHaveLength(1);
    expect(await manager.titles()).not.toContain('Visit confirmed: AB 123 C');
    expect(await bodies(d2)).toEqual(['#1 · Thu 3 Jun 2027, 09:00 at Garage. Confirm it, or ask for another time.']);
    expect(await d1.notices()).toEqual([]);

    await handTo(d1);
    expect(await confirmation()).toBe(confirmedAt);
    expect([await d1.notices(), await d2.notices()]).toEqual([before, []]);
    await handTo(d2);
    expect(await d2.notices()).toHaveLength(1);
  });

  test('ends when its driver is removed', async () => {
    const { manager, d1, confirmation } = await confirmedVisit();
    await manager.delete(`/members/${d1.id}`);
    expect(await confirmation()).toBeNull();
  });

  test('ends when one typed workshop becomes another, and is back when that is undone', async () => {
    const { manager, d1, path, confirmedAt, confirmation } = await confirmedVisit();
    await manager.post(`${path}/schedule`, { workshop: 'Tyre Depot' });
    expect(await confirmation()).toBeNull();
    expect(await bodies(d1)).toEqual(['#1 · Thu 3 Jun 2027, 09:00 at Tyre Depot']);
    await manager.patch(path, { workshop: 'garage' });
    expect(await confirmation()).toBe(confirmedAt);
  });

  test('outlasts a longer duration, and its workshop being saved and renamed', async () => {
    const { manager, path, confirmedAt, confirmation } = await confirmedVisit();
    const { id } = await manager.post('/workshops', { name: 'Garage' });
    await manager.post(`${path}/schedule`, { durationMin: 120 });
    await manager.patch(`/workshops/${id}`, { name: 'Garage Ltd' });
    expect(await confirmation()).toBe(confirmedAt);
  });
});

test('a wish for another time leaves with its driver, and its notice once a manager has answered', async () => {
  const { manager, d1, d2, path, handTo } = await confirmedVisit();
  await d1.post(`${path}/ask-to-move`, { date: '2027-06-08', note: 'On a trip' });
  await handTo(d2);
  expect(await manager.get(path)).toMatchObject({ askedDate: null, note: null, confirmedAt: null });
  await handTo(d1);
  expect(await manager.get(path)).toMatchObject({ askedDate: '2027-06-08', note: 'On a trip', confirmedAt: null });
  expect(await manager.titles()).toContain('Another time asked for: AB 123 C');
  await manager.post(`${path}/schedule`, { slotAt: '2027-06-08T09:00' });
  expect(await manager.titles()).toEqual(['New maintenance request: AB 123 C']);
});

test('a driver who gets the car in the last 24 hours is reminded too, and nobody twice', async () => {
  const { d1, d2, handTo } = await confirmedVisit();
  const reminded = async () => {
    await server.runJob();
    return [(await bodies(d1, 'maintenance')).length, (await bodies(d2, 'maintenance')).length];
  };
  server.setTime('2027-06-02T12:00Z');
  expect(await reminded()).toEqual([1, 0]);
  await handTo(d2);
  expect(await reminded()).toEqual([0, 1]);
  await handTo(d1, d2);
  expect(await reminded()).toEqual([1, 1]);
});

test('a slot that has begun can be neither confirmed nor kept', async () => {
  const { manager, d1, visit } = await newFleet(server);
  const { path, slotAt } = await visit('2027-06-03T09:00');
  await d1.post(`${path}/ask-to-move`, { date: '2027-06-08' });
  server.setTime(slotAt);
  await expect(d1.post(`${path}/confirm`)).rejects.toMatchObject({ status: 409, code: 'slot_passed' });
  await expect(manager.post(`${path}/schedule`, { slotAt })).rejects.toMatchObject({ code: 'slot_passed' });
});

describe('the answer to a booking', () => {
  test('names the drivers who were told, and nobody when it is saved unchanged', async () => {
    const { manager, visit } = await newFleet(server);
    const booked = await visit();
    expect(names(booked)).toEqual(['Driver One', 'Driver Two']);
    const { version, slotAt, path } = booked;
    expect(await manager.post(`${path}/schedule`, { slotAt })).toMatchObject({ version, told: { reachedCount: 0 } });
    await manager.post(`${path}/start`, { note: 'Waiting for parts' });
    expect(names(await manager.post(`${path}/progress`, { note: 'Waiting for parts' }))).toEqual([]);
  });

  test('names nobody for a car that has lost its driver', async () => {
    const { manager, path, handTo } = await confirmedVisit();
    await handTo();
    const { told } = await manager.post(`${path}/schedule`, { slotAt: '2027-06-04T09:00' });
    expect(told).toEqual({ reached: [], reachedCount: 0, unreached: [] });
  });

  test('says that a pending driver was not told, who then hears of the visit on joining', async () => {
    const { manager, visit } = await newFleet(server);
    const { userId, inviteCode } = await manager.post('/members', { email: newEmail(), role: 'driver' });
    const car = await addCar(manager, 'NEW 1', { driverIds: [userId] });
    const { told } = await visit('2027-06-03T09:00', {}, { vehicleId: car.id });
    expect(told).toMatchObject({ reachedCount: 0, unreached: [{ id: userId, why: 'pending' }] });
    const joining = { code: inviteCode, displayName: 'Newcomer', password: PASSWORD };
    const driver = new Client(server, await new Client(server).post('/auth/invite', joining));
    expect(await driver.titles()).toEqual(['Visit booked: NEW 1']);
  });
});

test('a move changes only what it names, and a first booking needs a slot', async () => {
  const { manager, request, visit } = await newFleet(server);
  await refused(manager.post(`${(await request()).path}/schedule`, { workshop: 'Garage' }), 400, 'slotAt');
  const { path } = await visit('2027-06-03T09:00', { workshop: 'Garage' });
  const { slotAt } = await manager.post(`${path}/schedule`, { slotAt: '2027-06-04T10:00', workshop: 'Depot' });
  expect(await manager.post(`${path}/schedule`, { durationMin: 120 })).toMatchObject({
    slotAt,
    workshop: 'Depot',
    durationMin: 120,
  });
});

test('a coming visit names the car’s present drivers beside its author', async () => {
  const { manager, d1, d2, handTo } = await confirmedVisit();
  await handTo(d2);
  const { displayName } = await manager.get(`/members/${d2.id}`);
  expect(await d2.list('/service-requests')).toMatchObject([{ driverId: d1.id, broughtBy: displayName }]);
  await handTo();
  expect(await manager.list('/service-requests')).toMatchObject([{ broughtBy: null }]);
});

test('a typed workshop that is saved and renamed keeps its confirmation, and the driver hears the name', async () => {
  const { manager, d1, path, confirmedAt, confirmation } = await confirmedVisit();
  await manager.post(`${path}/schedule`, { durationMin: 30 });
  const { id } = await manager.post('/workshops', { name: 'Garage' });
  expect((await manager.patch(`/workshops/${id}`, { name: 'Motor Works' })).told.reachedCount).toBe(1);
  expect(await bodies(d1)).toContainEqual(expect.stringContaining('#1 · Garage is now Motor Works: Open'));
  await manager.post(`${path}/schedule`, { durationMin: 90 });
  expect(await confirmation()).toBe(confirmedAt);
  await manager.post(`${path}/schedule`, { workshop: 'Tyre Depot' });
  expect(await confirmation()).toBeNull();
});

test('a slot or ready time lies within five years, and work that starts early says when', async () => {
  const { manager, path } = await confirmedVisit();
  await refused(manager.post(`${path}/schedule`, { slotAt: '2072-06-03T09:00' }), 400, 'slotAt');
  await refused(manager.post(`${path}/start`, { expectedReadyAt: '2072-06-03T09:00' }), 400, 'expectedReadyAt');
  await manager.post(`${path}/schedule`, { slotAt: '2032-05-03T09:00' });
  const { startedAt, updatedAt } = await manager.post(`${path}/start`);
  expect(startedAt).toBe(updatedAt);
});
