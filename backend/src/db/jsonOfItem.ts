import { raw, type Sql } from 'sql-template-tag';
import * as z from 'zod';

const needsOnlyQuotes = (schema: z.core.$ZodType): boolean =>
  [z.ZodGUID, z.ZodISODate, z.ZodISODateTime, z.ZodEnum].some((kind) => schema instanceof kind);

function asJsonText(column: string, schema: z.core.$ZodType): string {
  if (schema instanceof z.ZodNullable) return `coalesce(${asJsonText(column, schema.unwrap())}, 'null')`;
  if (schema instanceof z.ZodNumber || schema instanceof z.ZodBoolean) return `${column}::text`;
  return needsOnlyQuotes(schema) ? `'"' || ${column} || '"'` : `to_json(${column})::text`;
}

/** What `row_to_json(item)` gives, without its cost of looking up each field's type again for each row. */
export function jsonOfItem(schema: z.ZodObject): Sql {
  const fields = Object.entries(schema.shape).map(([name, field]) => {
    const column = `item."${name}"`;
    return needsOnlyQuotes(field) ? `"${name}":"', ${column}, '"` : `"${name}":', ${asJsonText(column, field)}, '`;
  });
  return raw(`concat('{${fields.join()}}')`);
}
