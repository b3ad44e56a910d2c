import { open, readdir, rename, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { codeOf } from '../errors';

/** Windows and some network drives have no way to flush a folder. Their names are made durable without it. */
export const cannotFlushFolders = (error: unknown): boolean =>
  ['EPERM', 'EISDIR', 'EINVAL', 'ENOTSUP'].includes(codeOf(error));

/** Makes a file's bytes, or a folder's list of names, survive a power cut. */
export async function flush(path: string): Promise<void> {
  const isFolder = (await stat(path)).isDirectory();
  try {
    // Windows flushes a file only through a handle that may write.
    const handle = await open(path, isFolder ? 'r' : 'r+');
    await handle.sync().finally(() => handle.close());
  } catch (error) {
    if (!isFolder || !cannotFlushFolders(error)) throw error;
  }
}

const RENAME_WAITS_MS = [50, 200, 750, 2000];

/** Windows refuses while another program has either file open, as a virus scanner or a mirroring copy briefly does. */
export async function renamePatiently(from: string, to: string): Promise<void> {
  for (const wait of RENAME_WAITS_MS) {
    try {
      return await rename(from, to);
    } catch (error) {
      if (!['EPERM', 'EACCES', 'EBUSY'].includes(codeOf(error))) throw error;
      await sleep(wait);
    }
  }
  await rename(from, to);
}

export async function flushTree(folder: string): Promise<void> {
  for (const name of await readdir(folder, { recursive: true })) await flush(join(folder, name));
  await flush(folder);
}
