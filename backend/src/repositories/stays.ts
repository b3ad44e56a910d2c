import type { AgendaCell } from '@corporate-car/domain/agenda';
import type { AgreedStay, BookedStay, Misfit, Stay } from '@corporate-car/domain/booking';
import sql, { type Sql } from 'sql-template-tag';
import type { Scope } from '../context';
import { idArray } from '../db/fragments';
import { plate } from './serviceRequests';
import { arrives, boundsOf, isBooked, isLate, isThereOn, leaves, plannedEnd, slotPassed } from './visitTimes';

const stayColumns = (end: Sql): Sql => sql`
  r.id, r.number, ${plate}, r.vehicle_id AS "vehicleId", r.workshop, r.workshop_id AS "workshopId",
  extract(epoch FROM ${arrives}) * 1000 AS start, extract(epoch FROM ${end}) * 1000 AS "end"`;

/** The other open visits of the same car, or at the same saved workshop, during a stay. */
export function staysDuring(scope: Scope, stay: Stay, exceptId: string): Promise<BookedStay[]> {
  return scope.db.rows(sql`
    SELECT ${stayColumns(leaves(scope))} FROM service_requests r
    WHERE r.company_id = ${scope.company.id} AND ${isBooked} AND r.id <> ${exceptId}
      AND (r.vehicle_id = ${stay.vehicleId} OR r.workshop_id = ${stay.workshopId})
      AND ${arrives} < ${new Date(stay.end)} AND ${leaves(scope)} > ${new Date(stay.start)}
    ORDER BY r.slot_at, r.number`);
}

export type OpenStay = BookedStay & { scheduled: boolean; misfit: Misfit | null };

const plannedColumns = sql`${stayColumns(plannedEnd)}, r.status = 'scheduled' AS scheduled, r.misfit`;

/** The open visits of these cars, as they are planned. */
export function staysOf({ db, company }: Scope, vehicleIds: string[]): Promise<OpenStay[]> {
  return db.rows(sql`
    SELECT ${plannedColumns} FROM service_requests r
    WHERE r.vehicle_id = ANY (${idArray(vehicleIds)}) AND r.company_id = ${company.id} AND ${isBooked}`);
}

/** A workshop's open visits as they are planned, with what a manager put up with in any step that booked them so. */
export function staysAt({ db, company }: Scope, workshopId: string): Promise<(AgreedStay & OpenStay)[]> {
  return db.rows(sql`
    SELECT ${plannedColumns},
      agreed.overbooked IS TRUE AS overbooked, agreed.outside_hours IS TRUE AS "outsideHours"
    FROM service_requests r, LATERAL (
      SELECT bool_or(details -> 'overbooked' = 'true') AS overbooked, bool_or(details -> 'outsideHours' = 'true') AS outside_hours
      FROM timeline_entries
      WHERE record_id = r.id AND details @> jsonb_build_object('slotAt', iso(r.slot_at), 'durationMin', r.duration_min)
        AND (details ->> 'workshopId' = r.workshop_id::text OR lower(details ->> 'workshop') = lower(r.workshop))) agreed
    WHERE r.workshop_id = ${workshopId} AND r.company_id = ${company.id} AND ${isBooked}`);
}

export function setMisfits({ db }: Scope, judged: { id: string; misfit: Misfit | null }[]): Promise<void> {
  return db.run(sql`
    UPDATE service_requests r SET misfit = judged.misfit
    FROM json_to_recordset(${JSON.stringify(judged)}) AS judged (id uuid, misfit text) WHERE r.id = judged.id`);
}

export function agendaCells(scope: Scope, week: string[]): Promise<AgendaCell[]> {
  const days = week.map((day) => ({ day, ...boundsOf(scope, day) }));
  return scope.db.rows(sql`
    SELECT d.day, cell.workshop_id AS "workshopId", cell.count, (
        SELECT json_agg(visit ORDER BY visit."slotAt", visit.number) FROM (
          SELECT r.id, r.number, ${plate}, r.status, iso(r.slot_at) AS "slotAt", ${slotPassed(scope)} AS "slotPassed",
            iso(r.expected_ready_at) AS "expectedReadyAt", (${isLate(scope)}) IS TRUE AS late
          FROM service_requests r WHERE r.id = ANY (cell.first_ids)) visit) AS visits
    FROM json_to_recordset(${JSON.stringify(days)}) AS d (day date, starts timestamptz, ends timestamptz),
      LATERAL (
        SELECT workshop_id, count(*), (array_agg(id ORDER BY slot_at, number))[1:8] AS first_ids FROM service_requests r
        WHERE r.company_id = ${scope.company.id} AND ${isThereOn(scope, sql`d.day`, sql`d.starts`, sql`d.ends`)}
        GROUP BY workshop_id) cell
    ORDER BY d.day`);
}
