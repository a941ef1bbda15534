import { orderAfter, orderBefore } from '@stockbook/domain/ledger/day-order';
import { compareEntries, destinationOf, placeKey } from '@stockbook/domain/ledger/entry';
import type { RecordInput, StockRecord } from '@stockbook/domain/model/record';
import type { FarmChange } from '../farm-change';
import { readLastOrder, readRecords } from '../ledger/entries';
import type { FarmCopy } from '../store/farm-copy';

export type CountOrder = 'before' | 'after';

/** The day's latest count at each place that a record changes, in their order. A move has two places. */
async function readSameDayCounts(farm: FarmCopy, record: RecordInput): Promise<StockRecord[]> {
  if (record.kind === 'count' || record.kind === 'weighing') return [];
  const places = [record, destinationOf(record)];
  const stockTypeIds = places.map(({ stockTypeId }) => stockTypeId);
  const sameDay = await readRecords(farm, { from: record.date, to: record.date }, stockTypeIds);
  const counts = sameDay.filter(({ kind }) => kind === 'count').sort(compareEntries);
  return places
    .flatMap((place) => counts.filter((count) => placeKey(count) === placeKey(place)).slice(-1))
    .sort(compareEntries);
}

/** The day's latest count of the stock that a record changes. The form asks which came first. */
export async function findSameDayCount(
  farm: FarmCopy,
  record: RecordInput,
): Promise<StockRecord | undefined> {
  return (await readSameDayCounts(farm, record)).pop();
}

/** An edit keeps its place, unless its date changes or the user moves it across a count. */
export async function dayOrderFor(
  change: FarmChange,
  record: RecordInput,
  before: StockRecord | undefined,
  countOrder: CountOrder | undefined,
): Promise<number> {
  const counts = countOrder ? await readSameDayCounts(change, record) : [];
  // A move between the counts of its two places would be allowed for by only one of them.
  const count = countOrder === 'before' ? counts[0] : counts.pop();
  if (before?.date === record.date) {
    const staysPut = !count || compareEntries(before, count) < 0 === (countOrder === 'before');
    if (staysPut) return before.dayOrder;
  }
  if (count && countOrder === 'before') {
    return orderBefore(count.dayOrder, await readLastOrder(change, record.date, count.dayOrder));
  }
  return orderAfter(await readLastOrder(change, record.date), change.device.now());
}
