import type { InputOf, PageQuery } from '@corporate-car/domain/endpoint';
import type { Vehicle, vehicleEndpoints, VehicleUse } from '@corporate-car/domain/vehicles';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { among, anyOf, idArray, manyValues } from '../db/fragments';
import { selectPage, type JsonPage, type Order } from '../db/pages';
import { writesTo } from './records';
import { vehiclesMatching } from './search';
import { visible } from './visibility';

export type VehicleRow = Pick<Vehicle, 'id' | 'plate' | 'make' | 'model' | 'year' | 'odometerKm'> & {
  vin?: string | null;
  odometerAt: Date;
  archived?: boolean;
};
export type VehicleBrief = Pick<Vehicle, 'id' | 'plate' | 'archived' | 'odometerKm'>;
export type VehicleIdentity = Pick<VehicleRow, 'plate' | 'vin'>;

export const vehicles = writesTo<VehicleRow>('vehicles', { version: true, createdAt: true });

const from = sql`vehicles v`;
const order: Order = { 'v.plate': 'text', 'v.id': 'uuid' };
const drivers = sql`vehicle_drivers d JOIN users u ON u.id = d.user_id WHERE d.vehicle_id = v.id`;
const brief = sql`v.id, v.plate, v.archived, v.odometer_km AS "odometerKm"`;
const columns = sql`
  ${brief}, v.company_id AS "companyId", v.make, v.model, v.year, v.vin, iso(v.odometer_at) AS "odometerAt",
  v.max_km_per_day AS "maxKmPerDay", v.version,
  ARRAY(SELECT user_id FROM vehicle_drivers WHERE vehicle_id = v.id) AS "driverIds",
  ARRAY(SELECT json_build_object('id', u.id, 'displayName', u.display_name) FROM ${drivers} ORDER BY u.display_name) AS drivers`;

export async function pageOfVehicles(
  context: Context,
  query: InputOf<typeof vehicleEndpoints.list>,
): Promise<JsonPage<Vehicle>> {
  const { archived, driverId, q } = query;
  const where = [
    visible(context, 'vehicles', 'v'),
    sql`v.archived = ${archived}`,
    driverId && sql`v.id = ANY (ARRAY(SELECT vehicle_id FROM vehicle_drivers WHERE user_id = ${driverId}))`,
    q && anyOf(await vehiclesMatching(context, q, 'v.id')),
  ];
  return selectPage(context.db, { columns, from, where, order }, query);
}

export function pageOfVehiclesToExport(
  context: Context,
  query: PageQuery,
): Promise<JsonPage<Omit<VehicleRow, 'odometerAt'> & { emails: string[] }>> {
  const exported = sql`${brief}, v.make, v.model, v.year, v.vin, ARRAY(SELECT u.email FROM ${drivers} ORDER BY u.email) AS emails`;
  return selectPage(
    context.db,
    { columns: exported, from, where: [visible(context, 'vehicles', 'v'), sql`v.archived = false`], order },
    query,
  );
}

export function findVehicle({ db, company }: Scope, id: string): Promise<Vehicle | undefined> {
  return db.maybe(sql`SELECT ${columns} FROM ${from} WHERE v.id = ${id} AND v.company_id = ${company.id}`);
}

/** None of them can be deleted or archived before the commit. */
export function holdVehicles(context: Context, ids: string[]): Promise<(VehicleBrief & { allowed: boolean })[]> {
  return context.db.rows(sql`
    SELECT held.* FROM unnest(${idArray(ids)}) wanted, LATERAL (
      SELECT ${brief}, ${visible(context, 'vehicles', 'v')} AS allowed FROM ${from}
      WHERE v.id = wanted AND v.company_id = ${context.company.id} FOR KEY SHARE) held`);
}

/** By plates without their spaces, active ones first and then the newest. None can be deleted before the commit. */
export function holdVehiclesWithPlates({ db, company }: Scope, plates: string[]): Promise<VehicleBrief[]> {
  const those = (state: Sql): Sql => sql`
    SELECT held.* FROM json_array_elements_text(${JSON.stringify(plates)}) wanted, LATERAL (
      SELECT ${brief}, v.created_at FROM ${from}
      WHERE v.company_id = ${company.id} AND ${state} AND replace(v.plate, ' ', '') = wanted FOR KEY SHARE) held`;
  return db.rows(sql`
    SELECT id, plate, archived, "odometerKm" FROM (${those(sql`NOT v.archived`)} UNION ALL ${those(sql`v.archived`)}) found
    ORDER BY archived, created_at DESC`);
}

export const hasVehicles = (context: Context): Promise<boolean> =>
  context.db.value(
    sql`SELECT EXISTS (SELECT FROM ${from} WHERE ${visible(context, 'vehicles', 'v')} AND NOT v.archived)`,
  );

/** Waits for whoever is adding something to the vehicle, and keeps others from doing so until the commit. */
export const lockVehicleUse = ({ db, company }: Scope, id: string): Promise<void> =>
  db.run(sql`SELECT FROM vehicles WHERE id = ${id} AND company_id = ${company.id} FOR UPDATE`);

export function useOfVehicle({ db }: Scope, id: string): Promise<VehicleUse> {
  const history = ['service_requests', 'incidents', 'fines', 'expenses', 'documents'].map(
    (table) => sql`EXISTS (SELECT FROM ${raw(table)} WHERE vehicle_id = ${id})`,
  );
  return db.one(sql`
    SELECT EXISTS (SELECT FROM service_requests WHERE vehicle_id = ${id} AND status NOT IN ('done', 'cancelled'))
        OR EXISTS (SELECT FROM incidents WHERE vehicle_id = ${id} AND status <> 'resolved') AS "hasOpenWork",
      ${join(history, ' OR ')}
        OR EXISTS (SELECT FROM odometer_readings WHERE vehicle_id = ${id} AND source <> 'vehicle') AS "hasHistory",
      ARRAY(SELECT name FROM maintenance_plans WHERE vehicle_id = ${id} ORDER BY name) AS "planNames"`);
}

/** The active vehicles that have one of these plates, written without spaces, or one of these VINs. */
export function vehiclesKnownAs({ db, company }: Scope, plates: string[], vins: string[]): Promise<VehicleIdentity[]> {
  const having = (mark: Sql, wanted: string[]): Sql => sql`
    SELECT found.* FROM json_array_elements_text(${JSON.stringify(wanted)}) wanted, LATERAL (
      SELECT plate, vin FROM vehicles WHERE company_id = ${company.id} AND NOT archived AND ${mark} = wanted LIMIT 1) found`;
  return db.rows(sql`${having(sql`replace(plate, ' ', '')`, plates)} UNION ALL ${having(sql`vin`, vins)}`);
}

export async function insertAssignments(
  { db, company }: Scope,
  pairs: { vehicleId: string; userId: string }[],
): Promise<void> {
  if (pairs.length > 0)
    await db.run(
      sql`INSERT INTO ${manyValues(
        'vehicle_drivers',
        pairs.map((pair) => ({ ...pair, companyId: company.id })),
      )}`,
    );
}

/** From one vehicle, or from all. Returns the vehicles. */
export function deleteAssignments({ db, company }: Scope, userIds: string[], vehicleId?: string): Promise<string[]> {
  return db.column(sql`
    DELETE FROM vehicle_drivers
    WHERE user_id ${among(userIds)} AND company_id = ${company.id} AND vehicle_id = coalesce(${vehicleId}, vehicle_id)
    RETURNING vehicle_id`);
}
