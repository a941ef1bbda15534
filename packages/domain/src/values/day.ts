import dayjs from 'dayjs';

/** A calendar day with no time zone, as YYYY-MM-DD. Days compare correctly as text. */
export type Day = string;

export interface DayRange {
  from: Day;
  to: Day;
}

export const FIRST_DAY: Day = '1970-01-01';
export const LAST_DAY: Day = '2199-12-31';

export const DAY_MS = 86_400_000;

/** The day that a moment falls on where this code runs. */
export function localDay(timeMs: number): Day {
  return dayjs(timeMs).format('YYYY-MM-DD');
}

/** Records come in date order, so the same day is asked for many times running. */
let lastAsked = { day: FIRST_DAY, dayNumber: 0 };

/** Days since 1970-01-01: the form that loops over records use, since dayjs is too slow there. */
export function toDayNumber(day: Day): number {
  if (day !== lastAsked.day) {
    const dayNumber = Date.UTC(+day.slice(0, 4), +day.slice(5, 7) - 1, +day.slice(8)) / DAY_MS;
    lastAsked = { day, dayNumber };
  }
  return lastAsked.dayNumber;
}

export function fromDayNumber(dayNumber: number): Day {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

/** Clamps to the month's end: 31 January plus one month is 28 February. */
export function shiftMonths(dayNumber: number, months: number): number {
  const date = new Date(dayNumber * DAY_MS);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + months;
  return Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)) / DAY_MS;
}

export function addMonths(day: Day, months: number): Day {
  return fromDayNumber(shiftMonths(toDayNumber(day), months));
}

export function addDays(day: Day, days: number): Day {
  return fromDayNumber(toDayNumber(day) + days);
}

export function daysBetween(from: Day, to: Day): number {
  return toDayNumber(to) - toDayNumber(from);
}

export function startOfMonth(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

export function endOfMonth(day: Day): Day {
  return addDays(addMonths(startOfMonth(day), 1), -1);
}

export function earlierDay(a: Day, b: Day): Day {
  return a < b ? a : b;
}

export function laterDay(a: Day, b: Day): Day {
  return a > b ? a : b;
}

/** The range cut at each month's end. */
export function monthsOf({ from, to }: DayRange): DayRange[] {
  const months: DayRange[] = [];
  for (let start = from; start <= to; start = addMonths(startOfMonth(start), 1)) {
    months.push({ from: start, to: earlierDay(endOfMonth(start), to) });
  }
  return months;
}

export function isDay(text: string): boolean {
  if (!/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  if (text < FIRST_DAY || text > LAST_DAY) return false;
  return text.slice(8) <= '28' || new Date(toDayNumber(text) * DAY_MS).getUTCDate() > 28;
}
