import { open, readdir } from 'node:fs/promises';
import { join } from 'node:path';

/** Makes a file's bytes, or a folder's list of names, survive a power cut. */
export async function flush(path: string): Promise<void> {
  // Windows flushes neither folders nor files that are open for reading.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

export async function flushTree(folder: string): Promise<void> {
  for (const name of await readdir(folder, { recursive: true })) await flush(join(folder, name));
  await flush(folder);
}
