import type { Trail } from '@stockbook/domain/ledger/trail';
import type { FarmCopy } from '../store/farm-copy';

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
