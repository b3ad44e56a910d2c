import type { AgendaCell } from '@corporate-car/domain/agenda';
import { MAX_DURATION_MIN, type BookedStay, type Stay } from '@corporate-car/domain/booking';
import { MINUTE_MS } from '@corporate-car/domain/dates';
import { VISIT_NOTICE_MS, type BookedVisit } from '@corporate-car/domain/reminders';
import sql from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { among } from '../db/fragments';
import { isBooked, plate, slotPassed } from './serviceRequests';
import { visible } from './visibility';

const visitColumns = sql`r.id, r.number, ${plate}, r.workshop, iso(r.slot_at) AS "slotAt", r.vehicle_id AS "vehicleId"`;

/** The other open visits of the same car, or at the same saved workshop, during a stay. */
export function staysDuring({ db, company }: Scope, stay: Stay, exceptId: string): Promise<BookedStay[]> {
  return db.rows(sql`
    SELECT ${visitColumns}, r.workshop_id AS "workshopId", span.start, span.start + r.duration_min * 60000 AS "end"
    FROM service_requests r, LATERAL (SELECT extract(epoch FROM r.slot_at) * 1000 AS start) span
    WHERE r.company_id = ${company.id} AND ${isBooked} AND r.id <> ${exceptId}
      AND (r.vehicle_id = ${stay.vehicleId} OR r.workshop_id = ${stay.workshopId})
      AND r.slot_at < ${new Date(stay.end)} AND r.slot_at > ${new Date(stay.start - MAX_DURATION_MIN * MINUTE_MS)}
      AND r.slot_at + r.duration_min * INTERVAL '1 minute' > ${new Date(stay.start)}
    ORDER BY r.slot_at, r.number`);
}

/** Gives a saved workshop's open visits its name, and takes in those that were booked under that name as free text. */
export function adoptOpenVisits({ db, company }: Scope, workshop: { id: string; name: string }): Promise<string[]> {
  return db.column(sql`
    UPDATE service_requests r SET workshop = ${workshop.name}, workshop_id = ${workshop.id}
    WHERE r.company_id = ${company.id} AND ${isBooked}
      AND (r.workshop_id = ${workshop.id} OR (r.workshop_id IS NULL AND lower(r.workshop) = lower(${workshop.name})))
    RETURNING r.vehicle_id`);
}

export function hasOpenVisits({ db, company }: Scope, workshopId: string): Promise<boolean> {
  return db.value(
    sql`SELECT EXISTS (SELECT FROM service_requests r WHERE r.company_id = ${company.id} AND r.workshop_id = ${workshopId} AND ${isBooked})`,
  );
}

export function agendaCells(scope: Scope, days: { day: string; starts: Date; ends: Date }[]): Promise<AgendaCell[]> {
  const { db, company } = scope;
  return db.rows(sql`
    SELECT d.day, cell.workshop_id AS "workshopId", cell.count, (
        SELECT json_agg(visit ORDER BY visit."slotAt", visit.number) FROM (
          SELECT r.id, r.number, ${plate}, r.status, iso(r.slot_at) AS "slotAt", ${slotPassed(scope)} AS "slotPassed"
          FROM service_requests r WHERE r.id = ANY (cell.first_ids)) visit) AS visits
    FROM json_to_recordset(${JSON.stringify(days)}) AS d (day date, starts timestamptz, ends timestamptz),
      LATERAL (
        SELECT workshop_id, count(*), (array_agg(id ORDER BY slot_at, number))[1:8] AS first_ids FROM service_requests
        WHERE company_id = ${company.id} AND slot_at >= d.starts AND slot_at < d.ends AND status <> 'cancelled'
        GROUP BY workshop_id) cell
    ORDER BY d.day`);
}

/** Marks the visits whose 24-hour reminder is due as reminded, and returns them. */
export function claimVisitsToRemind({
  db,
  company,
  now,
}: Scope): Promise<(BookedVisit & { vehicleId: string; hasDriver: boolean })[]> {
  return db.rows(sql`
    UPDATE service_requests r SET reminded = true
    WHERE r.company_id = ${company.id} AND r.status = 'scheduled' AND NOT r.reminded
      AND r.slot_at > ${now} AND r.slot_at <= ${new Date(now.getTime() + VISIT_NOTICE_MS)}
    RETURNING ${visitColumns}, EXISTS (
      SELECT FROM vehicle_drivers d JOIN users u ON u.id = d.user_id
      WHERE d.vehicle_id = r.vehicle_id AND u.status = 'active') AS "hasDriver"`);
}

export interface CalendarVisit extends BookedVisit {
  durationMin: number;
  version: number;
  address: string | null;
  scheduled: boolean;
}

export function visitsAfter(context: Context, after: Date, limit: number): Promise<CalendarVisit[]> {
  const { actor } = context;
  return context.db.rows(sql`
    SELECT ${visitColumns}, r.duration_min AS "durationMin", r.version, r.status = 'scheduled' AS scheduled,
      (SELECT address FROM workshops WHERE id = r.workshop_id) AS address
    FROM service_requests r
    WHERE ${visible(context, 'service_requests', 'r')} AND ${isBooked} AND r.slot_at > ${after}
      AND (${actor.role !== 'driver'} OR r.vehicle_id ${among(actor.vehicleIds)})
    ORDER BY r.slot_at LIMIT ${limit}`);
}
