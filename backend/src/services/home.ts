import { DAY_MS } from '@corporate-car/domain/dates';
import { MAX_PAGE_SIZE } from '@corporate-car/domain/endpoint';
import type { Home, homeEndpoint } from '@corporate-car/domain/home';
import { isManager } from '@corporate-car/domain/members';
import { ASK_FOR_READING_AFTER_DAYS } from '@corporate-car/domain/odometer';
import { unionBy } from 'es-toolkit';
import type { Context } from '../context';
import { itemsOf } from '../db/pages';
import { pageOfDocuments } from '../repositories/documents';
import { mostUrgentAccidents } from '../repositories/incidents';
import { pageOfPlans, vehiclesUnreadSince } from '../repositories/maintenancePlans';
import { managersToCall } from '../repositories/members';
import { countUnread, countUnreadRows } from '../repositories/notifications';
import { countToAcknowledge, pageOfPolicies } from '../repositories/policies';
import { countQueues, pageOfRequests } from '../repositories/serviceRequests';
import { countConcerns } from '../repositories/standings';
import { findThread } from '../repositories/threads';
import { hasVehicles, pageOfVehicles } from '../repositories/vehicles';
import { readCounters } from './counters';
import { freshenStandings } from './documents/standings';
import { gather } from './shared/gather';
import type { Service } from './shared/service';

async function latestPolicy(context: Context): Promise<Home['policies']['latest']> {
  const published = await itemsOf(pageOfPolicies(context, { status: 'published', limit: 1 }));
  return published.map(({ bodyMd, ...policy }) => policy)[0] ?? null;
}

/** The soonest few, and beyond them each one that still needs a request. */
async function plansToShow(context: Context): Promise<Home['maintenance']['plans']> {
  const [soonest, due] = await Promise.all([
    itemsOf(pageOfPlans(context, { limit: 3 })),
    itemsOf(pageOfPlans(context, { needsRequest: true, limit: MAX_PAGE_SIZE })),
  ]);
  return unionBy(soonest, due, ({ id }) => id);
}

export const getHome: Service<typeof homeEndpoint> = async (context) => {
  const { actor, now, today } = context;
  const manager = isManager(actor.role);
  await freshenStandings(context);
  const [queues, concerns] = [countQueues(context), countConcerns(context)];
  const home = await gather({
    counters: readCounters(context, { queues, concerns }),
    unreadRows: countUnreadRows(context),
    unreadNotifications: countUnread(context),
    hasVehicles: hasVehicles(context),
    vehicles:
      actor.vehicleIds.length > 0
        ? itemsOf(pageOfVehicles(context, { driverId: actor.id, archived: false, limit: 200 }))
        : [],
    managers: managersToCall(context),
    serviceRequests: gather({
      counts: queues,
      upcoming: manager ? itemsOf(pageOfRequests(context, { queue: 'upcoming', limit: 12 })) : [],
      visits: itemsOf(pageOfRequests(context, { limit: 6, ...(manager ? { queue: 'today' } : { open: true }) })),
    }),
    maintenance: gather({
      plans: manager ? [] : plansToShow(context),
      readingWantedFor:
        actor.vehicleIds.length > 0
          ? vehiclesUnreadSince(context, new Date(now.getTime() - ASK_FOR_READING_AFTER_DAYS * DAY_MS))
          : [],
    }),
    documents: gather({
      counts: concerns,
      next: manager
        ? null
        : itemsOf(pageOfDocuments(context, { watched: true, limit: 1 })).then(([next]) => next ?? null),
    }),
    incidents: gather({
      accidents: mostUrgentAccidents(context),
    }),
    threads: gather({
      unread: manager ? 0 : findThread(context, actor.id).then((thread) => thread?.unread ?? 0),
    }),
    policies: gather({ latest: latestPolicy(context), toAcknowledge: manager ? 0 : countToAcknowledge(context) }),
  });
  const { counters } = home;
  return {
    today,
    ...home,
    ...(actor.role === 'admin' && { serverTroubles: context.runtime.troubles }),
    maintenance: { ...home.maintenance, duePlans: counters.duePlans, heldReadings: counters.heldReadings },
    fines: { unpaid: counters.unpaidFines, toConfirm: counters.finesToConfirm },
    incidents: { ...home.incidents, open: counters.openIncidents },
    threads: { ...home.threads, unanswered: counters.unansweredChats },
  };
};
