import { applyTo, COUNTERS, type ByList, type Counter, type CounterName } from '@corporate-car/domain/counters';
import type { WorkQueue } from '@corporate-car/domain/serviceRequests';
import type { ConcernCounts } from '@corporate-car/domain/standings';
import { mapValues } from 'es-toolkit';
import type { Context } from '../context';
import { countOf } from '../db/pages';
import { pageOfDeletionRequests } from '../repositories/deletionRequests';
import { pageOfFines } from '../repositories/fines';
import { pageOfIncidents } from '../repositories/incidents';
import { pageOfPlans } from '../repositories/maintenancePlans';
import { pageOfHeldReadings } from '../repositories/odometer';
import { pageOfThreads } from '../repositories/threads';
import { gather } from './shared/gather';

/** These two lists count all of their filters in one pass. */
interface Tallies {
  queues: Promise<Record<WorkQueue, number>>;
  concerns: Promise<ConcernCounts>;
}

export function readCounters(context: Context, { queues, concerns }: Tallies): Promise<Record<CounterName, number>> {
  const lists: ByList<Promise<number>> = {
    '/service-requests': async ({ queue }) => (await queues)[queue],
    '/documents/overview': async ({ concern }) => (await concerns)[concern],
    '/fines': (filter) => countOf((page) => pageOfFines(context, { ...filter, ...page })),
    '/incidents': (filter) => countOf((page) => pageOfIncidents(context, { ...filter, ...page })),
    '/threads': (filter) => countOf((page) => pageOfThreads(context, { ...filter, ...page })),
    '/maintenance-plans': (filter) => countOf((page) => pageOfPlans(context, { ...filter, ...page })),
    '/odometer-readings/held': () => countOf((page) => pageOfHeldReadings(context, page)),
    '/deletion-requests': (filter) => countOf((page) => pageOfDeletionRequests(context, { ...filter, ...page })),
  };
  return gather(
    mapValues(COUNTERS, (counter: Counter) =>
      counter.roles.includes(context.actor.role) ? applyTo(counter, lists) : 0,
    ),
  );
}
