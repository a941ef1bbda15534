import { type Day, endOfMonth } from '@stockbook/domain/values/day';
import { dateReadings } from '../../sheet/dates';
import { columnOf, rewrite, textIn } from '../grid';
import type { Step } from '../reading';
import type { Column } from '../table';

/** "Jul 25" could be a day, so it is a month only under a heading that says so. */
function monthIn(text: string, column: Column | undefined): Day | undefined {
  const isSure = /\d{4}/.test(text) || /month|expir/.test(column?.units.rest ?? '');
  if (!isSure || !/^\w+\W+\w+$/.test(text)) return undefined;
  return dateReadings(/^\d{4}/.test(text) ? `${text} 1` : `1 ${text}`).dayFirst;
}

/** A tally may have a row for each month, and a drum gives only the month that it expires. */
export const dateMonths: Step = (grid, reading) => {
  const [date, expiry] = (['date', 'expiresOn'] as const)
    .map((field) => columnOf(grid, field))
    .map((column) => (monthIn(String(column?.sample), column) ? column : undefined));
  if (!date && !expiry) return grid;
  if (date) reading.remarks.push('Each month’s records are dated on its first day.');
  return rewrite(grid, [], (row) => {
    const expires = monthIn(textIn(row, expiry), expiry);
    return { date: monthIn(textIn(row, date), date), expiresOn: expires && endOfMonth(expires) };
  });
};
