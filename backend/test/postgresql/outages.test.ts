import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../../scripts/lib/ports.js';
import { newFleet } from '../support/fleet';
import { command } from '../support/process';
import { freshSettings, ownServer } from '../support/server';

/** Stands before PostgreSQL, and while `stalled` swallows everything without closing a connection. */
async function faultyNetwork(databaseUrl) {
  const url = new URL(databaseUrl);
  const port = Number(url.port);
  const network = { stalled: false, url: '' };
  const proxy = createServer((near) => {
    const far = connect(port, '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', (bytes) => network.stalled || to.write(bytes));
      from.on('error', () => {}).on('close', () => to.destroy());
    }
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => void proxy.close());
  url.port = String(proxy.address().port);
  return Object.assign(network, { url: url.href });
}

test('a PostgreSQL that falls silent gives 503 and a cause, ends a start, and is used again once it answers', async () => {
  const settings = await freshSettings();
  const network = await faultyNetwork(settings.DATABASE_URL);
  const server = await ownServer({ ...settings, DATABASE_URL: network.url });
  const { manager, request } = await newFleet(server);

  network.stalled = true;
  const [start, ...answers] = await Promise.all([
    command(server.settings, 'serve'),
    ...Array.from({ length: 5 }, () => manager.send('GET', '/service-requests')),
  ]);
  expect(answers.map(({ status }) => status)).toEqual(Array(5).fill(503));
  expect(server.log.filter((line) => line.includes('PostgreSQL does not answer'))).toHaveLength(1);
  expect(start).toMatchObject({ code: 1, stderr: expect.stringMatching(/timeout|does not answer/) });

  network.stalled = false;
  await request();
});

test('a start without PostgreSQL ends with the cause', async () => {
  const DATABASE_URL = `postgres://postgres@localhost:${await freePort()}/none`;
  expect(await command({ ...(await freshSettings()), DATABASE_URL }, 'serve')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('ECONNREFUSED'),
  });
});
