import pg from 'pg';
import sql, { join, raw, type Sql } from 'sql-template-tag';

// Column names come from keys that the code or a zod schema chose, never from a caller.
const snakeCase = (key: string): string => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const column = (key: string): string => `"${snakeCase(key)}"`;
const given = (row: object): [string, unknown][] => Object.entries(row).filter(([, value]) => value !== undefined);

/** `(a, b) VALUES ($1, $2)` */
export function values(row: object): Sql {
  const entries = given(row);
  return sql`(${raw(entries.map(([key]) => column(key)).join())}) VALUES (${join(entries.map(([, value]) => value))})`;
}

/** `table (a, b) SELECT …`, for any number of rows. A key that one row lacks is NULL there. */
export function manyValues(table: string, rows: object[]): Sql {
  const names = new Map([...new Set(rows.flatMap(Object.keys))].map((key) => [key, snakeCase(key)]));
  const columns = raw([...names.keys()].map(column).join());
  const json = JSON.stringify(
    rows.map((row) => Object.fromEntries(given(row).map(([key, value]) => [names.get(key), value]))),
  );
  return sql`${raw(table)} (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::${raw(table)}, ${json})`;
}

/** `a = $1, b = $2`, leaving out what is undefined. */
export const assignments = (changes: object): Sql =>
  join(given(changes).map(([key, value]) => sql`${raw(column(key))} = ${value}`));

/** The same, for a record that counts its edits. */
export const versioned = (changes: object): Sql => assignments({ ...changes, version: raw('version + 1') });

export type Condition = Sql | false | null | undefined | '';

export const allOf = (...conditions: Condition[]): Sql =>
  join(
    conditions.filter(Boolean).map((condition) => sql`(${condition})`),
    ' AND ',
  );

export const anyOf = (...conditions: Condition[]): Sql => join([raw('false'), ...conditions.filter(Boolean)], ' OR ');

/** `= ANY ($1)`, or `= $1` for a single value: given a short array, the database would plan the statement anew each time. */
export const among = (wanted: readonly unknown[]): Sql =>
  wanted.length === 1 ? sql`= ${wanted[0]}` : sql`= ANY (${wanted})`;

/** One of a few fixed words, written into the statement so that a rare one gets a plan of its own. */
export const spelledOut = (word: string): Sql => raw(pg.escapeLiteral(word));

/** An array whose size the planner cannot see, so that one plan serves every size. */
export const idArray = (ids: readonly string[]): Sql =>
  sql`ARRAY(SELECT json_array_elements_text(${JSON.stringify(ids)})::uuid)`;

/** One `alias.column = value` for each filter that is set. */
export const matching = (alias: string, filters: object): Sql[] =>
  given(filters).map(([key, value]) => sql`${raw(`${alias}.${column(key)}`)} = ${value}`);

/** A yes/no filter: the condition, its opposite, or nothing. */
export const whether = (wanted: boolean | undefined, condition: Sql): Condition =>
  wanted !== undefined && (wanted ? condition : sql`NOT (${condition})`);
