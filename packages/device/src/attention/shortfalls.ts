import { comparePositions, type Place, placeKey } from '@stockbook/domain/ledger/placement';
import type { Finding } from '@stockbook/domain/ledger/findings';
import type { StockRecord } from '@stockbook/domain/model/record';
import { NONE } from '@stockbook/domain/records/filter';
import { KINDS, takesStock } from '@stockbook/domain/records/kinds';
import { addMonths } from '@stockbook/domain/values/day';
import { sumOfQuantities } from '@stockbook/domain/values/decimal';
import { groupBy } from '@stockbook/domain/values/group-by';
import type { Device } from '../device';
import { listRecords } from '../records/list-records';
import type { FarmCopy } from '../store/farm-copy';
import { readFindings } from './findings';

/** Devices that were apart took more from a place than it held. */
export interface Shortfall extends Place {
  id: string;
  /** How much more. */
  quantityMilli: number;
  /** Oldest first. */
  findings: [Finding, ...Finding[]];
}

const MOST_FINDINGS = 200;
/** How many of the records that left the place just before it ran out are worth showing. */
const MOST_BEFORE_RUNNING_OUT = 4;

export async function readShortfalls(farm: FarmCopy, most: number): Promise<Shortfall[]> {
  const found = await readFindings(farm, 'shortfall', MOST_FINDINGS);
  return [...groupBy(found, ({ record }) => placeKey(record))].slice(0, most).map(([id, group]) => {
    const findings = group.sort((a, b) =>
      comparePositions(a.record, b.record),
    ) as Shortfall['findings'];
    const { stockTypeId, locationId } = findings[0].record;
    const quantityMilli = sumOfQuantities(findings);
    return { id, stockTypeId, locationId, quantityMilli, findings };
  });
}

/** The records that fell short, after those just before them that drew on the same stock. */
export async function recordsBehind(
  device: Device,
  farmId: string,
  { id, stockTypeId, locationId = NONE, findings }: Shortfall,
): Promise<StockRecord[]> {
  const first = findings[0].record;
  const filter = { stockTypeId, locationId, from: addMonths(first.date, -12) };
  const { records } = await listRecords(device, farmId, filter, { after: first, size: 20 });
  const earlier: StockRecord[] = [];
  for (const record of records.filter(({ kind }) => KINDS[kind].effect !== 'none')) {
    if (!takesStock(record.kind) || placeKey(record) !== id) break;
    earlier.unshift(record);
  }
  return [...earlier.slice(-MOST_BEFORE_RUNNING_OUT), ...findings.map(({ record }) => record)];
}
