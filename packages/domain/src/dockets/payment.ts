import type { StockRecord } from '../model/record';
import { type Day, daysBetween } from '../values/day';
import type { Format } from '../values/format';
import { docketDate } from './docket';

/** What the user has marked, or else what Xero last said. Either one's "paid" settles it. */
export function paymentOf(line: StockRecord): Pick<StockRecord, 'unpaid' | 'paidOn'> {
  const paidOn = line.paidOn ?? line.xeroPaidOn;
  return { paidOn, unpaid: paidOn ? undefined : (line.unpaid ?? line.xeroUnpaid) };
}

/** Whether a trade had still to be paid as that day ended. */
export function isOwedOn(line: StockRecord, day: Day): boolean {
  const { unpaid, paidOn } = paymentOf(line);
  return line.date <= day && (paidOn ? paidOn > day : unpaid === true);
}

/** Undefined where nobody is keeping track. */
export function paymentStanding(
  lines: readonly StockRecord[],
  today: Day,
  format: Format,
): { status: 'good' | 'attention'; label: string } | undefined {
  const { unpaid, paidOn } = lines[0] ? paymentOf(lines[0]) : {};
  if (paidOn) return { status: 'good', label: `Paid ${format.day(paidOn)}` };
  if (!unpaid) return undefined;
  const days = daysBetween(docketDate(lines), today);
  return {
    status: 'attention',
    label: days > 0 ? `Unpaid for ${format.counted(days, 'day')}` : 'Unpaid',
  };
}
