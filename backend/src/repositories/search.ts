import { plateAsTyped, plateWithoutSpaces } from '@corporate-car/domain/vehicles';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Scope } from '../context';
import { among, type Condition } from '../db/fragments';

/** A text-search query for any entry that starts with exactly this text. */
const startingWith = (text: string): string => `'${text.replace(/['\\]/g, '$&$&')}':*`;

const FEW = 200;

/**
 * A few hits are looked up by id. With many, a page fills sooner by walking the list and testing each row.
 * The index takes longer the more it finds, so a sample is asked first. Ids are random, so the lowest make a fair one.
 */
async function matchingIn({ db, company }: Scope, table: string, query: Sql, column: string): Promise<Condition> {
  const ids = await db.value<string[] | null>(sql`
    WITH sample AS (SELECT search FROM ${raw(table)} WHERE company_id = ${company.id} ORDER BY id LIMIT 100),
      hits AS MATERIALIZED (SELECT id, company_id FROM ${raw(table)} WHERE search @@ ${query})
    SELECT CASE WHEN count(*) < 10 THEN ARRAY(SELECT id FROM hits WHERE company_id = ${company.id} LIMIT ${FEW + 1}) END
    FROM sample WHERE search @@ ${query}`);
  if (!ids || ids.length > FEW)
    return sql`(SELECT hit.search @@ ${query} FROM ${raw(table)} hit WHERE hit.id = ${raw(column)})`;
  return ids.length > 0 && sql`${raw(column)} ${among(ids)}`;
}

/** That `column` is a vehicle with exactly this plate or, failing that, with the text in its plate, make or model. */
export async function vehiclesMatching(scope: Scope, text: string, column: string): Promise<Condition> {
  const exact = await scope.db.column<string>(sql`
    SELECT id FROM vehicles WHERE company_id = ${scope.company.id} AND archived IN (false, true) AND plate = ${plateAsTyped(text)}`);
  if (exact.length > 0) return sql`${raw(column)} ${among(exact)}`;
  return matchingIn(
    scope,
    'vehicles',
    sql`(SELECT ${startingWith(plateWithoutSpaces(text) || text)}::tsquery || lower(${startingWith(text)})::tsquery)`,
    column,
  );
}

/** That `column` is a member with the text in their name, or at the start of their e-mail address. */
export const membersMatching = (scope: Scope, text: string, column: string): Promise<Condition> =>
  matchingIn(scope, 'users', sql`(SELECT lower(${startingWith(text)})::tsquery)`, column);
