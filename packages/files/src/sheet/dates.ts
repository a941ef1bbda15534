import { type Day, fromDayNumber, isDay } from '@stockbook/domain/values/day';
import type { Cell } from './sheet';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A cell's date under each order that it fits: "03/04/2026" is 3 April, or 4 March. */
export type DateReadings = Partial<Record<DateOrder, Day>>;

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s*/;
const TIME = /[t,\s]+\d{1,2}:\d{2}.*$/;

/** Excel's numbers for 1 January 1970, and for a day in 2064. */
const FIRST_SERIAL = 25_569;
const LAST_SERIAL = 60_000;

function toDay(year: string, month: string, dayOfMonth: string): Day | undefined {
  const century = year.length === 2 ? (year < '70' ? '20' : '19') : '';
  const named = MONTHS.findIndex((name) => month.length >= 3 && name.startsWith(month));
  const monthNumber = named < 0 ? month : String(named + 1);
  const day = `${century}${year}-${monthNumber.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  return isDay(day) ? day : undefined;
}

const eitherWay = (day: Day | undefined): DateReadings => ({ dayFirst: day, monthFirst: day });

export function dateReadings(cell: Cell): DateReadings {
  const written = String(cell).slice(0, 60).normalize('NFKC').toLowerCase();
  const serial = Number(/^(\d{5})([.,]\d+)?$/.exec(written)?.[1]);
  if (serial >= FIRST_SERIAL && serial <= LAST_SERIAL) {
    return eitherWay(fromDayNumber(serial - FIRST_SERIAL));
  }
  const text = written
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(/(\d)(st|nd|rd|th)\b( of)?/, '$1')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
  const parts = text.match(/\d+|[a-z]+/g) ?? [];
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return {};
  if (/^\d{4}$/.test(first)) return eitherWay(toDay(first, second, third));
  const readings = {
    dayFirst: toDay(third, second, first),
    monthFirst: toDay(third, first, second),
  };
  return /[a-z]/.test(text) ? eitherWay(readings.dayFirst ?? readings.monthFirst) : readings;
}
