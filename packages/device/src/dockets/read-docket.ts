import { docketIdOf } from '@stockbook/domain/dockets/docket';
import type { StockRecord } from '@stockbook/domain/model/record';
import { idsOf } from '@stockbook/domain/model/row';
import { refuse } from '@stockbook/domain/values/refusal';
import { type Docket, loadDocket, NOT_WHOLE } from '@stockbook/protocol/sync/docket';
import { type Device, readFarm } from '../device';
import type { FarmCopy } from '../store/farm-copy';
import { selectBodies } from '../store/sqlite';

const LINES = `records INDEXED BY docket_lines WHERE copy = ?1 AND kind IN ('purchase', 'sale')
  AND body ->> '$.docketId' IS NOT NULL AND body ->> '$.docketId'`;

/** Deleted ones too. */
export function readLines(
  { sql, copy }: FarmCopy,
  docketId: string,
  ids: string[] = [],
): Promise<StockRecord[]> {
  return selectBodies(
    sql,
    `SELECT body FROM ${LINES} = ?2
     UNION SELECT body FROM records WHERE copy = ?1 AND id IN (SELECT value FROM json_each(?3))`,
    [copy, docketId, JSON.stringify(ids)],
  );
}

/** Those of these ids that some record gives as its docket's. */
export async function idsWithLines({ sql, copy }: FarmCopy, ids: string[]): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const found = await sql.all<{ id: string }>(
    `SELECT body ->> '$.docketId' AS id FROM ${LINES} IN (SELECT value FROM json_each(?2))`,
    [copy, JSON.stringify(ids)],
  );
  return new Set(idsOf(found));
}

export function readDocket(farm: FarmCopy, docketId: string): Promise<Docket> {
  return loadDocket(docketId, (id, ids) => readLines(farm, id, ids));
}

export async function requireWhole(farm: FarmCopy, docketId: string): Promise<StockRecord[]> {
  const { lines, state } = await readDocket(farm, docketId);
  return state === 'whole' || lines.length === 0 ? lines : refuse('', NOT_WHOLE[state]);
}

export function findDocket(device: Device, farmId: string, line: StockRecord): Promise<Docket> {
  return readFarm(device, farmId, (farm) => readDocket(farm, docketIdOf(line)));
}
