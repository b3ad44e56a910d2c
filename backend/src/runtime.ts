import { mkdir } from 'node:fs/promises';
import { Semaphore } from 'async-mutex';
import type { Config } from './config/config';
import type { Runtime } from './context';
import { Bus } from './db/bus';
import { openDatabase } from './db/database';
import { loadSigningKey } from './disk/signingKey';

export async function openRuntime(config: Config): Promise<Runtime> {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const signingKey = await loadSigningKey(config.dataDir);
  const lane = new Semaphore(config.databaseUrl ? 2 : 1);
  return {
    config,
    signingKey,
    lane,
    bus: new Bus(),
    troubles: [],
    jobsUnderWay: new Map(),
    database: await openDatabase(config),
  };
}

export async function withRuntime<T>(config: Config, work: (runtime: Runtime) => Promise<T>): Promise<T> {
  const runtime = await openRuntime(config);
  return work(runtime).finally(runtime.database.close);
}
