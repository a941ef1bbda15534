import { refuse } from '@stockbook/domain/values/refusal';
import { forEachInSteps } from '@stockbook/domain/values/steps';
import { SHEET_LIMITS } from '../sheet/limits';
import { type Cell, NOTHING } from '../sheet/sheet';
import { ChangedRow } from './changed-row';
import { type Field, labelOf } from './fields';
import type { Column, TableRow } from './table';

/** Rows under columns whose meanings are known. Each step of an import takes one and gives one. */
export interface Grid {
  columns: readonly Column[];
  rows: readonly TableRow[];
}

export type Values = Partial<Record<Field, Cell>>;

export function columnOf(
  { columns }: Pick<Grid, 'columns'>,
  ...fields: Field[]
): Column | undefined {
  return columns.find(({ field }) => field && fields.includes(field));
}

/** Empty for a cell that holds only a dash, and where there is no such column. */
export function textIn(row: TableRow, column: Column | undefined): string {
  const text = column ? String(row.cell(column.index)) : '';
  return text === '' || NOTHING.test(text) ? '' : text;
}

/** Each different text in a field's column. */
export async function entriesIn(grid: Grid, field: Field): Promise<string[]> {
  const [column, entries] = [columnOf(grid, field), new Set<string>()];
  await forEachInSteps(column ? grid.rows : [], (row) => entries.add(textIn(row, column)));
  return [...entries].filter(Boolean);
}

/** Gives columns other meanings. Undefined leaves one out. */
export function remap(grid: Grid, fieldOf: (column: Column) => Field | undefined): Grid {
  return {
    ...grid,
    columns: grid.columns.map((column) => ({ ...column, field: fieldOf(column) })),
  };
}

function areSame(a: Values, b: Values): boolean {
  const fields = [...Object.keys(a), ...Object.keys(b)] as Field[];
  return fields.every((field) => a[field] === b[field]);
}

/**
 * Puts none, one or several rows in place of each, with new values for `fields`. Columns are added
 * for those that it lacks, and those that are left out go.
 */
export async function rewrite(
  grid: Grid,
  fields: readonly Field[],
  valuesOf: (row: TableRow) => Values | Values[],
): Promise<Grid> {
  const sources = grid.columns.filter(({ field, custom }) => field ?? custom);
  for (const field of fields.filter((each) => !columnOf(grid, each))) {
    const header = labelOf(field);
    sources.push({ index: -1, header, key: '', sample: undefined, units: { rest: '' }, field });
  }
  const rows: TableRow[] = [];
  const keepsColumns = sources.every(({ index }, at) => index === at);
  let shared: Values = {};
  await forEachInSteps(grid.rows, (source) => {
    for (const values of [valuesOf(source)].flat()) {
      // Most steps give row after row the same values, which are then held once.
      if (!areSame(values, shared)) shared = values;
      const isAsItWas = keepsColumns && areSame(values, {});
      rows.push(isAsItWas ? source : new ChangedRow(source, sources, shared));
    }
    if (rows.length <= SHEET_LIMITS.rows) return;
    const most = SHEET_LIMITS.rows.toLocaleString('en');
    refuse('', `This file holds more than ${most} entries. Split it, and import each part.`);
  });
  return { columns: sources.map((column, index) => ({ ...column, index })), rows };
}
