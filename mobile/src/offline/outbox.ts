import { randomUUID } from 'expo-crypto';
import { upload, write } from '../api/calls';
import { refusal, SIGNED_OUT } from '../api/failure';
import { call } from '../api/http';
import { fileUri, readBytes, removeFiles, writeFile } from '../storage/files';
import { acrossWindows } from '../storage/locks';
import { readValuesUnder, removeValue, writeValue } from '../storage/values';
import { queueChanged } from '../store/session';
import { store } from '../store/store';
import { dropStoredCache } from './cache';
import { SendQueue } from './queue';
import { isUnsentAccident, type QueuedArgs, type QueuedKind, type QueueItem } from './queueItems';

/** How long a form waits to hear whether its record arrived. */
const PATIENCE_MS = 3000;

let queue: SendQueue | undefined;
const waiting = new Map<string, (item?: QueueItem) => void>();

export function openOutbox(owner: string): void {
  const prefix = `queue:${owner}:`;
  const save = (item: QueueItem): Promise<void> => writeValue(prefix + item.clientId, item);
  queue = new SendQueue({
    load: () => readValuesUnder(prefix),
    save: (item) => save(item).catch(() => dropStoredCache().then(() => save(item))),
    remove: async ({ clientId }) => {
      await removeValue(prefix + clientId);
      await removeFiles('queue', (name) => name.startsWith(clientId));
    },
    exclusively: (track, work) => acrossWindows(prefix + track, work),
    // It is the clientId that makes a repeat safe here, also after a restart.
    send: (endpoint, args) =>
      endpoint.method === 'GET' ? call(endpoint, args) : write(endpoint, args, { key: randomUUID() }),
    upload: async (file) =>
      upload(
        (await fileUri('queue', file)) ?? (await Promise.reject(refusal('The photo is no longer on this device.'))),
      ),
    onChange: (items) => store.dispatch(queueChanged(items)),
    onAttempt: (item) => waiting.get(item.clientId)?.(item),
    retryDelay: (failures, item) => Math.min(isUnsentAccident(item) ? 5000 : 30_000, 500 * 2 ** failures),
  });
  flushOutbox();
}

export function closeOutbox(): void {
  queue?.stop();
  queue = undefined;
}

export const flushOutbox = (): void => void queue?.flush();
export const retryQueued = async (item: QueueItem): Promise<void> => queue?.retry(item);
export const discardQueued = async (item: QueueItem): Promise<void> => queue?.discard(item);

/** Photos that are stuck go with their record, so a change to it is a reason to try them again. */
export function retryPhotosOf(recordId: string): void {
  const stuck = store.getState().session.queue.find((item) => item.recordId === recordId);
  if (stuck?.failure ?? stuck?.setback) retryQueued(stuck).catch(() => {});
}

/** Copies, since the item may be sent, and its own files removed, while it is being looked at or edited. */
export async function copiesOfPhotos({ photos }: QueueItem): Promise<string[]> {
  const copies = [];
  for (const { file } of photos) {
    const uri = !(await fileUri('viewed', file)) && (await fileUri('queue', file));
    if (uri) await writeFile('viewed', file, await readBytes(uri));
    copies.push(await fileUri('viewed', file));
  }
  return copies.flatMap((uri) => uri ?? []);
}

/** Resolves once the item and its photos are safely on the device, in the place of `edited` if that is given. */
export async function enqueue<Kind extends QueuedKind>(
  kind: Kind,
  args: QueuedArgs<Kind>,
  photoUris: string[],
  edited?: QueueItem | null,
  clientId = randomUUID(),
): Promise<void> {
  const target = queue;
  if (!target) throw SIGNED_OUT;
  const photos = [];
  for (const [index, uri] of photoUris.entries()) {
    const file = `${clientId}-${index}.jpg`;
    await writeFile('queue', file, await readBytes(uri));
    photos.push({ file });
  }
  await target.add({ clientId, kind, args: args as QueueItem['args'], photos }, edited ?? undefined);
}

/** For a form: gives the record's id if it arrives at once, or nothing if it waits. A refusal goes back to the form. */
export async function sendOrQueue<Kind extends QueuedKind>(
  kind: Kind,
  args: QueuedArgs<Kind>,
  photoUris: string[],
  edited?: QueueItem | null,
): Promise<string | undefined> {
  const clientId = randomUUID();
  const attempt = new Promise<QueueItem | undefined>((resolve) => waiting.set(clientId, resolve));
  await enqueue(kind, args, photoUris, edited, clientId);
  const timer = setTimeout(() => waiting.get(clientId)?.(), PATIENCE_MS);
  const item = await attempt;
  clearTimeout(timer);
  waiting.delete(clientId);
  if (!item?.failure) return item?.recordId;
  // What was in the queue before stays there, in case the form is closed.
  if (!edited) await discardQueued(item);
  throw item.failure;
}
