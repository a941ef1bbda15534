import type { CustomField } from '@stockbook/domain/model/stock-type';
import type { DateOrder } from '../sheet/dates';
import type { Cell, Sheet, SheetRow } from '../sheet/sheet';
import type { Field } from './fields';
import type { Units } from './units';

/** A row of the file, or one that a step has made from it. */
export type TableRow = SheetRow;

/** A sheet without its titles and empty rows. */
export interface Table {
  sheet: Sheet;
  /** The cells above the header. */
  titles: Cell[];
  headers: string[];
  rows: readonly TableRow[];
  /** How many of the headers are known ones. */
  recognised: number;
  /** What a scale's line of field codes says. */
  coded?: { fields: (Field | undefined)[]; dateOrder?: DateOrder };
}

export interface Column {
  index: number;
  header: string;
  /** The key of the answer that maps it. */
  key: string;
  sample: Cell | undefined;
  units: Units;
  /** With neither of these, the column is left out. */
  field?: Field;
  custom?: Pick<CustomField, 'label' | 'type'>;
  /** Leaving it out would lose figures, and reading it would be a guess. */
  unclear?: boolean;
}
