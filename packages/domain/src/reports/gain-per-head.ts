import { type Cohort, type GroupKey, groupMeant, mobKey } from '../ledger/cohort';
import type { Holding } from '../ledger/holding';
import type { LedgerObserver, Reweighed } from '../ledger/observer';
import { forEachRecord, type LedgerSource } from '../ledger/source';
import { liveWeightOf, type Weight } from '../ledger/weight';
import type { StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import { KINDS, takesStock } from '../records/kinds';
import type { DayRange } from '../values/day';
import { multiplyDivide, ONE_MILLI, sumOf } from '../values/decimal';
import { groupBy } from '../values/group-by';
import { MapOf } from '../values/map-of';
import { GainSums, type WeightOf, WeightSeries } from './weight-series';

/** One stock type's weights, and those of each of its mobs. */
class TypeWeights extends WeightSeries {
  readonly mobs = new Map<GroupKey, { mob: string; series: WeightSeries }>();

  ofMob(mob: string, group = mobKey(mob)): WeightSeries {
    let named = this.mobs.get(group);
    if (!named) this.mobs.set(group, (named = { mob, series: new WeightSeries() }));
    return named.series;
  }
}

/**
 * Which of the range's records a gain depends on. Withholding is much of a replay's work, and
 * matters only to tagged animals, which share a mean weight with those treated alike.
 */
export async function bearingOnGain(
  source: LedgerSource,
  range: DayRange,
  setup: Setup,
): Promise<(record: StockRecord) => boolean> {
  let lastListedOn = '';
  await forEachRecord(source, range, ({ date }) => void (lastListedOn = date), 'listings');
  return ({ kind, date, stockTypeId }) =>
    kind === 'treatment' ? date <= lastListedOn : isLivestock(setup.stockType(stockTypeId));
}

/** The gains of drafts from all of a place or from one group, and how many weights came before the first. */
interface HeldBack {
  since: number;
  sums: MapOf<WeightSeries, GainSums>;
}

/** Watches a ledger, and compares each cohort with its own previous weight. */
export class GainPerHead implements LedgerObserver {
  readonly byStockType = new MapOf<string, TypeWeights>(() => new TypeWeights());
  /** Drafts are usually the heaviest, so they wait for the stock that they left behind. */
  private readonly heldBack = new MapOf<Holding, Map<GroupKey | undefined, HeldBack>>(
    () => new Map(),
  );
  /** The head that each weighing compared, since another on the same day may yet change its mean. */
  private readonly compared = new Map<Weight, Map<WeightSeries, number>>();
  private readonly turns = new Map<Weight | undefined, number>();
  private actedOn: { holding: Holding; drawn: readonly Cohort[] } | undefined;

  /** Weights from before `firstDayNumber` are not compared with. */
  constructor(private readonly firstDayNumber: number) {}

  weighed(record: StockRecord, holding: Holding, weight: Weight, joined?: Weight): void {
    const cohorts = holding.cohorts.list(groupMeant(record));
    if (!record.animals) this.note(record, cohorts, cohorts.length > 0 ? 'stock' : 'unknown');
    const heads = joined && this.compared.get(joined);
    if (joined) heads?.forEach((milli, { sums }) => sums.addGain(milli, joined, weight));
    this.compared.set(weight, heads ?? this.compare(record, cohorts, weight, ({ sums }) => sums));
    this.turns.set(weight, this.turns.size);
    this.actedOn = { holding, drawn: [] };
  }

  drawn(record: StockRecord, holding: Holding, drawn: readonly Cohort[]): void {
    this.actedOn = { holding, drawn };
    const weight = liveWeightOf(record);
    if (!weight || record.animals) return;
    this.note(record, drawn, holding.cohorts.sizeOf(groupMeant(record)) > 0 ? 'draft' : 'stock');
    this.compare(record, drawn, weight, this.holdBack(record, holding));
  }

  weighedByTag(record: StockRecord, holding: Holding, parts: readonly Reweighed[]): void {
    const cohorts = parts.map(({ cohort }) => cohort);
    const isTaken = takesStock(record.kind);
    const isDraft = isTaken && holding.cohorts.sizeOf(groupMeant(record)) > 0;
    this.note(record, cohorts, isDraft ? 'draft' : 'stock');
    for (const { cohort, weight, kept, own } of parts) {
      const sumsFor = isTaken && !own ? this.holdBack(record, holding) : undefined;
      this.compare(record, [cohort], weight, sumsFor ?? (({ sums }) => sums));
      if (!isTaken || record.toMob) this.turns.set(kept, this.turns.size);
    }
    this.actedOn = { holding, drawn: [] };
  }

  applied(record: StockRecord): void {
    if (record.kind === 'treatment') return;
    const ofType = this.byStockType.at(record.stockTypeId);
    const becomes = record.toStockTypeId ? this.byStockType.at(record.toStockTypeId) : ofType;
    const weight = liveWeightOf(record);
    if (weight && KINDS[record.kind].effect === 'in') {
      ofType.add(weight, 'stock');
      if (record.mob) ofType.ofMob(record.mob).add(weight, 'stock');
    }
    const renamed =
      record.toMob && mobKey(record.toMob) !== groupMeant(record) ? record.toMob : undefined;
    if (weight && renamed) becomes.ofMob(renamed).add(weight, 'stock');
    if (!this.actedOn) return;
    const { holding, drawn } = this.actedOn;
    // A part that is weighed and named where it stands is no longer among the unweighed rest.
    if (weight && renamed && drawn[0]) this.turns.set(drawn[0].weight, this.turns.size);
    this.release(holding);
    this.actedOn = undefined;
  }

  /** For the weight put on in all, where it does not matter that a draft is the heaviest. */
  countEveryDraft(): void {
    for (const waiting of this.heldBack.made.values()) {
      waiting.forEach(({ sums }) => sums.made.forEach((held, series) => series.sums.addSums(held)));
      waiting.clear();
    }
  }

  /** Adds a record's own weight to its type's, and each mob's share of it to that mob's. */
  private note(record: StockRecord, cohorts: readonly Cohort[], of: WeightOf): void {
    const weight = liveWeightOf(record);
    if (!weight) return;
    const ofType = this.byStockType.at(record.stockTypeId);
    ofType.add(weight, of);
    const named = cohorts.filter((each) => each.mob);
    if (named.length === 0) return;
    for (const [mob, parts] of groupBy(named, (each) => each.mob ?? '')) {
      const head = Math.min(
        weight.head,
        Math.ceil(sumOf(parts, (part) => part.quantityMilli) / ONE_MILLI),
      );
      ofType
        .ofMob(mob, parts[0]?.group)
        .add(
          { ...weight, head, totalMilli: multiplyDivide(weight.totalMilli, head, weight.head) },
          of,
        );
    }
  }

  /** Gives the head that had a weight to compare with, for the type and for each mob. */
  private compare(
    record: StockRecord,
    cohorts: readonly Cohort[],
    weight: Weight,
    sumsFor: (series: WeightSeries) => GainSums,
  ): Map<WeightSeries, number> {
    const ofType = this.byStockType.at(record.stockTypeId);
    const heads = new Map<WeightSeries, number>();
    const add = (series: WeightSeries, milli: number, previous: Weight): void => {
      sumsFor(series).addGain(milli, previous, weight);
      heads.set(series, (heads.get(series) ?? 0) + milli);
    };
    // Neighbours were usually last weighed together, and so are compared as one.
    let runMilli = 0;
    cohorts.forEach(({ quantityMilli, weight: previous, mob, group }, at) => {
      if (!previous || previous.dayNumber < this.firstDayNumber) return;
      if (mob) add(ofType.ofMob(mob, group), quantityMilli, previous);
      runMilli += quantityMilli;
      if (cohorts[at + 1]?.weight === previous) return;
      add(ofType, runMilli, previous);
      runMilli = 0;
    });
    return heads;
  }

  private holdBack(record: StockRecord, holding: Holding): (series: WeightSeries) => GainSums {
    const group = groupMeant(record);
    const waiting = this.heldBack.at(holding);
    const held = waiting.get(group) ?? {
      since: this.turns.size,
      sums: new MapOf(() => new GainSums()),
    };
    waiting.set(group, held);
    return (series) => held.sums.at(series);
  }

  private release(holding: Holding): void {
    const waiting = this.heldBack.made.get(holding);
    waiting?.forEach(({ since, sums }, group) => {
      const weighedSince = (cohort?: Cohort): boolean =>
        !cohort || (this.turns.get(cohort.weight) ?? -1) >= since;
      if (
        !weighedSince(holding.cohorts.oldest(group)) ||
        !holding.cohorts.list(group).every(weighedSince)
      )
        return;
      sums.made.forEach((held, series) => series.sums.addSums(held));
      waiting.delete(group);
    });
  }
}
