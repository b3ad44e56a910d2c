import {
  EXPENSE_CATEGORIES,
  type Expense,
  type ExpenseCategory,
  type expenseEndpoints as api,
} from '@corporate-car/domain/expenses';
import type { Context, Scope } from '../context';
import { conflict, invalid } from '../errors';
import { expenses, findExpense, pageOfExpenses, sumExpenses, type ExpenseRow } from '../repositories/expenses';
import { deleteCompletions } from '../repositories/planCycles';
import { recordCompletion, type Completion } from './maintenance/completions';
import { refreshPlans } from './maintenance/planStates';
import { accessTo, requireVehicles } from './shared/access';
import { requireNotFuture } from './shared/input';
import { changed } from './shared/live';
import { once, type Service } from './shared/service';

const access = accessTo('expenses', 'expense', findExpense);
export const getExpense = access.get;

export const expensesChanged = (scope: Scope, vehicleId: string): void =>
  changed(scope, 'expenses', { vehicleIds: [vehicleId] });

export const listExpenses: Service<typeof api.list> = async (context, query) => {
  const [page, sums] = await Promise.all([pageOfExpenses(context, query), sumExpenses(context, query)]);
  const byCategory = Object.fromEntries(EXPENSE_CATEGORIES.map((category) => [category, 0])) as Record<
    ExpenseCategory,
    number
  >;
  for (const { category, sum } of sums) byCategory[category] = sum;
  return page.with({ totalMinor: sums.reduce((total, { sum }) => total + sum, 0), byCategory });
};

export async function addExpense(context: Context, expense: ExpenseRow, completion: Completion = {}): Promise<void> {
  await expenses.insert(context, expense);
  if (expense.category === 'service' || completion.odometerKm != null)
    await recordCompletion(context, expense, completion);
  expensesChanged(context, expense.vehicleId);
}

export const createExpense: Service<typeof api.create> = (context, { clientId, odometerKm, planIds, ...input }) =>
  once(context, { kind: 'expense', clientId, find: findExpense }, async (id) => {
    await requireVehicles(context, [input.vehicleId], 'even archived');
    if (planIds?.length && input.category !== 'service')
      throw invalid({ planIds: 'Only a service can complete a maintenance plan.' });
    if (planIds?.length || odometerKm != null) requireNotFuture(context, 'date', input.date);
    await addExpense(context, { ...input, id, note: input.note ?? '', sourceId: null }, { odometerKm, planIds });
  });

async function changeByHand(context: Context, id: string, change: (expense: Expense) => Promise<void>): Promise<void> {
  const expense = await access.lock(context, { id });
  if (expense.sourceId) {
    throw conflict(
      'generated',
      expense.category === 'fine'
        ? 'This expense comes from a paid fine, and stays as it was paid.'
        : 'This expense comes from a service visit. Use “Correct cost” there.',
    );
  }
  await change(expense);
  await refreshPlans(context, [expense.vehicleId]);
  expensesChanged(context, expense.vehicleId);
}

export const updateExpense: Service<typeof api.update> = async (context, { id, note, ...input }) => {
  await changeByHand(context, id, async (expense) => {
    if ((input.category ?? expense.category) !== 'service') await deleteCompletions(context, { expenseId: id });
    else if (input.date !== expense.date) requireNotFuture(context, 'date', input.date);
    await expenses.update(context, id, { ...input, note: note === null ? '' : note });
  });
  return access.reread(context, { id });
};

export const removeExpense: Service<typeof api.remove> = (context, { id }) =>
  changeByHand(context, id, () => expenses.remove(context, id));
