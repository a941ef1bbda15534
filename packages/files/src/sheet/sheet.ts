/** Text is trimmed, and empty for an empty cell. Only a workbook gives numbers. */
export type Cell = string | number;

export interface SheetRow {
  /** The row's number in the file. */
  readonly row: number;
  readonly width: number;
  /** Empty outside the row's width. */
  cell(index: number): Cell;
}

export interface Sheet {
  name: string;
  /** Those that hold something. */
  rows: SheetRow[];
  /** Of a workbook's widest row. In a CSV, a row that is wider than the header is at fault. */
  width?: number;
  /** What separates a CSV's cells. */
  separator?: string;
}

export function cellsOf(row: SheetRow, width = row.width): Cell[] {
  const cells: Cell[] = [];
  while (cells.length < width) cells.push(row.cell(cells.length));
  return cells;
}

/** Stops at the first that fits, so a wide row costs no more than a narrow one. */
export function someCell(row: SheetRow, fits: (cell: Cell, index: number) => boolean): boolean {
  for (let index = 0; index < row.width; index++) if (fits(row.cell(index), index)) return true;
  return false;
}

/** False for a workbook's number, whose text would cost more to make than the test. */
export function isTextLike(cell: Cell, pattern: RegExp): boolean {
  return typeof cell === 'string' && pattern.test(cell);
}

/** What people put in a cell that has nothing to hold. */
export const NOTHING = /^([$€£]?\s*[-–—]*|n\/?a)$/i;

/** What a spreadsheet shows for a formula that failed. */
export const FORMULA_ERROR = /^#(DIV\/0!|N\/A|NAME\?|NULL!|NUM!|REF!|VALUE!)$/;

export function cleanText(text: string): string {
  if (text === '' || !/^[ ']|[^ -~]| $/.test(text)) return text;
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
