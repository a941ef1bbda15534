import { type ImportedRow, noteRefusal, type RowNote } from '@stockbook/domain/import/imported-row';
import { RowList } from '@stockbook/domain/import/row-list';
import { id } from '@stockbook/domain/model/fields';
import { refuse } from '@stockbook/domain/values/refusal';
import { filterInSteps, forEachInSteps, type OnProgress } from '@stockbook/domain/values/steps';
import { compacted } from '@stockbook/domain/values/without-undefined';
import { dateReadings } from '../sheet/dates';
import { checkLimit, SHEET_LIMITS } from '../sheet/limits';
import { type Cell, cellsOf, someCell } from '../sheet/sheet';
import { CellReader } from './cell-reader';
import { hasRowPerAnimal } from './columns/animal-columns';
import { columnOf, type Grid } from './grid';
import { kindMeanings, kindOf } from './kind-words';
import { LEAVE_OUT } from './questions';
import { joinAnimal } from './join-animals';
import { readAnimal } from './read-animal';
import { readRecord } from './read-record';
import type { Reading } from './reading';
import type { Column, TableRow } from './table';

const TOTALS =
  /^((grand |sub ?)?totals?|sum|average|avg|mean|min(imum)?|max(imum)?)\b|\btotals?:?$/i;
/** As a kind, a stock type or a tag, these mark a totals row even when it has a date. */
const TOTALS_ALONE = /^((grand |sub ?)?totals?|average):?$/i;
/** Below a scale's readings, where a tag would be. */
const SCALE_SUMMARY = /^(count|head|animals|records|number|no\.? of|median|std|standard)\b/i;
const A_TAG = /^[a-z]{0,7}[ -]?\d[\w /.-]{0,18}$/i;
const SHIFTED =
  'It has more cells than the header. A comma in a name or number needs quotes around it.';
const NAMING_FIELDS: readonly unknown[] = ['date', 'kind', 'stockType', 'eid', 'vid'];
/** Holding this many takes about the memory that a sheet at the limit takes without. */
const MOST_HELD = SHEET_LIMITS.rows / 2;

function isDate(cell: Cell): boolean {
  if (/^\d/.test(String(cell))) return !TOTALS.test(String(cell));
  return cell !== '' && dateReadings(cell).dayFirst !== undefined;
}

/** Our own export has no totals or ditto marks, so whatever looks like one is a name. */
export function isExport(grid: Pick<Grid, 'columns'>): boolean {
  return id.allows(String(columnOf(grid, 'id')?.sample).toLowerCase());
}

/** Whether a number such as 5,500 may have been split in two, for want of quotes. */
function hasSplitNumber(cells: readonly Cell[]): boolean {
  return /(^|\n)\D{0,3}\d{1,3}\n\d{3}(\.\d+)?\n/.test(cells.join('\n'));
}

/** Leaves out totals and remarks, which have no date, and refuses rows whose cells have shifted. */
export async function keepRecordRows(
  columns: readonly Column[],
  reading: Reading,
  onProgress?: OnProgress,
): Promise<Grid> {
  const { leftOut, problems } = reading;
  const { rows, headers, sheet } = reading.table;
  const dateAt = columnOf({ columns }, 'date')?.index ?? -1;
  const naming = columns.filter(({ field }) => NAMING_FIELDS.includes(field));
  const namesIn = (row: TableRow): string[] =>
    naming.map(({ index }) => String(row.cell(index))).filter(Boolean);
  const [exported, perAnimal] = [isExport({ columns }), hasRowPerAnimal({ columns })];
  const lastNamed = [...rows]
    .reverse()
    .find((each) => namesIn(each).length > 0 && cellsOf(each).filter(Boolean).length > 1);
  // Some programs end every row with a comma, and then an extra cell shows nothing.
  const mayShift = sheet.separator === ',' && rows.some(({ width }) => width <= headers.length);

  const whyLeftOut = (each: TableRow): string | undefined => {
    const { row } = each;
    const names = namesIn(each);
    const labelled = !exported && names.some((name) => TOTALS_ALONE.test(name));
    if (!labelled && isDate(each.cell(dateAt))) return undefined;
    const filled = cellsOf(each)
      .filter((cell) => cell !== '')
      .map(String);
    const [first = ''] = filled;
    const isTotals =
      labelled ||
      TOTALS.test(first) ||
      (perAnimal && SCALE_SUMMARY.test(first)) ||
      (names.length === 0 &&
        row > (lastNamed?.row ?? row) &&
        filled.every((cell) => /\d/.test(cell)));
    if (isTotals) return 'This is a totals row.';
    const isTag = perAnimal && names.length > 0 && A_TAG.test(first);
    return filled.length === 1 && columns.length > 2 && !isTag
      ? `It holds only “${first}”.`
      : undefined;
  };

  const isKept = (each: TableRow): boolean => {
    const { row, width } = each;
    const message = whyLeftOut(each);
    if (message) leftOut.push({ row, message });
    if (message || width <= headers.length) return !message;
    const shifted =
      (mayShift && hasSplitNumber(cellsOf(each))) ||
      someCell(each, (cell, at) => at >= headers.length && cell !== '');
    if (shifted) problems.push({ row, message: SHIFTED });
    return !shifted;
  };
  return { columns, rows: await filterInSteps(rows, isKept, onProgress) };
}

/** Reads every row of a records sheet, and gathers the problems of all of them. */
export async function readRows(
  grid: Grid,
  { notation, answers, setup: { farm }, problems, leftOut }: Reading,
  onProgress?: OnProgress,
): Promise<RowList> {
  const reader = new CellReader(grid.columns, notation);
  const meanings = kindMeanings(answers);
  const entryIn = (row: TableRow): string => reader.text(row, 'kind') ?? '';
  const recordIn = (row: TableRow, notes: RowNote[]): ImportedRow => {
    const kind =
      kindOf(meanings.at(entryIn(row))) ?? refuse('kind', 'The kind of record is missing.');
    return readRecord(reader, row, { kind, farm }, notes);
  };
  const rows = new RowList(
    (index) => recordIn(grid.rows[index] as TableRow, []),
    grid.rows.length <= MOST_HELD,
  );
  let above: ImportedRow | undefined;
  let docketLines = 0;
  const readOne = (row: TableRow, index: number): void => {
    if (meanings.at(entryIn(row)) === LEAVE_OUT) {
      leftOut.push({ row: row.row, message: `You chose to leave “${entryIn(row)}” out.` });
    } else if (above?.animals && id.allows(above.id) && above.id === reader.text(row, 'id')) {
      // In an export, a record's figures are on the first of its rows.
      const animal = readAnimal(reader, row, farm, leftOut);
      if (animal) above.animals.push(compacted(animal));
    } else {
      const record = recordIn(row, leftOut);
      if (record.docket) docketLines++;
      if (!joinAnimal(above, record)) above = rows.add(record, index);
    }
  };
  await forEachInSteps(
    grid.rows,
    (row, index) => {
      noteRefusal(problems, row.row, () => readOne(row, index));
      checkLimit('rowsAndLines', grid.rows.length + docketLines);
    },
    onProgress,
  );
  return rows;
}
