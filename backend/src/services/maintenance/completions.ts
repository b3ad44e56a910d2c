import type { Context, Scope } from '../../context';
import { invalid } from '../../errors';
import type { ExpenseRow } from '../../repositories/expenses';
import { planIdsOf } from '../../repositories/maintenancePlans';
import { setCompletions } from '../../repositories/planCycles';
import { setReading } from './readings';

export interface Completion {
  odometerKm?: number | null;
  planIds?: string[];
}

export async function requirePlansOf(scope: Scope, vehicleId: string, planIds: string[]): Promise<void> {
  if (planIds.length === 0) return;
  const known = await planIdsOf(scope, vehicleId);
  if (planIds.some((id) => !known.includes(id)))
    throw invalid({ planIds: 'Choose maintenance plans that this vehicle has.' });
}

/** Gives an expense exactly this reading and these plans. */
export async function recordCompletion(
  context: Context,
  { id, vehicleId, date }: ExpenseRow,
  { odometerKm = null, planIds = [] }: Completion,
): Promise<void> {
  await requirePlansOf(context, vehicleId, planIds);
  await setCompletions(context, id, planIds);
  await setReading(context, { recordId: id, vehicleId, km: odometerKm, takenOn: date });
}
