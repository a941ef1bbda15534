import { MOVEMENT_KINDS } from '@stockbook/domain/animals/movements';
import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import { type Device, farmSetup, readFarm } from '../device';
import { changeTerms } from '../dockets/whole-dockets';
import { changeFarm } from '../farm-change';
import { LISTINGS } from '../ledger/read-records';
import { requireRow } from '../store/rows';
import { selectBodies } from '../store/sqlite';

/** The oldest first. */
export async function readToReport(device: Device, farmId: string): Promise<StockRecord[]> {
  if (!(await farmSetup(device, farmId)).farm.propertyNumber) return [];
  return readFarm(device, farmId, ({ sql, copy }) =>
    selectBodies(
      sql,
      `SELECT body FROM ${LISTINGS} AND deleted_at IS NULL AND body ->> '$.reportedOn' IS NULL
         AND kind IN (SELECT value FROM json_each(?2)) ORDER BY date`,
      [copy, JSON.stringify(MOVEMENT_KINDS)],
    ),
  );
}

/** A locked record can still be ticked off. */
export function markReported(
  device: Device,
  farmId: string,
  recordId: string,
  reported: boolean,
): Promise<StockRecord> {
  const tick: Partial<StockRecord> = { reportedOn: reported ? device.today() : undefined };
  return changeFarm(device, farmId, async (change) =>
    changeTerms(change, await requireRow(change, RECORDS, recordId), tick),
  );
}
