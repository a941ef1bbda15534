import type { StockRecord } from '../model/record';

/** A new record has no `before`. A deleted one has an `after` with `deletedAt`. */
export interface RecordChange {
  before?: StockRecord;
  after: StockRecord;
  /** Its place in its day is known, and is not asked about. */
  placed?: boolean;
  /** The user has agreed to unlock `before`. */
  unreconcile?: boolean;
}
