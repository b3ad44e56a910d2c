import type { DocumentDetail } from '@corporate-car/domain/documents';
import type { InputOf } from '@corporate-car/domain/endpoint';
import type { Notification, notificationEndpoints } from '@corporate-car/domain/notifications';
import sql, { raw, type Sql } from 'sql-template-tag';
import { latestNow } from '../clock';
import type { Context, Scope } from '../context';
import { allOf, matching, whether, type Condition } from '../db/fragments';
import { after, selectPage, type JsonPage } from '../db/pages';
import { MISTIMED } from './futureStamps';
import { visible } from './visibility';

const standing = sql`n.withdrawn_at IS NULL`;

const MOST_COUNTED = raw('100');

const ownColumns = sql`
  n.id, n.user_id AS "userId", n.category, n.title, n.body, n.ref_path AS "refPath", iso(n.created_at) AS "createdAt",
  n.urgent, n.group_key AS "groupKey", n.key`;
const columns = sql`${ownColumns}, n.read_at IS NOT NULL AS read, 1 AS "groupSize"`;

const itsGroup = sql`FROM notifications WHERE user_id = n.user_id AND group_key = n.group_key AND withdrawn_at IS NULL`;
const whenFolded = sql`HAVING count(*) >= 3`;
const headOfItsGroup = sql`SELECT max(seq) FROM (SELECT seq ${itsGroup} ORDER BY seq DESC LIMIT 3) newest ${whenFolded}`;
const foldedColumns = sql`
  ${ownColumns}, coalesce((SELECT count(*) ${itsGroup} ${whenFolded}), 1) AS "groupSize",
  coalesce((SELECT bool_and(read_at IS NOT NULL) ${itsGroup} ${whenFolded}), n.read_at IS NOT NULL) AS read`;

/** Goes down the list, and looks each folded group up once instead of once for every notice in it. */
const firstShown = (count: number, where: Condition[]): Sql => sql`
  WITH RECURSIVE walk (seq, head, passed) AS (
    SELECT ${Number.MAX_SAFE_INTEGER}::bigint, 0::bigint, '{}'::text[]
    UNION ALL
    SELECT next.seq, next.head, CASE WHEN next.head IS NULL THEN passed ELSE passed || next.group_key END
    FROM walk, LATERAL (
      SELECT n.seq, n.group_key, (${headOfItsGroup}) AS head FROM notifications n
      WHERE ${allOf(...where)} AND n.seq < walk.seq AND (n.group_key = ANY (passed)) IS NOT TRUE
      ORDER BY n.seq DESC LIMIT 1) next)
  SELECT seq FROM walk WHERE seq = coalesce(head, seq) LIMIT ${raw(count.toFixed())}`;

const NEWEST_FIRST = { order: { 'n.seq': 'bigint' }, descending: true } as const;

export function pageOfNotifications(
  context: Context,
  query: InputOf<typeof notificationEndpoints.list>,
): Promise<JsonPage<Notification>> {
  const { category, groupKey, folded, limit, cursor } = query;
  const own = visible(context, 'notifications', 'n');
  const where = [
    own,
    standing,
    ...matching('n', { category, groupKey }),
    whether(query.read, sql`n.read_at IS NOT NULL`),
  ];
  const listing = folded
    ? {
        columns: foldedColumns,
        where: [
          own,
          sql`n.seq = ANY (ARRAY(${firstShown(limit + 1, [...where, cursor && after(NEWEST_FIRST, cursor)])}))`,
        ],
      }
    : { columns, where };
  return selectPage(context.db, { ...listing, ...NEWEST_FIRST, from: sql`notifications n` }, query);
}

export function findNotification({ db, actor }: Context, id: string): Promise<Notification | undefined> {
  return db.maybe(
    sql`SELECT ${columns} FROM notifications n WHERE n.id = ${id} AND n.user_id = ${actor.id} AND ${standing}`,
  );
}

export function setRead(context: Context, id: string, read: boolean): Promise<Notification> {
  const { db, actor } = context;
  return db.one(sql`
    UPDATE notifications n SET read_at = CASE WHEN ${read} THEN coalesce(read_at, ${latestNow(context)}) END
    WHERE id = ${id} AND user_id = ${actor.id} RETURNING ${columns}`);
}

/** Returns the paths of the records whose notices were unread. */
export function setAllRead(context: Context, only: { refPath?: string; groupKey?: string }): Promise<string[]> {
  const [{ db, actor }, { refPath, groupKey }] = [context, only];
  return db.column(sql`
    WITH seen AS (
      UPDATE notifications n SET read_at = ${latestNow(context)}
      WHERE ${allOf(sql`n.read_at IS NULL`, standing, ...matching('n', { userId: actor.id, refPath, groupKey }))} RETURNING ref_path)
    SELECT DISTINCT ref_path FROM seen`);
}

export function countUnread({ db, actor }: Context): Promise<number> {
  return db.value(sql`
    SELECT count(*) FROM (SELECT FROM notifications n WHERE user_id = ${actor.id} AND read_at IS NULL AND ${standing} ORDER BY seq LIMIT ${MOST_COUNTED}) unread`);
}

/** As the folded list shows them. It steps from one group to the next, since a group may hold thousands. */
export function countUnreadRows({ db, actor }: Context): Promise<number> {
  const unread = sql`FROM notifications u WHERE u.user_id = ${actor.id} AND u.read_at IS NULL AND u.withdrawn_at IS NULL`;
  return db.value(sql`
    WITH RECURSIVE groups (group_key) AS (
      SELECT min(u.group_key) ${unread}
      UNION ALL
      SELECT (SELECT min(u.group_key) ${unread} AND u.group_key > groups.group_key) FROM groups WHERE group_key IS NOT NULL)
    SELECT least(${MOST_COUNTED}, (SELECT count(*) FROM (SELECT ${unread} AND u.group_key IS NULL LIMIT ${MOST_COUNTED}) singles) + (
      SELECT coalesce(sum(
        CASE WHEN (${headOfItsGroup}) IS NULL THEN (SELECT count(*) ${unread} AND u.group_key = n.group_key) ELSE 1 END), 0)
      FROM (SELECT ${actor.id}::uuid AS user_id, group_key FROM groups WHERE group_key IS NOT NULL LIMIT ${MOST_COUNTED}) n))::int`);
}

/** Withdrawn notices too: that somebody was told stays true. */
export function whoWasTold({ db, company }: Scope, refPath: string): Promise<DocumentDetail['reminders']> {
  return db.rows(sql`
    SELECT u.id AS "userId", u.display_name AS name, iso(n.created_at) AS "sentAt", iso(n.read_at) AS "seenAt"
    FROM notifications n JOIN users u ON u.id = n.user_id
    WHERE n.ref_path = ${refPath} AND n.company_id = ${company.id} AND n.premise IS DISTINCT FROM ${MISTIMED}
    ORDER BY n.created_at DESC, u.display_name`);
}
