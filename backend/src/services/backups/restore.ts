import { mkdir, opendir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { atomically, type Work } from '../../context';
import { requireKnownMigrations } from '../../db/migrate';
import { readArchive } from '../../disk/archive';
import { holdingMedia } from '../../disk/lock';
import { moveToMedia } from '../../disk/mediaFiles';
import { cannotRun, Refusal } from '../../errors';
import { anyCompanyExists } from '../../repositories/companies';
import {
  continueSequences,
  dropStaging,
  loadRows,
  promoteStaging,
  serversAreRunning,
  STAGING_SCHEMA,
  useStaging,
  withoutIndexes,
} from '../../repositories/snapshots';
import { analyzeGrownTables } from '../../repositories/upkeep';
import { catchUp } from '../catchUp';
import { readLedger, repeatErasures } from '../deletion/ledger';
import { emptyTrash } from '../media/attachments';
import { BACKUP_FORMAT, backupsDir, manifestSchema, withScratch, writeBackup, type Manifest } from './backup';

const ENTRY = /^(tables\/\d+-[a-z_]+\.json|media\/[0-9a-f-]{36}(\.thumb)?\.(jpg|pdf))$/;

async function unpack(file: string, scratch: string): Promise<Manifest> {
  let manifest: Manifest | undefined;
  for (const folder of ['tables', 'media']) await mkdir(join(scratch, folder));
  try {
    await readArchive(file, async (name, bytes) => {
      if (manifest && ENTRY.test(name))
        return writeFile(join(scratch, name), bytes, { mode: 0o600, flush: name.startsWith('media/') });
      if (name !== 'manifest.json') throw new Error('it holds something else');
      manifest = manifestSchema.parse(JSON.parse(bytes.toString()));
      requireKnownMigrations(manifest.format > BACKUP_FORMAT ? ['a later format'] : manifest.migrations, 'backup');
    });
    return manifestSchema.parse(manifest);
  } catch (error) {
    if (error instanceof Refusal || (error instanceof Error && 'syscall' in error)) throw error;
    throw cannotRun(`${file} is damaged, or is not a backup (${(error as Error).message}). Nothing was changed.`);
  }
}

/** Loads the rows into the schema that they were written under, beside the current data, and migrates them from there. */
async function stage(outer: Work, scratch: string, manifest: Manifest): Promise<void> {
  const { database, config } = outer.runtime;
  await dropStaging(outer);
  await database.migrate(STAGING_SCHEMA, manifest.migrations.length);
  await atomically(outer, async (work) => {
    await useStaging(work);
    await withoutIndexes(work, async () => {
      for (const name of (await readdir(join(scratch, 'tables'))).sort())
        await loadRows(work, name.replace(/^\d+-|\.json$/g, ''), await readFile(join(scratch, 'tables', name), 'utf8'));
      await analyzeGrownTables(work);
    });
    await continueSequences(work);
  });
  await database.migrate(STAGING_SCHEMA);
  for await (const entry of await opendir(join(scratch, 'media')))
    await moveToMedia(config.dataDir, join(scratch, 'media', entry.name));
}

async function promote(work: Work): Promise<void> {
  const ledger = await readLedger(work);
  await promoteStaging(work);
  await repeatErasures(work, ledger);
}

/** Replaces all data in one transaction. Returns when the backup was made, and where the safety copy is. */
export async function restoreBackup(work: Work, file: string): Promise<{ createdAt: string; safetyCopy?: string }> {
  if (await serversAreRunning(work))
    throw cannotRun('A server is using this database. Stop every server, then restore.');
  return withScratch(work, async (scratch) => {
    const manifest = await unpack(file, scratch);
    const copyName = `before-restore-${work.now.toISOString().replace(/[:.]/g, '')}.tar.gz`;
    const safetyCopy = (await anyCompanyExists(work)) ? join(await backupsDir(work), copyName) : undefined;
    if (safetyCopy) await writeBackup(work, safetyCopy);
    await holdingMedia(work.runtime.config.dataDir, async () => {
      await stage(work, scratch, manifest);
      await atomically(work, promote);
    });
    await catchUp(work);
    await emptyTrash(work.runtime);
    return { createdAt: manifest.createdAt, safetyCopy };
  });
}
