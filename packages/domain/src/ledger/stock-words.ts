import type { Day } from '../values/day';
import { ONE_MILLI } from '../values/decimal';
import { describeAgo, type Format, plural } from '../values/format';
import type { AverageWeight } from './cohort-tally';
import type { StockFigures } from './stock-on-hand';
import type { WithheldStock } from './withheld-stock';

export const BELOW_ZERO = 'More went out than came in';

const MONTHS_TOLD_AS_YEARS = 36;

/** "7 months", "7–14 months", "2 to 8 years" */
export function describeAgeRange({
  youngest,
  oldest,
}: NonNullable<StockFigures['ageMonths']>): string {
  const years = (months: number): number => Math.floor(months / 12);
  if (oldest < MONTHS_TOLD_AS_YEARS) {
    return `${youngest === oldest ? oldest : `${youngest}–${oldest}`} ${plural(oldest, 'month')}`;
  }
  const from = youngest < 12 ? `${youngest} ${plural(youngest, 'month')}` : years(youngest);
  return `${from === years(oldest) ? '' : `${from} to `}${years(oldest)} years`;
}

/** "7 months old, and 40 of unknown age". Undefined when no age is known. */
export function describeAges({ ageMonths, ageBands }: StockFigures): string | undefined {
  if (!ageMonths) return undefined;
  const unknown = ageBands?.[ageBands.length - 1];
  return `${describeAgeRange(ageMonths)} old${unknown ? `, and ${unknown} of unknown age` : ''}`;
}

/** "weighed 3 days ago", saying so when that is true of only some of them. */
export function describeWeighing(
  average: AverageWeight,
  quantityMilli: number,
  day: Day,
  format: Format,
): string {
  const [latest, oldest] = [describeAgo(average.latestOn, day), describeAgo(average.oldestOn, day)];
  const when = latest === oldest ? latest : `${latest.replace(' ago', '')} to ${oldest}`;
  const some = average.head * ONE_MILLI < quantityMilli;
  return `${some ? `${format.count(average.head)} ` : ''}weighed ${when}`;
}

export function withheldLabels(
  { withheld, notForExport, milkWithheld }: StockFigures,
  format: Format,
  atMost = false,
): string[] {
  const label = (stock: WithheldStock | undefined, words: string): string[] =>
    stock
      ? [
          `${atMost ? 'Up to ' : ''}${format.count(stock.head)} ${words} · clear on ${format.day(stock.products[0].clearOn)}`,
        ]
      : [];
  return [
    ...label(withheld, 'withheld'),
    ...label(notForExport, 'not for export'),
    ...label(milkWithheld, 'with milk withheld'),
  ];
}
