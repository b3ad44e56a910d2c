import { groupBy } from '@corporate-car/domain/lists';
import type { OpeningSpan } from '@corporate-car/domain/workshops';

export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Days that open and close at the same times. */
export interface Shift {
  weekdays: number[];
  opens: string;
  closes: string;
}

export const toShifts = (spans: OpeningSpan[]): Shift[] =>
  [...groupBy(spans, ({ opens, closes }) => opens + closes).values()].map((alike) => ({
    weekdays: alike.map((span) => span.weekday).sort(),
    opens: alike[0].opens,
    closes: alike[0].closes,
  }));

export const toSpans = (shifts: Shift[]): OpeningSpan[] =>
  shifts.flatMap(({ weekdays, ...times }) => weekdays.map((weekday) => ({ weekday, ...times })));

export function describeHours(spans: OpeningSpan[]): string {
  return toShifts(spans)
    .map(({ weekdays, opens, closes }) => {
      const names = weekdays.map((weekday) => WEEKDAYS[weekday - 1]);
      const unbroken = names.length > 2 && WEEKDAYS.join().includes(names.join());
      return `${unbroken ? `${names[0]}–${names.at(-1)}` : names.join(', ')} ${opens}–${closes}`;
    })
    .join(' · ');
}
