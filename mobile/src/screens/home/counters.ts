import { applyTo, COUNTERS, type ByList, type CounterName } from '@corporate-car/domain/counters';
import type { IconName } from '../../components/Icon';
import { go } from '../../navigation/go';
import type { Tone } from '../../theme';

const SCREENS: ByList<void> = {
  '/service-requests': ({ queue }) => go('Requests', { show: queue }),
  '/documents/overview': (filter) => go('Documents', filter),
  '/fines': (filter) => go('Fines', filter),
  '/incidents': ({ kind }) => go('Incidents', { show: kind ? 'accidents' : 'open' }),
  '/threads': () => go('Chat', { show: 'unanswered' }),
  '/maintenance-plans': () => go('Plans', { show: 'due' }),
  '/odometer-readings/held': () => go('Readings'),
  '/deletion-requests': () => go('DeletionRequests', { show: 'review' }),
};

export const openCounter = (name: CounterName): void => applyTo(COUNTERS[name], SCREENS);

export interface CounterLook {
  name: CounterName;
  label: string;
  icon: IconName;
  tone: Tone;
}

export const TILES: CounterLook[] = [
  { name: 'newRequests', label: 'New requests', icon: 'construct', tone: 'amber' },
  { name: 'openIncidents', label: 'Open incidents', icon: 'warning', tone: 'bad' },
  { name: 'unpaidFines', label: 'Unpaid fines', icon: 'receipt', tone: 'violet' },
  { name: 'expiringDocuments', label: 'Expiring documents', icon: 'document-text', tone: 'caution' },
  { name: 'unansweredChats', label: 'Unanswered chats', icon: 'chatbubbles', tone: 'sky' },
];

/** The most urgent first. A row shows only while it counts something. */
export const ATTENTION: CounterLook[] = [
  { name: 'unacknowledgedAccidents', label: 'Accidents to acknowledge', icon: 'warning', tone: 'bad' },
  { name: 'expiredDocuments', label: 'Expired documents', icon: 'alert-circle', tone: 'bad' },
  { name: 'missingDocuments', label: 'Missing documents', icon: 'help-circle', tone: 'bad' },
  { name: 'slotsPassed', label: 'Visits whose slot passed', icon: 'alarm', tone: 'bad' },
  { name: 'lateVisits', label: 'Cars late at the workshop', icon: 'timer', tone: 'bad' },
  { name: 'misfitVisits', label: 'Visits that no longer fit', icon: 'storefront', tone: 'caution' },
  { name: 'askedToMove', label: 'Drivers asking for another time', icon: 'swap-horizontal', tone: 'caution' },
  { name: 'newRequests', label: 'Requests that need a slot', icon: 'calendar', tone: 'amber' },
  { name: 'gapsInCover', label: 'Gaps in cover', icon: 'remove-circle', tone: 'caution' },
  { name: 'duePlans', label: 'Maintenance due', icon: 'speedometer', tone: 'caution' },
  { name: 'heldReadings', label: 'Odometer readings held', icon: 'pause-circle', tone: 'caution' },
  { name: 'disputedFines', label: 'Disputed fines', icon: 'hand-left', tone: 'sky' },
  { name: 'finesToConfirm', label: 'Fine payments to confirm', icon: 'receipt', tone: 'violet' },
  { name: 'erasuresToReview', label: 'Erased members with mentions to review', icon: 'trash-bin', tone: 'caution' },
  { name: 'unconfirmedVisits', label: 'Visits not yet confirmed', icon: 'hourglass', tone: 'violet' },
];
