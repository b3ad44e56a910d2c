import Papa from 'papaparse';

export type Cell = string | number | null | undefined;

// A spreadsheet would run such a cell as a formula, so it is written after an apostrophe.
const FORMULA = /^[=+\-@\t\r]/;

export const withoutFormulaGuard = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell.slice(1)) ? cell.slice(1) : cell;

export async function* writeCsv<T>(
  headers: string[],
  pages: AsyncIterable<T[]>,
  cellsOf: (item: T) => Cell[],
): AsyncGenerator<string> {
  // Excel needs the byte order mark to read UTF-8.
  let lead = `\uFEFF${headers.join()}\r\n`;
  for await (const items of pages) {
    yield lead + (items.length > 0 ? `${Papa.unparse(items.map(cellsOf), { escapeFormulae: FORMULA })}\r\n` : '');
    lead = '';
  }
}
