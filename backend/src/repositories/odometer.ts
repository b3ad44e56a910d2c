import type { PageQuery } from '@corporate-car/domain/endpoint';
import type { ReadingFacts } from '@corporate-car/domain/mileage';
import type { OdometerReading } from '@corporate-car/domain/odometer';
import sql, { type Sql } from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { matching, values, type Condition } from '../db/fragments';
import { selectPage, type JsonPage } from '../db/pages';
import { writesTo } from './records';
import { visible } from './visibility';

export type ReadingRow = Pick<OdometerReading, 'id' | 'vehicleId' | 'km' | 'takenAt' | 'source'> &
  Partial<Pick<OdometerReading, 'takenOn' | 'status'> & Pick<ReadingFacts, 'decision' | 'overrules'>> & {
    userId: string;
    recordId?: string;
  };

export const readings = writesTo<ReadingRow>('odometer_readings');

const from = sql`odometer_readings o JOIN vehicles v ON v.id = o.vehicle_id`;
const columns = sql`
  o.id, o.vehicle_id AS "vehicleId", v.plate, v.odometer_km AS "vehicleKm", o.km, iso(o.taken_at) AS "takenAt",
  o.taken_on AS "takenOn", (SELECT display_name FROM users WHERE id = o.user_id) AS "takenBy", o.source, o.status`;
const awaitsManager = sql`o.status = 'held' AND NOT v.archived`;

/** The figure and status of the reading that a request or an expense brought, as JSON. */
export const readingOfRecord = (recordId: Sql): Sql =>
  sql`(SELECT json_build_object('km', o.km, 'status', o.status) FROM odometer_readings o WHERE o.record_id = ${recordId})`;

/** The same for the work done on a request, whose reading belongs to its expense. */
export const readingOfWork = (requestId: Sql): Sql =>
  readingOfRecord(sql`(SELECT id FROM expenses WHERE source_id = ${requestId})`);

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

/** A record has one reading, which keeps its instant. A manager's decision ends with the figure or day that it was about. */
export function putRecordReading({ db, company }: Scope, row: ReadingRow): Promise<void> {
  return db.run(sql`
    INSERT INTO odometer_readings AS o ${values({ ...row, companyId: company.id })}
    ON CONFLICT (record_id) WHERE record_id IS NOT NULL DO UPDATE
    SET vehicle_id = excluded.vehicle_id, km = excluded.km, taken_on = excluded.taken_on, decision = NULL
    WHERE (o.vehicle_id, o.km, o.taken_on) IS DISTINCT FROM (excluded.vehicle_id, excluded.km, excluded.taken_on)`);
}

export function deleteRecordReading({ db, company }: Scope, recordId: string): Promise<void> {
  return db.run(sql`DELETE FROM odometer_readings WHERE record_id = ${recordId} AND company_id = ${company.id}`);
}

/** Gives a request's reading to the first other one that states the figure and has none. It is no fresher for that. */
export function passOnReading({ db }: Scope, requestId: string): Promise<void> {
  return db.run(sql`
    UPDATE odometer_readings o SET record_id = coalesce((
      SELECT r.id FROM service_requests r
      WHERE r.vehicle_id = o.vehicle_id AND r.odometer_km = o.km AND r.updated_at >= o.taken_at
        AND ${readingOfRecord(sql`r.id`)} IS NULL
      ORDER BY r.number LIMIT 1), record_id)
    WHERE record_id = ${requestId}`);
}

/** Whether the figure only repeats an accepted reading from elsewhere. That of the record itself never does. */
export function repeatsReading({ db }: Scope, vehicleId: string, recordId: string, km: number): Promise<boolean> {
  return db.value(sql`
    SELECT coalesce(bool_or(status = 'accepted') AND bool_and(record_id IS DISTINCT FROM ${recordId}), false)
    FROM odometer_readings WHERE vehicle_id = ${vehicleId} AND km = ${km}`);
}

export function voidAcceptedReadings({ db }: Scope, vehicleId: string, km: number): Promise<void> {
  return db.run(
    sql`UPDATE odometer_readings SET decision = 'void' WHERE vehicle_id = ${vehicleId} AND status = 'accepted' AND km = ${km}`,
  );
}

export const hasAcceptedReading = ({ db }: Scope, vehicleId: string): Promise<boolean> =>
  db.value(sql`SELECT EXISTS (SELECT FROM odometer_readings WHERE vehicle_id = ${vehicleId} AND status = 'accepted')`);

export const isUndecidedReadingBy = ({ db, actor }: Context, id: string): Promise<boolean> =>
  db.value(sql`SELECT user_id = ${actor.id} AND decision IS NULL FROM odometer_readings WHERE id = ${id}`);
