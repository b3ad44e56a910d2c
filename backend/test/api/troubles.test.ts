import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { freeSpace } from '../../src/disk/space';
import { JOBS } from '../../src/jobs/jobs';
import { Client } from '../support/client';
import { newCompany, newFleet } from '../support/fleet';
import { useServer } from '../support/server';

vi.mock('../../src/disk/space', { spy: true });
vi.mock('node:fs/promises', async (original) => {
  const files = await original();
  return { ...files, stat: vi.fn(files.stat) };
});

const server = useServer();
const MB = 2 ** 20;

beforeEach(() => {
  vi.mocked(stat).mockReset();
  vi.mocked(freeSpace).mockResolvedValue(50_000 * MB);
});

async function troublesOf(who) {
  await server.runJob('watch');
  return (await who.get('/home')).serverTroubles;
}

function replaceJob(name, run) {
  const spy = vi.spyOn(JOBS[name], 'run').mockImplementation(run);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

test('a failing job shows to admins alone, live, from its first failure until it succeeds', async () => {
  const { admin, manager } = await newFleet(server);
  const [stream, since] = [await admin.listen(), server.now.toISOString()];
  const told = () => stream.of('change').filter(({ topic }) => topic === 'health');
  const job = replaceJob('upkeep', () => Promise.reject(Object.assign(new Error('/secret'), { code: 'EIO' })));
  for (const time of ['08:00', '08:10']) {
    server.setTime(`2027-06-01T${time}Z`);
    await expect(server.runJob('upkeep')).rejects.toThrow();
    expect(await troublesOf(admin)).toEqual([{ kind: 'job_failing', job: 'upkeep', cause: 'EIO', since }]);
  }
  expect(await troublesOf(manager)).toBeUndefined();
  const health = await new Client(server).get('/health');
  expect([health.status, health.troubles]).toEqual(['degraded', [{ kind: 'job_failing', since }]]);
  await expect.poll(told).toHaveLength(1);

  job.mockRestore();
  await server.runJob('upkeep');
  expect(await troublesOf(admin)).toEqual([]);
  await expect.poll(told).toHaveLength(2);
});

test('a job that runs for hours shows as stuck', async () => {
  const admin = await newCompany(server);
  let finish;
  replaceJob('deletions', () => new Promise((resolve) => (finish = resolve)));
  const run = server.runJob('deletions');
  expect(await troublesOf(admin)).toEqual([]);
  server.setTime('2027-06-01T12:00Z');
  expect(await troublesOf(admin)).toMatchObject([{ kind: 'job_stuck', job: 'deletions' }]);
  finish();
  await run;
  expect(await troublesOf(admin)).toEqual([]);
});

test('a low disk shows once if the backups share it, and apart if they have their own', async () => {
  const admin = await newCompany(server);
  const { backupDir } = server.running.runtime.config;
  mkdirSync(backupDir, { recursive: true });
  vi.mocked(freeSpace).mockResolvedValue(305 * MB);
  const low = { since: server.now.toISOString(), freeBytes: 300 * MB };
  expect(await troublesOf(admin)).toEqual([{ kind: 'disk_low', ...low }]);
  server.setTime('2027-06-01T08:05Z');
  expect(await troublesOf(admin)).toEqual([{ kind: 'disk_low', ...low }]);
  expect((await admin.get('/health')).status).toBe('ok');

  vi.mocked(freeSpace).mockImplementation(async (folder) => (folder === backupDir ? 305 : 50_000) * MB);
  vi.mocked(stat).mockImplementation(async (folder) => ({ dev: Number(folder === backupDir) }));
  expect(await troublesOf(admin)).toMatchObject([{ kind: 'backup_disk_low', freeBytes: 300 * MB }]);
});

test('a certificate shows for its last two weeks, and goes when it is renewed', async () => {
  const admin = await newCompany(server);
  const kindsIfEnding = async (day) => {
    server.running.runtime.certificateExpiresAt = new Date(day);
    return (await troublesOf(admin)).map(({ kind }) => kind);
  };
  expect(await kindsIfEnding('2027-06-10')).toEqual(['certificate_expiring']);
  expect(await kindsIfEnding('2027-05-31')).toEqual(['certificate_expired']);
  expect(await kindsIfEnding('2027-09-01')).toEqual([]);
});

test('an old backup and a failed one show until the next good one', async () => {
  const admin = await newCompany(server);
  const { backupDir } = server.running.runtime.config;
  await server.runJob('backup');
  expect(await troublesOf(admin)).toEqual([]);
  server.setTime('2027-06-04T08:00Z');
  expect(await troublesOf(admin)).toMatchObject([{ kind: 'backup_old', lastBackupOn: '2027-06-01' }]);

  renameSync(backupDir, `${backupDir}-away`);
  writeFileSync(backupDir, '');
  await expect(server.runJob('backup')).rejects.toThrow();
  expect(await troublesOf(admin)).toMatchObject([{ kind: 'backup_failed', cause: expect.stringMatching(/^E/) }]);
  rmSync(backupDir);
  renameSync(`${backupDir}-away`, backupDir);
  await server.runJob('backup');
  expect(await troublesOf(admin)).toEqual([]);
});
