import { day, id } from '@stockbook/domain/model/fields';
import { TABLE_NAMES, type TableName, TABLES } from '@stockbook/domain/model/tables';
import type { Type } from 'arktype';

export interface Column {
  field: string;
  name: string;
  type: 'uuid' | 'date' | 'text' | 'bigint' | 'double precision' | 'boolean' | 'jsonb';
  required: boolean;
}

/** How one table of the registry is laid out in PostgreSQL. */
export interface Layout {
  name: string;
  columns: readonly Column[];
  fields: ReadonlySet<string>;
}

export function snakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
}

function columnType(value: Type): Column['type'] {
  if (value.extends(id)) return 'uuid';
  if (value.extends(day)) return 'date';
  if (value.extends('string')) return 'text';
  if (value.extends('number.integer')) return 'bigint';
  if (value.extends('number')) return 'double precision';
  return value.extends('boolean') ? 'boolean' : 'jsonb';
}

function layoutOf(table: TableName): Layout {
  const columns = TABLES[table].schema.props.map(({ key, kind, value }) => ({
    field: key,
    name: snakeCase(key),
    type: columnType(value as Type),
    required: kind === 'required',
  }));
  return { name: snakeCase(table), columns, fields: new Set(columns.map(({ field }) => field)) };
}

export function perTable<Value>(make: (table: TableName) => Value): Record<TableName, Value> {
  const entries = TABLE_NAMES.map((table) => [table, make(table)]);
  return Object.fromEntries(entries) as Record<TableName, Value>;
}

export const LAYOUTS = perTable(layoutOf);
