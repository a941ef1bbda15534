import { compareNames, type Setup } from '../model/setup';
import { isLivestock, isOwnLivestock } from '../model/stock-type';
import { type Day, fromDayNumber, toDayNumber } from '../values/day';
import { ONE_MILLI, sumOf } from '../values/decimal';
import { FractionSum } from '../values/fraction-sum';
import { groupBy } from '../values/group-by';
import { AGE_BANDS, ageBandFinder, ageInMonths } from './age';
import type { Cohort, GroupKey } from './cohort';
import type { Holding } from './holding';
import { atMost, lesser, plus, type Withheld } from './withheld';
import { type WithheldStock, withheldOn, withheldParts } from './withheld-stock';

export interface AverageWeight {
  /** In the farm's unit, to 1 decimal, over the head whose weight is known. */
  weight: number;
  head: number;
  oldestOn: Day;
  latestOn: Day;
}

/** Everything but the quantity is for livestock alone. */
export interface StockFigures {
  quantityMilli: number;
  /** Head in each of AGE_BANDS. */
  ageBands?: number[];
  ageMonths?: { youngest: number; oldest: number };
  averageWeight?: AverageWeight;
  withheld?: WithheldStock;
  /** Inside the export slaughter interval. */
  notForExport?: WithheldStock;
  milkWithheld?: WithheldStock;
}

export interface StockAtLocation extends StockFigures {
  locationId?: string;
  /** In name order. Absent when none is named. */
  mobs?: (StockFigures & { mob: string })[];
  /** Those beside the mobs that are in none. */
  unnamed?: StockFigures;
}

export interface StockOfType extends StockFigures {
  stockTypeId: string;
  locations: StockAtLocation[];
}

export interface StockOnHand {
  day: Day;
  /** The farm's own livestock only. */
  head: number;
  /** Livestock first, then other stock, each in name order. Zero balances are left out. */
  stockTypes: StockOfType[];
}

/** Adds up cohorts for one location, and then locations for one stock type. */
class Tally {
  readonly bandsMilli = AGE_BANDS.map(() => 0);
  readonly weights = new FractionSum();
  weighedMilli = 0;
  firstBorn = Infinity;
  lastBorn = -Infinity;
  firstWeighed = Infinity;
  lastWeighed = -Infinity;

  addCohort({ quantityMilli, ageKnown, bornOn, weight }: Cohort, band: number): void {
    this.bandsMilli[band] = (this.bandsMilli[band] ?? 0) + quantityMilli;
    if (ageKnown && bornOn < this.firstBorn) this.firstBorn = bornOn;
    if (ageKnown && bornOn > this.lastBorn) this.lastBorn = bornOn;
    if (!weight) return;
    this.weights.add(quantityMilli, weight.totalMilli, weight.head);
    this.weighedMilli += quantityMilli;
    if (weight.dayNumber < this.firstWeighed) this.firstWeighed = weight.dayNumber;
    if (weight.dayNumber > this.lastWeighed) this.lastWeighed = weight.dayNumber;
  }

  addTally(other: Tally): void {
    other.bandsMilli.forEach((milli, band) => {
      this.bandsMilli[band] = (this.bandsMilli[band] ?? 0) + milli;
    });
    this.weights.addSum(other.weights);
    this.weighedMilli += other.weighedMilli;
    this.firstBorn = Math.min(this.firstBorn, other.firstBorn);
    this.lastBorn = Math.max(this.lastBorn, other.lastBorn);
    this.firstWeighed = Math.min(this.firstWeighed, other.firstWeighed);
    this.lastWeighed = Math.max(this.lastWeighed, other.lastWeighed);
  }

  figures(viewedOn: number): Pick<StockFigures, 'ageBands' | 'ageMonths' | 'averageWeight'> {
    return {
      ageBands: this.bandsMilli.map((milli) => milli / ONE_MILLI),
      ageMonths: Number.isFinite(this.firstBorn)
        ? {
            youngest: ageInMonths(this.lastBorn, viewedOn),
            oldest: ageInMonths(this.firstBorn, viewedOn),
          }
        : undefined,
      averageWeight: this.weighedMilli
        ? {
            weight: this.weights.dividedBy((this.weighedMilli * ONE_MILLI) / 10) / 10,
            head: this.weighedMilli / ONE_MILLI,
            oldestOn: fromDayNumber(this.firstWeighed),
            latestOn: fromDayNumber(this.lastWeighed),
          }
        : undefined,
    };
  }
}

function withheldFigures(parts: readonly Withheld[], day: Day): Partial<StockFigures> {
  if (parts.length === 0) return {};
  return {
    withheld: withheldOn(parts, day),
    notForExport: withheldOn(parts, day, 'esi'),
    milkWithheld: withheldOn(parts, day, 'milk'),
  };
}

/** Gives the figures of any one mob or unnamed group on `day`. */
export function groupFigures(day: Day): (holding: Holding, group: GroupKey) => StockFigures {
  const bandOf = ageBandFinder(day);
  return ({ cohorts, withholding }, group) => {
    const tally = new Tally();
    for (const cohort of cohorts.list(group)) tally.addCohort(cohort, bandOf(cohort));
    const quantityMilli = cohorts.sizeOf(group);
    const withheld = withholding ? [atMost(withholding.among(group), quantityMilli)] : [];
    return { quantityMilli, ...tally.figures(toDayNumber(day)), ...withheldFigures(withheld, day) };
  };
}

function unnamedFigures(
  { cohorts, withholding }: Holding,
  day: Day,
  bandOf: (cohort: Cohort) => number,
): StockFigures | undefined {
  const unnamed = cohorts.list().filter(({ mob }) => mob === undefined);
  if (unnamed.length === 0) return undefined;
  const tally = new Tally();
  for (const cohort of unnamed) tally.addCohort(cohort, bandOf(cohort));
  const groups = [...new Set(unnamed.map(({ group }) => group))];
  const each =
    withholding && groups.map((group) => atMost(withholding.among(group), cohorts.sizeOf(group)));
  return {
    quantityMilli: sumOf(unnamed, (cohort) => cohort.quantityMilli),
    ...tally.figures(toDayNumber(day)),
    ...withheldFigures(each ? [lesser(each.reduce(plus), withholding.all)] : [], day),
  };
}

/** Summarises the holdings of a ledger that stands at the end of `day`. */
export function stockOnHand(holdings: readonly Holding[], day: Day, setup: Setup): StockOnHand {
  const bandOf = ageBandFinder(day);
  const viewedOn = toDayNumber(day);
  const figuresOf = groupFigures(day);
  const alive = ({ stockTypeId }: { stockTypeId: string }): boolean =>
    isLivestock(setup.stockType(stockTypeId));

  const stockOfType = (stockTypeId: string, held: Holding[]): StockOfType => {
    const figures = (tally: Tally, within: Holding[]): StockFigures => ({
      quantityMilli: sumOf(within, (holding) => holding.quantityMilli),
      ...(alive({ stockTypeId }) && {
        ...tally.figures(viewedOn),
        ...withheldFigures(within.flatMap(withheldParts), day),
      }),
    });
    const total = new Tally();
    const locations = held.map((holding) => {
      const tally = new Tally();
      for (const cohort of holding.cohorts.list()) tally.addCohort(cohort, bandOf(cohort));
      total.addTally(tally);
      const mobs = holding.cohorts
        .named()
        .map(({ mob, group }) => ({ mob, ...figuresOf(holding, group) }));
      const here = { locationId: holding.locationId, ...figures(tally, [holding]) };
      return mobs.length > 0
        ? { ...here, mobs, unnamed: unnamedFigures(holding, day, bandOf) }
        : here;
    });
    locations.sort((a, b) =>
      compareNames(setup.locationName(a.locationId), setup.locationName(b.locationId)),
    );
    return { stockTypeId, ...figures(total, held), locations };
  };

  const stockTypes = [...groupBy(holdings, (holding) => holding.stockTypeId)]
    .map(([stockTypeId, held]) => stockOfType(stockTypeId, held))
    .sort(
      (a, b) =>
        Number(alive(b)) - Number(alive(a)) ||
        compareNames(setup.stockTypeName(a.stockTypeId), setup.stockTypeName(b.stockTypeId)),
    );
  const own = stockTypes.filter(({ stockTypeId }) => isOwnLivestock(setup.stockType(stockTypeId)));
  const head = sumOf(own, (stock) => stock.quantityMilli) / ONE_MILLI;
  return { day, head, stockTypes };
}
