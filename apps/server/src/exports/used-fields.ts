import { RECORDS } from '@stockbook/domain/model/tables';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { LAYOUTS } from '../farms/columns';

/** The fields that any of a farm's records has, so that its exports of every range have the same columns. */
export async function readUsedFields(db: Database, farmId: string): Promise<Set<string>> {
  const { name, columns } = LAYOUTS[RECORDS];
  const tests = columns.map(
    (each) => sql`count(${sql.ref(each.name)}) > 0 AS ${sql.id(each.field)}`,
  );
  const { rows } = await sql<Record<string, boolean>>`
    SELECT ${sql.join(tests)} FROM ${sql.table(name)} WHERE farm_id = ${farmId} AND deleted_at IS NULL
  `.execute(db);
  return new Set(columns.map(({ field }) => field).filter((field) => rows[0]?.[field]));
}
