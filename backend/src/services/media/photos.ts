import { MAX_PHOTO_BYTES } from '@corporate-car/domain/media';
import { Semaphore } from 'async-mutex';
import type { Metadata } from 'sharp';
import { inChild } from '../../child/run';
import { Refusal, tooLarge } from '../../errors';
import { describePhoto, shrinkPhoto, type Shrunk } from './shrinking';

const MAX_PIXELS = 50_000_000;
/** What a progressive JPEG of that size needs, as cameras and editors save it. */
const MAX_BYTES_HELD = 3 * MAX_PIXELS;
/** More than any photo that the app sends. */
const LARGE_PIXELS = 4_000_000;
/** Each holds its upload in memory while it waits. */
const MOST_LARGE_WAITING = 40;

/** A progressive or interlaced picture cannot be read strip by strip. A JPEG's decoder keeps two bytes for each sample. */
function bytesHeld({ isProgressive, format, width, height, channels, depth, chromaSubsampling }: Metadata): number {
  if (!isProgressive) return 0;
  const samples = width * height * (chromaSubsampling === '4:2:0' ? channels / 2 : channels);
  return format === 'jpeg' || depth === 'ushort' ? 2 * samples : samples;
}

// Small photos, an accident's among them, never wait for large ones.
const [small, large] = [new Semaphore(2), new Semaphore(1)];
let largeWaiting = 0;

/** One at a time, the smallest first, in a process that gives its memory back. */
async function shrinkInTurn(bytes: Buffer, pixels: number): Promise<Shrunk> {
  if (largeWaiting >= MOST_LARGE_WAITING)
    throw new Refusal(429, 'too_many_requests', 'Many large photos are waiting. Make it smaller, or try again soon.');
  largeWaiting += 1;
  return large.runExclusive(() => inChild('shrinkPhoto', bytes), 1, -pixels).finally(() => (largeWaiting -= 1));
}

/** An upright JPEG with no metadata, and its thumbnail. */
export async function preparePhoto(bytes: Buffer): Promise<Shrunk> {
  if (bytes.length > MAX_PHOTO_BYTES) throw tooLarge('A photo can be at most 2 MB. Make it smaller and try again.');
  const metadata = await describePhoto(bytes);
  const pixels = metadata.width * metadata.height;
  if (pixels > MAX_PIXELS) throw tooLarge('A photo can have at most 50 megapixels. Make it smaller and try again.');
  if (bytesHeld(metadata) > MAX_BYTES_HELD)
    throw tooLarge(
      'This photo takes too much memory to read. Make it smaller, or save it as a plain JPEG, not progressive.',
    );
  return pixels > LARGE_PIXELS ? shrinkInTurn(bytes, pixels) : small.runExclusive(() => shrinkPhoto(bytes));
}
