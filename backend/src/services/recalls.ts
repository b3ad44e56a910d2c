import type { Context } from '../context';
import { goneSince } from '../errors';
import { findReading } from '../repositories/odometer';
import { findMessage } from '../repositories/threads';
import type { Recall } from './shared/attempts';

/** For a record that has no address of its own: its id is kept, and it is looked up again. */
const foundAgain = <T extends { id: string }>(
  find: (context: Context, id: string) => Promise<T | undefined>,
): Recall<T, string> => ({
  keep: ({ id }) => id,
  answer: async (context, id) => (await find(context, id)) ?? Promise.reject(goneSince()),
});

export const messageRecall = foundAgain(findMessage);
export const readingRecall = foundAgain(findReading);
