import * as z from 'zod';
import { queryNumber, text } from './fields';

/** One declaration feeds the server's validation, the OpenAPI page and the app's types. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** Each `:name` is a record id, unless `params` says otherwise. */
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** A body that is not JSON. CSV text reaches the service as `csv`. */
  consumes?: 'text/csv' | 'multipart/form-data';
  /** Without `response` or `produces`, the answer is 204. */
  response?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
  /** Answers 201, or 200 for a repeated `clientId`. */
  creates?: true;
}

export function endpoint<const E extends Endpoint>(declaration: E): E {
  return declaration;
}

export function pathParams(path: string): string[] {
  return path
    .split('/')
    .filter((part) => part.startsWith(':'))
    .map((part) => part.slice(1));
}

type PathParams<P> = P extends `${string}:${infer Name}/${infer Rest}`
  ? Record<Name, string> & PathParams<Rest>
  : P extends `${string}:${infer Name}`
    ? Record<Name, string>
    : unknown;

type Flat<E extends Endpoint, Side extends 'input' | 'output'> = PathParams<E['path']> &
  (E extends { query: z.ZodType } ? E['query']['_zod'][Side] : unknown) &
  (E extends { body: z.ZodType } ? E['body']['_zod'][Side] : unknown) &
  (E extends { consumes: 'text/csv' } ? { csv: string } : unknown);

/** Path, query and body in one object: as a caller writes it, and as a service receives it. */
export type ArgsOf<E extends Endpoint> = unknown extends Flat<E, 'input'> ? void : Flat<E, 'input'>;
export type InputOf<E extends Endpoint> = Flat<E, 'output'>;
export type ResultOf<E extends Endpoint> = E extends { response: z.ZodType } ? z.output<E['response']> : void;

export const MAX_PAGE_SIZE = 200;
export const pageQuery = z.object({
  limit: queryNumber(1, MAX_PAGE_SIZE).default(50),
  cursor: text(1, 2000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<S extends z.ZodType>(
  item: S,
): z.ZodObject<{ items: z.ZodArray<S>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
