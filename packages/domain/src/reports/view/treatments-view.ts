import { clearDayOf } from '../../ledger/entry';
import type { Setup } from '../../model/setup';
import { describeTreated, type RegisterEntry } from '../treatments';
import type { ReportLine, RowReader } from './report-line';
import { cell, type Column, NOTHING, type ReportBody, type ReportRow } from './report-view';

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

function registerRow(entry: RegisterEntry, setup: Setup): ReportRow {
  const { stock, location, head } = describeTreated(entry, setup);
  return {
    day: cell(entry.date),
    stock: cell(stock),
    location: cell(location),
    head: cell(head),
    treatment: cell(entry.reason),
    name: cell(entry.product),
    dose: cell(entry.dose),
    batch: cell(entry.batch),
    withholdDays: cell(entry.meatDays),
    clearOn: cell(clearDayOf(entry)),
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

export function treatmentLine(row: RowReader): ReportLine {
  return {
    title: row.name,
    detail: [row.text('day'), row.text('treatment')].filter(Boolean).join(' · '),
    figure: { ...row.fact('head'), unit: 'head' },
    facts: row.facts('stock', 'location', 'withholdDays', 'clearOn', 'dose', 'batch'),
  };
}
