// These mount a small tmpfs, so they need root on Linux and are skipped elsewhere.
import { spawnSync } from 'node:child_process';
import { cpSync, readdirSync, rmSync, statfsSync } from 'node:fs';
import { join } from 'node:path';
import { raw } from 'sql-template-tag';
import { expect, inject, onTestFinished, test } from 'vitest';
import { newFleet } from '../support/fleet';
import { command, serve } from '../support/process';
import { ownServer, scratchFolder } from '../support/server';

const MB = 2 ** 20;

function smallDisk(skip) {
  const DATA_DIR = scratchFolder();
  const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=300m', 'tmpfs', DATA_DIR]).status === 0;
  skip(!mounted, 'needs root, to mount a tmpfs');
  onTestFinished(() => void spawnSync('umount', ['--lazy', DATA_DIR]));
  cpSync(inject('template'), join(DATA_DIR, 'database'), { recursive: true });
  const filler = join(DATA_DIR, 'filler');
  const clear = () => rmSync(filler, { force: true });
  function leave(bytes) {
    clear();
    const { bavail, bsize } = statfsSync(DATA_DIR);
    spawnSync('fallocate', ['--length', String(bavail * bsize - bytes), filler]);
  }
  return { settings: { DATA_DIR, PORT: '0' }, leave, clear };
}

test('a filling disk refuses uploads first, then records, says why once, and recovers', async ({ skip }) => {
  const { settings, leave, clear } = smallDisk(skip);
  const server = await serve(settings);
  const { manager, request } = await newFleet(server);
  const upload = () => {
    const body = new FormData();
    body.append('file', new Blob(['%PDF-1.4 %%EOF']));
    const headers = { Authorization: `Bearer ${manager.session.accessToken}` };
    return fetch(`${server.url}/media`, { method: 'POST', headers, body }).then(({ status }) => status);
  };

  leave(50 * MB);
  expect(await upload()).toBe(507);
  await request();

  leave(0);
  const refusals = [];
  while (refusals.length < 5) await request({ description: 'Private words' }).catch((error) => refusals.push(error));
  expect(refusals.map(({ status }) => status)).toEqual(Array(5).fill(507));
  expect((await manager.list('/service-requests')).length).toBeGreaterThan(0);
  await expect.poll(() => server.output().match(/Requests get 507: 53100.*No space left/g)).toHaveLength(1);
  expect(server.output()).not.toContain('Private');

  clear();
  await request();
  expect(await upload()).toBe(201);
  expect(await server.kill('SIGTERM')).toEqual([0, null]);

  leave(0);
  expect(await command(settings, 'serve')).toMatchObject({ code: 1, stderr: expect.stringMatching(/no space left/i) });
  clear();
  spawnSync('mount', ['-o', 'remount,ro', settings.DATA_DIR]);
  expect(await command(settings, 'serve')).toMatchObject({ code: 1, stderr: expect.stringContaining('read-only') });
});

test('the write-ahead log is reused, so it needs no room from a disk that is low', async ({ skip }) => {
  const { settings, leave } = smallDisk(skip);
  const { db } = (await ownServer(settings)).work;
  leave(MB);
  for (let round = 0; round < 12; round += 1)
    await db.run(raw(`SELECT pg_logical_emit_message(true, 'x', repeat('x', ${5 * MB})), pg_sleep(0.21)`));
  expect(readdirSync(join(settings.DATA_DIR, 'database/pg_wal')).filter((name) => name.length === 24)).toHaveLength(2);
});

test('a panic of the engine ends the process with its cause', async ({ skip }) => {
  const { settings, leave } = smallDisk(skip);
  const server = await serve(settings);
  const { request } = await newFleet(server);
  // Without its control file, the checkpoint of a stop cannot go on.
  await request();
  rmSync(join(settings.DATA_DIR, 'database/global/pg_control'));
  leave(0);
  expect(await server.kill('SIGTERM')).toEqual([1, null]);
  await expect.poll(server.output).toMatch(/The embedded database has failed: PANIC.*pg_control/);
});
