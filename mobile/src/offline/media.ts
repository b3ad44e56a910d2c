import { download } from '../api/http';
import { fileUri, removeFiles, writeFile, type Folder } from '../storage/files';

export const isUploaded = (file: string): boolean => file.startsWith('/media/');
const nameOf = (path: string): string => path.replace('/media/', '');

const underWay = new Map<string, Promise<void>>();

async function fetchInto(folder: Folder, name: string, url: string): Promise<string | undefined> {
  const key = `${folder}/${name}`;
  if (!(await fileUri(folder, name)) && !underWay.has(key)) {
    underWay.set(
      key,
      download(url)
        .then((bytes) => writeFile(folder, name, bytes))
        .finally(() => underWay.delete(key)),
    );
  }
  await underWay.get(key);
  return fileUri(folder, name);
}

/** An address on this device for a file, whether it was just picked or is on the server. */
export async function localCopyOf(file: string, size: 'full' | 'thumb'): Promise<string | undefined> {
  if (!isUploaded(file)) return file;
  return (
    (await fileUri('scans', nameOf(file))) ?? fetchInto('viewed', `${size}-${nameOf(file)}`, `${file}?size=${size}`)
  );
}

/** Makes these the only scans on the device. One that fails now is tried again at the next sync. */
export async function keepScans(paths: string[]): Promise<void> {
  const wanted = new Set(paths.map(nameOf));
  await removeFiles('scans', (name) => !wanted.has(name));
  for (const path of paths) await fetchInto('scans', nameOf(path), path).catch(() => {});
}

export async function wipeMedia(): Promise<void> {
  for (const folder of ['scans', 'viewed'] as const) await removeFiles(folder, () => true);
}
