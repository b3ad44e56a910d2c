import { existsSync } from 'node:fs';
import { mkdir, readFile, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Config } from '../config/config';
import { Refusal } from '../errors';
import { replaceFile } from './backupFiles';

const deviceOf = async (path: string): Promise<number | undefined> => (await stat(path).catch(() => undefined))?.dev;

/** Where the disk begins that holds a folder, or would hold it. */
async function mountPointOf(path: string): Promise<string> {
  const parent = dirname(path);
  if (parent === path) return path;
  const device = await deviceOf(path);
  return device !== undefined && device !== (await deviceOf(parent)) ? path : mountPointOf(parent);
}

/** A disk that is not mounted leaves a plain folder in its place. Backups there would be hidden once it is back. */
async function requireMounted({ dataDir, backupDir }: Config): Promise<void> {
  const note = join(dataDir, 'backup-disk');
  const [folder, before = ''] = existsSync(note) ? (await readFile(note, 'utf8')).split('\n') : [];
  const mountPoint = await mountPointOf(backupDir);
  if (folder === backupDir && before === mountPoint) return;
  if (folder === backupDir && before.length > mountPoint.length) {
    throw new Refusal(
      503,
      'backup_disk_not_mounted',
      `The disk of BACKUP_DIR is not mounted at ${before}. Mount it, or delete ${note} if it is gone for good.`,
    );
  }
  await replaceFile(note, `${backupDir}\n${mountPoint}`);
}

/** Call before writing to `BACKUP_DIR`. */
export async function prepareBackupDir(config: Config): Promise<void> {
  const { dataDir, backupDir } = config;
  if (dirname(backupDir) !== dataDir) await requireMounted(config);
  // Windows refuses to make the root of a drive, even one that exists.
  if (!(await stat(backupDir).catch(() => undefined))?.isDirectory())
    await mkdir(backupDir, { recursive: true, mode: 0o700 });
}
