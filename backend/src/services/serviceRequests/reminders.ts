import { visitReminder } from '@corporate-car/domain/reminders';
import type { Scope } from '../../context';
import { takeTurn } from '../../repositories/companies';
import { lockVisitsToRemind } from '../../repositories/visits';
import { notify } from '../shared/live';
import { stepPremise } from './notices';

/** Reminds each of a car's drivers once, or the managers if it has none. Returns how many notifications that made. */
export async function remindOfVisits(scope: Scope): Promise<number> {
  await takeTurn(scope, 'reminders');
  const visits = await lockVisitsToRemind(scope);
  return notify(
    scope,
    visits.map((visit) => ({
      ...visitReminder(visit, scope.company.timeZone),
      category: 'maintenance',
      premise: stepPremise(visit),
      userIds: visit.userIds,
    })),
  );
}
