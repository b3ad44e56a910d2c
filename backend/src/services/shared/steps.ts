import { setImmediate as nextTurn } from 'node:timers/promises';
import type { LongWork } from '@corporate-car/domain/events';
import { clamp } from 'es-toolkit';
import { atomically, type Actor, type Work } from '../../context';
import { userChannel } from './live';

/** An urgent request goes to the database a few times, and may wait for one step each time. */
const STEP_MS = 100;
const FIRST_SIZE = 50;
const MAX_SIZE = 5000;
const MAX_GROWTH = 2;

type Worker = Work & { actor?: Actor };

/**
 * Takes a turn in the lane that all long work shares, so that however much of it runs, other requests wait for one
 * step at most. Turns do not nest. Inside a transaction it just runs, since that holds a connection already.
 */
export function inLane<T>({ runtime, db }: Work, run: () => Promise<T>): Promise<T> {
  if (db.inTransaction) return run();
  // The pause lets requests that arrived meanwhile reach the database first.
  return runtime.lane.runExclusive(() => nextTurn().then(run));
}

/** One short transaction of long work. */
export const step = <W extends Worker, T>(work: W, run: (work: W) => Promise<T>): Promise<T> =>
  inLane(work, () => atomically(work, run));

export interface Pace {
  /** How many records the first step takes, and the most that any does. */
  first?: number;
  most?: number;
}

/**
 * Returns a function that runs one step, and tells it how many records to take so that it lasts about a tenth of a
 * second on this machine. Use one for each kind of step.
 */
export function pacedSteps<W extends Worker>(
  work: W,
  { first = FIRST_SIZE, most = MAX_SIZE }: Pace = {},
): <T>(run: (work: W, size: number) => Promise<T>) => Promise<T> {
  let size = Math.min(first, most);
  return (run) =>
    inLane(work, async () => {
      const started = performance.now();
      const result = await atomically(work, (inside) => run(inside, size));
      const factor = Math.min(STEP_MS / (performance.now() - started), MAX_GROWTH);
      size = clamp(Math.round(size * factor), 1, most);
      return result;
    });
}

/** Tells the member who asked how far their work has got. */
export function reportProgress({ runtime, actor }: Worker, name: LongWork, done: number, total: number): void {
  if (actor) runtime.bus.publish([userChannel(actor.id)], { type: 'progress', name, done, total });
}

/** Works through a list, a transaction for each part. Resolves to each step's result. With a name, it reports progress. */
export async function inSteps<W extends Worker, Item, T>(
  work: W,
  items: readonly Item[],
  run: (work: W, some: Item[]) => Promise<T>,
  { name, ...pace }: Pace & { name?: LongWork } = {},
): Promise<T[]> {
  const next = pacedSteps(work, pace);
  const results: T[] = [];
  for (let done = 0; done < items.length;) {
    let some: Item[] = [];
    results.push(await next((inside, size) => run(inside, (some = items.slice(done, done + size)))));
    done += some.length;
    if (name) reportProgress(work, name, done, items.length);
  }
  return results;
}

/** For work that finds its own records: repeats a step until it says that it has dealt with none. Resolves to their sum. */
export async function untilDone<W extends Worker>(
  work: W,
  run: (work: W, size: number) => Promise<number>,
  pace?: Pace,
): Promise<number> {
  const next = pacedSteps(work, pace);
  let total = 0;
  for (let count = await next(run); count > 0; count = await next(run)) total += count;
  return total;
}
