import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { appendFileSync, chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './ports.js';
import { programs } from './programs.js';

/**
 * Starts a throwaway PostgreSQL on loopback, for tests and benchmarks.
 * @param {{ durable?: boolean }} [options]
 * @returns {Promise<{ url: string, start: () => Promise<unknown>, stop: () => Promise<unknown>, remove: () => Promise<void> }>}
 */
export async function startPostgres({ durable = false } = {}) {
  const { initdb } = programs;
  if (!initdb) throw new Error('PostgreSQL’s programs were not found. On Debian: apt-get install postgresql');
  const folder = mkdtempSync(join(tmpdir(), 'corporate-car-pg-'));
  // PostgreSQL refuses to run as root.
  const [uid, gid] =
    process.getuid?.() === 0 ? ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'nobody']))) : [];
  if (uid && gid) chownSync(folder, uid, gid);
  /** @type {(program: string, ...args: string[]) => Promise<unknown>} */
  const run = (program, ...args) =>
    promisify(execFile)(join(dirname(initdb), program), ['-D', folder, ...args], { uid, gid, cwd: folder });

  const port = await freePort();
  await run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-sync',
    `--locale=${process.platform === 'linux' ? 'C' : 'en_US'}.UTF-8`,
  );
  const settings = [
    `port = ${port}`,
    "listen_addresses = '127.0.0.1'",
    "unix_socket_directories = ''",
    'max_connections = 300',
    `fsync = ${durable}`,
  ];
  appendFileSync(join(folder, 'postgresql.conf'), settings.join('\n'));
  const start = () => run('pg_ctl', 'start', '--wait', '--log', join(folder, 'log'));
  const stop = () => run('pg_ctl', 'stop', '--wait', '--mode=fast');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove: () => stop().then(() => rmSync(folder, { recursive: true })),
  };
}

/**
 * @param {string} url of the cluster
 * @returns {Promise<string>} the address of a new, empty database in it
 */
export async function createDatabase(url) {
  const name = `db_${randomUUID().slice(0, 8)}`;
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`CREATE DATABASE ${name}`).finally(() => client.end());
  return url.replace(/\w+$/, name);
}
