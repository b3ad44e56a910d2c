import { useRoute } from '@react-navigation/native';
import { copiesOfPhotos } from '../offline/outbox';
import type { QueuedKind, QueueItem } from '../offline/queueItems';
import { useQueued } from './useQueued';
import { useResolved } from './useResolved';

export type Draft<Kind extends QueuedKind> = Extract<QueueItem, { kind: Kind }> & { photoUris: string[] };

/** The unsent item that this screen was opened to edit, as it was then. Undefined while it loads, and null if there is none. */
export function useDraft<Kind extends QueuedKind>(kind: Kind): Draft<Kind> | null | undefined {
  const { draft: clientId }: { draft?: string } = useRoute().params ?? {};
  const item = useQueued(kind).find((each) => each.clientId === clientId && !each.recordId);
  const draft = useResolved(clientId, async () => item && { ...item, photoUris: await copiesOfPhotos(item) });
  return clientId ? draft : null;
}
