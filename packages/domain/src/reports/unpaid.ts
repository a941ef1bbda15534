import { docketDate, groupByDocket } from '../dockets/docket';
import { isOwedOn } from '../dockets/payment';
import type { LedgerSource } from '../ledger/source';
import type { StockRecord } from '../model/record';
import { tradeAmounts } from '../pricing/price';
import { type Day, type DayRange, daysBetween } from '../values/day';
import { sumOf } from '../values/decimal';

export interface UnpaidDocket {
  first: StockRecord;
  date: Day;
  days: number;
  payableCents: number;
}

/** What was still to be paid as the range ended, however old. The oldest comes first. */
export async function unpaidReport(
  source: LedgerSource,
  { to }: DayRange,
): Promise<UnpaidDocket[]> {
  const owed = (await source.owedOn(to)).filter((line) => line.priceMode && isOwedOn(line, to));
  return groupByDocket(owed)
    .map((lines) => ({
      first: lines[0],
      date: docketDate(lines),
      days: daysBetween(docketDate(lines), to),
      payableCents: sumOf(lines, (line) => tradeAmounts(line).payableCents),
    }))
    .sort((a, b) => b.days - a.days || b.payableCents - a.payableCents);
}
