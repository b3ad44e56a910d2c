import type { QueuedKind, QueueItem } from '../offline/queueItems';
import { useSession } from '../store/store';

export function useQueued<Kind extends QueuedKind>(kind: Kind): Extract<QueueItem, { kind: Kind }>[] {
  return useSession((session) => session.queue).filter(
    (item): item is Extract<QueueItem, { kind: Kind }> => item.kind === kind,
  );
}
