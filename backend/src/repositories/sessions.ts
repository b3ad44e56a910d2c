import type { Company } from '@corporate-car/domain/companies';
import DataLoader from 'dataloader';
import sql, { type Sql } from 'sql-template-tag';
import { trustedNow } from '../clock';
import type { Actor, Work } from '../context';
import type { Db } from '../db/database';
import { allOf, idArray, matching, values } from '../db/fragments';
import { unexpired } from './clock';
import { companyColumns } from './companies';

export interface Identity {
  actor: Actor;
  company: Company;
}

const replayed = sql`(s.last_used_hash IS DISTINCT FROM t.hash AND s.last_used_hash IS DISTINCT FROM t.parent_hash)`;

/** `through` has a `user_id` and the `id` of their session, if any. */
function findIdentities(db: Db, through: Sql): Promise<Identity[]> {
  return db.rows(sql`
    SELECT row_to_json(actor) AS actor, row_to_json(company) AS company
    FROM (${through}) s JOIN users u ON u.id = s.user_id JOIN companies c ON c.id = u.company_id,
      LATERAL (SELECT ${companyColumns}) company,
      LATERAL (
        SELECT u.id, u.company_id AS "companyId", u.role, u.email, u.display_name AS "displayName", u.phone,
          u.notif_prefs AS "notifPrefs", s.id AS "sessionId",
          ARRAY(SELECT vehicle_id FROM vehicle_drivers WHERE user_id = u.id) AS "vehicleIds") actor
    WHERE u.status = 'active'`);
}

async function identitiesBySession(db: Db, ids: readonly string[]): Promise<(Identity | undefined)[]> {
  const identities = await findIdentities(db, sql`SELECT * FROM sessions WHERE id = ANY (${idArray(ids)})`);
  return ids.map((id) => identities.find(({ actor }) => actor.sessionId === id));
}

const loaders = new WeakMap<Db, DataLoader<string, Identity | undefined>>();

/** Requests that arrive together share one query. Nothing is cached, so a removal counts at once on every server. */
export function identityBySession({ db }: Work, id: string): Promise<Identity | undefined> {
  const loader =
    loaders.get(db) ??
    new DataLoader((ids) => identitiesBySession(db, ids), {
      cache: false,
      maxBatchSize: 100,
      batchScheduleFn: setImmediate,
    });
  loaders.set(db, loader);
  return loader.load(id);
}

export async function identityByCalendar({ db }: Work, hash: string): Promise<Identity | undefined> {
  return (
    await findIdentities(db, sql`SELECT NULL::uuid AS id, id AS user_id FROM users WHERE calendar_hash = ${hash}`)
  )[0];
}

export const holdSession = (db: Db, id: string, role: Actor['role']): Promise<void> =>
  db.run(sql`SELECT hold_session(${id}, ${role})`);

export type Account = { email: string } | { id: string };

export function findCredentials(
  { db }: Work,
  account: Account,
): Promise<{ id: string; passwordHash: string } | undefined> {
  return db.maybe(
    sql`SELECT id, password_hash AS "passwordHash" FROM users u WHERE ${allOf(...matching('u', account))} AND status = 'active' FOR SHARE`,
  );
}

/** Gives a member a password, which makes a pending one active. */
export function setCredentials(
  { db }: Work,
  userId: string,
  passwordHash: string,
  displayName?: string,
): Promise<void> {
  return db.run(sql`
    UPDATE users SET status = 'active', password_hash = ${passwordHash}, display_name = coalesce(${displayName}, display_name)
    WHERE id = ${userId} AND status <> 'removed'`);
}

export const insertSession = ({ db }: Work, id: string, userId: string): Promise<void> =>
  db.run(sql`INSERT INTO sessions ${values({ id, userId })}`);

export const deleteSession = ({ db }: Work, id: string): Promise<void> =>
  db.run(sql`DELETE FROM sessions WHERE id = ${id}`);

export type EndCause = 'removed' | 'erased' | 'new_password' | 'replayed';

/** Ends sign-ins against their devices' will, and keeps the cause for each token that a device may hold. */
export async function revokeSessions(
  { db }: Work,
  which: { id: string } | { userId: string; except?: string | null },
  cause: EndCause,
): Promise<void> {
  const chosen =
    'id' in which
      ? sql`s.id = ${which.id}`
      : sql`s.user_id = ${which.userId} AND s.id IS DISTINCT FROM ${which.except}`;
  await db.run(sql`
    INSERT INTO ended_tokens (hash, cause, expires_at)
    SELECT t.hash, ${cause}, t.expires_at FROM sessions s JOIN refresh_tokens t ON t.session_id = s.id
    WHERE ${chosen} AND NOT ${replayed} ON CONFLICT DO NOTHING`);
  await db.run(sql`DELETE FROM sessions s WHERE ${chosen}`);
}

export async function causeOfEnd({ db }: Work, hash: string): Promise<EndCause | undefined> {
  return (await db.column<EndCause>(sql`SELECT cause FROM ended_tokens WHERE hash = ${hash}`))[0];
}

export function insertRefreshToken(
  { db }: Work,
  token: { hash: string; sessionId: string; parentHash: string | null; expiresAt: Date },
): Promise<void> {
  return db.run(sql`INSERT INTO refresh_tokens ${values(token)}`);
}

export function lockSessionByToken(
  work: Work,
  hash: string,
): Promise<{ id: string; userId: string; replayed: boolean } | undefined> {
  return work.db.maybe(sql`
    SELECT s.id, s.user_id AS "userId", ${replayed} AS replayed
    FROM refresh_tokens t JOIN sessions s ON s.id = t.session_id
    WHERE t.hash = ${hash} AND ${unexpired(work, 't.expires_at')} FOR NO KEY UPDATE OF s`);
}

export function markTokenUsed({ db }: Work, sessionId: string, hash: string): Promise<void> {
  return db.run(sql`UPDATE sessions SET last_used_hash = ${hash} WHERE id = ${sessionId}`);
}

export async function deleteExpiredSessions(work: Work): Promise<void> {
  const [{ db }, now] = [work, trustedNow(work)];
  await db.run(sql`DELETE FROM ended_tokens WHERE expires_at <= ${now}`);
  await db.run(sql`DELETE FROM refresh_tokens WHERE expires_at <= ${now}`);
  await db.run(sql`DELETE FROM sessions s WHERE NOT EXISTS (SELECT FROM refresh_tokens WHERE session_id = s.id)`);
}
