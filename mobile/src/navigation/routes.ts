import type { DocumentType, OwnerType } from '@corporate-car/domain/documents';
import type { FineStatus } from '@corporate-car/domain/fines';
import type { ImportKind } from '@corporate-car/domain/imports';
import type { Incident } from '@corporate-car/domain/incidents';
import { ADMINS, EVERYONE, FLEET, MANAGERS, type Role, type Member } from '@corporate-car/domain/members';
import type { RequestStatus, WorkQueue } from '@corporate-car/domain/serviceRequests';
import type { Concern } from '@corporate-car/domain/standings';

type Roles = Role[] | ((params: { step?: string }) => Role[]);

/** A screen's address under /app, and who may open it. Its parameters are all text, since they travel in that address. */
const at = <Params = object>(path: string, roles: Roles = FLEET): { path: string; roles: Roles; params?: Params } => ({
  path,
  roles,
});

/** For a screen of several forms: these steps are a driver's too, and the rest are for managers. */
const driversMay =
  (...steps: string[]): Roles =>
  ({ step = '' }) =>
    steps.includes(step) ? FLEET : MANAGERS;

type Id = { id: string };
/** The unsent item that is being edited. */
type Draft = { draft?: string };
/** A list keeps its search in the address beside its filter, so that a link to the list replaces both. */
type Search = { q?: string };

export const TAB_ROUTES = {
  Home: at('', EVERYONE),
  Requests: at<Search & { show?: WorkQueue | RequestStatus | 'open' | 'all' }>('service-requests'),
  Documents: at<Search & { concern?: Concern }>('documents'),
  Chat: at<{ show?: 'unanswered' }>('threads'),
  Notifications: at<{ groupKey?: string }>('notifications', EVERYONE),
};

/** A record has the same path here as in the API, so a notice's `refPath` leads to it. */
export const STACK_ROUTES = {
  NewRequest: at<{ vehicleId?: string; planId?: string; documentId?: string; text?: string; draft?: string }>(
    'service-requests/new',
  ),
  Request: at<Id & Draft>('service-requests/:id'),
  RequestStep: at<Id & { step: 'book' | 'edit' | 'ask-to-move' | 'progress' | 'complete' | 'correct-cost' | 'cancel' }>(
    'service-requests/:id/:step(book|edit|ask-to-move|progress|complete|correct-cost|cancel)',
    driversMay('edit', 'ask-to-move', 'cancel'),
  ),
  Agenda: at<{ day?: string }>('agenda', MANAGERS),
  Workshops: at('workshops', MANAGERS),
  WorkshopForm: at<Partial<Id>>('workshops/edit', MANAGERS),
  Plans: at<{ vehicleId?: string; show?: 'due' }>('maintenance-plans'),
  PlanForm: at<Partial<Id> & { vehicleId?: string }>('maintenance-plans/edit', MANAGERS),
  Plan: at<Id>('maintenance-plans/:id'),
  Readings: at<{ vehicleId?: string }>('odometer-readings'),
  NewReading: at<{ vehicleId: string }>('vehicles/:vehicleId/odometer'),
  Glovebox: at('glovebox'),
  NewDocument: at<{ ownerType?: OwnerType; ownerId?: string; type?: DocumentType }>('documents/new'),
  DocumentSettings: at('documents/settings', MANAGERS),
  RenewMany: at('documents/renew', MANAGERS),
  OwnerDocuments: at<{ ownerType: OwnerType; ownerId: string }>('documents/of/:ownerType/:ownerId'),
  Document: at<Id>('documents/:id'),
  DocumentStep: at<Id & { step: 'edit' | 'renew' }>('documents/:id/:step'),
  Import: at<{ kind: ImportKind }>('import/:kind(vehicles|documents|fines)', MANAGERS),
  Vehicles: at<Search>('vehicles'),
  VehicleForm: at<Partial<Id>>('vehicles/edit', MANAGERS),
  Vehicle: at<Id>('vehicles/:id'),
  History: at<{ vehicleId?: string; from?: string; to?: string }>('expenses'),
  ExpenseForm: at<Partial<Id> & { vehicleId?: string; planId?: string; category?: 'service' }>(
    'expenses/edit',
    MANAGERS,
  ),
  Fines: at<{ status?: FineStatus }>('fines'),
  FineForm: at<Partial<Id>>('fines/edit', MANAGERS),
  Fine: at<Id>('fines/:id'),
  FineStep: at<Id & { step: 'mark-paid' | 'correct-payment' | 'dispute' | 'reopen' }>(
    'fines/:id/:step',
    driversMay('mark-paid', 'correct-payment', 'dispute'),
  ),
  Incidents: at<{ show?: 'open' | 'accidents' | 'resolved' }>('incidents'),
  Report: at<{ kind?: Incident['kind']; draft?: string }>('incidents/new'),
  CorrectReport: at<Id>('incidents/:id/correct'),
  Incident: at<Id>('incidents/:id'),
  Thread: at<Id & Draft>('threads/:id'),
  Policies: at('policies'),
  PolicyForm: at<Partial<Id>>('policies/edit', MANAGERS),
  Policy: at<Id>('policies/:id'),
  PolicyAcks: at<Id>('policies/:id/acks', MANAGERS),
  Tickets: at('support-tickets', EVERYONE),
  NewTicket: at('support-tickets/new', EVERYONE),
  Ticket: at<Id>('support-tickets/:id', EVERYONE),
  Members: at<Search & { status?: Member['status'] }>('members', MANAGERS),
  Invite: at('members/invite', MANAGERS),
  Member: at<Id>('members/:id', MANAGERS),
  DeletionRequests: at<{ show?: 'review' }>('deletion-requests', ADMINS),
  Erasure: at<Id>('deletion-requests/:id', ADMINS),
  Company: at('company', ADMINS),
  Server: at('server', ADMINS),
  NotificationSettings: at('notifications/settings', EVERYONE),
  Profile: at('profile', EVERYONE),
  Password: at('profile/password', EVERYONE),
  Outbox: at('outbox', EVERYONE),
};

export const ROUTES = { ...TAB_ROUTES, ...STACK_ROUTES };

type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
export type ParamsOf<Name extends RouteName> = NonNullable<Routes[Name]['params']>;

export function mayOpen(role: Role, name: RouteName, params: object = {}): boolean {
  const { roles } = ROUTES[name];
  return (typeof roles === 'function' ? roles(params) : roles).includes(role);
}
