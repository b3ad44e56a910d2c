import type { ArgsOf } from '@corporate-car/domain/endpoint';
import { incidentEndpoints } from '@corporate-car/domain/incidents';
import { serviceRequestEndpoints } from '@corporate-car/domain/serviceRequests';
import { threadEndpoints } from '@corporate-car/domain/threads';
import type { Failure } from '../api/failure';

/** `written` is the field that says when it was written. Without `photosTo`, the photo is part of the record and goes up first. */
export const QUEUED = {
  message: { send: threadEndpoints.send, written: 'writtenAt', photosTo: null },
  comment: { send: serviceRequestEndpoints.comment, written: null, photosTo: null },
  request: { send: serviceRequestEndpoints.create, written: 'takenAt', photosTo: serviceRequestEndpoints },
  incident: { send: incidentEndpoints.create, written: 'occurredAt', photosTo: incidentEndpoints },
};
export type QueuedKind = keyof typeof QUEUED;
export type QueuedArgs<Kind extends QueuedKind> = ArgsOf<(typeof QUEUED)[Kind]['send']>;

interface QueuedPhoto {
  file: string;
  /** Set once it is uploaded, and stored before it is used, so that a lost reply cannot attach the photo twice. */
  path?: string;
}

/** Stored on the device as it is. Every later release must be able to send it. */
export type QueueItem<Kinds extends QueuedKind = QueuedKind> = {
  [Kind in Kinds]: {
    format: 1;
    clientId: string;
    /** When it was written, in milliseconds, and later than every item before it. */
    order: number;
    kind: Kind;
    args: QueuedArgs<Kind>;
    /** Those still to be sent. */
    photos: QueuedPhoto[];
    /** The clientIds of its earlier wordings, oldest first. Any of them may have arrived without an answer. */
    replaces?: string[];
    /** Set once the record itself has arrived. */
    recordId?: string;
    /** Why the last try did not get through. It is tried again. */
    setback?: Failure;
    /** Why it was refused. It stays until its author decides. */
    failure?: Failure;
  };
}[Kinds];

export const writtenAt = ({ order }: QueueItem): string => new Date(order).toISOString();

const isAccident = (item: QueueItem): item is QueueItem<'incident'> =>
  item.kind === 'incident' && item.args.kind === 'accident';

export const isUnsentAccident = (item: QueueItem): item is QueueItem<'incident'> => isAccident(item) && !item.recordId;

/** The photo whose turn it is. */
export const duePhoto = ({ kind, recordId, photos }: QueueItem): QueuedPhoto | undefined =>
  recordId || !QUEUED[kind].photosTo ? photos[0] : undefined;

/** Items in one lane arrive in order. A lane that is stuck holds up no other, and an accident has one to itself. */
function laneOf(item: QueueItem): string {
  const { kind, args, recordId, clientId } = item;
  return recordId ?? (isAccident(item) ? clientId : 'id' in args ? `${kind}:${args.id}` : kind);
}

/** The first item of each lane, which the others in it wait for. One that was refused is out of the way. */
export function headsOf(items: QueueItem[]): QueueItem[] {
  const lanes = new Set<string>();
  return items.filter((item) => !item.failure && !lanes.has(laneOf(item)) && lanes.add(laneOf(item)));
}

export const headOf = (item: QueueItem, items: QueueItem[]): QueueItem =>
  headsOf(items).find((head) => laneOf(head) === laneOf(item)) ?? item;

/**
 * A track carries one call at a time, and the tracks run side by side: no text waits for an upload, and an accident for
 * nothing. They are few, since a browser keeps only six connections to a server.
 */
export function trackOf(item: QueueItem): string {
  if (isAccident(item)) return item.recordId ? 'accident photos' : item.clientId;
  const photo = duePhoto(item);
  return photo && !photo.path ? 'photos' : 'records';
}
