/** Backup's limits. Each is well above what the app can make. */
export const SYNC_LIMITS = {
  batchRows: 500,
  /** A batch's body after decompression, and its text once it is unpacked. */
  batchBytes: 4 * 1024 * 1024,
  /** Characters of JSON. The largest real row is a boundary of 5,000 points. */
  rowSize: 400_000,
  /** Levels of arrays and objects in a row. */
  rowNesting: 8,
  cursors: 16,
  exceptedChanges: 100,
  /** Characters of JSON in a page, unless the device asks for less. */
  pageSize: 1_000_000,
} as const;
