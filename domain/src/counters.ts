import type { FineStatus } from './fines';
import { ADMINS, FLEET, MANAGERS, type Role } from './members';
import type { WorkQueue } from './serviceRequests';
import type { Concern } from './standings';

/** The lists that Home counts, by their paths, each with the filters that a counter may use. */
export interface Filters {
  '/service-requests': { queue: WorkQueue };
  /** Its rows are owners, and the count is of their documents. */
  '/documents/overview': { concern: Concern };
  '/fines': { status: FineStatus };
  '/incidents': { open: true; kind?: 'accident'; status?: 'reported' };
  '/threads': { unanswered: true };
  '/maintenance-plans': { needsRequest: true };
  '/odometer-readings/held': Record<string, never>;
  '/deletion-requests': { review: true };
}

export type ListPath = keyof Filters;
export type Counter<Path extends ListPath = ListPath> = {
  [P in Path]: { list: P; filter: Filters[P]; roles: Role[] };
}[Path];

const counter = <Path extends ListPath>(list: Path, filter: Filters[Path], roles = FLEET): Counter<Path> => ({
  list,
  filter,
  roles,
});

/**
 * A counter is a list with a filter. The server counts by running that list and the app opens it, so the two cannot
 * disagree. For a role that is not named, it is 0.
 */
export const COUNTERS = {
  newRequests: counter('/service-requests', { queue: 'needs_slot' }),
  askedToMove: counter('/service-requests', { queue: 'asked_to_move' }),
  slotsPassed: counter('/service-requests', { queue: 'slot_passed' }),
  lateVisits: counter('/service-requests', { queue: 'late' }),
  misfitVisits: counter('/service-requests', { queue: 'misfit' }),
  unconfirmedVisits: counter('/service-requests', { queue: 'unconfirmed' }),
  visitsToday: counter('/service-requests', { queue: 'today' }),
  expiredDocuments: counter('/documents/overview', { concern: 'expired' }),
  missingDocuments: counter('/documents/overview', { concern: 'missing' }),
  gapsInCover: counter('/documents/overview', { concern: 'gap' }),
  expiringDocuments: counter('/documents/overview', { concern: 'expiring' }),
  unpaidFines: counter('/fines', { status: 'unpaid' }),
  finesToConfirm: counter('/fines', { status: 'pending_confirmation' }),
  disputedFines: counter('/fines', { status: 'disputed' }),
  openIncidents: counter('/incidents', { open: true }),
  unacknowledgedAccidents: counter('/incidents', { kind: 'accident', status: 'reported', open: true }, MANAGERS),
  unansweredChats: counter('/threads', { unanswered: true }),
  duePlans: counter('/maintenance-plans', { needsRequest: true }),
  heldReadings: counter('/odometer-readings/held', {}, MANAGERS),
  erasuresToReview: counter('/deletion-requests', { review: true }, ADMINS),
} satisfies Record<string, Counter>;

export type CounterName = keyof typeof COUNTERS;

/** A function for each list, which takes that list's filter. */
export type ByList<Result> = { [Path in ListPath]: (filter: Filters[Path]) => Result };

export const applyTo = <Path extends ListPath, Result>(
  { list, filter }: Counter<Path>,
  byList: ByList<Result>,
): Result => byList[list](filter);
