import { addDays as plusDays } from 'date-fns/addDays';
import { addMonths as plusMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';

// A "day" is YYYY-MM-DD, a "wall time" YYYY-MM-DDTHH:MM in the company's zone, an "instant" a point in time.
export type Instant = Date | string | number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Noon in this machine's zone, which date-fns counts in, and which no change of the clocks moves to another day.
const noonOf = (day: string): Date =>
  new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8)), 12);
const dayOf = (date: Date): string => formatISO(date, { representation: 'date' });

/** "30 Jun 2027", or any date-fns pattern. */
export const formatDay = (day: string, pattern = 'd MMM yyyy'): string => format(noonOf(day), pattern);
export const addDays = (day: string, days: number): string => dayOf(plusDays(noonOf(day), days));
/** Month ends clamp: 31 August plus six months is the last day of February. */
export const addMonths = (day: string, months: number): string => dayOf(plusMonths(noonOf(day), months));
export const daysBetween = (from: string, to: string): number => differenceInCalendarDays(noonOf(to), noonOf(from));

const clocks = new Map<string, Intl.DateTimeFormat>();

function clockFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  let clock = clocks.get(key);
  if (!clock) {
    const two = '2-digit';
    const parts = { year: 'numeric', month: two, day: two, hour: two, minute: two } as const;
    clock = new Intl.DateTimeFormat('en-GB', { timeZone, hour12: false, ...parts });
    clocks.set(key, clock);
  }
  return clock;
}

export function isTimeZone(name: string): boolean {
  try {
    clockFor(name);
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}

// `Intl` is slow, and the same few minutes come up for request after request, and row after row.
const wallTimes = new Map<string, string>();
const MAX_WALL_TIMES = 1000;

export function wallTime(at: Instant, timeZone: string): string {
  const key = `${Math.floor(new Date(at).getTime() / MINUTE_MS)} ${timeZone}`;
  const known = wallTimes.get(key);
  if (known) return known;
  // Read from `format`, since Hermes on iOS has no dependable `formatToParts`.
  const [day, month, year, hour, minute] = clockFor(timeZone).format(new Date(at)).split(/\D+/);
  const wall = `${year}-${month}-${day}T${hour}:${minute}`;
  if (wallTimes.size === MAX_WALL_TIMES) wallTimes.clear();
  wallTimes.set(key, wall);
  return wall;
}

export const dayIn = (at: Instant, timeZone: string): string => wallTime(at, timeZone).slice(0, 10);
export const timeIn = (at: Instant, timeZone: string): string => wallTime(at, timeZone).slice(11);

/** Whether it waited for longer than typing it, or a clock that is slightly off, would explain. */
export const arrivedLate = (writtenAt: string, arrivedAt: string): boolean =>
  Date.parse(arrivedAt) - Date.parse(writtenAt) > 5 * MINUTE_MS;

/** "Thu 3 Jun 2027, 09:00" in company time. */
export const formatInstant = (at: Instant, timeZone: string, pattern = 'EEE d MMM yyyy'): string =>
  `${formatDay(dayIn(at, timeZone), pattern)}, ${timeIn(at, timeZone)}`;

/**
 * Reads ISO 8601 text, taking it as company time when it has no offset.
 * A wall time that the clocks skip gives null; one that occurs twice means the first.
 */
export function toInstant(value: string, timeZone: string): Date | null {
  if (/(Z|[+-]\d\d:\d\d)$/.test(value)) return new Date(value);
  const wall = value.slice(0, 16);
  const wallAsUtc = Date.parse(`${wall}Z`);
  const offsetAt = (at: number): number => Date.parse(`${wallTime(at, timeZone)}Z`) - at;
  const matches = [wallAsUtc - DAY_MS, wallAsUtc + DAY_MS]
    .map((near) => Date.parse(`${value}Z`) - offsetAt(near))
    .filter((at) => wallTime(at, timeZone) === wall);
  return matches.length > 0 ? new Date(Math.min(...matches)) : null;
}

export function startOfDay(day: string, timeZone: string): Date {
  // Some zones put their clocks forward at midnight.
  return toInstant(`${day}T00:00`, timeZone) ?? toInstant(`${day}T01:00`, timeZone) ?? new Date(`${day}T00:00Z`);
}
