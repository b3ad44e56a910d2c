import type { ArgsOf } from '@corporate-car/domain/endpoint';
import { incidentEndpoints } from '@corporate-car/domain/incidents';
import { serviceRequestEndpoints } from '@corporate-car/domain/serviceRequests';
import { threadEndpoints } from '@corporate-car/domain/threads';
import { asFailure, isFinal, type Failure } from '../api/failure';

/** Without `addPhoto`, the photo is part of the record and goes up first. */
const QUEUED = {
  message: { send: threadEndpoints.send, addPhoto: null },
  comment: { send: serviceRequestEndpoints.comment, addPhoto: null },
  request: { send: serviceRequestEndpoints.create, addPhoto: serviceRequestEndpoints.addPhoto },
  incident: { send: incidentEndpoints.create, addPhoto: incidentEndpoints.addPhoto },
};
export type QueuedKind = keyof typeof QUEUED;
export type QueuedArgs<Kind extends QueuedKind> = ArgsOf<(typeof QUEUED)[Kind]['send']>;

/** Stored on the device as it is. Every later release must be able to send it. */
export type QueueItem<Kinds extends QueuedKind = QueuedKind> = {
  [Kind in Kinds]: {
    format: 1;
    clientId: string;
    /** When it was written, in milliseconds, and later than every item before it. */
    order: number;
    kind: Kind;
    args: QueuedArgs<Kind>;
    /** Those still to be sent. `path` is set once one is uploaded. */
    photos: { file: string; path?: string }[];
    /** Set once the record itself has arrived. */
    recordId?: string;
    failure?: Failure;
  };
}[Kinds];

export interface QueuePorts {
  load: () => Promise<QueueItem[]>;
  save: (item: QueueItem) => Promise<void>;
  remove: (item: QueueItem) => Promise<void>;
  /** Keeps other windows from sending meanwhile. */
  exclusively: <T>(work: () => Promise<T>) => Promise<T>;
  send: (
    endpoint: NonNullable<(typeof QUEUED)[QueuedKind]['send' | 'addPhoto']>,
    args: object,
  ) => Promise<{ id: string }>;
  upload: (file: string) => Promise<string>;
  onChange: (items: QueueItem[]) => void;
  /** After each try at a record: it has its `recordId`, its `failure`, or neither and will be tried again. */
  onAttempt: (item: QueueItem) => void;
  retryDelay: (failures: number) => number;
}

/** Items in one lane arrive in order. A lane that is stuck holds up no other. */
const laneOf = ({ kind, args, recordId }: QueueItem): string =>
  recordId ?? ('id' in args ? `${kind}:${args.id}` : kind);

export class SendQueue {
  private items = new Map<string, QueueItem>();
  private draining?: Promise<void>;
  private again = false;
  private stopped = false;
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private storing: Promise<unknown> = Promise.resolve();

  constructor(private readonly ports: QueuePorts) {}

  /** Resolves once the item is safely on the device. */
  async add(draft: Pick<QueueItem, 'clientId' | 'kind' | 'args' | 'photos'>): Promise<void> {
    await this.withStorage(() =>
      this.store({
        ...draft,
        format: 1,
        order: Math.max(Date.now(), (this.inOrder().at(-1)?.order ?? 0) + 1),
      } as QueueItem),
    );
    void this.flush();
  }

  async retry(item: QueueItem): Promise<void> {
    await this.update(item, { failure: undefined });
    await this.flush();
  }

  discard(item: QueueItem): Promise<void> {
    return this.withStorage(async () => {
      await this.ports.remove(item);
      this.items.delete(item.clientId);
    });
  }

  /** Tries everything that waits, now. */
  flush(): Promise<void> {
    this.again = true;
    return (this.draining ??= this.drain().finally(() => (this.draining = undefined)));
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private inOrder = (): QueueItem[] => [...this.items.values()].sort((a, b) => a.order - b.order);

  /** One storage step at a time, so that what is in memory always matches what is stored. */
  private withStorage(step: () => Promise<void>): Promise<void> {
    const done = this.storing.then(step).then(() => void (this.stopped || this.ports.onChange(this.inOrder())));
    this.storing = done.catch(() => {});
    return done;
  }

  private async store(item: QueueItem): Promise<void> {
    await this.ports.save(item);
    this.items.set(item.clientId, item);
  }

  private async update(
    before: QueueItem,
    changes: Partial<Pick<QueueItem, 'photos' | 'recordId' | 'failure'>>,
  ): Promise<QueueItem> {
    const current = this.items.get(before.clientId);
    const item = { ...(current ?? before), ...changes };
    if (item.recordId && item.photos.length === 0) await this.discard(item);
    else if (current && !this.stopped) await this.withStorage(() => this.store(item));
    return item;
  }

  private async drain(): Promise<void> {
    let stuck = false;
    while (this.again && !this.stopped) {
      this.again = false;
      clearTimeout(this.timer);
      stuck = await this.ports.exclusively(() => this.sendWhatCanGo()).catch(() => true);
    }
    this.failures = stuck ? this.failures + 1 : 0;
    if (stuck && !this.stopped) this.timer = setTimeout(() => void this.flush(), this.ports.retryDelay(this.failures));
  }

  /** Records first, then photos. Returns whether anything is left to try again. */
  private async sendWhatCanGo(): Promise<boolean> {
    await this.withStorage(
      async () => void (this.items = new Map((await this.ports.load()).map((item) => [item.clientId, item]))),
    );
    const stuck = new Set<string>();
    while (!this.stopped) {
      const ready = this.inOrder().filter((item) => !item.failure && !stuck.has(laneOf(item)));
      const item = ready.find(({ recordId }) => !recordId) ?? ready[0];
      if (!item) break;
      const after = await this.advance(item).catch((error: unknown) => {
        const failure = asFailure(error);
        if (isFinal(failure)) return this.update(item, { failure });
        stuck.add(laneOf(item));
        return item;
      });
      if (!item.recordId) this.ports.onAttempt(after);
    }
    return stuck.size > 0;
  }

  private async advance(item: QueueItem): Promise<QueueItem> {
    const { send, addPhoto } = QUEUED[item.kind];
    const {
      args,
      clientId,
      recordId,
      photos: [photo, ...rest],
    } = item;
    if (!photo || (addPhoto && !recordId))
      return this.update(item, { recordId: (await this.ports.send(send, { ...args, clientId })).id });

    // The path is stored before it is used, so that a lost reply cannot attach the photo twice.
    const path = photo.path ?? (await this.ports.upload(photo.file));
    await this.update(item, { photos: [{ ...photo, path }, ...rest] });
    try {
      const { id } = await (addPhoto
        ? this.ports.send(addPhoto, { id: recordId, path })
        : this.ports.send(send, { ...args, clientId, photoPath: path }));
      return await this.update(item, { recordId: id, photos: rest });
    } catch (error) {
      // The server sweeps an upload that stays unattached for a day.
      if (photo.path && asFailure(error).code === 'unknown_upload')
        return this.update(item, { photos: [{ file: photo.file }, ...rest] });
      throw error;
    }
  }
}
