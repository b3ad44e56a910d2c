import { Directory, File, Paths } from 'expo-file-system';

/** Photos that wait to be sent, the glovebox's scans, and files that have only been looked at. */
export type Folder = 'queue' | 'scans' | 'viewed';

function directory(folder: Folder): Directory {
  const place = new Directory(folder === 'viewed' ? Paths.cache : Paths.document, folder);
  place.create({ idempotent: true });
  return place;
}

export const readBytes = (uri: string): Promise<Uint8Array<ArrayBuffer>> => new File(uri).bytes();

export async function writeFile(folder: Folder, name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  // It takes its name only once it is whole.
  const draft = new File(directory(folder), `${name}.part`);
  draft.write(bytes);
  await draft.move(new File(directory(folder), name), { overwrite: true });
}

export async function fileUri(folder: Folder, name: string): Promise<string | undefined> {
  const file = new File(directory(folder), name);
  return file.exists ? file.uri : undefined;
}

export async function removeFiles(folder: Folder, which: (name: string) => boolean): Promise<void> {
  for (const file of directory(folder).list()) if (which(file.name)) file.delete();
}

/** React Native's FormData takes a file by its address. */
export const asFormPart = async (uri: string): Promise<Blob> =>
  ({ uri, name: 'file', type: 'application/octet-stream' }) as unknown as Blob;
