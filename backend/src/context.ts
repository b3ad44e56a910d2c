import type { KeyObject } from 'node:crypto';
import type { User } from '@corporate-car/domain/accounts';
import type { Company } from '@corporate-car/domain/companies';
import { dayIn } from '@corporate-car/domain/dates';
import type { Semaphore } from 'async-mutex';
import type { Trouble } from '@corporate-car/domain/health';
import type { ClockState } from './clock';
import type { Config } from './config/config';
import type { Bus } from './db/bus';
import type { Database, Db } from './db/database';
import type { AttemptRow } from './repositories/attempts';
import type { Addressee } from './repositories/notices';
import { holdSession } from './repositories/sessions';

/** What one server process holds. */
export interface Runtime {
  config: Config;
  database: Database;
  bus: Bus;
  signingKey: KeyObject;
  /** Of the certificate in use, if the server speaks TLS itself. */
  certificateExpiresAt?: Date;
  /** As the watch job last left it. */
  clockState?: ClockState;
  troubles: Trouble[];
  /** When each began. */
  jobsUnderWay: Map<string, Date>;
  /** Long work takes turns here, through `services/shared/steps.ts`. */
  lane: Semaphore;
}

/** A write that came with an Idempotency-Key. */
export interface Attempt extends AttemptRow {
  outcomeOf: (answer: unknown) => object;
}

/** One piece of work, at one moment. Inside a transaction, `db` is that transaction. */
export interface Work {
  runtime: Runtime;
  db: Db;
  now: Date;
  attempt?: Attempt;
  /** Gathers whom a write's notices were meant for, so that its answer can say who was told. */
  addressees?: Map<string, Addressee>;
}

/** Work within one company. */
export interface Scope extends Work {
  company: Company;
  today: string;
}

export interface Actor extends User {
  sessionId: string | null;
  vehicleIds: string[];
}

/** Work on behalf of a signed-in member. */
export interface Context extends Scope {
  actor: Actor;
  /** The server's address as this member knows it, for links. */
  origin: string;
}

export const workOf = (runtime: Runtime): Work => ({ runtime, db: runtime.database.db, now: runtime.config.clock() });

export const scopeOf = (work: Work, company: Company): Scope => ({
  ...work,
  company,
  today: dayIn(work.now, company.timeZone),
});

/** One transaction. On a member's behalf, it fails with 401 if they have lost their sign-in or role meanwhile. */
export function atomically<W extends Work & { actor?: Actor }, T>(work: W, run: (work: W) => Promise<T>): Promise<T> {
  if (work.db.inTransaction) return run(work);
  return work.db.transaction(async (db) => {
    if (work.actor?.sessionId) await holdSession(db, work.actor.sessionId, work.actor.role);
    return run({ ...work, db });
  });
}
