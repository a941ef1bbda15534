import type { Finding } from '@stockbook/domain/ledger/findings';
import type { FarmCopy } from '../store/farm-copy';

export async function writeFindings({ sql, copy }: FarmCopy, findings: Finding[]): Promise<void> {
  if (findings.length === 0) return;
  const rows = findings.map(({ topic, record, quantityMilli }) => [
    topic,
    record.date,
    record.id,
    record.stockTypeId,
    quantityMilli,
  ]);
  await sql.run(
    `REPLACE INTO findings
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    [copy, JSON.stringify(rows)],
  );
}
