import { createReadStream, existsSync } from 'node:fs';
import { appendFile, readFile, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import * as z from 'zod';
import { placeOfData } from '../../config/config';
import type { Work } from '../../context';
import { MIGRATIONS } from '../../db/migrate';
import { writeArchive, type EntryHandler } from '../../disk/archive';
import { prepareBackupDir } from '../../disk/backupDisk';
import { listOf, putInStore, replaceFile, storedFile } from '../../disk/backupFiles';
import { holdingLock } from '../../disk/lock';
import { fileNames, mediaFile } from '../../disk/mediaFiles';
import { requireRoom } from '../../disk/space';
import { cannotRun, codeOf } from '../../errors';
import { RELEASE } from '../../paths';
import { anyCompanyExists } from '../../repositories/companies';
import { dumpInOneTransaction, dumpInTurns, type Dump } from '../../repositories/dumps';
import { readLineage } from '../../repositories/lineage';
import { BACKED_UP_TABLES, sequencePositions } from '../../repositories/snapshots';
import { inLane } from '../shared/steps';
import { trySavingLedger } from './ledgerFile';
import { linesOf } from './pruning';
import { withScratch } from './shelf';

/** An archive holds its files, or leaves them to the store beside it. */
export const FORMATS = { whole: 1, shared: 2 };

export const manifestSchema = z.object({
  format: z.number(),
  release: z.string(),
  createdAt: z.string(),
  forkedAt: z.string().optional(),
  migrations: z.array(z.string()),
  sequences: z.record(z.string(), z.number()).default({}),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const pathsOf = (mediaRows: string): string[] =>
  (JSON.parse(mediaRows) as { path: string }[]).map(({ path }) => path);

/** Lists the files that the rows refer to in `list`, so that the database is free while those are copied. */
async function addTables(work: Work, add: EntryHandler, list: string): Promise<void> {
  async function addEach(dump: Dump): Promise<void> {
    let batch = 0;
    for (const table of BACKED_UP_TABLES) {
      for await (const rows of dump(table)) {
        const json = `[${rows.join(',\n')}]`;
        await add(`tables/${String((batch += 1)).padStart(7, '0')}-${table}.json`, Buffer.from(json));
        if (table === 'media') await appendFile(list, `${pathsOf(json).join('\n')}\n`);
      }
    }
  }
  await writeFile(list, '');
  await (work.runtime.database.kind === 'embedded'
    ? dumpInTurns(work, (read) => inLane(work, read), addEach)
    : dumpInOneTransaction(work, addEach));
}

async function copyFiles(
  work: Work,
  list: string,
  put: EntryHandler,
  has?: (name: string) => Promise<boolean>,
): Promise<void> {
  const { dataDir, log } = work.runtime.config;
  for await (const path of linesOf(list)) {
    for (const name of fileNames(path)) {
      if (await has?.(name)) continue;
      const file = mediaFile(dataDir, name);
      if (existsSync(file)) await put(name, await readFile(file));
      else log(`The backup goes on without ${file}, which is missing.`);
    }
  }
}

async function archive(work: Work, file: string, format: number): Promise<void> {
  const { config } = work.runtime;
  const folder = dirname(file);
  const sharesDisk = (await stat(folder)).dev === (await stat(config.dataDir)).dev;
  const sparingReserve =
    (put: EntryHandler): EntryHandler =>
    async (name, bytes) => {
      if (sharesDisk) await requireRoom(work, bytes.length);
      await put(name, bytes);
    };
  const manifest: Manifest = {
    format,
    release: RELEASE,
    createdAt: work.now.toISOString(),
    forkedAt: (await readLineage(work)).forkedAt,
    migrations: MIGRATIONS,
    sequences: await sequencePositions(work),
  };
  await withScratch(config, (scratch) =>
    writeArchive(file, async (addAnyway) => {
      const [add, list] = [sparingReserve(addAnyway), join(scratch, 'files')];
      await add('manifest.json', Buffer.from(JSON.stringify(manifest, null, 2)));
      await addTables(work, add, list);
      if (format === FORMATS.whole) return copyFiles(work, list, (name, bytes) => add(`media/${name}`, bytes));
      await copyFiles(
        work,
        list,
        sparingReserve((name, bytes) => putInStore(folder, name, bytes)),
        (name) => stat(storedFile(folder, name)).then(Boolean, () => false),
      );
      await replaceFile(listOf(file), createReadStream(list));
    }),
  );
}

/** For a command, whose operator needs to know which disk it was. */
const ifFull =
  (advice: string) =>
  (error: unknown): never => {
    throw ['ENOSPC', 'EDQUOT', 'disk_full'].includes(codeOf(error)) ? cannotRun(advice) : error;
  };

/** One archive with the database as of one moment, and every file that it refers to. */
export async function writeBackup(work: Work, file: string): Promise<void> {
  const { config } = work.runtime;
  if (!(await anyCompanyExists(work))) {
    throw cannotRun(
      `${placeOfData(config)} holds no company, so nothing was backed up. Run this in the server’s folder, with its settings.`,
    );
  }
  if (!existsSync(dirname(file))) throw cannotRun(`There is no folder ${dirname(file)}. Create it, or name another.`);
  await holdingLock(config.dataDir, 'media', () => archive(work, file, FORMATS.whole)).catch(
    ifFull(`There is no room for ${file}. Free some space, or name another disk.`),
  );
  await trySavingLedger(work.runtime);
}

/** A backup that shares its files with the others in its folder. Hold the media lock. */
export async function shelve(work: Work, file: string): Promise<void> {
  await prepareBackupDir(work.runtime.config);
  await archive(work, file, FORMATS.shared);
}

/** Keeps data that is about to be replaced, if there is any, and returns where. Hold the media lock. */
export async function writeSafetyCopy(work: Work): Promise<string | undefined> {
  if (!(await anyCompanyExists(work))) return undefined;
  const nameAt = (ms: number): string =>
    join(work.runtime.config.backupDir, `before-restore-${new Date(ms).toISOString().replace(/[:.]/g, '')}.tar.gz`);
  let stamp = work.now.getTime();
  while (existsSync(nameAt(stamp))) stamp += 1;
  await shelve(work, nameAt(stamp)).catch(
    ifFull(
      `There is no room in ${work.runtime.config.backupDir} to save the present data. Free some space, or set BACKUP_DIR to another disk.`,
    ),
  );
  return nameAt(stamp);
}
