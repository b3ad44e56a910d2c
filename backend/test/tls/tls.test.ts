import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { connect } from 'node:tls';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../../scripts/lib/ports.js';
import { programs } from '../../../scripts/lib/programs.js';
import { Client } from '../support/client';
import { newFleet } from '../support/fleet';
import { serve, WITH_FAULTS } from '../support/process';
import { freshSettings, ownServer, scratchFolder } from '../support/server';

const folder = scratchFolder();
const [TLS_CERT, TLS_KEY] = [join(folder, 'fullchain.pem'), join(folder, 'privkey.pem')];
const SELF_SIGNED = 'req -x509 -newkey rsa:2048 -nodes -addext subjectAltName=IP:127.0.0.1'.split(' ');
const issue = (cert, key, name) =>
  execFileSync(programs.openssl, [...SELF_SIGNED, '-subj', `/CN=${name}`, '-keyout', key, '-out', cert], {
    stdio: 'ignore',
  });
issue(TLS_CERT, TLS_KEY, 'localhost');

async function overTls(url, options = {}, body?) {
  const [response] = await once(
    request(url, { ...options, ca: readFileSync(TLS_CERT), agent: false }).end(body),
    'response',
  );
  return response;
}

/** Runs deploy/nginx.conf as it is, but for its ports and paths. */
async function startNginx(upstream) {
  const [port, clearPort] = [await freePort(), await freePort()];
  const site = readFileSync(new URL('../../../deploy/nginx.conf', import.meta.url), 'utf8')
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('listen 80;', `listen 127.0.0.1:${clearPort};`)
    .replace('http://127.0.0.1:3000', upstream)
    .replaceAll('/etc/corporate-car/tls', folder);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map((name) => `${name}_temp_path ${folder}/${name};`)
    .join('');
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid ${folder}/pid; events {} http { ${scratch}\n${site} }`,
  );
  const nginx = spawn(programs.nginx, ['-e', 'stderr', '-c', join(folder, 'nginx.conf')], { stdio: 'inherit' });
  onTestFinished(() => void nginx.kill());
  const url = `https://127.0.0.1:${port}`;
  await expect.poll(async () => (await overTls(`${url}/health`)).statusCode).toBe(200);
  return url;
}

test('the server does not start in clear on anything but loopback', async () => {
  await expect(ownServer({ HOST: '0.0.0.0' })).rejects.toThrow(/in clear/);
  await expect(ownServer({ PUBLIC_URL: 'http://cars.example.com' })).rejects.toThrow(/https/);
});

test('it speaks TLS itself', async () => {
  const response = await overTls(`${(await ownServer({ TLS_CERT, TLS_KEY })).url}/health`);
  expect([response.statusCode, response.headers['strict-transport-security']]).toEqual([
    200,
    expect.stringContaining('max-age'),
  ]);
});

test.each([{}, { TRUST_PROXY: '1' }])('a request that reached a proxy in clear is refused (%j)', async (settings) => {
  const answer = await new Client(await ownServer(settings)).send('GET', '/me', undefined, {
    'X-Forwarded-For': '192.0.2.7',
    'X-Forwarded-Proto': 'http',
  });
  expect(answer).toMatchObject({ status: 403, body: { code: 'https_required' } });
});

test('through nginx with TLS, events arrive as they happen, a large PDF goes up, and links are https', async () => {
  const server = await ownServer({ TRUST_PROXY: '1' });
  const { manager, incident } = await newFleet(server);
  const url = await startNginx(server.url);
  const headers = { Authorization: `Bearer ${manager.session.accessToken}` };

  let events = '';
  const stream = (await overTls(`${url}/events`, { headers })).on('data', (text) => (events += text));
  const { path } = await incident();
  await expect.poll(() => events).toContain(path);
  stream.destroy();

  const form = new FormData();
  form.append('file', new Blob([`%PDF-1.4${' '.repeat(10_400_000)}%%EOF`]));
  const encoded = new Response(form);
  const upload = await overTls(
    `${url}/media`,
    { method: 'POST', headers: { ...headers, 'Content-Type': encoded.headers.get('Content-Type') } },
    Buffer.from(await encoded.arrayBuffer()),
  );
  expect(upload.statusCode).toBe(201);
  expect((await json(await overTls(`${url}/calendar-feed`, { method: 'POST', headers }))).url).toContain(
    `${url}/calendar/`,
  );
});

test('a renewed certificate is taken up on SIGHUP and by itself, and a bad one keeps the old', async () => {
  const settings = await freshSettings();
  const [cert, key, otherCert, otherKey] = ['cert', 'key', 'otherCert', 'otherKey'].map((name) =>
    join(settings.DATA_DIR, name),
  );
  issue(cert, key, 'first');
  const server = await serve({ ...settings, ...WITH_FAULTS, TLS_CERT: cert, TLS_KEY: key });
  async function served() {
    const socket = connect({ host: '127.0.0.1', port: Number(new URL(server.url).port), rejectUnauthorized: false });
    await once(socket, 'secureConnect');
    const { subject } = socket.getPeerCertificate();
    socket.destroy();
    return subject.CN;
  }

  issue(cert, key, 'second');
  server.child.kill('SIGHUP');
  await expect.poll(served).toBe('second');

  issue(otherCert, otherKey, 'third');
  renameSync(otherCert, cert);
  writeFileSync(join(settings.DATA_DIR, 'hurry'), '');
  await expect.poll(server.output).toContain('so the old certificate stays');
  server.child.kill('SIGHUP');
  expect(await served()).toBe('second');

  renameSync(otherKey, key);
  await expect.poll(served).toBe('third');
  expect(server.output().match(/the old certificate stays/g)).toHaveLength(1);
});
