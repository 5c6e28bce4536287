import Papa from 'papaparse';
import type { DecimalMark } from '../imports/amounts';

export type Cell = string | number | null | undefined;

/** Text that a spreadsheet would run, or would take for our own guard. A negative number is safe. */
const FORMULA = /^(?!-\d+([.,]\d+)?$)'*[=+\-@\t\r]/;

/**
 * With the byte order mark that makes Excel read it as UTF-8. Where the decimal mark is a comma,
 * spreadsheets expect semicolons between the cells.
 */
export function spreadsheet(headings: string[], rows: Cell[][], decimalMark: DecimalMark): string {
  const data = rows.map((row) =>
    row.map((cell) =>
      typeof cell === 'number' ? String(cell).replace('.', decimalMark) : (cell ?? ''),
    ),
  );
  const delimiter = decimalMark === ',' ? ';' : ',';
  // Always quoted if it has either delimiter, so that the other kind of spreadsheet cannot split off a formula.
  const quotes = (cell: string): boolean => /[,;\t]/.test(cell);
  return `\ufeff${Papa.unparse([headings, ...data], { delimiter, quotes, escapeFormulae: FORMULA })}\r\n`;
}

/** An item with a comma keeps it, because a list that has a semicolon is split only there. */
export function listCell(items: readonly string[]): string {
  return items.join('; ') + (items.length === 1 && items[0]?.includes(',') ? ';' : '');
}
