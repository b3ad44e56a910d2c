import type { ReadingFacts } from '@corporate-car/domain/mileage';
import type { OdometerReading } from '@corporate-car/domain/odometer';
import sql from 'sql-template-tag';
import type { Scope } from '../context';
import { among, idArray } from '../db/fragments';

export type StoredReading = Pick<OdometerReading, 'id' | 'takenOn' | 'status'> &
  Omit<ReadingFacts, 'from' | 'to'> & { at: number };

/** Readings and plans of one vehicle change one transaction at a time. */
export function lockOdometers({ db, company }: Scope, vehicleIds: string[]): Promise<void> {
  return db.run(
    sql`SELECT FROM vehicles WHERE id ${among(vehicleIds)} AND company_id = ${company.id} ORDER BY id FOR NO KEY UPDATE`,
  );
}

export function readingsOfVehicles(
  { db, company }: Scope,
  vehicleIds: string[],
): Promise<{ vehicleId: string; readings: StoredReading[] }[]> {
  return db.rows(sql`
    SELECT vehicle_id AS "vehicleId", json_agg(reading) AS readings
    FROM odometer_readings, LATERAL (
      SELECT id, seq, km, floor(date_part('epoch', taken_at) * 1000 + 0.5) AS at, taken_on AS "takenOn", decision, overrules, status) reading
    WHERE vehicle_id ${among(vehicleIds)} AND company_id = ${company.id} GROUP BY vehicle_id`);
}

export async function saveVerdicts(
  { db }: Scope,
  verdicts: Pick<OdometerReading, 'id' | 'status' | 'takenAt'>[],
): Promise<void> {
  if (verdicts.length === 0) return;
  await db.run(sql`
    UPDATE odometer_readings o SET status = judged.status, taken_at = judged."takenAt"
    FROM json_to_recordset(${JSON.stringify(verdicts)}) AS judged (id uuid, status text, "takenAt" timestamptz)
    WHERE o.id = judged.id AND o.id = ANY (${idArray(verdicts.map(({ id }) => id))})`);
}

export async function showOnVehicles(
  { db }: Scope,
  figures: { id: string; km: number; at: Date; maxKmPerDay: number }[],
): Promise<void> {
  if (figures.length === 0) return;
  await db.run(sql`
    UPDATE vehicles v SET odometer_km = shown.km, odometer_at = shown.at, max_km_per_day = shown."maxKmPerDay"
    FROM json_to_recordset(${JSON.stringify(figures)}) AS shown (id uuid, km int, at timestamptz, "maxKmPerDay" int)
    WHERE v.id = shown.id AND v.id ${among(figures.map(({ id }) => id))}
      AND (v.odometer_km, v.odometer_at, v.max_km_per_day) <> (shown.km, shown.at, shown."maxKmPerDay")`);
}

/** Higher than the `seq` of every reading on file, and lower than that of any to come. */
export const nextReadingSeq = ({ db }: Scope): Promise<number> =>
  db.value(sql`SELECT nextval(pg_get_serial_sequence('odometer_readings', 'seq'))`);
