import type { DocumentType, OwnerType } from '@corporate-car/domain/documents';
import type { FineStatus } from '@corporate-car/domain/fines';
import type { ImportKind } from '@corporate-car/domain/imports';
import type { Incident } from '@corporate-car/domain/incidents';
import type { RequestStatus, WorkQueue } from '@corporate-car/domain/serviceRequests';
import type { Concern } from '@corporate-car/domain/standings';

/** A screen's address under /app. Its parameters are all text, since they travel in that address. */
const at = <Params = object>(path: string): { path: string; params?: Params } => ({ path });

type Id = { id: string };

export const TAB_ROUTES = {
  Home: at(''),
  Requests: at<{ show?: WorkQueue | RequestStatus | 'all' }>('service-requests'),
  Documents: at<{ concern?: Concern }>('documents'),
  Chat: at<{ show?: 'unanswered' }>('threads'),
  Notifications: at<{ groupKey?: string }>('notifications'),
};

/** A record has the same path here as in the API, so a notice's `refPath` leads to it. */
export const STACK_ROUTES = {
  NewRequest: at<{ vehicleId?: string; planId?: string; documentId?: string; text?: string; draft?: string }>(
    'service-requests/new',
  ),
  Request: at<Id>('service-requests/:id'),
  RequestStep: at<Id & { step: 'book' | 'edit' | 'ask-to-move' | 'progress' | 'complete' | 'correct-cost' | 'cancel' }>(
    'service-requests/:id/:step(book|edit|ask-to-move|progress|complete|correct-cost|cancel)',
  ),
  Agenda: at<{ day?: string }>('agenda'),
  Workshops: at('workshops'),
  WorkshopForm: at<Partial<Id>>('workshops/edit'),
  Plans: at<{ vehicleId?: string; show?: 'due' }>('maintenance-plans'),
  PlanForm: at<Partial<Id> & { vehicleId?: string }>('maintenance-plans/edit'),
  Plan: at<Id>('maintenance-plans/:id'),
  Readings: at<{ vehicleId?: string }>('odometer-readings'),
  NewReading: at<{ vehicleId: string }>('vehicles/:vehicleId/odometer'),
  Glovebox: at('glovebox'),
  NewDocument: at<{ ownerType?: OwnerType; ownerId?: string; type?: DocumentType }>('documents/new'),
  RenewMany: at('documents/renew'),
  OwnerDocuments: at<{ ownerType: OwnerType; ownerId: string }>('documents/of/:ownerType/:ownerId'),
  Document: at<Id>('documents/:id'),
  DocumentStep: at<Id & { step: 'edit' | 'renew' }>('documents/:id/:step'),
  Import: at<{ kind: ImportKind }>('import/:kind(vehicles|documents|fines)'),
  Vehicles: at('vehicles'),
  VehicleForm: at<Partial<Id>>('vehicles/edit'),
  Vehicle: at<Id>('vehicles/:id'),
  History: at<{ vehicleId?: string }>('expenses'),
  ExpenseForm: at<Partial<Id> & { vehicleId?: string; planId?: string; category?: 'service' }>('expenses/edit'),
  Fines: at<{ status?: FineStatus }>('fines'),
  FineForm: at<Partial<Id>>('fines/edit'),
  Fine: at<Id>('fines/:id'),
  FineStep: at<Id & { step: 'mark-paid' | 'dispute' | 'reopen' }>('fines/:id/:step'),
  Incidents: at<{ show?: 'open' | 'resolved' }>('incidents'),
  Report: at<{ kind?: Incident['kind']; draft?: string }>('incidents/new'),
  Incident: at<Id>('incidents/:id'),
  Thread: at<Id>('threads/:id'),
  Policies: at('policies'),
  PolicyForm: at<Partial<Id>>('policies/edit'),
  Policy: at<Id>('policies/:id'),
  PolicyAcks: at<Id>('policies/:id/acks'),
  Tickets: at('support-tickets'),
  NewTicket: at('support-tickets/new'),
  Ticket: at<Id>('support-tickets/:id'),
  Members: at('members'),
  Invite: at('members/invite'),
  Member: at<Id>('members/:id'),
  DeletionRequests: at('deletion-requests'),
  Company: at('company'),
  NotificationSettings: at('notifications/settings'),
  Profile: at('profile'),
  Password: at('profile/password'),
  Outbox: at('outbox'),
};

type Routes = typeof TAB_ROUTES & typeof STACK_ROUTES;
export type RouteName = keyof Routes;
export type ParamsOf<Name extends RouteName> = NonNullable<Routes[Name]['params']>;
