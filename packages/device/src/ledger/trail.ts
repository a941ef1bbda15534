import type { Trail } from '@stockbook/domain/ledger/trail';
import type { DayRange } from '@stockbook/domain/values/day';
import type { FarmCopy } from '../store/farm-copy';
import { OF_STOCK_TYPES, stockTypeFilter } from './checkpoints';

const RECORD_IDS = { findings: 'record_id', passages: `body ->> '$.id'` };

/** Of these types and records, or of all where they are not given. */
export async function forgetTrail(
  { sql, copy }: FarmCopy,
  { from, to }: DayRange,
  stockTypeIds?: readonly string[],
  recordIds?: readonly string[],
): Promise<void> {
  for (const [table, recordId] of Object.entries(RECORD_IDS)) {
    await sql.run(
      `DELETE FROM ${table} WHERE copy = ?1 AND ${OF_STOCK_TYPES} AND date BETWEEN ?3 AND ?4
         AND (?5 IS NULL OR ${recordId} IN (SELECT value FROM json_each(?5)))`,
      [copy, stockTypeFilter(stockTypeIds), from, to, recordIds ? JSON.stringify(recordIds) : null],
    );
  }
}

export async function writeTrail(
  { sql, copy }: FarmCopy,
  { findings, passages }: Trail,
): Promise<void> {
  if (findings.length > 0) {
    await sql.run(
      `REPLACE INTO findings
       SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
      [copy, JSON.stringify(findings)],
    );
  }
  if (passages.length > 0) {
    await sql.run(
      `INSERT INTO passages
       SELECT ?, value ->> '$.date', value ->> '$.stockTypeId', value FROM json_each(?)`,
      [copy, JSON.stringify(passages)],
    );
  }
}
