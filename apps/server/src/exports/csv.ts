import type { Animal } from '@stockbook/domain/model/animal';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import type { Column, ReportView, ReportRow } from '@stockbook/domain/reports/view/report-view';
import { tableLines } from '@stockbook/domain/reports/view/table-lines';
import { CENTS, E4, MILLI, toNumber } from '@stockbook/domain/values/decimal';
import type { SheetValue } from '@stockbook/files/records-sheet/write';
import { recordsSheet } from '@stockbook/files/records-sheet/write-rows';
import { CSV_START, csvLines } from '@stockbook/files/write-csv';

/** A figure stays a plain number, so its unit goes in the header. */
function headerOf({ label, type }: Column, { currency, weightUnit }: ReportView['farm']): string {
  const units: Partial<Record<Column['type'], string>> = {
    money: currency,
    rate: currency,
    weight: weightUnit,
    gain: `${weightUnit}/day`,
    percent: '%',
  };
  const unit = units[type];
  return unit ? `${label} (${unit})` : label;
}

function valueOf(row: ReportRow, { key, type }: Column): SheetValue {
  const value = row[key]?.value;
  if (typeof value !== 'number') return value;
  if (type === 'money') return toNumber(value, CENTS);
  if (type === 'rate') return toNumber(value, E4);
  return type === 'quantity' ? toNumber(value, MILLI) : value;
}

/** A heading, then each table under its title, with an empty line between. */
function* reportCsv(report: ReportView): Generator<string> {
  const { title, farm, range, sections } = report;
  yield csvLines([[title], ['Farm', farm.name], ['From', range.from], ['To', range.to]]);
  for (const table of sections.flatMap(({ tables }) => tables)) {
    const headers = table.columns.map((column) => headerOf(column, farm));
    // In a spreadsheet a heading is a column, which can be sorted and filtered by.
    const titled = table.groups?.some((group) => group.title);
    const lines = tableLines(table).flatMap(({ row, title: group }) =>
      row ? [table.columns.map((each) => valueOf(row, each)).concat(titled ? [group] : [])] : [],
    );
    yield csvLines([[], [table.title], titled ? [...headers, 'Group'] : headers, ...lines]);
  }
  const remarks = sections.length > 0 ? [...report.warnings, ...report.notes] : [report.whenEmpty];
  yield csvLines([[], ...remarks.map((remark) => [remark])]);
}

export function* reportsCsv(reports: readonly ReportView[]): Generator<string> {
  for (const [index, report] of reports.entries()) {
    yield index === 0 ? CSV_START : csvLines([[], []]);
    yield* reportCsv(report);
  }
}

const ROWS_AT_ONCE = 500;

export async function* recordsCsv(
  setup: Setup,
  animals: readonly Animal[],
  batches: AsyncIterable<StockRecord[]>,
  { fromFirstRecord, used }: { fromFirstRecord: boolean; used: ReadonlySet<string> },
): AsyncGenerator<string> {
  const { headers, rowsOf } = recordsSheet(setup, animals, { fromFirstRecord, used });
  yield CSV_START + csvLines([headers]);
  const rows: SheetValue[][] = [];
  for await (const records of batches) {
    // One record may be thousands of rows.
    for (const record of records)
      if (rows.push(...rowsOf(record)) >= ROWS_AT_ONCE) yield csvLines(rows.splice(0));
  }
  yield csvLines(rows);
}
