import { MAX_PHOTO_BYTES, MAX_PHOTO_SIDE } from '@corporate-car/domain/media';
import { Semaphore } from 'async-mutex';
import sharp from 'sharp';
import { Refusal, tooLarge, unsupported } from '../../errors';
import { shrinkProgressive } from './jpeg/progressive';

const MAX_PIXELS = 50_000_000;
const THUMB_SIDE = 320;
/** More than any photo that the app sends. */
const LARGE_PIXELS = 4_000_000;
/** Each holds its upload in memory while it waits. */
const MOST_LARGE_WAITING = 40;

// Large photos take turns, which bounds the memory. Small ones, an accident's among them, never wait for them.
const [small, large] = [new Semaphore(2), new Semaphore(1)];
let largeWaiting = 0;

sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });

const refuse = (): never => {
  throw unsupported('This file is not a whole JPEG, PNG, WebP or PDF. Take the photo again, or save it as JPEG.');
};

const jpeg = (bytes: Buffer, side: number): Promise<Buffer> =>
  sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();

/** The smallest goes first. */
async function inTurn<T>(pixels: number, decode: () => Promise<T>): Promise<T> {
  if (pixels <= LARGE_PIXELS) return small.runExclusive(decode);
  if (largeWaiting >= MOST_LARGE_WAITING)
    throw new Refusal(
      429,
      'too_many_requests',
      'Many large photos are waiting. Make it smaller, or try again in a minute.',
    );
  largeWaiting += 1;
  return large.runExclusive(decode, 1, -pixels).finally(() => (largeWaiting -= 1));
}

/** An upright JPEG with no metadata, and its thumbnail. */
export async function preparePhoto(bytes: Buffer): Promise<[full: Buffer, thumb: Buffer]> {
  if (bytes.length > MAX_PHOTO_BYTES) throw tooLarge('A photo can be at most 2 MB. Make it smaller and try again.');
  const { width, height, format, isProgressive } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuse);
  const pixels = width * height;
  if (pixels > MAX_PIXELS) throw tooLarge('A photo can have at most 50 megapixels. Make it smaller and try again.');
  return inTurn(pixels, async () => {
    const costly = format === 'jpeg' && isProgressive && pixels > LARGE_PIXELS;
    const source = costly ? await shrinkProgressive(bytes, MAX_PHOTO_SIDE).catch(refuse) : bytes;
    const full = await jpeg(source, MAX_PHOTO_SIDE).catch(refuse);
    return [full, await jpeg(full, THUMB_SIDE)];
  });
}
