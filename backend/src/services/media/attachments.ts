import { uniq } from 'es-toolkit';
import { workOf, type Context, type Runtime, type Work } from '../../context';
import { takeLock } from '../../disk/lock';
import { removeMediaFiles } from '../../disk/mediaFiles';
import { invalid, Refusal } from '../../errors';
import { logFailure } from '../../log';
import {
  attachableAmong,
  deleteLinks,
  forgetTrash,
  insertLinks,
  someTrash,
  trashUnlinked,
  type MediaHolder,
} from '../../repositories/media';
import { setPhotos, type PhotoHolder } from '../../repositories/photos';

type Paths = string[] | string | null | undefined;

const listOf = (paths: Paths): string[] => uniq([paths ?? []].flat());

/** Removes trashed files from the disk. During a backup they wait for the next upkeep. */
export async function emptyTrash(runtime: Runtime): Promise<void> {
  const work = workOf(runtime);
  const unlock = takeLock(runtime.config.dataDir, 'media');
  if (!unlock) return;
  try {
    for (let paths = await someTrash(work); paths.length > 0; paths = await someTrash(work)) {
      for (const path of paths) await removeMediaFiles(runtime.config.dataDir, path);
      await forgetTrash(work, paths);
    }
  } finally {
    unlock();
  }
}

export async function discardUnused(work: Work, which: Parameters<typeof trashUnlinked>[1]): Promise<void> {
  await trashUnlinked(work, which);
  const report = (error: unknown): void => logFailure(work.runtime.config, 'Files wait for the next upkeep', error);
  work.db.afterCommit(() => void emptyTrash(work.runtime).catch(report));
}

/** Takes files off records. A file goes with its last reference. */
export async function detach(work: Work, recordIds: string[], keep?: Paths): Promise<void> {
  const paths = await deleteLinks(work, recordIds, listOf(keep));
  if (paths.length > 0) await discardUnused(work, { paths });
}

interface Attachment {
  holder: MediaHolder;
  ids: string[];
  field: string;
  paths: Paths;
}

export async function attach(context: Context, { holder, ids, field, paths }: Attachment): Promise<void> {
  const wanted = listOf(paths);
  if (wanted.length === 0) return;
  if ((await attachableAmong(context, wanted, ids)).length < wanted.length) {
    const { message, fields } = invalid({ [field]: 'This file is not one of your uploads. Upload it again.' });
    throw new Refusal(400, 'unknown_upload', message, fields);
  }
  await insertLinks(context, holder, ids, wanted);
}

/** Makes these the records' only files. Undefined leaves them as they are. */
export async function replaceAttachments(context: Context, attachment: Attachment): Promise<void> {
  if (attachment.paths === undefined) return;
  await attach(context, attachment);
  await detach(context, attachment.ids, attachment.paths);
}

/** Sending the same photo again changes nothing. */
export async function appendPhoto(
  context: Context,
  holder: PhotoHolder,
  record: { id: string; photoPaths: string[] },
  path: string,
  most: number,
): Promise<void> {
  if (record.photoPaths.includes(path)) return;
  if (record.photoPaths.length >= most) throw invalid({ path: `Add at most ${most} photos.` });
  await attach(context, { holder, ids: [record.id], field: 'path', paths: path });
  await setPhotos(context, holder, record.id, [...record.photoPaths, path]);
}
