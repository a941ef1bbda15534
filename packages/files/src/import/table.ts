import { type Cell, type Sheet, wordsOf } from '../sheet/sheet';
import { recognise } from './columns';
import { unitsIn } from './units';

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

const MOST_TITLE_ROWS = 50;

const filled = (cells: readonly Cell[]): Cell[] => cells.filter((cell) => cell !== '');

function countRecognised(cells: readonly Cell[]): number {
  return new Set(filled(cells).flatMap((cell) => recognise(String(cell))?.field ?? [])).size;
}

/** A line such as "kg", "$/hd" below the header belongs to it. */
function isUnitsRow(cells: readonly Cell[]): boolean {
  const isUnit = (cell: Cell): boolean =>
    /^(per ?)?(head|months)?$/.test(unitsIn(wordsOf(cell)).rest);
  return filled(cells).length > 0 && filled(cells).every(isUnit);
}

export function findTable(sheet: Sheet): Table {
  const top = sheet.rows.slice(0, MOST_TITLE_ROWS);
  // A title such as "Date:, 3 May" has a known word too, but is narrower than the header.
  const scores = top.map((cells) => countRecognised(cells) * 2 + filled(cells).length);
  const headerAt = scores.indexOf(Math.max(...scores));
  const header = top[headerAt] ?? [];
  const below = sheet.rows[headerAt + 1] ?? [];
  const units = isUnitsRow(below) ? below : [];

  const isHeader = (cells: Cell[]): boolean => header.every((cell, at) => cell === cells[at]);
  const rows = sheet.rows
    .map((cells, index) => ({ row: index + 1, cells }))
    .slice(headerAt + 1)
    .filter(
      ({ cells }) => cells !== units && cells.some((cell) => cell !== '') && !isHeader(cells),
    );
  const headers = header.map((cell, at) => {
    const withUnit = `${cell} (${units[at] ?? ''})`;
    return units[at] && recognise(withUnit) ? withUnit : String(cell);
  });
  return { sheet, headers, rows, recognised: countRecognised(header) };
}
