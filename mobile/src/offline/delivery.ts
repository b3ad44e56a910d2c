import type { ArgsOf, Endpoint, ResultOf } from '@corporate-car/domain/endpoint';
import { incidentEndpoints } from '@corporate-car/domain/incidents';
import { serviceRequestEndpoints } from '@corporate-car/domain/serviceRequests';
import { threadEndpoints } from '@corporate-car/domain/threads';
import { asFailure, isFinal } from '../api/failure';
import { duePhoto, QUEUED, writtenAt, type QueuedArgs, type QueuedKind, type QueueItem } from './queueItems';

export interface Link {
  send: <E extends Endpoint>(endpoint: E, args: ArgsOf<E>) => Promise<ResultOf<E>>;
  upload: (file: string) => Promise<string>;
}

export type Progress = Partial<Pick<QueueItem, 'photos' | 'replaces' | 'recordId' | 'setback' | 'failure'>>;

type Stored<Kind extends QueuedKind> = ResultOf<(typeof QUEUED)[Kind]['send']>;
type Amend<Kind extends QueuedKind> = (record: Stored<Kind>, args: QueuedArgs<Kind>, link: Link) => Promise<boolean>;

/** Makes a record that has arrived say what was written last. False means that it takes a new record to say so. */
const AMEND: { [Kind in QueuedKind]: Amend<Kind> } = {
  async message({ id: messageId, threadId: id, ...message }, { text = '', photoPath = null }, { send }) {
    if (message.text === text && message.photoPath === photoPath) return true;
    // Once it is too late to delete the first wording, the second follows it.
    await send(threadEndpoints.removeMessage, { id, messageId }).catch((error: unknown) => {
      if (!isFinal(asFailure(error))) throw error;
    });
    return false;
  },
  comment: async ({ timeline }, { text }) => timeline.some((entry) => entry.kind === 'comment' && entry.text === text),
  async request({ id, vehicleId, driverId, timeline }, args, { send }) {
    const same = args.vehicleId === vehicleId && (args.driverId ?? timeline[0]?.actorId) === driverId;
    await (same
      ? send(serviceRequestEndpoints.update, { ...args, id, photoPaths: [] })
      : send(serviceRequestEndpoints.remove, { id }));
    return same;
  },
  async incident({ id }, args, { send }) {
    await send(incidentEndpoints.correct, { ...args, id, photoPaths: [] });
    return true;
  },
};

const isGone = (error: unknown): boolean => ['not_found', 'gone'].includes(asFailure(error).code);

function amend<Kind extends QueuedKind>(kind: Kind, ...given: Parameters<Amend<Kind>>): Promise<boolean> {
  return AMEND[kind](...given).catch((error: unknown) => {
    const failure = asFailure(error);
    if (isGone(failure)) return false;
    throw isFinal(failure) ? { ...failure, message: `An earlier version has arrived. ${failure.message}` } : error;
  });
}

/**
 * An edited item goes under the clientId of its first wording. If that never arrived, only the edit is ever stored. If it
 * did, the server answers with it, and it is amended.
 */
async function sendRecord(item: QueueItem, link: Link): Promise<Progress> {
  const { send, written } = QUEUED[item.kind];
  const [earlier, ...replaces] = item.replaces ?? [];
  const photo = duePhoto(item);
  const args = { ...(written && { [written]: writtenAt(item) }), ...item.args, photoPath: photo?.path };
  const record = await link.send(send, { ...args, clientId: earlier ?? item.clientId });
  if (earlier && !(await amend(item.kind, record, args, link))) return { replaces };
  return { recordId: record.id, photos: photo ? [] : item.photos };
}

/** Takes an item one step towards the server, and says how far that got it. */
export async function takeStep(item: QueueItem, link: Link): Promise<Progress> {
  const { recordId: id } = item;
  const { photosTo } = QUEUED[item.kind];
  const [photo, rest] = [duePhoto(item), item.photos.slice(1)];
  try {
    if (photo && !photo.path) {
      // An upload that keeps failing would never learn that its record has been deleted.
      if (id && photosTo && item.setback) await link.send(photosTo.get, { id });
      return { photos: [{ ...photo, path: await link.upload(photo.file) }, ...rest] };
    }
    if (!id || !photosTo) return await sendRecord(item, link);
    if (photo?.path) await link.send(photosTo.addPhoto, { id, path: photo.path });
    return { photos: rest };
  } catch (error) {
    const failure = asFailure(error);
    if (id && isGone(failure)) return { photos: [] };
    // The server sweeps an upload that stays unattached for a day.
    if (photo && failure.code === 'unknown_upload')
      return { photos: [{ file: photo.file }, ...rest], setback: failure };
    return isFinal(failure) ? { failure } : { setback: failure };
  }
}
