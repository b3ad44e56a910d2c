import Papa from 'papaparse';

export type Cell = string | number | null | undefined;

// A spreadsheet would run such a cell as a formula, so it is written after an apostrophe.
const FORMULA = /^[=+\-@\t\r]/;

export const withoutFormulaGuard = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell.slice(1)) ? cell.slice(1) : cell;

/** With the byte order mark that Excel needs to read UTF-8. */
export const csvHeader = (headers: string[]): string => `\uFEFF${headers.join()}\r\n`;

export const csvRows = (rows: Cell[][]): string =>
  rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n` : '';
