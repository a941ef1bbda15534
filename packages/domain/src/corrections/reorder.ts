import { orderBetween } from '../ledger/day-order';
import { comparePositions, placeKey, type Reach } from '../ledger/placement';
import { RECORD_KINDS, type RecordKind, type StockRecord } from '../model/record';
import type { Day } from '../values/day';
import type { Check, Mend } from './check';
import { placesOf, touches } from './reach';

/** The topic of a record's order at one of its ends. */
export function orderAt(end: Reach): string {
  return `order ${placeKey(end)}`;
}

/** A day's other records, in order, as the mends so far leave them. */
export async function othersOn(
  check: Check,
  day: Day,
  kinds: readonly RecordKind[] = RECORD_KINDS,
): Promise<StockRecord[]> {
  const stored = await check.book.recordsOn(day, kinds);
  const byId = new Map(stored.map((record) => [record.id, record]));
  for (const { after } of check.changes) byId.set(after.id, after);
  return [...byId.values()]
    .filter((each) => each.date === day && kinds.includes(each.kind))
    .filter((each) => !each.deletedAt && !check.isEntered(each))
    .sort(comparePositions);
}

/**
 * Puts `block` just before `next` among the day's records at one of its ends, or after them all,
 * and keeps its order with those at its other end. Another record moves only if both cannot hold.
 */
export function placeBefore(
  next: StockRecord | undefined,
  block: readonly [StockRecord, ...StockRecord[]],
  end: Reach,
  day: readonly StockRecord[],
): Mend {
  const ends = block.flatMap(placesOf);
  const neighbours = day.filter((other) => ends.some((each) => touches(other, each)));
  const follows = (other: StockRecord): boolean =>
    touches(other, end)
      ? next !== undefined && comparePositions(other, next) >= 0
      : comparePositions(other, block[0]) > 0;
  const following = neighbours.filter(follows);

  const mend: Mend[number][] = [];
  let last = neighbours.filter((other) => !follows(other)).pop()?.dayOrder;
  const isLater = ({ dayOrder }: StockRecord): boolean => last === undefined || dayOrder > last;
  for (const record of [...block, ...following]) {
    if (!block.includes(record) && isLater(record)) break;
    last = orderBetween(last, following.find(isLater)?.dayOrder);
    mend.push({ record, patch: { dayOrder: last } });
  }
  return mend;
}
