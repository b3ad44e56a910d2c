import { statfs } from 'node:fs/promises';
import type { Config } from '../config/config';
import { Refusal } from '../errors';

/** Kept free for records. It covers the embedded database's write-ahead log at its longest, and days of new rows. */
export const RESERVE_BYTES = 128 * 2 ** 20;

export const diskFull = (): Refusal =>
  new Refusal(507, 'disk_full', 'The server’s disk is too full to store this. Tell your admin, and try again later.');

/** The bytes that this process may still write on a folder's disk. */
export async function freeSpace(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

/** Refuses what would eat into the reserve on the disk of `DATA_DIR`. */
export async function requireRoom({ runtime }: { runtime: { config: Config } }, bytes: number): Promise<void> {
  if ((await freeSpace(runtime.config.dataDir)) - bytes < RESERVE_BYTES) throw diskFull();
}
