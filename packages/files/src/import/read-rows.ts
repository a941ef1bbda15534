import { noteRefusal, type RowNote } from '@stockbook/domain/import/imported-row';
import { refuse } from '@stockbook/domain/values/refusal';
import { mapInSteps, type OnProgress } from '@stockbook/domain/values/steps';
import { dateReadings } from '../sheet/dates';
import type { Cell } from '../sheet/sheet';
import { type Column, isScaleFile } from './columns';
import type { Table, TableRow } from './table';

export interface ReadRows<Read> {
  rows: Read[];
  /** Any of these stops the import. */
  problems: RowNote[];
  /** Rows and figures that the import goes ahead without. */
  leftOut: RowNote[];
}

const TOTALS =
  /^((grand |sub ?)?totals?|sum|average|avg|mean|min(imum)?|max(imum)?)\b|\btotals?:?$/i;
/** As a kind, a stock type or a tag, these mark a totals row even when it has a date. */
const TOTALS_ALONE = /^((grand |sub ?)?totals?|average):?$/i;
/** Below a scale's readings, where a tag would be. */
const SCALE_SUMMARY = /^(count|head|animals|records|number|no\.? of|median|std|standard)\b/i;
const NAMING_FIELDS: readonly unknown[] = ['date', 'kind', 'stockType', 'eid', 'vid'];

function isDate(cell: Cell = ''): boolean {
  if (/^\d/.test(String(cell))) return !TOTALS.test(String(cell));
  return cell !== '' && dateReadings(cell).dayFirst !== undefined;
}

/** Splits off totals and remarks: rows that have no date, and are not records that lack one. */
export function splitOffTotals({ rows }: Table, columns: readonly Column[]): ReadRows<TableRow> {
  const dateAt = columns.find(({ field }) => field === 'date')?.index ?? -1;
  const naming = columns.filter(({ field }) => NAMING_FIELDS.includes(field));
  const leftOut: RowNote[] = [];
  const namesIn = ({ cells }: TableRow): string[] =>
    naming.map(({ index }) => String(cells[index] ?? '')).filter(Boolean);
  const exported = columns.some(({ field }) => field === 'id');
  const scaleFile = isScaleFile(columns);
  const lastNamed = [...rows]
    .reverse()
    .find((each) => (dateAt < 0 ? namesIn(each).length > 0 : isDate(each.cells[dateAt])));
  const kept = rows.filter((each) => {
    const { row, cells } = each;
    const names = namesIn(each);
    const labelled = !exported && names.some((name) => TOTALS_ALONE.test(name));
    if (!labelled && isDate(cells[dateAt])) return true;
    const filled = cells.filter((cell) => cell !== '').map(String);
    const isTotals =
      labelled ||
      TOTALS.test(filled[0] ?? '') ||
      (scaleFile && SCALE_SUMMARY.test(filled[0] ?? '')) ||
      (names.length === 0 &&
        row > (lastNamed?.row ?? row) &&
        filled.every((cell) => /\d/.test(cell)));
    const isRemark = filled.length === 1 && columns.length > 2;
    if (isTotals) leftOut.push({ row, message: 'This is a totals row.' });
    else if (isRemark) leftOut.push({ row, message: `It holds only “${filled.join()}”.` });
    return !isTotals && !isRemark;
  });
  return { rows: kept, problems: [], leftOut };
}

/** Whether a number such as 5,500 may have been split in two, for want of quotes. */
function hasSplitNumber(cells: readonly Cell[]): boolean {
  return /(^|\n)\D{0,3}\d{1,3}\n\d{3}(\.\d+)?\n/.test(cells.join('\n'));
}

/** Reads every row, and gathers the problems of all of them. */
export async function readRows<Read>(
  { rows, headers, sheet }: Table,
  read: (row: TableRow, leftOut: RowNote[]) => Read | undefined,
  onProgress?: OnProgress,
): Promise<ReadRows<Read>> {
  const result: ReadRows<Read> = { rows: [], problems: [], leftOut: [] };
  // Some programs end every row with a comma, and then an extra cell shows nothing.
  const mayShift =
    sheet.separator === ',' && rows.some(({ cells }) => cells.length <= headers.length);
  const readOne = (each: TableRow): void => {
    const { row, cells } = each;
    const value = noteRefusal(result.problems, row, () => {
      const extra = cells.slice(headers.length);
      const shifted = extra.length > 0 && mayShift && hasSplitNumber(cells);
      if (shifted || extra.some((cell) => cell !== '')) {
        refuse(
          '',
          'It has more cells than the header. A comma in a name or number needs quotes around it.',
        );
      }
      return read(each, result.leftOut);
    });
    if (value) result.rows.push(value);
  };
  await mapInSteps(rows, readOne, onProgress);
  return result;
}
