import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { Work } from '../../context';
import { requireKnownMigrations } from '../../db/migrate';
import { readArchive } from '../../disk/archive';
import { readFromStore, storeIn } from '../../disk/backupFiles';
import { fileNames, mediaFile } from '../../disk/mediaFiles';
import { cannotRun, Refusal } from '../../errors';
import { FORMATS, manifestSchema, pathsOf, type Manifest } from './backup';
import { backupFolders } from './shelf';

const ENTRY = /^(tables\/\d+-[a-z_]+\.json|media\/[0-9a-f-]{36}(\.thumb)?\.(jpg|pdf))$/;

async function extract(file: string, scratch: string): Promise<Manifest> {
  let manifest: Manifest | undefined;
  for (const folder of ['tables', 'media']) await mkdir(join(scratch, folder));
  try {
    await readArchive(file, async (name, bytes) => {
      if (manifest && ENTRY.test(name))
        return writeFile(join(scratch, name), bytes, { mode: 0o600, flush: name.startsWith('media/') });
      if (name !== 'manifest.json') throw new Error('it holds something else');
      manifest = manifestSchema.parse(JSON.parse(bytes.toString()));
      requireKnownMigrations(manifest.format > FORMATS.shared ? ['a later format'] : manifest.migrations, 'backup');
    });
    return manifestSchema.parse(manifest);
  } catch (error) {
    if (error instanceof Refusal || (error instanceof Error && 'syscall' in error)) throw error;
    throw cannotRun(`${file} is damaged, or is not a backup (${(error as Error).message}). Nothing was changed.`);
  }
}

async function* neededFiles(scratch: string): AsyncGenerator<string> {
  for (const batch of (await readdir(join(scratch, 'tables'))).filter((name) => name.endsWith('-media.json')))
    yield* pathsOf(await readFile(join(scratch, 'tables', batch), 'utf8')).flatMap(fileNames);
}

/** Returns how many files neither a store nor the server has. */
async function fetchSharedFiles({ runtime: { config } }: Work, file: string, scratch: string): Promise<number> {
  const folders = [dirname(file), ...backupFolders(config)].filter((folder) => existsSync(storeIn(folder)));
  let lost = 0;
  for await (const name of neededFiles(scratch)) {
    let bytes: Buffer | undefined;
    for (const folder of folders) bytes ??= await readFromStore(folder, name);
    const present = await readFile(mediaFile(config.dataDir, name)).catch(() => undefined);
    if (!bytes) lost += present ? 0 : 1;
    else if (!present?.equals(bytes))
      await writeFile(join(scratch, 'media', name), bytes, { mode: 0o600, flush: true });
  }
  if (lost > 0 && folders.length === 0) {
    throw cannotRun(
      `${basename(file)} keeps its photos in the folder "files" beside it, which is missing. Copy the whole backup folder. Nothing was changed.`,
    );
  }
  return lost;
}

/** Checks a backup, and lays it out in the folders `tables` and `media` of `scratch`. */
export async function unpack(work: Work, file: string, scratch: string): Promise<Manifest & { lostFiles: number }> {
  if (!existsSync(file) || (await stat(file)).isDirectory())
    throw cannotRun(`There is no file ${file}. Name a backup’s .tar.gz file. Nothing was changed.`);
  const manifest = await extract(file, scratch);
  if (!(await readdir(join(scratch, 'tables'))).some((name) => name.endsWith('-companies.json')))
    throw cannotRun(`${file} holds no company. Choose another backup. Nothing was changed.`);
  return {
    ...manifest,
    lostFiles: manifest.format === FORMATS.shared ? await fetchSharedFiles(work, file, scratch) : 0,
  };
}
