import type { NotificationCategory } from './notifications';

/** What can change. The app tags its cached answers with the same words. */
export const TOPICS = [
  'me',
  'company',
  'members',
  'vehicles',
  'serviceRequests',
  'workshops',
  'maintenancePlans',
  'odometer',
  'expenses',
  'documents',
  'fines',
  'incidents',
  'threads',
  'policies',
  'supportTickets',
  'deletionRequests',
  'notifications',
  'health',
] as const;
export type Topic = (typeof TOPICS)[number];

/** The work that reports its progress to the member who asked for it. */
export type LongWork = 'import' | 'plans' | 'renewals';

export interface Progress {
  name: LongWork;
  done: number;
  total: number;
}

/** What `GET /events` sends. Events point at records and carry none of their content. */
export type LiveEvent =
  | { type: 'change'; topic: Topic; id?: string }
  | { type: 'notification'; category: NotificationCategory; refPath?: string }
  | ({ type: 'progress' } & Progress)
  /** Events may have been missed, or what the user may see has changed: fetch everything again. */
  | { type: 'resync' };

export const PING_INTERVAL_MS = 15_000;
