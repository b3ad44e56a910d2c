import type { InputOf } from '@corporate-car/domain/endpoint';
import type { Fine, FineDetail, fineEndpoints } from '@corporate-car/domain/fines';
import sql, { type Sql } from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { matching } from '../db/fragments';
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

export const fines = writesTo<FineRow, FineRow & FinePayment>('fines', { version: true });

const columns = ({ today }: Scope): Sql => sql`
  f.id, f.company_id AS "companyId", f.vehicle_id AS "vehicleId", (SELECT plate FROM vehicles WHERE id = f.vehicle_id) AS plate,
  f.driver_id AS "driverId", (SELECT display_name FROM users WHERE id = f.driver_id) AS "driverName",
  f.external_ref AS "externalRef", f.violation, f.location, iso(f.issued_at) AS "issuedAt", f.amount_minor AS "amountMinor",
  f.discount_until AS "discountUntil", f.discounted_minor AS "discountedMinor",
  CASE WHEN coalesce(f.paid_on, ${today}) <= f.discount_until THEN f.discounted_minor ELSE f.amount_minor END AS "payableMinor",
  f.due_date AS "dueDate", f.due_date < ${today} AND f.status <> 'paid' AS overdue, f.payment_url AS "paymentUrl", f.status,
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

export function countFines(context: Context): Promise<{ unpaid: number; toConfirm: number }> {
  const count = sql`SELECT count(*) FROM fines f WHERE ${visible(context, 'fines', 'f')}`;
  return context.db.one(
    sql`SELECT (${count} AND f.status = 'unpaid') AS unpaid, (${count} AND f.status = 'pending_confirmation') AS "toConfirm"`,
  );
}

/** Those of the references that are on file, in any letter case. */
export function knownReferences({ db, company }: Scope, references: string[]): Promise<string[]> {
  return db.column(sql`
    SELECT reference FROM unnest(${references}::text[]) reference,
      LATERAL (SELECT FROM fines WHERE company_id = ${company.id} AND lower(external_ref) = lower(reference) LIMIT 1) known`);
}
