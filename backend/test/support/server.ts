import { cpSync, mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, expect, inject, onTestFinished } from 'vitest';
import { createDatabase } from '../../../scripts/lib/postgres.js';
import { parseConfig } from '../../src/config/config';
import { workOf } from '../../src/context';
import { runJob } from '../../src/jobs/scheduler';
import { startServer } from '../../src/server';
import { issueCode } from '../../src/services/accounts/codes';

/** 1 June 2027, 10:00 in Berlin. */
const NOW = '2027-06-01T08:00:00Z';

export const scratchFolder = () => mkdtempSync(join(inject('scratch'), 'data-'));

/** The settings of an empty installation on the engine under test. */
export async function freshSettings(cluster = inject('cluster')) {
  const DATA_DIR = scratchFolder();
  if (cluster) return { DATA_DIR, PORT: '0', DATABASE_URL: await createDatabase(cluster) };
  if (inject('template')) cpSync(inject('template'), join(DATA_DIR, 'database'), { recursive: true });
  return { DATA_DIR, PORT: '0' };
}

/** The real server, in this process, with a clock that stands where it is put. */
class TestServer {
  now = new Date(NOW);
  log: string[] = [];
  settings;
  running;

  get url() {
    return this.running.url;
  }

  get work() {
    return workOf(this.running.runtime);
  }

  configWith = (overrides = {}) => ({
    ...parseConfig(this.settings),
    clock: () => this.now,
    log: (line) => this.log.push(line),
    passwordCost: 4,
    runJobs: false,
    ...overrides,
  });

  async start(settings = {}, overrides = {}) {
    this.settings = { ...(this.settings ?? ('DATA_DIR' in settings ? {} : await freshSettings())), ...settings };
    this.running = await startServer(this.configWith(overrides));
    return this;
  }

  stop = () => this.running?.stop();
  setTime = (instant) => void (this.now = new Date(instant));
  runJob = (name = 'reminders') => runJob(this.running.runtime, name);
  setupCode = async () => (await issueCode(this.work, 'setup')).code;
}

/** One server for a file's tests. Each test makes a company of its own on it. */
export function useServer(settings = {}) {
  const server = new TestServer();
  beforeAll(async () => void (await server.start(settings)));
  beforeEach(() => server.setTime(NOW));
  afterAll(async () => {
    await server.stop();
    expect(server.log.filter((line) => line.startsWith('Unexpected'))).toEqual([]);
  });
  return server;
}

/** A server for one test alone. */
export function ownServer(settings = {}, overrides = {}) {
  const server = new TestServer();
  onTestFinished(server.stop);
  return server.start(settings, overrides);
}
