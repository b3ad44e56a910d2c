import sql from 'sql-template-tag';
import type { Work } from '../context';
import { among, manyValues } from '../db/fragments';
import { unexpired } from './clock';

export type CodePurpose = 'first_setup' | 'setup' | 'invite' | 'reset';

export function insertCodes(
  { db }: Work,
  codes: { hash: string; purpose: CodePurpose; userId: string | null; expiresAt: string }[],
): Promise<void> {
  return db.run(sql`
    INSERT INTO ${manyValues('access_codes', codes)}
    ON CONFLICT (user_id) DO UPDATE SET hash = excluded.hash, purpose = excluded.purpose, expires_at = excluded.expires_at`);
}

export function takeCode(
  work: Work,
  hash: string,
  purposes: CodePurpose[],
): Promise<{ userId: string | null } | undefined> {
  return work.db.maybe(sql`
    DELETE FROM access_codes WHERE hash = ${hash} AND purpose ${among(purposes)} AND ${unexpired(work, 'expires_at')}
    RETURNING user_id AS "userId"`);
}

export const deleteCodeOf = ({ db }: Work, userId: string): Promise<void> =>
  db.run(sql`DELETE FROM access_codes WHERE user_id = ${userId}`);

export const deleteFirstSetupCodes = ({ db }: Work): Promise<void> =>
  db.run(sql`DELETE FROM access_codes WHERE purpose = 'first_setup'`);
