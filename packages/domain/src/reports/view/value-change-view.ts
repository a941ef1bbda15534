import type { Setup } from '../../model/setup';
import { sumOf } from '../../values/decimal';
import { type AccountOfSpecies, type AccountOfType, addAmounts } from '../trading-account';
import type { ReportLine, RowReader } from './report-line';
import { cell, type Column, type ReportRow, type Table } from './report-view';
import { NO_VALUE } from './stock-value-view';

const COLUMNS: Column[] = [
  { key: 'name', label: 'Stock type', type: 'text' },
  { key: 'openingHead', label: 'Opening head', type: 'quantity' },
  { key: 'opening', label: 'Opening value', type: 'money' },
  { key: 'fromValues', label: 'Change from values', type: 'money' },
  { key: 'fromNumbers', label: 'Change from numbers', type: 'money' },
  { key: 'closingHead', label: 'Closing head', type: 'quantity' },
  { key: 'each', label: 'Per head', type: 'rate' },
  { key: 'closing', label: 'Closing value', type: 'money' },
];

function rowOf(name: string, types: readonly AccountOfType[]): ReportRow {
  const cents = addAmounts(types);
  return {
    name: cell(name),
    openingHead: cell(sumOf(types, ({ milli }) => milli.opening)),
    opening: cell(cents.opening ?? NO_VALUE),
    fromValues: cell(cents.fromValues),
    fromNumbers: cell(cents.fromNumbers),
    closingHead: cell(sumOf(types, ({ milli }) => milli.closing)),
    closing: cell(cents.closing ?? NO_VALUE),
  };
}

export function valueChangeTable({ species, name, types }: AccountOfSpecies, setup: Setup): Table {
  return {
    key: `change ${species}`,
    title: `${name}: change in value`,
    columns: COLUMNS,
    rows: types
      .filter(({ milli }) => milli.opening || milli.closing)
      .map((type) => ({
        ...rowOf(setup.stockTypeName(type.stockTypeId), [type]),
        each: cell(type.closingValueE4),
      })),
    total: rowOf('Total', types),
  };
}

export function valueChangeLine(row: RowReader): ReportLine {
  const [opening = '', closing = ''] = [row.text('openingHead'), row.text('closingHead')];
  return {
    title: row.name,
    detail: `${opening} head became ${closing}`,
    figure: row.fact('closing'),
    facts: row.facts('opening', 'each', 'fromValues', 'fromNumbers'),
  };
}
