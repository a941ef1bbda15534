import { AGE_BANDS } from '../../ledger/age';
import { placesOf } from '../../ledger/stock-lines';
import type { StockFigures, StockOnHand } from '../../ledger/stock-on-hand';
import { areaUnitOf, singleUnit } from '../../map/area';
import type { Setup } from '../../model/setup';
import { isOwnLivestock, isOwnStock, unitOf } from '../../model/stock-type';
import { NONE, type RecordFilter } from '../../records/filter';
import { rateMilli, schemeOf, stockingOf, stockUnitsOf, toTenths } from '../../species/stock-units';
import { ONE_MILLI, sumOf, sumOfQuantities } from '../../values/decimal';
import type { StockReport } from '../stock';
import { unitsWarnings } from './grazing-warnings';
import type { ReportLine, RowReader } from './report-line';
import {
  cell,
  type Chart,
  type Column,
  type Headline,
  NOTHING,
  type ReportBody,
  type ReportRow,
  type Section,
  withoutBlankColumns,
} from './report-view';
import { rowsBySpecies } from './species-rows';

type Stock = StockFigures & { stockTypeId: string };

const AGE_BAND_KEYS = AGE_BANDS.map((_, band) => `band${band}`);
const KNOWN_AGE_KEYS = AGE_BAND_KEYS.slice(0, -1);

const columnsOf = ({ farm }: Setup): Column[] => [
  { key: 'name', label: 'Stock type', type: 'text' },
  { key: 'mob', label: 'Mob', type: 'text' },
  { key: 'location', label: 'Location', type: 'text' },
  { key: 'quantity', label: 'On hand', type: 'quantity' },
  { key: 'unit', label: 'Unit', type: 'text' },
  { key: 'stockUnits', label: `Stock units (${schemeOf(farm)})`, type: 'tenths' },
  { key: 'weight', label: 'Average weight', type: 'weight' },
  { key: 'weighedOn', label: 'Last weighed', type: 'day' },
  ...AGE_BANDS.map((label, band): Column => ({ key: `band${band}`, label, type: 'count' })),
  { key: 'withheld', label: 'Head withheld', type: 'count' },
  { key: 'clearOn', label: 'Clear on', type: 'day' },
  { key: 'exportOn', label: 'Export from', type: 'day' },
];

/** What can be added up over any livestock, which no average can. */
function sums(stock: readonly Stock[], setup: Setup, records?: RecordFilter): ReportRow {
  const units = stockUnitsOf(stock, setup);
  const headIn = (band: number): number => sumOf(stock, ({ ageBands }) => ageBands?.[band] ?? 0);
  return {
    quantity: cell(sumOfQuantities(stock), records),
    unit: cell('head'),
    stockUnits: cell(units && toTenths(units)),
    ...Object.fromEntries(AGE_BAND_KEYS.map((key, band) => [key, cell(headIn(band) || undefined)])),
    withheld: cell(sumOf(stock, ({ withheld }) => withheld?.head ?? 0) || undefined),
  };
}

function stockRow(stock: Stock, filter: RecordFilter, setup: Setup): ReportRow {
  const { stockTypeId } = stock;
  return {
    ...sums([stock], setup, { stockTypeId, ...filter }),
    name: cell(setup.stockTypeName(stockTypeId)),
    unit: cell(unitOf(setup.stockType(stockTypeId))),
    weight: cell(stock.averageWeight?.weight),
    weighedOn: cell(stock.averageWeight?.latestOn),
    clearOn: cell(stock.withheld?.products[0].clearOn),
    exportOn: cell(stock.notForExport?.products[0].clearOn),
  };
}

function headlinesOf(onHand: StockOnHand, theirs: readonly Stock[], setup: Setup): Headline[] {
  const { units, perArea } = stockingOf(placesOf(onHand), setup) ?? {};
  const [scheme, area] = [schemeOf(setup.farm), singleUnit(areaUnitOf(setup.farm))];
  const more: Headline[] = [
    {
      label: 'Grazing for others',
      type: 'count',
      value: sumOfQuantities(theirs) / ONE_MILLI,
    },
    { label: `${scheme} on the farm`, type: 'tenths', value: toTenths(units ?? 0) },
    { label: `${scheme} per ${area}`, type: 'quantity', value: rateMilli(perArea ?? 0) },
  ];
  return [
    { label: 'Head on hand', type: 'count', value: onHand.head, records: { to: onHand.day } },
    ...more.filter(({ value }) => value !== 0),
  ];
}

export function headChart({ headOverTime }: Pick<StockReport, 'headOverTime'>): Chart[] {
  const values = headOverTime.map(({ head }) => head);
  if (values.length < 2 || !values.some(Boolean)) return [];
  const days = headOverTime.map(({ day }) => day);
  const series = [{ label: 'Head', tone: 'green' as const, values }];
  return [{ key: 'head', title: 'Head over time', kind: 'steps', type: 'count', days, series }];
}

export function stockView(report: StockReport, setup: Setup): ReportBody {
  const { day: to, stockTypes } = report.onHand;
  const charts = headChart(report);
  if (stockTypes.length === 0) return { ...NOTHING, charts };

  const own = stockTypes.filter(({ stockTypeId }) => isOwnLivestock(setup.stockType(stockTypeId)));
  const theirs = stockTypes.filter(({ stockTypeId }) => !isOwnStock(setup.stockType(stockTypeId)));
  const name = cell(theirs.length > 0 ? 'All own livestock' : 'All livestock');
  const total = { ...sums(own, setup, { to }), name };
  const section = <Item extends Stock>(
    key: string,
    items: Item[],
    rowOf: (item: Item) => ReportRow,
  ): Section => {
    // Mobs are only some of a species, and can share their withheld head.
    const rows = rowsBySpecies(items, setup, rowOf, (group) =>
      group.livestock && key !== 'mob' ? sums(group.items, setup) : undefined,
    );
    const table = { key, title: `By ${key}`, columns: columnsOf(setup), ...rows, total };
    return { key, label: table.title, tables: [withoutBlankColumns(table, KNOWN_AGE_KEYS)] };
  };
  const rowAt = (stock: Stock & { locationId?: string; mob?: string }): ReportRow => ({
    ...stockRow(stock, { locationId: stock.locationId ?? NONE, to }, setup),
    location: cell(setup.locationName(stock.locationId)),
    mob: cell(stock.mob),
  });
  const places = placesOf(report.onHand);
  const mobs = places.flatMap(({ stockTypeId, locationId, mobs: here = [] }) =>
    here.map((stock) => ({ ...stock, stockTypeId, locationId })),
  );
  const short = stockTypes.some(({ locations }) => locations.some((at) => at.quantityMilli < 0));

  return {
    headlines: headlinesOf(report.onHand, theirs, setup),
    charts,
    sections: [
      section('type', stockTypes, (stock) => stockRow(stock, { to }, setup)),
      section('location', places, rowAt),
      ...(mobs.length > 0 ? [section('mob', mobs, rowAt)] : []),
    ],
    warnings: [
      ...(short
        ? ['A balance is below zero: more stock was recorded going out than there was.']
        : []),
      ...unitsWarnings(stockTypes, setup),
    ],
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
    facts: row.table.groups && row.facts('stockUnits'),
    figure: { ...row.fact('quantity'), unit: row.text('unit') },
    ages: AGE_BAND_KEYS.map((key) => row.number(key)),
    warning: clearOn && `${row.text('withheld') ?? ''} withheld, clear on ${clearOn}`,
  };
}
