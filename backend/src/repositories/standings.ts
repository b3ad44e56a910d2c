import type { Document } from '@corporate-car/domain/documents';
import type { InputOf } from '@corporate-car/domain/endpoint';
import type { TermFacts } from '@corporate-car/domain/renewals';
import { CONCERNS, type ConcernCounts, type overviewEndpoint, type Standing } from '@corporate-car/domain/standings';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { among, anyOf, manyValues, matching } from '../db/fragments';
import { selectPage, type JsonPage } from '../db/pages';
import { chainColumns } from './documents';
import { membersMatching, vehiclesMatching } from './search';
import { visible } from './visibility';

/** What is worked out for a term, and kept on its row. */
export type TermOutcome = Pick<Document, 'id' | 'predecessorId' | 'watched'>;

export interface Owner extends Pick<Standing, 'ownerId' | 'ownerType'> {
  name: string;
  active: boolean;
  /** A vehicle, a driver, or a manager who has a vehicle: those whom the company's requirements bind. */
  onTheRoad: boolean;
  terms: (TermFacts & { stored: Omit<TermOutcome, 'id'> })[];
}

export interface StandingRow extends Omit<Standing, 'ownerName'>, ConcernCounts {
  companyId: string;
  name: string;
  rank: number;
  endsOn: string;
  staleOn: string;
}

/** Locks the owners' standings, and then reads what they are worked out from. */
export async function lockOwners({ db, company }: Scope, ids: string[]): Promise<Owner[]> {
  await db.run(sql`
    INSERT INTO standings (owner_id, company_id, stale_on)
    SELECT id, ${company.id}, '-infinity' FROM unnest(${ids}::uuid[]) id ORDER BY id
    ON CONFLICT (owner_id) DO UPDATE SET stale_on = '-infinity' WHERE false`);
  return db.rows(sql`
    SELECT owner.*, (
      SELECT coalesce(json_agg(term), '[]') FROM (
        SELECT d.id, d.type, d.title, d.number, d.valid_from AS "validFrom", d.expires_on AS "expiresOn", d.renews,
          d.retired_on AS "retiredOn", ${chainColumns},
          json_build_object('predecessorId', d.predecessor_id, 'watched', d.watched) AS stored
        FROM documents d WHERE d.owner_id = owner."ownerId") term) AS terms
    FROM (
      SELECT id AS "ownerId", 'vehicle' AS "ownerType", plate AS name, NOT archived AS active, true AS "onTheRoad"
      FROM vehicles WHERE id ${among(ids)}
      UNION ALL
      SELECT id, 'driver', display_name, status <> 'removed' AND role <> 'support',
        role = 'driver' OR (SELECT count(*) > 0 FROM vehicle_drivers WHERE user_id = users.id)
      FROM users WHERE id ${among(ids)}) owner`);
}

const FIGURES = ['stale_on', 'owner_type', 'name', 'state', 'rank', 'ends_on', 'cells', ...CONCERNS];

export async function saveStandings({ db }: Scope, rows: StandingRow[], goneIds: string[]): Promise<void> {
  if (goneIds.length > 0) await db.run(sql`DELETE FROM standings WHERE owner_id ${among(goneIds)}`);
  if (rows.length === 0) return;
  await db.run(sql`
    INSERT INTO ${manyValues('standings', rows)}
    ON CONFLICT (owner_id) DO UPDATE SET ${raw(FIGURES.map((name) => `${name} = excluded.${name}`).join())}`);
}

export async function saveTermOutcomes({ db }: Scope, outcomes: TermOutcome[]): Promise<void> {
  if (outcomes.length === 0) return;
  const byId = JSON.stringify(Object.fromEntries(outcomes.map(({ id, ...outcome }) => [id, outcome])));
  await db.run(sql`
    UPDATE documents SET (predecessor_id, watched) = (
      SELECT * FROM jsonb_to_record(${byId}::jsonb -> id::text) AS outcome ("predecessorId" uuid, watched boolean))
    WHERE id ${among(outcomes.map(({ id }) => id))}`);
}

export function staleOwners(scope: Scope | Context): Promise<string[]> {
  const whose = 'actor' in scope ? visible(scope, 'standings', 's') : sql`s.company_id = ${scope.company.id}`;
  return scope.db.column(
    sql`SELECT owner_id FROM standings s WHERE ${whose} AND stale_on <= ${scope.today} ORDER BY stale_on`,
  );
}

export const staleAmong = ({ db, today }: Scope, ids: string[]): Promise<string[]> =>
  db.column(sql`SELECT owner_id FROM standings WHERE owner_id ${among(ids)} AND stale_on <= ${today}`);

export const markAllStale = ({ db, company }: Scope): Promise<void> =>
  db.run(sql`UPDATE standings SET stale_on = '-infinity' WHERE company_id = ${company.id}`);

/** An owner ranks by their worst concern, so nobody with a given concern ranks after it. */
const rankedUpTo = (index: number): Sql => raw(`s.rank <= ${index}`);

export async function pageOfStandings(
  context: Context,
  query: InputOf<typeof overviewEndpoint>,
): Promise<JsonPage<Standing>> {
  const { concern, ownerType, ownerId, q } = query;
  const where = [
    visible(context, 'standings', 's'),
    ...matching('s', { ownerType, ownerId }),
    concern && sql`s.${raw(concern)} > 0 AND ${rankedUpTo(CONCERNS.indexOf(concern))}`,
    q && anyOf(await vehiclesMatching(context, q, 's.owner_id'), await membersMatching(context, q, 's.owner_id')),
  ];
  const columns = sql`s.owner_type AS "ownerType", s.owner_id AS "ownerId", s.name AS "ownerName", s.state, s.cells`;
  return selectPage(
    context.db,
    {
      columns,
      from: sql`standings s`,
      where,
      order: { 's.rank': 'bigint', 's.ends_on': 'date', 's.name': 'text', 's.owner_id': 'uuid' },
    },
    query,
  );
}

export function countConcerns(context: Context): Promise<ConcernCounts> {
  return context.db.one(sql`
    SELECT ${join(CONCERNS.map((concern) => raw(`coalesce(sum(s.${concern}), 0) AS ${concern}`)))}
    FROM standings s WHERE ${visible(context, 'standings', 's')} AND ${rankedUpTo(CONCERNS.length - 1)}`);
}
