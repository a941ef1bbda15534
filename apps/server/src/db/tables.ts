import type { RowOf, TableName } from '@stockbook/domain/model/tables';
import type { Generated } from 'kysely';

type SnakeCase<Name> = Name extends `${infer First}${infer Rest}`
  ? `${First extends Lowercase<First> ? First : `_${Lowercase<First>}`}${SnakeCase<Rest>}`
  : '';

type ColumnsOf<Row> = {
  [Field in keyof Row as SnakeCase<Field>]-?: undefined extends Row[Field]
    ? Exclude<Row[Field], undefined> | null
    : Row[Field];
} & { farm_id: Generated<string>; write_id: number; extra: object | null };

/** The data model, in snake case. Write it only through farm-write.ts, or no device will hear. */
type RowTables = { [Table in TableName as SnakeCase<Table>]: ColumnsOf<RowOf<Table>> };

/** Each feature adds its own tables to this, in its tables.ts. */
export interface Tables extends RowTables {
  farms: RowTables['farms'] & {
    /** Null for a deleted farm whose account has gone too. */
    owner_id: string | null;
    last_change: Generated<number>;
  };
  farm_changes: {
    farm_id: string;
    change_number: number;
    write_id: number;
    token: Generated<string>;
    size: number;
    made_at: Generated<Date>;
  };
  farm_devices: { farm_id: string; device_id: string };
}
