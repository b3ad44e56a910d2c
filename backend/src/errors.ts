import { getSystemErrorMap } from 'node:util';
import { check, describeFields, type FieldErrors } from '@corporate-car/domain/errors';
import type * as z from 'zod';

/** Something that the caller can act on. Its message is shown to them as it is. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

export const invalid = (fields: FieldErrors): Refusal => new Refusal(400, 'invalid', describeFields(fields), fields);
export const unauthorized = (message = 'Sign in again.'): Refusal => new Refusal(401, 'unauthorized', message);
export const forbidden = (message: string): Refusal => new Refusal(403, 'forbidden', message);
export const notFound = (what: string): Refusal =>
  new Refusal(404, 'not_found', `This ${what} does not exist, or has been deleted.`);
export const conflict = (code: string, message: string, field?: string): Refusal =>
  new Refusal(409, code, message, field ? { [field]: message } : undefined);
/** The answer to a repeat whose first attempt was carried out, when its record can no longer be shown. */
export const goneSince = (): Refusal =>
  new Refusal(
    410,
    'gone',
    'This was saved the first time. It has changed or been deleted since, and can no longer be shown.',
  );

export const keyReused = (): Refusal =>
  conflict('key_reused', 'This Idempotency-Key belongs to another request, which was carried out.');
export const tooLarge = (message: string): Refusal => new Refusal(413, 'too_large', message);
export const unsupported = (message: string): Refusal => new Refusal(415, 'unsupported', message);
/** For the operator, on the command line. */
export const cannotRun = (message: string): Refusal => new Refusal(503, 'cannot_run', message);

export function validated<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const checked = check(schema, input);
  if (!checked.ok) throw invalid(checked.fields);
  return checked.value;
}

export function requireValid(problems: FieldErrors): void {
  if (Object.keys(problems).length > 0) throw invalid(problems);
}

export function requireVersion(record: { version: number }, expected: number | undefined): void {
  if (expected !== undefined && expected !== record.version) {
    throw conflict('stale', 'Someone changed this while you had it open. Check what it says now, then save again.');
  }
}

export function found<T>(record: T | undefined, what: string): T {
  if (record === undefined) throw notFound(what);
  return record;
}

export const codeOf = (error: unknown): string => String((error as { code?: unknown } | undefined)?.code ?? '');

/** SQLSTATEs about the connection, sign-in, rights, resources or files. Their messages quote no data. */
const SERVER_STATE = /^(08|28|3D|53|57|58|XX|25006|42501|40P01)/;
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout e|Query read timeout|Client (has|was)|SASL|The server does not)/;

/** A failure of the disk, the network or the database, in words that hold no path and nothing that a user typed. */
function describeOutage(error: Error): string | undefined {
  const { errno, syscall } = error as NodeJS.ErrnoException;
  const code = codeOf(error);
  if (error instanceof AggregateError) return describeFault(error.errors[0]);
  if (errno && syscall) return `${code} (${getSystemErrorMap().get(errno)?.[1] ?? 'system error'}) in ${syscall}`;
  if ('severity' in error && SERVER_STATE.test(code)) return `${code} ${error.message.replace(/ ".*"/, '')}`;
  return DRIVER_MESSAGE.test(error.message) || code.startsWith('ERR_OSSL') ? error.message : undefined;
}

export const causedBy = (cause: unknown, refusal: Refusal): Refusal => Object.assign(refusal, { cause });

/** For the log. An unexpected error's message may quote what a user typed, so only its kind and place are kept. */
export function describeFault(error: unknown): string {
  if (error instanceof Refusal) return error.cause ? describeFault(error.cause) : error.code;
  if (!(error instanceof Error)) return 'unknown error';
  const outage = describeOutage(error);
  if (outage) return outage;
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return [`${error.name} ${codeOf(error)}`, ...frames].join('\n');
}
