import sql, { raw } from 'sql-template-tag';
import type { Work } from '../context';

/** The premise of a reminder that went out by a wrong clock. It never holds, and is no proof that anybody was told. */
export const MISTIMED = 'mistimed';

/** The instants that the server stamps, which cannot lie ahead. A test holds this list against the schema. */
export const STAMPS = `
  attempts.created_at companies.created_at deletion_requests.requested_at documents.created_at erasures.requested_at
  fines.paid_at incidents.created_at incidents.occurred_at job_runs.failing_since job_runs.last_run_at media.created_at
  messages.sent_at messages.written_at notifications.created_at notifications.read_at notifications.withdrawn_at
  odometer_readings.taken_at policies.created_at policies.published_at policy_acks.acked_at service_requests.confirmed_at
  service_requests.created_at service_requests.started_at service_requests.updated_at support_tickets.updated_at
  threads.last_message_at ticket_messages.at timeline_entries.at users.created_at vehicles.created_at vehicles.odometer_at`
  .trim()
  .split(/\s+/);

/** Moves one of `STAMPS` back where it lies after an instant. Those that it moves keep their order. */
export function moveStampsBack({ db, now }: Work, stamp: string, after: Date, byMs: number): Promise<void> {
  const [table, column] = stamp.split('.').map(raw);
  return db.run(sql`
    UPDATE ${table} SET ${column} = least(${now}, ${column} - ${byMs}::float8 * INTERVAL '1 millisecond')
    WHERE ${column} > ${after}`);
}

/** The days that stand for "today" at the time, and that nobody typed. */
export async function moveDaysBack({ db }: Work, companyId: string, today: string): Promise<void> {
  await db.run(
    sql`UPDATE documents SET retired_on = ${today} WHERE company_id = ${companyId} AND retired_on > ${today}`,
  );
  await db.run(sql`
    UPDATE maintenance_plans SET start_on = ${today} WHERE company_id = ${companyId} AND start_assumed AND start_on > ${today}`);
}

/** Withdraws the document and visit reminders stamped after an instant, so that they are owed again. */
export async function withdrawRemindersAfter({ db, now }: Work, after: Date): Promise<void> {
  const paths = await db.column<string>(sql`
    WITH withdrawn AS (
      UPDATE notifications SET premise = ${MISTIMED}, key = NULL, withdrawn_at = ${now}
      WHERE key IS NOT NULL AND created_at > ${after} RETURNING ref_path)
    SELECT DISTINCT ref_path FROM withdrawn WHERE ref_path LIKE '/documents/%'`);
  // A reminder's key ends in the last stage that it stands for.
  await db.run(sql`
    UPDATE documents d SET reminded_stages = ARRAY(
      SELECT stage FROM unnest(reminded_stages) stage WHERE stage >= (
        SELECT min(split_part(key, ':', 4)::int) FROM notifications
        WHERE ref_path = '/documents/' || d.id AND premise = 'expires:' || to_char(d.expires_on, 'YYYY-MM-DD')))
    WHERE id = ANY (${paths.map((path) => path.slice(-36))}::uuid[])`);
}

/** Every record whose worked-out values depend on the day or the hour. */
export function markDatedAsOutdated({ db }: Work): Promise<void> {
  return db.run(sql`
    INSERT INTO outdated (company_id, subject, record_id)
    SELECT company_id, 'documents', owner_id FROM documents
    UNION SELECT company_id, 'documents', owner_id FROM standings
    UNION SELECT company_id, 'mileage', id FROM vehicles
    UNION SELECT company_id, 'workshops', id FROM workshops
    UNION SELECT company_id, 'requests', id FROM service_requests WHERE status IN ('scheduled', 'in_progress')
    UNION SELECT company_id, 'stays', vehicle_id FROM service_requests WHERE status IN ('scheduled', 'in_progress')
    ON CONFLICT DO NOTHING`);
}

export async function limitTokens({ db }: Work, latestExpiry: Date): Promise<void> {
  for (const table of ['refresh_tokens', 'ended_tokens'])
    await db.run(sql`UPDATE ${raw(table)} SET expires_at = ${latestExpiry} WHERE expires_at > ${latestExpiry}`);
}

export const limitCodes = ({ db }: Work, purpose: string, latestExpiry: Date): Promise<void> =>
  db.run(
    sql`UPDATE access_codes SET expires_at = ${latestExpiry} WHERE purpose = ${purpose} AND expires_at > ${latestExpiry}`,
  );
