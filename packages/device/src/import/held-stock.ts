import type { RowList } from '@stockbook/domain/import/row-list';
import type { Holding } from '@stockbook/domain/ledger/holding';
import { forEachRecord } from '@stockbook/domain/ledger/source';
import { fieldsWith, type StockRecord } from '@stockbook/domain/model/record';
import { earlierDay, LAST_DAY } from '@stockbook/domain/values/day';
import { MapOf } from '@stockbook/domain/values/map-of';
import type { Device } from '../device';
import { ledgerSource } from '../ledger/source';

/** These few ids are over a third of a record, so each is held once. */
const OFTEN_THE_SAME = [...fieldsWith({ holds: 'reference' }), 'importId', 'updatedBy'] as const;

/** What the farm holds from a checkpoint before a file's first date on. */
export async function readHeldStock(
  device: Device,
  farmId: string,
  rows: RowList,
): Promise<{ opening: Holding[]; entries: StockRecord[] }> {
  const source = ledgerSource(device, farmId);
  const start = await source.checkpoint([...rows.countOn.keys()].reduce(earlierDay, LAST_DAY));
  const ids = new MapOf((id: string) => id);
  const entries: StockRecord[] = [];
  await forEachRecord(source, { from: start.day, to: LAST_DAY }, (entry) => {
    for (const field of OFTEN_THE_SAME) if (entry[field]) entry[field] = ids.at(entry[field]);
    entries.push(entry);
  });
  return { opening: start.holdings, entries };
}
