import { noteRefusal, type RowNote } from '@stockbook/domain/import/imported-row';
import { refuse } from '@stockbook/domain/values/refusal';
import { mapInSteps, type OnProgress } from '@stockbook/domain/values/steps';
import type { Column } from './columns';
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
const NAMING_FIELDS: readonly unknown[] = ['date', 'kind', 'stockType', 'eid', 'vid'];

/** Splits off totals and remarks: rows that have no date, and are not records that lack one. */
export function splitOffTotals({ rows }: Table, columns: readonly Column[]): ReadRows<TableRow> {
  const dateAt = columns.find(({ field }) => field === 'date')?.index ?? -1;
  const naming = columns.filter(({ field }) => NAMING_FIELDS.includes(field));
  const leftOut: RowNote[] = [];
  const kept = rows.filter(({ row, cells }, index) => {
    if (/^\d/.test(String(cells[dateAt])) && !TOTALS.test(String(cells[dateAt]))) return true;
    const filled = cells.filter((cell) => cell !== '').map(String);
    const names = naming.map((column) => cells[column.index] ?? '').filter((cell) => cell !== '');
    const isLast = index === rows.length - 1 && index > 0;
    const isTotals =
      TOTALS.test(filled[0] ?? '') || (isLast && naming.length > 0 && names.length === 0);
    const isRemark = filled.length === 1 && columns.length > 2;
    if (isTotals) leftOut.push({ row, message: 'This is a totals row.' });
    else if (isRemark) leftOut.push({ row, message: `It holds only “${filled.join()}”.` });
    return !isTotals && !isRemark;
  });
  return { rows: kept, problems: [], leftOut };
}

/** Reads every row, and gathers the problems of all of them. */
export async function readRows<Read>(
  { rows, headers }: Table,
  read: (row: TableRow, leftOut: RowNote[]) => Read | undefined,
  onProgress?: OnProgress,
): Promise<ReadRows<Read>> {
  const result: ReadRows<Read> = { rows: [], problems: [], leftOut: [] };
  const readOne = (each: TableRow): void => {
    const { row, cells } = each;
    const value = noteRefusal(result.problems, row, () => {
      if (cells.slice(headers.length).some((cell) => cell !== '')) {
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
