import { RECORDS } from '@stockbook/domain/model/tables';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { derivedColumns } from './derived-columns';
import { type FarmWrite, writeFarm } from './farm-write';
import { readRows } from './read-rows';

const RECORDS_AT_ONCE = 2000;

async function deriveFarm({ db, farmId }: FarmWrite): Promise<void> {
  const taken = await sql`DELETE FROM farms_to_derive WHERE farm_id = ${farmId}`.execute(db);
  // Another process that was starting got here first.
  if (!taken.numAffectedRows) return;
  const columns = derivedColumns(RECORDS);
  const listIn = (table: string): string => columns.map(({ name }) => table + name).join();
  const types = columns.map(({ name, type }) => `${name} ${type}`).join();
  for (let after = sql``; ;) {
    const records = await readRows(
      db,
      farmId,
      RECORDS,
      sql`${after} ORDER BY id LIMIT ${RECORDS_AT_ONCE}`,
    );
    const last = records.at(-1);
    if (!last) return;
    const derived = records.map((record) => ({
      id: record.id,
      ...Object.fromEntries(columns.map((column) => [column.name, column.of(record)])),
    }));
    await sql`
      UPDATE transactions AS stored SET (${sql.raw(listIn(''))}) = ROW(${sql.raw(listIn('fresh.'))})
      FROM json_to_recordset(${JSON.stringify(derived)}) AS fresh (id uuid, ${sql.raw(types)})
      WHERE farm_id = ${farmId} AND stored.id = fresh.id
        AND stored.id BETWEEN ${records[0]?.id} AND ${last.id}
        AND (${sql.raw(listIn('stored.'))}) IS DISTINCT FROM (${sql.raw(listIn('fresh.'))})
    `.execute(db);
    after = sql`AND id > ${last.id}`;
  }
}

/** Migrations know no rules, so they list the farms whose derived columns they have outdated. */
export async function deriveRecords(db: Database): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM farms JOIN farms_to_derive USING (farm_id) WHERE deleted_at IS NULL`.execute(db);
  for (const { id } of rows) await writeFarm(db, id, deriveFarm);
}
