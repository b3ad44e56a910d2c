import { BOOKING_STEPS } from '@corporate-car/domain/booking';
import { MANAGERS } from '@corporate-car/domain/members';
import { VISIT_NOTICE_MS, type BookedVisit } from '@corporate-car/domain/reminders';
import type { ServiceRequest, ServiceRequestDetail } from '@corporate-car/domain/serviceRequests';
import type { Workshop } from '@corporate-car/domain/workshops';
import sql, { type Sql } from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { among, idArray } from '../db/fragments';
import { plate } from './serviceRequests';
import { timelineOf } from './timeline';
import { visible } from './visibility';
import { isBooked } from './visitTimes';

type Visit = BookedVisit & { vehicleId: string };

const visitColumns = sql`r.id, r.number, ${plate}, r.workshop, iso(r.slot_at) AS "slotAt", r.vehicle_id AS "vehicleId"`;

const driverIds = sql`ARRAY(SELECT user_id FROM vehicle_drivers WHERE vehicle_id = r.vehicle_id)`;
const activeDriverIds = sql`ARRAY(SELECT id FROM users WHERE id = ANY (${driverIds}) AND status = 'active')`;
const managers = ({ company }: Scope): Sql =>
  sql`SELECT id FROM users WHERE company_id = ${company.id} AND role = ANY (${MANAGERS})`;
const itsNotices = sql`notifications WHERE ref_path = '/service-requests/' || r.id`;

export interface VisitFacts extends Pick<
  ServiceRequestDetail,
  'id' | 'number' | 'plate' | 'vehicleId' | 'status' | 'slotAt' | 'workshop' | 'timeline'
> {
  savedWorkshop: Pick<Workshop, 'id' | 'name' | 'address' | 'openingHours'> | null;
  activeDriverIds: string[];
  /** The car's drivers, or the managers if it has none. */
  answererIds: string[];
  sent: { userId: string; premise: string | null }[];
}

export async function lockVisitFacts(scope: Scope, ids: string[]): Promise<VisitFacts[]> {
  const these = sql`service_requests r WHERE r.id = ANY (${idArray(ids)}) AND r.company_id = ${scope.company.id}`;
  // A statement of its own, so that the next one sees what was committed while this one waited.
  await scope.db.run(sql`SELECT FROM ${these} ORDER BY r.id FOR NO KEY UPDATE`);
  return scope.db.rows(sql`
    SELECT ${visitColumns}, r.status, ${timelineOf(sql`r.id`)} AS timeline,
      (SELECT json_build_object('id', id, 'name', name, 'address', address, 'openingHours', opening_hours)
        FROM workshops WHERE id = r.workshop_id) AS "savedWorkshop",
      ${activeDriverIds} AS "activeDriverIds", coalesce(nullif(${driverIds}, '{}'), ARRAY(${managers(scope)})) AS "answererIds",
      (SELECT coalesce(json_agg(json_build_object('userId', user_id, 'premise', premise)), '[]') FROM ${itsNotices}) AS sent
    FROM ${these}`);
}

export const requestIdsOf = ({ db, company }: Scope, vehicleIds: string[]): Promise<string[]> =>
  db.column(
    sql`SELECT id FROM service_requests WHERE vehicle_id = ANY (${idArray(vehicleIds)}) AND company_id = ${company.id}`,
  );

/** A member's cars that have a visit scheduled. */
export const carsToBringIn = ({ db }: Scope, userId: string): Promise<string[]> =>
  db.column(sql`
    SELECT vehicle_id FROM vehicle_drivers d WHERE user_id = ${userId}
      AND (SELECT count(*) > 0 FROM service_requests WHERE vehicle_id = d.vehicle_id AND status = 'scheduled')`);

export type Answer = Pick<ServiceRequest, 'id' | 'confirmedAt' | 'askedDate' | 'note'>;

/** Returns the visits that it changed. */
export async function setAnswers({ db }: Scope, answers: Answer[]): Promise<{ id: string; vehicleId: string }[]> {
  if (answers.length === 0) return [];
  return db.rows(sql`
    UPDATE service_requests r SET confirmed_at = a."confirmedAt", asked_date = a."askedDate", note = a.note
    FROM json_to_recordset(${JSON.stringify(answers)}) AS a (id uuid, "confirmedAt" timestamptz, "askedDate" date, note text)
    WHERE r.id = a.id AND (r.confirmed_at, r.asked_date, r.note) IS DISTINCT FROM (a."confirmedAt", a."askedDate", a.note)
    RETURNING r.id, r.vehicle_id AS "vehicleId"`);
}

/** Gives a saved workshop's open visits its name, and takes in those that were booked under that name as free text. */
export function adoptOpenVisits({ db, company }: Scope, workshop: { id: string; name: string }): Promise<Visit[]> {
  return db.rows(sql`
    UPDATE service_requests r SET workshop = ${workshop.name}, workshop_id = ${workshop.id}
    WHERE r.company_id = ${company.id} AND ${isBooked}
      AND (r.workshop_id = ${workshop.id} OR (r.workshop_id IS NULL AND lower(r.workshop) = lower(${workshop.name})))
    RETURNING ${visitColumns}`);
}

export function hasOpenVisits({ db, company }: Scope, workshopId: string): Promise<boolean> {
  return db.value(
    sql`SELECT EXISTS (SELECT FROM service_requests r WHERE r.company_id = ${company.id} AND r.workshop_id = ${workshopId} AND ${isBooked})`,
  );
}

/** The visits of the next 24 hours that somebody has no reminder of, held against a move until the commit. */
export async function lockVisitsToRemind(scope: Scope): Promise<(Visit & { seq: number; userIds: string[] })[]> {
  const { db, company, now } = scope;
  const owed = sql`ARRAY(
    SELECT unnest(coalesce(nullif(${activeDriverIds}, '{}'), ARRAY(${managers(scope)} AND status = 'active')))
    EXCEPT SELECT user_id FROM ${itsNotices} AND key = 'visit:' || r.id || ':' || iso(r.slot_at) AND withdrawn_at IS NULL)`;
  const due = sql`
    r.company_id = ${company.id} AND r.status = 'scheduled' AND ${owed} <> '{}'
    AND r.slot_at > ${now} AND r.slot_at <= ${new Date(now.getTime() + VISIT_NOTICE_MS)}`;
  const ids = await db.column<string>(sql`SELECT id FROM service_requests r WHERE ${due} ORDER BY id FOR SHARE`);
  if (ids.length === 0) return [];
  return db.rows(sql`
    SELECT ${visitColumns}, ${owed} AS "userIds",
      (SELECT max(seq) FROM timeline_entries WHERE record_id = r.id AND kind = ANY (${BOOKING_STEPS})) AS seq
    FROM service_requests r WHERE r.id = ANY (${idArray(ids)}) AND ${due}`);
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
