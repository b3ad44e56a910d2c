import type { InputOf } from '@corporate-car/domain/endpoint';
import type { Fine, FineDetail, fineEndpoints } from '@corporate-car/domain/fines';
import sql, { type Sql } from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { idArray, matching } from '../db/fragments';
import { selectPage, type JsonPage } from '../db/pages';
import { writesTo } from './records';
import { timelineOf } from './timeline';
import { visible } from './visibility';

export type FineRow = Pick<
  Fine,
  | 'id'
  | 'vehicleId'
  | 'driverId'
  | 'externalRef'
  | 'violation'
  | 'location'
  | 'issuedAt'
  | 'amountMinor'
  | 'discountUntil'
  | 'discountedMinor'
  | 'dueDate'
  | 'paymentUrl'
>;
export type FinePayment = Pick<Fine, 'status' | 'receiptPath' | 'paidOn' | 'paidAt'>;

export const fines = writesTo<FineRow, FineRow & FinePayment>('fines', { version: true, amounts: true });

/** `payableOn`, for the database. */
const payable = ({ today }: Scope): Sql =>
  sql`CASE WHEN coalesce(f.paid_on, ${today}) <= f.discount_until THEN f.discounted_minor ELSE f.amount_minor END`;

const columns = (scope: Scope): Sql => sql`
  f.id, f.company_id AS "companyId", f.vehicle_id AS "vehicleId", (SELECT plate FROM vehicles WHERE id = f.vehicle_id) AS plate,
  f.driver_id AS "driverId", (SELECT display_name FROM users WHERE id = f.driver_id) AS "driverName",
  f.external_ref AS "externalRef", f.violation, f.location, iso(f.issued_at) AS "issuedAt", f.amount_minor AS "amountMinor",
  f.discount_until AS "discountUntil", f.discounted_minor AS "discountedMinor",
  ${payable(scope)} AS "payableMinor",
  f.due_date AS "dueDate", f.due_date < ${scope.today} AND f.status <> 'paid' AS overdue, f.payment_url AS "paymentUrl", f.status,
  f.receipt_path AS "receiptPath", f.paid_on AS "paidOn", iso(f.paid_at) AS "paidAt", f.version`;

export function pageOfFines(context: Context, query: InputOf<typeof fineEndpoints.list>): Promise<JsonPage<Fine>> {
  const { status, vehicleId, driverId } = query;
  const where = [visible(context, 'fines', 'f'), ...matching('f', { status, vehicleId, driverId })];
  return selectPage(
    context.db,
    {
      columns: columns(context),
      from: sql`fines f`,
      where,
      order: { 'f.issued_at': 'timestamptz', 'f.id': 'uuid' },
      descending: true,
    },
    query,
  );
}

export function findFine(scope: Scope, id: string): Promise<FineDetail | undefined> {
  return scope.db.maybe(
    sql`SELECT ${columns(scope)}, ${timelineOf(sql`f.id`)} AS timeline FROM fines f WHERE f.id = ${id} AND f.company_id = ${scope.company.id}`,
  );
}

export type FineCourse = Pick<FineDetail, 'id' | 'driverId' | 'status' | 'timeline'>;

/** Leaves out those that have been deleted. */
export function coursesOf({ db }: Scope, ids: string[]): Promise<FineCourse[]> {
  return db.rows(sql`
    SELECT f.id, f.driver_id AS "driverId", f.status, ${timelineOf(sql`f.id`)} AS timeline
    FROM fines f WHERE f.id = ANY (${idArray(ids)})`);
}

/** Gives each paid fine among these its one expense, and the others none. Returns the vehicles whose costs changed. */
export function alignExpenses(scope: Scope, ids: string[]): Promise<string[]> {
  return scope.db.column(sql`
    WITH paid AS MATERIALIZED (SELECT * FROM fines WHERE id = ANY (${idArray(ids)}) AND status = 'paid'),
    removed AS (
      DELETE FROM expenses WHERE source_id = ANY (${idArray(ids)}) AND source_id NOT IN (SELECT id FROM paid)
      RETURNING vehicle_id),
    written AS (
      INSERT INTO expenses AS e (id, company_id, vehicle_id, driver_id, date, category, amount_minor, note, source_id)
      SELECT gen_random_uuid(), f.company_id, f.vehicle_id, f.driver_id, f.paid_on, 'fine', ${payable(scope)},
        f.violation || ' (' || f.external_ref || ')', f.id
      FROM paid f
      ON CONFLICT (source_id) DO UPDATE SET date = excluded.date, amount_minor = excluded.amount_minor
        WHERE (e.date, e.amount_minor) <> (excluded.date, excluded.amount_minor)
      RETURNING vehicle_id)
    SELECT vehicle_id FROM removed UNION SELECT vehicle_id FROM written`);
}

/** Those of the references that are on file, in any letter case. */
export function knownReferences({ db, company }: Scope, references: string[]): Promise<string[]> {
  return db.column(sql`
    SELECT reference FROM unnest(${references}::text[]) reference,
      LATERAL (SELECT FROM fines WHERE company_id = ${company.id} AND lower(external_ref) = lower(reference) LIMIT 1) known`);
}
