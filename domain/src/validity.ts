import { addDays, addMonths, daysBetween, formatDay } from './dates';
import { kindOf, type Document, type DocumentStatus } from './documents';
import { groupBy } from './lists';
import { counted } from './words';

export const EXPIRING_DAYS = 30;

export type Term = Pick<Document, 'validFrom' | 'expiresOn' | 'successorFrom' | 'retired'>;

export interface Gap {
  from: string;
  to: string;
}

export function statusOn(expiresOn: string | null, today: string): DocumentStatus {
  if (expiresOn === null) return 'valid';
  if (expiresOn < today) return 'expired';
  return daysBetween(today, expiresOn) <= EXPIRING_DAYS ? 'expiring' : 'valid';
}

export function isInForce({ validFrom, expiresOn, retired }: Omit<Term, 'successorFrom'>, day: string): boolean {
  return !retired && validFrom <= day && (expiresOn === null || day <= expiresOn);
}

export const isReplaced = ({ successorFrom }: Term, today: string): boolean =>
  successorFrom !== null && successorFrom <= today;

/** The days that neither a document nor its successor covers. */
export function gapAfter({ expiresOn, successorFrom }: Term): Gap | null {
  if (expiresOn === null || successorFrom === null || daysBetween(expiresOn, successorFrom) <= 1) return null;
  return { from: addDays(expiresOn, 1), to: addDays(successorFrom, -1) };
}

/** Whether it belongs in reminders and counters. After a gap, it does until its successor is in force. */
export function isWatched(term: Term, today: string): boolean {
  if (term.retired || isReplaced(term, today)) return false;
  return term.successorFrom === null || gapAfter(term) !== null;
}

/** For each kind that has run out by that day with nothing in its place, the term that ran out last. */
export function lastTermsLapsedBy<T extends Term & Pick<Document, 'type' | 'title'>>(
  documents: T[],
  day: string,
): (T & { expiresOn: string })[] {
  return [...groupBy(documents, kindOf).values()].flatMap((terms) => {
    if (terms.some((term) => isInForce(term, day))) return [];
    return terms
      .filter((term) => !term.retired && !isReplaced(term, day))
      .flatMap((term) =>
        term.expiresOn !== null && term.expiresOn < day ? { ...term, expiresOn: term.expiresOn } : [],
      )
      .sort((a, b) => a.expiresOn.localeCompare(b.expiresOn))
      .slice(-1);
  });
}

/** "expires in 7 days", "expires today", "expired 2 days ago". */
export function describeExpiry(expiresOn: string, today: string): string {
  const days = daysBetween(today, expiresOn);
  if (days === 0) return 'expires today';
  return days > 0 ? `expires in ${counted(days, 'day')}` : `expired ${counted(-days, 'day')} ago`;
}

/** "No cover 7–9 Jan 2027". The start says only what it does not share with the end. */
export function describeGap({ from, to }: Gap): string {
  const share = (length: number): boolean => from.slice(0, length) === to.slice(0, length);
  const start = formatDay(from, share(7) ? 'd' : share(4) ? 'd MMM' : 'd MMM yyyy');
  return `No cover ${from === to ? '' : `${start}–`}${formatDay(to)}`;
}

/** The dates that a renewal most likely has: as long again, from the day after, or from today once lapsed. */
export function nextTerm(
  { validFrom, expiresOn }: Pick<Term, 'validFrom' | 'expiresOn'>,
  today: string,
): { issuedOn: string; validFrom: string | null; expiresOn: string | null } {
  if (expiresOn === null) return { issuedOn: today, validFrom: null, expiresOn: null };
  const start = expiresOn < today ? today : addDays(expiresOn, 1);
  const months = Math.max(1, Math.round(daysBetween(validFrom, expiresOn) / (365.25 / 12)));
  return {
    issuedOn: today,
    validFrom: start === today ? null : start,
    expiresOn: addDays(addMonths(start, months), -1),
  };
}
