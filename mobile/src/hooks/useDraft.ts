import { queuedPhotos } from '../offline/outbox';
import type { QueuedKind, QueueItem } from '../offline/queue';
import { useQueued } from './useQueued';
import { useResolved } from './useResolved';

export type Draft<Kind extends QueuedKind> = Extract<QueueItem, { kind: Kind }> & { photoUris: string[] };

/** A refused item that is being edited. Undefined while it loads, and null if there is none. */
export function useDraft<Kind extends QueuedKind>(
  kind: Kind,
  clientId: string | undefined,
): Draft<Kind> | null | undefined {
  const item = useQueued(kind).find((each) => each.clientId === clientId);
  const draft = useResolved(clientId, async () => item && { ...item, photoUris: await queuedPhotos(item) });
  return clientId ? draft : null;
}
