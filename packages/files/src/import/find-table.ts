import { readTag } from '@stockbook/domain/animals/tags';
import { soundsLike } from '@stockbook/domain/import/stock-words';
import { filterInSteps, mapInSteps } from '@stockbook/domain/values/steps';
import {
  type Cell,
  cellsOf,
  FORMULA_ERROR,
  NOTHING,
  type Sheet,
  someCell,
  wordsOf,
} from '../sheet/sheet';
import { isDate } from './columns/dated-header';
import { meaningOf, recognise } from './columns/recognise';
import { readFieldCodes } from './field-codes';
import type { Table, TableRow } from './table';
import { eidDigits } from './tag-cells';
import { unitsIn } from './units';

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

/** How many stock types a line names, if it is a line of headings with several. */
function countStockHeadings(cells: readonly Cell[]): number {
  if (cells.some((cell) => /^[^a-z]*\d[^a-z]*$/i.test(String(cell)))) return 0;
  const { length } = cells.filter((cell) => soundsLike(String(cell)) && !recognise(String(cell)));
  return length > 1 ? length : 0;
}

/** "Weight" merged over "Total" and "Per head", or "Ewes" over "Sold" and "Died", belongs to each. */
function underGroups(upper: readonly Cell[], lower: readonly Cell[]): (string | undefined)[] {
  let group = '';
  const tallies = lower.filter((cell) => recognise(String(cell))?.field.endsWith('Tally'));
  const ofStock = countStockHeadings(upper) > 0 && new Set(tallies).size < tallies.length;
  return lower.map((cell, at) => {
    group = String(upper[at] ?? '') || group;
    if (cell && ofStock && soundsLike(group) && !/^(date|notes?|comments?)$/i.test(String(cell)))
      return `${group} ${cell}`;
    const isGroup = /^(weight|price)$/.test(meaningOf(unitsIn(wordsOf(group))));
    return cell && isGroup && recognise(`${group} ${cell}`) ? `${group} ${cell}` : undefined;
  });
}

/** Formulas filled down past the last record leave zeros and errors. */
function isBlank(cell: Cell): boolean {
  const text = String(cell);
  return /^[$€£]?\s*0([.,]0+)?$/.test(text) || NOTHING.test(text) || FORMULA_ERROR.test(text);
}

function rowsBelow(
  { rows }: Sheet,
  start: number,
  header: readonly Cell[],
): Promise<Table['rows']> {
  const isHeader = (row: TableRow): boolean => header.every((cell, at) => cell === row.cell(at));
  const isFilled = (cell: Cell): boolean => cell !== '' && !isBlank(cell);
  const first = rows.findIndex(({ row }) => row > start);
  const below = first < 0 ? [] : rows.slice(first);
  return filterInSteps(below, (row) => someCell(row, isFilled) && !isHeader(row));
}

/** The rows where the header may be and the one below them, empty ones too. */
function topOf({ rows, width }: Sheet): Cell[][] {
  const first = rows.slice(0, MOST_TITLE_ROWS + 1);
  return Array.from({ length: MOST_TITLE_ROWS + 1 }, (_, at) => {
    const found = first.find(({ row }) => row === at + 1);
    return found ? cellsOf(found, width) : [];
  });
}

async function findCodedTable(sheet: Sheet, top: readonly Cell[][]): Promise<Table | undefined> {
  for (const [at, cells] of top.entries()) {
    const codes = readFieldCodes(cells);
    if (!codes) continue;
    // The scale may repeat the names as a plain header.
    const plain = top[at + 1] ?? [];
    const repeats = plain.some(
      (cell, each) => cell && wordsOf(cell) === wordsOf(codes.headers[each] ?? ''),
    );
    const rows = await rowsBelow(sheet, at + 1, repeats ? plain : cells);
    return { ...codes, sheet, titles: top.slice(0, at).flat(), rows, recognised: cells.length };
  }
  return undefined;
}

/** Many readers write their tags with no header at all. */
function headersOfBareTags(cells: readonly Cell[]): string[] | undefined {
  const headers = cells.map((cell) => {
    if ('eid' in readTag(eidDigits(String(cell)))) return 'EID';
    return /[^\d:]/.test(String(cell)) && isDate(cell) ? 'Date' : '';
  });
  return headers.includes('EID') ? headers : undefined;
}

export async function findTable(sheet: Sheet): Promise<Table> {
  const top = topOf(sheet);
  const coded = await findCodedTable(sheet, top);
  if (coded) return coded;
  // A title such as "Date:, 3 May" has a known word too, but is narrower than the header.
  const scores = await mapInSteps(
    top.slice(0, MOST_TITLE_ROWS),
    (cells) => (countRecognised(cells) + countStockHeadings(cells)) * 2 + filled(cells).length,
  );
  const headerAt = scores.indexOf(Math.max(...scores));
  const header = top[headerAt] ?? [];
  const bare = headersOfBareTags(header);
  if (bare) {
    const start = top.findIndex(headersOfBareTags);
    const rows = await rowsBelow(sheet, start, bare);
    return { sheet, titles: top.slice(0, start).flat(), headers: bare, rows, recognised: 2 };
  }
  const below = top[headerAt + 1] ?? [];
  const units = isUnitsRow(below) ? below : [];
  const withAbove = underGroups(top[headerAt - 1] ?? [], header);
  const withBelow = below.some((cell) => /^\d/.test(String(cell)))
    ? []
    : underGroups(header, below);
  const headerRows = units === below || withBelow.some(Boolean) ? 2 : 1;

  const rows = await rowsBelow(sheet, headerAt + headerRows, header);
  const headers = header.map((written, at) => {
    const cell = withBelow[at] ?? withAbove[at] ?? written;
    const withUnit = `${cell} (${units[at] ?? ''})`;
    return units[at] && recognise(withUnit) ? withUnit : String(cell);
  });
  const titles = top.slice(0, headerAt).flat();
  return { sheet, titles, headers, rows, recognised: countRecognised(header) };
}
