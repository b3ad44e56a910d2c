import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { isPdf } from '@corporate-car/domain/media';
import { codeOf } from '../errors';
import { replaceFile } from './backupFiles';
import { flush, renamePatiently } from './durable';

export const mediaDir = (dataDir: string): string => join(dataDir, 'media');
export const mediaFile = (dataDir: string, name: string): string => join(mediaDir(dataDir), name.slice(0, 2), name);

export const fileName = (path: string, size: 'full' | 'thumb'): string =>
  size === 'thumb' ? basename(path).replace('.jpg', '.thumb.jpg') : basename(path);

/** Every file that stands behind one media path. */
export const fileNames = (path: string): string[] =>
  isPdf(path) ? [fileName(path, 'full')] : [fileName(path, 'full'), fileName(path, 'thumb')];

async function place(file: string, put: () => Promise<void>): Promise<void> {
  const created = await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  await put();
  await flush(dirname(file));
  if (created) await flush(dirname(dirname(file)));
}

export function writeMediaFile(dataDir: string, name: string, bytes: Buffer): Promise<void> {
  const file = mediaFile(dataDir, name);
  return place(file, () => writeFile(file, bytes, { flush: true, mode: 0o600 }));
}

/** The media folder may be a disk of its own, which no rename reaches. */
export function moveToMedia(dataDir: string, source: string): Promise<void> {
  const file = mediaFile(dataDir, basename(source));
  return place(file, () =>
    renamePatiently(source, file).catch(async (error: unknown) =>
      codeOf(error) === 'EXDEV' ? replaceFile(file, await readFile(source)) : Promise.reject(error),
    ),
  );
}

export async function removeMediaFiles(dataDir: string, path: string): Promise<void> {
  for (const name of fileNames(path)) await rm(mediaFile(dataDir, name), { force: true });
}
