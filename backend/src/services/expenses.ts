import {
  EXPENSE_CATEGORIES,
  type ExpenseCategory,
  type ExpenseDetail,
  type expenseEndpoints as api,
} from '@corporate-car/domain/expenses';
import type { Context, Scope } from '../context';
import { conflict, invalid } from '../errors';
import {
  expenses,
  findExpense,
  generatedExpense,
  pageOfExpenses,
  sumExpenses,
  type ExpenseRow,
} from '../repositories/expenses';
import { recordCompletion, type Completion } from './maintenance/completions';
import { accessTo, requireVehicles } from './shared/access';
import { differences, requireNotFuture } from './shared/input';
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

export async function addExpense(
  context: Context,
  expense: ExpenseRow,
  { odometerKm, planIds }: Completion = {},
): Promise<void> {
  await expenses.insert(context, expense);
  if (odometerKm != null || planIds?.length) await recordCompletion(context, expense, { odometerKm, planIds });
  expensesChanged(context, expense.vehicleId);
}

type Correction = Partial<Pick<ExpenseRow, 'vehicleId' | 'date' | 'category' | 'amountMinor' | 'note'>> & Completion;

/** Its reading and the plans that it completes go with it, to another day or another vehicle. */
async function correctExpense(context: Context, expense: ExpenseDetail, correction: Correction): Promise<void> {
  const { odometerKm = expense.reading?.km, planIds, ...fields } = correction;
  const changes = differences(expense, fields);
  const corrected = { ...expense, ...changes };
  await expenses.update(context, expense.id, changes);
  if (changes.vehicleId) await recordCompletion(context, expense, {});
  await recordCompletion(context, corrected, {
    odometerKm,
    planIds: planIds ?? (changes.vehicleId ? [] : expense.planIds),
  });
  for (const { vehicleId } of [expense, corrected]) expensesChanged(context, vehicleId);
}

/** For the request or fine that generated it, which the caller has locked. */
export const correctGeneratedExpense = async (
  context: Context,
  sourceId: string,
  correction: Correction,
): Promise<void> => correctExpense(context, await generatedExpense(context, sourceId), correction);

function requireSound(context: Context, category: ExpenseCategory, { date, planIds }: Correction): void {
  requireNotFuture(context, 'date', date);
  if (planIds?.length && category !== 'service')
    throw invalid({ planIds: 'Only a service can complete a maintenance plan.' });
}

export const createExpense: Service<typeof api.create> = (context, { clientId, odometerKm, planIds, ...input }) =>
  once(context, { kind: 'expense', clientId, find: findExpense }, async (id) => {
    await requireVehicles(context, [input.vehicleId], 'even archived');
    requireSound(context, input.category, { date: input.date, planIds });
    await addExpense(context, { ...input, id, note: input.note ?? '', sourceId: null }, { odometerKm, planIds });
  });

function requireAddedByHand({ sourceId, category }: ExpenseDetail): void {
  if (!sourceId) return;
  throw conflict(
    'generated',
    category === 'fine'
      ? 'This expense comes from a paid fine. Use “Correct payment” there.'
      : 'This expense comes from a service visit. Use “Correct cost or date” there.',
  );
}

export const updateExpense: Service<typeof api.update> = async (context, { id, note, ...input }) => {
  const expense = await access.lock(context, { id });
  requireAddedByHand(expense);
  const changes = differences(expense, { ...input, note: note === null ? '' : note });
  if (changes.vehicleId) await requireVehicles(context, [changes.vehicleId], 'even archived');
  requireSound(context, changes.category ?? expense.category, changes);
  await correctExpense(context, expense, changes);
  return access.reread(context, { id });
};

export const removeExpense: Service<typeof api.remove> = async (context, { id }) => {
  const expense = await access.lockToDelete(context, { id });
  requireAddedByHand(expense);
  await recordCompletion(context, expense, {});
  await expenses.remove(context, id);
  expensesChanged(context, expense.vehicleId);
};
