import type { RecordKind, StockRecord } from '../model/record';
import { tradeAmounts } from '../pricing/price';
import { type DayRange, earlierDay, FIRST_DAY, LAST_DAY, laterDay } from '../values/day';
import { MapOf } from '../values/map-of';
import { forEachInSteps, type OnProgress } from '../values/steps';

export interface KindTotal extends DayRange {
  count: number;
  grossCents: number;
}

export async function totalsByKind(
  records: readonly StockRecord[],
  onProgress?: OnProgress,
): Promise<Map<RecordKind, KindTotal>> {
  const totals = new MapOf<RecordKind, KindTotal>(() => ({
    count: 0,
    grossCents: 0,
    from: LAST_DAY,
    to: FIRST_DAY,
  }));
  const add = (record: StockRecord): void => {
    const total = totals.at(record.kind);
    total.count++;
    total.grossCents += tradeAmounts(record).grossCents;
    total.from = earlierDay(total.from, record.date);
    total.to = laterDay(total.to, record.date);
  };
  await forEachInSteps(records, add, onProgress);
  return totals.made;
}
