import { refuse } from '@stockbook/domain/values/refusal';
import { checkLimit, describeLimit, SHEET_LIMITS } from '../limits';
import type { Cell } from '../sheet';
import { type Attributes, NOT_A_WORKBOOK, type XmlVisitor } from './parts';
import { cellText, TextRuns } from './strings';
import type { ShownAs } from './styles';

/** What the cells of every sheet refer to. */
export interface Workbook {
  styles: readonly ShownAs[];
  sharedString: (index: number) => Cell | undefined;
  datesFrom1904: boolean;
}

const DAY_MS = 86_400_000;
const DAY_ZERO_MS = { from1900: Date.UTC(1899, 11, 30), from1904: Date.UTC(1904, 0, 1) };
const BEFORE_A = 'A'.charCodeAt(0) - 1;

function dateOf(serial: number, { datesFrom1904 }: Workbook): string {
  const zeroMs = datesFrom1904 ? DAY_ZERO_MS.from1904 : DAY_ZERO_MS.from1900;
  // A formula's midnight can fall a hair short.
  const moment = new Date(zeroMs + serial * DAY_MS + 1);
  return Number.isNaN(moment.getTime()) ? '#####' : moment.toISOString().slice(0, 10);
}

function valueOf(written: string, { t: type = 'n', s: style }: Attributes, book: Workbook): Cell {
  if (type === 's') return book.sharedString(Number(written)) ?? refuse('', NOT_A_WORKBOOK);
  if (type === 'b') return /1|true/i.test(written) ? 'yes' : 'no';
  const number = Number(written);
  if (type !== 'n' || Number.isNaN(number)) return cellText(written);
  const shownAs = book.styles[Number(style ?? 0)];
  if (shownAs === 'date') return dateOf(number, book);
  if (shownAs === 'percentage') return `${(number * 100).toFixed(4)}%`;
  // Excel keeps 15 digits. Past them is the noise of binary fractions, as in 4.1500000000000004.
  return written.length > 15 ? Number(number.toPrecision(15)) : number;
}

/** 0 for A7, and 27 for AB7. */
function columnIn(address: string): number {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) > BEFORE_A; at++)
    column = column * 26 + address.charCodeAt(at) - BEFORE_A;
  return column - 1;
}

function refuseFarCell(address: string): never {
  return refuse(
    '',
    `There is something in ${address}, past the limit of ${describeLimit('rows')} and ${describeLimit('columns')}. Delete it, or split the file.`,
  );
}

/** Hands on each row that holds something. Empty cells and the sheet's stated size count for nothing. */
export function worksheetVisitor(
  name: string,
  book: Workbook,
  onRow: (row: number, cells: (Cell | undefined)[]) => void,
): XmlVisitor {
  const runs = new TextRuns();
  let cells: (Cell | undefined)[] = [];
  let [row, column, characters] = [0, -1, 0];
  let cell: Attributes = {};
  let written = '';
  let formula: string | undefined;

  const closeCell = (): void => {
    // Taken for an empty cell, a formula with no result would lose a price without a word.
    const unworked = formula !== undefined && cell.t !== 'str' ? `=${formula}` : '';
    const value = written ? valueOf(written, cell, book) : runs.take() || unworked;
    if (value === '') return;
    if (row - 1 > SHEET_LIMITS.rows || column >= SHEET_LIMITS.columns)
      refuseFarCell(`${cell.r ?? `row ${row}`} of “${name}”`);
    if (typeof value === 'string') checkLimit('rowCharacters', (characters += value.length));
    cells[column] = value;
  };

  return {
    open(tag, attributes) {
      if (tag === 'c') {
        cell = attributes();
        written = '';
        formula = undefined;
        column = cell.r ? columnIn(cell.r) : column + 1;
        runs.take();
      } else if (tag === 'row') {
        row = Number(attributes().r) || row + 1;
        [cells, column, characters] = [[], -1, 0];
      } else runs.open(tag);
    },
    close(tag, text) {
      if (tag === 'v') written = text.trim();
      else if (tag === 'c') closeCell();
      else if (tag === 'f') formula = text;
      else if (tag !== 'row') runs.close(tag, text);
      else if (cells.length > 0) onRow(row, cells);
    },
  };
}
