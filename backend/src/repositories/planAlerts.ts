import type { MaintenancePlan } from '@corporate-car/domain/maintenancePlans';
import sql, { type Sql } from 'sql-template-tag';
import type { Scope } from '../context';
import { idArray } from '../db/fragments';
import { needsRequest, state } from './maintenancePlans';

/** The premise of the notice that was sent for each state that the plan has reached. */
export type Alerts = Partial<Record<MaintenancePlan['state'], string>>;

export type WatchedPlan = Pick<MaintenancePlan, 'id' | 'vehicleId' | 'plate' | 'name' | 'state' | 'dueKm' | 'dueOn'> & {
  needsRequest: boolean;
  alerts: Alerts;
};

export const watchedColumns = (scope: Scope): Sql => sql`
  p.id, p.vehicle_id AS "vehicleId", (SELECT plate FROM vehicles WHERE id = p.vehicle_id) AS plate, p.name,
  ${state(scope)} AS state, p.due_km AS "dueKm", p.due_on AS "dueOn", ${needsRequest(scope)} AS "needsRequest", p.alerts`;

/** The fleet's plans that the calendar has brought into a state that nobody has heard of. */
export function lockUnannouncedPlans(scope: Scope, atMost: number): Promise<WatchedPlan[]> {
  return scope.db.rows(sql`
    SELECT ${watchedColumns(scope)} FROM maintenance_plans p
    WHERE p.company_id = ${scope.company.id} AND ${needsRequest(scope)} AND p.alerts ->> ${state(scope)} IS NULL
    LIMIT ${atMost} FOR NO KEY UPDATE`);
}

export async function saveAlerts({ db }: Scope, plans: Pick<WatchedPlan, 'id' | 'alerts'>[]): Promise<void> {
  if (plans.length === 0) return;
  const byId = JSON.stringify(Object.fromEntries(plans.map(({ id, alerts }) => [id, alerts])));
  await db.run(sql`
    UPDATE maintenance_plans SET alerts = ${byId}::jsonb -> id::text WHERE id = ANY (${idArray(plans.map(({ id }) => id))})`);
}
