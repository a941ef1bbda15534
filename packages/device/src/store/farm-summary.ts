import type { Farm } from '@stockbook/domain/model/farm';
import { EVERYDAY_KINDS } from '@stockbook/domain/records/features';
import { RECORD_KINDS, type RecordKind } from '@stockbook/domain/records/kinds';
import type { Format } from '@stockbook/domain/values/format';
import type { FarmCopy } from './farm-copy';
import { requireRow } from './rows';

/** Counting stops here, so that a save is no slower with years unsent. */
export const COUNT_CAP = 1000;

/** One of a farm summary's counts, which stop at "999+". */
export function cappedCount(count: number, format: Format): string {
  return count < COUNT_CAP ? format.count(count) : `${format.count(COUNT_CAP - 1)}+`;
}

export const UNRECONCILED = `kind IN ('purchase', 'sale') AND reconciled_at IS NULL AND deleted_at IS NULL`;

const FIRST_LINES = `${UNRECONCILED} AND coalesce(body ->> '$.docketPart.line', 1) = 1`;

export const STOCKED = 'holdings INDEXED BY stocked WHERE copy = ?1 AND quantity_milli != 0';

/** What the farm list shows. It is kept for every farm, open or not. */
export interface FarmSummary {
  farm: Farm;
  /** Of its own stock. */
  head: number;
  /** The kinds that it has records of, beyond the everyday ones. */
  rarerKinds: RecordKind[];
  hasAnimals: boolean;
  /** In dockets. */
  unreconciled: number;
  /** Changes that are saved on this phone and that the next backup will send. */
  unsent: number;
}

const capped = (rows: string): string =>
  `(SELECT count(*) FROM (SELECT 1 FROM ${rows} LIMIT ${COUNT_CAP}))`;

const COUNTS = `SELECT
  (SELECT total(quantity_milli) / 1000 FROM ${STOCKED} AND stock_type_id IN (
    SELECT id FROM farm_rows
    WHERE copy = ?1 AND table_name = 'stockTypes' AND body ->> '$.category' = 'livestock'
      AND body ->> '$.ownerId' IS NULL
  )) AS head,
  EXISTS (SELECT 1 FROM farm_rows WHERE copy = ?1 AND table_name = 'animals') AS hasAnimals,
  ${capped(`records INDEXED BY unreconciled_dockets WHERE copy = ?1 AND ${FIRST_LINES}`)} AS unreconciled,
  ${capped(`outbox WHERE copy = ?1 AND table_name <> 'revisions' AND refusal IS NULL`)} AS unsent`;

const RARER_KINDS = `SELECT value AS kind FROM json_each(?2) AS wanted WHERE EXISTS (
  SELECT 1 FROM records INDEXED BY rarer_kinds WHERE copy = ?1 AND records.kind = wanted.value
    AND deleted_at IS NULL AND ${EVERYDAY_KINDS.map((kind) => `records.kind <> '${kind}'`).join(' AND ')})`;

export async function readFarmSummary(farm: FarmCopy): Promise<FarmSummary> {
  const [counts] = await farm.sql.all<Omit<FarmSummary, 'farm' | 'rarerKinds'>>(COUNTS, [
    farm.copy,
  ]);
  const used = await farm.sql.all<{ kind: RecordKind }>(RARER_KINDS, [
    farm.copy,
    JSON.stringify(RECORD_KINDS),
  ]);
  const none = { head: 0, unreconciled: 0, unsent: 0 };
  return {
    farm: await requireRow(farm, 'farms', farm.farmId),
    ...(counts ?? none),
    hasAnimals: Boolean(counts?.hasAnimals),
    rarerKinds: used.map(({ kind }) => kind),
  };
}
