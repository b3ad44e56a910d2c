import { isDeepStrictEqual } from 'node:util';
import { DAY_MS, toInstant } from '@corporate-car/domain/dates';
import type { Scope } from '../../context';
import { invalid } from '../../errors';

/** An instant as the API writes it, from one that may be in company time. */
export function readInstant({ company }: Scope, field: string, value: string): string {
  const instant = toInstant(value, company.timeZone);
  if (!instant)
    throw invalid({ [field]: 'This time does not exist, because the clocks go forward then. Choose another.' });
  return instant.toISOString();
}

/** For a time that a device stamped. Its clock may run fast, so a later one counts as `latest` and is not refused. */
export function readPastInstant(scope: Scope, field: string, value: string, latest = scope.now.toISOString()): string {
  const instant = readInstant(scope, field, value);
  return instant < latest ? instant : latest;
}

const MAX_YEARS_AHEAD = 5;

/** For an appointment. One that lies years ahead is a slip in the year. */
export function requireComing({ now }: Scope, field: string, instant: string): void {
  const daysAhead = (Date.parse(instant) - now.getTime()) / DAY_MS;
  if (daysAhead <= 0) throw invalid({ [field]: 'Choose a future time.' });
  if (daysAhead > MAX_YEARS_AHEAD * 365.25)
    throw invalid({ [field]: `Choose a time within ${MAX_YEARS_AHEAD} years. Check the year.` });
}

export function requireNotFuture({ today }: Scope, field: string, day: string | null | undefined): void {
  if (day && day > today) throw invalid({ [field]: 'Choose today or an earlier day.' });
}

/** Those of the given fields that differ from the record. A form that is saved whole sends the others too. */
export function differences<Input extends object>(
  record: { [K in keyof Input]?: unknown },
  input: Input,
): Partial<Input> {
  const differing = Object.entries(input).filter(
    ([key, value]) => value !== undefined && !isDeepStrictEqual(value, record[key as keyof Input]),
  );
  return Object.fromEntries(differing) as Partial<Input>;
}
