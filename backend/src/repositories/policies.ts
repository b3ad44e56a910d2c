import type { InputOf } from '@corporate-car/domain/endpoint';
import { isManager } from '@corporate-car/domain/members';
import type { Policy, PolicyAck, PolicyDetail, policyEndpoints } from '@corporate-car/domain/policies';
import sql, { type Sql } from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { idArray, matching } from '../db/fragments';
import { selectPage, type JsonPage } from '../db/pages';
import { writesTo } from './records';
import { visible } from './visibility';

export const policies = writesTo<Partial<Omit<Policy, 'ackedAt' | 'version'>>>('policies', {
  version: true,
  createdAt: true,
});

const ackedAt = ({ actor }: Context): Sql =>
  sql`(SELECT iso(acked_at) FROM policy_acks WHERE policy_id = p.id AND user_id = ${actor.id})`;
const columns = (context: Context): Sql => sql`
  p.id, p.company_id AS "companyId", p.kind, p.title, p.body_md AS "bodyMd", p.requires_ack AS "requiresAck", p.status,
  iso(p.published_at) AS "publishedAt", ${ackedAt(context)} AS "ackedAt", p.version`;

export function pageOfPolicies(
  context: Context,
  query: InputOf<typeof policyEndpoints.list>,
): Promise<JsonPage<Policy>> {
  const where = [visible(context, 'policies', 'p'), ...matching('p', { status: query.status, kind: query.kind })];
  return selectPage(
    context.db,
    {
      columns: columns(context),
      from: sql`policies p`,
      where,
      order: { 'coalesce(p.published_at, p.created_at)': 'timestamptz', 'p.id': 'uuid' },
      descending: true,
    },
    query,
  );
}

export function findPolicy(context: Context, id: string): Promise<PolicyDetail | undefined> {
  const ackCount = isManager(context.actor.role)
    ? sql`(SELECT count(*) FROM policy_acks WHERE policy_id = p.id)`
    : sql`NULL`;
  return context.db.maybe(sql`
    SELECT ${columns(context)}, ${ackCount} AS "ackCount" FROM policies p
    WHERE p.id = ${id} AND p.company_id = ${context.company.id}`);
}

/** A policy is announced when it is published, and whenever it asks its readers again. */
export type Announcement = Pick<Policy, 'id' | 'status' | 'requiresAck'> & { announcements: number };

const announcement = sql`id, status, requires_ack AS "requiresAck", announcements`;

export const announcementsOf = ({ db }: Scope, ids: string[]): Promise<Announcement[]> =>
  db.rows(sql`SELECT ${announcement} FROM policies WHERE id = ANY (${idArray(ids)})`);

export const countAnnouncement = ({ db }: Scope, id: string): Promise<Announcement> =>
  db.one(sql`UPDATE policies SET announcements = announcements + 1 WHERE id = ${id} RETURNING ${announcement}`);

export const driversYetToAcknowledge = ({ db, company }: Scope, policyId: string): Promise<string[]> =>
  db.column(sql`
    SELECT u.id FROM users u WHERE u.company_id = ${company.id} AND u.status = 'active' AND u.role = 'driver'
      AND NOT EXISTS (SELECT FROM policy_acks WHERE policy_id = ${policyId} AND user_id = u.id)`);

/** Keeps each notice's first word, "New" or "Changed". Returns whose notices that changed. */
export const renameInNotices = ({ db }: Scope, refPath: string, name: string): Promise<string[]> =>
  db.column(sql`
    UPDATE notifications SET title = split_part(title, ' ', 1) || ' ' || ${name}::text
    WHERE ref_path = ${refPath} RETURNING user_id`);

export function countToAcknowledge(context: Context): Promise<number> {
  return context.db.value(sql`
    SELECT count(*) FROM policies p
    WHERE p.company_id = ${context.company.id} AND p.status = 'published' AND p.requires_ack AND ${ackedAt(context)} IS NULL`);
}

export function insertAck({ db, actor, now }: Context, policyId: string): Promise<void> {
  return db.run(
    sql`INSERT INTO policy_acks (policy_id, user_id, acked_at) VALUES (${policyId}, ${actor.id}, ${now}) ON CONFLICT DO NOTHING`,
  );
}

export const deleteAcks = ({ db }: Scope, policyId: string): Promise<void> =>
  db.run(sql`DELETE FROM policy_acks WHERE policy_id = ${policyId}`);

export function pageOfAcks(
  context: Context,
  query: InputOf<typeof policyEndpoints.acks>,
): Promise<JsonPage<PolicyAck>> {
  return selectPage(
    context.db,
    {
      columns: sql`${query.id}::uuid AS "policyId", u.id AS "userId", u.display_name AS "displayName", iso(a.acked_at) AS "ackedAt"`,
      from: sql`users u LEFT JOIN policy_acks a ON a.user_id = u.id AND a.policy_id = ${query.id}`,
      where: [
        visible(context, 'users', 'u'),
        query.acknowledged
          ? sql`a.user_id IS NOT NULL`
          : sql`a.user_id IS NULL AND u.role = 'driver' AND u.status = 'active'`,
      ],
      order: { 'lower(u.display_name)': 'text', 'u.id': 'uuid' },
    },
    query,
  );
}
