/** A row as an earlier release stored it. Today's schemas say nothing about it. */
export interface StoredRow {
  id: string;
  updatedAt: number;
  updatedBy: string;
  [field: string]: unknown;
}

/** A change to the shape of some rows, which the server and each phone make for themselves. */
export interface Reshaping {
  table: string;
  /** The rows to change are those that have this field. */
  having: string;
  toTable: string;
  /** The record, if any, from which a row takes part of its new shape. */
  parentId?: (row: StoredRow) => string | undefined;
  /** Keeps the id and the stamp, and reads no clock. This side may not have the parent yet. */
  reshape: (row: StoredRow, parent?: StoredRow) => StoredRow;
}
