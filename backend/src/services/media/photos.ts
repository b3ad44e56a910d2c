import { MAX_PHOTO_BYTES, MAX_PHOTO_SIDE } from '@corporate-car/domain/media';
import sharp from 'sharp';
import { tooLarge, unsupported } from '../../errors';

const MAX_PIXELS = 50_000_000;
const THUMB_SIDE = 320;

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

/** An upright JPEG with no metadata, and its thumbnail. */
export async function preparePhoto(bytes: Buffer): Promise<[full: Buffer, thumb: Buffer]> {
  if (bytes.length > MAX_PHOTO_BYTES) throw tooLarge('A photo can be at most 2 MB. Make it smaller and try again.');
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuse);
  if (width * height > MAX_PIXELS)
    throw tooLarge('A photo can have at most 50 megapixels. Make it smaller and try again.');
  const full = await jpeg(bytes, MAX_PHOTO_SIDE).catch(refuse);
  return [full, await jpeg(full, THUMB_SIDE)];
}
