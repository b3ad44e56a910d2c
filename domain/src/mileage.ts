import { DAY_MS } from './dates';
import type { ReadingStatus } from './odometer';

const LEEWAY_KM = 1500;
/** For a car whose pace is not known yet. */
export const USUAL_MAX_KM_PER_DAY = 250;
const LEAST_MAX_KM_PER_DAY = 100;
const TIMES_OWN_PACE = 3;
const PACE_NEEDS_DAYS = 14;

/** What is on file about one reading. Times are in milliseconds. */
export interface ReadingFacts {
  km: number;
  /** When it was taken: an instant, or for a service the first and last instant of its day. */
  from: number;
  to: number;
  /** The order of entry, which decides only between readings whose times do not. */
  seq: number;
  decision: 'accepted' | 'void' | null;
  /** A manager's correction of the vehicle's figure: whatever was higher before it was wrong. */
  overrules: boolean;
}

interface Point {
  km: number;
  at: number;
}

type Placed<R extends ReadingFacts = ReadingFacts> = Point & { reading: R };

/** Readings that can all be true, from the last one back. */
interface Trail {
  last: Placed;
  before?: Trail;
  length: number;
  /** Kilometres a day, measured up to `pacedTo`. */
  pace?: number;
  pacedTo: Point;
}

export function canFollow(earlier: Point, later: Point, maxKmPerDay = USUAL_MAX_KM_PER_DAY): boolean {
  const days = Math.max(0, later.at - earlier.at) / DAY_MS;
  return later.km >= earlier.km && later.km - earlier.km <= LEEWAY_KM + maxKmPerDay * days;
}

const maxKmPerDayAfter = (trail: Trail | undefined): number =>
  trail?.pace === undefined
    ? USUAL_MAX_KM_PER_DAY
    : Math.max(LEAST_MAX_KM_PER_DAY, Math.round(TIMES_OWN_PACE * trail.pace));

function extended(before: Trail | undefined, last: Placed): Trail {
  if (!before) return { last, length: 1, pacedTo: last };
  const trail = { ...before, last, before, length: before.length + 1 };
  const days = (last.at - before.pacedTo.at) / DAY_MS;
  if (days < PACE_NEEDS_DAYS) return trail;
  // A month in the garage only halves the pace that is known.
  return { ...trail, pace: Math.max((last.km - before.pacedTo.km) / days, (before.pace ?? 0) / 2), pacedTo: last };
}

/** Goes on through as many of the readings as can be true together. Where two ways are as long, the earlier one wins. */
function longestTrail(start: Trail | undefined, readings: Placed[]): Trail | undefined {
  const bestLast = start ? [start] : [];
  for (const reading of readings) {
    const before = bestLast.findLast((trail) => canFollow(trail.last, reading, maxKmPerDayAfter(trail)));
    if (start && !before) continue;
    const trail = extended(before, reading);
    bestLast.splice(bestLast.findLastIndex((other) => other.length < trail.length) + 1, 0, trail);
  }
  return bestLast.at(-1);
}

/** A reading of which only the day is known goes where its figure fits that day's others. */
function inOrderTaken<R extends ReadingFacts>(readings: R[]): Placed<R>[] {
  const placed = readings
    .filter(({ from, to }) => from === to)
    .sort((a, b) => a.from - b.from || a.seq - b.seq)
    .map((reading) => ({ reading, km: reading.km, at: reading.from }));
  for (const reading of readings.filter(({ from, to }) => from < to).sort((a, b) => a.km - b.km || a.seq - b.seq)) {
    const { km, from, to } = reading;
    const behind = placed.findLastIndex(
      (other) => other.at < from || (other.at <= to && canFollow(other, { km, at: to })),
    );
    const ahead = placed.findIndex((other, index) => index > behind && (other.at > to || other.km > km));
    const place = ahead < 0 ? placed.length : ahead;
    placed.splice(place, 0, { reading, km, at: Math.max(placed[place - 1]?.at ?? from, from) });
  }
  return placed;
}

/** The trail passes through every reading that a manager vouches for, and through as many others as fit between. */
function trailThrough(placed: Placed[]): Trail | undefined {
  let trail: Trail | undefined;
  let undecided: Placed[] = [];
  for (const next of placed) {
    if (!next.reading.decision) {
      undecided.push(next);
      continue;
    }
    const leadingUp = undecided.filter((other) => (trail ? other.km <= next.km : canFollow(other, next)));
    trail = extended(longestTrail(trail, leadingUp), next);
    undecided = [];
  }
  return longestTrail(trail, undecided);
}

const isOverruled = (reading: ReadingFacts, correction: ReadingFacts): boolean =>
  reading.km > correction.km &&
  (reading.to < correction.from || (reading.from <= correction.from && reading.seq < correction.seq));

/** A later correction bears out a reading that this one overruled, sooner than the car could have been driven there. */
const isRetyped = (correction: ReadingFacts, later: ReadingFacts, readings: ReadingFacts[]): boolean =>
  later.km - correction.km > (USUAL_MAX_KM_PER_DAY * (later.from - correction.from)) / DAY_MS &&
  readings.some((reading) => reading.decision !== 'void' && reading.km <= later.km && isOverruled(reading, correction));

/** The corrections that were not themselves corrected, downwards or upwards. */
function standingCorrections(readings: ReadingFacts[]): ReadingFacts[] {
  const corrections = readings.filter(({ overrules, decision }) => overrules && decision !== 'void');
  const standing: ReadingFacts[] = [];
  for (const correction of corrections.sort((a, b) => b.from - a.from || b.seq - a.seq)) {
    if (!standing.some((later) => isOverruled(correction, later) || isRetyped(correction, later, readings)))
      standing.push(correction);
  }
  return standing;
}

export interface Judgement<R> {
  verdicts: { reading: R; status: ReadingStatus; at: number }[];
  /** What the vehicle shows. */
  latest: Point | undefined;
  /** How fast it may rise from there. */
  maxKmPerDay: number;
}

/** Which of one vehicle's readings count. It depends on these facts alone, not on how they came to be on file. */
export function judgeReadings<R extends ReadingFacts>(readings: R[]): Judgement<R> {
  const corrections = standingCorrections(readings);
  const isVoid = (reading: R): boolean =>
    reading.overrules
      ? !corrections.includes(reading)
      : reading.decision === 'void' || corrections.some((correction) => isOverruled(reading, correction));
  const placed = inOrderTaken(readings.filter((reading) => !isVoid(reading)));
  const trail = trailThrough(placed);
  const accepted = new Set<ReadingFacts>();
  for (let step = trail; step; step = step.before) accepted.add(step.last.reading);
  return {
    verdicts: [
      ...placed.map(
        ({ reading, at }) => ({ reading, at, status: accepted.has(reading) ? 'accepted' : 'held' }) as const,
      ),
      ...readings.filter(isVoid).map((reading) => ({ reading, at: reading.from, status: 'void' }) as const),
    ],
    latest: trail?.last,
    maxKmPerDay: maxKmPerDayAfter(trail),
  };
}
