import { randomUUID } from 'node:crypto';
import type { InputOf } from '@corporate-car/domain/endpoint';
import type { mediaEndpoints } from '@corporate-car/domain/media';
import type { Context } from '../../context';
import { fileName, mediaFile, writeMediaFile } from '../../disk/mediaFiles';
import { requireRoom } from '../../disk/space';
import { causedBy, forbidden, found, invalid, Refusal } from '../../errors';
import { insertMedia, maySeeMedia } from '../../repositories/media';
import { commitWrite } from '../shared/attempts';
import { discardUnused } from './attachments';
import { looksLikePdf, requireWholePdf } from './pdf';
import { preparePhoto } from './photos';

async function writeFiles({ runtime }: Context, path: string, full: Buffer, thumb: Buffer | undefined): Promise<void> {
  const { dataDir } = runtime.config;
  try {
    await writeMediaFile(dataDir, fileName(path, 'full'), full);
    if (thumb) await writeMediaFile(dataDir, fileName(path, 'thumb'), thumb);
  } catch (error) {
    const message =
      'The server cannot store files just now: its disk is full or read-only. Tell its operator, then try again.';
    throw causedBy(error, new Refusal(507, 'storage_unavailable', message));
  }
}

export async function storeUpload(
  context: Context,
  { file }: InputOf<typeof mediaEndpoints.upload>,
): Promise<{ path: string }> {
  const bytes = file && Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  if (!bytes?.length) throw invalid({ file: 'Send a photo or a PDF as the multipart field “file”.' });
  await requireRoom(context, bytes.length);
  const pdf = looksLikePdf(bytes);
  if (pdf) requireWholePdf(bytes);
  const [full, thumb] = pdf ? [bytes] : await preparePhoto(bytes);
  const path = `/media/${randomUUID()}.${pdf ? 'pdf' : 'jpg'}`;

  // The row comes first, so that a crash leaves no file that the sweep does not know of. Nobody has its path yet.
  await insertMedia(context, path, full.length);
  try {
    await writeFiles(context, path, full, thumb);
    return await commitWrite(context, async () => ({ path }));
  } catch (error) {
    await discardUnused(context, { paths: [path] });
    throw error;
  }
}

/** Where on the disk a file is that this member may see. */
export async function locateFile(
  context: Context,
  { name, size }: InputOf<typeof mediaEndpoints.download>,
): Promise<string> {
  const path = `/media/${name}`;
  if (!found(await maySeeMedia(context, path), 'file'))
    throw forbidden('Access denied: this file is not yours to see.');
  return mediaFile(context.runtime.config.dataDir, fileName(path, size));
}
