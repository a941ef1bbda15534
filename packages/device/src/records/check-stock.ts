import {
  balanceEffects,
  findShortages,
  type RecordChange,
  type Shortage,
} from '@stockbook/domain/ledger/balance-check';
import { changesLedger, destinationOf } from '@stockbook/domain/ledger/entry';
import type { StockRecord } from '@stockbook/domain/model/record';
import { earlierDay, LAST_DAY } from '@stockbook/domain/values/day';
import { readCheckpoint } from '../ledger/checkpoints';
import { countEntriesFrom, readRecords } from '../ledger/entries';
import { readQuantities } from '../ledger/holdings';
import type { FarmCopy } from '../store/farm-copy';

/** Where changes that are not yet written would take a balance below zero, then or later. */
export async function shortagesAfter(
  farm: FarmCopy,
  allChanges: readonly RecordChange[],
): Promise<Shortage[]> {
  const changes = allChanges.filter(({ before, after }) => changesLedger(before, after));
  const versions = changes.flatMap(({ before, after }) => (before ? [before, after] : after));
  const [first] = versions;
  if (!first) return [];
  const stockTypeIds = [
    ...new Set(versions.flatMap((each) => [each.stockTypeId, destinationOf(each).stockTypeId])),
  ];
  if (versions.length === 1 && (await countEntriesFrom(farm, first)) === 0) {
    return findShortages(await readQuantities(farm, stockTypeIds), [], changes);
  }

  const from = versions.reduce((day, { date }) => earlierDay(day, date), first.date);
  const start = await readCheckpoint(farm, from, stockTypeIds);
  const stored = await readRecords(farm, { from: start.day, to: LAST_DAY }, stockTypeIds);
  const placesOf = (record: StockRecord): string[] =>
    balanceEffects(record).map(([place]) => place);
  const places = new Set(versions.flatMap(placesOf));
  const changedIds = new Set(versions.map(({ id }) => id));
  const others = stored.filter(
    (record) => !changedIds.has(record.id) && placesOf(record).some((place) => places.has(place)),
  );
  return findShortages(start.holdings, others, changes);
}
