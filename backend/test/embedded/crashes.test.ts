import fs from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newFleet } from '../support/fleet';
import { command, serve } from '../support/process';
import { freshSettings, ownServer } from '../support/server';

const KILLS = Number(process.env.KILLS ?? 3);

test(
  `after ${KILLS} kills under writes it restarts unaided, with no acknowledged write lost or half done`,
  { timeout: 60_000 + KILLS * 30_000 },
  async () => {
    const settings = await freshSettings();
    const server = await serve(settings);
    const { admin, manager, request } = await newFleet(server);
    const acknowledged = new Map();
    const slotAt = `${new Date().getFullYear() + 2}-01-05T09:00`;

    async function write() {
      for (;;) {
        const { id, path } = await request();
        acknowledged.set(id, ['new', 'scheduled', 'done']);
        await manager.post(`${path}/schedule`, { slotAt, overbook: true });
        acknowledged.set(id, ['scheduled', 'done']);
        await manager.post(`${path}/complete`, { costMinor: 100 });
        acknowledged.set(id, ['done']);
      }
    }

    for (const delay of fc.sample(fc.noBias(fc.nat(600)), { seed: 1, numRuns: KILLS })) {
      const before = acknowledged.size;
      const writers = Promise.allSettled([write(), write(), write()]);
      await expect.poll(() => acknowledged.size).toBeGreaterThan(before + 3);
      await sleep(delay);
      await server.kill('SIGKILL');
      for (const { reason } of await writers) expect(reason.status).toBeUndefined();
      Object.assign(server, await serve(settings));
    }

    const stored = new Map((await admin.list('/service-requests')).map(({ id, status }) => [id, status]));
    for (const [id, statuses] of acknowledged) expect(statuses).toContain(stored.get(id));
    for (const [id, status] of stored)
      expect((await admin.get(`/service-requests/${id}`)).timeline.at(-1).status).toBe(status);
    const done = [...stored.keys()].filter((id) => stored.get(id) === 'done');
    expect((await admin.list('/expenses')).map((expense) => expense.sourceId).sort()).toEqual(done.sort());
    expect([(await admin.get('/expenses')).totalMinor, (await admin.notices()).length]).toEqual([
      done.length * 100,
      stored.size,
    ]);
  },
);

test('a commit reaches the disk before it is acknowledged', async () => {
  const settings = await freshSettings();
  const counter = fileURLToPath(new URL('../support/countFsyncs.cjs', import.meta.url));
  const { request } = await newFleet(await serve({ ...settings, NODE_OPTIONS: `--require "${counter}"` }));
  const fsyncs = () => fs.statSync(join(settings.DATA_DIR, 'fsyncs')).size;
  for (let commit = 0; commit < 10; commit += 1) {
    const before = fsyncs();
    await request();
    expect(fsyncs()).toBeGreaterThan(before);
  }
});

test('a second server on the same folder is refused', async () => {
  const { settings } = await ownServer();
  expect(await command(settings, 'serve')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Another server is already using'),
  });
});

test('files of another PostgreSQL are refused before they are opened', async () => {
  const settings = await freshSettings();
  fs.writeFileSync(join(settings.DATA_DIR, 'database', 'PG_VERSION'), '17\n');
  await expect(ownServer(settings)).rejects.toThrow(/written by PostgreSQL 17/);
});
