import {
  DELETION_DEADLINE_DAYS,
  type DeletionRequest,
  type deletionRequestEndpoints,
} from '@corporate-car/domain/deletionRequests';
import type { InputOf } from '@corporate-car/domain/endpoint';
import sql from 'sql-template-tag';
import { latestNow } from '../clock';
import type { Context, Scope, Work } from '../context';
import { manyValues, matching, whether } from '../db/fragments';
import { selectPage, type JsonPage } from '../db/pages';
import { lastAdmin } from './members';
import { visible } from './visibility';

const from = sql`deletion_requests d JOIN users u ON u.id = d.user_id`;
const needsReview = sql`EXISTS (
  SELECT FROM name_places WHERE company_id = d.company_id AND user_id = d.user_id AND outcome = 'waiting')`;
const columns = sql`
  d.id, d.user_id AS "userId", u.display_name AS "userName", iso(d.requested_at) AS "requestedAt",
  iso(d.requested_at + make_interval(days => ${DELETION_DEADLINE_DAYS})) AS "dueAt", d.status, ${lastAdmin} AS "needsSuccessor",
  ${needsReview} AS "needsReview"`;

export function pageOfDeletionRequests(
  context: Context,
  query: InputOf<typeof deletionRequestEndpoints.list>,
): Promise<JsonPage<DeletionRequest>> {
  const where = [
    visible(context, 'deletion_requests', 'd'),
    ...matching('d', { status: query.status, userId: query.userId }),
    whether(query.review, needsReview),
  ];
  return selectPage(
    context.db,
    { columns, from, where, order: { 'd.requested_at': 'timestamptz', 'd.id': 'uuid' }, descending: true },
    query,
  );
}

export function findDeletionRequest({ db, company }: Scope, id: string): Promise<DeletionRequest | undefined> {
  return db.maybe(sql`SELECT ${columns} FROM ${from} WHERE d.id = ${id} AND d.company_id = ${company.id}`);
}

/** Returns `id`, or that of the member's earlier request. */
export function insertDeletionRequest(context: Context, id: string, userId: string): Promise<string> {
  const { db, company, actor } = context;
  return db.value(sql`
    INSERT INTO deletion_requests AS d (id, company_id, user_id, requested_at, opened_by_admin)
    VALUES (${id}, ${company.id}, ${userId}, ${latestNow(context)}, ${userId !== actor.id})
    ON CONFLICT (user_id) DO UPDATE SET status = d.status RETURNING id`);
}

/** Returns whether there was an open one. A request that the member made themselves stands. */
export async function dropRequestOpenedByAdmin({ db }: Scope, userId: string): Promise<boolean> {
  const dropped = await db.rows(
    sql`DELETE FROM deletion_requests WHERE user_id = ${userId} AND opened_by_admin AND status = 'received' RETURNING id`,
  );
  return dropped.length > 0;
}

export function openRequestsBefore({ db, company }: Scope, moment: Date): Promise<DeletionRequest[]> {
  return db.rows(
    sql`SELECT ${columns} FROM ${from} WHERE d.company_id = ${company.id} AND d.status = 'received' AND d.requested_at <= ${moment} ORDER BY d.requested_at`,
  );
}

export interface Erasure {
  userId: string;
  requestedAt: string;
}

/** Of every company, oldest first. */
export const allErasures = ({ db }: Work): Promise<Erasure[]> =>
  db.rows(
    sql`SELECT user_id AS "userId", iso(requested_at) AS "requestedAt" FROM erasures ORDER BY requested_at, user_id`,
  );

export async function insertErasures({ db }: Work, erasures: Erasure[]): Promise<void> {
  if (erasures.length > 0) await db.run(sql`INSERT INTO ${manyValues('erasures', erasures)} ON CONFLICT DO NOTHING`);
}

export async function recordErasure(scope: Scope, { userId, requestedAt }: Erasure): Promise<void> {
  await scope.db.run(sql`
    INSERT INTO deletion_requests (company_id, user_id, requested_at, status)
    VALUES (${scope.company.id}, ${userId}, ${requestedAt}, 'done') ON CONFLICT (user_id) DO UPDATE SET status = 'done'`);
  await insertErasures(scope, [{ userId, requestedAt }]);
}
