import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refused } from '../support/client';
import { newCompany, newFleet } from '../support/fleet';
import { upgradedServer } from '../support/released';
import { useServer } from '../support/server';

const server = useServer();

test('an accident reaches every manager at once, whatever their switches, and no co-driver', async () => {
  const { admin, manager, d2, incident, request } = await newFleet(server);
  await manager.patch('/me', { notifPrefs: { incident: false } });
  const [bystander, ...streams] = await Promise.all([d2, admin, manager].map((who) => who.listen()));
  const { path, lat, lng, locationText } = await incident({ locationText: 'Ring road' });
  expect([lat, lng, locationText]).toEqual([null, null, 'Ring road']);
  for (const stream of streams) await expect.poll(() => stream.of('notification')).toMatchObject([{ refPath: path }]);
  expect(await manager.notices()).toMatchObject([{ urgent: true }]);
  await request();
  await expect.poll(() => bystander.of('change').map((event) => event.topic)).toEqual(['serviceRequests']);
});

test('an incident moves forward only, needs a note to be resolved, and leaves the banner once acknowledged', async () => {
  const { manager, d1, incident } = await newFleet(server);
  await refused(incident({ lat: 0 }), 400, 'lng');
  const { path } = await incident({ lat: 0, lng: 0 });
  expect((await manager.get('/home')).incidents).toMatchObject({ open: 1, accidents: [{ lat: 0 }] });
  await manager.patch(path, { status: 'in_progress' });
  expect((await manager.get('/home')).incidents).toEqual({ open: 1, accidents: [] });
  await refused(manager.patch(path, { status: 'acknowledged' }), 409);
  await refused(manager.patch(path, { status: 'resolved' }), 400, 'resolution');
  await manager.patch(path, { status: 'resolved', resolution: 'Bumper replaced' });
  expect((await d1.get(path)).timeline.map((entry) => entry.status)).toEqual(['reported', 'in_progress', 'resolved']);
});

test('a company has a duty number from its creation, or none', async () => {
  expect((await (await newCompany(server)).get('/company')).dutyNumber).toBeNull();
  const { admin, d1 } = await newFleet(server, { dutyNumber: '+49 30 23125 999' });
  expect((await d1.get('/company')).dutyNumber).toBe('+49 30 23125 999');
  await refused(admin.patch('/company', { dutyNumber: 'ask Anna' }), 400, 'dutyNumber');
  expect((await admin.patch('/company', { dutyNumber: null })).dutyNumber).toBeNull();
});

test('a report keeps when it happened, beside when it arrived, and a fast clock does not get it refused', async () => {
  const { manager, incident } = await newFleet(server);
  const createdAt = '2027-06-01T08:00:00.000Z';
  expect(await incident({ occurredAt: '2027-05-31T22:15' })).toMatchObject({
    occurredAt: '2027-05-31T20:15:00.000Z',
    createdAt,
  });
  expect((await manager.notices())[0].body).toBe('Driver One on Mon 31 May 2027, 22:15: Rear-ended at the lights');
  for (const occurredAt of [undefined, '2027-06-01T08:07:00Z'])
    expect(await incident({ occurredAt })).toMatchObject({ occurredAt: createdAt, createdAt });
});

test('an accident with injuries comes first on Home, however many follow it', async () => {
  const { manager, incident } = await newFleet(server);
  const { id } = await incident({ injuries: true });
  for (let count = 0; count < 4; count += 1) await incident();
  expect((await manager.get('/home')).incidents.accidents[0].id).toBe(id);
});

test('an acknowledged accident asks no other manager for action', async () => {
  const { admin, manager, d1, incident } = await newFleet(server);
  const [first, second] = [await incident(), await incident()];
  await incident({ kind: 'technical' }).then(({ path }) => manager.patch(path, { status: 'acknowledged' }));
  await manager.patch(first.path, { status: 'acknowledged' });
  expect((await admin.notices()).map(({ urgent, refPath }) => urgent && refPath)).toEqual([false, second.path]);
  expect(await d1.titles()).toEqual(Array(2).fill('Report acknowledged: AB 123 C'));
});

test('a status says who was told: nobody when it is saved unchanged, or when the driver has left', async () => {
  const { manager, d1, incident } = await newFleet(server);
  const { path, told } = await incident();
  expect(told.reachedCount).toBe(2);
  const set = async (status) => (await manager.patch(path, { status })).told;
  expect(await set('acknowledged')).toMatchObject({ reached: [{ id: d1.id }] });
  expect(await set('acknowledged')).toEqual({ reached: [], reachedCount: 0, unreached: [] });
  await manager.delete(`/members/${d1.id}`);
  expect(await set('in_progress')).toMatchObject({ reachedCount: 0, unreached: [{ id: d1.id, why: 'removed' }] });
});

test('a manager’s report can name its driver, and goes with the name when that is corrected', async () => {
  const { manager, d1, d2, incident } = await newFleet(server);
  await refused(incident({ driverId: d2.id }), 403);
  await refused(incident({ driverId: (await newCompany(server)).id }, manager), 400, 'driverId');
  const { path } = await incident({ driverId: d1.id }, manager);
  expect(await d1.get(path)).toMatchObject({ driverName: 'Driver One', loggedById: manager.id });
  expect(await d1.notices()).toMatchObject([{ refPath: path }]);
  await refused(d2.get(path), 403);
  await refused(d1.post(`${path}/correct`, { description: 'Not my fault' }), 403);

  await manager.post(`${path}/correct`, { driverId: d2.id });
  await refused(d1.get(path), 403);
  expect([await d1.notices(), await d2.notices()]).toMatchObject([[], [{ refPath: path }]]);
});

test('a corrected report raises the alarm that it should have, and takes back the one that it should not', async () => {
  const { manager, d1, incident } = await newFleet(server);
  const { path, version } = await incident({ kind: 'technical', photoPaths: [await d1.upload()] });
  const correct = (changes) => d1.post(`${path}/correct`, changes);
  expect(await correct({ kind: 'technical' })).toMatchObject({ version, told: { reachedCount: 0 } });
  await correct({ kind: 'accident', injuries: true });
  expect(await manager.notices()).toMatchObject([{ title: 'Accident with injuries: AB 123 C', urgent: true }]);
  await refused(correct({ injuries: false, version }), 409);
  await refused(correct({ lat: 52 }), 400, 'lng');
  await correct({ injuries: false });
  expect(await manager.titles()).toEqual(['Accident: AB 123 C']);

  server.setTime('2027-06-01T08:10:00Z');
  expect(await correct({ occurredAt: '2027-06-01T08:05:00Z', photoPaths: [] })).toMatchObject({
    occurredAt: '2027-06-01T08:00:00.000Z',
    photoPaths: [],
  });
  await manager.patch(path, { status: 'resolved', resolution: 'Bumper replaced' });
  await refused(correct({ description: 'Something else' }), 403);
});

test('an alarm that names the wrong driver is replaced, and so is one that came after the acknowledgement', async () => {
  const { admin, manager, d1, d2, incident } = await newFleet(server);
  const { path } = await incident({ driverId: d1.id }, manager);
  await manager.post(`${path}/correct`, { driverId: d2.id });
  expect(await admin.notices()).toMatchObject([{ urgent: true, body: expect.stringMatching(/^Driver Two/) }]);

  await manager.patch(path, { status: 'acknowledged' });
  await manager.post(`${path}/correct`, { injuries: true });
  await manager.post(`${path}/correct`, { injuries: false });
  expect(await admin.titles()).toEqual(['Accident: AB 123 C']);
});

test('an upgrade dates reports on their arrival, and withdraws the alarms that were answered', async () => {
  const waiting = randomUUID();
  const { signIn } = await upgradedServer((rows) => {
    const [answered] = rows.incidents;
    rows.incidents.push({ ...answered, id: waiting, seq: 100, status: 'reported' });
    answered.status = 'acknowledged';
    for (const notice of rows.notifications.filter(({ urgent }) => urgent))
      rows.notifications.push({
        ...notice,
        id: randomUUID(),
        seq: 1000 + notice.seq,
        ref_path: `/incidents/${waiting}`,
      });
  });
  const manager = await signIn('manager');
  const alarms = async () => (await manager.notices('incident')).filter(({ urgent }) => urgent);
  const { occurredAt, createdAt } = await manager.post(`/incidents/${waiting}/correct`, { locationText: 'Depot' });
  expect([occurredAt, await alarms()]).toMatchObject([createdAt, [{ refPath: `/incidents/${waiting}` }]]);
  await manager.patch(`/incidents/${waiting}`, { status: 'acknowledged' });
  expect(await alarms()).toEqual([]);
});

test('a manager who becomes a driver keeps no notice of another’s accident, until that is undone', async () => {
  const { admin, manager, incident } = await newFleet(server);
  await incident();
  await admin.patch(`/members/${manager.id}`, { role: 'driver' });
  expect(await manager.titles()).toEqual([]);
  await admin.patch(`/members/${manager.id}`, { role: 'manager' });
  expect(await manager.titles()).toEqual(['Accident: AB 123 C']);
});
