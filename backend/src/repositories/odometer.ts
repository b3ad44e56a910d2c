import type { PageQuery } from '@corporate-car/domain/endpoint';
import type { Mileage, OdometerReading } from '@corporate-car/domain/odometer';
import sql, { type Sql } from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { among, matching, type Condition } from '../db/fragments';
import { selectPage, type JsonPage } from '../db/pages';
import { writesTo } from './records';
import { visible } from './visibility';

export type ReadingRow = Pick<OdometerReading, 'id' | 'vehicleId' | 'km' | 'takenAt' | 'source' | 'status'> & {
  userId: string;
};

export const readings = writesTo<ReadingRow>('odometer_readings');

const from = sql`odometer_readings o JOIN vehicles v ON v.id = o.vehicle_id`;
const columns = sql`
  o.id, o.vehicle_id AS "vehicleId", v.plate, v.odometer_km AS "vehicleKm", o.km, iso(o.taken_at) AS "takenAt",
  (SELECT display_name FROM users WHERE id = o.user_id) AS "takenBy", o.source, o.status`;
const awaitsManager = sql`o.status = 'held' AND NOT v.archived`;
const acceptedOf = (vehicleId: string): Sql =>
  sql`odometer_readings WHERE vehicle_id = ${vehicleId} AND status = 'accepted'`;

function pageWhere(context: Context, where: Condition[], query: PageQuery): Promise<JsonPage<OdometerReading>> {
  return selectPage(
    context.db,
    {
      columns,
      from,
      where: [visible(context, 'odometer_readings', 'o'), ...where],
      order: { 'o.taken_at': 'timestamptz', 'o.seq': 'bigint' },
      descending: true,
    },
    query,
  );
}

export const pageOfReadings = (
  context: Context,
  query: PageQuery & { id: string; status?: string },
): Promise<JsonPage<OdometerReading>> =>
  pageWhere(context, matching('o', { vehicleId: query.id, status: query.status }), query);

export const pageOfHeldReadings = (context: Context, query: PageQuery): Promise<JsonPage<OdometerReading>> =>
  pageWhere(context, [awaitsManager], query);

export function findReading({ db, company }: Scope, id: string): Promise<OdometerReading | undefined> {
  return db.maybe(sql`SELECT ${columns} FROM ${from} WHERE o.id = ${id} AND o.company_id = ${company.id}`);
}

/** Readings and plans of one vehicle change one transaction at a time. */
export function lockOdometers({ db, company }: Scope, vehicleIds: string[]): Promise<void> {
  return db.run(
    sql`SELECT FROM vehicles WHERE id ${among(vehicleIds)} AND company_id = ${company.id} ORDER BY id FOR NO KEY UPDATE`,
  );
}

export function readingsAround(
  { db }: Scope,
  vehicleId: string,
  at: string,
): Promise<{ before: Mileage | null; after: Mileage | null }> {
  const nearest = sql`SELECT json_build_object('km', km, 'takenAt', iso(taken_at)) FROM ${acceptedOf(vehicleId)}`;
  return db.one(sql`
    SELECT (${nearest} AND taken_at <= ${at} ORDER BY taken_at DESC, seq DESC LIMIT 1) AS before,
      (${nearest} AND taken_at > ${at} ORDER BY taken_at, seq LIMIT 1) AS after`);
}

export function firstTimeAbove({ db }: Scope, vehicleId: string, km: number, since: Date): Promise<Date | null> {
  return db.value(sql`SELECT min(taken_at) FROM ${acceptedOf(vehicleId)} AND taken_at >= ${since} AND km > ${km}`);
}

export function voidReadingsAbove({ db }: Scope, vehicleId: string, km: number): Promise<void> {
  return db.run(
    sql`UPDATE odometer_readings SET status = 'void' WHERE id IN (SELECT id FROM ${acceptedOf(vehicleId)} AND km > ${km})`,
  );
}

export const hasAcceptedReading = ({ db }: Scope, vehicleId: string): Promise<boolean> =>
  db.value(sql`SELECT EXISTS (SELECT FROM ${acceptedOf(vehicleId)})`);

/** Shows the latest accepted reading on the vehicle. */
export function showLatestReading({ db }: Scope, vehicleId: string): Promise<void> {
  return db.run(sql`
    UPDATE vehicles SET odometer_km = latest.km, odometer_at = latest.taken_at
    FROM (SELECT km, taken_at FROM ${acceptedOf(vehicleId)} ORDER BY taken_at DESC, seq DESC LIMIT 1) latest
    WHERE id = ${vehicleId}`);
}
