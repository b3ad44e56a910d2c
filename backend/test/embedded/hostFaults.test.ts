import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { freePort } from '../../../scripts/lib/ports.js';
import { newFleet } from '../support/fleet';
import { command, launch, serve, WITH_FAULTS } from '../support/process';
import { freshSettings, ownServer, scratchFolder } from '../support/server';

const begin = ({ DATA_DIR }, fault) => writeFileSync(join(DATA_DIR, fault), '');
const end = ({ DATA_DIR }, fault) => rmSync(join(DATA_DIR, fault));

test('under Windows’ rules for files it starts and serves, and a real fsync failure ends it with the cause', async () => {
  const settings = { DATA_DIR: scratchFolder(), PORT: '0', LIKE_WINDOWS: '1', ...WITH_FAULTS };
  const server = await serve(settings);
  const { admin, request } = await newFleet(server);
  const { id } = await request();
  expect(await command(settings, 'backup', 'copy.tar.gz')).toMatchObject({ code: 0 });

  begin(settings, 'disk-fails');
  await expect(request()).rejects.toThrow();
  expect(await server.exited).toEqual([1, null]);
  await expect.poll(server.output).toContain('The embedded database has failed: EIO (i/o error) in fsync');
  expect(await command(settings, 'serve')).toMatchObject({ code: 1, stderr: expect.stringMatching(/start: EIO/) });

  end(settings, 'disk-fails');
  Object.assign(server, await serve(settings));
  expect(await admin.get(`/service-requests/${id}`)).toMatchObject({ id });
  expect(await server.kill('SIGTERM')).toEqual([0, null]);
});

test('a slow start answers 503, and an engine that hangs ends the process', async () => {
  const settings = { ...(await freshSettings()), PORT: String(await freePort()), ...WITH_FAULTS };
  begin(settings, 'disk-hangs');
  const server = launch(settings);
  const health = async () => (await fetch(`http://127.0.0.1:${settings.PORT}/health`)).json();
  await expect.poll(health).toMatchObject({ code: 'starting' });
  begin(settings, 'hurry');
  await server.exited;
  await expect.poll(server.output).toContain('has not answered for five minutes');
});

test('it serves on through SIGHUP and a stalled or closed log, and SIGTERM ends it while the engine hangs', async () => {
  const settings = { ...(await freshSettings()), ...WITH_FAULTS };
  const server = await serve(settings);
  const { request } = await newFleet(server);
  server.child.kill('SIGHUP');
  server.child.stdout.pause();
  // More lines than a pipe holds.
  for (let round = 0; round < 120; round += 1)
    await Promise.all(Array.from({ length: 50 }, async () => (await fetch(`${server.url}/me`)).text()));
  await request();
  server.child.stdout.destroy();
  await request();
  await request();

  begin(settings, 'disk-hangs');
  begin(settings, 'hurry');
  void request().catch(() => {});
  await server.kill('SIGTERM');
  await expect.poll(server.output).toContain('Stopped without waiting');
});

test('a value that reads like the engine’s last words fails only its statement', async () => {
  const { db } = (await ownServer()).work;
  const typed = 'PANIC: one\nPANIC: two\n2027-06-01 08:00:00.000 UTC [42] FATAL:  three';
  await expect(db.value(sql`SELECT ${typed}::uuid`)).rejects.toMatchObject({ code: '22P02' });
  expect(await db.value(sql`SELECT 1`)).toBe(1);
});
