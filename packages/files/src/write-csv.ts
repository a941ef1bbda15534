import Papa from 'papaparse';
import type { SheetValue } from './records-sheet/write';

/** A byte order mark, without which Excel takes UTF-8 for the system's own encoding. */
export const CSV_START = '\uFEFF';

const LINE_END = '\r\n';
/** Import takes one apostrophe off, so text that has its own there gets another. */
const STARTS_LIKE_A_FORMULA = /^'*\s*[=+\-@]/;

/** Text that a spreadsheet would run gets an apostrophe before it. Numbers stay numbers. */
export function csvLines(rows: SheetValue[][]): string {
  if (rows.length === 0) return '';
  return (
    Papa.unparse(rows, { newline: LINE_END, escapeFormulae: STARTS_LIKE_A_FORMULA }) + LINE_END
  );
}
