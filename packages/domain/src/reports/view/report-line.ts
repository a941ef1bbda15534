import type { RecordFilter } from '../../records/filter';
import type { ReportRow, Table } from './report-view';
import { type ShowValue, typeInTotal } from './show-value';

/** A cell in words, under its column's label. A blank one has no text. */
export interface Fact {
  label: string;
  text: string | undefined;
  unit?: string;
  records?: RecordFilter;
  recordId?: string;
  animalId?: string;
}

/** A table's row as a phone shows it, where there is no room for columns. */
export interface ReportLine {
  title: string;
  detail?: string;
  /** It stands at the right, and a tap opens its records. */
  figure?: Fact;
  /** Plain words in place of a figure. */
  remark?: string;
  facts?: Fact[];
  /** Head in each age band. */
  ages?: number[];
  warning?: string;
  /** In place of the rest: a sum to follow down the page, whose last line is its result. */
  statement?: Fact[];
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
    return this.fact(key).text;
  }

  fact(key: string): Fact {
    const cell = this.cells[key];
    const { label = '', type } = this.table.columns.find((column) => column.key === key) ?? {};
    const text = cell && type && this.show(this.isTotal ? typeInTotal(type) : type, cell.value);
    const { records, recordId, animalId } = cell ?? {};
    return { label, text, records, recordId, animalId };
  }

  facts(...keys: string[]): Fact[] {
    return keys.map((key) => this.fact(key));
  }

  /** The columns of one type that are not blank, each with its sign. */
  statement(type: 'quantity' | 'money'): Fact[] {
    return this.table.columns
      .filter((column) => column.type === type && this.cells[column.key])
      .map(({ key, sign }) => ({
        ...this.fact(key),
        text: [sign, this.text(key)].filter(Boolean).join(' '),
      }));
  }
}
