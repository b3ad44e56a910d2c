import { httpCall, type ArgsOf, type Endpoint, type Page, type ResultOf } from '@corporate-car/domain/endpoint';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useMemo, useState } from 'react';
import { recallAnswer } from '../offline/cache';
import { api } from './api';
import { asFailure, isFinal, type Failure } from './failure';

export interface Reading<T> {
  /** The server's answer or, until there is one, the last that this device saw. */
  data: T | undefined;
  failure: Failure | undefined;
  reload: () => PromiseLike<unknown>;
}

export interface Pages<Item, First = unknown> extends Reading<Item[]> {
  /** With whatever the endpoint adds to its items, such as totals. */
  firstPage: First | undefined;
  hasMore: boolean;
  loadMore: () => void;
}

export type ItemOf<E extends Endpoint> = ResultOf<E> extends Page<infer Item> ? Item : never;

const urlOf = (endpoint: Endpoint, args: unknown): string | undefined =>
  args === null ? undefined : httpCall(endpoint, args).url;
const OPTIONS = { refetchOnMountOrArgChange: 30 };

function outcome<T>(known: unknown, error: unknown): Pick<Reading<T>, 'data' | 'failure'> {
  const failure = error ? asFailure(error) : undefined;
  return { failure, data: failure && isFinal(failure) ? undefined : (known as T) };
}

/** Null for `args` reads nothing. */
export function useRead<E extends Endpoint>(endpoint: E, args: ArgsOf<E> | null): Reading<ResultOf<E>> {
  const url = urlOf(endpoint, args);
  const { currentData, error, refetch } = api.useReadQuery(url ?? skipToken, {
    ...OPTIONS,
    // Only these, so that a fetch that brings the same answer draws nothing again.
    selectFromResult: ({ currentData, error }) => ({ currentData, error }),
  });
  return { ...outcome(url && (currentData ?? recallAnswer(url)), error), reload: refetch };
}

export function usePages<E extends Endpoint>(endpoint: E, args: ArgsOf<E> | null): Pages<ItemOf<E>, ResultOf<E>> {
  const url = urlOf(endpoint, args);
  // A list asks for its next page once, and perhaps while another fetch is under way. So the wish is kept.
  const [wanted, setWanted] = useState<string>();
  const { currentData, error, next, due, refetch, fetchNextPage } = api.usePagesInfiniteQuery(url ?? skipToken, {
    ...OPTIONS,
    selectFromResult: ({ currentData, error, isFetching }) => {
      const next = currentData?.pages.at(-1)?.nextCursor ?? null;
      return { currentData, error, next, due: next === wanted && !isFetching && !error };
    },
  });
  useEffect(() => void (due && fetchNextPage()), [due, fetchNextPage]);
  const firstPage = url ? (currentData?.pages[0] ?? (recallAnswer(url) as Page<unknown> | undefined)) : undefined;
  const items = useMemo(
    () => currentData?.pages.flatMap((page) => page.items) ?? firstPage?.items,
    [currentData, firstPage],
  );
  return {
    ...outcome(items, error),
    firstPage: firstPage as ResultOf<E> | undefined,
    reload: refetch,
    hasMore: next !== null,
    loadMore: () => setWanted(next ?? undefined),
  };
}
