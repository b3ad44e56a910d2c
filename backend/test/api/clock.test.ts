import { readdirSync } from 'node:fs';
import { raw } from 'sql-template-tag';
import { beforeEach, expect, test } from 'vitest';
import { STAMPS } from '../../src/repositories/futureStamps';
import { Client, PASSWORD, refused } from '../support/client';
import { newEmail, newFleet } from '../support/fleet';
import { ownServer, useServer } from '../support/server';

const server = useServer();
const [RIGHT, AHEAD] = ['2027-06-01T09:00Z', '2028-06-01T08:00Z'];

beforeEach(async () => {
  await server.work.db.run(raw('DELETE FROM clock'));
  server.running.runtime.clockState = undefined;
  await server.runJob('watch');
});

/** The watch job comes last, since nothing may depend on its having seen the jump. */
async function runJobsAt(instant) {
  server.setTime(instant);
  for (const name of ['upkeep', 'deletions', 'reminders', 'watch']) await server.runJob(name);
}

const anybody = () => new Client(server);
const refresh = async (who) =>
  (who.session = await anybody().post('/auth/refresh', { refreshToken: who.session.refreshToken }));
const invite = async (admin) => (await admin.post('/members', { email: newEmail(), role: 'driver' })).inviteCode;
const accept = (code) => anybody().post('/auth/invite', { code, displayName: 'Newcomer', password: PASSWORD });
const troubles = async () => (await anybody().get('/health')).troubles.map(({ kind }) => kind);
const erasure = async (admin, { id }) => (await admin.get(`/deletion-requests/${id}`)).status;

test('a clock a year ahead signs nobody out, voids no code, and deletes and erases nothing', async () => {
  const { admin, manager, d1, d2, request } = await newFleet(server);
  const [during, after, upload] = [await invite(admin), await invite(admin), await d1.upload()];
  const asked = await d2.post('/deletion-requests', {});
  await runJobsAt(AHEAD);
  await Promise.all([refresh(admin), refresh(d1), accept(during)]);
  expect([await troubles(), await erasure(admin, asked)]).toEqual([['clock_jumped'], 'received']);

  await runJobsAt(RIGHT);
  await Promise.all([refresh(admin), refresh(d1), refresh(manager), accept(after)]);
  expect((await request({ photoPaths: [upload] })).photoPaths).toEqual([upload]);
  expect([await troubles(), await erasure(admin, asked)]).toEqual([[], 'received']);
});

test('tokens and codes issued a year ahead do not last a year longer', async () => {
  const { admin } = await newFleet(server);
  await runJobsAt(AHEAD);
  await refresh(admin);
  const code = await invite(admin);
  await runJobsAt(RIGHT);
  expect((await admin.fetch('GET', '/me')).status).toBe(401);
  for (const day of ['06-07', '06-13', '06-16']) await runJobsAt(`2027-${day}T09:00Z`);
  await expect(accept(code)).rejects.toMatchObject({ message: expect.stringMatching(/^40\d/) });
  await runJobsAt('2027-12-01T09:00Z');
  await runJobsAt('2027-12-08T09:00Z');
  await refused(refresh(admin), 401);
});

test('once the clock is right, false reminders are withdrawn and the real ones still come', async () => {
  const { manager, d1, document, plan, visit } = await newFleet(server);
  const soon = await document({ type: 'diagnostic_card', expiresOn: '2027-06-20' });
  const policy = await document({ expiresOn: '2027-09-30' });
  await plan({ everyKm: undefined, everyMonths: 6 });
  await visit('2028-06-01T15:00');
  await server.runJob();
  const state = async () => ({
    titles: await d1.titles(),
    counters: (await manager.get('/home')).counters,
    overview: await manager.get('/documents/overview'),
    documents: [await manager.get(soon.path), await manager.get(policy.path)],
    plans: await manager.list('/maintenance-plans'),
  });
  const before = await state();

  await runJobsAt(AHEAD);
  const falseOnes = ['Insurance expired: AB 123 C', 'Service overdue: AB 123 C', 'Service visit reminder: AB 123 C'];
  expect(await d1.titles()).toEqual(expect.arrayContaining(falseOnes));
  await runJobsAt(RIGHT);
  await Promise.all([refresh(manager), refresh(d1)]);
  expect(await state()).toEqual(before);

  await runJobsAt('2027-09-01T09:00Z');
  expect(await d1.titles()).toContain('Insurance expiring: AB 123 C');
  await runJobsAt(AHEAD);
  expect(await d1.titles()).toEqual(expect.arrayContaining(falseOnes));
});

test('what people saved a year ahead is dated back, and hides no later reading', async () => {
  const { admin, d1, d2, car, request } = await newFleet(server);
  await runJobsAt(AHEAD);
  const { path } = await request({ odometerKm: 45_100, preferredDate: '2028-06-03' });
  const asked = await d2.post('/deletion-requests', {});
  await runJobsAt(RIGHT);
  await Promise.all([refresh(admin), refresh(d1)]);
  expect((await d1.get(path)).createdAt).toMatch(/^2027-06-01/);
  expect((await admin.get(`/deletion-requests/${asked.id}`)).dueAt).toMatch(/^2027-07-01/);
  server.setTime('2027-06-02T09:00Z');
  await request({ odometerKm: 45_200 });
  expect((await d1.get(`/vehicles/${car.id}`)).odometerKm).toBe(45_200);
});

test('every instant in the schema is a stamp that is dated back, or may lie ahead', async () => {
  const mayLieAhead = /\.(expires_at|slot_at|expected_ready_at|issued_at)$|^(clock|migrations)\./;
  const instants = await server.work.db.column(
    raw(`SELECT table_name || '.' || column_name FROM information_schema.columns
      WHERE table_schema = current_schema() AND data_type = 'timestamp with time zone'`),
  );
  expect(instants.filter((name) => !mayLieAhead.test(name)).sort()).toEqual(STAMPS.toSorted());
});

test('a real long downtime reminds at once, and erases and ends sign-ins after a week', async () => {
  const { admin, d1, d2, document } = await newFleet(server);
  await document();
  const asked = await d2.post('/deletion-requests', {});
  await runJobsAt(AHEAD);
  expect(await admin.titles('document')).toEqual(['Insurance expired: AB 123 C']);
  await runJobsAt('2028-06-07T08:00Z');
  expect(await erasure(admin, asked)).toBe('received');
  await runJobsAt('2028-06-08T08:00Z');
  expect([await troubles(), await erasure(admin, asked)]).toEqual([[], 'done']);
  await refused(refresh(d1), 401);
});

test('a clock set far back withdraws nothing, and what is issued or asked for then keeps its full time', async () => {
  const { admin, d1, d2, document } = await newFleet(server);
  const { path } = await document();
  await server.runJob();
  const before = await admin.get(path);
  for (const day of ['01', '06', '11']) await runJobsAt(`2001-01-${day}T09:00Z`);
  await Promise.all([refresh(admin), refresh(d1), refresh(d2)]);
  const [code, asked] = [await invite(admin), await d2.post('/deletion-requests', {})];
  await admin.post('/notifications/read', {});
  expect(await troubles()).toEqual(['clock_jumped']);

  await runJobsAt('2027-06-11T09:00Z');
  await Promise.all([refresh(admin), refresh(d1), accept(code)]);
  expect([await troubles(), await erasure(admin, asked)]).toEqual([[], 'received']);
  expect(await admin.titles()).toContain('Data deletion requested');
  expect((await admin.get(path)).reminders).toMatchObject(before.reminders.map(({ seenAt, ...sent }) => sent));
});

test('a start with the clock a year ahead keeps the backups and the sign-ins', async () => {
  const own = await ownServer();
  const { d1 } = await newFleet(own);
  await own.runJob('backup');
  await own.runJob('watch');
  const { backupDir } = own.running.runtime.config;
  const backups = readdirSync(backupDir).filter((name) => name.includes('2027'));
  await own.stop();
  own.setTime(AHEAD);
  await own.start({}, { runJobs: true });
  const ranAhead = async () =>
    (await new Client(own).get('/health')).jobs.filter(({ ok, lastRunAt }) => ok && lastRunAt > '2028');
  await expect.poll(ranAhead, { timeout: 30_000 }).toHaveLength(5);
  expect(backups).not.toEqual([]);
  expect(readdirSync(backupDir)).toEqual(expect.arrayContaining(backups));
  await new Client(own).post('/auth/refresh', { refreshToken: d1.session.refreshToken });
});
