import type { Home } from '@corporate-car/domain/home';
import { USUAL_MAX_KM_PER_DAY } from '@corporate-car/domain/mileage';
import type { ServiceRequest } from '@corporate-car/domain/serviceRequests';

const fromFormerVisit = (visit: ServiceRequest): ServiceRequest => ({
  ...visit,
  late: false,
  misfit: null,
  broughtBy: visit.driverName,
  startedAt: null,
});

/**
 * A Home that release 1.0.0 saved, with the fields that it lacks. They are filled in from its other parts, and what that
 * release did not count is 0.
 */
export function fromFormerHome(home: Home): Home {
  const { documents, fines, incidents, maintenance, serviceRequests } = home;
  const queues = serviceRequests.counts;
  return {
    ...home,
    counters: {
      ...home.counters,
      askedToMove: queues.asked_to_move,
      slotsPassed: queues.slot_passed,
      unconfirmedVisits: queues.unconfirmed,
      visitsToday: queues.today,
      expiredDocuments: documents.counts.expired,
      missingDocuments: documents.counts.missing,
      gapsInCover: documents.counts.gap,
      finesToConfirm: fines.toConfirm,
      unacknowledgedAccidents: incidents.accidents.length,
      duePlans: maintenance.duePlans,
      heldReadings: maintenance.heldReadings,
      lateVisits: 0,
      misfitVisits: 0,
      disputedFines: 0,
      erasuresToReview: 0,
    },
    unreadRows: home.unreadNotifications,
    vehicles: home.vehicles.map((vehicle) => ({ ...vehicle, maxKmPerDay: USUAL_MAX_KM_PER_DAY })),
    serviceRequests: {
      counts: { ...queues, late: 0, misfit: 0 },
      visits: serviceRequests.visits.map(fromFormerVisit),
      upcoming: [],
    },
    incidents: {
      ...incidents,
      accidents: incidents.accidents.map((each) => ({ ...each, occurredAt: each.createdAt, loggedById: null })),
    },
  };
}
