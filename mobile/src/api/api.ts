import type { Page } from '@corporate-car/domain/endpoint';
import { TOPICS } from '@corporate-car/domain/events';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { forgetAnswer, rememberAnswer } from '../offline/cache';
import { asFailure, isFinal, type Failure } from './failure';
import { authorized } from './http';
import { tagsOfRead } from './topics';

const baseQuery: BaseQueryFn<string, unknown, Failure> = async (url) => {
  try {
    const data = await authorized({ url });
    rememberAnswer(url, data);
    return { data };
  } catch (cause) {
    const error = asFailure(cause);
    if (isFinal(error)) forgetAnswer(url);
    return { error };
  }
};

/** Every GET goes through these two, keyed by its address. `reading.ts` gives them the endpoints' types. */
export const api = createApi({
  baseQuery,
  tagTypes: TOPICS,
  endpoints: (build) => ({
    read: build.query<unknown, string>({ query: (url) => url, providesTags: (_data, _error, url) => tagsOfRead(url) }),
    pages: build.infiniteQuery<Page<unknown>, string, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: url, pageParam: cursor }) =>
        cursor ? `${url}${url.includes('?') ? '&' : '?'}cursor=${cursor}` : url,
      providesTags: (_data, _error, url) => tagsOfRead(url),
    }),
  }),
});
