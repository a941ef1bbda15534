import type { QuietMonths, Stretch } from '../ledger/quiet-months';
import type { Position } from '../ledger/placement';
import type { Animal } from '../model/animal';
import type { RecordKind, StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import type { Day } from '../values/day';
import type { Format } from '../values/format';

export type RecordPatch = Partial<Omit<StockRecord, 'id'>>;

/** It takes in every changed record, and runs to the last record unless `later` goes on from it. */
export interface History extends Stretch {
  later?: QuietMonths & {
    /** To the last record, from one of the months or else from their end. */
    rest(from?: Day): Promise<Stretch>;
  };
}

/** The stored farm, as the check reads it. No list has deleted records in it. */
export interface Book {
  setup: Setup;
  format: Format;
  today: Day;
  nowMs: number;
  /** From before the first of these versions, for all the stock that they can affect. */
  history(versions: readonly StockRecord[]): Promise<History>;
  record(id: string): Promise<StockRecord | undefined>;
  animals(ids: readonly string[]): Promise<Animal[]>;
  /** In order. */
  recordsOn(day: Day, kinds: readonly RecordKind[]): Promise<StockRecord[]>;
  /** Every opening record in order, or none if none comes after `point`. */
  openings(point?: Position): Promise<StockRecord[]>;
  /** Those that cover fewer than they name, or that came after a deleted record like `arrival`. */
  treatmentsMissingStock(arrival: StockRecord): Promise<StockRecord[]>;
  /** The latest other record of its type with a price or a live weight, up to its date. */
  lastWith(figure: 'price' | 'weight', record: StockRecord): Promise<StockRecord | undefined>;
  /** A stamped version of a record, not yet written. */
  version(before: StockRecord | undefined, patch: RecordPatch, id?: string): StockRecord;
}
