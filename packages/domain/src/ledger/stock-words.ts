import type { Day } from '../values/day';
import { ONE_MILLI } from '../values/decimal';
import { describeAgo, type Format, plural } from '../values/format';
import type { AverageWeight, StockFigures } from './stock-on-hand';
import type { WithheldStock } from './withheld-stock';

export const BELOW_ZERO = 'More went out than came in';

export function describeAges({ ageMonths }: StockFigures): string | undefined {
  if (!ageMonths) return undefined;
  const { youngest, oldest } = ageMonths;
  return `${youngest === oldest ? oldest : `${youngest}–${oldest}`} ${plural(oldest, 'month')} old`;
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

export function withheldLabel({ head, products }: WithheldStock, format: Format): string {
  return `${format.count(head)} withheld · clear on ${format.day(products[0].clearOn)}`;
}
