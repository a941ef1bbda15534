import type { Setup } from '../../model/setup';
import type { FeeAmount } from '../../pricing/price';
import { farmTax } from '../../pricing/tax';
import type { RecordFilter } from '../../records/filter';
import { type DayRange, startOfMonth } from '../../values/day';
import { sumOf } from '../../values/decimal';
import { plural } from '../../values/format';
import { QUOTED_WEIGHT } from '../trade-tally';
import type { TradeKind, TradingMonth, TradingReport } from '../trading';
import type { ReportLine, RowReader } from './report-line';
import {
  cell,
  type Chart,
  type Column,
  type Headline,
  NOTHING,
  type ReportBody,
  type ReportRow,
  type Table,
  withoutBlankColumns,
} from './report-view';
import { contactRows, tradeRow, typeRows } from './trade-rows';

export const TRADE_KINDS: TradeKind[] = ['sale', 'purchase'];
export const TITLES = { sale: 'Sales', purchase: 'Purchases' };
const DIFFERENCE = 'Sales less purchases';

const NOTES = [
  'Fees come off a sale and go on a purchase. Averages are of the gross price, and an average by weight uses only the records that have that weight.',
  'For a contact and in a total, head, weights and averages are of livestock alone, and no average is taken across species. The money includes all stock.',
];

function tradeColumns(by: 'type' | 'contact', setup: Setup): Column[] {
  const quoted = QUOTED_WEIGHT[setup.farm.weightUnit].label;
  return [
    { key: 'name', label: by === 'type' ? 'Stock type' : 'Contact', type: 'text' },
    { key: 'species', label: 'Species', type: 'text' },
    { key: 'quantity', label: by === 'type' ? 'Quantity' : 'Head', type: 'quantity' },
    { key: 'unit', label: 'Unit', type: 'text' },
    { key: 'live', label: 'Live weight', type: 'weight' },
    { key: 'carcass', label: 'Carcass weight', type: 'weight' },
    { key: 'yield', label: 'Yield', type: 'percent' },
    { key: 'gross', label: 'Gross', type: 'money' },
    { key: 'fees', label: 'Fees', type: 'money' },
    { key: 'net', label: 'Net', type: 'money' },
    { key: 'tax', label: farmTax(setup.farm).taxName, type: 'money' },
    { key: 'perHead', label: by === 'type' ? 'Per head or unit' : 'Per head', type: 'money' },
    { key: 'perLive', label: `Per ${quoted} live`, type: 'money' },
    { key: 'perCarcass', label: `Per ${quoted} carcass`, type: 'money' },
    { key: 'unpriced', label: 'Records with no price', type: 'count' },
  ];
}

function tradeTables(
  by: 'type' | 'contact',
  report: TradingReport,
  setup: Setup,
  range: DayRange,
): Table[] {
  return TRADE_KINDS.filter((kind) => report[kind].total.records > 0).map((kind) => {
    const { total } = report[kind];
    const records = { ...range, kind };
    return withoutBlankColumns({
      key: `${kind}-${by}`,
      title: `${TITLES[kind]} by ${by}`,
      columns: tradeColumns(by, setup),
      ...(by === 'type' ? typeRows : contactRows)(report[kind], records, setup),
      total: {
        ...tradeRow('Total', total, records),
        unit: total.quantityMilli ? cell('head') : undefined,
      },
    });
  });
}

function feeTables(report: TradingReport, { farm }: Setup): Table[] {
  const feeRow = ({ label, cents, taxCents }: FeeAmount): ReportRow => ({
    name: cell(label),
    net: cell(cents),
    tax: cell(taxCents || undefined),
  });
  return TRADE_KINDS.filter((kind) => report[kind].total.fees.length > 0).map((kind) => {
    const { fees, feesCents } = report[kind].total;
    const taxCents = sumOf(fees, (fee) => fee.taxCents);
    return withoutBlankColumns({
      key: `${kind}-fee`,
      title: `Fees on ${TITLES[kind].toLowerCase()}`,
      columns: [
        { key: 'name', label: 'Fee', type: 'text' },
        { key: 'net', label: 'Amount', type: 'money' },
        { key: 'tax', label: farmTax(farm).taxName, type: 'money' },
      ],
      rows: fees.map(feeRow),
      total: feeRow({ label: 'Total', cents: feesCents, taxCents }),
    });
  });
}

function monthRow(name: string, { range, netCents }: TradingMonth): ReportRow {
  const traded = (kind: TradeKind): RecordFilter | undefined =>
    netCents[kind] ? { ...range, kind } : undefined;
  return {
    name: cell(name),
    sale: cell(netCents.sale, traded('sale')),
    purchase: cell(netCents.purchase, traded('purchase')),
    net: cell(netCents.sale - netCents.purchase, range),
  };
}

function monthTable(months: TradingMonth[], whole: TradingMonth): Table {
  return {
    key: 'month',
    title: 'Net by month',
    columns: [
      { key: 'name', label: 'Month', type: 'month' },
      ...TRADE_KINDS.map((key): Column => ({ key, label: TITLES[key], type: 'money' })),
      { key: 'net', label: DIFFERENCE, type: 'money' },
    ],
    rows: months.map((month) => monthRow(startOfMonth(month.range.from), month)),
    total: monthRow('Total', whole),
  };
}

function monthChart(months: TradingMonth[], currency: string): Chart {
  return {
    key: 'month',
    title: `Net by month (${currency})`,
    kind: 'bars',
    type: 'money',
    days: months.map(({ range }) => startOfMonth(range.from)),
    series: TRADE_KINDS.map((kind) => ({
      label: TITLES[kind],
      tone: kind === 'sale' ? 'green' : 'soil',
      values: months.map(({ netCents }) => netCents[kind]),
    })),
  };
}

export function unpricedWarnings(countOf: (kind: TradeKind) => number): string[] {
  return TRADE_KINDS.flatMap((kind) => {
    const unpriced = countOf(kind);
    const subject = `${unpriced} ${plural(unpriced, `${kind} has`, `${kind}s have`)}`;
    return unpriced
      ? `${subject} no price yet, so ${plural(unpriced, 'it is', 'they are')} in no money total or average.`
      : [];
  });
}

export function tradingView(report: TradingReport, setup: Setup, range: DayRange): ReportBody {
  const { sale, purchase, months } = report;
  if (sale.total.records + purchase.total.records === 0) return NOTHING;
  const netCents = { sale: sale.total.netCents, purchase: purchase.total.netCents };
  const headline = (kind: TradeKind): Headline => ({
    label: `Net ${TITLES[kind].toLowerCase()}`,
    type: 'money',
    value: netCents[kind],
    records: { ...range, kind },
  });
  const fees = feeTables(report, setup);
  const taxed = sale.total.taxCents !== 0 || purchase.total.taxCents !== 0;
  const { taxName } = farmTax(setup.farm);
  return {
    headlines: [
      ...TRADE_KINDS.map(headline),
      {
        label: DIFFERENCE,
        type: 'money',
        value: netCents.sale - netCents.purchase,
        records: range,
      },
    ],
    charts: [monthChart(months, setup.farm.currency)],
    sections: [
      { key: 'type', label: 'By type', tables: tradeTables('type', report, setup, range) },
      { key: 'contact', label: 'By contact', tables: tradeTables('contact', report, setup, range) },
      { key: 'month', label: 'By month', tables: [monthTable(months, { range, netCents })] },
      ...(fees.length > 0 ? [{ key: 'fee', label: 'Fees', tables: fees }] : []),
    ],
    warnings: unpricedWarnings((kind) => report[kind].total.unpriced),
    notes: taxed ? [`Figures are before ${taxName}, which is shown by itself.`, ...NOTES] : NOTES,
  };
}

export function tradingLine(row: RowReader): ReportLine {
  const [quantity, each, unpriced] = ['quantity', 'perHead', 'unpriced'].map((key) =>
    row.text(key),
  );
  const tax = row.fact('tax');
  if (row.table.key.endsWith('-fee')) {
    return {
      title: row.name,
      detail: tax.text && `${tax.label} ${tax.text}`,
      figure: row.fact('net'),
    };
  }
  const ofMonth = row.number('sale') || row.number('purchase') ? TRADE_KINDS : [];
  // With no fees, gross is the net that the row already shows.
  const money = row.number('fees') ? ['gross', 'fees'] : [];
  return {
    title: [row.name, row.text('species')].filter(Boolean).join(' · '),
    detail: quantity && `${quantity} ${row.text('unit') ?? 'head'}${each ? ` at ${each}` : ''}`,
    figure: row.fact('net'),
    facts: row.facts(
      ...ofMonth,
      ...money,
      'tax',
      'live',
      'perLive',
      'carcass',
      'perCarcass',
      'yield',
    ),
    warning: unpriced && `${unpriced} with no price yet`,
  };
}
