import { isPdf } from '@corporate-car/domain/media';
import { del, get, keys, set } from 'idb-keyval';
import type { Folder } from './files';

/** Viewed files live only here, and so only as long as the page. */
const addresses = new Map<string, string>();

export const asFormPart = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();
export const readBytes = async (uri: string): Promise<Uint8Array<ArrayBuffer>> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export async function writeFile(folder: Folder, name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const blob = new Blob([bytes], { type: isPdf(name) ? 'application/pdf' : 'image/jpeg' });
  if (folder === 'viewed') addresses.set(`${folder}/${name}`, URL.createObjectURL(blob));
  else await set(`${folder}/${name}`, blob);
}

export async function fileUri(folder: Folder, name: string): Promise<string | undefined> {
  const key = `${folder}/${name}`;
  const blob = addresses.has(key) ? undefined : await get<Blob>(key);
  if (blob) addresses.set(key, URL.createObjectURL(blob));
  return addresses.get(key);
}

export async function removeFiles(folder: Folder, which: (name: string) => boolean): Promise<void> {
  for (const key of new Set([...addresses.keys(), ...(await keys<string>())])) {
    if (!key.startsWith(`${folder}/`) || !which(key.slice(folder.length + 1))) continue;
    URL.revokeObjectURL(addresses.get(key) ?? '');
    addresses.delete(key);
    await del(key);
  }
}
