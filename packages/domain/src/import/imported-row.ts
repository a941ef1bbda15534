import type { Fee, FieldWith, RecordInput } from '../model/record';
import { Refusal } from '../values/refusal';

type Reference = FieldWith<{ holds: 'reference' }>;
type OfDocket = 'docketId' | 'docketPart' | 'docketFees' | 'amountPaidCents';

/** A record as a file gives it: with names, which may be new to the farm, in place of ids. */
export interface ImportedRow {
  /** The row's number in the file. */
  row: number;
  /** From an export, of this farm or another. */
  id?: string;
  stockType: string;
  /** Absent for livestock. */
  unit?: string;
  location?: string;
  toLocation?: string;
  /** For the other fields that refer to a row. */
  names: Partial<Record<Reference, string>>;
  reconciled?: boolean;
  /** The farm that it was exported from kept it, though it took more than there was. */
  leftShortfall?: boolean;
  custom?: [label: string, value: string][];
  /** Rows with one `key` are one docket, in the order of their `line`. */
  docket?: { key: string; name?: string; line: number; fees: Fee[]; amountPaidCents?: number };
  fields: Omit<RecordInput, Reference | OfDocket | 'customValues' | 'reconciledAt' | 'importId'>;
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
