import type { Cell } from '../sheet/sheet';
import type { TableRow } from './table';

/** A row with new values in some cells. It reads the rest from its source, so no step copies the file. */
export class ChangedRow implements TableRow {
  constructor(
    private readonly source: TableRow,
    /** For each cell, its name among the values and its place in the source. */
    private readonly columns: readonly { field?: string; index: number }[],
    private readonly values: Partial<Record<string, Cell>>,
  ) {}

  get row(): number {
    return this.source.row;
  }

  get width(): number {
    return this.columns.length;
  }

  cell(index: number): Cell {
    const column = this.columns[index];
    if (!column) return '';
    return (column.field && this.values[column.field]) ?? this.source.cell(column.index);
  }
}
