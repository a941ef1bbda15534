import type { AnimalFields } from '../model/animal';
import type { Fee, FieldWith, RecordInput } from '../model/record';
import type { Format } from '../values/format';
import { Refusal } from '../values/refusal';
import type { SetupEntry } from './setup-entries';

type Reference = FieldWith<{ holds: 'reference' }>;
type OfDocket = 'docketId' | 'docketPart' | 'docketFees' | 'amountPaidCents';

/** An animal as a file gives it. With neither tag, it is just one head of its record. */
export interface ImportedAnimal {
  row: number;
  eid?: string;
  vid?: string;
  /** From an export. It settles which animal this is, whatever its tags. */
  key?: string;
  traits?: AnimalFields;
  dam?: string;
  sire?: string;
  weightMilli?: number;
}

/** A record as a file gives it: with names, which may be new to the farm, in place of ids. */
export interface ImportedRow {
  /** The row's number in the file. */
  row: number;
  /** From an export, of this farm or another. */
  id?: string;
  stockType: string;
  /** Absent for livestock. */
  unit?: string;
  /** The row says outright that it counts head. */
  inHead?: boolean;
  location?: string;
  toLocation?: string;
  /** For the other fields that refer to a row. */
  names: Partial<Record<Reference, string>>;
  reconciled?: boolean;
  /** The farm that it was exported from kept it, though it took more than there was. */
  leftShortfall?: boolean;
  animals?: ImportedAnimal[];
  setup?: SetupEntry[];
  custom?: [label: string, value: string][];
  /** Rows with one `key` are one docket, in the order of their `line`. */
  docket?: { key: string; name?: string; line: number; fees: Fee[]; amountPaidCents?: number };
  /** What the row itself gave, where the other rows of its docket have added to that. */
  alone?: Pick<RecordInput, 'reference' | 'contactId'>;
  fields: Omit<RecordInput, Reference | OfDocket | 'customValues' | 'reconciledAt' | 'importId'>;
}

/** What is so of a file as a whole. */
export interface FileFacts {
  /** The file does not name its stock type. */
  stockTypeGiven?: boolean;
  /** How its rows came by a location that it does not name. */
  locationGiven?: 'assumed' | 'answered';
  /** Its headings, such as Item and Qty, suit supplies as well as animals. */
  listsItems?: boolean;
}

/** Something to tell the user about a row of the file. */
export interface RowNote {
  row: number;
  message: string;
  /** The column or field at fault, where one is. */
  field?: string;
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
    const field = error.problems[0]?.field;
    notes.push({ row, message: error.message, ...(field && { field }) });
    return undefined;
  }
}

const MOST_ROWS_NAMED = 4;

/** "Row 2", "Rows 2 and 5", "Rows 2, 5, 6 and 140 more" */
export function describeRows(notes: readonly { row: number }[], format: Format): string {
  const rows = [...new Set(notes.map(({ row }) => row))].sort((a, b) => a - b);
  const named = rows.slice(0, Math.min(rows.length, MOST_ROWS_NAMED) - 1);
  const rest = rows.length - named.length;
  const last = rest > 1 ? `${format.count(rest)} more` : String(rows.at(-1));
  return named.length > 0 ? `Rows ${named.join(', ')} and ${last}` : `Row ${last}`;
}

export function describeRowNote({ row, message }: RowNote): string {
  return `Row ${row}: ${message}`;
}
