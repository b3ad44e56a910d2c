import { moneyFormatter, parseAmount, plainAmount, type Currency, type ParsedAmount } from './money';

const SPACING = /[\s'’]/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
const GROUPED = /^[1-9]\d{0,2}(_\d{2,3})*_\d{3}$/;

/** Text with a locale's own digits and separators as ASCII. */
function inAscii(text: string, locale: string): string {
  const digits = Array.from({ length: 10 }, (_, digit) => digit.toLocaleString(locale));
  return [...text.replace(DIRECTION_MARKS, '').replaceAll('٫', '.').replaceAll('٬', ',').replaceAll('،', ',')]
    .map((letter) => (digits.includes(letter) ? digits.indexOf(letter) : letter))
    .join('')
    .trim();
}

/** The mark between thousands in the way that 11111 was written. Hermes cannot give a number's parts on iOS. */
const groupMarkIn = (written: string): string => /11(\D?)111/.exec(written)?.[1] ?? '';

/**
 * A typed number with no grouping and a point before any decimals, or undefined if it has no single reading.
 * A lone comma or point marks decimals, unless it is one of `groupMarks` and stands before exactly three digits.
 */
function ungrouped(text: string, groupMarks: string[]): string | undefined {
  const marks = text.match(/[.,]/g) ?? [];
  const last = marks.at(-1);
  const lone = marks.filter((mark) => mark === last).length === 1;
  const groups = marks.length === 1 && groupMarks.includes(last ?? '') && /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  const [whole = '', fraction] = last && lone && !groups ? text.split(last) : [text];
  const spaced = whole.replace(/[.,]/g, '_').replace(SPACING, '_');
  const mixed = new Set(whole.match(/[.,]/g)).size > 1;
  if (mixed || !/^\d*$/.test(fraction ?? '') || !(GROUPED.test(spaced) || /^\d*$/.test(spaced))) return undefined;
  return spaced.replaceAll('_', '') + (fraction === undefined ? '' : `.${fraction}`);
}

/** Reads a whole number, also as the app writes a distance ("15,000 km") or as the locale groups it. */
export function readWholeNumber(typed: string, locale = 'en'): number | undefined {
  const groupMarks = [',', groupMarkIn(inAscii((11111).toLocaleString(locale), locale))];
  const digits = ungrouped(inAscii(typed, locale).replace(/\s*km$/i, ''), groupMarks);
  return digits && /^\d{1,15}$/.test(digits) ? Number(digits) : undefined;
}

export interface AmountNotation {
  /** Takes an amount with either decimal mark, and also as `moneyFormatter` writes it. */
  read: (typed: string) => ParsedAmount;
  /** For an input: no sign and no grouping. */
  write: (minor: number) => string;
}

export function amountNotation(currency: Currency, locale = 'en'): AmountNotation {
  const { minorDigits } = currency;
  const sample = inAscii(moneyFormatter(currency, locale)(11111 * 10 ** minorDigits), locale);
  const sign = sample.replace(/\d(.*\d)?/, '').trim();
  const groupMark = groupMarkIn(sample);
  const decimalMark = /111([.,])0/.exec(sample)?.[1] ?? '.';
  return {
    read: (typed) => {
      const text = inAscii(typed, locale);
      const bare = (text.startsWith(sign) || text.endsWith(sign) ? text.replace(sign, '') : text).trim();
      return parseAmount(ungrouped(bare, [groupMark]) ?? '', minorDigits, decimalMark);
    },
    write: (minor) => plainAmount(minor, minorDigits, decimalMark),
  };
}
