import { randomUUID } from 'node:crypto';
import { addDays, startOfDay } from '@corporate-car/domain/dates';
import type { Context } from '../../context';
import type { ExpenseRow } from '../../repositories/expenses';
import { firstTimeAbove } from '../../repositories/odometer';
import { insertCompletions } from '../../repositories/planCycles';
import { fileReading, settleOdometer } from './odometer';
import { refreshPlans, requirePlansOf } from './planStates';

export interface Completion {
  odometerKm?: number | null;
  planIds?: string[];
}

/** Only the day of the work is known, so its reading goes as late in that day as fits the day's other readings. */
async function logServiceReading(context: Context, { vehicleId, date }: ExpenseRow, km: number): Promise<string> {
  const { timeZone } = context.company;
  const nextDay = startOfDay(addDays(date, 1), timeZone);
  const overtaken = await firstTimeAbove(context, vehicleId, km, startOfDay(date, timeZone));
  const takenAt = new Date(Math.min(nextDay.getTime(), overtaken?.getTime() ?? Infinity) - 1).toISOString();
  const id = randomUUID();
  await fileReading(context, { id, vehicleId, km, takenAt, source: 'service' });
  return id;
}

/** Logs the reading of a service, and moves on the plans that it names. */
export async function recordCompletion(
  context: Context,
  expense: ExpenseRow,
  { odometerKm, planIds = [] }: Completion,
): Promise<void> {
  await requirePlansOf(context, expense.vehicleId, planIds);
  const readingId = odometerKm == null ? undefined : await logServiceReading(context, expense, odometerKm);
  // The plans move on before the reading counts, or it would announce as overdue what has just been done.
  await insertCompletions(context, planIds, expense.id, readingId);
  await (readingId ? settleOdometer(context, expense.vehicleId) : refreshPlans(context, [expense.vehicleId]));
}
