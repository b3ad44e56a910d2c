import type { Member, Role } from '@corporate-car/domain/members';
import type { Notification } from '@corporate-car/domain/notifications';
import sql from 'sql-template-tag';
import type { Scope, Work } from '../context';

/** Members by role, by a vehicle that they drive, and by name. */
export interface Audience {
  roles?: Role[];
  vehicleIds?: string[];
  userIds?: string[];
}

export interface Notice extends Pick<Notification, 'category' | 'title' | 'body' | 'refPath'>, Audience {
  exceptUserId?: string;
  /** Whom it names or quotes. It is deleted with that person's data. */
  aboutUserId?: string;
  urgent?: boolean;
  groupKey?: string;
  key?: string;
  /** What it claims or asks, such as `expires:2027-03-01`. Without one it is news, which stays true. */
  premise?: string;
}

/** Somebody that a notice was meant for. Only an active member gets it. */
export interface Addressee {
  id: string;
  name: string;
  status: Member['status'];
}

/** Gives each active member of each notice's audience one notification. `count` is how many were meant for them. */
export function insertNotifications(
  { db, company, now }: Scope,
  notices: Notice[],
): Promise<(Addressee & { count: number })[]> {
  return db.rows(sql`
    WITH addressed AS (
      SELECT n.category, n.title, n.body, n."refPath", n.urgent, n."groupKey", n.key, n.premise, n."aboutUserId",
        u.id AS user_id, u.display_name, u.status
      FROM json_to_recordset(${JSON.stringify(notices)}) AS n (
          category text, title text, body text, "refPath" text, urgent boolean, "groupKey" text, key text, premise text,
          "aboutUserId" uuid, "exceptUserId" uuid, roles text[], "vehicleIds" uuid[], "userIds" uuid[]),
        LATERAL (
          SELECT unnest(ARRAY(SELECT id FROM users WHERE company_id = ${company.id} AND status = 'active' AND role = wanted)) AS id
          FROM unnest(n.roles) wanted
          UNION
          SELECT unnest(n."userIds" || ARRAY(SELECT user_id FROM vehicle_drivers WHERE vehicle_id = ANY (n."vehicleIds")))
        ) named,
        LATERAL (SELECT id, display_name, status FROM users WHERE id = named.id LIMIT 1) u
      WHERE u.id IS DISTINCT FROM n."exceptUserId"),
    sent AS (
      INSERT INTO notifications (company_id, user_id, category, title, body, ref_path, urgent, group_key, key, premise, about_user_id, created_at)
      SELECT ${company.id}, user_id, category, title, body, "refPath", urgent IS TRUE, "groupKey", key, premise, "aboutUserId", ${now}
      FROM addressed WHERE status = 'active')
    SELECT user_id AS id, display_name AS name, status, count(*) FROM addressed GROUP BY user_id, display_name, status`);
}

export async function namesOf({ db }: Work, userIds: string[]): Promise<Map<string, string>> {
  const rows = await db.rows<Omit<Addressee, 'status'>>(
    sql`SELECT id, display_name AS name FROM users WHERE id = ANY (${userIds})`,
  );
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** The ids of the records under a path, such as `/fines`, of which this member has been notified. */
export function recordsNotifiedTo({ db }: Scope, userId: string, list: string): Promise<string[]> {
  return db.column(sql`
    SELECT DISTINCT right(ref_path, 36) FROM notifications
    WHERE user_id = ${userId} AND left(ref_path, -37) = ${list}`);
}

/** What is true of a record now: the premises that hold and, unless all may, who may still open it. Or it is gone. */
export type RecordState = { refPath: string } & ({ premises: string[]; readers?: Audience } | { gone: true });

/** Withdraws the notifications that no longer apply, and shows those again that do. Returns whose list that changed. */
export function markWithdrawn({ db, company, now }: Scope, records: RecordState[]): Promise<string[]> {
  const states = records.map((record) =>
    'gone' in record ? record : { ...record, ...record.readers, readers: undefined, restricted: !!record.readers },
  );
  return db.column(sql`
    WITH judged AS MATERIALIZED (
      SELECT n.id, n.withdrawn_at IS NULL AS shown,
        (r.gone IS NULL AND (n.premise IS NULL OR n.premise = ANY (r.premises)) AND (
          NOT r.restricted OR n.user_id = ANY (r."userIds")
          OR (SELECT role FROM users WHERE id = n.user_id) = ANY (r.roles)
          OR ARRAY(SELECT vehicle_id FROM vehicle_drivers WHERE user_id = n.user_id) && r."vehicleIds")) IS TRUE AS applies
      FROM json_to_recordset(${JSON.stringify(states)}) AS r (
          "refPath" text, gone boolean, premises text[], restricted boolean, roles text[], "vehicleIds" uuid[], "userIds" uuid[]),
        LATERAL (SELECT id, company_id, user_id, premise, withdrawn_at FROM notifications WHERE ref_path = r."refPath" OFFSET 0) n
      WHERE n.company_id = ${company.id})
    UPDATE notifications SET withdrawn_at = CASE WHEN withdrawn_at IS NULL THEN ${now}::timestamptz END
    WHERE id = ANY (ARRAY(SELECT id FROM judged WHERE shown <> applies))
      AND (withdrawn_at IS NULL) = (id IN (SELECT id FROM judged WHERE shown))
    RETURNING user_id`);
}
