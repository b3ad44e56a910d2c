import { startOfDay } from '@corporate-car/domain/dates';
import { DUE_SOON_DAYS, DUE_SOON_KM } from '@corporate-car/domain/maintenancePlans';
import sql from 'sql-template-tag';
import type { Scope } from '../context';
import { among } from '../db/fragments';
import { unannounced } from './maintenancePlans';
import { isOpen } from './serviceRequests';

const accepted = sql`odometer_readings o WHERE o.vehicle_id = p.vehicle_id AND o.status = 'accepted'`;

export function insertCompletions(
  { db }: Scope,
  planIds: string[],
  expenseId: string,
  readingId: string | undefined,
): Promise<void> {
  return db.run(sql`
    INSERT INTO plan_completions (plan_id, expense_id, reading_id, last_reading_seq)
    SELECT p.id, ${expenseId}, ${readingId}, (SELECT max(seq) FROM odometer_readings WHERE vehicle_id = p.vehicle_id)
    FROM maintenance_plans p WHERE p.id ${among(planIds)}`);
}

export function deleteCompletions({ db }: Scope, of: { planId: string } | { expenseId: string }): Promise<void> {
  return db.run(
    sql`DELETE FROM plan_completions WHERE ${'planId' in of ? sql`plan_id = ${of.planId}` : sql`expense_id = ${of.expenseId}`}`,
  );
}

/** Works out every derived column of the vehicles' plans afresh. */
export function recomputePlans(scope: Scope, vehicleIds: string[]): Promise<{ unannounced: boolean }[]> {
  const { db, company, today } = scope;
  const midnight = sql`${startOfDay(today, company.timeZone)}::timestamptz`;
  const day = sql`${today}::date`;

  // The latest completion. Without a reading of its own, it takes the last one known by the end of its day.
  const done = sql`
    SELECT e.date, coalesce(
      (SELECT o.km FROM ${accepted} AND o.id = c.reading_id),
      (SELECT o.km FROM ${accepted} AND o.seq <= c.last_reading_seq
         AND o.taken_at < ${midnight} + (e.date + 1 - ${day}) * INTERVAL '24 hours'
       ORDER BY o.taken_at DESC, o.seq DESC LIMIT 1)) AS km
    FROM plan_completions c JOIN expenses e ON e.id = c.expense_id
    WHERE c.plan_id = p.id AND (p.start_assumed OR e.date >= p.start_on)
    ORDER BY e.date DESC, e.seq DESC LIMIT 1`;

  // Kilometres a day over the last half year, given readings at least two weeks apart.
  const pace = sql`
    SELECT (v.odometer_km - o.km) / (extract(epoch FROM v.odometer_at - o.taken_at) / 86400) AS km_a_day FROM ${accepted}
      AND o.taken_at BETWEEN v.odometer_at - INTERVAL '180 days' AND v.odometer_at - INTERVAL '14 days'
    ORDER BY o.taken_at LIMIT 1`;

  return db.rows(sql`
    UPDATE maintenance_plans p SET
      (last_done_on, last_done_km, due_on, due_km, km_left, paused, due_soon_from, forecast_on, open_request_id) = (
        SELECT last.day, last.km, due.day, due.km, due.km - v.odometer_km, v.archived,
          least('infinity', due.day - ${DUE_SOON_DAYS}::int, CASE
            WHEN due.km < v.odometer_km THEN ${day} - ${DUE_SOON_DAYS + 1}::int
            WHEN due.km - v.odometer_km <= ${DUE_SOON_KM} THEN ${day} - 1 END),
          CASE WHEN pace.km_a_day >= 1 AND due.km >= v.odometer_km THEN ${day} + floor(
            extract(epoch FROM v.odometer_at - ${midnight}) / 86400 + (due.km - v.odometer_km) / pace.km_a_day)::int END,
          (SELECT r.id FROM service_requests r
           WHERE r.vehicle_id = p.vehicle_id AND r.plan_ids <> '{}' AND p.id = ANY (r.plan_ids) AND ${isOpen}
           ORDER BY r.number LIMIT 1)
        FROM vehicles v
          LEFT JOIN LATERAL (${done}) done ON true
          LEFT JOIN LATERAL (${pace}) pace ON true,
          LATERAL (SELECT coalesce(done.date, p.start_on) AS day, coalesce(done.km, p.start_km) AS km) last,
          LATERAL (SELECT (last.day + make_interval(months => p.every_months))::date AS day, last.km + p.every_km AS km) due
        WHERE v.id = p.vehicle_id)
    WHERE p.vehicle_id ${among(vehicleIds)} AND p.company_id = ${company.id} RETURNING ${unannounced(scope)} AS unannounced`);
}
