import * as z from 'zod';

export const MAX_AMOUNT_MINOR = 10_000_000;
const MAX_ODOMETER_KM = 9_999_999;

// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export function text(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(min, min === 1 ? 'Fill this in.' : `Use at least ${min} characters.`)
    .max(max, `Use at most ${max.toLocaleString('en')} characters.`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the unreadable characters from this text.');
}

export function wholeNumber(min: number, max: number): z.ZodNumber {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

const inKnownYears = (value: string): boolean => value >= '1900' && value < '2200';
const YEARS = 'Use a year from 1900 to 2199.';

export const id = z.guid('Choose an existing record.').toLowerCase();
export const date = z.iso.date({ error: 'Enter a real date (YYYY-MM-DD).', abort: true }).refine(inKnownYears, YEARS);
export const instant = z.iso.datetime();
/** An instant as callers send it. Without an offset it is company time; see `toInstant`. */
export const instantInput = z
  .union([z.iso.datetime({ offset: true, local: true }), z.iso.datetime({ offset: true, precision: -1 })], {
    error: 'Enter a real date and time (YYYY-MM-DDTHH:MM).',
  })
  .refine(inKnownYears, YEARS);
export const amountMinor = wholeNumber(0, MAX_AMOUNT_MINOR);
export const odometerKm = wholeNumber(0, MAX_ODOMETER_KM);
export const description = text(5, 2000);
export const clientId = text(1, 100);
export const version = wholeNumber(0, 2_000_000_000);
export const email = text(1, 254).toLowerCase().regex(z.regexes.unicodeEmail, 'Enter an e-mail address.');
export const phone = text(2, 30).regex(/^\+?[\d ()./-]*\d[\d ()./-]*$/, 'Enter a phone number.');
export const manyIds = z.array(id).min(1, 'Choose at least one.').max(20_000, 'Choose at most 20,000 at a time.');
export const search = text(0, 100);

/** Query-string values, which arrive as text but are typed as what they mean. */
export const queryFlag = z.union([z.boolean(), z.stringbool()], 'Use true or false.');
export function queryNumber(min: number, max: number): z.ZodType<number, number> {
  return z.coerce.number<number>(`Enter a whole number from ${min} to ${max}.`).pipe(wholeNumber(min, max));
}
