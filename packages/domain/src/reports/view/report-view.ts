import type { ColourName } from '../../look/colours';
import type { Farm } from '../../model/farm';
import type { RecordFilter } from '../../records/filter';
import type { Day, DayRange } from '../../values/day';

/**
 * What a value is. `day` and `month` are a Day, `quantity` is in thousandths and `money` in cents;
 * `weight` and `gain` are in the farm's unit, already rounded, and a `percent` of 43.3 is 43.3%.
 * `tenths` is a plain figure, already rounded to 1 decimal, and a `rate` is money in ten-thousandths.
 */
export type ValueType =
  | 'text'
  | 'day'
  | 'month'
  | 'count'
  | 'quantity'
  | 'money'
  | 'rate'
  | 'weight'
  | 'gain'
  | 'percent'
  | 'tenths';

export interface Column {
  key: string;
  label: string;
  type: ValueType;
  /** In a statement, whether the figure adds to the balance or comes off it. */
  sign?: '+' | '−';
}

export interface Cell {
  value: string | number;
  /** The records behind the figure. */
  records?: RecordFilter;
  /** Or the one record. */
  recordId?: string;
  /** Or the tagged animal. */
  animalId?: string;
}

/** By column key. A cell with nothing to say is absent. */
export type ReportRow = Partial<Record<string, Cell>>;

/** A run of a table's rows, such as one species. */
export interface RowGroup {
  title?: string;
  size: number;
  subtotal?: ReportRow;
}

export interface Table {
  key: string;
  title: string;
  columns: Column[];
  rows: ReportRow[];
  /** Between them they hold all the rows, in order. */
  groups?: RowGroup[];
  total?: ReportRow;
}

/** One way to cut the report. A screen shows one at a time, and a file holds them all. */
export interface Section {
  key: string;
  label: string;
  tables: Table[];
}

export interface Headline extends Cell {
  label: string;
  type: ValueType;
}

export interface Chart {
  key: string;
  title: string;
  /** Bars stand side by side, one group to a day. A line's points are placed by their dates. */
  kind: 'bars' | 'line' | 'steps';
  type: 'count' | 'money' | 'weight';
  days: Day[];
  /** For bars that stand for something else than months. There are then no days. */
  bands?: string[];
  /** Each has a value for every day or band. */
  series: { label: string; tone: 'green' | 'soil'; values: number[] }[];
}

/** When each paddock was grazed, and by what. */
export interface Rotation {
  title: string;
  range: DayRange;
  key: { label: string; tone: ColourName }[];
  /** A spell runs between two counts of days from the range's start. `by` are places in the key. */
  paddocks: { name: string; spells: { start: number; end: number; by: number[] }[] }[];
}

export interface ReportBody {
  headlines: Headline[];
  charts: Chart[];
  rotation?: Rotation;
  /** None when the range holds nothing to report. */
  sections: Section[];
  /** What makes the figures incomplete, for the reader's attention. */
  warnings: string[];
  /** How the figures are worked out. */
  notes: string[];
}

/** A report as the phone, the website, the PDF and the CSV all draw it. It is plain JSON. */
export interface ReportView extends ReportBody {
  title: string;
  farm: Pick<Farm, 'name' | 'currency' | 'weightUnit'>;
  range: DayRange;
  /** What to say in place of the sections when there are none. */
  whenEmpty: string;
}

export const NOTHING: ReportBody = {
  headlines: [],
  charts: [],
  sections: [],
  warnings: [],
  notes: [],
};

export function cell(value: Cell['value'] | undefined, records?: RecordFilter): Cell | undefined {
  return value === undefined ? undefined : { value, records };
}

/** Leaves out each column that no row has a value for, such as carcass weights on a store farm. */
export function withoutBlankColumns(table: Table, kept: readonly string[] = []): Table {
  const used = ({ key }: Column): boolean =>
    kept.includes(key) || table.rows.some((row) => row[key]);
  return { ...table, columns: table.columns.filter(used) };
}
