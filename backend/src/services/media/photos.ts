import { MAX_PHOTO_BYTES } from '@corporate-car/domain/media';
import { Semaphore } from 'async-mutex';
import { inChild } from '../../child/run';
import { Refusal, tooLarge } from '../../errors';
import { describePhoto, shrinkPhoto, type Shrunk } from './shrinking';

const MAX_PIXELS = 50_000_000;
/** More than any photo that the app sends. */
const LARGE_PIXELS = 4_000_000;
/** Each holds its upload in memory while it waits. */
const MOST_LARGE_WAITING = 40;

// Small photos, an accident's among them, never wait for large ones.
const [small, large] = [new Semaphore(2), new Semaphore(1)];
let largeWaiting = 0;

/** One at a time, the smallest first, in a process that gives its memory back. */
async function shrinkInTurn(bytes: Buffer, pixels: number): Promise<Shrunk> {
  if (largeWaiting >= MOST_LARGE_WAITING)
    throw new Refusal(429, 'too_many_requests', 'Many large photos are waiting. Make it smaller, or try again soon.');
  largeWaiting += 1;
  return large.runExclusive(() => inChild('shrinkLargePhoto', bytes), 1, -pixels).finally(() => (largeWaiting -= 1));
}

/** An upright JPEG with no metadata, and its thumbnail. */
export async function preparePhoto(bytes: Buffer): Promise<Shrunk> {
  if (bytes.length > MAX_PHOTO_BYTES) throw tooLarge('A photo can be at most 2 MB. Make it smaller and try again.');
  const { width, height } = await describePhoto(bytes);
  const pixels = width * height;
  if (pixels > MAX_PIXELS) throw tooLarge('A photo can have at most 50 megapixels. Make it smaller and try again.');
  return pixels > LARGE_PIXELS ? shrinkInTurn(bytes, pixels) : small.runExclusive(() => shrinkPhoto(bytes));
}
