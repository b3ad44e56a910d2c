import { DAY_MS } from '@corporate-car/domain/dates';
import sql from 'sql-template-tag';
import { latestNow, trustedNow } from '../clock';
import type { Work } from '../context';
import { values } from '../db/fragments';

const KEPT_MS = 30 * DAY_MS;

export interface AttemptRow {
  keyHash: string;
  userId: string | null;
  requestHash: string;
}

/** Fails the transaction if the key is taken, after waiting for a write that is still under way with it. */
export const insertAttempt = (work: Work, { keyHash, userId, requestHash }: AttemptRow): Promise<void> =>
  work.db.run(sql`INSERT INTO attempts ${values({ keyHash, userId, requestHash, createdAt: latestNow(work) })}`);

export const saveOutcome = ({ db }: Work, keyHash: string, outcome: object): Promise<void> =>
  db.run(sql`UPDATE attempts SET outcome = ${JSON.stringify(outcome)} WHERE key_hash = ${keyHash}`);

export const findAttempt = <Outcome>(
  { db }: Work,
  keyHash: string,
): Promise<{ requestHash: string; outcome: Outcome } | undefined> =>
  db.maybe(sql`SELECT request_hash AS "requestHash", outcome FROM attempts WHERE key_hash = ${keyHash}`);

export const deleteOldAttempts = (work: Work): Promise<void> =>
  work.db.run(sql`DELETE FROM attempts WHERE created_at < ${new Date(trustedNow(work).getTime() - KEPT_MS)}`);

const tallyKey = (keyHash: string): string => `tally:${keyHash}`;

/** There is one once a write in steps has taken its first. */
export const findTally = (work: Work, keyHash: string): Promise<{ requestHash: string } | undefined> =>
  findAttempt(work, tallyKey(keyHash));

/** Adds to the count of records that a write in steps has changed so far, in all its runs. It has a row of its own. */
export const addToTally = (
  work: Work,
  { keyHash, userId, requestHash }: AttemptRow,
  count: number,
): Promise<{ requestHash: string; tally: number }> =>
  work.db.one(sql`
    INSERT INTO attempts ${values({ keyHash: tallyKey(keyHash), userId, requestHash, outcome: String(count), createdAt: latestNow(work) })}
    ON CONFLICT (key_hash) DO UPDATE SET outcome = to_jsonb(attempts.outcome::int + excluded.outcome::int)
    RETURNING request_hash AS "requestHash", outcome AS tally`);
