import type { Farm } from '../../model/farm';
import { compareNames, nameKey } from '../../model/setup';
import type { DayRange } from '../../values/day';
import { sumOf } from '../../values/decimal';
import { groupBy } from '../../values/group-by';
import type { TradeFigures } from '../trade-tally';
import type { TradeKind, TradingReport } from '../trading';
import type { ReportLine, RowReader } from './report-line';
import {
  cell,
  type Column,
  NOTHING,
  type ReportRow,
  type ReportView,
  type Table,
  withoutBlankColumns,
} from './report-view';
import { TITLES, TRADE_KINDS, tradingLine } from './trading-view';

export const ALL_FARMS = {
  title: 'Trading on all farms',
  purpose: 'Each farm’s head, gross and fees by name',
  whenEmpty: 'No sales or purchases on any farm',
};

export interface FarmTrading {
  farm: Farm;
  trading: TradingReport;
}

const FEE = 'fee ';
const feeKey = ({ label }: { label: string }): string => FEE + nameKey(label);

function rowOf(name: string, totals: readonly TradeFigures[]): ReportRow {
  const sum = (
    figure: 'quantityMilli' | 'unpriced' | `${'gross' | 'fees' | 'net' | 'tax'}Cents`,
  ): number => sumOf(totals, (total) => total[figure]);
  const fees = groupBy(
    totals.flatMap((total) => total.fees),
    feeKey,
  );
  return {
    name: cell(name),
    quantity: cell(sum('quantityMilli') || undefined),
    gross: cell(sum('grossCents')),
    ...Object.fromEntries(
      [...fees].map(([key, alike]) => [key, cell(sumOf(alike, ({ cents }) => cents))]),
    ),
    fees: cell(sum('feesCents')),
    net: cell(sum('netCents')),
    tax: cell(sum('taxCents') || undefined),
    unpriced: cell(sum('unpriced') || undefined),
  };
}

function tableOf(kind: TradeKind, farms: readonly FarmTrading[]): Table[] {
  const traded = farms.filter(({ trading }) => trading[kind].total.records > 0);
  const totals = traded.map(({ trading }) => trading[kind].total);
  const fees = [
    ...groupBy(
      totals.flatMap((total) => total.fees),
      feeKey,
    ),
  ]
    .map(([key, [fee]]): Column => ({ key, label: fee?.label ?? '', type: 'money' }))
    .sort((a, b) => compareNames(a.label, b.label));
  const table = withoutBlankColumns({
    key: kind,
    title: `${TITLES[kind]} by farm`,
    columns: [
      { key: 'name', label: 'Farm', type: 'text' },
      { key: 'quantity', label: 'Head', type: 'quantity' },
      { key: 'gross', label: 'Gross', type: 'money' },
      ...fees,
      { key: 'fees', label: 'All fees', type: 'money' },
      { key: 'net', label: 'Net', type: 'money' },
      { key: 'tax', label: 'Tax', type: 'money' },
      { key: 'unpriced', label: 'Records with no price', type: 'count' },
    ],
    rows: traded.map(({ farm, trading }) => rowOf(farm.name, [trading[kind].total])),
    total: rowOf('Total', totals),
  });
  return traded.length > 0 ? [table] : [];
}

/** A report for each currency that was traded in, since no total can hold two. */
export function allFarmsViews(all: readonly FarmTrading[], { from, to }: DayRange): ReportView[] {
  const traded = all
    .filter(({ trading }) => TRADE_KINDS.some((kind) => trading[kind].total.records > 0))
    .sort((a, b) => compareNames(a.farm.name, b.farm.name));
  const byCurrency = groupBy(traded, ({ farm }) => farm.currency);
  return [...byCurrency].map(([currency, farms]) => {
    const named = (title: string): string =>
      byCurrency.size > 1 ? `${title} (${currency})` : title;
    const tables = TRADE_KINDS.flatMap((kind) => tableOf(kind, farms));
    return {
      ...NOTHING,
      title: ALL_FARMS.title,
      whenEmpty: ALL_FARMS.whenEmpty,
      farm: { name: 'All farms', currency, weightUnit: farms[0]?.farm.weightUnit ?? 'kg' },
      range: { from, to },
      sections: [
        {
          key: 'farm',
          label: 'By farm',
          tables: tables.map((table) => ({ ...table, title: named(table.title) })),
        },
      ],
    };
  });
}

export function allFarmsLine(row: RowReader): ReportLine {
  const fees = row.table.columns.map(({ key }) => key).filter((key) => key.startsWith(FEE));
  return { ...tradingLine(row), facts: row.facts('gross', ...fees, 'tax') };
}
