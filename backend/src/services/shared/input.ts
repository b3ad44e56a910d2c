import { isDeepStrictEqual } from 'node:util';
import { toInstant } from '@corporate-car/domain/dates';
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
