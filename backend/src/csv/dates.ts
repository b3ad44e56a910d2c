import * as field from '@corporate-car/domain/fields';
import { Refusal } from '../errors';
import { bareWord } from './table';

export type DateOrder = 'dmy' | 'mdy';

const MONTH_NAMES = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pt', 'pl', 'ru'].flatMap((language) => {
  const format = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, index) => ({
    month: index + 1,
    name:
      format
        .formatToParts(Date.UTC(2000, index))
        .find((part) => part.type === 'month')
        ?.value.toLowerCase() ?? '',
  }));
});

function monthNumber(text: string): string | undefined {
  if (/^\d+$/.test(text)) return text;
  const word = bareWord(text);
  const [month, other] = new Set(MONTH_NAMES.filter(({ name }) => name.startsWith(word)).map((entry) => entry.month));
  return other ? undefined : month?.toString();
}

const TIME = /(?:T|,? (?:at )?)(\d{1,2}):(\d\d)(:\d\d(?:\.\d+)?)? ?([ap]m)? ?(Z|UTC|[+-]\d\d:?\d\d)?$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const EITHER_ORDER = /^(\d{1,2})[/-](\d{1,2})[/-](\d{4}|\d\d)(?!\d)/;
const SHAPES = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d{1,2})\. ?(?<month>\d{1,2})\. ?(?<year>\d{4}|\d\d)$/,
  /^(?<day>\d{1,2})(?:st|nd|rd|th|\.)?[ /-]?(?<month>\p{L}{3,})\.?,?[ /-]?(?<year>\d{4}|\d\d)$/iu,
  /^(?<month>\p{L}{3,})\.?[ /-](?<day>\d{1,2})(?:st|nd|rd|th)?,?[ /-](?<year>\d{4}|\d\d)$/iu,
];

/** The order of a file's slashed dates, from any that can be read only one way. It never guesses. */
export function settleDateOrder(dates: Iterable<{ line: number; text: string }>): DateOrder {
  let dayFirst: string | undefined, monthFirst: string | undefined, open: string | undefined;
  for (const { line, text } of dates) {
    const [, first = 0, second = 0] = EITHER_ORDER.exec(text.replace(WEEKDAY, ''))?.map(Number) ?? [];
    if (first === second || Math.min(first, second) > 12) continue;
    const where = `“${text}” on line ${line}`;
    if (first > 12) dayFirst ??= where;
    else if (second > 12) monthFirst ??= where;
    else open ??= where;
  }
  const doubt =
    dayFirst && monthFirst
      ? `${dayFirst} has the day first, but ${monthFirst} the month.`
      : !dayFirst && !monthFirst && open && `${open} could have the day or the month first.`;
  if (doubt)
    throw new Refusal(400, 'date_order_needed', `${doubt} Choose the date order (dateOrder=dmy or mdy).`, {
      dateOrder: doubt,
    });
  return monthFirst ? 'mdy' : 'dmy';
}

/** A day, and a time as ISO 8601 writes it, from a date as people and spreadsheets write it. */
export function readDate(cell: string, order: DateOrder, thisYear: number): { day: string; time: string } | undefined {
  const text = cell.normalize('NFKC').replace(/\s+/g, ' ').replace(WEEKDAY, '');
  const datePart = text.replace(TIME, '').replace(EITHER_ORDER, order === 'dmy' ? '$1.$2.$3' : '$2.$1.$3');
  const {
    year = '',
    month = '',
    day = '',
  } = SHAPES.find((shape) => shape.test(datePart))?.exec(datePart)?.groups ?? {};
  const century = year.length === 4 ? '' : Number(`20${year}`) <= thisYear + 30 ? '20' : '19';
  const iso = `${century}${year}-${monthNumber(month)?.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!field.date.safeParse(iso).success) return undefined;

  const [, hours = '0', minutes = '00', seconds = '', half, zone = ''] = TIME.exec(text) ?? [];
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const offset = zone.replace(/^(utc|z)$/i, 'Z').replace(/(\d\d)(\d\d)/, '$1:$2');
  return { day: iso, time: `${String(hour).padStart(2, '0')}:${minutes}${seconds}${offset}` };
}
