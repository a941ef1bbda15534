import type { FileQuestion } from '@stockbook/domain/import/file-question';
import { describeRows, type RowNote } from '@stockbook/domain/import/imported-row';
import type { Format } from '@stockbook/domain/values/format';
import { groupBy } from '@stockbook/domain/values/group-by';
import { MapOf } from '@stockbook/domain/values/map-of';
import { type Field, FIELD_NAMES } from './fields';
import { columnOf, type Grid, textIn } from './grid';
import { correctionOf } from './steps/corrections';

/** One thing that is so of one row or of many. */
export interface SharedNote {
  /** "Rows 2, 5 and 6" */
  rows: string;
  message: string;
  /** What puts all of them right. */
  correction?: FileQuestion;
}

/** A record's field is named as its column is, but for its unit: `quantityMilli`, `toLocationId`. */
function columnFor(field = ''): Field | undefined {
  const stem = field.replace(/(Milli|Id|E4)$/, '');
  return FIELD_NAMES.find((name) => name === stem);
}

/**
 * Lists each message once. Given the file's `grids`, rows are together only if one correction suits
 * them all: they have the same thing written, and for a withholding period the same product.
 */
export function shareNotes(
  notes: readonly RowNote[],
  format: Format,
  grids: readonly Grid[] = [],
): SharedNote[] {
  const rowsOf = new MapOf((grid: Grid) => groupBy(grid.rows, ({ row }) => row));
  const writtenIn = (row: number, field: Field): string | undefined => {
    const grid = grids.find((each) => columnOf(each, field));
    const found =
      grid &&
      rowsOf
        .at(grid)
        .get(row)
        ?.map((each) => textIn(each, columnOf(grid, field)));
    const [text = '', other] = new Set(found);
    return other === undefined ? text : undefined;
  };
  const faults = notes.map((note) => {
    const field = grids.length > 0 ? columnFor(note.field) : undefined;
    const product = field === 'meatDays' && writtenIn(note.row, 'product');
    const message = product ? `${product}: ${note.message}` : note.message;
    return { row: note.row, message, field, written: field && writtenIn(note.row, field) };
  });
  return [...groupBy(faults, ({ message, written = '' }) => message + written).values()].map(
    (alike) => {
      const { message = '', field, written } = alike[0] ?? {};
      const rows = alike.map(({ row }) => row);
      const correction =
        field && written !== undefined ? correctionOf([field, written, rows], format) : undefined;
      return { rows: describeRows(alike, format), message, correction };
    },
  );
}
