import { areaUnitOf, singleUnit, toArea } from '../../map/area';
import { compareNames, type Setup } from '../../model/setup';
import { unitOf } from '../../model/stock-type';
import { NONE } from '../../records/filter';
import { groupStock, needsHeadings } from '../../species/stock-groups';
import { countsStockUnits, rateMilli, schemeOf, toTenths } from '../../species/stock-units';
import { sumOf } from '../../values/decimal';
import { plural } from '../../values/format';
import { type GrazingReport, type PaddockGrazed, totalUse } from '../grazing';
import type { PlaceGrazed } from '../grazing-tally';
import { grazingWarnings } from './grazing-warnings';
import { HEAD_TIME_COLUMNS, headTimeCells, ownersTable } from './owners-table';
import type { ReportLine, RowReader } from './report-line';
import {
  type Cell,
  cell,
  type Column,
  type Headline,
  NOTHING,
  type ReportBody,
  type ReportRow,
  type Table,
  withoutBlankColumns,
} from './report-view';
import { rotationOf } from './rotation';

const FEED = 'fed ';

const tenths = (value: number | undefined): Cell | undefined => cell(value && toTenths(value));

function areaOf(paddocks: readonly PaddockGrazed[], setup: Setup): number {
  const land = sumOf(
    paddocks,
    ({ locationId }) => setup.location(locationId)?.areaSquareMetres ?? 0,
  );
  return toArea(land, areaUnitOf(setup.farm));
}

/** A figure per area counts only the stock in paddocks that have one. */
function grazedCells(places: PlaceGrazed[], area: number, days: number, setup: Setup): ReportRow {
  const { headDays, unitDays } = totalUse(places, setup);
  if (!countsStockUnits(setup)) return { headDays: cell(headDays) };
  const measured = places.filter(({ locationId }) => setup.location(locationId)?.areaSquareMetres);
  const onLand = area ? totalUse(measured, setup).unitDays : undefined;
  const perArea = onLand && onLand / area;
  return {
    headDays: cell(headDays),
    unitDays: tenths(unitDays),
    perArea: tenths(perArea),
    carried: tenths(unitDays && unitDays / days),
    rate: cell(perArea && rateMilli(perArea / days)),
  };
}

function grazedColumns({
  farm,
}: Setup): Record<'headDays' | 'unitDays' | 'perArea' | 'carried' | 'rate', Column> {
  const [scheme, area] = [schemeOf(farm), singleUnit(areaUnitOf(farm))];
  return {
    headDays: { key: 'headDays', label: 'Head-days', type: 'count' },
    unitDays: { key: 'unitDays', label: `${scheme}-days`, type: 'tenths' },
    perArea: { key: 'perArea', label: `${scheme}-days per ${area}`, type: 'tenths' },
    carried: { key: 'carried', label: `Average ${scheme} carried`, type: 'tenths' },
    rate: { key: 'rate', label: `Average ${scheme} per ${area}`, type: 'quantity' },
  };
}

function paddockTable(
  paddocks: PaddockGrazed[],
  { range, days }: GrazingReport,
  setup: Setup,
): Table {
  const feeds = [...new Set(paddocks.flatMap(({ fedMilli }) => [...fedMilli.keys()]))]
    .map((id) => ({ id, label: `${setup.stockTypeName(id)} fed (${unitOf(setup.stockType(id))})` }))
    .sort((a, b) => compareNames(a.label, b.label))
    .map((feed, at) => ({ ...feed, key: `${FEED}${at + 1}` }));
  const sums = (some: PaddockGrazed[], locationId?: string): ReportRow => {
    const area = areaOf(some, setup);
    const row = grazedCells(
      some.flatMap(({ places }) => places),
      area,
      days,
      setup,
    );
    for (const { id, key } of feeds) {
      const milli = sumOf(some, ({ fedMilli }) => fedMilli.get(id) ?? 0);
      row[key] = cell(milli || undefined, { ...range, kind: 'used', stockTypeId: id, locationId });
    }
    const headDays = sumOf(some, (paddock) => paddock.headDays);
    return { ...row, ...headTimeCells(headDays), area: tenths(area || undefined) };
  };
  const offFarm = setup.location(paddocks[0]?.locationId)?.offFarm;
  const { headDays, unitDays, perArea } = grazedColumns(setup);
  const onFarm: Column[] = [
    { key: 'daysRested', label: 'Days rested', type: 'count' },
    { key: 'grazings', label: 'Times grazed', type: 'count' },
    ...(countsStockUnits(setup) ? [unitDays, perArea] : [headDays]),
  ];
  return withoutBlankColumns({
    key: offFarm ? 'offFarm' : 'paddocks',
    title: offFarm ? 'Off the farm' : 'Paddocks',
    columns: [
      { key: 'name', label: offFarm ? 'Location' : 'Paddock', type: 'text' },
      { key: 'area', label: `Area (${areaUnitOf(setup.farm)})`, type: 'tenths' },
      { key: 'daysGrazed', label: 'Days grazed', type: 'count' },
      ...(offFarm ? [...HEAD_TIME_COLUMNS, unitDays] : onFarm),
      ...feeds.map(({ key, label }): Column => ({ key, label, type: 'quantity' })),
    ],
    rows: paddocks.map((paddock) => ({
      ...sums([paddock], paddock.locationId),
      name: cell(setup.locationName(paddock.locationId)),
      daysGrazed: cell(paddock.daysGrazed, { ...range, locationId: paddock.locationId ?? NONE }),
      daysRested: cell(paddock.daysRested),
      grazings: cell(paddock.grazings),
    })),
    total: paddocks.length > 1 ? { ...sums(paddocks), name: cell('Total') } : undefined,
  });
}

function speciesTable(onFarm: PaddockGrazed[], days: number, setup: Setup): Table {
  const places = onFarm.flatMap((paddock) => paddock.places.filter(({ headDays }) => headDays > 0));
  const [groups, area] = [groupStock(places, setup), areaOf(onFarm, setup)];
  const rowOf = (name: string, some: PlaceGrazed[]): ReportRow => ({
    ...grazedCells(some, area, days, setup),
    name: cell(name),
  });
  const { headDays, unitDays, carried, rate } = grazedColumns(setup);
  return withoutBlankColumns({
    key: 'species',
    title: 'Carried on the farm',
    columns: [{ key: 'name', label: 'Species', type: 'text' }, headDays, unitDays, carried, rate],
    rows: needsHeadings(groups) ? groups.map(({ name, items }) => rowOf(name, items)) : [],
    total: rowOf('Total', places),
  });
}

export function grazingView(report: GrazingReport, setup: Setup): ReportBody {
  const { range, days, paddocks, forOwners } = report;
  if (paddocks.length === 0) return NOTHING;
  const offFarm = paddocks.filter(({ locationId }) => setup.location(locationId)?.offFarm);
  const onFarm = paddocks.filter((paddock) => !offFarm.includes(paddock));
  const species = speciesTable(onFarm, days, setup);
  const { carried, rate } = grazedColumns(setup);
  const sections = [
    {
      key: 'paddock',
      label: 'Paddocks',
      tables: [onFarm, offFarm].map((some) => paddockTable(some, report, setup)),
    },
    { key: 'species', label: 'Species', tables: [species] },
    { key: 'owner', label: 'Owners', tables: [ownersTable(forOwners, setup, range)] },
  ].flatMap(({ tables, ...section }) => {
    const filled = tables.filter(({ rows }) => rows.length > 0);
    return filled.length > 0 ? { ...section, tables: filled } : [];
  });
  return {
    headlines: [carried, rate].flatMap(({ key, label, type }): Headline[] => {
      const value = species.total?.[key]?.value;
      return value ? [{ label, type, value }] : [];
    }),
    charts: [],
    rotation: rotationOf({ ...report, paddocks: [...onFarm, ...offFarm] }, setup),
    sections,
    warnings: grazingWarnings(onFarm, setup),
    notes: [
      'The stock in a paddock at the end of a day counts for that day. Days before the farm’s first record are left out.',
      ...(offFarm.length + forOwners.length > 0
        ? [
            'What the farm carries includes other people’s stock, and leaves out stock that is off the farm.',
          ]
        : []),
      ...(forOwners.some(({ weightGained }) => weightGained !== undefined)
        ? [
            'Weight gained is each weight in these dates less the same animals’ weight before it, however early that was.',
          ]
        : []),
    ],
  };
}

export function grazingLine(row: RowReader): ReportLine {
  const { key, columns } = row.table;
  const factsBut = (...shown: string[]): ReportLine['facts'] =>
    row.facts(
      ...columns.map((column) => column.key).filter((each) => ![...shown, 'name'].includes(each)),
    );
  if (key === 'owners') {
    const figure = { ...row.fact('headWeeks'), unit: 'head-weeks' };
    return {
      title: row.name,
      detail: row.text('stock'),
      figure,
      facts: factsBut('stock', 'headWeeks'),
    };
  }
  if (key === 'species') return { title: row.name, facts: factsBut() };
  const [grazed, rested] = [row.fact('daysGrazed'), row.text('daysRested')];
  return {
    title: row.name,
    detail: rested && `Rested ${rested} ${plural(row.number('daysRested'), 'day')}`,
    figure: { ...grazed, unit: `${plural(row.number('daysGrazed'), 'day')} grazed` },
    facts: factsBut('daysGrazed', 'daysRested'),
  };
}
