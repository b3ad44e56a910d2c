import { MAX_PHOTO_SIDE } from '@corporate-car/domain/media';
import sharp, { type Metadata } from 'sharp';
import { unsupported } from '../../errors';
import { shrinkProgressive } from './jpeg/progressive';

const THUMB_SIDE = 320;
/** Up to here libjpeg reads a progressive photo in 80 MB, and far quicker. */
const MOST_PIXELS_HELD = 13_000_000;

export type Shrunk = [full: Buffer, thumb: Buffer];

sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });

const refuse = (): never => {
  throw unsupported('This file is not a whole JPEG, PNG, WebP or PDF. Take the photo again, or save it as JPEG.');
};

export const describePhoto = (bytes: Buffer): Promise<Metadata> =>
  sharp(bytes, { limitInputPixels: false }).metadata().catch(refuse);

const jpeg = (bytes: Buffer, side: number): Promise<Buffer> =>
  sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Optimised coding would save up to a tenth, but buffers the whole picture, and each thread keeps that memory.
    .jpeg({ quality: 80, optimiseCoding: false })
    .toBuffer();

export async function shrinkPhoto(bytes: Buffer): Promise<Shrunk> {
  const full = await jpeg(bytes, MAX_PHOTO_SIDE).catch(refuse);
  return [full, await jpeg(full, THUMB_SIDE)];
}

/** For the child process: it can keep a thread busy for a second. */
export async function shrinkLargePhoto(bytes: Buffer): Promise<Shrunk> {
  const { format, isProgressive, width, height } = await describePhoto(bytes);
  const costly = format === 'jpeg' && isProgressive && width * height > MOST_PIXELS_HELD;
  return shrinkPhoto(costly ? await shrinkProgressive(bytes, MAX_PHOTO_SIDE).catch(refuse) : bytes);
}
