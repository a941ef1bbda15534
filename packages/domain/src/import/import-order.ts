import type { Balances } from '../ledger/balances';
import { orderAfter, orderBefore } from '../ledger/day-order';
import { destinationOf, placeKey } from '../ledger/placement';
import type { StockRecord } from '../model/record';
import { KINDS, takesStock } from '../records/kinds';
import type { Day } from '../values/day';
import { groupBy } from '../values/group-by';
import { forEachInSteps, groupInSteps } from '../values/steps';
import type { Candidate } from './already-held';

/** A few rows out of place do not change which way a file runs. */
export function runsNewestFirst(dates: readonly Day[]): boolean {
  const steps = (isStep: (date: Day, next: Day) => boolean): number =>
    dates.filter((date, at) => isStep(date, dates[at + 1] ?? date)).length;
  return steps((date, next) => next < date) > 3 * steps((date, next) => next > date);
}

/**
 * Keeps a day's order, but for a record that would oversell. The day's arrivals at its place go
 * before it, whether by purchase, birth or a move from elsewhere.
 */
function applyDay(candidates: readonly Candidate[], balances: Balances): StockRecord[] {
  const started = new Set<Candidate>();
  const ordered: StockRecord[] = [];
  const arrivalsAt = groupBy(
    candidates.filter(({ record }) => ['in', 'move'].includes(KINDS[record.kind].effect)),
    ({ record }) => placeKey(destinationOf(record)),
  );

  const apply = (candidate: Candidate): void => {
    if (started.has(candidate)) return;
    started.add(candidate);
    const { record, leftShortfall } = candidate;
    const place = placeKey(record);
    if (!leftShortfall && takesStock(record.kind) && balances.at(place) < record.quantityMilli)
      arrivalsAt.get(place)?.splice(0).forEach(apply);
    balances.apply(record);
    ordered.push(record);
  };
  candidates.forEach(apply);
  return ordered;
}

/**
 * Sets the day order of each added record, and runs `balances` on. It goes after the entries held
 * for its date, unless the file shows that it came before one of their counts.
 */
export async function placeInOrder(
  added: readonly Candidate[],
  held: readonly StockRecord[],
  balances: Balances,
  nowMs: number,
): Promise<void> {
  const addedOn = await groupInSteps(added, ({ record }) => record.date);
  const heldOn = await groupInSteps(held, ({ date }) => date);
  await forEachInSteps([...new Set([...addedOn.keys(), ...heldOn.keys()])].sort(), (date) => {
    let lastOrder: number | undefined;
    const byCount = groupBy(addedOn.get(date) ?? [], ({ beforeCount }) => beforeCount);
    const placeBefore = (count?: StockRecord): void => {
      for (const record of applyDay(byCount.get(count?.id) ?? [], balances)) {
        lastOrder = count ? orderBefore(count.dayOrder, lastOrder) : orderAfter(lastOrder, nowMs);
        record.dayOrder = lastOrder;
      }
    };
    for (const entry of heldOn.get(date) ?? []) {
      if (entry.kind === 'count') placeBefore(entry);
      if (entry.kind !== 'treatment') balances.apply(entry);
      lastOrder = entry.dayOrder;
    }
    placeBefore();
  });
}
