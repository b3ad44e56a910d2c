import sql from 'sql-template-tag';
import type { Scope, Work } from '../context';
import { manyValues } from '../db/fragments';
import type { TextKey } from './narratives';

/** Where words stand in a text, without the words. */
export interface Place extends TextKey {
  id: string;
  start: number;
  length: number;
  /** One byte of their digest: enough to notice that the text was edited, and too little to give them away. */
  checkByte: number;
  suggested: boolean;
}

export interface NamePlace extends Place {
  companyId: string;
  userId: string;
  outcome: 'waiting' | 'struck' | 'kept';
}

const columns = sql`
  id, company_id AS "companyId", user_id AS "userId", narrative, record_id AS "recordId", entry, start, length,
  check_byte AS "checkByte", suggested, outcome`;

/** Of every company, in the order in which they were decided. */
export const allPlaces = ({ db }: Work): Promise<NamePlace[]> =>
  db.rows(sql`SELECT ${columns} FROM name_places ORDER BY seq`);

export const waitingPlaces = ({ db, company }: Scope, userId: string): Promise<NamePlace[]> =>
  db.rows(sql`
    SELECT ${columns} FROM name_places
    WHERE company_id = ${company.id} AND user_id = ${userId} AND outcome = 'waiting' ORDER BY seq`);

export const forgetWaitingPlaces = ({ db, company }: Scope, userId: string): Promise<void> =>
  db.run(sql`DELETE FROM name_places WHERE company_id = ${company.id} AND user_id = ${userId} AND outcome = 'waiting'`);

/** A place that is there already moves to the end of the order. */
export async function savePlaces({ db }: Work, places: NamePlace[]): Promise<void> {
  if (places.length === 0) return;
  await db.run(sql`
    INSERT INTO ${manyValues('name_places', places)}
    ON CONFLICT (id) DO UPDATE SET seq = excluded.seq, start = excluded.start, length = excluded.length,
      check_byte = excluded.check_byte, outcome = excluded.outcome`);
}
