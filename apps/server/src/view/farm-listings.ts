import type { Farm } from '@stockbook/domain/model/farm';
import { compareNames } from '@stockbook/domain/model/setup';
import { EVERYDAY_KINDS } from '@stockbook/domain/records/features';
import { RECORD_KINDS, type RecordKind } from '@stockbook/domain/records/kinds';
import type { FarmListing } from '@stockbook/protocol/view';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { rowJson } from '../farms/read-rows';
import { UNRECONCILED } from './tables';

export async function noteBackup(db: Database, farmId: string, nowMs: number): Promise<void> {
  await db
    .insertInto('farm_backups')
    .values({ farm_id: farmId, finished_at: nowMs })
    .onConflict((conflict) => conflict.column('farm_id').doUpdateSet({ finished_at: nowMs }))
    .execute();
}

interface Listed {
  body: string;
  unreconciled: number;
  rarer_kinds: RecordKind[];
  has_animals: boolean;
  finished_at: number | null;
}

export async function readListings(
  db: Database,
  by: 'id' | 'owner_id',
  id: string,
): Promise<FarmListing[]> {
  const { rows } = await sql<Listed>`
    SELECT ${rowJson('farms')} AS body,
      (SELECT count(*) FROM transactions WHERE farm_id = farms.id AND ${UNRECONCILED}
        AND coalesce(docket_id, id) = id) AS unreconciled,
      ARRAY(SELECT wanted FROM unnest(${RECORD_KINDS}::text[]) AS wanted, LATERAL (
        SELECT FROM transactions WHERE farm_id = farms.id AND kind = wanted AND deleted_at IS NULL
          AND kind NOT IN (${sql.join(EVERYDAY_KINDS.map((kind) => sql.lit(kind)))}) LIMIT 1
      ) AS found) AS rarer_kinds,
      EXISTS (SELECT FROM animals WHERE farm_id = farms.id) AS has_animals,
      (SELECT finished_at FROM farm_backups WHERE farm_id = farms.id)
    FROM farms WHERE ${sql.ref(by)} = ${id} AND deleted_at IS NULL
  `.execute(db);
  return rows
    .map(({ body, unreconciled, rarer_kinds, has_animals, finished_at }) => ({
      farm: JSON.parse(body) as Farm,
      unreconciled,
      rarerKinds: rarer_kinds,
      hasAnimals: has_animals,
      lastBackupAt: finished_at ?? undefined,
    }))
    .sort((a, b) => compareNames(a.farm.name, b.farm.name));
}
