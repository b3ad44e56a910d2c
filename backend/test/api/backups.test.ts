import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';
import { raw } from 'sql-template-tag';
import { expect, test } from 'vitest';
import { writeArchive } from '../../src/disk/archive';
import { BACKED_UP_TABLES } from '../../src/repositories/snapshots';
import { writeBackup } from '../../src/services/backups/backup';
import { Client, PASSWORD } from '../support/client';
import { addCar, newCompany } from '../support/fleet';
import { command, serve } from '../support/process';
import { newBusyFleet, readAll, restoreInto } from '../support/records';
import { freshSettings, ownServer, scratchFolder } from '../support/server';

const fixture = (name) => fileURLToPath(new URL(`../fixtures/${name}`, import.meta.url));

async function backedUp() {
  const server = await ownServer();
  const fleet = await newBusyFleet(server);
  const file = join(scratchFolder(), 'backup.tar.gz');
  await writeBackup(server.work, file);
  return { ...fleet, server, file };
}

test('a restore brings back every record, file, index and constraint, keeps a safety copy, and work goes on', async () => {
  const { server, file, admin, request, expense } = await backedUp();
  const schema = () =>
    server.work.db.column(
      raw(`
        SELECT indexdef FROM pg_indexes WHERE schemaname = current_schema() UNION ALL
        SELECT conname || pg_get_constraintdef(oid) FROM pg_constraint WHERE connamespace = current_schema()::regnamespace
        ORDER BY 1`),
    );
  const [before, schemaBefore] = [await readAll(admin), await schema()];
  expect(schemaBefore.join()).toMatch(/CREATE INDEX.*FOREIGN KEY/);
  await addCar(admin, 'LATER 1');
  await request({ photoPaths: [await admin.upload()] }, admin);
  const later = await readAll(admin);

  const { safetyCopy } = await restoreInto(server, file);
  expect([await readAll(admin), await schema()]).toEqual([before, schemaBefore]);
  const [next, newest] = [await request(), await expense()];
  expect([next.number, (await admin.list('/expenses'))[0].id]).toEqual([3, newest.id]);
  await restoreInto(server, safetyCopy);
  expect(await readAll(admin)).toEqual(later);

  const tables = await server.work.db.column(
    raw('SELECT tablename FROM pg_tables WHERE schemaname = current_schema()'),
  );
  expect([...BACKED_UP_TABLES, 'clock', 'expense_days', 'job_runs', 'media_trash', 'migrations'].sort()).toEqual(
    tables.sort(),
  );
});

test('a backup made under writes and deletions is consistent', async () => {
  const { server, file, admin, d1, request } = await backedUp();
  let writing = true;
  const writers = [1, 2, 3].map(async () => {
    let previous;
    while (writing) {
      const added = await request({ photoPaths: [await d1.upload()] });
      if (previous) await d1.delete(previous.path);
      previous = added;
    }
  });
  await expect.poll(async () => (await admin.list('/service-requests')).length).toBeGreaterThan(3);
  await writeBackup(server.work, file);
  writing = false;
  await Promise.all(writers);
  await restoreInto(server, file);
  const notices = (await admin.notices()).map((notice) => notice.refPath);
  for (const { id, photoPaths } of await admin.list('/service-requests')) {
    expect([await admin.status('GET', photoPaths[0]), notices.includes(`/service-requests/${id}`)]).toEqual([
      200,
      true,
    ]);
  }
});

test('a damaged archive, or one from a newer release, is refused before anything is touched', async () => {
  const { server, file, admin } = await backedUp();
  await addCar(admin, 'LATER 1');
  const [before, whole] = [await readAll(admin), readFileSync(file)];
  const edited = gzipSync(Buffer.from(gunzipSync(whole).toString('latin1').replace('12500', '99900'), 'latin1'));
  for (const bytes of [
    whole.subarray(0, whole.length / 2),
    whole.subarray(0, -4),
    edited,
    'not an archive',
    gzipSync(''),
  ]) {
    writeFileSync(file, bytes);
    await expect(restoreInto(server, file)).rejects.toThrow(/damaged/);
  }
  await writeArchive(file, (add) =>
    add(
      'manifest.json',
      Buffer.from(JSON.stringify({ format: 1, release: '9.0.0', createdAt: '', migrations: ['999_later'] })),
    ),
  );
  await expect(restoreInto(server, file)).rejects.toThrow(/newer release/);
  expect(await readAll(admin)).toEqual(before);
  expect(readdirSync(join(server.settings.DATA_DIR, 'backups'))).toEqual(['ledger.json', 'numbers.json']);
  expect(readdirSync(join(server.settings.DATA_DIR, 'backup-scratch'))).toEqual([]);
});

test('the server refuses a database from a newer release', async () => {
  const server = await ownServer();
  await server.work.db.run(raw("INSERT INTO migrations (name, run_on) VALUES ('999_later', now())"));
  await server.stop();
  await expect(server.start()).rejects.toThrow(/newer release/);
});

test('the backup of release 1.0.0 opens whole', async () => {
  const server = await ownServer();
  await restoreInto(server, fixture('backup-1.0.0.tar.gz'));
  const expected = JSON.parse(readFileSync(fixture('backup-1.0.0.json'), 'utf8'));
  const { email } = expected.members.items.find((member) => member.role === 'admin');
  const admin = new Client(server, await new Client(server).post('/auth/login', { email, password: PASSWORD }));
  expect(await readAll(admin)).toMatchObject(expected);
});

test('the commands work beside a running server, except restore', async () => {
  const settings = await freshSettings();
  const server = await serve(settings);
  const admin = await newCompany(server);
  const code = async (...args) => (await command(settings, ...args)).stdout.trim();
  expect((await newCompany(server, { setupCode: await code('setup-code') })).session.user.role).toBe('admin');
  expect(
    (await new Client(server).post('/auth/reset', { code: await code('reset-code', admin.email), password: PASSWORD }))
      .user.id,
  ).toBe(admin.id);
  expect(await command(settings, 'reset-code', 'nobody@example.com')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No active member'),
  });
  expect(await command(settings, 'admin-code', admin.email)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('has an admin'),
  });
  expect(await command(settings, 'backup', 'missing/copy.tar.gz')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('There is no folder'),
  });
  expect(await command(settings, 'backup', 'copy.tar.gz')).toMatchObject({ code: 0 });
  expect(await command(settings, 'restore', 'copy.tar.gz')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Stop'),
  });
  expect(await server.kill('SIGTERM')).toEqual([0, null]);
  expect(await command(settings, 'restore', 'copy.tar.gz')).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('Restored'),
    stderr: expect.stringContaining('stay as they were'),
  });
});
