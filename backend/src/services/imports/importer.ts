import { setImmediate as breathe } from 'node:timers/promises';
import {
  IMPORT_COLUMNS,
  type ColumnName,
  type ImportInput,
  type ImportKind,
  type ImportResult,
} from '@corporate-car/domain/imports';
import { shortened } from '@corporate-car/domain/words';
import type { Context } from '../../context';
import { readDate, settleDateOrder } from '../../csv/dates';
import { amountReader } from '../../csv/numbers';
import { readTable, unreadable, type Row } from '../../csv/table';
import { invalid, Refusal } from '../../errors';
import { takeTurn } from '../../repositories/companies';
import { analyzeGrownTables } from '../../repositories/upkeep';
import { commitWrite } from '../shared/attempts';

const PREVIEW_ROWS = 10;
const ROUNDED_BY_SPREADSHEET = /^\d([.,]\d+)?E\+\d+$/i;

/** One row. An empty cell reads as null, and one that makes no sense refuses the row. */
export interface RowReader<Name extends string> {
  line: number;
  text: (name: Name) => string | null;
  day: (name: Name) => string | null;
  instant: (name: Name) => string | null;
  amount: (name: Name) => number | null;
}

export interface Importer<Kind extends ImportKind, Item, Name extends string = ColumnName<Kind>> {
  kind: Kind;
  dateColumns: Name[];
  amountColumns: Name[];
  /** Looks up, once, what the rows refer to. */
  prepare: (
    context: Context,
    column: (name: Name) => string[],
  ) => Promise<{
    read: (row: RowReader<Name>) => Item;
    describe: (item: Item) => string;
    save: (items: Item[]) => Promise<ImportResult['invites'] | void>;
  }>;
}

function rowReaders<Name extends string>(
  context: Context,
  rows: Row<Name>[],
  columns: { dateColumns: Name[]; amountColumns: Name[] },
  input: ImportInput,
): (row: Row<Name>) => RowReader<Name> {
  const order =
    input.dateOrder ??
    settleDateOrder(
      rows.flatMap(({ line, cells }) => columns.dateColumns.map((name) => ({ line, text: cells[name] }))),
    );
  const readAmount = amountReader(
    rows.flatMap(({ cells }) => columns.amountColumns.map((name) => cells[name])),
    context.company,
  );

  return ({ line, cells }) => {
    const refuse = (name: Name, advice: string): never => {
      throw invalid({ [name]: `“${shortened(cells[name], 40)}” cannot be read. ${advice}` });
    };
    const date = (name: Name): { day: string; time: string } =>
      readDate(cells[name], order, parseInt(context.today)) ??
      refuse(
        name,
        /^\d{5}([.,]\d+)?$/.test(cells[name])
          ? 'It looks like a spreadsheet’s day number. Format the column as dates, and save again.'
          : 'Enter a real date, such as 2027-06-30.',
      );
    const unlessEmpty =
      <T>(read: (name: Name) => T) =>
      (name: Name): T | null =>
        cells[name] ? read(name) : null;
    return {
      line,
      text: unlessEmpty((name) =>
        ROUNDED_BY_SPREADSHEET.test(cells[name])
          ? refuse(name, 'A spreadsheet has rounded it. Format the column as text, and enter it again.')
          : cells[name],
      ),
      day: unlessEmpty((name) => date(name).day),
      instant: unlessEmpty((name) => Object.values(date(name)).join('T')),
      amount: unlessEmpty((name) => {
        const amount = readAmount(cells[name]);
        return 'error' in amount ? refuse(name, amount.error) : amount.minor;
      }),
    };
  };
}

/** Keeps the good rows, and lists the bad ones by line with their cause. */
async function runImport<Kind extends ImportKind, Item>(
  outer: Context,
  input: ImportInput,
  importer: Importer<Kind, Item>,
): Promise<ImportResult> {
  const { rows, headers, missingColumns } = readTable<ColumnName<Kind>>(
    input.csv,
    IMPORT_COLUMNS[importer.kind],
    input.columns,
  );
  if (missingColumns.length > 0) {
    if (input.dryRun) return { imported: 0, rejected: [], preview: [], invites: [], headers, missingColumns };
    throw unreadable(
      `The file has no column for ${missingColumns.join(', ')}. Name its columns as the template does, or map them in the preview.`,
    );
  }
  const readerFor = rowReaders(
    outer,
    rows.filter((row) => !row.overflows),
    importer,
    input,
  );

  const result = await commitWrite(outer, async (context) => {
    await takeTurn(context, 'import');
    const { read, describe, save } = await importer.prepare(context, (name) => rows.map((row) => row.cells[name]));
    const good: { line: number; item: Item }[] = [];
    const rejected: ImportResult['rejected'] = [];
    for (const [index, row] of rows.entries()) {
      if (index % 1000 === 999) await breathe();
      try {
        if (row.overflows)
          throw unreadable(
            'This row has more cells than the header. Put quotes around text that contains the separator.',
          );
        good.push({ line: row.line, item: read(readerFor(row)) });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        rejected.push({
          line: row.line,
          message: error.message.replace('amountMinor:', 'amount:').replace('discountedMinor:', 'discountedAmount:'),
        });
      }
    }
    const invites = input.dryRun || good.length === 0 ? [] : ((await save(good.map(({ item }) => item))) ?? []);
    const preview = good.slice(0, PREVIEW_ROWS).map(({ line, item }) => ({ line, text: describe(item) }));
    return { imported: good.length, rejected, preview, invites, headers, missingColumns };
  });
  if (!input.dryRun) await analyzeGrownTables(outer);
  return result;
}

export const importWith =
  <Kind extends ImportKind, Item>(importer: Importer<Kind, Item>) =>
  (context: Context, input: ImportInput): Promise<ImportResult> =>
    runImport(context, input, importer);
