import type { StockRecord } from '../model/record';
import { ALL_LIVESTOCK } from '../model/stock-type';
import { KINDS } from '../records/kinds';
import type { Day } from '../values/day';
import { sumOf } from '../values/decimal';
import { type Cohort, groupMeant, mobKey, newCohort } from './cohort';
import { draw, type WithheldFrom, withheldFrom } from './draw';
import { compareEntries, destinationOf, type Place } from './entry';
import { carriedBy, emptyHolding, endWithholding, type Holding, receive, treat } from './holding';
import { noteStay } from './stays';
import { combineWeights, liveWeightOf, type Weight } from './weight';
import { NONE_WITHHELD, sharedByAll, type Withheld } from './withheld';

/** Lets a report see what each record does. Cohorts are shown with their previous weights. */
export interface LedgerObserver {
  /** `joined`: the weighing before, with which this one counts as one. `weight` is then their mean. */
  weighed?(record: StockRecord, holding: Holding, weight: Weight, joined?: Weight): void;
  /** `holding` is what was left behind. `withheld` is the most of those drawn that could be. */
  drawn?(record: StockRecord, holding: Holding, drawn: readonly Cohort[], withheld: Withheld): void;
  /** Above zero is found, and below is missing. */
  counted?(record: StockRecord, differenceMilli: number): void;
  /** Once for each holding where the treatment found any of the animals that it means. */
  treated?(treatment: StockRecord, holding: Holding, meantMilli: number): void;
  applied?(record: StockRecord): void;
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
  static replay(records: readonly StockRecord[], observer?: LedgerObserver): Ledger {
    const ledger = new Ledger();
    for (const record of [...records].sort(compareEntries)) ledger.apply(record, observer);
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
    const leavingMilli =
      kind === 'count' ? Math.max(0, this.meantBy(record) - quantityMilli) : quantityMilli;
    return withheldFrom(this.holding(record), record, leavingMilli);
  }

  /** Records must come in order. It never refuses one: a shortfall is a fact to be shown. */
  apply(record: StockRecord, observer?: LedgerObserver): void {
    if (record.kind === 'treatment') this.treat(record, observer);
    else this.applyAt(upToDate(this.holding(record), record.date), record, observer);
    observer?.applied?.(record);
  }

  private applyAt(holding: Holding, record: StockRecord, observer?: LedgerObserver): void {
    const { quantityMilli } = record;
    const weight = liveWeightOf(record);
    switch (KINDS[record.kind].effect) {
      case 'in':
        // A birth may be of losses alone.
        if (quantityMilli === 0) break;
        receive(
          holding,
          { cohorts: [newCohort(record, quantityMilli, weight)], guessedMilli: 0 },
          quantityMilli,
        );
        break;
      case 'out':
        remove(record, holding, quantityMilli, observer);
        break;
      case 'move':
        this.move(record, holding, weight, observer);
        break;
      case 'set':
        count(record, holding, observer);
        break;
      case 'none':
        if (weight) weigh(record, holding, weight, observer);
    }
    noteStay(holding.stays, holding.quantityMilli > 0, record.date);
  }

  private move(
    record: StockRecord,
    from: Holding,
    weight?: Weight,
    observer?: LedgerObserver,
  ): void {
    const { quantityMilli, toMob, date } = record;
    const to = upToDate(this.holding(destinationOf(record)), date);
    const moved = draw(from, record, quantityMilli, to);
    const { cohorts, withheld = NONE_WITHHELD } = moved;
    observer?.drawn?.(record, from, cohorts, withheld);
    if (from.quantityMilli < 0) {
      cohorts.push(newCohort(record, quantityMilli - sumOf(cohorts, (part) => part.quantityMilli)));
    }
    if (weight) for (const part of cohorts) part.weight = weight;
    if (toMob === undefined) receive(to, moved, quantityMilli, moved.carried);
    else {
      const named = { mob: toMob, group: mobKey(toMob) };
      for (const part of cohorts) Object.assign(part, named);
      receive(to, { cohorts, guessedMilli: 0 }, quantityMilli, carriedBy(named.group, withheld));
    }
    noteStay(to.stays, to.quantityMilli > 0, date);
  }

  private treat(treatment: StockRecord, observer?: LedgerObserver): void {
    // Each stock type can be replayed alone, so what one holds must not decide for another.
    const groupIsLost = treatment.stockTypeId !== ALL_LIVESTOCK && this.meantBy(treatment) === 0;
    for (const holding of this.placesOf(treatment)) {
      if (holding.quantityMilli <= 0) continue;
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

function meantAt(holding: Holding, record: StockRecord): number {
  const group = groupMeant(record);
  return group === undefined ? holding.quantityMilli : holding.cohorts.sizeOf(group);
}

function remove(
  record: StockRecord,
  holding: Holding,
  quantityMilli: number,
  observer?: LedgerObserver,
): void {
  const { cohorts, withheld = NONE_WITHHELD } = draw(holding, record, quantityMilli);
  observer?.drawn?.(record, holding, cohorts, withheld);
}

function count(record: StockRecord, holding: Holding, observer?: LedgerObserver): void {
  const foundMilli = record.quantityMilli - meantAt(holding, record);
  observer?.counted?.(record, foundMilli);
  if (foundMilli < 0) remove(record, holding, -foundMilli, observer);
  if (foundMilli <= 0) return;
  const { cohorts, withholding } = holding;
  const like = cohorts.oldest(groupMeant(record)) ?? newCohort(record, 0);
  const found = {
    ...like,
    quantityMilli: foundMilli,
    arrivedMilli: like.arrivedMilli + foundMilli,
  };
  const withheld =
    withholding && sharedByAll(withholding.of(like.group), cohorts.sizeOf(like.group), foundMilli);
  receive(
    holding,
    { cohorts: [found], guessedMilli: 0 },
    foundMilli,
    withheld && carriedBy(like.group, withheld),
  );
}

function weigh(
  record: StockRecord,
  holding: Holding,
  own: Weight,
  observer?: LedgerObserver,
): void {
  const group = groupMeant(record);
  const sameDay = holding.openWeighings.filter(({ weight }) => weight.dayNumber === own.dayNumber);
  const joined = sameDay.find((open) => open.group === group)?.weight;
  const weight = joined ? combineWeights(joined, own) : own;
  observer?.weighed?.(record, holding, weight, joined);
  if (holding.cohorts.sizeOf(group) === 0) return;
  holding.cohorts.weigh(weight, group);
  const ofOthers = sameDay.filter((open) => open.group && group && open.group !== group);
  holding.openWeighings = [...ofOthers, { group, weight }];
}
