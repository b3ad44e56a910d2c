import { daysBetween } from './dates';
import { kindOf, type Document } from './documents';
import { groupBy } from './lists';
import { EXPIRING_DAYS } from './validity';

/** What people have entered and decided about one term. Which term renews which follows from these alone. */
export interface TermFacts extends Pick<
  Document,
  'id' | 'type' | 'title' | 'number' | 'validFrom' | 'expiresOn' | 'renews'
> {
  retiredOn: string | null;
  /** Shared by the terms that were made from one another with Renew. */
  chainId: string;
  /** How many times Renew was used to reach it. */
  chainPosition: number;
}

type Compare = (a: TermFacts, b: TermFacts) => number;

const byStart: Compare = (a, b) => a.validFrom.localeCompare(b.validFrom);
const byEnd: Compare = (a, b) => (a.expiresOn ?? '9').localeCompare(b.expiresOn ?? '9');
const byPosition: Compare = (a, b) => a.chainPosition - b.chainPosition;
const byFacts: Compare = (a, b) =>
  byStart(a, b) || byEnd(a, b) || a.number.localeCompare(b.number) || a.id.localeCompare(b.id);

/** A term without an end can only be placed by its start. */
const isBefore = (a: TermFacts, b: TermFacts): boolean =>
  (a.expiresOn && b.expiresOn ? byEnd(a, b) || byStart(a, b) : byStart(a, b) || byEnd(a, b)) < 0;

/** One that starts while the other still has long to run may be a second document, so somebody must have said. */
function mayRenew(earlier: TermFacts, later: TermFacts): boolean {
  if (later.renews === false || kindOf(earlier) !== kindOf(later) || !isBefore(earlier, later)) return false;
  const takesOver = earlier.expiresOn !== null && daysBetween(later.validFrom, earlier.expiresOn) <= EXPIRING_DAYS;
  return takesOver || (earlier.renews !== false && Boolean(earlier.renews || later.renews));
}

/** The runs of terms that Renew has tied together. "This is no renewal" starts a new run. */
function runsOf<T extends TermFacts>(terms: T[]): [T, ...T[]][] {
  const runs: [T, ...T[]][] = [];
  for (const chain of groupBy(terms, ({ type, chainId }) => `${type} ${chainId}`).values()) {
    const dated = chain.every((term) => term.expiresOn);
    chain.sort((a, b) => (dated && byEnd(a, b)) || byPosition(a, b) || byFacts(a, b));
    for (const [index, term] of chain.entries()) {
      if (index === 0 || term.renews === false) runs.push([term]);
      else runs.at(-1)?.push(term);
    }
  }
  return runs.sort(([a], [b]) => byFacts(a, b));
}

/** Both lists as one, in time order, each keeping its own order. */
function interleave<T extends TermFacts>(line: T[], run: T[]): T[] {
  const merged = [...line];
  let after = -1;
  for (const term of run) {
    after =
      Math.max(
        after,
        merged.findLastIndex((other) => !isBefore(term, other)),
      ) + 1;
    merged.splice(after, 0, term);
  }
  return merged;
}

/** Lower is likelier: a term that is still needed, then one with the same number, then the nearest. */
function unlikelihood(earlier: TermFacts, later: TermFacts): number {
  const days = Math.abs(daysBetween(earlier.expiresOn ?? earlier.validFrom, later.validFrom));
  return (earlier.retiredOn ? 2e7 : 0) + (earlier.number === later.number ? 0 : 1e7) + days;
}

/** The line with the run in it, unless a term would then renew one that it may not. */
function fitInto<T extends TermFacts>(line: T[], run: T[]): { merged: T[]; cost: number } | undefined {
  const merged = interleave(line, run);
  const seams = merged.flatMap((later, index) => {
    const earlier = merged[index - 1];
    return earlier && run.includes(earlier) !== run.includes(later) ? { earlier, later } : [];
  });
  if (!seams.every(({ earlier, later }) => mayRenew(earlier, later))) return undefined;
  return { merged, cost: Math.min(...seams.map(({ earlier, later }) => unlikelihood(earlier, later))) };
}

function joinRuns<T extends TermFacts>(runs: T[][]): T[][] {
  const lines: T[][] = [];
  for (const run of runs) {
    const [best] = lines
      .flatMap((line, index) => {
        const fit = fitInto(line, run);
        return fit ? { ...fit, index } : [];
      })
      .sort((a, b) => a.cost - b.cost);
    if (best) lines[best.index] = best.merged;
    else lines.push(run);
  }
  return lines;
}

/** Retired before it started, or while the term before it was still running: it never took over. */
function isCalledOff({ retiredOn, validFrom }: TermFacts, before: TermFacts | undefined): boolean {
  if (retiredOn === null) return false;
  return retiredOn < validFrom || (before !== undefined && retiredOn <= (before.expiresOn ?? ''));
}

/**
 * Sorts one owner's terms into lines, oldest first, in which each term renews the one before it. The order of
 * `terms` does not matter. A term that was called off stands alone.
 */
export function linesOf<T extends TermFacts>(terms: T[]): T[][] {
  const lines = joinRuns(runsOf(terms));
  const calledOff = lines.flatMap((line) => line.filter((term, index) => isCalledOff(term, line[index - 1])));
  if (calledOff.length === 0) return lines;
  return [...linesOf(terms.filter((term) => !calledOff.includes(term))), ...calledOff.map((term) => [term])];
}

export type Linked<T> = T & Pick<Document, 'retired' | 'predecessorId' | 'successorFrom'>;

/** The lines, with each term knowing its neighbours. */
export const linkTerms = <T extends TermFacts>(terms: T[]): Linked<T>[][] =>
  linesOf(terms).map((line) =>
    line.map((term, index) => ({
      ...term,
      retired: term.retiredOn !== null,
      predecessorId: line[index - 1]?.id ?? null,
      successorFrom: line[index + 1]?.validFrom ?? null,
    })),
  );
