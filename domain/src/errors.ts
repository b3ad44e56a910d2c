import * as z from 'zod';

export const problemSchema = z
  .object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() })
  .meta({ id: 'Problem' });

export type Problem = z.infer<typeof problemSchema>;
export type FieldErrors = Record<string, string>;
export type Checked<T> = { ok: true; value: T } | { ok: false; fields: FieldErrors };

const plainWords: z.core.$ZodErrorMap = (issue) => {
  if (issue.input == null) return 'Fill this in.';
  if (issue.code === 'invalid_value') return `Choose one of: ${issue.values.join(', ')}.`;
  return undefined;
};

/** Validates for the server, forms and imports alike, with the first message for each field. */
export function check<S extends z.ZodType>(schema: S, input: unknown): Checked<z.output<S>> {
  const result = schema.safeParse(input, { error: plainWords });
  if (result.success) return { ok: true, value: result.data };
  const fields: FieldErrors = {};
  for (const issue of result.error.issues) fields[String(issue.path[0] ?? 'body')] ??= issue.message;
  return { ok: false, fields };
}

export function describeFields(fields: FieldErrors): string {
  return Object.entries(fields)
    .map(([name, message]) => `${name}: ${message}`)
    .join(' ');
}
