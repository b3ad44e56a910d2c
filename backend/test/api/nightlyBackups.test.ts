import { execFileSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import sharp from 'sharp';
import { raw } from 'sql-template-tag';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { storedFile } from '../../src/disk/backupFiles';
import { mediaFile } from '../../src/disk/mediaFiles';
import * as space from '../../src/disk/space';
import { dumpInOneTransaction, dumpInTurns } from '../../src/repositories/dumps';
import { BACKED_UP_TABLES, storedColumns } from '../../src/repositories/snapshots';
import { newestBackupAt } from '../../src/services/backups/shelf';
import { newCompany, newFleet } from '../support/fleet';
import { restoreInto } from '../support/records';
import { scratchFolder, useServer } from '../support/server';

const server = useServer();
let folder;
const useFolder = (path) => (folder = server.settings.BACKUP_DIR = server.work.runtime.config.backupDir = path);
beforeEach(() => void useFolder(scratchFolder()));

const dayOf = (night) => new Date(Date.UTC(2027, 5, night)).toISOString().slice(0, 10);
const nightly = (night) => `nightly-${dayOf(night)}.tar.gz`;
const archives = (where = folder) => readdirSync(where).filter((name) => name.endsWith('.tar.gz'));
const leave = (name, where = folder) => writeFileSync(join(where, name), 'left');
function backUp(night) {
  server.setTime(`${dayOf(night)}T01:00Z`);
  return server.runJob('backup');
}
const sizeOf = (root, counts = (_name) => true) =>
  readdirSync(root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && counts(entry.name))
    .reduce((sum, entry) => sum + statSync(join(entry.parentPath, entry.name)).size, 0);
const noise = () =>
  sharp(randomBytes(800 * 600 * 3), { raw: { width: 800, height: 600, channels: 3 } })
    .jpeg()
    .toBuffer();

test('thirty nights store each file once, any of them restores, and an erased member’s files age out', async () => {
  const { admin, d1, d2, licence, request } = await newFleet(server);
  const [scanPath, photoPath] = [await d2.upload(await noise()), await d1.upload(await noise())];
  await licence(d2, { scanPath });
  const { path } = await request({ photoPaths: [photoPath] });
  const [photo, oneCopy] = [await admin.get(photoPath), sizeOf(join(server.settings.DATA_DIR, 'media'))];
  await backUp(1);
  await server.runJob('backup');
  await admin.post(`/deletion-requests/${(await d2.post('/deletion-requests')).id}/complete`);
  for (let night = 2; night <= 30; night += 1) await backUp(night);
  expect(archives()).toHaveLength(30);
  expect(sizeOf(folder, (name) => !name.endsWith('.tar.gz'))).toBeLessThan(oneCopy * 1.2);
  expect(existsSync(storedFile(folder, basename(scanPath)))).toBe(true);

  await d1.delete(path);
  await backUp(31);
  expect([archives().length, archives()[0]]).toEqual([30, nightly(2)]);
  expect(existsSync(storedFile(folder, basename(scanPath)))).toBe(false);

  expect(existsSync(mediaFile(server.settings.DATA_DIR, basename(photoPath)))).toBe(false);
  const copy = scratchFolder();
  cpSync(join(folder, nightly(7)), join(copy, nightly(7)));
  const store = join(folder, 'files');
  useFolder(scratchFolder());
  await expect(restoreInto(server, join(copy, nightly(7)))).rejects.toThrow(/Copy the whole backup folder/);
  cpSync(store, join(copy, 'files'), { recursive: true });
  writeFileSync(storedFile(copy, basename(photoPath).replace('.jpg', '.thumb.jpg')), 'damaged');
  expect(await restoreInto(server, join(copy, nightly(7)))).toMatchObject({ lostFiles: 1 });
  expect(await admin.get(photoPath)).toEqual(photo);
});

test('a backup that would eat the reserve stops, having pruned all that expired but the newest', async () => {
  await newCompany(server);
  const formerFolder = join(server.settings.DATA_DIR, 'backups');
  mkdirSync(formerFolder, { recursive: true });
  await backUp(2);
  await backUp(3);
  leave(nightly(1), formerFolder);
  leave(`${nightly(4)}.${randomUUID()}.part`);
  leave('my-copy.tar.gz');
  const room = vi.spyOn(space, 'requireRoom').mockRejectedValue(space.diskFull());
  onTestFinished(() => room.mockRestore());
  await expect(backUp(45)).rejects.toMatchObject({ code: 'disk_full' });
  expect(readdirSync(folder).filter((name) => !['files', 'numbers.json'].includes(name))).toEqual([
    'ledger.json',
    'my-copy.tar.gz',
    `nightly-${dayOf(3)}.files`,
    nightly(3),
  ]);
  expect(archives(formerFolder)).toEqual([]);
  room.mockRestore();
  await backUp(45);
  expect(archives()).toEqual(['my-copy.tar.gz', nightly(45)]);
});

test.runIf(process.getuid?.() === 0)(
  'a full backup disk gets its room from expired backups (needs root)',
  async ({ skip }) => {
    try {
      execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=4m', 'tmpfs', folder], { stdio: 'ignore' });
    } catch {
      skip('this system mounts no tmpfs');
    }
    onTestFinished(() => void execFileSync('umount', [folder]));
    await newCompany(server);
    await backUp(20);
    expect(() => writeFileSync(join(folder, nightly(1)), Buffer.alloc(5 * 2 ** 20))).toThrow(/ENOSPC/);
    await backUp(45);
    expect(archives()).toEqual([nightly(20), nightly(45)]);
  },
);

test('a backup that a wrong clock dated ahead is not the newest, and goes once thirty others are there', async () => {
  await newCompany(server);
  leave(nightly(400));
  await backUp(1);
  expect([archives(), await newestBackupAt(server.work)]).toEqual([[nightly(1), nightly(400)], new Date(dayOf(1))]);
  for (let night = 2; night < 30; night += 1) leave(nightly(night));
  await backUp(30);
  expect([archives().length, archives().at(-1)]).toEqual([30, nightly(30)]);
});

test('an accident is stored while the database is dumped, and the dump still shows one moment', async () => {
  const { manager, d1, incident, request, expense } = await newFleet(server);
  const { work } = server;
  await manager.post('/workshops', { name: 'Garage' });
  await work.db.run(
    raw(`INSERT INTO ended_tokens SELECT repeat('x', 200) || n, 'removed', now() FROM generate_series(1, 5000) n`),
  );
  const [withPhoto, paid] = [await request({ photoPaths: [await d1.upload()] }), await expense()];
  const comparable = async (table, rows) => {
    const columns = (await storedColumns(work, table)).text.replaceAll('"', '').split(',');
    return rows.map((row) => JSON.stringify(columns.map((column) => JSON.parse(row)[column]))).sort();
  };
  const read = (meanwhile) => async (dump) => {
    const tables = {};
    for (const table of BACKED_UP_TABLES) {
      tables[table] = [];
      for await (const rows of dump(table)) {
        tables[table].push(...rows);
        await meanwhile(table);
      }
    }
    return tables;
  };
  const atTheMoment = await dumpInOneTransaction(
    work,
    read(() => {}),
  );

  let round = 0;
  const changing = read(async (table) => {
    if (table === 'companies') {
      await d1.delete(withPhoto.path);
      for (const note of ['Once', 'Twice']) await manager.patch(paid.path, { note });
    } else if (table === 'ended_tokens') {
      await work.db.run(raw(`UPDATE ended_tokens SET cause = 'erased' WHERE hash LIKE '%${(round += 1)}'`));
      await work.db.run(raw(`DELETE FROM ended_tokens WHERE hash LIKE '%0' OR hash LIKE '%x4___'`));
      await work.db.run(raw('VACUUM ended_tokens'));
    } else return;
    await incident();
  });
  const dumped = await (work.runtime.database.kind === 'embedded'
    ? dumpInTurns(work, (next) => next(), changing)
    : dumpInOneTransaction(work, changing));
  expect(round).toBeGreaterThan(2);
  for (const table of BACKED_UP_TABLES)
    expect(await comparable(table, dumped[table]), table).toEqual(await comparable(table, atTheMoment[table]));
  expect(await work.db.value(raw(`SELECT count(*) FROM pg_trigger WHERE tgname = 'keep_replaced'`))).toBe(0);
});
