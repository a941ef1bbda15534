import { type Day, fromDayNumber, toDayNumber } from '../values/day';
import { ONE_MILLI } from '../values/decimal';
import { FractionSum } from '../values/fraction-sum';
import { MapOf } from '../values/map-of';
import { AGE_BANDS, ageBandFinder, ageInMonths } from './age';
import type { Cohort } from './cohort';

export interface AverageWeight {
  /** In the farm's unit, to 1 decimal, over the head whose weight is known. */
  weight: number;
  head: number;
  oldestOn: Day;
  latestOn: Day;
}

export interface AgesAndWeight {
  /** Head in each of AGE_BANDS. */
  ageBands?: number[];
  ageMonths?: { youngest: number; oldest: number };
  averageWeight?: AverageWeight;
}

/** What the tallies of one day share, so that each date is worked out once. */
export interface DayViewed {
  day: Day;
  bandOf: (cohort: Cohort) => number;
  monthsOld: MapOf<number, number>;
  days: MapOf<number, Day>;
}

export function viewDay(day: Day): DayViewed {
  const viewedOn = toDayNumber(day);
  return {
    day,
    bandOf: ageBandFinder(day),
    monthsOld: new MapOf((bornOn) => ageInMonths(bornOn, viewedOn)),
    days: new MapOf(fromDayNumber),
  };
}

/** Adds up cohorts for one group, groups for one location, and locations for one stock type. */
export class CohortTally {
  private readonly bandsMilli = AGE_BANDS.map(() => 0);
  private readonly weights = new FractionSum();
  private weighedMilli = 0;
  private firstBorn = Infinity;
  private lastBorn = -Infinity;
  private firstWeighed = Infinity;
  private lastWeighed = -Infinity;

  constructor(
    private readonly viewed: DayViewed,
    cohorts: readonly Cohort[] = [],
  ) {
    const { bandsMilli } = this;
    const { bandOf } = viewed;
    // Neighbours were usually last weighed together, and so are added as one.
    let runMilli = 0;
    for (let at = 0; at < cohorts.length; at++) {
      const cohort = cohorts[at] as Cohort;
      const { quantityMilli, ageKnown, bornOn, weight } = cohort;
      (bandsMilli[bandOf(cohort)] as number) += quantityMilli;
      if (ageKnown && bornOn < this.firstBorn) this.firstBorn = bornOn;
      if (ageKnown && bornOn > this.lastBorn) this.lastBorn = bornOn;
      if (!weight) continue;
      runMilli += quantityMilli;
      if (cohorts[at + 1]?.weight === weight) continue;
      this.weights.add(runMilli, weight.totalMilli, weight.head);
      this.weighedMilli += runMilli;
      runMilli = 0;
      if (weight.dayNumber < this.firstWeighed) this.firstWeighed = weight.dayNumber;
      if (weight.dayNumber > this.lastWeighed) this.lastWeighed = weight.dayNumber;
    }
  }

  add(other: CohortTally): void {
    other.bandsMilli.forEach((milli, band) => ((this.bandsMilli[band] as number) += milli));
    this.weights.addSum(other.weights);
    this.weighedMilli += other.weighedMilli;
    this.firstBorn = Math.min(this.firstBorn, other.firstBorn);
    this.lastBorn = Math.max(this.lastBorn, other.lastBorn);
    this.firstWeighed = Math.min(this.firstWeighed, other.firstWeighed);
    this.lastWeighed = Math.max(this.lastWeighed, other.lastWeighed);
  }

  figures(): AgesAndWeight {
    const { monthsOld, days } = this.viewed;
    return {
      ageBands: this.bandsMilli.map((milli) => milli / ONE_MILLI),
      ageMonths: Number.isFinite(this.firstBorn)
        ? { youngest: monthsOld.at(this.lastBorn), oldest: monthsOld.at(this.firstBorn) }
        : undefined,
      averageWeight: this.weighedMilli
        ? {
            weight: this.weights.dividedBy((this.weighedMilli * ONE_MILLI) / 10) / 10,
            head: this.weighedMilli / ONE_MILLI,
            oldestOn: days.at(this.firstWeighed),
            latestOn: days.at(this.lastWeighed),
          }
        : undefined,
    };
  }
}
