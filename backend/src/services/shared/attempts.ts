import { atomically, type Context, type Work } from '../../context';
import { insertAttempt, saveOutcome } from '../../repositories/attempts';

export { findAttempt } from '../../repositories/attempts';

/** How a repeat of a write is answered. What is kept for that holds no secret and no personal text. */
export interface Recall<Answer, Kept, Input = unknown, Caller = Context> {
  keep(answer: Answer, input: Input): Kept;
  answer(caller: Caller, kept: Kept, input: Input): Promise<Answer>;
}

/** For a write that only issues a code or tokens: its repeat is carried out again, and issues fresh ones. */
export const AFRESH = 'afresh';

/** For long work that records each of its steps under the key. Its repeat reaches the service, which goes on from there. */
export const RESUMED = 'resumed';

/** For an answer that holds nothing but figures and ids. */
export const asAnswered = <Answer>(): Recall<Answer, Answer, unknown, Work> => ({
  keep: (answer) => answer,
  answer: async (_caller, kept) => kept,
});

/**
 * The transaction that carries out a write and gives its answer. It also records the write's Idempotency-Key, so it
 * fails if the write was carried out before, and the caller is then answered from that record.
 */
export function commitWrite<W extends Work, Answer>(outer: W, run: (work: W) => Promise<Answer>): Promise<Answer> {
  const { attempt } = outer;
  return atomically(outer, async (work) => {
    // The loser of a deadlock starts again here.
    work.addressees?.clear();
    if (attempt) await insertAttempt(work, attempt);
    const answer = await run(work);
    if (attempt) await saveOutcome(work, attempt.keyHash, attempt.outcomeOf(answer));
    return answer;
  });
}
