import type { Cohort } from '../ledger/cohort';
import type { Holding } from '../ledger/holding';
import type { LedgerObserver } from '../ledger/ledger';
import { liveWeightOf, type Weight } from '../ledger/weight';
import type { StockRecord } from '../model/record';
import { ONE_MILLI } from '../values/decimal';
import { FractionSum } from '../values/fraction-sum';
import { MapOf } from '../values/map-of';

/** Σ head × (new − previous), and Σ head × days. Head is in thousandths in both. */
class GainSums {
  readonly gainMilli = new FractionSum();
  headDays = 0;

  addGain(headMilli: number, from: Weight, to: Weight): void {
    this.gainMilli.add(headMilli, to.totalMilli, to.head);
    this.gainMilli.add(-headMilli, from.totalMilli, from.head);
    this.headDays += headMilli * (to.dayNumber - from.dayNumber);
  }

  addSums(other: GainSums): void {
    this.gainMilli.addSum(other.gainMilli);
    this.headDays += other.headDays;
  }
}

/** Watches a ledger, and compares each cohort with its own previous weight. */
export class GainPerHead implements LedgerObserver {
  private readonly byStockType = new MapOf<string, GainSums>(() => new GainSums());
  /** Drafts are usually the heaviest, so they wait for the stock that they left behind. */
  private readonly heldBack = new MapOf<Holding, GainSums>(() => new GainSums());
  /** Each holding's latest weighing, whose mean another on the same day may yet change. */
  private readonly lastWeighing = new Map<Holding, { headMilli: number; weight: Weight }>();

  /** Weights from before `firstDayNumber` are not compared with. */
  constructor(private readonly firstDayNumber: number) {}

  weighed(record: StockRecord, holding: Holding, weight: Weight, joinsLast?: Weight): void {
    const sums = this.byStockType.at(record.stockTypeId);
    const joined = joinsLast ? this.lastWeighing.get(holding) : undefined;
    if (joined) sums.addGain(joined.headMilli, joined.weight, weight);
    const headMilli = joined?.headMilli ?? this.compare(holding.cohorts.list(), weight, sums);
    this.lastWeighing.set(holding, { headMilli, weight });
    this.release(holding);
  }

  drawn(record: StockRecord, holding: Holding, drawn: readonly Cohort[]): void {
    const weight = liveWeightOf(record);
    if (weight) this.compare(drawn, weight, this.heldBack.at(holding));
    if (holding.quantityMilli <= 0) this.release(holding);
  }

  /** In the farm's unit, to 3 decimals. */
  perDay(stockTypeId: string): number | undefined {
    const { gainMilli, headDays } = this.byStockType.at(stockTypeId);
    return headDays ? gainMilli.dividedBy(headDays) / ONE_MILLI : undefined;
  }

  /** Gives the head that had a weight to compare with. */
  private compare(cohorts: readonly Cohort[], weight: Weight, sums: GainSums): number {
    let headMilli = 0;
    for (const { quantityMilli, weight: previous } of cohorts) {
      if (!previous || previous.dayNumber < this.firstDayNumber) continue;
      sums.addGain(quantityMilli, previous, weight);
      headMilli += quantityMilli;
    }
    return headMilli;
  }

  private release(holding: Holding): void {
    const waiting = this.heldBack.made.get(holding);
    if (!waiting) return;
    this.byStockType.at(holding.stockTypeId).addSums(waiting);
    this.heldBack.made.delete(holding);
  }
}
