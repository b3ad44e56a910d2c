import type { Member } from '@corporate-car/domain/members';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Scope, Work } from '../context';
import { idArray } from '../db/fragments';
import { REPLACED_SCHEMA, storedColumns } from './snapshots';

/** What a member may do, without a word about who they are. */
export interface Access extends Pick<Member, 'userId' | 'companyId' | 'role' | 'status'> {
  /** A few digits of a digest of the salted hash: they change with the password, and give nothing away. */
  passwordMark: string | null;
  vehicleIds: string[];
}

export interface Assignment {
  vehicleId: string;
  userId: string;
}

const replaced = raw(REPLACED_SCHEMA);
/** No password has this hash. */
const NO_PASSWORD = '!';

export const accessOfEveryone = ({ db }: Work): Promise<Access[]> =>
  db.rows(sql`
    SELECT id AS "userId", company_id AS "companyId", role, status,
      left(encode(sha256(convert_to(password_hash, 'UTF8')), 'hex'), 8) AS "passwordMark",
      ARRAY(SELECT vehicle_id FROM vehicle_drivers WHERE user_id = u.id) AS "vehicleIds"
    FROM users u`);

export const voidPassword = ({ db }: Work, userId: string): Promise<void> =>
  db.run(sql`UPDATE users SET password_hash = ${NO_PASSWORD} WHERE id = ${userId} AND status = 'active'`);

const membersOf = ({ company }: Scope): Sql => sql`(SELECT id FROM users WHERE company_id = ${company.id})`;

export async function endSignInsAndCodes(scope: Scope): Promise<void> {
  const { db, company } = scope;
  await db.run(sql`DELETE FROM sessions WHERE user_id IN ${membersOf(scope)}`);
  await db.run(sql`DELETE FROM access_codes WHERE user_id IS NULL OR user_id IN ${membersOf(scope)}`);
  await db.run(sql`UPDATE users SET calendar_hash = NULL WHERE company_id = ${company.id}`);
}

async function copyReplaced(work: Work, table: string, which: Sql): Promise<void> {
  const columns = await storedColumns(work, table);
  await work.db.run(sql`
    INSERT INTO ${raw(table)} (${columns}) SELECT ${columns} FROM ${replaced}.${raw(table)} WHERE ${which}
    ON CONFLICT DO NOTHING`);
}

/** Takes the members from the data that a restore replaces, with their sign-ins, codes and deletion requests. */
export async function carryOverMembers(scope: Scope): Promise<void> {
  const { db, company } = scope;
  const ours = sql`company_id = ${company.id}`;
  const columns = await storedColumns(scope, 'users');
  await endSignInsAndCodes(scope);
  await db.run(sql`DELETE FROM deletion_requests WHERE ${ours} AND user_id IN (SELECT id FROM ${replaced}.users)`);
  await db.run(sql`
    UPDATE users u SET (${columns}) = (SELECT ${columns} FROM ${replaced}.users WHERE id = u.id)
    WHERE ${ours} AND id IN (SELECT id FROM ${replaced}.users)`);
  await copyReplaced(scope, 'users', ours);
  for (const table of ['sessions', 'access_codes', 'deletion_requests'])
    await copyReplaced(scope, table, sql`user_id IN ${membersOf(scope)}`);
  await copyReplaced(scope, 'refresh_tokens', sql`session_id IN (SELECT id FROM sessions)`);
  // An open chat asks for what follows the last number that it saw.
  await db.run(sql`
    UPDATE threads t SET last_seq = later.last_seq FROM ${replaced}.threads later
    WHERE later.id = t.id AND t.company_id = ${company.id} AND later.last_seq > t.last_seq`);
}

/** What belongs to no company: the operator's setup codes, and why sign-ins ended. */
export async function carryOverUnowned(work: Work): Promise<void> {
  await work.db.run(sql`DELETE FROM access_codes WHERE user_id IS NULL`);
  await copyReplaced(work, 'access_codes', sql`purpose = 'setup'`);
  await copyReplaced(work, 'ended_tokens', sql`true`);
}

export const everyVehicleId = ({ db }: Work): Promise<string[]> => db.column(sql`SELECT id FROM vehicles`);

export const vehiclesInUse = ({ db, company }: Scope): Promise<string[]> =>
  db.column(sql`SELECT id FROM vehicles WHERE company_id = ${company.id} AND NOT archived`);

export const dropAssignments = ({ db }: Scope, pairs: Assignment[]): Promise<void> =>
  db.run(sql`
    DELETE FROM vehicle_drivers WHERE (vehicle_id, user_id) IN (
      SELECT * FROM json_to_recordset(${JSON.stringify(pairs)}) AS pair ("vehicleId" uuid, "userId" uuid))`);

export const companiesWithoutAdmin = ({ db }: Work): Promise<string[]> =>
  db.column(sql`
    SELECT id FROM companies c
    WHERE NOT EXISTS (SELECT FROM users WHERE company_id = c.id AND role = 'admin' AND status = 'active')`);

export const dropRequestsOpenedByAdmin = ({ db }: Scope, userIds: string[]): Promise<void> =>
  db.run(sql`
    DELETE FROM deletion_requests WHERE user_id = ANY (${idArray(userIds)}) AND opened_by_admin AND status = 'received'`);
