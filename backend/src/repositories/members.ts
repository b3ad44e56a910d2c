import type { User } from '@corporate-car/domain/accounts';
import type { InputOf } from '@corporate-car/domain/endpoint';
import type { Member, memberEndpoints } from '@corporate-car/domain/members';
import type { NotifPrefs } from '@corporate-car/domain/notifications';
import sql, { type Sql } from 'sql-template-tag';
import type { Context, Scope, Work } from '../context';
import { among, anyOf, assignments, matching, spelledOut, whether } from '../db/fragments';
import { selectPage, type JsonPage } from '../db/pages';
import { unexpired } from './clock';
import { writesTo } from './records';
import { membersMatching } from './search';
import { visible } from './visibility';

interface UserRow extends Pick<Member, 'role' | 'status' | 'email' | 'displayName'> {
  id: string;
  phone?: string | null;
  passwordHash?: string | null;
  calendarHash?: string | null;
  notifPrefs?: NotifPrefs;
}

type Profile = Pick<User, 'displayName' | 'phone' | 'notifPrefs'>;

export const users = writesTo<UserRow>('users', { createdAt: true });

const columnsAt = (work: Work): Sql => sql`
  u.id AS "userId", u.company_id AS "companyId", u.role, u.status, u.email, u.display_name AS "displayName", u.phone,
  (SELECT iso(expires_at) FROM access_codes WHERE user_id = u.id AND ${unexpired(work, 'expires_at')}) AS "codeExpiresAt"`;
const assignable = sql`u.status <> 'removed' AND u.role <> 'support'`;

export async function pageOfMembers(
  context: Context,
  query: InputOf<typeof memberEndpoints.list>,
): Promise<JsonPage<Member>> {
  const { role, status, q } = query;
  const where = [
    visible(context, 'users', 'u'),
    ...matching('u', { role }),
    status && sql`u.status = ${spelledOut(status)}`,
    whether(query.assignable, assignable),
    whether(query.erased, sql`u.email IS NULL`),
    q && anyOf(await membersMatching(context, q, 'u.id')),
  ];
  return selectPage(
    context.db,
    {
      columns: columnsAt(context),
      from: sql`users u`,
      where,
      order: { 'lower(u.display_name)': 'text', 'u.id': 'uuid' },
    },
    query,
  );
}

export function findMember(scope: Scope, id: string): Promise<Member | undefined> {
  const { db, company } = scope;
  return db.maybe(sql`SELECT ${columnsAt(scope)} FROM users u WHERE u.id = ${id} AND u.company_id = ${company.id}`);
}

/** Changes only the given switches, so that two changes at once both hold. Returns the profile as it then is. */
export function changeProfile(
  { db, actor }: Context,
  { notifPrefs = {}, ...others }: Partial<Profile>,
): Promise<Profile> {
  return db.one(sql`
    UPDATE users SET ${assignments({ ...others, notifPrefs: sql`notif_prefs || ${JSON.stringify(notifPrefs)}::jsonb` })}
    WHERE id = ${actor.id} RETURNING display_name AS "displayName", phone, notif_prefs AS "notifPrefs"`);
}

/** Looks across companies, since an address has one account on the whole server. */
export function accountsByEmail(work: Work, emails: string[]): Promise<Member[]> {
  return work.db.rows(sql`SELECT ${columnsAt(work)} FROM users u WHERE u.email ${among(emails)} FOR SHARE`);
}

/** Those who can hold a vehicle, a licence or a fine. None of them can be removed before the commit. */
export function assignableAmong({ db, company }: Scope, ids: string[]): Promise<string[]> {
  return db.column(
    sql`SELECT u.id FROM users u WHERE u.id ${among(ids)} AND u.company_id = ${company.id} AND ${assignable} FOR SHARE`,
  );
}

export const lastAdmin = sql`
  u.role = 'admin' AND u.status = 'active' AND NOT EXISTS (
    SELECT FROM users other
    WHERE other.company_id = u.company_id AND other.role = 'admin' AND other.status = 'active' AND other.id <> u.id)`;

export function isLastAdmin({ db, company }: Scope, id: string): Promise<boolean> {
  return db.value(sql`SELECT ${lastAdmin} FROM users u WHERE u.id = ${id} AND u.company_id = ${company.id}`);
}

export function managersToCall({ db, company, actor }: Context): Promise<{ displayName: string; phone: string }[]> {
  return db.rows(sql`
    SELECT display_name AS "displayName", phone FROM users
    WHERE company_id = ${company.id} AND status = 'active' AND role IN ('manager', 'admin')
      AND phone IS NOT NULL AND id <> ${actor.id}
    ORDER BY role DESC, display_name LIMIT 5`);
}

export function hasCalendarFeed({ db, actor }: Context): Promise<boolean> {
  return db.value(sql`SELECT calendar_hash IS NOT NULL FROM users WHERE id = ${actor.id}`);
}
