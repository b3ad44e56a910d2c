import * as z from 'zod';
import { addDays, dayIn, formatDay, formatInstant, MINUTE_MS, timeIn, toInstant } from './dates';
import * as field from './fields';
import type { OpeningSpan, Workshop } from './workshops';

export const DEFAULT_DURATION_MIN = 60;
export const MAX_DURATION_MIN = 14 * 24 * 60;

/** The kinds of timeline entry that set a visit's slot and place. */
export const BOOKING_STEPS = ['scheduled', 'moved', 'rebooked', 'kept'];

/** A car at a workshop during `[start, end)`, in epoch milliseconds. */
export interface Stay {
  vehicleId: string;
  workshopId: string | null;
  workshop: string | null;
  start: number;
  end: number;
}

export interface BookedStay extends Stay {
  id: string;
  number: number;
  plate: string;
}

/** With what the manager put up with when booking it. */
export interface AgreedStay extends BookedStay {
  overbooked: boolean;
  outsideHours: boolean;
}

export const misfitSchema = z.enum(['car_elsewhere', 'closed', 'full']);
export type Misfit = z.infer<typeof misfitSchema>;

export const clashSchema = z.object({
  kind: z.enum(['car_elsewhere', 'car_there', 'workshop_full']),
  requestId: field.id,
  message: z.string(),
  canOverbook: z.boolean(),
});
export type Clash = z.infer<typeof clashSchema>;

const placeOf = (stay: Stay): string | undefined => stay.workshopId ?? stay.workshop?.toLowerCase();

/** A visit that is there at the first moment when the workshop has no room left. */
function fillsWorkshop(wanted: Stay, overlapping: BookedStay[], capacity: number): BookedStay | undefined {
  const there = overlapping.filter((stay) => placeOf(stay) === placeOf(wanted) && stay.vehicleId !== wanted.vehicleId);
  return there.find((arriving) => {
    const moment = Math.max(arriving.start, wanted.start);
    const cars = there.filter((stay) => stay.start <= moment && moment < stay.end).map((stay) => stay.vehicleId);
    return new Set(cars).size >= capacity;
  });
}

const during = <Other extends Stay>(wanted: Stay, stays: Other[]): Other[] =>
  stays.filter((stay) => stay.start < wanted.end && wanted.start < stay.end);

function obstacles(wanted: Stay, booked: BookedStay[], capacity: number | null): [Clash['kind'], BookedStay][] {
  const overlapping = during(wanted, booked);
  const found = overlapping
    .filter((stay) => stay.vehicleId === wanted.vehicleId)
    .map((stay): [Clash['kind'], BookedStay] => [
      placeOf(stay) === placeOf(wanted) ? 'car_there' : 'car_elsewhere',
      stay,
    ]);
  const filler = capacity === null ? undefined : fillsWorkshop(wanted, overlapping, capacity);
  return filler ? [...found, ['workshop_full', filler]] : found;
}

function describeStay({ start, end }: Stay, timeZone: string): string {
  return dayIn(start, timeZone) === dayIn(end, timeZone)
    ? `${formatInstant(start, timeZone)}–${timeIn(end, timeZone)}`
    : `${formatInstant(start, timeZone)} until ${formatInstant(end, timeZone)}`;
}

export function findClashes(wanted: Stay, booked: BookedStay[], capacity: number | null, timeZone: string): Clash[] {
  return obstacles(wanted, booked, capacity).map(([kind, other]) => {
    const visit = `#${other.number}, ${describeStay(other, timeZone)}`;
    const place = other.workshop ? ` at ${other.workshop}` : '';
    const message =
      kind === 'workshop_full'
        ? `${wanted.workshop} is full then: ${other.plate} is there (${visit}).`
        : `${other.plate} is already booked${place} then (${visit}).`;
    return { kind, requestId: other.id, message, canOverbook: kind !== 'car_elsewhere' };
  });
}

export function spansOn(day: string, hours: OpeningSpan[]): OpeningSpan[] {
  const weekday = Number(formatDay(day, 'i'));
  return hours.filter((span) => span.weekday === weekday).sort((a, b) => a.opens.localeCompare(b.opens));
}

function openTimesOn(day: string, hours: OpeningSpan[], timeZone: string): { opens: number; closes: number }[] {
  const at = (time: string): number | undefined =>
    toInstant(time === '24:00' ? `${addDays(day, 1)}T00:00` : `${day}T${time}`, timeZone)?.getTime();
  return spansOn(day, hours).flatMap((span) => {
    const [opens, closes] = [at(span.opens), at(span.closes)];
    return opens === undefined || closes === undefined ? [] : { opens, closes };
  });
}

/** The first moment of a stay at which the workshop is closed. */
export function firstClosed({ start, end }: Stay, hours: OpeningSpan[], timeZone: string): number | undefined {
  for (let at = start; at < end;) {
    const open = openTimesOn(dayIn(at, timeZone), hours, timeZone).find(
      ({ opens, closes }) => opens <= at && at < closes,
    );
    if (!open) return at;
    at = open.closes;
  }
  return undefined;
}

/** Whether its car will still be at another workshop, which no manager can put up with. */
export const isCarElsewhere = (stay: Stay, underWay: BookedStay[]): boolean =>
  obstacles(stay, underWay, null).some(([kind]) => kind === 'car_elsewhere');

/** Why a booked visit does not fit its workshop, leaving aside what a manager knew and chose. */
export function misfitOf(
  stay: AgreedStay,
  stays: AgreedStay[],
  { openingHours, capacity }: Pick<Workshop, 'openingHours' | 'capacity'>,
  timeZone: string,
): Misfit | null {
  if (!stay.outsideHours && firstClosed(stay, openingHours, timeZone) !== undefined) return 'closed';
  if (stay.overbooked || capacity === null) return null;
  const entitled = during(stay, stays).filter(({ overbooked }) => !overbooked);
  return fillsWorkshop(stay, entitled, capacity) ? 'full' : null;
}

export interface SlotSearch extends Omit<Stay, 'start' | 'end'> {
  day: string;
  notBefore: number;
  durationMin: number;
  openingHours: OpeningSpan[];
  capacity: number | null;
  timeZone: string;
}

const SLOT_STEP_MS = 30 * MINUTE_MS;

/** Every half hour of a day at which the whole visit fits the opening hours and clashes with nothing. */
export function freeSlotsOn(search: SlotSearch, booked: BookedStay[]): number[] {
  const { day, timeZone, capacity } = search;
  const length = search.durationMin * MINUTE_MS;
  const slots = new Set<number>();
  for (const { opens, closes } of openTimesOn(day, search.openingHours, timeZone)) {
    for (let start = opens; start + length <= closes; start += SLOT_STEP_MS) {
      const wanted = { ...search, start, end: start + length };
      if (start > search.notBefore && obstacles(wanted, booked, capacity).length === 0) slots.add(start);
    }
  }
  return [...slots];
}
