import { AGE_BANDS } from '../../ledger/age';
import type { StockFigures } from '../../ledger/stock-on-hand';
import type { Setup } from '../../model/setup';
import { unitOf } from '../../model/stock-type';
import { NONE, type RecordFilter } from '../../records/filter';
import { ONE_MILLI, sumOf } from '../../values/decimal';
import type { StockReport } from '../stock';
import type { ReportLine, RowReader } from './report-line';
import {
  cell,
  type Chart,
  type Column,
  NOTHING,
  type ReportBody,
  type ReportRow,
  type Section,
  withoutBlankColumns,
} from './report-view';

const AGE_BAND_KEYS = AGE_BANDS.map((_, band) => `band${band}`);
const KNOWN_AGE_KEYS = AGE_BAND_KEYS.slice(0, -1);

const COLUMNS: Column[] = [
  { key: 'name', label: 'Stock type', type: 'text' },
  { key: 'mob', label: 'Mob', type: 'text' },
  { key: 'location', label: 'Location', type: 'text' },
  { key: 'quantity', label: 'On hand', type: 'quantity' },
  { key: 'unit', label: 'Unit', type: 'text' },
  { key: 'weight', label: 'Average weight', type: 'weight' },
  { key: 'weighedOn', label: 'Last weighed', type: 'day' },
  ...AGE_BANDS.map((label, band): Column => ({ key: `band${band}`, label, type: 'count' })),
  { key: 'withheld', label: 'Head withheld', type: 'count' },
  { key: 'clearOn', label: 'Clear on', type: 'day' },
  { key: 'exportOn', label: 'Export from', type: 'day' },
];

function ageCells(headIn: (band: number) => number | undefined): ReportRow {
  return Object.fromEntries(
    AGE_BAND_KEYS.map((key, band) => [key, cell(headIn(band) || undefined)]),
  );
}

function stockRow(stock: StockFigures, records: RecordFilter, setup: Setup): ReportRow {
  return {
    name: cell(setup.stockTypeName(records.stockTypeId)),
    quantity: cell(stock.quantityMilli, records),
    unit: cell(unitOf(setup.stockType(records.stockTypeId))),
    weight: cell(stock.averageWeight?.weight),
    weighedOn: cell(stock.averageWeight?.latestOn),
    ...ageCells((band) => stock.ageBands?.[band]),
    withheld: cell(stock.withheld?.head),
    clearOn: cell(stock.withheld?.products[0].clearOn),
    exportOn: cell(stock.notForExport?.products[0].clearOn),
  };
}

export function headChart({ headOverTime }: Pick<StockReport, 'headOverTime'>): Chart[] {
  const values = headOverTime.map(({ head }) => head);
  if (values.length < 2 || !values.some(Boolean)) return [];
  const days = headOverTime.map(({ day }) => day);
  const series = [{ label: 'Head', tone: 'green' as const, values }];
  return [{ key: 'head', title: 'Head over time', kind: 'steps', type: 'count', days, series }];
}

export function stockView(report: StockReport, setup: Setup): ReportBody {
  const { day: to, head, stockTypes } = report.onHand;
  const charts = headChart(report);
  if (stockTypes.length === 0) return { ...NOTHING, charts };

  const total: ReportRow = {
    name: cell('All livestock'),
    quantity: cell(head * ONE_MILLI, { to }),
    unit: cell('head'),
    ...ageCells((band) => sumOf(stockTypes, (stock) => stock.ageBands?.[band] ?? 0)),
    withheld: cell(sumOf(stockTypes, (stock) => stock.withheld?.head ?? 0) || undefined),
  };
  const section = (key: string, label: string, rows: ReportRow[]): Section => ({
    key,
    label,
    tables: [
      withoutBlankColumns({ key, title: label, columns: COLUMNS, rows, total }, KNOWN_AGE_KEYS),
    ],
  });
  const byType = stockTypes.map((stock) =>
    stockRow(stock, { stockTypeId: stock.stockTypeId, to }, setup),
  );
  const rowAt = (stock: StockFigures, stockTypeId: string, locationId?: string): ReportRow => ({
    ...stockRow(stock, { stockTypeId, locationId: locationId ?? NONE, to }, setup),
    location: cell(setup.locationName(locationId)),
  });
  const byLocation = stockTypes.flatMap(({ stockTypeId, locations }) =>
    locations.map((stock) => rowAt(stock, stockTypeId, stock.locationId)),
  );
  const byMob = stockTypes.flatMap(({ stockTypeId, locations }) =>
    locations.flatMap(({ locationId, mobs = [] }) =>
      mobs.map((stock) => ({ ...rowAt(stock, stockTypeId, locationId), mob: cell(stock.mob) })),
    ),
  );
  const short = stockTypes.some(({ locations }) => locations.some((at) => at.quantityMilli < 0));

  return {
    headlines: [{ label: 'Head on hand', type: 'count', value: head, records: { to } }],
    charts,
    sections: [
      section('type', 'By type', byType),
      section('location', 'By location', byLocation),
      ...(byMob.length > 0 ? [section('mob', 'By mob', byMob)] : []),
    ],
    warnings: short
      ? ['A balance is below zero: more stock was recorded going out than there was.']
      : [],
    notes: [
      'Stock, ages and withholding are as at the end of the last day. Average weight is over the head that have been weighed, at their latest weight.',
    ],
  };
}

export function stockLine(row: RowReader): ReportLine {
  const [weight, clearOn] = [row.text('weight'), row.text('clearOn')];
  return {
    title: [row.text('mob'), row.name, row.text('location')].filter(Boolean).join(' · '),
    detail: weight && `${weight} on ${row.text('weighedOn') ?? ''}`,
    figure: { ...row.fact('quantity'), unit: row.text('unit') },
    ages: AGE_BAND_KEYS.map((key) => row.number(key)),
    warning: clearOn && `${row.text('withheld') ?? ''} withheld, clear on ${clearOn}`,
  };
}
