import { MAX_PHOTO_SIDE } from '@corporate-car/domain/media';
import sharp, { type Metadata } from 'sharp';
import { unsupported } from '../../errors';

const THUMB_SIDE = 320;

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
