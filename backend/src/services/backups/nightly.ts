import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { latestNow } from '../../clock';
import type { Work } from '../../context';
import { holdingLock } from '../../disk/lock';
import { anyCompanyExists } from '../../repositories/companies';
import { shelve } from './backup';
import { saveLedger } from './ledgerFile';
import { retireEmbedded } from './move';
import { prune } from './pruning';

/** Makes today's backup unless a server already has. What has expired goes first, to make room. */
export async function keepNightlyBackups(work: Work): Promise<void> {
  const { backupDir, dataDir } = work.runtime.config;
  const file = join(backupDir, `nightly-${latestNow(work).toISOString().slice(0, 10)}.tar.gz`);
  if (!(await anyCompanyExists(work))) return;
  if (existsSync(file)) return saveLedger(work.runtime);
  await holdingLock(dataDir, 'media', async () => {
    if (existsSync(file)) return;
    await prune(work);
    await saveLedger(work.runtime);
    await shelve(work, file);
    // The backup that was spared for being the newest may go now.
    await prune(work);
  });
  await retireEmbedded(work);
}
