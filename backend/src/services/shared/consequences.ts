import type { Scope } from '../../context';

/** Says that the facts of these records have changed. Only inside a transaction. */
export type Consequence = (scope: Scope, ids: readonly string[]) => void;

/**
 * Declares the one function that works out what follows from a subject's facts. However often the facts change in a
 * transaction, it runs once for all of them: before the answer is read, or else before the commit.
 */
export function consequence(workOut: (scope: Scope, ids: string[]) => Promise<void>): Consequence {
  // Whom a consequence notifies is not whom the write itself told.
  return (scope, ids) => scope.db.defer(workOut, ids, (all) => workOut({ ...scope, addressees: undefined }, all));
}
