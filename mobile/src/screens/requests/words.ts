import type { Misfit } from '@corporate-car/domain/booking';
import { formatDay } from '@corporate-car/domain/dates';
import { SLOT_PASSES_AFTER_MS, type ServiceRequest, type WorkQueue } from '@corporate-car/domain/serviceRequests';
import type { TimelineEntry } from '@corporate-car/domain/timeline';
import { kilometres, sentenceCase, shortened } from '@corporate-car/domain/words';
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

export const MISFITS: Record<Misfit, string> = {
  car_elsewhere: 'The car will still be at another workshop',
  closed: 'No longer fits the opening hours',
  full: 'The workshop no longer has room then',
};

type Timed = Pick<ServiceRequest, 'status' | 'slotAt' | 'slotPassed' | 'expectedReadyAt' | 'late'>;

/** A saved answer grows old, so the time is asked as well as the server's word. */
export function shownStatus({ status, slotAt, slotPassed, expectedReadyAt, late }: Timed, now: number): Status {
  const reached = (at: string | null, after = 0): boolean => at !== null && Date.parse(at) + after <= now;
  if (status === 'scheduled' && (slotPassed || reached(slotAt, SLOT_PASSES_AFTER_MS))) return 'slot_passed';
  return status === 'in_progress' && (late || reached(expectedReadyAt)) ? 'late' : status;
}

/** A coming visit is the business of the car's present drivers, whoever asked for it. */
export const whoseVisit = ({ status, broughtBy, driverName }: ServiceRequest): string =>
  status === 'scheduled' ? (broughtBy ?? 'No driver') : driverName;

/** The slot, or the start of the work if that came first. */
export const beginningOf = ({ slotAt, startedAt }: ServiceRequest): string | null =>
  startedAt && slotAt && startedAt < slotAt ? startedAt : slotAt;

/** What the request is waiting for. */
export function outlookOf(request: ServiceRequest, { when }: AccountView, now: number): Line {
  const { status, askedDate, confirmedAt, expectedReadyAt, misfit } = request;
  if (status === 'new') return ['hourglass-outline', 'Waiting for a slot'];
  if (status === 'in_progress') {
    if (!expectedReadyAt) return ['flag-outline', 'In the workshop', 'sky'];
    return shownStatus(request, now) === 'late'
      ? ['flag-outline', `Was due ${when(expectedReadyAt)}`, 'bad']
      : ['flag-outline', `Ready by ${when(expectedReadyAt)}`, 'sky'];
  }
  if (status !== 'scheduled') return ['flag-outline', null];
  const wish = askedDate && `Asked to move to ${formatDay(askedDate, 'EEE d MMM')}`;
  if (misfit) return ['warning-outline', [MISFITS[misfit], wish].filter(Boolean).join('. '), 'caution'];
  if (wish) return ['swap-horizontal-outline', wish, 'caution'];
  return confirmedAt ? ['checkmark-done-outline', 'Confirmed', 'good'] : ['hourglass-outline', 'Not yet confirmed'];
}

function describeCorrection(details: TimelineEntry['details'], money: AccountView['money']): string {
  const line = (name: string, [before, after]: unknown[], words: (value: never) => string): string[] => {
    const [from, to] = [before, after].map((value) => (value == null ? 'blank' : words(value as never)));
    return from === to ? [] : [`${name} corrected from ${from} to ${to}`];
  };
  const lines = [
    ...line('Cost', [details.oldCostMinor, details.costMinor], money),
    ...line('Date', [details.oldCompletedOn, details.completedOn], formatDay),
    ...line('Odometer', [details.oldOdometerKm, details.odometerKm], kilometres),
  ];
  return lines.join('\n') || 'Details corrected';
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
    cost_corrected: () => describeCorrection(details, money),
  };
  return words[kind]?.() ?? sentenceCase(kind);
}

export const describeDuration = (minutes: number): string =>
  minutes % 60 === 0 ? `${minutes / 60} h` : `${minutes} min`;

export const headingOf = ({ number, plate, description }: ServiceRequest): { title: string; subtitle: string } => ({
  title: `#${number} · ${plate}`,
  subtitle: shortened(description),
});
