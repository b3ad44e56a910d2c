import * as z from 'zod';
import { addDays, formatDay, formatInstant, MINUTE_MS, timeIn, toInstant, wallTime } from './dates';
import * as field from './fields';
import type { OpeningSpan } from './workshops';

export const DEFAULT_DURATION_MIN = 60;
export const MAX_DURATION_MIN = 14 * 24 * 60;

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

function obstacles(wanted: Stay, booked: BookedStay[], capacity: number | null): [Clash['kind'], BookedStay][] {
  const overlapping = booked.filter((stay) => stay.start < wanted.end && wanted.start < stay.end);
  const found = overlapping
    .filter((stay) => stay.vehicleId === wanted.vehicleId)
    .map((stay): [Clash['kind'], BookedStay] => [
      placeOf(stay) === placeOf(wanted) ? 'car_there' : 'car_elsewhere',
      stay,
    ]);
  const filler = capacity === null ? undefined : fillsWorkshop(wanted, overlapping, capacity);
  return filler ? [...found, ['workshop_full', filler]] : found;
}

export function findClashes(wanted: Stay, booked: BookedStay[], capacity: number | null, timeZone: string): Clash[] {
  return obstacles(wanted, booked, capacity).map(([kind, other]) => {
    const visit = `#${other.number}, ${formatInstant(other.start, timeZone)}–${timeIn(other.end, timeZone)}`;
    const place = other.workshop ? ` at ${other.workshop}` : '';
    const message =
      kind === 'workshop_full'
        ? `${wanted.workshop} is full then: ${other.plate} is there (${visit}).`
        : `${other.plate} is already booked${place} then (${visit}).`;
    return { kind, requestId: other.id, message, canOverbook: kind !== 'car_elsewhere' };
  });
}

function spansOn(day: string, hours: OpeningSpan[]): OpeningSpan[] {
  const weekday = Number(formatDay(day, 'i'));
  return hours.filter((span) => span.weekday === weekday).sort((a, b) => a.opens.localeCompare(b.opens));
}

export function isOpenAt(at: number, hours: OpeningSpan[], timeZone: string): boolean {
  const [day = '', time = ''] = wallTime(at, timeZone).split('T');
  return spansOn(day, hours).some((span) => span.opens <= time && time < span.closes);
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
  const at = (time: string): number | undefined =>
    toInstant(time === '24:00' ? `${addDays(day, 1)}T00:00` : `${day}T${time}`, timeZone)?.getTime();
  const slots = new Set<number>();
  for (const span of spansOn(day, search.openingHours)) {
    const [opens, closes] = [at(span.opens), at(span.closes)];
    if (opens === undefined || closes === undefined) continue;
    for (let start = opens; start + length <= closes; start += SLOT_STEP_MS) {
      const wanted = { ...search, start, end: start + length };
      if (start > search.notBefore && obstacles(wanted, booked, capacity).length === 0) slots.add(start);
    }
  }
  return [...slots];
}
