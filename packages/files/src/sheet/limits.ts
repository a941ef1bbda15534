import { refuse } from '@stockbook/domain/values/refusal';

/** docs/large-files.md lists them. */
export const SHEET_LIMITS = {
  /** Below the first. */
  rows: 250_000,
  /** A docket's line takes over twice the memory of another row. */
  rowsAndLines: 250_000,
  columns: 1000,
  megabytes: 60,
  unpackedMegabytes: 300,
  /** A thousand cells, each as long as notes may be. */
  rowCharacters: 4_000_000,
  /** These two are of all its sheets. Shared text and gaps let a small workbook hold any amount. */
  workbookCharacters: 120_000_000,
  workbookRows: 1_000_000,
};

const COUNTED = {
  rows: 'rows',
  rowsAndLines: 'rows, where each line of a docket counts as two',
  columns: 'columns',
  megabytes: 'MB',
  rowCharacters: 'characters in a row',
  workbookCharacters: 'cells and characters',
  workbookRows: 'rows in all its sheets',
};

export function describeLimit(limit: keyof typeof COUNTED): string {
  return `${SHEET_LIMITS[limit].toLocaleString('en')} ${COUNTED[limit]}`;
}

export function checkLimit(limit: keyof typeof COUNTED, count: number): void {
  if (count > SHEET_LIMITS[limit])
    refuse(
      '',
      `This file is over the limit of ${describeLimit(limit)}. Split it, and import each part.`,
    );
}
