/** Text is trimmed, and empty for an empty cell. Only a workbook gives numbers. */
export type Cell = string | number;

export interface Sheet {
  name: string;
  /** Every row from the first, so that an index gives the row number that the user sees. */
  rows: Cell[][];
  /** What separates a CSV's cells. */
  separator?: string;
}

export const SHEET_LIMITS = { rows: 250_000, columns: 1000, megabytes: 60, unpackedMegabytes: 300 };

/** What people put in a cell that has nothing to hold. */
export const NOTHING = /^([$€£]?\s*[-–—]*|n\/?a)$/i;

/** What a spreadsheet shows for a formula that failed. */
export const FORMULA_ERROR = /^#(DIV\/0!|N\/A|NAME\?|NULL!|NUM!|REF!|VALUE!)$/;

export function cleanText(text: string): string {
  if (text === '') return text;
  const cleaned = /[^ -~]/.test(text) ? text.normalize().replace(/[\u00a0\u202f]/g, ' ') : text;
  // Exports put an apostrophe before text that a spreadsheet would take for a formula.
  return cleaned.trim().replace(/^'(?='*\s*[=+\-@])/, '');
}

/** A header or keyword without its letter case and punctuation: "No. of Head" is "no of head". */
export function wordsOf(cell: Cell): string {
  return String(cell)
    .normalize('NFKC')
    .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[/]/g, ' per ')
    .replace(/[$€£]/g, ' $ ')
    .replace(/[\s.,:;_()[\]*?!'"-]+/g, ' ')
    .trim();
}
