import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Mutex } from 'async-mutex';
import { mergeWith, sortBy, unionBy } from 'es-toolkit';
import { workOf, type Runtime, type Work } from '../../context';
import { prepareBackupDir } from '../../disk/backupDisk';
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
/** The sequences alone, since they move with every request, and the ledger of a large company is long. */
const NUMBERS_FILE = 'numbers.json';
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

const furthest = (some: Positions, others: Positions): Positions =>
  mergeWith({ ...some }, others, (a = 0, b: number) => Math.max(a, b));

/** The newer has the last word on what it knows. So a server that starts empty beside old backups forgets nothing. */
export function mergeLedgers(older: Ledger | undefined, newer: Ledger): Ledger {
  if (!older) return newer;
  const companies = new Set(newer.members.map(({ companyId }) => companyId));
  return {
    writtenAt: older.writtenAt > newer.writtenAt ? older.writtenAt : newer.writtenAt,
    erasures: unionBy(older.erasures, newer.erasures, ({ userId }) => userId),
    places: [...older.places.filter(({ companyId }) => !companies.has(companyId)), ...newer.places],
    members: unionBy(newer.members, older.members, ({ userId }) => userId),
    sequences: furthest(older.sequences, newer.sequences),
  };
}

/** A damaged one counts as none. */
async function readEach<T>(folders: string[], name: string): Promise<T[]> {
  const found: T[] = [];
  for (const folder of folders) {
    try {
      found.push(JSON.parse(await readFile(join(folder, name), 'utf8')) as T);
    } catch (error) {
      if (!(error instanceof SyntaxError) && !['ENOENT', 'ENOTDIR'].includes(codeOf(error))) throw error;
    }
  }
  return found;
}

export const loadLedger = async (folders: string[]): Promise<Ledger | undefined> =>
  sortBy(await readEach<Ledger>(folders, FILE), ['writtenAt']).reduce<Ledger | undefined>(mergeLedgers, undefined);

export const loadNumbers = async (folders: string[]): Promise<Positions> =>
  (await readEach<Positions>(folders, NUMBERS_FILE)).reduce(furthest, {});

async function writeLedger(runtime: Runtime): Promise<void> {
  const { config } = runtime;
  const current = await readLedger(workOf(runtime));
  if (current.members.length === 0) return;
  await prepareBackupDir(config);
  const saved = await loadLedger(backupFolders(config));
  // Even after a clock that ran ahead, this one must count as newer than every copy of the last.
  if (saved && saved.writtenAt >= current.writtenAt)
    current.writtenAt = new Date(Date.parse(saved.writtenAt) + 1).toISOString();
  await replaceFile(join(config.backupDir, FILE), JSON.stringify(mergeLedgers(saved, current)));
}

async function writeNumbers(runtime: Runtime): Promise<void> {
  const { config } = runtime;
  await prepareBackupDir(config);
  const positions = furthest(await loadNumbers([config.backupDir]), await sequencePositions(workOf(runtime)));
  await replaceFile(join(config.backupDir, NUMBERS_FILE), JSON.stringify(positions));
}

type Write = (runtime: Runtime) => Promise<void>;
interface Writer {
  turn: Mutex;
  due: Map<Write, NodeJS.Timeout>;
}
const writers = new WeakMap<Runtime, Writer>();

function writerOf(runtime: Runtime): Writer {
  const writer = writers.get(runtime) ?? { turn: new Mutex(), due: new Map() };
  writers.set(runtime, writer);
  return writer;
}

function save(runtime: Runtime, write: Write): Promise<void> {
  const { turn, due } = writerOf(runtime);
  clearTimeout(due.get(write));
  due.delete(write);
  return turn.runExclusive(() => holdingLock(runtime.config.dataDir, 'ledger', () => write(runtime)));
}

/** The backup job tries again, and it is that job's failure that the admins hear of. */
const trySaving = (runtime: Runtime, write: Write): Promise<void> =>
  save(runtime, write).catch((error: unknown) =>
    logFailure(runtime.config, 'The ledger waits for the backup job', error),
  );

function saveSoon({ db, runtime }: Work, write: Write): void {
  db.afterCommit(() => {
    const { due } = writerOf(runtime);
    if (!due.has(write)) due.set(write, setTimeout(() => void trySaving(runtime, write), GATHER_MS).unref());
  });
}

/** Brings the ledger beside the backups up to the database. */
export const saveLedger = (runtime: Runtime): Promise<void> => save(runtime, writeLedger);
export const trySavingLedger = (runtime: Runtime): Promise<void> => trySaving(runtime, writeLedger);

/** Call when a member is erased, or loses any access. */
export const ledgerChanged = (work: Work): void => saveSoon(work, writeLedger);

/** Call when a number is given out that people will quote. */
export const numberTaken = (work: Work): void => saveSoon(work, writeNumbers);

/** Call before the database closes. */
export async function settleLedger(runtime: Runtime): Promise<void> {
  const { due, turn } = writerOf(runtime);
  for (const write of [...due.keys()]) await trySaving(runtime, write);
  await turn.waitForUnlock();
}
