import type { RecordInput } from '../model/record';
import { Refusal } from '../values/refusal';

type Linked = 'stockTypeId' | 'toStockTypeId' | 'locationId' | 'toLocationId' | 'contactId';

/** A record as a file gives it: with names, which may be new to the farm, in place of ids. */
export interface ImportedRow {
  /** The row's number in the file. */
  row: number;
  /** From an export, of this farm or another. */
  id?: string;
  stockType: string;
  /** Absent for livestock. */
  unit?: string;
  toStockType?: string;
  location?: string;
  toLocation?: string;
  contact?: string;
  reconciled?: boolean;
  /** The farm that it was exported from kept it, though it took more than there was. */
  leftShortfall?: boolean;
  custom?: [label: string, value: string][];
  fields: Omit<RecordInput, Linked | 'customValues' | 'reconciledAt' | 'importId'>;
}

/** Something to tell the user about a row of the file. */
export interface RowNote {
  row: number;
  message: string;
}

/** Notes a row's refusal in place of throwing it, so that the user sees every problem at once. */
export function noteRefusal<Result>(
  notes: RowNote[],
  row: number,
  work: () => Result,
): Result | undefined {
  try {
    return work();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    notes.push({ row, message: error.message });
    return undefined;
  }
}

export function describeRowNote({ row, message }: RowNote): string {
  return `Row ${row}: ${message}`;
}
