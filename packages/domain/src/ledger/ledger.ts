import type { StockRecord } from '../model/record';
import { ALL_LIVESTOCK } from '../model/stock-type';
import { KINDS } from '../records/kinds';
import { sumOf } from '../values/decimal';
import { type Cohort, newCohort } from './cohort';
import { clearDayOf, compareEntries, destinationOf, type Entry, type Place } from './entry';
import {
  draw,
  emptyHolding,
  type Holding,
  receive,
  shareWithholdings,
  weigh,
  withhold,
} from './holding';
import { noteStay } from './stays';
import { combineWeights, liveWeightOf, type Weight } from './weight';

/** Lets a report see what each record does. Cohorts are shown with their previous weights. */
export interface LedgerObserver {
  /** `joinsLast`: this weighing and the one before count as one, and `weight` is their mean. */
  weighed?(record: StockRecord, holding: Holding, weight: Weight, joinsLast: boolean): void;
  /** `holding` is what was left behind. `weight` is the record's live weight, if it has one. */
  drawn?(record: StockRecord, holding: Holding, drawn: readonly Cohort[], weight?: Weight): void;
  /** Above zero is found, and below is missing. */
  counted?(record: StockRecord, differenceMilli: number): void;
  /** Once for each holding that the treatment covers. */
  treated?(treatment: StockRecord, holding: Holding): void;
  applied?(entry: Entry): void;
}

/** What is where, how old and how heavy, after the entries applied so far. */
export class Ledger {
  private readonly byStockType = new Map<string, Map<string | undefined, Holding>>();

  constructor(holdings: Iterable<Holding> = []) {
    for (const holding of holdings) {
      this.locationsOf(holding.stockTypeId).set(holding.locationId, holding);
    }
  }

  /** The plain definition that every faster path is tested against. */
  static replay(entries: readonly Entry[], observer?: LedgerObserver): Ledger {
    const ledger = new Ledger();
    for (const entry of [...entries].sort(compareEntries)) ledger.apply(entry, observer);
    return ledger;
  }

  holding({ stockTypeId, locationId }: Place): Holding {
    const locations = this.locationsOf(stockTypeId);
    let holding = locations.get(locationId);
    if (!holding) locations.set(locationId, (holding = emptyHolding(stockTypeId, locationId)));
    return holding;
  }

  /** Every holding whose balance is not zero. */
  holdings(): Holding[] {
    return this.everHeld().filter((holding) => holding.quantityMilli !== 0);
  }

  /** With the emptied holdings, which know when their stock left. */
  everHeld(): Holding[] {
    const holdings: Holding[] = [];
    this.byStockType.forEach((locations) => {
      locations.forEach((holding) => {
        if (holding.quantityMilli !== 0 || holding.stays.length > 0) holdings.push(holding);
      });
    });
    return holdings;
  }

  /** Entries must come in order. It never refuses one: a shortfall is a fact to be shown. */
  apply(entry: Entry, observer?: LedgerObserver): void {
    if (entry.kind === 'treatment') this.treat(entry, observer);
    else this.applyRecord(entry, observer);
    observer?.applied?.(entry);
  }

  private applyRecord(entry: StockRecord, observer?: LedgerObserver): void {
    const holding = this.holding(entry);
    const { quantityMilli } = entry;
    const weight = liveWeightOf(entry);
    switch (KINDS[entry.kind].effect) {
      case 'in':
        receive(holding, [newCohort(entry, quantityMilli, weight)], quantityMilli);
        break;
      case 'out': {
        const drawn = draw(holding, quantityMilli);
        observer?.drawn?.(entry, holding, drawn, weight);
        break;
      }
      case 'move':
        this.move(entry, holding, weight, observer);
        break;
      case 'set':
        count(entry, holding, observer);
        break;
      case 'none':
        if (weight) applyWeighing(entry, holding, weight, observer);
    }
    noteStay(holding.stays, holding.quantityMilli > 0, entry.date);
  }

  private move(
    record: StockRecord,
    from: Holding,
    weight?: Weight,
    observer?: LedgerObserver,
  ): void {
    const { quantityMilli } = record;
    if (quantityMilli < from.quantityMilli) shareWithholdings(from, record.date);
    const moved = draw(from, quantityMilli);
    observer?.drawn?.(record, from, moved, weight);
    if (from.quantityMilli < 0) {
      moved.push(newCohort(record, quantityMilli - sumOf(moved, (part) => part.quantityMilli)));
    }
    if (weight) for (const part of moved) part.weight = weight;
    const to = this.holding(destinationOf(record));
    receive(to, moved, quantityMilli);
    noteStay(to.stays, to.quantityMilli > 0, record.date);
  }

  private treat(treatment: StockRecord, observer?: LedgerObserver): void {
    const { everywhere, stockTypeId, locationId, product = '', date } = treatment;
    const added = [{ product, clearOn: clearDayOf(treatment) ?? date }];
    this.byStockType.forEach((locations, heldTypeId) => {
      if (stockTypeId !== ALL_LIVESTOCK && heldTypeId !== stockTypeId) return;
      const covered = everywhere ? locations.values() : [locations.get(locationId)];
      for (const holding of covered) {
        if (!holding) continue;
        withhold(holding, added, date);
        observer?.treated?.(treatment, holding);
      }
    });
  }

  private locationsOf(stockTypeId: string): Map<string | undefined, Holding> {
    let locations = this.byStockType.get(stockTypeId);
    if (!locations) {
      locations = new Map();
      this.byStockType.set(stockTypeId, locations);
    }
    return locations;
  }
}

function count(record: StockRecord, holding: Holding, observer?: LedgerObserver): void {
  const differenceMilli = record.quantityMilli - holding.quantityMilli;
  observer?.counted?.(record, differenceMilli);
  if (differenceMilli < 0) {
    const missing = draw(holding, -differenceMilli);
    observer?.drawn?.(record, holding, missing);
  } else if (differenceMilli > 0) {
    const joined = holding.cohorts[0] ?? newCohort(record, differenceMilli);
    receive(holding, [{ ...joined, quantityMilli: differenceMilli }], differenceMilli);
  }
}

function applyWeighing(
  record: StockRecord,
  holding: Holding,
  weight: Weight,
  observer?: LedgerObserver,
): void {
  const { openWeighing } = holding;
  const joinsLast = openWeighing?.dayNumber === weight.dayNumber;
  const mean = joinsLast ? combineWeights(openWeighing, weight) : weight;
  observer?.weighed?.(record, holding, mean, joinsLast);
  weigh(holding, mean);
}
