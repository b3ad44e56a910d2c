import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../../config/config';
import { workOf, type Work } from '../../context';
import { holdingLock, takeLock } from '../../disk/lock';
import { cannotRun } from '../../errors';
import { allCompanies } from '../../repositories/companies';
import { everyMediaPath, trashUnknown } from '../../repositories/snapshots';
import { withRuntime } from '../../runtime';
import { writeSafetyCopy } from './backup';

const embeddedFolder = ({ dataDir }: Config): string => join(dataDir, 'database');
const hasLeftEmbedded = (config: Config): boolean => Boolean(config.databaseUrl) && existsSync(embeddedFolder(config));

export function requireEmbeddedIdle(config: Config): void {
  if (!hasLeftEmbedded(config)) return;
  const unlock = takeLock(config.dataDir, 'database');
  if (!unlock) throw cannotRun(`A server is still using ${embeddedFolder(config)}. Stop it, then restore.`);
  unlock();
}

/**
 * Erasures do not reach an embedded database that PostgreSQL has taken over from, so it becomes a backup, which ages
 * out. One that holds a company that has not moved is left alone. Returns where the backup is.
 */
export async function retireEmbedded(work: Work): Promise<string | undefined> {
  const { config } = work.runtime;
  const discarded = `${embeddedFolder(config)}.moved`;
  if (config.databaseUrl) await rm(discarded, { recursive: true, force: true });
  if (!hasLeftEmbedded(config)) return undefined;
  const moved = new Set((await allCompanies(work)).map(({ id }) => id));
  return holdingLock(config.dataDir, 'media', async () => {
    if (!hasLeftEmbedded(config)) return undefined;
    const copy = await withRuntime({ ...config, databaseUrl: undefined }, async (runtime) => {
      const embedded = workOf(runtime);
      if ((await allCompanies(embedded)).some(({ id }) => !moved.has(id))) return undefined;
      const file = await writeSafetyCopy(embedded);
      if (file) await trashUnknown(work, await everyMediaPath(embedded));
      return file;
    });
    if (!copy) return undefined;
    await holdingLock(config.dataDir, 'database', () => rename(embeddedFolder(config), discarded));
    await rm(discarded, { recursive: true });
    return copy;
  });
}
