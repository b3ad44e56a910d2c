import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Mutex } from 'async-mutex';
import { mergeWith, sortBy, unionBy } from 'es-toolkit';
import { workOf, type Runtime, type Work } from '../../context';
import { replaceFile } from '../../disk/backupFiles';
import { holdingLock } from '../../disk/lock';
import { codeOf } from '../../errors';
import { logFailure } from '../../log';
import { allErasures, type Erasure } from '../../repositories/deletionRequests';
import { allPlaces, type NamePlace } from '../../repositories/namePlaces';
import { accessOfEveryone, type Access } from '../../repositories/restoredAccess';
import { sequencePositions, type Positions } from '../../repositories/snapshots';
import { backupFolders } from './shelf';

const FILE = 'ledger.json';
/** Changes that come together share one write. */
const GATHER_MS = 1000;

/** What a restore must not take back, as ids and places. It is plain JSON and names nobody, so it can be kept anywhere. */
export interface Ledger {
  writtenAt: string;
  erasures: Erasure[];
  places: NamePlace[];
  members: Access[];
  sequences: Positions;
}

export const readLedger = async (work: Work): Promise<Ledger> => ({
  writtenAt: work.now.toISOString(),
  erasures: await allErasures(work),
  places: await allPlaces(work),
  members: await accessOfEveryone(work),
  sequences: await sequencePositions(work),
});

/** The newer has the last word on what it knows. So a server that starts empty beside old backups forgets nothing. */
export function mergeLedgers(older: Ledger | undefined, newer: Ledger): Ledger {
  if (!older) return newer;
  const companies = new Set(newer.members.map(({ companyId }) => companyId));
  return {
    writtenAt: older.writtenAt > newer.writtenAt ? older.writtenAt : newer.writtenAt,
    erasures: unionBy(older.erasures, newer.erasures, ({ userId }) => userId),
    places: [...older.places.filter(({ companyId }) => !companies.has(companyId)), ...newer.places],
    members: unionBy(newer.members, older.members, ({ userId }) => userId),
    sequences: mergeWith({ ...older.sequences }, newer.sequences, (a = 0, b: number) => Math.max(a, b)),
  };
}

/** A damaged one counts as none. */
async function ledgerIn(folder: string): Promise<Ledger[]> {
  try {
    return [JSON.parse(await readFile(join(folder, FILE), 'utf8')) as Ledger];
  } catch (error) {
    if (error instanceof SyntaxError || ['ENOENT', 'ENOTDIR'].includes(codeOf(error))) return [];
    throw error;
  }
}

export async function loadLedger(folders: string[]): Promise<Ledger | undefined> {
  const found = (await Promise.all(folders.map(ledgerIn))).flat();
  return sortBy(found, ['writtenAt']).reduce<Ledger | undefined>(mergeLedgers, undefined);
}

const writers = new WeakMap<Runtime, { turn: Mutex; due?: NodeJS.Timeout }>();

function writerOf(runtime: Runtime): { turn: Mutex; due?: NodeJS.Timeout } {
  const writer = writers.get(runtime) ?? { turn: new Mutex() };
  writers.set(runtime, writer);
  return writer;
}

/** Brings the ledger beside the backups up to the database. */
export function saveLedger(runtime: Runtime): Promise<void> {
  const { config } = runtime;
  const writer = writerOf(runtime);
  clearTimeout(writer.due);
  writer.due = undefined;
  return writer.turn.runExclusive(() =>
    holdingLock(config.dataDir, 'ledger', async () => {
      const current = await readLedger(workOf(runtime));
      if (current.members.length === 0) return;
      const merged = mergeLedgers(await loadLedger(backupFolders(config)), current);
      await mkdir(config.backupDir, { recursive: true, mode: 0o700 });
      await replaceFile(join(config.backupDir, FILE), JSON.stringify(merged));
    }),
  );
}

/** The backup job tries again, and it is that job's failure that the admins hear of. */
export const trySavingLedger = (runtime: Runtime): Promise<void> =>
  saveLedger(runtime).catch((error: unknown) =>
    logFailure(runtime.config, 'The ledger waits for the backup job', error),
  );

/** Call when a member is erased, or loses any access. */
export function ledgerChanged({ db, runtime }: Work): void {
  db.afterCommit(() => {
    writerOf(runtime).due ??= setTimeout(() => void trySavingLedger(runtime), GATHER_MS).unref();
  });
}

/** Call before the database closes. */
export function settleLedger(runtime: Runtime): Promise<void> {
  const { due, turn } = writerOf(runtime);
  return due ? trySavingLedger(runtime) : turn.waitForUnlock();
}
