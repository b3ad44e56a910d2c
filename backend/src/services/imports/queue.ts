import { Semaphore } from 'async-mutex';
import { Refusal } from '../../errors';

const SMALL_FILE_BYTES = 50_000;

function queue(atOnce: number, most: number): <T>(run: () => Promise<T>) => Promise<T> {
  const turns = new Semaphore(atOnce);
  let present = 0;
  return async (run) => {
    if (present >= most)
      throw new Refusal(429, 'too_many_imports', 'The server is busy with other imports. Try again in a few minutes.');
    present++;
    return turns.runExclusive(run).finally(() => present--);
  };
}

const [small, large] = [queue(2, 50), queue(1, 10)];

/** An import that waits holds only its file. A small one never waits for a large one. */
export const inTurn = <T>(file: Uint8Array, run: () => Promise<T>): Promise<T> =>
  (file.length <= SMALL_FILE_BYTES ? small : large)(run);
