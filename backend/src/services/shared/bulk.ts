import type { LongWork } from '@corporate-car/domain/events';
import { sum, uniq } from 'es-toolkit';
import type { Context } from '../../context';
import { keyReused } from '../../errors';
import { addToTally, findTally } from '../../repositories/attempts';
import { commitWrite, findAttempt } from './attempts';
import { inSteps } from './steps';

/** Steps that skip their records are quick, and say nothing about how long the next will take. */
const MOST_AT_ONCE = 400;

interface BulkWrite<Answer> {
  name: LongWork;
  ids: string[];
  /** Refuses the whole write, before anything is changed. */
  check: (ids: string[]) => Promise<void>;
  /** Changes those of these records that still need and allow it, under a lock, and says how many. */
  change: (context: Context, ids: string[]) => Promise<number>;
  answer: (changed: number, skipped: number) => Answer;
}

/**
 * One write to many records, in steps. After a cut, sending it again does the rest. Under the same Idempotency-Key its
 * answer then also counts what was done before the cut.
 */
export async function writeInBulk<Answer>(outer: Context, write: BulkWrite<Answer>): Promise<Answer> {
  const { attempt } = outer;
  // The caller of a write that has been finished before is answered from its record.
  if (attempt && (await findAttempt(outer, attempt.keyHash))) throw keyReused();
  const ids = uniq(write.ids).sort();
  const begun = attempt && (await findTally(outer, attempt.keyHash));
  if (begun && begun.requestHash !== attempt.requestHash) throw keyReused();
  // Once begun it must be able to end, also if one of its records has been archived or deleted since.
  if (!begun) await write.check(ids);

  const steps = await inSteps(
    outer,
    ids,
    async (context, some) => {
      const count = await write.change(context, some);
      const soFar = attempt && (await addToTally(context, attempt, count));
      if (soFar?.requestHash !== attempt?.requestHash) throw keyReused();
      return { count, tally: soFar?.tally };
    },
    { name: write.name, most: MOST_AT_ONCE },
  );
  const changed = steps.at(-1)?.tally ?? sum(steps.map(({ count }) => count));
  return commitWrite(outer, async () => write.answer(changed, ids.length - changed));
}
