import { DAY_MS } from '@corporate-car/domain/dates';
import type { Work } from './context';

/** A server cannot tell a long downtime from a wrong clock, so it doubts both. A long weekend is neither. */
export const GREAT_JUMP_MS = 7 * DAY_MS;
/** How long the clock must run on after a great jump to be believed. */
const DOUBT_MS = 7 * DAY_MS;
/** A clock that has lost its battery shows a time from before this program was written. That is never believed. */
const EARLIEST = Date.parse('2026-01-01');

/** What is remembered of the clock, in milliseconds. */
export interface ClockState {
  seenAt: number;
  /** The size of the last great jump. It outlasts the doubt, so that a jump that undoes it is believed at once. */
  jumpedBy: number;
  /** What the clock showed just after that jump, while it is doubted. */
  doubtedSince: number | null;
}

export function afterReading({ seenAt, jumpedBy, doubtedSince }: ClockState, now: number): ClockState {
  const step = now - seenAt;
  if (Math.abs(step) <= GREAT_JUMP_MS) {
    const believed = doubtedSince === null || (now - doubtedSince >= DOUBT_MS && now >= EARLIEST);
    return { seenAt: now, jumpedBy, doubtedSince: believed ? null : doubtedSince };
  }
  if (Math.abs(jumpedBy + step) <= GREAT_JUMP_MS) return { seenAt: now, jumpedBy: 0, doubtedSince: null };
  return { seenAt: now, jumpedBy: doubtedSince === null ? step : jumpedBy + step, doubtedSince: now };
}

/** The clock's time, less a jump that is still doubted. */
export const steadyTime = ({ seenAt, jumpedBy, doubtedSince }: ClockState): number =>
  doubtedSince === null ? seenAt : seenAt - jumpedBy;

export const latestTime = (clock: ClockState): number => Math.max(clock.seenAt, steadyTime(clock));

/** A process that runs no jobs does not follow its clock, and takes it at its word. */
export function clockOf({ runtime, now }: Work): ClockState {
  const seenAt = now.getTime();
  return afterReading(runtime.clockState ?? { seenAt, jumpedBy: 0, doubtedSince: null }, seenAt);
}

/** The earliest that it can be. Whatever is deleted for its age is measured against this. */
export const trustedNow = (work: Work): Date => new Date(Math.min(work.now.getTime(), steadyTime(clockOf(work))));

/** The latest that it can be. Whatever will be deleted for its age is stamped with this. */
export const latestNow = (work: Work): Date => new Date(latestTime(clockOf(work)));
