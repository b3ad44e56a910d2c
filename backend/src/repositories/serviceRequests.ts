import { addDays } from '@corporate-car/domain/dates';
import type { InputOf } from '@corporate-car/domain/endpoint';
import {
  serviceRequestSchema,
  WORK_QUEUES,
  type ServiceRequest,
  type ServiceRequestDetail,
  type serviceRequestEndpoints,
  type WorkQueue,
} from '@corporate-car/domain/serviceRequests';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { anyOf, matching, values, whether } from '../db/fragments';
import { jsonOfItem } from '../db/jsonOfItem';
import { selectPage, type JsonPage, type Order } from '../db/pages';
import { readingOfRecord, readingOfWork } from './odometer';
import { writesTo } from './records';
import { membersMatching, vehiclesMatching } from './search';
import { timelineOf } from './timeline';
import { visible } from './visibility';
import { boundsOf, isBooked, isLate, isThereOn, slotPassed } from './visitTimes';

export type StoredRequest = Omit<ServiceRequestDetail, 'warnings'>;
export type RequestChanges = Partial<
  Omit<ServiceRequest, 'plate' | 'driverName' | 'broughtBy' | 'slotPassed' | 'late' | 'confirmedAt' | 'version'>
>;

export const serviceRequests = writesTo<never, RequestChanges>('service_requests', { version: true });

const STAGE = "array_position(ARRAY['new', 'scheduled', 'in_progress'], r.status)";

export const isOpen = sql`r.status IN ('new', 'scheduled', 'in_progress')`;
export const plate = sql`(SELECT plate FROM vehicles WHERE id = r.vehicle_id) AS plate`;

const isComing = ({ now }: Scope): Sql => sql`r.status = 'scheduled' AND r.slot_at > ${now}`;
const fromDay = (scope: Scope, day: string): Sql => sql`r.slot_at >= ${boundsOf(scope, day).starts}`;
const toDay = (scope: Scope, day: string): Sql => sql`r.slot_at < ${boundsOf(scope, day).ends}`;

function onDay(scope: Scope, day: string): Sql {
  const { starts, ends } = boundsOf(scope, day);
  // Looked up first, or the planner may walk through all visits in the order of their slots.
  return sql`r.id = ANY (ARRAY(
    SELECT id FROM service_requests r WHERE ${isThereOn(scope, sql`${day}`, sql`${starts}`, sql`${ends}`)}))`;
}

/** Each queue's list and its count use the same condition. */
const QUEUES: Record<WorkQueue, (scope: Scope) => Sql> = {
  needs_slot: () => sql`r.status = 'new'`,
  asked_to_move: () => sql`r.status = 'scheduled' AND r.asked_date IS NOT NULL`,
  slot_passed: slotPassed,
  late: isLate,
  misfit: (scope) => sql`${isComing(scope)} AND r.misfit IS NOT NULL`,
  unconfirmed: (scope) =>
    sql`r.status = 'scheduled' AND r.confirmed_at IS NULL AND r.asked_date IS NULL AND NOT (${slotPassed(scope)})`,
  today: (scope) => sql`${isBooked} AND ${fromDay(scope, scope.today)} AND ${toDay(scope, scope.today)}`,
  in_workshop: () => sql`r.status = 'in_progress'`,
  upcoming: (scope) => sql`r.status = 'scheduled' AND ${fromDay(scope, addDays(scope.today, 1))}`,
};

const namesOfDrivers = sql`(
  SELECT string_agg(name, ', ' ORDER BY name) FROM (
    SELECT (SELECT display_name FROM users WHERE id = d.user_id) AS name
    FROM vehicle_drivers d WHERE d.vehicle_id = r.vehicle_id OFFSET 0) drivers)`;

const columns = (scope: Scope): Sql => sql`
  r.id, r.company_id AS "companyId", r.number, r.vehicle_id AS "vehicleId", ${plate}, r.driver_id AS "driverId",
  (SELECT display_name FROM users WHERE id = r.driver_id) AS "driverName", r.type, r.description,
  CASE WHEN r.status = 'scheduled' THEN ${namesOfDrivers} END AS "broughtBy", iso(r.started_at) AS "startedAt",
  r.odometer_km AS "odometerKm", r.photo_paths AS "photoPaths", r.preferred_date AS "preferredDate",
  r.plan_ids AS "planIds", r.document_id AS "documentId", r.status, iso(r.slot_at) AS "slotAt",
  r.duration_min AS "durationMin", ${slotPassed(scope)} AS "slotPassed", r.workshop, r.workshop_id AS "workshopId",
  CASE WHEN ${isComing(scope)} THEN r.misfit END AS misfit, (${isLate(scope)}) IS TRUE AS late,
  iso(r.confirmed_at) AS "confirmedAt", r.asked_date AS "askedDate", iso(r.expected_ready_at) AS "expectedReadyAt",
  r.note, r.cost_minor AS "costMinor", r.completed_on AS "completedOn", r.invoice_path AS "invoicePath", r.version,
  iso(r.created_at) AS "createdAt", iso(r.updated_at) AS "updatedAt"`;

const json = jsonOfItem(serviceRequestSchema);

const selectDetail = (scope: Scope, source: string): Sql => sql`
  SELECT ${columns(scope)}, ${timelineOf(sql`r.id`)} AS timeline, w.address AS "workshopAddress", w.phone AS "workshopPhone",
    ${readingOfRecord(sql`r.id`)} AS reading, ${readingOfWork(sql`r.id`)} AS "workReading",
    ARRAY(SELECT user_id FROM vehicle_drivers WHERE vehicle_id = r.vehicle_id) AS "vehicleDriverIds"
  FROM ${raw(source)} r LEFT JOIN workshops w ON w.id = r.workshop_id`;

async function searchFor(scope: Scope, text: string): Promise<Sql> {
  const [, hash, number] = /^(#?)(\d{1,9})$/.exec(text) ?? [];
  const byNumber = number && sql`r.number = ${number}`;
  return hash
    ? anyOf(byNumber)
    : anyOf(
        byNumber,
        await vehiclesMatching(scope, text, 'r.vehicle_id'),
        await membersMatching(scope, text, 'r.driver_id'),
      );
}

export async function pageOfRequests(
  context: Context,
  query: InputOf<typeof serviceRequestEndpoints.list>,
): Promise<JsonPage<ServiceRequest>> {
  const { status, type, vehicleId, driverId, workshopId, queue, from, to, on, q } = query;
  const where = [
    visible(context, 'service_requests', 'r'),
    ...matching('r', { status, type, vehicleId, driverId, workshopId }),
    whether(query.open, isOpen),
    queue && QUEUES[queue](context),
    from && fromDay(context, from),
    to && toDay(context, to),
    (from || to) && !status && sql`r.status <> 'cancelled'`,
    on && onDay(context, on),
    q && (await searchFor(context, q)),
  ];
  const bySlot = from || to || on || (queue && queue !== 'needs_slot');
  const order: Order = bySlot
    ? { 'r.slot_at': 'timestamptz', 'r.number': 'bigint' }
    : { ...(query.open && { [STAGE]: 'bigint' }), 'r.number': 'bigint' };
  return selectPage(
    context.db,
    { columns: columns(context), json, from: sql`service_requests r`, where, order, descending: !bySlot },
    query,
  );
}

export function countQueues(context: Context): Promise<Record<WorkQueue, number>> {
  const mine = sql`FROM service_requests r WHERE ${visible(context, 'service_requests', 'r')}`;
  const booked = WORK_QUEUES.filter((queue) => queue !== 'needs_slot').map(
    (queue) => sql`count(*) FILTER (WHERE ${QUEUES[queue](context)}) AS ${raw(queue)}`,
  );
  return context.db.one(
    sql`SELECT (SELECT count(*) ${mine} AND ${QUEUES.needs_slot(context)}) AS needs_slot, ${join(booked)} ${mine} AND ${isBooked}`,
  );
}

export function findRequest(scope: Scope, id: string): Promise<StoredRequest | undefined> {
  return scope.db.maybe(
    sql`${selectDetail(scope, 'service_requests')} WHERE r.id = ${id} AND r.company_id = ${scope.company.id}`,
  );
}

/** Takes the company's next number for good, so call it only once nothing can refuse the request. */
export function insertRequest(scope: Scope, request: RequestChanges): Promise<StoredRequest> {
  const { db, company, now } = scope;
  const row = {
    ...request,
    companyId: company.id,
    number: sql`nextval(request_numbers(${company.id}))`,
    createdAt: now,
    updatedAt: now,
  };
  return db.one(sql`
    WITH added AS (INSERT INTO service_requests ${values(row)} RETURNING *)
    ${selectDetail(scope, 'added')}`);
}

export async function openInspectionFor({ db, company }: Scope, documentId: string): Promise<string | null> {
  const [id] = await db.column<string>(
    sql`SELECT r.id FROM service_requests r WHERE r.document_id = ${documentId} AND r.company_id = ${company.id} AND ${isOpen}`,
  );
  return id ?? null;
}

export function forgetPlan({ db, company }: Scope, plan: { id: string; vehicleId: string }): Promise<void> {
  return db.run(sql`
    UPDATE service_requests SET plan_ids = array_remove(plan_ids, ${plan.id}::uuid)
    WHERE vehicle_id = ${plan.vehicleId} AND company_id = ${company.id} AND ${plan.id} = ANY (plan_ids)`);
}
