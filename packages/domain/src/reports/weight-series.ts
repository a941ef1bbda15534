import { combineWeights, type Weight } from '../ledger/weight';
import { type Day, fromDayNumber } from '../values/day';
import { multiplyDivide, ONE_MILLI } from '../values/decimal';
import { FractionSum } from '../values/fraction-sum';

/** One date's live weights, at their head-weighted mean. */
export interface WeightOnDay {
  day: Day;
  head: number;
  /** In the farm's unit, to 1 decimal. */
  weight: number;
}

/** Gains are in the farm's unit per day, to 3 decimals, and absent without enough weighings. */
export interface WeightGain {
  gainPerDay?: number;
  averageChangePerDay?: number;
  /** There is only a change in average, and it compares different animals or rests on a draft alone. */
  noneWeighedTwice: boolean;
  weights: WeightOnDay[];
}

/** Σ head × (new − previous), and Σ head × days. Head is in thousandths in both. */
export class GainSums {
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

/** What a weight was of: animals that the book follows, a draft of them, or none that it has. */
export type WeightOf = 'stock' | 'draft' | 'unknown';

/** The weights of one stock type or one mob. */
export class WeightSeries {
  readonly sums = new GainSums();
  private readonly days: { weight: Weight; of: Set<WeightOf> }[] = [];

  /** They must come in date order. */
  add(weight: Weight, of: WeightOf): void {
    const last = this.days[this.days.length - 1];
    if (last?.weight.dayNumber !== weight.dayNumber) this.days.push({ weight, of: new Set([of]) });
    else {
      last.weight = combineWeights(last.weight, weight);
      last.of.add(of);
    }
  }

  figures(): WeightGain {
    const { gainMilli, headDays } = this.sums;
    const [first, last] = [this.days[0], this.days[Math.max(1, this.days.length - 1)]];
    const ends = first && last ? [first.of, last.of] : undefined;
    // Had any animal been weighed at both ends, it would have a gain of its own.
    const unlike =
      ends &&
      (ends.every((of) => !of.has('unknown')) ||
        ends.some((of) => of.size === 1 && of.has('draft')));
    return {
      gainPerDay: headDays ? gainMilli.dividedBy(headDays) / ONE_MILLI : undefined,
      averageChangePerDay: first && last && changePerDay(first.weight, last.weight),
      noneWeighedTwice: !headDays && unlike === true,
      weights: this.days.map(({ weight: { dayNumber, totalMilli, head } }) => ({
        day: fromDayNumber(dayNumber),
        head,
        weight: multiplyDivide(totalMilli, 10, head * ONE_MILLI) / 10,
      })),
    };
  }
}

function changePerDay(first: Weight, last: Weight): number {
  const sums = new GainSums();
  sums.addGain(1, first, last);
  return sums.gainMilli.dividedBy(sums.headDays) / ONE_MILLI;
}
