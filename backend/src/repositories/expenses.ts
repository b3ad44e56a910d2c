import type { PageQuery } from '@corporate-car/domain/endpoint';
import type { Expense, ExpenseCategory, ExpenseDetail, ExpenseFilter } from '@corporate-car/domain/expenses';
import { isManager } from '@corporate-car/domain/members';
import sql, { raw } from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { allOf, matching, type Condition } from '../db/fragments';
import { selectPage, type JsonPage } from '../db/pages';
import { readingOfRecord } from './odometer';
import { writesTo } from './records';
import { visible } from './visibility';

export type ExpenseRow = Omit<Expense, 'companyId' | 'plate'> & { driverId?: string | null };

export const expenses = writesTo<ExpenseRow>('expenses', { amounts: true });

const columns = sql`
  e.id, e.company_id AS "companyId", e.vehicle_id AS "vehicleId", (SELECT plate FROM vehicles WHERE id = e.vehicle_id) AS plate,
  e.date, e.category, e.amount_minor AS "amountMinor", e.note, e.source_id AS "sourceId"`;

function conditions(context: Context, { vehicleId, category, sourceId, from, to }: ExpenseFilter): Condition[] {
  return [
    visible(context, 'expenses', 'e'),
    ...matching('e', { vehicleId, category, sourceId }),
    from && sql`e.date >= ${from}`,
    to && sql`e.date <= ${to}`,
  ];
}

export function pageOfExpenses(context: Context, query: ExpenseFilter & PageQuery): Promise<JsonPage<Expense>> {
  return selectPage(
    context.db,
    {
      columns,
      from: sql`expenses e`,
      where: conditions(context, query),
      order: { 'e.date': 'date', 'e.seq': 'bigint' },
      descending: true,
    },
    query,
  );
}

export function sumExpenses(
  context: Context,
  filter: ExpenseFilter,
): Promise<{ category: ExpenseCategory; sum: number }[]> {
  const wholeFleet = isManager(context.actor.role) && !filter.vehicleId && !filter.sourceId;
  return context.db.rows(sql`
    SELECT e.category, sum(e.amount_minor) FROM ${raw(wholeFleet ? 'expense_days' : 'expenses')} e
    WHERE ${allOf(...conditions(context, filter))} GROUP BY e.category`);
}

const detail = sql`
  ${columns}, ${readingOfRecord(sql`e.id`)} AS reading,
  ARRAY(SELECT plan_id FROM plan_completions WHERE expense_id = e.id ORDER BY plan_id) AS "planIds"`;

export function findExpense({ db, company }: Scope, id: string): Promise<ExpenseDetail | undefined> {
  return db.maybe(sql`SELECT ${detail} FROM expenses e WHERE e.id = ${id} AND e.company_id = ${company.id}`);
}

export function generatedExpense({ db, company }: Scope, sourceId: string): Promise<ExpenseDetail> {
  return db.one(sql`SELECT ${detail} FROM expenses e WHERE e.source_id = ${sourceId} AND e.company_id = ${company.id}`);
}
