import { type } from 'arktype';
import { ApiError } from '../api-error';

const columnSchema = type({
  field: type('string').narrow((field) => field !== '__proto__'),
  /**
   * `texts`: a number stands for one of the table's earlier texts, by its place among them.
   * `steps`: each number is the difference from the one before.
   */
  kind: "'plain' | 'texts' | 'steps'",
  values: 'unknown[]',
});

/**
 * One table's rows, field by field. That is a third of the text for a phone to compress, and it
 * compresses better. It knows no field by name, so new fields and tables need nothing here.
 */
export const packedRowsSchema = type({
  /** Each holds the values of only those rows that have its field. */
  columns: columnSchema.array(),
  /** Each lists the columns that some row has. */
  shapes: 'number[][]',
  /** The shape of each row. */
  rows: 'number[]',
});

export type PackedRows = typeof packedRowsSchema.infer;

type Column = typeof columnSchema.infer;
type AnyRow = Record<string, unknown>;

const isText = (value: unknown): value is string => typeof value === 'string';

/** Whole numbers this large are nearly always moments, which lie close to their neighbours. */
const isLarge = (value: unknown): value is number =>
  Number.isSafeInteger(value) && (value as number) >= 1e11;

function shorten({ field, values }: Column, texts: Map<string, number>): Column {
  if (values.every(isLarge)) {
    return { field, kind: 'steps', values: values.map((each, at) => each - (values[at - 1] ?? 0)) };
  }
  if (!values.every(isText)) return { field, kind: 'plain', values };
  const once = values.map((text) => {
    const place = texts.get(text);
    if (place === undefined) texts.set(text, texts.size);
    return place ?? text;
  });
  return { field, kind: 'texts', values: once };
}

/** The fields of a row so far. Following these is quicker than naming each row's shape. */
interface Path {
  /** Of the last field's column. */
  values: unknown[];
  onward: Map<string, Path>;
  shape?: number;
}

export function packRows(rows: readonly object[]): PackedRows {
  const columns: Column[] = [];
  const placeOf = (field: string): number => {
    const place = columns.findIndex((column) => column.field === field);
    return place >= 0 ? place : columns.push({ field, kind: 'plain', values: [] }) - 1;
  };
  const extend = ({ onward }: Path, field: string): Path => {
    const path = { values: (columns[placeOf(field)] as Column).values, onward: new Map() };
    onward.set(field, path);
    return path;
  };
  const start: Path = { values: [], onward: new Map() };
  const shapes: number[][] = [];
  const rowShapes = (rows as AnyRow[]).map((row) => {
    let path = start;
    for (const field in row) {
      path = path.onward.get(field) ?? extend(path, field);
      path.values.push(row[field]);
    }
    return (path.shape ??= shapes.push(Object.keys(row).map(placeOf)) - 1);
  });
  const texts = new Map<string, number>();
  return { columns: columns.map((column) => shorten(column, texts)), shapes, rows: rowShapes };
}

function badlyPacked(): never {
  throw new ApiError('invalid', 'The rows are not packed properly.');
}

function valuesOf({ kind, values }: Column, texts: string[]): unknown[] {
  if (kind === 'plain') return values;
  let sum = 0;
  return values.map((value) => {
    if (kind === 'steps') return typeof value === 'number' ? (sum += value) : badlyPacked();
    if (typeof value === 'number') return texts[value] ?? badlyPacked();
    texts.push(isText(value) ? value : badlyPacked());
    return value;
  });
}

/** A text or a field's name may be used many times, so each use takes from `room`. */
export function unpackRows(
  { columns, shapes, rows }: PackedRows,
  room = { characters: Infinity },
): object[] {
  const texts: string[] = [];
  const readers = columns.map((column) => ({
    field: column.field,
    values: valuesOf(column, texts),
    next: 0,
  }));
  return rows.map((shape) => {
    const row: AnyRow = {};
    for (const place of shapes[shape] ?? badlyPacked()) {
      const reader = readers[place] ?? badlyPacked();
      const value = reader.values[reader.next++];
      if (value === undefined) badlyPacked();
      row[reader.field] = value;
      room.characters -= reader.field.length + (isText(value) ? value.length : 0);
    }
    if (room.characters < 0)
      throw new ApiError('tooLarge', 'These rows unpack to more than the limit.');
    return row;
  });
}
