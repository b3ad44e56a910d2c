import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { uniq } from 'es-toolkit';
import { latestNow } from '../../clock';
import type { Config } from '../../config/config';
import type { Work } from '../../context';
import { codeOf } from '../../errors';

const OWN_BACKUP = /^(?:nightly|before-restore)-(\d{4}-\d\d-\d\d)(?:T\d+Z)?\.tar\.gz$/;

/** A backup that the server wrote by itself. */
export interface Shelved {
  file: string;
  /** Midnight UTC of its day. */
  day: number;
  nightly: boolean;
}

/** Backups from before `BACKUP_DIR` was set still lie in the default folder. */
export const backupFolders = ({ backupDir, dataDir }: Config): string[] => uniq([backupDir, join(dataDir, 'backups')]);

export const namesIn = (folder: string): Promise<string[]> =>
  readdir(folder).catch((error: unknown) =>
    ['ENOENT', 'ENOTDIR'].includes(codeOf(error)) ? [] : Promise.reject(error),
  );

/** Oldest first. */
export async function backupsIn(folder: string): Promise<Shelved[]> {
  return (await namesIn(folder))
    .flatMap((name) => {
      const day = OWN_BACKUP.exec(name)?.[1];
      return day ? { file: join(folder, name), day: Date.parse(day), nightly: name.startsWith('nightly') } : [];
    })
    .sort((a, b) => a.day - b.day);
}

/** Midnight UTC of the newest nightly backup's day. One that a wrong clock dated ahead does not count. */
export async function newestBackupAt(work: Work): Promise<Date | undefined> {
  const backups = await backupsIn(work.runtime.config.backupDir).catch(() => []);
  const newest = backups.findLast(({ nightly, day }) => nightly && day <= latestNow(work).getTime());
  return newest && new Date(newest.day);
}

/** On the disk of the media files, so that unpacked ones move there by a rename. */
export const scratchFolder = ({ dataDir }: Config): string => join(dataDir, 'backup-scratch');

/** Hold the media lock. */
export async function withScratch<T>(config: Config, use: (folder: string) => Promise<T>): Promise<T> {
  await mkdir(scratchFolder(config), { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(scratchFolder(config), 'run-'));
  return use(folder).finally(() => rm(folder, { recursive: true, force: true, maxRetries: 3 }));
}
