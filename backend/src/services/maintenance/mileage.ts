import { addDays, startOfDay } from '@corporate-car/domain/dates';
import { judgeReadings, type ReadingFacts } from '@corporate-car/domain/mileage';
import { memoize } from 'es-toolkit';
import type { Scope } from '../../context';
import { lockOdometers, readingsOfVehicles, saveVerdicts, showOnVehicles } from '../../repositories/mileage';
import { recomputePlans } from '../../repositories/planCycles';
import { consequence } from '../shared/consequences';
import { changed } from '../shared/live';
import { updateAlerts } from './planAlerts';

async function workOutOdometers(scope: Scope, vehicleIds: string[]): Promise<void> {
  const { timeZone } = scope.company;
  const spanOf = memoize((day: string): Pick<ReadingFacts, 'from' | 'to'> => ({
    from: startOfDay(day, timeZone).getTime(),
    to: startOfDay(addDays(day, 1), timeZone).getTime() - 1,
  }));
  const judged = (await readingsOfVehicles(scope, vehicleIds)).map(({ vehicleId, readings }) => ({
    id: vehicleId,
    ...judgeReadings(
      readings.map((reading) => ({
        ...reading,
        ...(reading.takenOn ? spanOf(reading.takenOn) : { from: reading.at, to: reading.at }),
      })),
    ),
  }));
  await saveVerdicts(
    scope,
    judged
      .flatMap(({ verdicts }) => verdicts)
      .filter(({ reading, status, at }) => status !== reading.status || at !== reading.at)
      .map(({ reading, status, at }) => ({ id: reading.id, status, takenAt: new Date(at).toISOString() })),
  );
  await showOnVehicles(
    scope,
    judged.flatMap(({ id, latest, maxKmPerDay }) =>
      latest ? { id, km: latest.km, at: new Date(latest.at), maxKmPerDay } : [],
    ),
  );
  changed(scope, 'vehicles', { id: vehicleIds.length === 1 ? vehicleIds[0] : undefined, vehicleIds });
  changed(scope, 'odometer', { vehicleIds });
}

/** The second half of `mileageChanged`, for locked vehicles whose readings are as they were. */
export async function workOutPlans(scope: Scope, vehicleIds: string[]): Promise<void> {
  const plans = await recomputePlans(scope, vehicleIds);
  await updateAlerts(scope, plans);
  if (plans.length > 0) changed(scope, 'maintenancePlans', { vehicleIds });
}

/** Which readings count, what each vehicle shows, where its plans stand, and which of their alerts apply. */
export const mileageChanged = consequence(async (scope, vehicleIds) => {
  await lockOdometers(scope, vehicleIds);
  await workOutOdometers(scope, vehicleIds);
  await workOutPlans(scope, vehicleIds);
});
