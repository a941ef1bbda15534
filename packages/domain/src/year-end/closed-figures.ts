import { changesLedger } from '../ledger/placement';
import type { RecordChange } from '../ledger/record-change';
import type { ClosedYear } from '../model/closed-year';
import type { Setup } from '../model/setup';
import { tradeAmounts } from '../pricing/price';
import { describeQuantity } from '../records/describe';
import { inStockOrder } from '../reports/replay-range';
import { addAmounts, type TradingAccount } from '../reports/trading-account';
import { sumOf } from '../values/decimal';
import type { Format } from '../values/format';

export type ClosedFigures = Pick<ClosedYear, 'totals' | 'closing'>;

const HEAD = {
  opening: 'Opening head',
  born: 'Born',
  purchased: 'Bought',
  sold: 'Sold',
  died: 'Died',
  used: 'Home kills',
  reclassedOut: 'Reclassed',
  found: 'Found',
  missing: 'Missing',
};
const MONEY = {
  opening: 'Opening value',
  purchases: 'Purchases',
  sales: 'Sales',
  rations: 'Rations',
  closing: 'Closing value',
  grossProfit: 'Gross profit',
  fees: 'Fees',
};

const keysOf = <Key extends string>(labels: Record<Key, string>): Key[] =>
  Object.keys(labels) as Key[];

export function closedFiguresOf({ species, reconciliation }: TradingAccount): ClosedFigures {
  const types = species.flatMap((each) => each.types);
  const cents = {
    ...addAmounts(species),
    fees: sumOf(
      species.flatMap(({ fees }) => fees),
      (fee) => fee.cents,
    ),
  };
  const totals: ClosedFigures['totals'] = {};
  for (const line of keysOf(HEAD))
    totals[`${line}Milli`] = sumOf(types, ({ milli }) => milli[line]);
  for (const amount of keysOf(MONEY)) {
    if (cents[amount] !== undefined) totals[`${amount}Cents`] = cents[amount];
  }
  const closing = reconciliation.flatMap(({ stockTypeId, milli }) =>
    milli.closing ? { stockTypeId, quantityMilli: milli.closing } : [],
  );
  return { totals, closing };
}

export interface Difference {
  label: string;
  was: string;
  now: string;
}

/** Each figure that is no longer what the year was closed with. */
export function differences(
  was: ClosedFigures,
  now: ClosedFigures,
  setup: Setup,
  format: Format,
): Difference[] {
  const compare = (label: string, show: (figures: ClosedFigures) => string): Difference => ({
    label,
    was: show(was),
    now: show(now),
  });
  const money = (cents?: number): string =>
    cents === undefined ? 'No value' : format.money(cents, setup.farm.currency);
  const stockTypeIds = new Set(
    inStockOrder([...was.closing, ...now.closing], setup).map((each) => each.stockTypeId),
  );
  return [
    ...keysOf(HEAD).map((line) =>
      compare(HEAD[line], ({ totals }) => format.quantity(totals[`${line}Milli`] ?? 0)),
    ),
    ...[...stockTypeIds].map((id) =>
      compare(`Closing ${setup.stockTypeName(id)}`, ({ closing }) => {
        // Two types that have been merged since are listed under one id.
        const milli = sumOf(closing, (each) => (each.stockTypeId === id ? each.quantityMilli : 0));
        return describeQuantity(milli, setup.stockType(id), format);
      }),
    ),
    ...keysOf(MONEY).map((amount) =>
      compare(MONEY[amount], ({ totals }) => money(totals[`${amount}Cents`])),
    ),
  ].filter((figure) => figure.was !== figure.now);
}

/** False for a change that no closed figure rests on, such as a payment or a note. */
export function changesFigures({ before, after }: RecordChange): boolean {
  if (!before) return !after.deletedAt;
  const [was, now] = [tradeAmounts(before), tradeAmounts(after)];
  return (
    changesLedger(before, after) ||
    before.valueE4 !== after.valueE4 ||
    was.grossCents !== now.grossCents ||
    was.feesCents !== now.feesCents
  );
}
