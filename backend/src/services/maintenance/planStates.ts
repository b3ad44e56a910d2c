import { describeDue } from '@corporate-car/domain/maintenancePlans';
import { MANAGERS } from '@corporate-car/domain/members';
import type { Scope } from '../../context';
import { invalid } from '../../errors';
import { claimPlansToAnnounce, planIdsOf } from '../../repositories/maintenancePlans';
import { lockOdometers } from '../../repositories/odometer';
import { recomputePlans } from '../../repositories/planCycles';
import { changed, notify } from '../shared/live';

/** One notice per state per cycle, for the given vehicles or the whole fleet. Returns how many were sent. */
export async function announceDuePlans(scope: Scope, vehicleIds?: string[]): Promise<number> {
  const plans = await claimPlansToAnnounce(scope, vehicleIds);
  if (plans.length > 0 && !vehicleIds)
    changed(scope, 'maintenancePlans', { vehicleIds: plans.map((plan) => plan.vehicleId) });
  return notify(
    scope,
    plans.map((plan) => ({
      category: 'maintenance',
      title: `${plan.name} ${plan.state === 'overdue' ? 'overdue' : 'due soon'}: ${plan.plate}`,
      body: `${describeDue(plan)}.`,
      refPath: `/maintenance-plans/${plan.id}`,
      groupKey: `plans:${scope.today}`,
      roles: MANAGERS,
      vehicleIds: [plan.vehicleId],
    })),
  );
}

export async function refreshPlansOfLocked(scope: Scope, vehicleIds: string[]): Promise<void> {
  const plans = await recomputePlans(scope, vehicleIds);
  if (plans.some((plan) => plan.unannounced)) await announceDuePlans(scope, vehicleIds);
  if (plans.length > 0) changed(scope, 'maintenancePlans', { vehicleIds });
}

/** Call after anything that a plan's state is worked out from has changed. */
export async function refreshPlans(scope: Scope, vehicleIds: string[]): Promise<void> {
  await lockOdometers(scope, vehicleIds);
  await refreshPlansOfLocked(scope, vehicleIds);
}

export async function requirePlansOf(scope: Scope, vehicleId: string, planIds: string[]): Promise<void> {
  if (planIds.length === 0) return;
  const known = await planIdsOf(scope, vehicleId);
  if (planIds.some((id) => !known.includes(id)))
    throw invalid({ planIds: 'Choose maintenance plans that this vehicle has.' });
}
