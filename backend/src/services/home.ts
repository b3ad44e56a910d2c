import { DAY_MS } from '@corporate-car/domain/dates';
import type { Home, homeEndpoint } from '@corporate-car/domain/home';
import { isManager } from '@corporate-car/domain/members';
import { ASK_FOR_READING_AFTER_DAYS } from '@corporate-car/domain/odometer';
import type { Context } from '../context';
import { itemsOf } from '../db/pages';
import { pageOfDocuments } from '../repositories/documents';
import { countFines } from '../repositories/fines';
import { countOpenIncidents, pageOfIncidents } from '../repositories/incidents';
import { countPlansNeedingRequest, pageOfPlans, vehiclesUnreadSince } from '../repositories/maintenancePlans';
import { managersToCall } from '../repositories/members';
import { countUnread } from '../repositories/notifications';
import { countHeldReadings } from '../repositories/odometer';
import { countToAcknowledge, pageOfPolicies } from '../repositories/policies';
import { countQueues, pageOfRequests } from '../repositories/serviceRequests';
import { countConcerns } from '../repositories/standings';
import { countUnanswered, findThread } from '../repositories/threads';
import { hasVehicles, pageOfVehicles } from '../repositories/vehicles';
import { freshenStandings } from './documents/standings';
import type { Service } from './shared/service';

/** `Promise.all` for the properties of an object. */
async function gather<T extends object>(parts: T): Promise<{ [K in keyof T]: Awaited<T[K]> }> {
  return Object.fromEntries(await Promise.all(Object.entries(parts).map(async ([key, part]) => [key, await part])));
}

async function latestPolicy(context: Context): Promise<Home['policies']['latest']> {
  const published = await itemsOf(pageOfPolicies(context, { status: 'published', limit: 1 }));
  return published.map(({ bodyMd, ...policy }) => policy)[0] ?? null;
}

export const getHome: Service<typeof homeEndpoint> = async (context) => {
  const { actor, now, today } = context;
  const manager = isManager(actor.role);
  await freshenStandings(context);
  const home = await gather({
    unreadNotifications: countUnread(context),
    hasVehicles: hasVehicles(context),
    vehicles:
      actor.vehicleIds.length > 0
        ? itemsOf(pageOfVehicles(context, { driverId: actor.id, archived: false, limit: 200 }))
        : [],
    managers: managersToCall(context),
    serviceRequests: gather({
      counts: countQueues(context),
      visits: itemsOf(pageOfRequests(context, { limit: 6, ...(manager ? { queue: 'today' } : { open: true }) })),
    }),
    maintenance: gather({
      duePlans: countPlansNeedingRequest(context),
      heldReadings: manager ? countHeldReadings(context) : 0,
      plans: manager ? [] : itemsOf(pageOfPlans(context, { limit: 3 })),
      readingWantedFor:
        actor.vehicleIds.length > 0
          ? vehiclesUnreadSince(context, new Date(now.getTime() - ASK_FOR_READING_AFTER_DAYS * DAY_MS))
          : [],
    }),
    documents: gather({
      counts: countConcerns(context),
      next: manager
        ? null
        : itemsOf(pageOfDocuments(context, { watched: true, limit: 1 })).then(([next]) => next ?? null),
    }),
    fines: countFines(context),
    incidents: gather({
      open: countOpenIncidents(context),
      accidents: itemsOf(pageOfIncidents(context, { kind: 'accident', status: 'reported', open: true, limit: 3 })),
    }),
    threads: gather({
      unanswered: countUnanswered(context),
      unread: manager ? 0 : findThread(context, actor.id).then((thread) => thread?.unread ?? 0),
    }),
    policies: gather({ latest: latestPolicy(context), toAcknowledge: manager ? 0 : countToAcknowledge(context) }),
  });
  const counters = {
    newRequests: home.serviceRequests.counts.needs_slot,
    openIncidents: home.incidents.open,
    unpaidFines: home.fines.unpaid,
    expiringDocuments: home.documents.counts.expiring,
    unansweredChats: home.threads.unanswered,
  };
  return { today, counters, ...home };
};
