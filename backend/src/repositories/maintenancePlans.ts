import { addDays } from '@corporate-car/domain/dates';
import type { InputOf } from '@corporate-car/domain/endpoint';
import {
  DUE_SOON_DAYS,
  type MaintenancePlan,
  type maintenancePlanEndpoints,
} from '@corporate-car/domain/maintenancePlans';
import sql, { type Sql } from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { among, matching, whether } from '../db/fragments';
import { selectPage, type JsonPage } from '../db/pages';
import { writesTo } from './records';
import { visible } from './visibility';

export interface PlanRow extends Pick<MaintenancePlan, 'id' | 'vehicleId' | 'name' | 'everyKm' | 'everyMonths'> {
  startOn: string;
  startKm: number | null;
  startSeq: number | null;
  startAssumed: boolean;
}

export const plans = writesTo<PlanRow>('maintenance_plans', { version: true });

export const state = ({ today }: Scope): Sql =>
  sql`CASE WHEN p.due_on < ${today} OR p.km_left < 0 THEN 'overdue' WHEN p.due_soon_from <= ${today} THEN 'due_soon' ELSE 'ok' END`;
/** Where in the list's index the plans of each state lie. A change of time zone can put today back by two days. */
const rangesOfStates = ({ today }: Scope): Record<MaintenancePlan['state'], Sql> => ({
  overdue: sql`p.due_soon_from < ${addDays(today, 2 - DUE_SOON_DAYS)}`,
  due_soon: sql`p.due_soon_from <= ${today}`,
  ok: sql`p.due_soon_from > ${today}`,
});
export const needsRequest = ({ today }: Scope): Sql =>
  sql`NOT p.paused AND p.due_soon_from <= ${today} AND p.open_request_id IS NULL`;

const columns = (scope: Scope): Sql => sql`
  p.id, p.vehicle_id AS "vehicleId", (SELECT plate FROM vehicles WHERE id = p.vehicle_id) AS plate, p.name,
  p.every_km AS "everyKm", p.every_months AS "everyMonths", p.last_done_on AS "lastDoneOn",
  p.last_done_km AS "lastDoneKm",
  (p.last_done_km = p.start_km AND p.last_done_on = p.start_on) IS TRUE AS "lastDoneKmGiven", ${state(scope)} AS state, p.due_on AS "dueOn", p.due_km AS "dueKm",
  p.km_left AS "kmLeft", p.forecast_on AS "forecastOn", p.open_request_id AS "openRequestId", p.version`;

export function pageOfPlans(
  context: Context,
  query: InputOf<typeof maintenancePlanEndpoints.list>,
): Promise<JsonPage<MaintenancePlan>> {
  const where = [
    visible(context, 'maintenance_plans', 'p'),
    sql`NOT p.paused`,
    ...matching('p', { vehicleId: query.vehicleId }),
    query.state && sql`${state(context)} = ${query.state} AND ${rangesOfStates(context)[query.state]}`,
    whether(query.needsRequest, needsRequest(context)),
  ];
  return selectPage(
    context.db,
    {
      columns: columns(context),
      from: sql`maintenance_plans p`,
      where,
      order: { 'p.due_soon_from': 'date', 'p.id': 'uuid' },
    },
    query,
  );
}

export function findPlan(scope: Scope, id: string): Promise<MaintenancePlan | undefined> {
  return scope.db.maybe(
    sql`SELECT ${columns(scope)} FROM maintenance_plans p WHERE p.id = ${id} AND p.company_id = ${scope.company.id}`,
  );
}

export const planIdsOf = ({ db }: Scope, vehicleId: string): Promise<string[]> =>
  db.column(sql`SELECT id FROM maintenance_plans WHERE vehicle_id = ${vehicleId}`);

export const vehiclesOfPlans = ({ db }: Scope, planIds: string[]): Promise<string[]> =>
  db.column(sql`SELECT DISTINCT vehicle_id FROM maintenance_plans WHERE id = ANY (${planIds}::uuid[])`);

export function plansNamed(
  { db }: Scope,
  vehicleIds: string[],
  name: string,
): Promise<Pick<PlanRow, 'id' | 'vehicleId'>[]> {
  return db.rows(
    sql`SELECT id, vehicle_id AS "vehicleId" FROM maintenance_plans WHERE vehicle_id ${among(vehicleIds)} AND lower(name) = lower(${name})`,
  );
}

export function vehiclesUnreadSince({ db, actor }: Context, since: Date): Promise<string[]> {
  return db.column(sql`
    SELECT v.id FROM vehicles v WHERE v.id ${among(actor.vehicleIds)} AND v.odometer_at <= ${since}
      AND EXISTS (SELECT FROM maintenance_plans WHERE vehicle_id = v.id AND every_km IS NOT NULL AND NOT paused)`);
}
