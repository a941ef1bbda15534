import type { Setup } from '../../model/setup';
import { isLivestock, unitOf } from '../../model/stock-type';
import { sumOf } from '../../values/decimal';
import type { ValueOfType } from '../stock-value';
import type { ReportLine, RowReader } from './report-line';
import {
  type Cell,
  cell,
  type Headline,
  NOTHING,
  type ReportBody,
  type ReportRow,
  type Table,
} from './report-view';
import { rowsBySpecies } from './species-rows';

export const NO_VALUE = 'No value';

/** Of those that have a value. */
function totalOf(types: readonly ValueOfType[]): Cell {
  const valued = types.flatMap(({ cents }) => cents ?? []);
  return { value: valued.length > 0 ? sumOf(valued, (cents) => cents) : NO_VALUE };
}

export function stockValueView(types: ValueOfType[], setup: Setup): ReportBody {
  if (types.length === 0) return NOTHING;
  const rowOf = ({ stockTypeId, quantityMilli, valuation, cents }: ValueOfType): ReportRow => ({
    name: cell(setup.stockTypeName(stockTypeId)),
    quantity: cell(quantityMilli),
    unit: cell(unitOf(setup.stockType(stockTypeId))),
    each: cell(valuation?.valueE4),
    valuedOn: cell(valuation?.date),
    value: { value: cents ?? NO_VALUE, recordId: valuation?.id },
  });
  const unvalued = types.flatMap(({ stockTypeId, valuation }) =>
    valuation ? [] : setup.stockTypeName(stockTypeId),
  );
  const all = unvalued.length > 0 ? 'All that has a value' : 'All stock';
  const table: Table = {
    key: 'value',
    title: 'By type',
    columns: [
      { key: 'name', label: 'Stock type', type: 'text' },
      { key: 'quantity', label: 'On hand', type: 'quantity' },
      { key: 'unit', label: 'Unit', type: 'text' },
      { key: 'each', label: 'Each', type: 'rate' },
      { key: 'valuedOn', label: 'Valued on', type: 'day' },
      { key: 'value', label: 'Worth', type: 'money' },
    ],
    ...rowsBySpecies(types, setup, rowOf, ({ items }) => ({ value: totalOf(items) })),
    total: { name: cell(all), value: totalOf(types) },
  };
  const livestock = types.filter(({ stockTypeId }) => isLivestock(setup.stockType(stockTypeId)));
  const headlines: Headline[] = [{ label: all, type: 'money', ...totalOf(types) }];
  if (
    livestock.length > 0 &&
    livestock.length < types.length &&
    livestock.every(({ valuation }) => valuation)
  ) {
    headlines.unshift({ label: 'Livestock', type: 'money', ...totalOf(livestock) });
  }
  return {
    ...NOTHING,
    headlines,
    sections: [{ key: 'type', label: 'By type', tables: [table] }],
    warnings:
      unvalued.length > 0 ? [`With no value yet, and so in no total: ${unvalued.join(', ')}.`] : [],
    notes: [
      'The farm’s own stock on the last of these dates, at the latest value that you had given each type by then.',
    ],
  };
}

export function stockValueLine(row: RowReader): ReportLine {
  const [quantity, unit, each, valuedOn] = ['quantity', 'unit', 'each', 'valuedOn'].map((key) =>
    row.text(key),
  );
  const figure = row.fact('value');
  const detail = quantity && [quantity, unit, each && `at ${each}`].filter(Boolean).join(' ');
  return {
    title: row.name,
    detail: [detail, valuedOn && `Valued ${valuedOn}`].filter(Boolean).join('\n'),
    ...(figure.text === NO_VALUE ? { remark: NO_VALUE } : { figure }),
  };
}
