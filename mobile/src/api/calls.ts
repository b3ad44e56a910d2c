import {
  httpCall,
  MAX_PAGE_SIZE,
  type ArgsOf,
  type Endpoint,
  type HttpCall,
  type Page,
  type ResultOf,
} from '@corporate-car/domain/endpoint';
import { randomUUID } from 'expo-crypto';
import { store } from '../store/store';
import { api } from './api';
import { asFailure, isFinal } from './failure';
import { call, callServer, download } from './http';
import type { ItemOf } from './reading';
import { tagsOfWrite, type CacheTag } from './topics';

export { callServer, upload } from './http';

export const refetch = (tags: CacheTag[]): void => void store.dispatch(api.util.invalidateTags(tags));

/**
 * By record, the last write on it while that has no answer. Sent again, it keeps its key and so happens once.
 * Any other write on the record ends that, since the same request would then be a new wish.
 */
const unanswered = new Map<string, { request: string; key: string }>();

async function withKey<T>(
  { method, url, body }: HttpCall,
  own: string | undefined,
  send: (key: string) => Promise<T>,
): Promise<T> {
  const [record, request] = [url.split(/[/?]/, 3).join('/'), `${method} ${url} ${body}`];
  const before = unanswered.get(record);
  const attempt = { request, key: own ?? (before?.request === request ? before.key : randomUUID()) };
  unanswered.set(record, attempt);
  const forget = (): void => void (unanswered.get(record) === attempt && unanswered.delete(record));
  const answer = await send(attempt.key).catch((error: unknown) => {
    if (isFinal(asFailure(error))) forget();
    throw error;
  });
  forget();
  return answer;
}

interface WriteOptions {
  /** The Idempotency-Key, from a caller that keeps its own. */
  key?: string;
  /** Where a write that needs no sign-in goes. */
  server?: string;
}

/** Sends a change, and fetches again what it touches. After a clash it does so too, to show the other person's change. */
export async function write<E extends Endpoint>(
  endpoint: E,
  args: ArgsOf<E>,
  { key, server }: WriteOptions = {},
): Promise<ResultOf<E>> {
  const request = httpCall(endpoint, args);
  const touched = tagsOfWrite(request.url);
  const send = (chosen: string): Promise<ResultOf<E>> =>
    server === undefined ? call(endpoint, args, chosen) : callServer(server, endpoint, args, chosen);
  const result = await withKey(request, key, send).catch((error: unknown) => {
    if (asFailure(error).status === 409) refetch(touched);
    throw error;
  });
  refetch(touched);
  return result;
}

/** One answer straight from the server, where a cached one will not do. */
export const readNow = <E extends Endpoint & { method: 'GET' }>(endpoint: E, args: ArgsOf<E>): Promise<ResultOf<E>> =>
  call(endpoint, args);

export async function readEveryPage<E extends Endpoint>(endpoint: E, args: ArgsOf<E>): Promise<ItemOf<E>[]> {
  const items: ItemOf<E>[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = (await call(endpoint, { ...(args as object), limit: MAX_PAGE_SIZE, cursor } as ArgsOf<E>)) as Page<
      ItemOf<E>
    >;
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

export const readFile = <E extends Endpoint>(endpoint: E, args: ArgsOf<E>): Promise<Uint8Array<ArrayBuffer>> =>
  download(httpCall(endpoint, args).url);
