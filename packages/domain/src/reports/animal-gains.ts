import { gainBetween, type OwnWeight } from '../animals/gain';
import { type AnimalNow, Herd } from '../animals/herd';
import { listAnimals } from '../animals/list';
import { weighedReadings } from '../animals/readings';
import { forEachRecord, ledgerAsAt, type LedgerSource } from '../ledger/source';
import type { StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import type { DayRange } from '../values/day';

export interface AnimalGain {
  /** As the range ends. */
  now: AnimalNow;
  /** Its first and last weights in the range. They are the same one if it was weighed on one day. */
  first?: OwnWeight;
  last?: OwnWeight;
  /** A day, between those two. */
  gainMilli?: number;
}

/** Every animal that is on a record by the range's end, in tag order. */
export async function animalGains(
  source: LedgerSource,
  range: DayRange,
  setup: Setup,
): Promise<AnimalGain[]> {
  const animals = await source.animals();
  if (animals.length === 0) return [];
  const weights = new Map<string, { first: OwnWeight; last: OwnWeight }>();
  const addWeights = (record: StockRecord): void => {
    for (const { id, weightMilli } of weighedReadings(record)) {
      if (!weightMilli) continue;
      const last = { date: record.date, weightMilli };
      const { first = last } = weights.get(id) ?? {};
      weights.set(id, { first: first.date === last.date ? last : first, last });
    }
  };
  await forEachRecord(source, range, addWeights, 'listings');
  const ledger = await ledgerAsAt(source, range.to);
  return listAnimals(Herd.of(animals, ledger.everHeld()), {}, setup, range.to)
    .filter(({ status }) => status !== 'unplaced')
    .map((now) => {
      const { first, last } = weights.get(now.animal.id) ?? {};
      return { now, first, last, gainMilli: gainBetween(first, last) };
    });
}
