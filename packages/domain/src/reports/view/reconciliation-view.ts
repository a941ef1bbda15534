import type { RecordKind } from '../../model/record';
import type { Setup } from '../../model/setup';
import { isLivestock, type StockType, unitOf } from '../../model/stock-type';
import type { RecordFilter } from '../../records/filter';
import { KINDS } from '../../records/kinds';
import { addDays, type DayRange } from '../../values/day';
import { sumOf } from '../../values/decimal';
import {
  RECONCILIATION_LINES,
  type ReconciliationLine,
  type ReconciliationOfType,
} from '../reconciliation';
import type { ReportLine, RowReader } from './report-line';
import {
  cell,
  type Column,
  type Headline,
  NOTHING,
  type ReportBody,
  type ReportRow,
  type Table,
} from './report-view';
import { rowsBySpecies } from './species-rows';

const LINES: Record<ReconciliationLine, Pick<Column, 'label' | 'sign'> & { kind?: RecordKind }> = {
  opening: { label: 'Opening' },
  born: { label: 'Born', sign: '+', kind: 'birth' },
  purchased: { label: 'Purchased', sign: '+', kind: 'purchase' },
  produced: { label: 'Produced', sign: '+', kind: 'produced' },
  reclassedIn: { label: 'Reclassed in', sign: '+', kind: 'reclass' },
  found: { label: 'Found', sign: '+', kind: 'count' },
  sold: { label: 'Sold', sign: '−', kind: 'sale' },
  died: { label: 'Died', sign: '−', kind: 'death' },
  used: { label: 'Used', sign: '−', kind: 'used' },
  reclassedOut: { label: 'Reclassed out', sign: '−', kind: 'reclass' },
  missing: { label: 'Missing', sign: '−', kind: 'count' },
  closing: { label: 'Closing' },
};

const NAME: Column = { key: 'name', label: 'Stock type', type: 'text' };
const UNIT: Column = { key: 'unit', label: 'Unit', type: 'text' };

/** Diesel is not born, and lambs are not produced. */
function columnsFor(category: StockType['category']): Column[] {
  const figures = RECONCILIATION_LINES.flatMap((key): Column[] => {
    const { label, sign, kind } = LINES[key];
    if (kind && (KINDS[kind].onlyFor ?? category) !== category) return [];
    const killed = kind === 'used' && category === 'livestock';
    return [{ key, label: killed ? 'Home kill' : label, sign, type: 'quantity' }];
  });
  return [NAME, UNIT, ...figures];
}

function recordsBehind(
  line: ReconciliationLine,
  types: readonly ReconciliationOfType[],
  range: DayRange,
): RecordFilter {
  if (line === 'closing') return { to: range.to };
  if (line !== 'opening') return { ...range, kind: LINES[line].kind };
  const broughtForward = types.some((type) => type.broughtForwardMilli !== 0);
  return broughtForward ? { to: addDays(range.from, -1) } : { ...range, kind: 'opening' };
}

/** A movement of nothing is left blank, but a balance of nothing is said. */
function lineCells(
  types: readonly ReconciliationOfType[],
  range?: DayRange,
  stockTypeId?: string,
): ReportRow {
  const row: ReportRow = {};
  for (const line of RECONCILIATION_LINES) {
    const milli = sumOf(types, (type) => type.milli[line]);
    if (milli === 0 && LINES[line].sign) continue;
    row[line] = cell(milli, range && { ...recordsBehind(line, types, range), stockTypeId });
  }
  return row;
}

export function reconciliationView(
  report: ReconciliationOfType[],
  setup: Setup,
  range: DayRange,
): ReportBody {
  if (report.length === 0) return NOTHING;
  const alive = (type: ReconciliationOfType): boolean =>
    isLivestock(setup.stockType(type.stockTypeId));
  const rowOf = (type: ReconciliationOfType): ReportRow => ({
    name: cell(setup.stockTypeName(type.stockTypeId)),
    unit: cell(unitOf(setup.stockType(type.stockTypeId))),
    ...lineCells([type], range, type.stockTypeId),
  });

  const livestock = report.filter(alive);
  const total: ReportRow = { name: cell('All livestock'), ...lineCells(livestock, range) };
  const bySpecies = rowsBySpecies(livestock, setup, rowOf, ({ items }) => lineCells(items));
  const others = report.filter((type) => !alive(type));
  const tables: Table[] = [
    { key: 'livestock', title: 'Livestock', columns: columnsFor('livestock'), ...bySpecies, total },
    { key: 'other', title: 'Other stock', columns: columnsFor('other'), rows: others.map(rowOf) },
  ];
  const headline = (line: 'opening' | 'closing'): Headline => ({
    label: `${LINES[line].label} head`,
    type: 'quantity',
    value: 0,
    ...total[line],
  });

  return {
    ...NOTHING,
    headlines: livestock.length > 0 ? [headline('opening'), headline('closing')] : [],
    sections: [
      { key: 'type', label: 'By type', tables: tables.filter(({ rows }) => rows.length > 0) },
    ],
    notes: [
      'Opening is the stock as the first day began, with any opening stock recorded inside the range. Found and missing are what counts showed against the book.',
    ],
  };
}

export function reconciliationLine(row: RowReader): ReportLine {
  const unit = row.table.key === 'other' ? row.text('unit') : undefined;
  const movements = row.statement('quantity').slice(0, -1);
  return { title: row.name, statement: [...movements, { ...row.fact('closing'), unit }] };
}
