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

/** The patch that leaves `current` with the fields of `version`, and no others. */
export function replacing(
  current: StockRecord | undefined,
  version: StockRecord | undefined,
): Partial<StockRecord> {
  const cleared = Object.keys(current ?? {}).map((field) => [field, undefined] as const);
  return { ...Object.fromEntries(cleared), ...version };
}
