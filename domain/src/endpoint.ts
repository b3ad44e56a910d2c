import * as z from 'zod';
import { id, queryNumber, text } from './fields';
import type { Told } from './told';

/** One declaration feeds the server's validation, the OpenAPI page and the app's types. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** Each `:name` is a record id, unless `params` says otherwise. */
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** A body that is not JSON. A caller gives CSV text as `csv`. It reaches the service as `file`, like an upload. */
  consumes?: 'text/csv' | 'multipart/form-data';
  /** Without `response` or `produces`, the answer is 204. */
  response?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
  /** Answers 201, or 200 for a repeated `clientId`. */
  creates?: true;
  /** Its answer also has `told`: whom the write notified, and whom it could not. */
  tells?: true;
  /** For a large fleet it works in steps, so the app waits longer for its answer. */
  slow?: true;
}

export function endpoint<const E extends Endpoint>(declaration: E): E {
  return declaration;
}

function pathParams(path: string): string[] {
  return path
    .split('/')
    .filter((part) => part.startsWith(':'))
    .map((part) => part.slice(1));
}

export const paramsOf = ({ params, path }: Endpoint): z.ZodObject =>
  params ?? z.object(Object.fromEntries(pathParams(path).map((name) => [name, id])));

export interface HttpCall {
  method: Endpoint['method'];
  /** With its query string. */
  url: string;
  body?: string;
  headers: Record<string, string>;
}

/** Sorts an endpoint's arguments into path, query and body. */
export function httpCall({ method, path, query, body, consumes }: Endpoint, args: unknown): HttpCall {
  const given = (args ?? {}) as Record<string, unknown>;
  const encoded = (name: string): string => encodeURIComponent(String(given[name] ?? ''));
  const address = path.replace(/:(\w+)/g, (_, name: string) => encoded(name));
  const search = Object.keys(query?.shape ?? {})
    .map((name) => `${name}=${encoded(name)}`)
    .filter((pair) => !pair.endsWith('='))
    .join('&');
  const url = search ? `${address}?${search}` : address;
  if (consumes === 'text/csv') return { method, url, body: String(given.csv), headers: { 'Content-Type': consumes } };
  return body
    ? {
        method,
        url,
        body: JSON.stringify(Object.fromEntries(Object.keys(body.shape).map((name) => [name, given[name]]))),
        headers: { 'Content-Type': 'application/json' },
      }
    : { method, url, headers: {} };
}

type PathParams<P> = P extends `${string}:${infer Name}/${infer Rest}`
  ? Record<Name, string> & PathParams<Rest>
  : P extends `${string}:${infer Name}`
    ? Record<Name, string>
    : unknown;

type Flat<E extends Endpoint, Side extends 'input' | 'output'> = PathParams<E['path']> &
  (E extends { query: z.ZodType } ? E['query']['_zod'][Side] : unknown) &
  (E extends { body: z.ZodType } ? E['body']['_zod'][Side] : unknown) &
  (E extends { consumes: 'text/csv' }
    ? Side extends 'input'
      ? { csv: string }
      : { file: Uint8Array; charset: string }
    : unknown);

/** Path, query and body in one object: as a caller writes it, and as a service receives it. */
export type ArgsOf<E extends Endpoint> = unknown extends Flat<E, 'input'> ? void : Flat<E, 'input'>;
export type InputOf<E extends Endpoint> = Flat<E, 'output'> &
  (E extends { consumes: 'multipart/form-data' } ? { file?: Uint8Array } : unknown);
/** What a service gives, and what its caller is answered. */
export type RecordOf<E extends Endpoint> = E extends { response: z.ZodType } ? z.output<E['response']> : void;
export type ResultOf<E extends Endpoint> = E extends { tells: true } ? RecordOf<E> & { told: Told } : RecordOf<E>;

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
