import type { ImportColumn } from '@corporate-car/domain/imports';
import { shortened } from '@corporate-car/domain/words';
import type { Context } from '../../context';
import { readDate } from '../../csv/dates';
import { amountReader } from '../../csv/numbers';
import type { Sheet } from '../../csv/sheet';
import { cellOf, unreadable, type Row } from '../../csv/table';
import { invalid } from '../../errors';

const ROUNDED_BY_SPREADSHEET = /^\d([.,]\d+)?E\+\d+$/i;

/** One row. An empty cell reads as null, and one that makes no sense refuses the row. */
export interface RowReader<Name extends string> {
  line: number;
  text: (name: Name) => string | null;
  day: (name: Name) => string | null;
  instant: (name: Name) => string | null;
  amount: (name: Name) => number | null;
}

export function rowReaders(
  context: Context,
  { dateOrder, amounts }: Sheet,
  columns: readonly ImportColumn[],
): (row: Row) => RowReader<string> {
  const readAmount = amountReader(amounts, context.company);

  return (row) => {
    if (row.overflows)
      throw unreadable('This row has more cells than the header. Put quotes around text that contains the separator.');
    const cell = (name: string): string => cellOf(row, columns, name);
    const refuse = (name: string, advice: string): never => {
      throw invalid({ [name]: `“${shortened(cell(name), 40)}” cannot be read. ${advice}` });
    };
    const date = (name: string): { day: string; time: string } =>
      readDate(cell(name), dateOrder, parseInt(context.today)) ??
      refuse(
        name,
        /^\d{5}([.,]\d+)?$/.test(cell(name))
          ? 'It looks like a spreadsheet’s day number. Format the column as dates, and save again.'
          : 'Enter a real date, such as 2027-06-30.',
      );
    const unlessEmpty =
      <T>(read: (name: string) => T) =>
      (name: string): T | null =>
        cell(name) ? read(name) : null;
    return {
      line: row.line,
      text: unlessEmpty((name) =>
        ROUNDED_BY_SPREADSHEET.test(cell(name))
          ? refuse(name, 'A spreadsheet has rounded it. Format the column as text, and enter it again.')
          : cell(name),
      ),
      day: unlessEmpty((name) => date(name).day),
      instant: unlessEmpty((name) => Object.values(date(name)).join('T')),
      amount: unlessEmpty((name) => {
        const amount = readAmount(cell(name));
        return 'error' in amount ? refuse(name, amount.error) : amount.minor;
      }),
    };
  };
}
