import { createReadStream, existsSync } from 'node:fs';
import { appendFile, mkdir, mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { DAY_MS } from '@corporate-car/domain/dates';
import * as z from 'zod';
import { atomically, type Work } from '../../context';
import { MIGRATIONS } from '../../db/migrate';
import { writeArchive, type EntryHandler } from '../../disk/archive';
import { holdingMedia } from '../../disk/lock';
import { fileNames, mediaFile } from '../../disk/mediaFiles';
import { RELEASE } from '../../paths';
import { anyCompanyExists } from '../../repositories/companies';
import { BACKED_UP_TABLES, dumpTable, freezeView } from '../../repositories/snapshots';

export const BACKUP_FORMAT = 1;
const KEPT_MS = 30 * DAY_MS;

export const manifestSchema = z.object({
  format: z.number(),
  release: z.string(),
  createdAt: z.string(),
  migrations: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export async function backupsDir({ runtime }: Work): Promise<string> {
  const folder = join(runtime.config.dataDir, 'backups');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

export async function withScratch<T>(work: Work, use: (folder: string) => Promise<T>): Promise<T> {
  const folder = await mkdtemp(join(await backupsDir(work), 'scratch-'));
  return use(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

/** Lists the files that the rows refer to in `mediaList`, so that the database is free while those are copied. */
function addTables(outer: Work, add: EntryHandler, mediaList: string): Promise<void> {
  return atomically(outer, async (work) => {
    await freezeView(work);
    let batch = 0;
    for (const table of BACKED_UP_TABLES) {
      for await (const rows of dumpTable(work, table)) {
        await add(
          `tables/${String((batch += 1)).padStart(7, '0')}-${table}.json`,
          Buffer.from(`[${rows.join(',\n')}]`),
        );
        if (table === 'media') await appendFile(mediaList, `${rows.join('\n')}\n`);
      }
    }
  });
}

async function addMedia({ runtime: { config } }: Work, add: EntryHandler, mediaList: string): Promise<void> {
  if (!existsSync(mediaList)) return;
  for await (const row of createInterface(createReadStream(mediaList))) {
    for (const name of fileNames((JSON.parse(row) as { path: string }).path)) {
      const file = mediaFile(config.dataDir, name);
      if (existsSync(file)) await add(`media/${name}`, await readFile(file));
      else config.log(`The backup goes on without ${file}, which is missing.`);
    }
  }
}

function archiveEverything(work: Work, file: string): Promise<void> {
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    release: RELEASE,
    createdAt: work.now.toISOString(),
    migrations: MIGRATIONS,
  };
  return withScratch(work, (scratch) =>
    writeArchive(file, async (add) => {
      await add('manifest.json', Buffer.from(JSON.stringify(manifest, null, 2)));
      await addTables(work, add, join(scratch, 'media'));
      await addMedia(work, add, join(scratch, 'media'));
    }),
  );
}

/** The database as of one moment, and every file that it refers to. */
export const writeBackup = (work: Work, file: string): Promise<void> =>
  holdingMedia(work.runtime.config.dataDir, () => archiveEverything(work, file));

/** Makes today's backup unless a server already has, and deletes what the server wrote more than 30 days ago. */
export async function keepNightlyBackups(work: Work): Promise<void> {
  const folder = await backupsDir(work);
  const file = join(folder, `nightly-${work.now.toISOString().slice(0, 10)}.tar.gz`);
  if (existsSync(file) || !(await anyCompanyExists(work))) return;
  await holdingMedia(work.runtime.config.dataDir, async () => {
    if (existsSync(file)) return;
    await archiveEverything(work, file);
    for (const name of (await readdir(folder)).filter((each) => /^(nightly|before-restore|scratch)-/.test(each))) {
      const day = /\d{4}-\d\d-\d\d/.exec(name)?.[0];
      const madeAt = day ? Date.parse(day) : (await stat(join(folder, name))).mtimeMs;
      if (madeAt < work.now.getTime() - KEPT_MS) await rm(join(folder, name), { recursive: true, force: true });
    }
  });
}
