import {
  DELETION_DEADLINE_DAYS,
  type DeletionRequest,
  type deletionRequestEndpoints,
} from '@corporate-car/domain/deletionRequests';
import type { InputOf } from '@corporate-car/domain/endpoint';
import sql from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { matching } from '../db/fragments';
import { selectPage, type JsonPage } from '../db/pages';
import { lastAdmin } from './members';
import { visible } from './visibility';

const from = sql`deletion_requests d JOIN users u ON u.id = d.user_id`;
const columns = sql`
  d.id, d.user_id AS "userId", u.display_name AS "userName", iso(d.requested_at) AS "requestedAt",
  iso(d.requested_at + make_interval(days => ${DELETION_DEADLINE_DAYS})) AS "dueAt", d.status, ${lastAdmin} AS "needsSuccessor"`;

export function pageOfDeletionRequests(
  context: Context,
  query: InputOf<typeof deletionRequestEndpoints.list>,
): Promise<JsonPage<DeletionRequest>> {
  const where = [
    visible(context, 'deletion_requests', 'd'),
    ...matching('d', { status: query.status, userId: query.userId }),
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
export function insertDeletionRequest({ db, company, actor, now }: Context, id: string): Promise<string> {
  return db.value(sql`
    INSERT INTO deletion_requests AS d (id, company_id, user_id, requested_at) VALUES (${id}, ${company.id}, ${actor.id}, ${now})
    ON CONFLICT (user_id) DO UPDATE SET status = d.status RETURNING id`);
}

export function openRequestsBefore({ db, company }: Scope, moment: Date): Promise<DeletionRequest[]> {
  return db.rows(
    sql`SELECT ${columns} FROM ${from} WHERE d.company_id = ${company.id} AND d.status = 'received' AND d.requested_at <= ${moment} ORDER BY d.requested_at`,
  );
}

export async function recordErasure({ db, company }: Scope, userId: string, requestedAt: string): Promise<void> {
  await db.run(sql`
    INSERT INTO deletion_requests (company_id, user_id, requested_at, status) VALUES (${company.id}, ${userId}, ${requestedAt}, 'done')
    ON CONFLICT (user_id) DO UPDATE SET status = 'done'`);
  await db.run(sql`INSERT INTO erasures VALUES (${userId}, ${requestedAt}) ON CONFLICT DO NOTHING`);
}
