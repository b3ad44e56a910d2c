import { opendir, readdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { differenceBy } from 'es-toolkit';
import { atomically, scopeOf, type Work } from '../../context';
import { holdingLock } from '../../disk/lock';
import { moveToMedia } from '../../disk/mediaFiles';
import { cannotRun } from '../../errors';
import { allCompanies } from '../../repositories/companies';
import { readLineage, saveLineage } from '../../repositories/lineage';
import {
  carryOverUnowned,
  companiesWithoutAdmin,
  endSignInsAndCodes,
  everyVehicleId,
} from '../../repositories/restoredAccess';
import {
  advanceSequences,
  continueSequences,
  dropStaging,
  loadRows,
  serversAreRunning,
  STAGING_SCHEMA,
  swappingInStaging,
  useStaging,
  withoutIndexes,
  type Positions,
} from '../../repositories/snapshots';
import { catchUp } from '../catchUp';
import { repeatErasures } from '../deletion/ledger';
import { emptyTrash } from '../media/attachments';
import { analyzeGrownTables } from '../vacuum';
import { assignmentsOf, keepPresentAccess, repeatLosses, withCarsSetAside } from './access';
import { writeSafetyCopy, type Manifest } from './backup';
import { loadLedger, loadNumbers, mergeLedgers, readLedger, trySavingLedger, type Ledger } from './ledgerFile';
import { requireEmbeddedIdle, retireEmbedded } from './move';
import { backupFolders, withScratch } from './shelf';
import { unpack } from './unpacking';

/**
 * Where a company's access came from: the replaced data, a backup that is newer than the one which that data came from,
 * a ledger, one older than the backup, or the backup alone.
 */
export type AccessSource = 'present' | 'newerBackup' | 'ledger' | 'olderLedger' | 'backup';

export interface Restored {
  createdAt: string;
  safetyCopy?: string;
  /** The backup of an embedded database that PostgreSQL has taken over from, or why it could not be retired. */
  embeddedCopy?: string | Error;
  lostFiles: number;
  sources: AccessSource[];
  ledgerAt?: string;
  lacksAdmin: boolean;
  /** The companies that the replaced data had, and the backup lacks. */
  dropped: string[];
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

async function promote(
  work: Work,
  manifest: Manifest,
  saved: Ledger | undefined,
  numbers: Positions,
  move: boolean,
): Promise<AccessSource[]> {
  const present = await readLedger(work);
  const ledger = mergeLedgers(saved, present);
  const { forkedAt, setAside } = await readLineage(work);
  const members = withCarsSetAside(present.members, setAside);
  // After a trial move, or the wrong night, the present data never heard of what the old server did since.
  // A backup that a wrong clock dated ahead may be older than any other.
  const missedSome =
    forkedAt !== undefined &&
    manifest.forkedAt !== forkedAt &&
    (manifest.createdAt > forkedAt || (forkedAt > work.now.toISOString() && manifest.createdAt !== forkedAt));
  function sourceFor(id: string): AccessSource {
    const knows = ({ members }: Ledger): boolean => members.some(({ companyId }) => companyId === id);
    if (knows(present)) return missedSome ? 'newerBackup' : 'present';
    if (!saved || !knows(saved)) return 'backup';
    return saved.writtenAt >= manifest.createdAt ? 'ledger' : 'olderLedger';
  }

  return swappingInStaging(work, async () => {
    for (const positions of [manifest.sequences, ledger.sequences, numbers]) await advanceSequences(work, positions);
    // First, since an erasure needs the name that the backup has, and frees an address that a later member may hold.
    await repeatErasures(work, ledger);
    const sources: AccessSource[] = [];
    for (const company of await allCompanies(work)) {
      const [scope, source] = [scopeOf(work, company), sourceFor(company.id)];
      sources.push(source);
      if (source === 'present') await keepPresentAccess(scope, members);
      else {
        await repeatLosses(scope, ledger.members, source === 'ledger' || (source === 'newerBackup' && !move));
        if (!move) await endSignInsAndCodes(scope);
      }
    }
    if (sources.includes('present')) await carryOverUnowned(work);
    const cars = new Set(await everyVehicleId(work));
    await saveLineage(work, {
      forkedAt: sources.includes('present') ? forkedAt : manifest.createdAt,
      setAside: assignmentsOf(members).filter(({ vehicleId }) => !cars.has(vehicleId)),
    });
    return sources;
  });
}

/** Replaces all data in one transaction. In a `move`, the backup is the last word on sign-ins and codes. */
export async function restoreBackup(work: Work, file: string, { move = false } = {}): Promise<Restored> {
  const { config } = work.runtime;
  if (await serversAreRunning(work))
    throw cannotRun('A server is using this database. Stop every server, then restore.');
  requireEmbeddedIdle(config);
  const restored = await holdingLock(config.dataDir, 'media', () =>
    withScratch(config, async (scratch) => {
      const backup = await unpack(work, file, scratch);
      const folders = [dirname(file), ...backupFolders(config)];
      const [saved, numbers] = [await loadLedger(folders), await loadNumbers(folders)];
      const companies = await allCompanies(work);
      const safetyCopy = await writeSafetyCopy(work);
      await stage(work, scratch, backup);
      const sources = await atomically(work, (inner) => promote(inner, backup, saved, numbers, move));
      return {
        createdAt: backup.createdAt,
        lostFiles: backup.lostFiles,
        safetyCopy,
        sources,
        dropped: differenceBy(companies, await allCompanies(work), ({ id }) => id).map(({ name }) => name),
        ledgerAt: saved?.writtenAt,
      };
    }),
  );
  await trySavingLedger(work.runtime);
  await catchUp(work);
  const embeddedCopy = await retireEmbedded(work).catch((error: Error) => error);
  await emptyTrash(work.runtime);
  return { ...restored, embeddedCopy, lacksAdmin: (await companiesWithoutAdmin(work)).length > 0 };
}
