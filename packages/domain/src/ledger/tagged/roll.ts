import type { Reading } from '../../animals/readings';
import { ONE_MILLI, sumOf } from '../../values/decimal';
import { MapOf } from '../../values/map-of';
import type { Place } from '../placement';
import type { Holding } from '../holding';
import type { Weight } from '../weight';
import { type Lot, type Weights, weightIn } from './lot';

/** A listed animal, with what it weighed before. */
export interface Member {
  reading: Reading;
  weights: Weights;
  last: Weight | undefined;
}

/** Listed animals of one lot, or of none, that are alike in when they were born and weighed. */
export interface Batch {
  from: Lot | undefined;
  members: Member[];
}

export function milliOf(batches: readonly Batch[]): number {
  return sumOf(batches, ({ members }) => members.length) * ONE_MILLI;
}

interface Holdings {
  holding(place: Place): Holding;
  everHeld(): Holding[];
}

/** Searching the stored text this many times costs about what indexing every animal does. */
const MOST_SEARCHES = 30;

/** Finds any tagged animal in a ledger, wherever the book has it. */
export class Roll {
  private index: Map<string, Lot> | undefined;
  private searches = 0;

  constructor(private readonly ledger: Holdings) {}

  lots(): Lot[] {
    return this.ledger.everHeld().flatMap(({ tagged }) => tagged ?? []);
  }

  batchesOf(readings: readonly Reading[]): Batch[] {
    const lotOf = this.finder(readings.length);
    const byLot = new MapOf(
      (from: Lot | undefined) => new MapOf<string, Batch>(() => ({ from, members: [] })),
    );
    for (const reading of readings) {
      const from = lotOf(reading.id);
      const weights = from?.members.byId.get(reading.id) ?? '';
      const last = weightIn(weights);
      const key = `${last?.dayNumber ?? ''}${reading.weightMilli ? '=' : ' '}${reading.bornOn ?? ''}`;
      byLot.at(from).at(key).members.push({ reading, weights, last });
    }
    return [...byLot.made.values()].flatMap(({ made }) => [...made.values()]);
  }

  /** Takes the animals out of the lots that they were in. */
  strike(batches: readonly Batch[]): void {
    const emptied = new Set<Holding>();
    for (const { from, members } of batches) {
      for (const { reading } of members) from?.members.byId.delete(reading.id);
      if (from?.members.isEmpty()) emptied.add(this.ledger.holding(from));
    }
    for (const holding of emptied) keepLots(holding, (lot) => !lot.members.isEmpty());
  }

  /** Puts a lot at the place that it says. */
  place(lot: Lot): void {
    (this.ledger.holding(lot).tagged ??= []).push(lot);
  }

  enter(lot: Lot): void {
    this.place(lot);
    const { index } = this;
    if (index) lot.members.byId.forEach((_, id) => index.set(id, lot));
  }

  private finder(searches: number): (id: string) => Lot | undefined {
    const lots = this.index ? [] : this.lots();
    if ((this.searches += searches) <= MOST_SEARCHES)
      return (id) => lots.find(({ members }) => members.has(id));
    const index = (this.index ??= new Map<string, Lot>());
    for (const lot of lots) lot.members.byId.forEach((_, id) => index.set(id, lot));
    return (id) => index.get(id);
  }
}

/** A holding's list of lots is only added to or replaced, and a lot that has gone stays gone. */
const sifted = new WeakMap<readonly Lot[], { count: number; lots: readonly Lot[] }>();

/** Each animal that ever left keeps its lot, so this looks at none of those twice. */
export function lotsNotGone({ tagged = [] }: Holding): readonly Lot[] {
  const last = sifted.get(tagged) ?? { count: 0, lots: [] };
  const lots = last.lots.concat(tagged.slice(last.count)).filter(({ gone }) => !gone);
  sifted.set(tagged, { count: tagged.length, lots });
  return lots;
}

export function keepLots(holding: Holding, keeps: (lot: Lot) => boolean): void {
  const kept = holding.tagged?.filter(keeps);
  holding.tagged = kept?.length ? kept : undefined;
}
