import { withoutFormulaGuard } from '@corporate-car/domain/csv';
import type { ImportColumn, ImportResult } from '@corporate-car/domain/imports';
import Papa from 'papaparse';
import { invalid, Refusal, tooLarge } from '../errors';

const MAX_ROWS = 100_000;
const MAX_COLUMNS = 500;
const ROWS_ABOVE_HEADER = 50;

export interface Row {
  line: number;
  /** In the order of the import's columns. Trimmed, and empty for a column that the file lacks. */
  cells: string[];
  /** It has more cells than the header, so they may have slipped into the wrong columns. */
  overflows: boolean;
}

export type Table = Pick<ImportResult, 'headers' | 'missingColumns'>;

export const cellOf = ({ cells }: Row, columns: readonly ImportColumn[], name: string): string =>
  cells[columns.findIndex((column) => column.name === name)] ?? '';

export const unreadable = (message: string): Refusal => new Refusal(400, 'unreadable_file', message);

const empty = (): Refusal => unreadable('This file is empty.');

/** Letters and digits only, so that "Due date", "due_date" and "dueDate" are one word. */
export const bareWord = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

const isFilled = (cell: string): boolean => cell.trim() !== '';

function columnFor(header: string, columns: readonly ImportColumn[]): string | null {
  const word = bareWord(header);
  return (
    columns.find(({ name, aliases = [] }) => [name, ...aliases].some((spelling) => bareWord(spelling) === word))
      ?.name ?? null
  );
}

/** The row, under whichever separator, that names the most columns or, if none names two, has the most cells. */
function findHeader(text: string, columns: readonly ImportColumn[]): { delimiter: string; index: number } {
  let best = { delimiter: ',', index: 0, score: 0 };
  for (const delimiter of [',', ';', '\t', '|']) {
    const rows = Papa.parse<string[]>(text.slice(0, 100_000), {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
    }).data;
    rows.slice(0, ROWS_ABOVE_HEADER).forEach((row, index) => {
      const cells = row.slice(0, MAX_COLUMNS).filter(isFilled);
      const known = cells.filter((cell) => columnFor(cell, columns)).length;
      const score = known >= 2 ? known * MAX_COLUMNS : cells.length;
      if (score > best.score) best = { delimiter, index, score };
    });
  }
  return best;
}

/** Visits each row that has anything in it. None is kept here, so millions of empty ones cost no memory. */
function eachRow(text: string, delimiter: string, visit: (values: string[], line: number) => void): void {
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step: ({ data: values, errors }) => {
      if (errors.some((error) => error.type === 'Quotes'))
        throw unreadable(`Line ${line} has a quotation mark that is not closed properly. Fix it, and import again.`);
      if (values.some(isFilled)) visit(values, line);
      line += values.join('').split('\n').length;
    },
  });
}

/** `mapping` is the user's word on what headers mean, by position: "1:plate,4:dueDate". */
function nameColumns(headers: string[], columns: readonly ImportColumn[], mapping = ''): (string | null)[] {
  const names = headers.map((header) => columnFor(header, columns));
  const chosen = new Map(
    mapping
      .split(',')
      .filter(Boolean)
      .map((pair) => [parseInt(pair) - 1, pair.replace(/^\d+:/, '')]),
  );
  for (const [at, name] of chosen) {
    if (headers[at] === undefined || !columns.some((column) => column.name === name))
      throw invalid({ columns: `Column ${at + 1} cannot be read as ${name}.` });
    names[at] = name;
  }
  // Where two columns claim one name, the user's choice comes first, then the name itself, then an alias.
  const claim = (at: number): number =>
    chosen.has(at) ? 2 : Number(bareWord(headers[at] ?? '') === bareWord(names[at] ?? ''));
  return names.map((name, at) => {
    const rivals = names.flatMap((other, its) => (name && other === name && its !== at ? claim(its) : []));
    if (Math.max(-1, ...rivals) === claim(at))
      throw unreadable(`Two columns both mean ${name}. Remove or rename one of them.`);
    return rivals.some((rival) => rival > claim(at)) ? null : name;
  });
}

interface Head extends Table {
  /** Where each of the import's columns is in the file. */
  places: number[];
  width: number;
}

function readHead(values: string[], columns: readonly ImportColumn[], mapping?: string): Head {
  const headers = values.slice(0, values.findLastIndex(isFilled) + 1).map((header) => header.trim());
  if (headers.length > MAX_COLUMNS) throw tooLarge(`A file can have at most ${MAX_COLUMNS} columns.`);
  const names = nameColumns(headers, columns, mapping);
  return {
    headers: headers.map((header, at) => ({ header, column: names[at] ?? null })),
    missingColumns: columns.filter(({ name, required }) => required && !names.includes(name)).map(({ name }) => name),
    places: columns.map(({ name }) => names.indexOf(name)),
    width: values.length,
  };
}

/** Finds the header, and visits each row below it. */
export function readTable(
  csv: string,
  columns: readonly ImportColumn[],
  mapping: string | undefined,
  visit: (row: Row) => void,
): Table {
  if (/[\0\uFFFD]/.test(csv))
    throw unreadable('This file is not UTF-8 text. In your spreadsheet choose Save As, then “CSV UTF-8”.');
  const text = csv.replace(/\r\n?/g, '\n').normalize('NFC').trimEnd();
  if (!/[^\s,;|]/.test(text)) throw empty();
  const { delimiter, index } = findHeader(text, columns);
  let count = 0;
  let head: Head | undefined;
  let above = index;
  eachRow(text, delimiter, (values, line) => {
    if (above-- > 0) return;
    if (!head) return void (head = readHead(values, columns, mapping));
    if (++count > MAX_ROWS) throw tooLarge('A file can have at most 100,000 rows. Split it, and import each part.');
    visit({
      line,
      cells: head.places.map((at) => withoutFormulaGuard(values[at]?.trim() ?? '')),
      overflows: values.slice(head.width).some(isFilled),
    });
  });
  if (!head) throw empty();
  return { headers: head.headers, missingColumns: head.missingColumns };
}
