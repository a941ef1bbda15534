import type { Farm } from '../model/farm';
import { type Day, laterDay } from '../values/day';
import type { Format } from '../values/format';

/** The last day that is locked. An earlier record would change a closed year too, so all are. */
export function closedThrough({ closedYears }: Pick<Farm, 'closedYears'>): Day | undefined {
  return closedYears?.length ? closedYears.map(({ to }) => to).reduce(laterDay) : undefined;
}

/** Why nothing dated that day can be saved. Undefined while it is open. */
export function whyClosed(day: Day | undefined, farm: Farm, format: Format): string | undefined {
  const last = closedThrough(farm);
  return day && last && day <= last
    ? `The book is closed up to ${format.day(last)}. To change it, reopen that year under Year end.`
    : undefined;
}
