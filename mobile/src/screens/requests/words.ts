import { formatDay } from '@corporate-car/domain/dates';
import type { ServiceRequest, WorkQueue } from '@corporate-car/domain/serviceRequests';
import type { TimelineEntry } from '@corporate-car/domain/timeline';
import { sentenceCase, shortened } from '@corporate-car/domain/words';
import type { Line } from '../../components/RecordCard';
import type { Status } from '../../components/Tag';
import type { AccountView } from '../../hooks/useAccount';

export const QUEUE_NAMES: Record<WorkQueue, string> = {
  needs_slot: 'Needs a slot',
  asked_to_move: 'Asked to move',
  slot_passed: 'Slot passed',
  late: 'Late',
  misfit: 'No longer fits',
  unconfirmed: 'Unconfirmed',
  today: 'Today',
  in_workshop: 'In the workshop',
  upcoming: 'Upcoming',
};

export const shownStatus = ({ status, slotPassed }: Pick<ServiceRequest, 'status' | 'slotPassed'>): Status =>
  slotPassed ? 'slot_passed' : status;

/** What the request is waiting for. */
export function outlookOf(request: ServiceRequest, { when }: AccountView): Line {
  const { status, askedDate, confirmedAt, expectedReadyAt } = request;
  if (status === 'new') return ['hourglass-outline', 'Waiting for a slot'];
  if (status === 'in_progress')
    return ['flag-outline', expectedReadyAt ? `Ready by ${when(expectedReadyAt)}` : 'In the workshop', 'sky'];
  if (status !== 'scheduled') return ['flag-outline', null];
  if (askedDate) return ['swap-horizontal-outline', `Asked to move to ${formatDay(askedDate, 'EEE d MMM')}`, 'caution'];
  return confirmedAt ? ['checkmark-done-outline', 'Confirmed', 'good'] : ['hourglass-outline', 'Not yet confirmed'];
}

export function describeStep({ kind, details }: TimelineEntry, { when, money }: AccountView): string {
  const time = (name: string): string => when(String(details[name]));
  const place = details.workshop ? ` at ${details.workshop}` : '';
  const slot = (): string => `${time('slotAt')}${place}${details.overbooked ? ' (overbooked)' : ''}`;
  const ready = details.expectedReadyAt ? `, ready by ${time('expectedReadyAt')}` : '';
  const words: Record<string, () => string> = {
    created: () => 'Requested',
    scheduled: () => `Booked for ${slot()}`,
    moved: () => `Moved from ${time('oldSlotAt')} to ${slot()}`,
    rebooked: () => `Changed to ${slot()}`,
    kept: () => `Stays at ${slot()}`,
    asked_to_move: () => `Asked for ${formatDay(String(details.date))} instead`,
    started: () => `Work started${ready}`,
    progress: () => `Update${ready}`,
    completed: () => `Done for ${money(Number(details.costMinor))}`,
    cost_corrected: () =>
      `Cost corrected from ${money(Number(details.oldCostMinor))} to ${money(Number(details.costMinor))}`,
  };
  return words[kind]?.() ?? sentenceCase(kind);
}

export const describeDuration = (minutes: number): string =>
  minutes % 60 === 0 ? `${minutes / 60} h` : `${minutes} min`;

export const headingOf = ({ number, plate, description }: ServiceRequest): { title: string; subtitle: string } => ({
  title: `#${number} · ${plate}`,
  subtitle: shortened(description),
});
