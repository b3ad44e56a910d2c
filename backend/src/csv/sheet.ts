import type { ImportColumn, ImportInput } from '@corporate-car/domain/imports';
import type { Currency } from '@corporate-car/domain/money';
import { settleDateOrder, type DateOrder } from './dates';
import { tellingAmounts } from './numbers';
import { RowPacker, unpackRows, type PackedRows } from './packedRows';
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
export interface Sheet extends Table {
  rows: PackedRows;
  dateOrder: DateOrder;
  amounts: string[];
}

export const ownerOf = (row: Row, columns: readonly ImportColumn[], { ownerColumns = [] }: Layout): string =>
  bareWord(ownerColumns.map((name) => cellOf(row, columns, name)).find(Boolean) ?? '');

export function readSheet({ input, columns, currency, ...layout }: SheetOrder): Sheet {
  const packer = new RowPacker();
  const byOwner = new Map<string, number[]>();
  const table = readTable(new TextDecoder(input.charset).decode(input.file), columns, input.columns, (row) => {
    const owner = ownerOf(row, columns, layout);
    const [start, starts] = [packer.add(row), byOwner.get(owner)];
    if (starts) starts.push(start);
    else byOwner.set(owner, [start]);
  });
  const rows = packer.inOrder(table.missingColumns.length > 0 ? [] : [...byOwner.values()].flat());

  function* cellsIn(names: string[]): Generator<{ line: number; text: string }> {
    if (names.length === 0) return;
    for (const row of unpackRows({ ...rows, starts: rows.starts.toSorted() }))
      if (!row.overflows) yield* names.map((name) => ({ line: row.line, text: cellOf(row, columns, name) }));
  }
  return {
    ...table,
    rows,
    dateOrder: input.dateOrder ?? settleDateOrder(cellsIn(layout.dateColumns)),
    amounts: tellingAmounts(
      Array.from(cellsIn(layout.amountColumns), ({ text }) => text),
      currency,
    ),
  };
}
