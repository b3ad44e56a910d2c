import { expect, test } from 'vitest';
import { refused } from '../support/client';
import { newFleet } from '../support/fleet';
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
