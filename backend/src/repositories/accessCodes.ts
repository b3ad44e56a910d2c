import sql from 'sql-template-tag';
import type { Work } from '../context';
import { among, manyValues } from '../db/fragments';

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
  { db, now }: Work,
  hash: string,
  purposes: CodePurpose[],
): Promise<{ userId: string | null } | undefined> {
  return db.maybe(sql`
    DELETE FROM access_codes WHERE hash = ${hash} AND purpose ${among(purposes)} AND expires_at > ${now}
    RETURNING user_id AS "userId"`);
}

export const deleteCodeOf = ({ db }: Work, userId: string): Promise<void> =>
  db.run(sql`DELETE FROM access_codes WHERE user_id = ${userId}`);

export const deleteFirstSetupCodes = ({ db }: Work): Promise<void> =>
  db.run(sql`DELETE FROM access_codes WHERE purpose = 'first_setup'`);
