import { Mutex } from 'async-mutex';
import { takeStep, type Link, type Progress } from './delivery';
import { headsOf, trackOf, type QueueItem } from './queueItems';

export interface QueuePorts extends Link {
  load: () => Promise<QueueItem[]>;
  save: (item: QueueItem) => Promise<void>;
  remove: (item: QueueItem) => Promise<void>;
  /** Keeps other windows off this track meanwhile. */
  exclusively: <T>(track: string, work: () => Promise<T>) => Promise<T>;
  onChange: (items: QueueItem[]) => void;
  /** After each try at a record: it has its `recordId`, its `failure` or its `setback`. */
  onAttempt: (item: QueueItem) => void;
  retryDelay: (failures: number, item: QueueItem) => number;
}

const firstIdOf = ({ replaces, clientId }: QueueItem): string => replaces?.[0] ?? clientId;

export class SendQueue {
  private items = new Map<string, QueueItem>();
  private readonly storage = new Mutex();
  /** By track. */
  private readonly running = new Map<string, Promise<void>>();
  /** These three are by clientId. */
  private readonly abandon = new Map<string, () => void>();
  private readonly failures = new Map<string, number>();
  private readonly resting = new Map<string, ReturnType<typeof setTimeout>>();
  private stopped = false;

  constructor(private readonly ports: QueuePorts) {}

  /** Resolves once the item is safely on the device. An edit takes the place of `edited`, even if that has gone meanwhile. */
  async add(draft: Pick<QueueItem, 'clientId' | 'kind' | 'args' | 'photos'>, edited?: QueueItem): Promise<void> {
    await this.withStorage(async () => {
      const waiting = edited && this.inOrder().find((item) => firstIdOf(item) === firstIdOf(edited));
      const before = waiting ?? edited;
      await this.store({
        ...draft,
        format: 1,
        order: before?.order ?? Math.max(Date.now(), (this.inOrder().at(-1)?.order ?? 0) + 1),
        replaces: before && [...(before.replaces ?? []), before.clientId],
      } as QueueItem);
      for (const { clientId } of [waiting, edited].flatMap((item) => item ?? [])) await this.remove(clientId);
    });
    void this.flush();
  }

  async retry({ clientId, failure, setback }: QueueItem): Promise<void> {
    await this.update(clientId, { failure: undefined, setback: failure ?? setback });
    void this.flush();
  }

  async discard({ clientId }: QueueItem): Promise<void> {
    await this.withStorage(() => this.remove(clientId));
    this.dispatch();
  }

  /** Tries everything that waits, now. Resolves when nothing is under way any more. */
  async flush(): Promise<void> {
    this.wakeAll();
    await this.withStorage().catch(() => {});
    this.dispatch();
    while (this.running.size > 0) await Promise.all(this.running.values());
  }

  stop(): void {
    this.stopped = true;
    this.wakeAll();
  }

  private inOrder = (): QueueItem[] => [...this.items.values()].sort((a, b) => a.order - b.order);
  private ready = (): QueueItem[] =>
    this.stopped ? [] : headsOf(this.inOrder()).filter(({ clientId }) => !this.resting.has(clientId));

  /** One change at a time, and each on what is stored now, since another window may have changed it. */
  private withStorage(change?: () => Promise<void>): Promise<void> {
    return this.storage.runExclusive(async () => {
      this.items = new Map((await this.ports.load()).map((item) => [item.clientId, item]));
      await change?.();
      if (!this.stopped) this.ports.onChange(this.inOrder());
    });
  }

  private async store(item: QueueItem): Promise<void> {
    await this.ports.save(item);
    this.items.set(item.clientId, item);
  }

  private async remove(clientId: string): Promise<void> {
    const item = this.items.get(clientId);
    if (item) await this.ports.remove(item);
    this.items.delete(clientId);
    this.failures.delete(clientId);
    this.abandon.get(clientId)?.();
  }

  private update(clientId: string, progress: Progress): Promise<void> {
    return this.withStorage(async () => {
      const current = this.items.get(clientId);
      if (!current) return;
      const item = { ...current, ...progress };
      await (item.recordId && item.photos.length === 0 ? this.remove(clientId) : this.store(item));
    });
  }

  /** Starts each idle track that has something to send. */
  private dispatch(): void {
    for (const item of this.ready()) {
      const track = trackOf(item);
      if (this.running.has(track)) continue;
      const run = this.ports.exclusively(track, () => this.sendNextOn(track)).catch(() => this.rest(item));
      this.running.set(
        track,
        run.finally(() => {
          this.running.delete(track);
          this.dispatch();
        }),
      );
    }
  }

  private async sendNextOn(track: string): Promise<void> {
    await this.withStorage();
    const item = this.ready().find((each) => trackOf(each) === track);
    if (!item) return;
    const { clientId } = item;
    // A call that stalls does not keep the track once its item has been discarded or edited.
    const abandoned = new Promise<void>((resolve) => this.abandon.set(clientId, resolve));
    const progress = await Promise.race([takeStep(item, this.ports), abandoned]);
    this.abandon.delete(clientId);
    if (!progress) return;
    if (progress.setback) this.rest(item);
    await this.update(clientId, { setback: undefined, ...progress });
    if (!item.recordId && (progress.recordId ?? progress.failure ?? progress.setback))
      this.ports.onAttempt({ ...item, ...progress });
  }

  private rest(item: QueueItem): void {
    const { clientId } = item;
    const failures = (this.failures.get(clientId) ?? 0) + 1;
    const wake = (): void => {
      this.resting.delete(clientId);
      this.dispatch();
    };
    this.failures.set(clientId, failures);
    if (!this.stopped) this.resting.set(clientId, setTimeout(wake, this.ports.retryDelay(failures, item)));
  }

  private wakeAll(): void {
    this.resting.forEach(clearTimeout);
    this.resting.clear();
  }
}
