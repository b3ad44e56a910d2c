import { stat } from 'node:fs/promises';
import { DAY_MS, HOUR_MS } from '@corporate-car/domain/dates';
import type { Trouble } from '@corporate-car/domain/health';
import { ADMINS } from '@corporate-car/domain/members';
import { compact, isEqual } from 'es-toolkit';
import { clockOf, steadyTime } from '../../clock';
import { scopeOf, type Work } from '../../context';
import { freeSpace } from '../../disk/space';
import { allCompanies } from '../../repositories/companies';
import { jobRuns, type JobRun } from '../../repositories/jobRuns';
import { newestBackupAt } from '../backups/shelf';
import { changed } from '../shared/live';

const LOW_DISK_BYTES = 2 ** 30;
const FREE_SPACE_STEP = 10 * 2 ** 20;
const OLD_BACKUP_MS = 2 * DAY_MS;
const STUCK_MS = 3 * HOUR_MS;
const CERTIFICATE_NOTICE_MS = 14 * DAY_MS;

const iso = (at: number | Date): string => new Date(at).toISOString();

async function lowDisk({ runtime, now }: Work, kind: Trouble['kind'], folder: string): Promise<Trouble | undefined> {
  const free = await freeSpace(folder);
  if (free >= LOW_DISK_BYTES) return undefined;
  const since = runtime.troubles.find((trouble) => trouble.kind === kind)?.since ?? iso(now);
  // Rounded, or every write would send the admins' apps to fetch Home again.
  return { kind, since, freeBytes: free - (free % FREE_SPACE_STEP) };
}

async function lowBackupDisk(work: Work): Promise<Trouble | undefined> {
  const { dataDir, backupDir } = work.runtime.config;
  const [data, backups] = await Promise.all([stat(dataDir), stat(backupDir)]);
  return data.dev === backups.dev ? undefined : lowDisk(work, 'backup_disk_low', backupDir);
}

function backupTrouble({ runtime, now }: Work, run?: JobRun, newest?: Date): Trouble | undefined {
  const lastBackupOn = newest && iso(newest).slice(0, 10);
  if (run?.failingSince)
    return { kind: 'backup_failed', since: run.failingSince, cause: run.cause ?? undefined, lastBackupOn };
  // After a downtime the newest is old only until the one under way is done.
  if (!newest || runtime.jobsUnderWay.has('backup')) return undefined;
  const oldFrom = newest.getTime() + OLD_BACKUP_MS;
  return oldFrom < now.getTime() ? { kind: 'backup_old', since: iso(oldFrom), lastBackupOn } : undefined;
}

const failingJobs = (runs: JobRun[]): Trouble[] =>
  runs.flatMap(({ name, failingSince, cause }) =>
    failingSince && name !== 'backup'
      ? { kind: 'job_failing', since: failingSince, job: name, cause: cause ?? undefined }
      : [],
  );

const stuckJobs = ({ runtime, now }: Work): Trouble[] =>
  [...runtime.jobsUnderWay]
    .filter(([, startedAt]) => now.getTime() - startedAt.getTime() > STUCK_MS)
    .map(([job, startedAt]) => ({ kind: 'job_stuck', since: iso(startedAt), job }));

function certificateTrouble({ runtime: { certificateExpiresAt: expiry }, now }: Work): Trouble | undefined {
  if (!expiry) return undefined;
  const expiresAt = iso(expiry);
  if (expiry <= now) return { kind: 'certificate_expired', since: expiresAt, expiresAt };
  const from = expiry.getTime() - CERTIFICATE_NOTICE_MS;
  return from <= now.getTime() ? { kind: 'certificate_expiring', since: iso(from), expiresAt } : undefined;
}

function clockTrouble(work: Work): Trouble | undefined {
  const clock = clockOf(work);
  if (clock.doubtedSince === null) return undefined;
  const jumpedFrom = iso(steadyTime({ ...clock, seenAt: clock.doubtedSince }));
  return { kind: 'clock_jumped', since: iso(clock.doubtedSince), jumpedFrom };
}

/** A backup folder that cannot be read fails the backup job, which says why. It must not hide the other troubles. */
const unlessUnreadable = <T>(reading: Promise<T>): Promise<T | undefined> => reading.catch(() => undefined);

/** Keeps this server's troubles in memory, so that Home reads them for nothing, and tells the admins of a change. */
export async function reviewTroubles(work: Work): Promise<void> {
  const { runtime } = work;
  const runs = await jobRuns(work);
  const backupRun = runs.find(({ name }) => name === 'backup');
  const troubles = compact([
    clockTrouble(work),
    await lowDisk(work, 'disk_low', runtime.config.dataDir),
    certificateTrouble(work),
    backupTrouble(work, backupRun, await unlessUnreadable(newestBackupAt(work))),
    await unlessUnreadable(lowBackupDisk(work)),
    ...failingJobs(runs),
    ...stuckJobs(work),
  ]);
  if (isEqual(troubles, runtime.troubles)) return;
  runtime.troubles = troubles;
  for (const company of await allCompanies(work)) changed(scopeOf(work, company), 'health', { roles: ADMINS });
}
