import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './endpoint';
import * as field from './fields';
import { recordReadingSchema } from './odometer';

export const EXPENSE_CATEGORIES = ['service', 'fuel', 'parts', 'wash', 'fine', 'other'] as const;
const category = z.enum(EXPENSE_CATEGORIES);
export type ExpenseCategory = z.infer<typeof category>;

const response = z
  .object({
    id: field.id,
    companyId: field.id,
    vehicleId: field.id,
    plate: z.string(),
    date: field.date,
    category,
    amountMinor: z.number(),
    note: z.string(),
    sourceId: field.id.nullable().describe('The service request or fine that generated it'),
  })
  .meta({ id: 'Expense' });
export type Expense = z.infer<typeof response>;

const detail = response
  .extend({
    reading: recordReadingSchema.nullable().describe('The odometer reading that came with it'),
    planIds: z.array(field.id).describe('The maintenance plans that it completes, if it is a service'),
  })
  .meta({ id: 'ExpenseDetail' });
export type ExpenseDetail = z.infer<typeof detail>;

const filter = z
  .object({ vehicleId: field.id, category, from: field.date, to: field.date, sourceId: field.id })
  .partial();
export type ExpenseFilter = z.infer<typeof filter>;

export const isPeriod = ({ from, to }: ExpenseFilter): boolean => !from || !to || from <= to;
export const NOT_A_PERIOD = 'Choose an end that is not before the start.';

const expenseInput = z.object({
  vehicleId: field.id,
  date: field.date,
  category,
  amountMinor: field.amountMinor,
  note: field.text(0, 2000).nullish(),
  odometerKm: field.odometerKm.nullish(),
  planIds: z.array(field.id).max(50).optional(),
});

export const expenseEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/expenses',
    summary: 'List expenses, newest first, with the totals of the whole period (both ends included)',
    query: pageQuery.extend(filter.shape).refine(isPeriod, { path: ['to'], error: NOT_A_PERIOD }),
    response: pageOf(response).extend({ totalMinor: z.number(), byCategory: z.record(category, z.number()) }),
  }),
  export: endpoint({
    method: 'GET',
    path: '/expenses/export',
    summary: 'Expenses as CSV',
    query: filter.refine(isPeriod, { path: ['to'], error: NOT_A_PERIOD }),
    produces: 'text/csv',
  }),
  get: endpoint({ method: 'GET', path: '/expenses/:id', summary: 'One expense', response: detail }),
  create: endpoint({
    method: 'POST',
    path: '/expenses',
    summary: 'Add an expense. One for a past service may carry a reading and complete plans',
    body: expenseInput.extend({ clientId: field.clientId.optional() }),
    response: detail,
    creates: true,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/expenses/:id',
    summary: 'Edit an expense that was added by hand. Its reading and its plans follow',
    body: expenseInput.partial(),
    response: detail,
  }),
  remove: endpoint({ method: 'DELETE', path: '/expenses/:id', summary: 'Delete an expense that was added by hand' }),
};
