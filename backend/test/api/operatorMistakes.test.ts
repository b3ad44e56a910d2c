import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { replaceFile } from '../../src/disk/backupFiles';
import { mediaFile, moveToMedia } from '../../src/disk/mediaFiles';
import { describeRestore } from '../../src/operator/restoring';
import { shelve, writeBackup, writeSafetyCopy } from '../../src/services/backups/backup';
import { loadLedger, saveLedger } from '../../src/services/backups/ledgerFile';
import { Client, PASSWORD, refused } from '../support/client';
import { join as joinAs, newCompany, newFleet } from '../support/fleet';
import { restoreInto } from '../support/records';
import { freshSettings, ownServer, scratchFolder } from '../support/server';

vi.mock('node:fs/promises', async (original) => {
  const real = await original<typeof fs>();
  return { ...real, rename: vi.fn(real.rename) };
});

const newFile = () => join(scratchFolder(), 'backup.tar.gz');
async function backUp(server) {
  const file = newFile();
  await writeBackup(server.work, file);
  return file;
}
const signIn = async (server, { email }) =>
  new Client(server, await new Client(server).post('/auth/login', { email, password: PASSWORD }));
async function startAfresh(server, settings = {}) {
  await server.stop();
  server.settings = { ...(await freshSettings()), ...settings };
}

test('a second try with a later backup keeps the removed out and the newcomers in, and numbers go on', async () => {
  const server = await ownServer({ BACKUP_DIR: scratchFolder() });
  const { admin, manager, d1, request } = await newFleet(server);
  server.setTime('2027-06-01T10:00Z');
  const earlier = await backUp(server);
  const boss = await signIn(server, admin);
  await boss.delete(`/members/${manager.id}`);
  const newcomer = await joinAs(boss, 'driver');
  server.setTime('2027-06-01T10:05Z');
  const later = await backUp(server);
  const { number } = await request({}, await signIn(server, d1));
  const { BACKUP_DIR } = server.settings;

  await startAfresh(server);
  await restoreInto(server, earlier, { move: true });
  server.settings.BACKUP_DIR = BACKUP_DIR;
  expect(describeRestore(await restoreInto(server, later, { move: true }), true).advice).toMatch(/an older backup/);
  await refused(signIn(server, manager), 401);
  await signIn(server, newcomer);
  expect((await request({}, await signIn(server, d1))).number).toBe(number + 1);

  server.setTime('2027-06-01T10:10Z');
  expect((await restoreInto(server, await backUp(server))).sources).toEqual(['present']);
});

test('undoing a restore gives cars back to their drivers, and a wrong or empty backup is named or refused', async () => {
  const server = await ownServer();
  const empty = newFile();
  await expect(writeBackup(server.work, empty)).rejects.toThrow(/holds no company/);
  await shelve(server.work, empty);
  const { admin, d1, d2 } = await newFleet(server);
  const file = await backUp(server);
  const car = await admin.post('/vehicles', {
    plate: 'LATER 1',
    make: 'Kia',
    model: 'Niro',
    year: 2025,
    odometerKm: 10,
    driverIds: [d1.id, d2.id],
  });
  const other = await newCompany(server, { name: 'Other Ltd' });
  await expect(restoreInto(server, empty)).rejects.toThrow(/holds no company/);
  await expect(restoreInto(server, scratchFolder())).rejects.toThrow(/There is no file/);

  const restored = await restoreInto(server, file);
  expect(describeRestore(restored, false).advice).toMatch(/lacks Other Ltd.*undo this with/);
  await admin.delete(`/members/${d2.id}`);
  await restoreInto(server, restored.safetyCopy);
  expect((await admin.get(`/vehicles/${car.id}`)).driverIds).toEqual([d1.id]);
  await signIn(server, other);
});

test('after a clock that ran ahead, the ledger still outranks an old copy of itself', async () => {
  const [BACKUP_DIR, copy] = [scratchFolder(), scratchFolder()];
  const server = await ownServer({ BACKUP_DIR });
  const { admin, manager } = await newFleet(server);
  await saveLedger(server.work.runtime);
  const ahead = JSON.stringify({ ...(await loadLedger([BACKUP_DIR])), writtenAt: '2040-01-01T00:00:00.000Z' });
  for (const folder of [BACKUP_DIR, copy]) writeFileSync(join(folder, 'ledger.json'), ahead);
  await admin.delete(`/members/${manager.id}`);
  await saveLedger(server.work.runtime);
  const { members } = await loadLedger([BACKUP_DIR, copy]);
  expect(members.find(({ userId }) => userId === manager.id).status).toBe('removed');
});

test.runIf(process.getuid?.() === 0)(
  'no backup is written where a disk used to be, and a full one is named (needs root)',
  async ({ skip }) => {
    const disk = scratchFolder();
    let mounted = false;
    function setMounted(wanted) {
      if (wanted) execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=8m', 'tmpfs', disk], { stdio: 'ignore' });
      else if (mounted) execFileSync('umount', [disk]);
      mounted = wanted;
    }
    try {
      setMounted(true);
    } catch {
      skip('this system mounts no tmpfs');
    }
    onTestFinished(() => setMounted(false));
    const server = await ownServer({ BACKUP_DIR: join(disk, 'cars') });
    await newCompany(server);
    await server.runJob('backup');
    setMounted(false);
    await expect(server.runJob('backup')).rejects.toMatchObject({ code: 'backup_disk_not_mounted' });
    expect(readdirSync(disk)).toEqual([]);
    setMounted(true);
    await server.runJob('backup');
    expect(() => writeFileSync(join(disk, 'filler'), Buffer.alloc(9 * 2 ** 20))).toThrow(/ENOSPC/);
    await expect(writeBackup(server.work, join(disk, 'copy.tar.gz'))).rejects.toThrow(/no room for .*copy/);
    await expect(writeSafetyCopy(server.work)).rejects.toThrow(/no room in .*cars/);
    setMounted(false);
    rmSync(join(server.settings.DATA_DIR, 'backup-disk'));
    await server.runJob('backup');
  },
);

test('a file that Windows holds open is replaced a moment later, and media can lie on another disk', async () => {
  const folder = scratchFolder();
  const failOnce = (code) => vi.mocked(fs.rename).mockRejectedValueOnce(Object.assign(new Error(), { code }));
  mkdirSync(join(folder, 'media'));
  failOnce('EPERM');
  await replaceFile(join(folder, 'photo.jpg'), 'bytes');
  failOnce('EXDEV');
  await moveToMedia(folder, join(folder, 'photo.jpg'));
  expect(readFileSync(mediaFile(folder, 'photo.jpg'), 'utf8')).toBe('bytes');
});
