import type { KeyObject } from 'node:crypto';
import type { User } from '@corporate-car/domain/accounts';
import type { Company } from '@corporate-car/domain/companies';
import { dayIn } from '@corporate-car/domain/dates';
import type { Config } from './config/config';
import type { Bus } from './db/bus';
import type { Database, Db } from './db/database';

/** What one server process holds. */
export interface Runtime {
  config: Config;
  database: Database;
  bus: Bus;
  signingKey: KeyObject;
}

/** One piece of work, at one moment. Inside a transaction, `db` is that transaction. */
export interface Work {
  runtime: Runtime;
  db: Db;
  now: Date;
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

export function atomically<W extends Work, T>(work: W, run: (work: W) => Promise<T>): Promise<T> {
  return work.db.transaction((db) => run({ ...work, db }));
}
