import type { Cell, Sheet } from '../sheet/sheet';

export interface TableRow {
  /** The row's number in the file. */
  row: number;
  cells: Cell[];
}

/** A sheet without its titles and empty rows. */
export interface Table {
  sheet: Sheet;
  headers: string[];
  rows: TableRow[];
  /** How many of the headers are known ones. */
  recognised: number;
}
