import type { Company } from '@corporate-car/domain/companies';
import sql, { type Sql } from 'sql-template-tag';
import type { Actor, Work } from '../context';
import { values } from '../db/fragments';
import { companyColumns } from './companies';

export interface Identity {
  actor: Actor;
  company: Company;
}

function findIdentity({ db }: Work, sessionId: string | null, who: Sql): Promise<Identity | undefined> {
  return db.maybe(sql`
    SELECT row_to_json(actor) AS actor, row_to_json(company) AS company
    FROM users u JOIN companies c ON c.id = u.company_id,
      LATERAL (SELECT ${companyColumns}) company,
      LATERAL (
        SELECT u.id, u.company_id AS "companyId", u.role, u.email, u.display_name AS "displayName", u.phone,
          u.notif_prefs AS "notifPrefs", ${sessionId}::uuid AS "sessionId",
          ARRAY(SELECT vehicle_id FROM vehicle_drivers WHERE user_id = u.id) AS "vehicleIds") actor
    WHERE u.status = 'active' AND ${who}`);
}

export const identityBySession = (work: Work, id: string): Promise<Identity | undefined> =>
  findIdentity(work, id, sql`u.id = (SELECT user_id FROM sessions WHERE id = ${id})`);

export const identityByCalendar = (work: Work, hash: string): Promise<Identity | undefined> =>
  findIdentity(work, null, sql`u.calendar_hash = ${hash}`);

export function findCredentials(
  { db }: Work,
  email: string,
): Promise<{ id: string; passwordHash: string } | undefined> {
  return db.maybe(
    sql`SELECT id, password_hash AS "passwordHash" FROM users WHERE email = ${email} AND status = 'active' FOR SHARE`,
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

export function deleteSessionsOf({ db }: Work, userId: string, keep: string | null): Promise<void> {
  return db.run(sql`DELETE FROM sessions WHERE user_id = ${userId} AND id IS DISTINCT FROM ${keep}`);
}

export function insertRefreshToken(
  { db }: Work,
  token: { hash: string; sessionId: string; parentHash: string | null; expiresAt: Date },
): Promise<void> {
  return db.run(sql`INSERT INTO refresh_tokens ${values(token)}`);
}

export function lockSessionByToken(
  { db, now }: Work,
  hash: string,
): Promise<{ id: string; userId: string; replayed: boolean } | undefined> {
  return db.maybe(sql`
    SELECT s.id, s.user_id AS "userId",
      s.last_used_hash IS DISTINCT FROM t.hash AND s.last_used_hash IS DISTINCT FROM t.parent_hash AS replayed
    FROM refresh_tokens t JOIN sessions s ON s.id = t.session_id
    WHERE t.hash = ${hash} AND t.expires_at > ${now} FOR UPDATE OF s`);
}

export function markTokenUsed({ db }: Work, sessionId: string, hash: string): Promise<void> {
  return db.run(sql`UPDATE sessions SET last_used_hash = ${hash} WHERE id = ${sessionId}`);
}

export async function deleteExpiredSessions({ db, now }: Work): Promise<void> {
  await db.run(sql`DELETE FROM refresh_tokens WHERE expires_at <= ${now}`);
  await db.run(sql`DELETE FROM sessions s WHERE NOT EXISTS (SELECT FROM refresh_tokens WHERE session_id = s.id)`);
}
