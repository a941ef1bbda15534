import type { ReportRow, Table } from '@stockbook/domain/reports/view/report-view';
import { type ShowValue, typeInTotal } from '@stockbook/domain/reports/view/show-value';
import { recordsOpener } from '../open-records';

export interface Fact {
  label: string;
  text: string | undefined;
}

/** One row of a report's table, as words by column key. */
export class RowReader {
  constructor(
    readonly table: Table,
    private readonly cells: ReportRow,
    private readonly show: ShowValue,
  ) {}

  get isTotal(): boolean {
    return this.cells === this.table.total;
  }

  get name(): string {
    return this.text('name') ?? '';
  }

  number(key: string): number {
    return Number(this.cells[key]?.value ?? 0);
  }

  text(key: string): string | undefined {
    const cell = this.cells[key];
    const type = this.table.columns.find((column) => column.key === key)?.type;
    return cell && type && this.show(this.isTotal ? typeInTotal(type) : type, cell.value);
  }

  facts(...keys: string[]): Fact[] {
    return keys.map((key) => ({
      label: this.table.columns.find((column) => column.key === key)?.label ?? '',
      text: this.text(key),
    }));
  }

  opener(key: string): (() => void) | undefined {
    return recordsOpener(this.cells[key]);
  }
}

export interface ReportRowProps {
  row: RowReader;
}
