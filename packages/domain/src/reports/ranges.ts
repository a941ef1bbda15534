import type { Farm } from '../model/farm';
import { addDays, addMonths, type Day, type DayRange, startOfMonth } from '../values/day';
import { refuse } from '../values/refusal';

export const RANGE_PRESETS = {
  today: 'Today',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This financial year',
  lastYear: 'Last financial year',
  twelveMonths: 'Last 12 months',
} as const;

export type RangePreset = keyof typeof RANGE_PRESETS;

export const RANGE_PRESET_NAMES = Object.keys(RANGE_PRESETS) as RangePreset[];

/** For a farm that has not said when its year starts. */
export const USUAL_YEAR_START_MONTH = 7;

export type FarmYear = Pick<Farm, 'yearStartMonth'>;

function startOfFinancialYear(day: Day, farm: FarmYear): Day {
  const month = Number(day.slice(5, 7));
  const monthsIn = (month - (farm.yearStartMonth ?? USUAL_YEAR_START_MONTH) + 12) % 12;
  return addMonths(startOfMonth(day), -monthsIn);
}

function monthsBefore(start: Day, months: number): DayRange {
  return { from: addMonths(start, -months), to: addDays(start, -1) };
}

/** A period that is still running ends today, so that ages are never given for a day to come. */
export function presetRange(preset: RangePreset, today: Day, farm: FarmYear): DayRange {
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'thisMonth':
      return { from: startOfMonth(today), to: today };
    case 'lastMonth':
      return monthsBefore(startOfMonth(today), 1);
    case 'thisYear':
      return { from: startOfFinancialYear(today, farm), to: today };
    case 'lastYear':
      return monthsBefore(startOfFinancialYear(today, farm), 12);
    case 'twelveMonths':
      return { from: addDays(addMonths(today, -12), 1), to: today };
  }
}

export function presetOf(range: DayRange, today: Day, farm: FarmYear): RangePreset | undefined {
  return RANGE_PRESET_NAMES.find((preset) => {
    const { from, to } = presetRange(preset, today, farm);
    return from === range.from && to === range.to;
  });
}

export function rangeProblem({ from, to }: Partial<DayRange>): string | undefined {
  return from && to && from > to ? 'The last day cannot be before the first.' : undefined;
}

export function requireForwards(range: DayRange): void {
  const problem = rangeProblem(range);
  if (problem) refuse('to', problem);
}
