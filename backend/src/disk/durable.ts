import { open, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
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

export async function flushTree(folder: string): Promise<void> {
  for (const name of await readdir(folder, { recursive: true })) await flush(join(folder, name));
  await flush(folder);
}
