import { startOfDay } from '@corporate-car/domain/dates';
import { DUE_SOON_DAYS, DUE_SOON_KM } from '@corporate-car/domain/maintenancePlans';
import sql, { type Sql } from 'sql-template-tag';
import type { Scope } from '../context';
import { among } from '../db/fragments';
import { watchedColumns, type WatchedPlan } from './planAlerts';
import { isOpen } from './serviceRequests';

/** A manager who accepts a lower figure later says that this one was wrong, though it stays in the log as accepted. */
const stillStands = sql`o.status = 'accepted' AND (
  SELECT count(*) = 0 FROM odometer_readings later
  WHERE later.vehicle_id = o.vehicle_id AND later.taken_at >= o.taken_at AND later.km < o.km AND later.status = 'accepted'
    AND (later.taken_at > o.taken_at OR (later.seq > o.seq AND coalesce(later.taken_on, o.taken_on) IS NULL)))`;
const accepted = sql`odometer_readings o WHERE o.vehicle_id = v.id AND ${stillStands}`;

/** It is an hour out across a change of the clocks. */
const midnightOf = ({ company, today }: Scope, day: Sql): Sql =>
  sql`(${startOfDay(today, company.timeZone)}::timestamptz + (${day} - ${today}::date) * INTERVAL '24 hours')`;

/** The vehicle's last reading by the end of a day. */
function kmBy(scope: Scope, day: Sql, only = sql`true`): Sql {
  const end = midnightOf(scope, sql`${day} + 1`);
  return sql`(
    SELECT o.km FROM ${accepted} AND o.taken_at < ${end} + INTERVAL '2 hours'
      AND coalesce(o.taken_on <= ${day}, o.taken_at < ${end}) AND ${only}
    ORDER BY o.taken_at DESC, o.km DESC LIMIT 1)`;
}

/** The plates of those vehicles of which no reading is that old. */
export function platesUnreadBy(scope: Scope, vehicleIds: string[], day: string): Promise<string[]> {
  return scope.db.column(
    sql`SELECT plate FROM vehicles v WHERE v.id ${among(vehicleIds)} AND ${kmBy(scope, sql`${day}::date`)} IS NULL ORDER BY plate`,
  );
}

export function setCompletions({ db }: Scope, expenseId: string, planIds: string[]): Promise<void> {
  return db.run(sql`
    WITH dropped AS (DELETE FROM plan_completions WHERE expense_id = ${expenseId} AND plan_id <> ALL (${planIds}::uuid[]))
    INSERT INTO plan_completions (plan_id, expense_id) SELECT unnest(${planIds}::uuid[]), ${expenseId}
    ON CONFLICT DO NOTHING`);
}

/** A finished visit stops naming the plan together with its expense. */
export function deleteCompletionsSince({ db }: Scope, planId: string, day: string): Promise<void> {
  return db.run(sql`
    WITH dropped AS (
      DELETE FROM plan_completions WHERE plan_id = ${planId} AND (SELECT date FROM expenses WHERE id = expense_id) >= ${day}
      RETURNING (SELECT source_id FROM expenses WHERE id = expense_id) AS request_id)
    UPDATE service_requests SET plan_ids = array_remove(plan_ids, ${planId}::uuid)
    WHERE id = ANY (ARRAY(SELECT request_id FROM dropped))`);
}

/** Works out every derived column of the vehicles' plans afresh. */
export function recomputePlans(scope: Scope, vehicleIds: string[]): Promise<WatchedPlan[]> {
  const { db, company, today } = scope;
  const day = sql`${today}::date`;

  // An entered figure that the odometer has since been corrected to below was part of the same mistake.
  const entered = sql`CASE WHEN p.start_km <= v.odometer_km THEN p.start_km END`;
  const knownAtStart = sql`(p.start_seq IS NULL OR o.seq <= p.start_seq OR o.taken_at < ${midnightOf(scope, sql`p.start_on`)})`;
  const startKm = sql`coalesce(
    ${entered}, ${kmBy(scope, sql`p.start_on`, knownAtStart)},
    (SELECT o.km FROM ${accepted} ORDER BY o.taken_at, o.km LIMIT 1), v.odometer_km)`;

  // The latest completion. Without a reading of its own, it takes the last figure known by the end of its day.
  const done = sql`
    SELECT e.date, coalesce(
      (SELECT o.km FROM odometer_readings o WHERE o.record_id = e.id AND ${stillStands}),
      greatest(${kmBy(scope, sql`e.date`)}, CASE WHEN e.date >= p.start_on THEN ${entered} END)) AS km
    FROM plan_completions c JOIN expenses e ON e.id = c.expense_id
    WHERE c.plan_id = p.id AND e.category = 'service' AND (p.start_assumed OR e.date >= p.start_on)
    ORDER BY e.date DESC, km DESC LIMIT 1`;

  // Kilometres a day over the last half year, given readings at least two weeks apart.
  const pace = sql`
    SELECT (v.odometer_km - o.km) / (extract(epoch FROM v.odometer_at - o.taken_at) / 86400) AS km_a_day FROM ${accepted}
      AND o.taken_at BETWEEN v.odometer_at - INTERVAL '180 days' AND v.odometer_at - INTERVAL '14 days'
    ORDER BY o.taken_at, o.km LIMIT 1`;

  return db.rows(sql`
    UPDATE maintenance_plans p SET
      (last_done_on, last_done_km, due_on, due_km, km_left, paused, due_soon_from, forecast_on, open_request_id) = (
        SELECT last.day, last.km, due.day, due.km, due.km - v.odometer_km, v.archived,
          least('infinity', due.day - ${DUE_SOON_DAYS}::int, CASE
            WHEN due.km < v.odometer_km THEN ${day} - ${DUE_SOON_DAYS + 1}::int
            WHEN due.km - v.odometer_km <= ${DUE_SOON_KM} THEN ${day} - 1 END),
          CASE WHEN pace.km_a_day >= 1 AND due.km >= v.odometer_km THEN ${day} + floor(
            extract(epoch FROM v.odometer_at - ${midnightOf(scope, day)}) / 86400 + (due.km - v.odometer_km) / pace.km_a_day)::int END,
          (SELECT r.id FROM service_requests r
           WHERE r.vehicle_id = p.vehicle_id AND r.plan_ids <> '{}' AND p.id = ANY (r.plan_ids) AND ${isOpen}
           ORDER BY r.number LIMIT 1)
        FROM vehicles v
          LEFT JOIN LATERAL (${done}) done ON true
          LEFT JOIN LATERAL (${pace}) pace ON true,
          LATERAL (SELECT coalesce(done.date, p.start_on) AS day, coalesce(done.km, ${startKm}) AS km OFFSET 0) last,
          LATERAL (SELECT (last.day + make_interval(months => p.every_months))::date AS day, last.km + p.every_km AS km) due
        WHERE v.id = p.vehicle_id)
    WHERE p.vehicle_id ${among(vehicleIds)} AND p.company_id = ${company.id} RETURNING ${watchedColumns(scope)}`);
}
