import type { StockRecord } from '../model/record';
import { ALL_LIVESTOCK } from '../model/stock-type';
import { KINDS } from '../records/kinds';
import { readingsOf } from '../animals/readings';
import type { Day } from '../values/day';
import { sumOf } from '../values/decimal';
import { newCohort } from './cohort';
import { type WithheldFrom, withheldFrom } from './draw';
import { count, meantAt, move, remove, weigh } from './effects';
import { comparePositions, destinationOf, type Place } from './placement';
import { emptyHolding, endWithholding, type Holding, receive, treat } from './holding';
import type { LedgerObserver } from './observer';
import { noteStay } from './stays';
import { follow, passageAt } from './tagged/follow';
import { Listing } from './tagged/listing';
import { withheldByTag } from './tagged/marks';
import { Roll } from './tagged/roll';
import { liveWeightOf } from './weight';

export type { LedgerObserver };

/** What is where, how old and how heavy, after the records applied so far. */
export class Ledger {
  private readonly byStockType = new Map<string, Map<string | undefined, Holding>>();
  private readonly roll = new Roll(this);

  constructor(holdings: Iterable<Holding> = []) {
    for (const holding of holdings) {
      this.locationsOf(holding.stockTypeId).set(holding.locationId, holding);
    }
  }

  /** The plain definition that every faster path is tested against. */
  static replay(records: readonly StockRecord[], observer?: LedgerObserver): Ledger {
    const ledger = new Ledger();
    for (const record of [...records].sort(comparePositions)) ledger.apply(record, observer);
    return ledger;
  }

  holding({ stockTypeId, locationId }: Place): Holding {
    let holding = this.byStockType.get(stockTypeId)?.get(locationId);
    if (!holding)
      this.locationsOf(stockTypeId).set(
        locationId,
        (holding = emptyHolding(stockTypeId, locationId)),
      );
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
        if (holding.quantityMilli !== 0 || holding.stays.length > 0 || holding.tagged)
          holdings.push(holding);
      });
    });
    return holdings;
  }

  /** The holdings that a record acts on, which only for a treatment can be several. A move's other end is not one. */
  placesOf(record: StockRecord): Holding[] {
    const { stockTypeId, locationId, everywhere } = record;
    if (stockTypeId !== ALL_LIVESTOCK && !everywhere) return [this.holding(record)];
    const types =
      stockTypeId === ALL_LIVESTOCK
        ? [...this.byStockType.values()]
        : [this.locationsOf(stockTypeId)];
    return types.flatMap((locations) =>
      everywhere ? [...locations.values()] : (locations.get(locationId) ?? []),
    );
  }

  /**
   * How many there are of the animals that a record means. The ledger does not know which types
   * are livestock, so `counts` says, for a treatment of them all.
   */
  meantBy(record: StockRecord, counts: (holding: Holding) => boolean = () => true): number {
    if (record.kind !== 'treatment') return meantAt(this.holding(record), record);
    return sumOf(this.placesOf(record).filter(counts), (held) =>
      Math.max(0, meantAt(held, record)),
    );
  }

  /** Ask before applying a record that takes stock. */
  withheldFrom(record: StockRecord): WithheldFrom {
    const { kind, quantityMilli } = record;
    if (record.animals && kind !== 'count')
      return withheldByTag(this.roll.batchesOf(readingsOf(record)), this.holding(record), record);
    const leavingMilli =
      kind === 'count' ? Math.max(0, this.meantBy(record) - quantityMilli) : quantityMilli;
    return withheldFrom(this.holding(record), record, leavingMilli);
  }

  /** Records must come in order. It never refuses one: a shortfall is a fact to be shown. */
  apply(record: StockRecord, observer?: LedgerObserver): void {
    if (record.animals) this.applyListing(record, observer);
    else if (record.kind === 'treatment') this.treat(record, observer);
    else this.applyAt(upToDate(this.holding(record), record.date), record, observer);
    observer?.applied?.(record);
  }

  private applyListing(record: StockRecord, observer?: LedgerObserver): void {
    const holding = upToDate(this.holding(record), record.date);
    new Listing(record, holding, this.roll, observer).apply(this.destination(record));
    noteStay(holding.stays, holding.quantityMilli > 0, record.date);
  }

  /** Call it before a record with no tags changes a holding that has some. */
  private follow(holding: Holding, record: StockRecord, observer?: LedgerObserver): void {
    const passage = passageAt(record, holding);
    if (follow(record, holding, passage, this.roll)) observer?.passed?.(passage);
  }

  private destination(record: StockRecord): Holding {
    return upToDate(this.holding(destinationOf(record)), record.date);
  }

  private applyAt(holding: Holding, record: StockRecord, observer?: LedgerObserver): void {
    const { quantityMilli } = record;
    if (holding.tagged) this.follow(holding, record, observer);
    switch (KINDS[record.kind].effect) {
      case 'in':
        // A birth may be of losses alone.
        if (quantityMilli === 0) break;
        receive(
          holding,
          { cohorts: [newCohort(record, quantityMilli, liveWeightOf(record))], guessedMilli: 0 },
          quantityMilli,
        );
        break;
      case 'out':
        remove(record, holding, quantityMilli, observer);
        break;
      case 'move':
        move(record, holding, this.destination(record), observer);
        break;
      case 'set':
        count(record, holding, observer);
        break;
      case 'none': {
        const weight = liveWeightOf(record);
        if (weight) weigh(record, holding, weight, observer);
      }
    }
    noteStay(holding.stays, holding.quantityMilli > 0, record.date);
  }

  private treat(treatment: StockRecord, observer?: LedgerObserver): void {
    // Each stock type can be replayed alone, so what one holds must not decide for another.
    const groupIsLost = treatment.stockTypeId !== ALL_LIVESTOCK && this.meantBy(treatment) === 0;
    for (const holding of this.placesOf(treatment)) {
      if (holding.quantityMilli <= 0) continue;
      if (holding.tagged) this.follow(holding, treatment, observer);
      treat(upToDate(holding, treatment.date), treatment, groupIsLost);
      const meantMilli = meantAt(holding, treatment);
      if (meantMilli > 0) observer?.treated?.(treatment, holding, meantMilli);
    }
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

function upToDate(holding: Holding, day: Day): Holding {
  if (holding.withholding?.holdsOn(day) === false) endWithholding(holding);
  return holding;
}
