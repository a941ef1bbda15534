import type { Farm } from '@stockbook/domain/model/farm';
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
  head: number;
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
  )) AS head,
  ${capped(`records INDEXED BY unreconciled_dockets WHERE copy = ?1 AND ${FIRST_LINES}`)} AS unreconciled,
  ${capped(`outbox WHERE copy = ?1 AND table_name <> 'revisions' AND refusal IS NULL`)} AS unsent`;

export async function readFarmSummary(farm: FarmCopy): Promise<FarmSummary> {
  const [counts] = await farm.sql.all<Omit<FarmSummary, 'farm'>>(COUNTS, [farm.copy]);
  const none = { head: 0, unreconciled: 0, unsent: 0 };
  return { farm: await requireRow(farm, 'farms', farm.farmId), ...(counts ?? none) };
}
