import { compareNames, type Setup } from '../model/setup';
import { isLivestock, isOwnLivestock } from '../model/stock-type';
import type { Day } from '../values/day';
import { ONE_MILLI, sumOfQuantities } from '../values/decimal';
import { groupBy } from '../values/group-by';
import type { Cohort, GroupKey } from './cohort';
import { type AgesAndWeight, CohortTally, type DayViewed, viewDay } from './cohort-tally';
import type { Holding } from './holding';
import { atMost, lesser, plus, type Withheld } from './withheld';
import { type WithheldStock, withheldOn, withheldParts } from './withheld-stock';

/** Everything but the quantity is for livestock alone. */
export interface StockFigures extends AgesAndWeight {
  quantityMilli: number;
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

function figuresOf(
  quantityMilli: number,
  tally: CohortTally,
  parts: readonly Withheld[],
  day: Day,
): StockFigures {
  const { ageBands, ageMonths, averageWeight } = tally.figures();
  const figures: StockFigures = { quantityMilli, ageBands, ageMonths, averageWeight };
  if (parts.length === 0) return figures;
  figures.withheld = withheldOn(parts, day);
  figures.notForExport = withheldOn(parts, day, 'esi');
  figures.milkWithheld = withheldOn(parts, day, 'milk');
  return figures;
}

/** What could be withheld among some of a holding's groups, as `withheldParts` gives it. */
function withheldAmong({ cohorts, withholding }: Holding, some: readonly Cohort[]): Withheld[] {
  if (!withholding) return [];
  const groups = [...new Set(some.map(({ group }) => group))];
  const each = groups.map((group) => atMost(withholding.among(group), cohorts.sizeOf(group)));
  return [lesser(each.reduce(plus), withholding.all)];
}

/** The figures of some whole groups, which are added to `total`. */
function figuresAmong(
  holding: Holding,
  some: readonly Cohort[],
  viewed: DayViewed,
  total?: CohortTally,
): StockFigures {
  const tally = new CohortTally(viewed, some);
  total?.add(tally);
  return figuresOf(sumOfQuantities(some), tally, withheldAmong(holding, some), viewed.day);
}

/** Gives the figures of any one mob or unnamed group that is on hand on `day`. */
export function groupFigures(day: Day): (holding: Holding, group: GroupKey) => StockFigures {
  const viewed = viewDay(day);
  return (holding, group) => figuresAmong(holding, holding.cohorts.list(group), viewed);
}

function livestockAt(holding: Holding, viewed: DayViewed, total: CohortTally): StockAtLocation {
  const { locationId, quantityMilli, cohorts } = holding;
  const named = cohorts.named();
  const tally = new CohortTally(viewed, named.length > 0 ? [] : cohorts.list());
  const mobs = named.map(({ mob, group }) => ({
    mob,
    ...figuresAmong(holding, cohorts.list(group), viewed, tally),
  }));
  const rest = named.length > 0 ? cohorts.list().filter(({ mob }) => mob === undefined) : [];
  const unnamed = rest.length > 0 ? figuresAmong(holding, rest, viewed, tally) : undefined;
  total.add(tally);
  const figures = figuresOf(quantityMilli, tally, withheldParts(holding), viewed.day);
  return named.length > 0 ? { locationId, ...figures, mobs, unnamed } : { locationId, ...figures };
}

/** Summarises the holdings of a ledger that stands at the end of `day`. */
export function stockOnHand(holdings: readonly Holding[], day: Day, setup: Setup): StockOnHand {
  const viewed = viewDay(day);
  const alive = ({ stockTypeId }: { stockTypeId: string }): boolean =>
    isLivestock(setup.stockType(stockTypeId));

  const stockOfType = (stockTypeId: string, held: Holding[]): StockOfType => {
    held.sort((a, b) =>
      compareNames(setup.locationName(a.locationId), setup.locationName(b.locationId)),
    );
    const totalMilli = sumOfQuantities(held);
    if (!alive({ stockTypeId })) {
      const locations = held.map(({ locationId, quantityMilli }) => ({
        locationId,
        quantityMilli,
      }));
      return { stockTypeId, quantityMilli: totalMilli, locations };
    }
    const total = new CohortTally(viewed);
    const locations = held.map((holding) => livestockAt(holding, viewed, total));
    const figures = figuresOf(totalMilli, total, held.flatMap(withheldParts), day);
    return { stockTypeId, ...figures, locations };
  };

  const stockTypes = [...groupBy(holdings, (holding) => holding.stockTypeId)]
    .map(([stockTypeId, held]) => stockOfType(stockTypeId, held))
    .sort(
      (a, b) =>
        Number(alive(b)) - Number(alive(a)) ||
        compareNames(setup.stockTypeName(a.stockTypeId), setup.stockTypeName(b.stockTypeId)),
    );
  const own = stockTypes.filter(({ stockTypeId }) => isOwnLivestock(setup.stockType(stockTypeId)));
  const head = sumOfQuantities(own) / ONE_MILLI;
  return { day, head, stockTypes };
}
