import type { Page, PageQuery } from '@corporate-car/domain/endpoint';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { codeOf, invalid } from '../errors';
import type { Db } from './database';
import { allOf, type Condition } from './fragments';
import { Json } from './json';

export type JsonPage<T> = Json<Page<T>>;

/** Expressions that together tell any two rows apart, each with its SQL type. */
export type Order = Record<string, 'text' | 'uuid' | 'date' | 'timestamptz' | 'bigint' | 'boolean'>;

export interface Listing {
  columns: Sql;
  /** From `jsonOfItem`, for the lists that are read most. */
  json?: Sql;
  from: Sql;
  where: Condition[];
  order: Order;
  descending?: boolean;
}

export function after({ order, descending }: Pick<Listing, 'order' | 'descending'>, cursor: string): Sql {
  const position = Buffer.from(cursor, 'base64url').toString();
  const bounds = Object.values(order).map((type, at) => sql`(${position}::json ->> ${raw(`${at})::${type}`)}`);
  return sql`(${raw(Object.keys(order).join())}) ${raw(descending ? '<' : '>')} (${join(bounds)})`;
}

type Paging = PageQuery & { counting?: true };

/** One page, written as JSON by the database. The cursor is the last row's place in the order, so every page costs the same. */
export async function selectPage<T>(db: Db, listing: Listing, paging: Paging): Promise<JsonPage<T>> {
  const { limit, cursor, counting } = paging;
  if (counting) {
    const total = await db.value<number>(sql`SELECT count(*) FROM ${listing.from} WHERE ${allOf(...listing.where)}`);
    return new Json(JSON.stringify({ items: [], nextCursor: null, total }));
  }
  const keys = Object.keys(listing.order);
  // Written into the statement, since a plan made for an unknown limit reads far too much.
  const size = raw(limit.toFixed());
  const page = await db
    .one<{ items: string | null; last: string | null }>(
      sql`
      SELECT array_to_string((array_agg(item))[1:${size}], ',') AS items,
        CASE WHEN count(*) > ${size} THEN json_build_array(${join(keys.map((_, at) => sql`(array_agg(${raw(`key${at}`)}))[${size}]`))})::text END AS last
      FROM (
        SELECT ${listing.json ?? raw('row_to_json(item)::text')} AS item, ${raw(keys.map((key, at) => `${key} AS key${at}`).join())}
        FROM ${listing.from}, LATERAL (SELECT ${listing.columns}) item
        WHERE ${allOf(...listing.where, cursor && after(listing, cursor))}
        ORDER BY ${raw(keys.map((key) => (listing.descending ? `${key} DESC` : key)).join())}
        LIMIT ${size} + 1
      ) page`,
    )
    .catch((error: unknown) => {
      throw cursor && codeOf(error).startsWith('22')
        ? invalid({ cursor: 'Use the nextCursor of the page before.' })
        : error;
    });
  const nextCursor = page.last && Buffer.from(page.last).toString('base64url');
  return new Json(`{"items":[${page.items ?? ''}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}

export const itemsOf = async <T>(page: Promise<JsonPage<T>>): Promise<T[]> => (await page).parse().items;

/** How many rows a list has. It runs the list's own conditions, so a count needs no query of its own. */
export async function countOf(read: (query: Paging) => Promise<JsonPage<unknown>>): Promise<number> {
  const page = (await read({ limit: 1, counting: true })).parse();
  if (!('total' in page)) throw new Error('The list did not pass its query on to selectPage');
  return Number(page.total);
}

export async function* everyPage<T>(read: (query: PageQuery) => Promise<JsonPage<T>>): AsyncGenerator<T[]> {
  let cursor: string | undefined;
  do {
    const page: Page<T> = (await read({ limit: 2000, cursor })).parse();
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
