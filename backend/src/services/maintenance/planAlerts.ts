import { randomUUID } from 'node:crypto';
import { describeDue, type MaintenancePlan } from '@corporate-car/domain/maintenancePlans';
import { MANAGERS } from '@corporate-car/domain/members';
import { isEqual, pickBy } from 'es-toolkit';
import type { Scope } from '../../context';
import type { Audience } from '../../repositories/notices';
import { lockUnannouncedPlans, saveAlerts, type Alerts, type WatchedPlan } from '../../repositories/planAlerts';
import { changed, notify, reviewNotices } from '../shared/live';

const STATES_REACHED: Record<MaintenancePlan['state'], string[]> = {
  ok: [],
  due_soon: ['due_soon'],
  overdue: ['due_soon', 'overdue'],
};

export const pathOfPlan = (id: string): string => `/maintenance-plans/${id}`;
const audienceOf = ({ vehicleId }: WatchedPlan): Audience => ({ roles: MANAGERS, vehicleIds: [vehicleId] });

/**
 * The alerts that are still true, and one for the plan's state if it has none. Each has a premise of its own: when a
 * false alert comes true after all, people need a new notice and not the one that they have already dismissed.
 */
function alertsOf({ alerts, state, dueKm, dueOn, needsRequest }: WatchedPlan): Alerts {
  const due = `${dueKm ?? ''}:${dueOn ?? ''}:`;
  const kept = pickBy(alerts, (premise, told) => STATES_REACHED[state].includes(told) && !!premise?.startsWith(due));
  return needsRequest ? { [state]: `${due}${state}:${randomUUID()}`, ...kept } : kept;
}

/** A plan that needs a request has one standing notice, for its state; any other has none. Returns how many were sent. */
export async function updateAlerts(scope: Scope, watched: WatchedPlan[]): Promise<number> {
  const plans = watched.map((plan) => ({ ...plan, alerts: alertsOf(plan), before: plan.alerts }));
  await saveAlerts(
    scope,
    plans.filter(({ alerts, before }) => !isEqual(alerts, before)),
  );
  await reviewNotices(
    scope,
    plans
      .filter(({ before }) => Object.keys(before).length > 0)
      .map((plan) => ({
        refPath: pathOfPlan(plan.id),
        premises: plan.needsRequest ? [plan.alerts[plan.state] ?? ''] : [],
        readers: audienceOf(plan),
      })),
  );
  return notify(
    scope,
    plans
      .filter(({ needsRequest, alerts, before, state }) => needsRequest && alerts[state] !== before[state])
      .map((plan) => ({
        category: 'maintenance',
        title: `${plan.name} ${plan.state === 'overdue' ? 'overdue' : 'due soon'}: ${plan.plate}`,
        body: `${describeDue(plan)}.`,
        refPath: pathOfPlan(plan.id),
        premise: plan.alerts[plan.state],
        groupKey: `plans:${scope.today}`,
        ...audienceOf(plan),
      })),
  );
}

/** For the plans that fall due by the calendar, with no change to their facts. Null when none is left. */
export async function announceSomeDuePlans(scope: Scope, atMost: number): Promise<number | null> {
  const plans = await lockUnannouncedPlans(scope, atMost);
  if (plans.length === 0) return null;
  changed(scope, 'maintenancePlans', { vehicleIds: plans.map((plan) => plan.vehicleId) });
  return updateAlerts(scope, plans);
}
