import { createReadStream, existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { createInterface } from 'node:readline';
import { DAY_MS } from '@corporate-car/domain/dates';
import { latestNow, trustedNow } from '../../clock';
import type { Work } from '../../context';
import { listOf, storeIn } from '../../disk/backupFiles';
import { backupFolders, backupsIn, namesIn, scratchFolder, type Shelved } from './shelf';

const KEPT_DAYS = 30;
const LEFTOVER = /^scratch-\w{6}$|\.[0-9a-f-]{36}\.part$/;
const OWN_LIST = /^(nightly|before-restore)-.*\.files$/;
const STORED = /^[0-9a-f-]{36}\..*gz$/;

const remove = (path: string): Promise<void> => rm(path, { recursive: true, force: true });
/** A photo and its thumbnail have the same. */
const idOf = (path: string): string => basename(path).slice(0, 36);

export const linesOf = (file: string): AsyncIterable<string> => createInterface(createReadStream(file));

function expiredAmong(work: Work, backups: Shelved[]): Shelved[] {
  const past = backups.filter(({ day }) => day <= latestNow(work).getTime());
  const nights = past.filter(({ nightly }) => nightly);
  const newest = nights.at(-1) ?? past.at(-1);
  const oldestKept = trustedNow(work).getTime() - KEPT_DAYS * DAY_MS;
  const tooOld = past.filter((backup) => backup.day < oldestKept && backup !== newest);
  // Either the clock is wrong now, or it was when these were dated. A full set of other nights makes them spare anyway.
  const datedAhead = backups.slice(past.length);
  return nights.filter(({ day }) => day >= oldestKept).length >= KEPT_DAYS ? [...tooOld, ...datedAhead] : tooOld;
}

async function sweep(folder: string): Promise<void> {
  const lists = (await backupsIn(folder)).map(({ file }) => listOf(file));
  for (const name of await namesIn(folder)) {
    const path = join(folder, name);
    if (LEFTOVER.test(name) || (OWN_LIST.test(name) && !lists.includes(path))) await remove(path);
  }
  const needed = new Set<string>();
  for (const list of lists.filter(existsSync)) for await (const path of linesOf(list)) needed.add(idOf(path));
  for (const shard of await namesIn(storeIn(folder))) {
    for (const name of await namesIn(join(storeIn(folder), shard)))
      if (LEFTOVER.test(name) || (STORED.test(name) && !needed.has(idOf(name))))
        await remove(join(storeIn(folder), shard, name));
  }
}

/** Deletes expired backups, the files that only they needed, and leftovers. It writes nothing. Hold the media lock. */
export async function prune(work: Work): Promise<void> {
  const { config } = work.runtime;
  const folders = backupFolders(config);
  const backups = (await Promise.all(folders.map(backupsIn))).flat().sort((a, b) => a.day - b.day);
  for (const { file } of expiredAmong(work, backups)) await remove(file);
  for (const folder of folders) await sweep(folder);
  await remove(scratchFolder(config));
}
