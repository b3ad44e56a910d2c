import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { flush, renamePatiently } from './durable';

/** The files that a folder's backups share. A media file never changes, so its name stands for its bytes. */
export const storeIn = (folder: string): string => join(folder, 'files');
export const storedFile = (folder: string, name: string): string =>
  join(storeIn(folder), name.slice(0, 2), `${name}.gz`);

/** Beside a backup: the media paths that it needs from the store, one on each line. */
export const listOf = (backup: string): string => backup.replace(/\.tar\.gz$/, '.files');

/** The file takes its name only once it is whole and on the disk. */
export async function replaceFile(file: string, content: string | Buffer | Readable): Promise<void> {
  const draft = `${file}.${randomUUID()}.part`;
  try {
    await writeFile(draft, content, { mode: 0o600, flush: true });
    await renamePatiently(draft, file);
    await flush(dirname(file));
  } finally {
    await rm(draft, { force: true });
  }
}

/** Photos do not shrink, so gzip is there for its checksum alone. */
export async function putInStore(folder: string, name: string, bytes: Buffer): Promise<void> {
  const file = storedFile(folder, name);
  if (await mkdir(dirname(file), { recursive: true, mode: 0o700 })) await flush(storeIn(folder));
  await replaceFile(file, await promisify(gzip)(bytes, { level: 0 }));
}

/** Undefined if the file is missing or damaged. */
export const readFromStore = (folder: string, name: string): Promise<Buffer | undefined> =>
  readFile(storedFile(folder, name))
    .then((packed) => (packed.length > 0 ? promisify(gunzip)(packed) : undefined))
    .catch(() => undefined);
