import type { StockRecord } from '../model/record';
import { type Day, daysBetween } from '../values/day';
import type { Format } from '../values/format';
import { docketDate } from './docket';

/** Whether a trade had still to be paid as that day ended. */
export function isOwedOn({ date, unpaid, paidOn }: StockRecord, day: Day): boolean {
  return date <= day && (paidOn ? paidOn > day : unpaid === true);
}

/** Undefined where nobody is keeping track. */
export function paymentStanding(
  lines: readonly StockRecord[],
  today: Day,
  format: Format,
): { status: 'good' | 'attention'; label: string } | undefined {
  const { unpaid, paidOn } = lines[0] ?? {};
  if (paidOn) return { status: 'good', label: `Paid ${format.day(paidOn)}` };
  if (!unpaid) return undefined;
  const days = daysBetween(docketDate(lines), today);
  return {
    status: 'attention',
    label: days > 0 ? `Unpaid for ${format.counted(days, 'day')}` : 'Unpaid',
  };
}
