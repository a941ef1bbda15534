import { compareNames, type Setup } from '../../model/setup';
import { sumOf } from '../../values/decimal';
import type { RegisterEntry } from '../treatments';
import { cell, type Column, NOTHING, type ReportBody, type Row } from './report-view';

const COLUMNS: Column[] = [
  { key: 'day', label: 'Date', type: 'day' },
  { key: 'stock', label: 'Stock', type: 'text' },
  { key: 'location', label: 'Location', type: 'text' },
  { key: 'head', label: 'Head', type: 'count' },
  { key: 'treatment', label: 'Treatment', type: 'text' },
  { key: 'name', label: 'Product', type: 'text' },
  { key: 'dose', label: 'Dose', type: 'text' },
  { key: 'batch', label: 'Batch', type: 'text' },
  { key: 'withholdDays', label: 'Withholding days', type: 'count' },
  { key: 'clearOn', label: 'Clear on', type: 'day' },
];

function listOf(names: string[]): string | undefined {
  return [...new Set(names)].sort(compareNames).join(', ') || undefined;
}

/** An entry that found no stock on hand still says what it was meant for. */
function registerRow(entry: RegisterEntry, setup: Setup): Row {
  const { health, treated, covers } = entry;
  const meantStock =
    covers === 'location' ? 'All livestock' : setup.stockTypeName(entry.stockTypeId);
  const meantPlace = covers === 'stockType' ? 'Everywhere' : setup.locationName(entry.locationId);
  return {
    day: cell(entry.date),
    stock: cell(listOf(treated.map((at) => setup.stockTypeName(at.stockTypeId))) ?? meantStock),
    location: cell(listOf(treated.map((at) => setup.locationName(at.locationId))) ?? meantPlace),
    head: cell(sumOf(treated, (at) => at.head)),
    treatment: cell(health.treatment),
    name: cell(health.product),
    dose: cell(health.dose),
    batch: cell(health.batch),
    withholdDays: cell(health.withholdDays),
    clearOn: cell(entry.clearOn),
  };
}

export function treatmentsView(register: RegisterEntry[], setup: Setup): ReportBody {
  if (register.length === 0) return NOTHING;
  const rows = register.map((entry) => registerRow(entry, setup));
  const table = { key: 'treatments', title: 'Treatments', columns: COLUMNS, rows };
  return {
    ...NOTHING,
    sections: [{ key: 'date', label: 'By date', tables: [table] }],
    notes: [
      'Head is the livestock on hand that each entry covered. Stock is clear on the day after its withholding days have passed.',
    ],
  };
}
