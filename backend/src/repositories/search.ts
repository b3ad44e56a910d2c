import { plateAsTyped, plateWithoutSpaces } from '@corporate-car/domain/vehicles';
import sql from 'sql-template-tag';
import type { Scope } from '../context';

/** A text-search query for any entry that starts with exactly this text. */
const startingWith = (text: string): string => `'${text.replace(/['\\]/g, '$&$&')}':*`;

/** The vehicles with exactly that plate or, failing that, with the text in their plate, make or model. */
export async function vehiclesMatching({ db, company }: Scope, text: string): Promise<string[]> {
  const hits = await db.rows<{ id: string; exact: boolean }>(sql`
    WITH hits AS MATERIALIZED (
      SELECT id, company_id, plate FROM vehicles
      WHERE search @@ (SELECT ${startingWith(plateWithoutSpaces(text) || text)}::tsquery || lower(${startingWith(text)})::tsquery))
    SELECT id, plate = ${plateAsTyped(text)} AS exact FROM hits WHERE company_id = ${company.id}`);
  const exact = hits.filter((hit) => hit.exact);
  return (exact.length > 0 ? exact : hits).map((hit) => hit.id);
}

/** The members with the text in their name, or at the start of their e-mail address. */
export function membersMatching({ db, company }: Scope, text: string): Promise<string[]> {
  return db.column(sql`
    WITH hits AS MATERIALIZED (
      SELECT id, company_id FROM users WHERE search @@ (SELECT lower(${startingWith(text)})::tsquery))
    SELECT id FROM hits WHERE company_id = ${company.id}`);
}
