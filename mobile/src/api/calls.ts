import {
  httpCall,
  MAX_PAGE_SIZE,
  type ArgsOf,
  type Endpoint,
  type Page,
  type ResultOf,
} from '@corporate-car/domain/endpoint';
import { store } from '../store/store';
import { api } from './api';
import { asFailure } from './failure';
import { call, download } from './http';
import type { ItemOf } from './reading';
import { tagsOfWrite, type CacheTag } from './topics';

export { callServer, upload } from './http';

export const refetch = (tags: CacheTag[]): void => void store.dispatch(api.util.invalidateTags(tags));

/** Sends a change, and fetches again what it touches. After a clash it does so too, to show the other person's change. */
export async function write<E extends Endpoint>(endpoint: E, args: ArgsOf<E>): Promise<ResultOf<E>> {
  const touched = tagsOfWrite(httpCall(endpoint, args).url);
  const result = await call(endpoint, args).catch((error: unknown) => {
    if (asFailure(error).status === 409) refetch(touched);
    throw error;
  });
  refetch(touched);
  return result;
}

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
