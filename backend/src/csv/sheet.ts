import type { ImportColumn, ImportInput } from '@corporate-car/domain/imports';
import { groupBy } from '@corporate-car/domain/lists';
import type { Currency } from '@corporate-car/domain/money';
import { settleDateOrder, type DateOrder } from './dates';
import { tellingAmounts } from './numbers';
import { bareWord, cellOf, readTable, type Row, type Table } from './table';

export interface Layout<Name extends string = string> {
  dateColumns: Name[];
  amountColumns: Name[];
  /** Rows that agree in the first of these that is filled are brought together. */
  ownerColumns?: Name[];
}

interface SheetOrder extends Layout {
  input: ImportInput;
  columns: readonly ImportColumn[];
  currency: Currency;
}

/** A file's rows, and what only the whole file can settle. */
export interface Sheet extends Omit<Table, 'rows'> {
  /** Each `Row` as JSON, which takes a fraction of the memory. */
  rows: string[];
  dateOrder: DateOrder;
  amounts: string[];
}

export const unpackRow = (packed: string): Row => JSON.parse(packed) as Row;

export const ownerOf = (row: Row, columns: readonly ImportColumn[], { ownerColumns = [] }: Layout): string =>
  bareWord(ownerColumns.map((name) => cellOf(row, columns, name)).find(Boolean) ?? '');

export function readSheet({ input, columns, currency, ...layout }: SheetOrder): Sheet {
  const { rows, ...table } = readTable(input.csv, columns, input.columns);
  if (table.missingColumns.length > 0) return { ...table, rows: [], dateOrder: 'dmy', amounts: [] };

  function* cellsIn(names: string[]): Generator<{ line: number; text: string }> {
    for (const row of rows)
      if (!row.overflows) yield* names.map((name) => ({ line: row.line, text: cellOf(row, columns, name) }));
  }
  return {
    ...table,
    dateOrder: input.dateOrder ?? settleDateOrder(cellsIn(layout.dateColumns)),
    amounts: tellingAmounts(
      Array.from(cellsIn(layout.amountColumns), ({ text }) => text),
      currency,
    ),
    rows: [...groupBy(rows, (row) => ownerOf(row, columns, layout)).values()].flat().map((row) => JSON.stringify(row)),
  };
}
