import { DAY_MS, HOUR_MS } from '@corporate-car/domain/dates';
import { afterReading, clockOf, GREAT_JUMP_MS, latestTime } from '../../clock';
import { scopeOf, type Work } from '../../context';
import { findClockState, saveClockState } from '../../repositories/clock';
import { allCompanies } from '../../repositories/companies';
import {
  limitCodes,
  limitTokens,
  markDatedAsOutdated,
  moveDaysBack,
  moveStampsBack,
  STAMPS,
  withdrawRemindersAfter,
} from '../../repositories/futureStamps';
import { DAYS_VALID } from '../accounts/codes';
import { REFRESH_MS } from '../accounts/sessions';
import { catchUp } from '../catchUp';
import { step } from '../shared/steps';

/** Servers differ a little, and requests go on while the stamps are looked through. */
const LEEWAY_MS = 12 * HOUR_MS;

/** Call before anything is deleted or any token is judged. */
export async function recallClock(work: Work): Promise<void> {
  work.runtime.clockState = (await findClockState(work)) ?? clockOf(work);
}

/** Works out again what a clock that ran ahead has left behind. It can be cut off and run again. */
async function returnFromFuture(work: Work, byMs: number): Promise<void> {
  const inMs = (ms: number): Date => new Date(work.now.getTime() + ms);
  await step(work, (inside) => withdrawRemindersAfter(inside, inMs(LEEWAY_MS)));
  await step(work, (inside) => limitTokens(inside, inMs(REFRESH_MS)));
  for (const [purpose, days] of Object.entries(DAYS_VALID))
    await step(work, (inside) => limitCodes(inside, purpose, inMs(days * DAY_MS)));
  // After a small step back the stamps may be the right ones, and the clock wrong.
  if (byMs > GREAT_JUMP_MS) {
    for (const stamp of STAMPS) await step(work, (inside) => moveStampsBack(inside, stamp, inMs(LEEWAY_MS), byMs));
    for (const company of await allCompanies(work))
      await step(work, (inside) => moveDaysBack(inside, company.id, scopeOf(work, company).today));
  }
  await step(work, markDatedAsOutdated);
  await catchUp(work);
  work.runtime.bus.deliverToAll({ type: 'resync' });
}

/** Takes a reading of the clock. It is stored last, so that a repair that was cut off begins again. */
export async function followClock(work: Work): Promise<void> {
  const before = (await findClockState(work)) ?? clockOf(work);
  const after = afterReading(before, work.now.getTime());
  work.runtime.clockState = after;
  const backByMs = latestTime(before) - latestTime(after);
  if (backByMs > LEEWAY_MS) await returnFromFuture({ ...work, now: new Date(latestTime(after)) }, backByMs);
  await saveClockState(work, after);
}
