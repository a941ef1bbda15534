import type { RecordInput, StockRecord } from '../model/record';
import { KINDS } from '../records/kinds';
import { sumOf } from '../values/decimal';
import { compareEntries, destinationOf, type Place, placeKey } from './entry';

/** A new record has no `before`. A deleted one has an `after` with `deletedAt`. */
export interface RecordChange {
  before?: StockRecord;
  after: StockRecord;
}

export interface Shortage {
  /** The `placeKey` of the balance that would fall short. */
  place: string;
  /** How much more there would have to be for the change to be accepted. */
  shortMilli: number;
  /** The record at which the balance is worst. */
  at: StockRecord;
}

/** Each balance that a record changes, by `placeKey`, with how. A count's is to set it. */
export function balanceEffects(record: RecordInput): [place: string, changeMilli: number][] {
  const { quantityMilli } = record;
  switch (KINDS[record.kind].effect) {
    case 'in':
    case 'set':
      return [[placeKey(record), quantityMilli]];
    case 'out':
      return [[placeKey(record), -quantityMilli]];
    case 'move':
      return [
        [placeKey(record), -quantityMilli],
        [placeKey(destinationOf(record)), quantityMilli],
      ];
    case 'none':
      return [];
  }
}

/** Running quantities alone, for checks that need no cohorts. */
export class Balances {
  private readonly byPlace: Map<string, number>;

  constructor(opening: readonly (Place & { quantityMilli: number })[] = []) {
    this.byPlace = new Map(opening.map((held) => [placeKey(held), held.quantityMilli]));
  }

  at(place: string): number {
    return this.byPlace.get(place) ?? 0;
  }

  /** Over all its locations. */
  ofStockType(stockTypeId: string): number {
    const prefix = placeKey({ stockTypeId });
    return sumOf(this.byPlace, ([place, milli]) => (place.startsWith(prefix) ? milli : 0));
  }

  /** Gives the places that it touched. */
  apply(record: RecordInput): string[] {
    return balanceEffects(record).map(([place, changeMilli]) => {
      this.byPlace.set(place, (record.kind === 'count' ? 0 : this.at(place)) + changeMilli);
      return place;
    });
  }
}

/**
 * Finds where changes would take a balance, then or later, below zero or further below zero.
 * `stored` is every record of the stock concerned since `opening`, without the changed ones.
 */
export function findShortages(
  opening: readonly (Place & { quantityMilli: number })[],
  stored: readonly StockRecord[],
  changes: readonly RecordChange[],
): Shortage[] {
  const asItWas = new Balances(opening);
  const asChanged = new Balances(opening);
  const steps = [
    ...stored.map((record) => ({ record, books: [asItWas, asChanged] })),
    ...changes.flatMap(({ before }) => (before ? { record: before, books: [asItWas] } : [])),
    ...changes.map(({ after }) => ({ record: after, books: [asChanged] })),
  ]
    .filter(({ record }) => !record.deletedAt)
    .sort((a, b) => compareEntries(a.record, b.record));

  const worst = new Map<string, Shortage>();
  let touched: string[] = [];
  steps.forEach(({ record, books }, index) => {
    for (const balances of books) touched.push(...balances.apply(record));
    // Both versions of a record that kept its place apply before the balances are compared.
    const next = steps[index + 1];
    if (next && compareEntries(record, next.record) === 0) return;
    for (const place of touched) {
      const shortMilli = Math.min(0, asItWas.at(place)) - asChanged.at(place);
      if (shortMilli > (worst.get(place)?.shortMilli ?? 0)) {
        worst.set(place, { place, shortMilli, at: record });
      }
    }
    touched = [];
  });
  return [...worst.values()];
}
