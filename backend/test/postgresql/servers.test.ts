import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import { basename, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../../scripts/lib/postgres.js';
import { mediaFile } from '../../src/disk/mediaFiles';
import { writeBackup } from '../../src/services/backups/backup';
import { Client } from '../support/client';
import { addCar, newCompany, newFleet } from '../support/fleet';
import { serve } from '../support/process';
import { newBusyFleet, readAll, restoreInto } from '../support/records';
import { freshSettings, ownServer, scratchFolder } from '../support/server';

async function twoServers() {
  const settings = await freshSettings();
  const [first, second] = await Promise.all([ownServer(settings), ownServer(settings)]);
  const fleet = await newFleet(first);
  return {
    ...fleet,
    first,
    second,
    managerOn: (index) => new Client(index % 2 ? second : first, fleet.manager.session),
  };
}

const twenty = (make) => Promise.all(Array.from({ length: 20 }, (_, index) => make(index)));

test('twenty bookings of a workshop’s last place give one booking', async () => {
  const { manager, managerOn, request } = await twoServers();
  const { id: workshopId } = await manager.post('/workshops', { name: 'W1', capacity: 1 });
  const requests = await twenty(async (index) =>
    request({ vehicleId: (await addCar(manager, `CAR ${index}`)).id }, manager),
  );
  expect(new Set(requests.map(({ number }) => number)).size).toBe(20);
  const statuses = await twenty((index) =>
    managerOn(index).status('POST', `${requests[index].path}/schedule`, { slotAt: '2027-06-03T09:00', workshopId }),
  );
  expect(statuses.sort()).toEqual([200, ...Array(19).fill(409)]);
});

test('twenty completions give one expense', async () => {
  const { manager, managerOn, visit } = await twoServers();
  const { path } = await visit();
  await twenty((index) => managerOn(index).post(`${path}/complete`, { costMinor: 12_500 }));
  expect(await manager.get('/expenses')).toMatchObject({ totalMinor: 12_500, items: { length: 1 } });
});

test('an event or a removal on one server reaches a stream on the other, and reminders go once', async () => {
  const { first, second, admin, manager, managerOn, d1, incident, document, visit } = await twoServers();
  const stream = await managerOn(1).listen();
  const { path } = await incident();
  await expect.poll(() => stream.of('notification')).toMatchObject([{ refPath: path }]);
  await twenty(() => document());
  await visit('2027-06-02T09:00');
  await Promise.all([first, second, first, second].map((server) => server.runJob()));
  expect([(await d1.notices('document')).length, (await d1.notices('maintenance')).length]).toEqual([20, 1]);
  await admin.delete(`/members/${manager.id}`);
  await expect.poll(() => stream.ended).toBe(true);
});

test('when PostgreSQL restarts under load there is 503, and then everything recovers, streams too', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const settings = await freshSettings(postgres.url);
  const [first, second] = [await ownServer(settings), await ownServer(settings)];
  const { manager, d1, incident } = await newFleet(first);
  const stream = await new Client(second, manager.session).listen();
  const statuses = [];
  let loading = true;
  const load = [1, 2, 3, 4].map(async () => {
    while (loading) statuses.push(await d1.status('POST', `/threads/${d1.id}/messages`, { text: 'Hello' }));
  });

  await expect.poll(() => statuses.length).toBeGreaterThan(10);
  await postgres.stop();
  expect(await d1.status('GET', '/health')).toBe(503);
  await postgres.start();
  await expect.poll(() => statuses.at(-1)).toBe(201);
  loading = false;
  await Promise.all(load);
  expect(new Set(statuses)).toEqual(new Set([201, 503]));
  expect((await d1.list(`/threads/${d1.id}/messages`)).length).toBeGreaterThanOrEqual(
    statuses.filter((status) => status === 201).length,
  );

  await expect.poll(() => stream.of('resync').length).toBeGreaterThan(0);
  await expect
    .poll(async () => (await incident(), stream.of('notification').some(({ category }) => category === 'incident')))
    .toBe(true);
});

test('SIGTERM ends the streams and finishes the request under way', async () => {
  const server = await serve(await freshSettings());
  const admin = await newCompany(server);
  const stream = await admin.listen();
  const headers = {
    Authorization: `Bearer ${admin.session.accessToken}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const slow = httpRequest(`${server.url}/workshops`, { method: 'POST', headers });
  await once(slow, 'continue');
  const exit = server.kill('SIGTERM');
  await expect.poll(() => stream.ended).toBe(true);
  const [response] = await once(slow.end('{"name":"Garage"}'), 'response');
  expect([response.statusCode, await exit]).toEqual([201, [0, null]]);
});

test('a backup moves a company to PostgreSQL and back, and leaves no embedded database behind', async () => {
  const { DATA_DIR, DATABASE_URL } = await freshSettings();
  const server = await ownServer({ DATA_DIR, PORT: '0' });
  const { admin } = await newBusyFleet(server);
  const file = join(scratchFolder(), 'move.tar.gz');
  const [embedded, unused] = [join(DATA_DIR, 'database'), await admin.upload()];
  async function moveTo(url) {
    await addCar(admin, `MOVE ${url.length}`);
    const before = await readAll(admin);
    await writeBackup(server.work, file);
    server.settings.DATABASE_URL = url;
    const restored = await restoreInto(server, file, { move: true });
    expect(await readAll(admin)).toEqual(before);
    return restored;
  }

  const { embeddedCopy } = await moveTo(DATABASE_URL);
  expect([embedded, mediaFile(DATA_DIR, basename(unused)), embeddedCopy].map(existsSync)).toEqual([false, false, true]);
  await moveTo('');

  // As after a move by release 1.0.0, which left the folder.
  await server.stop();
  await server.start({ DATABASE_URL });
  expect(existsSync(embedded)).toBe(true);
  await server.runJob('backup');
  expect(existsSync(embedded)).toBe(false);
});
