import { type FarmYear, presetRange } from '../reports/ranges';
import { addDays, addMonths, type Day, type DayRange } from '../values/day';

export function financialYearOf(day: Day, farm: FarmYear): DayRange {
  const { from } = presetRange('thisYear', day, farm);
  return { from, to: addDays(addMonths(from, 12), -1) };
}

/** Each year that the range touches, whole, and the oldest first. */
export function financialYearsOf({ from, to }: DayRange, farm: FarmYear): DayRange[] {
  const years: DayRange[] = [];
  for (
    let year = financialYearOf(from, farm);
    year.from <= to;
    year = financialYearOf(addDays(year.to, 1), farm)
  ) {
    years.push(year);
  }
  return years;
}

/** "2025–26", or "2025" for a year that starts in January. */
export function yearName({ from, to }: DayRange): string {
  const first = from.slice(0, 4);
  return to.startsWith(first) ? first : `${first}–${to.slice(2, 4)}`;
}
