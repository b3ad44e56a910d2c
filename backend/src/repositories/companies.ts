import type { Company } from '@corporate-car/domain/companies';
import sql, { type Sql } from 'sql-template-tag';
import type { Scope, Work } from '../context';
import { assignments, values } from '../db/fragments';

export const companyColumns = sql`
  c.id, c.name, c.currency, c.minor_digits AS "minorDigits", c.time_zone AS "timeZone",
  c.emergency_number AS "emergencyNumber", c.duty_number AS "dutyNumber",
  c.required_vehicle_documents AS "requiredVehicleDocuments",
  c.required_driver_documents AS "requiredDriverDocuments", iso(c.created_at) AS "createdAt"`;

export const allCompanies = ({ db }: Work): Promise<Company[]> =>
  db.rows(sql`SELECT ${companyColumns} FROM companies c`);

export const currentCompany = ({ db, company }: Scope): Promise<Company> =>
  db.one(sql`SELECT ${companyColumns} FROM companies c WHERE id = ${company.id}`);

export const anyCompanyExists = ({ db }: Work): Promise<boolean> =>
  db.value(sql`SELECT EXISTS (SELECT FROM companies)`);

export function insertCompany(
  { db, now }: Work,
  company: Pick<Company, 'id' | 'name' | 'currency' | 'minorDigits' | 'timeZone' | 'dutyNumber'>,
): Promise<Company> {
  return db.one(sql`INSERT INTO companies AS c ${values({ ...company, createdAt: now })} RETURNING ${companyColumns}`);
}

export function updateCompany({ db, company }: Scope, changes: Partial<Company>): Promise<Company> {
  return db.one(
    sql`UPDATE companies c SET ${assignments(changes)} WHERE id = ${company.id} RETURNING ${companyColumns}`,
  );
}

export function holdsAmounts({ db, company }: Scope): Promise<boolean> {
  return db.value(sql`
    SELECT EXISTS (SELECT FROM expenses WHERE company_id = ${company.id})
      OR EXISTS (SELECT FROM fines WHERE company_id = ${company.id})`);
}

const lockOf = ({ company }: Scope, activity: string): Sql => sql`hashtextextended(${`${activity}:${company.id}`}, 0)`;

/** Makes the company's other transactions that do the same thing wait for this one, on every server. */
export function takeTurn(
  scope: Scope,
  activity: 'booking' | 'members' | 'import' | 'vehicles' | 'reminders' | 'currency',
): Promise<void> {
  return scope.db.run(sql`SELECT pg_advisory_xact_lock(${lockOf(scope, activity)})`);
}

/** Call before storing an amount. It fails if the currency has changed since `scope` was made, and a change waits for the commit. */
export const holdCurrency = (scope: Scope): Promise<void> =>
  scope.db.run(sql`SELECT hold_currency(${lockOf(scope, 'currency')}, ${scope.company.id}, ${scope.company.currency})`);
