import { MAX_AMOUNT_MINOR } from './fields';

export interface Currency {
  currency: string;
  /** Fixed by the server, because `Intl` disagrees between engines. */
  minorDigits: number;
}

export type ParsedAmount = { minor: number } | { error: string };

/** Reads a typed amount as text, never through a float. Either a comma or a point may mark the decimals. */
export function parseAmount(typed: string, minorDigits: number, mark = '.'): ParsedAmount {
  const [, whole = '', fraction = ''] = /^(\d*)(?:[.,](\d*))?$/.exec(typed.trim()) ?? [];
  if (whole + fraction === '') return { error: `Enter an amount, such as ${plainAmount(12550, minorDigits, mark)}.` };
  if (fraction.length > minorDigits) {
    return { error: minorDigits === 0 ? 'This currency has no decimals.' : `Use at most ${minorDigits} decimals.` };
  }
  const minor = Number(whole + fraction.padEnd(minorDigits, '0'));
  return minor > MAX_AMOUNT_MINOR
    ? { error: `Enter at most ${plainAmount(MAX_AMOUNT_MINOR, minorDigits, mark)}.` }
    : { minor };
}

/** Major units with a decimal mark and nothing else, as a form field or a CSV cell holds them. */
export function plainAmount(minor: number, minorDigits: number, mark = '.'): string {
  const digits = String(minor).padStart(minorDigits + 1, '0');
  return minorDigits === 0 ? digits : digits.slice(0, -minorDigits) + mark + digits.slice(-minorDigits);
}

export function moneyFormatter({ currency, minorDigits }: Currency, locale = 'en'): (minor: number) => string {
  const formatter = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: minorDigits,
    maximumFractionDigits: minorDigits,
  });
  return (minor) => formatter.format(minor / 10 ** minorDigits);
}
