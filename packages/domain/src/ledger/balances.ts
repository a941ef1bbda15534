import type { RecordInput } from '../model/record';
import { KINDS } from '../records/kinds';
import { groupMeant } from './cohort';
import { destinationOf, type Place, placeKey } from './placement';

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

/** Running quantities alone. With no cohorts, it must take a count of one mob to match the book. */
export class Balances {
  private readonly byPlace: Map<string, number>;

  constructor(opening: readonly (Place & { quantityMilli: number })[] = []) {
    this.byPlace = new Map(opening.map((held) => [placeKey(held), held.quantityMilli]));
  }

  at(place: string): number {
    return this.byPlace.get(place) ?? 0;
  }

  /** As a `Ledger` has it, for a record that names no group. */
  meantBy(place: Place): number {
    return this.at(placeKey(place));
  }

  /** Gives the places that it touched. */
  apply(record: RecordInput): string[] {
    if (record.kind === 'count' && groupMeant(record)) return [];
    return balanceEffects(record).map(([place, changeMilli]) => {
      this.byPlace.set(place, (record.kind === 'count' ? 0 : this.at(place)) + changeMilli);
      return place;
    });
  }
}
