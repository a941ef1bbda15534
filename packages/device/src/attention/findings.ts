import type { Finding } from '@stockbook/domain/ledger/findings';
import type { Device } from '../device';
import { changeFarm } from '../farm-change';
import type { FarmCopy } from '../store/farm-copy';
import { selectBodies } from '../store/sqlite';

/** Those that nobody has accepted, newest first. */
export function readFindings(
  { sql, copy }: FarmCopy,
  topic: Finding['topic'],
  most: number,
): Promise<Finding[]> {
  return selectBodies(
    sql,
    `SELECT json_object('topic', topic, 'quantityMilli', quantity_milli, 'record',
       json((SELECT body FROM records WHERE copy = ?1 AND id = record_id))) AS body
     FROM findings WHERE copy = ?1 AND topic = ?2 AND NOT EXISTS (
       SELECT 1 FROM farm_rows INDEXED BY rows_by_parent
       WHERE copy = ?1 AND parent_id = record_id AND table_name = 'notices'
         AND body ->> '$.topic' = ?2 AND body ->> '$.acceptedMilli' >= quantity_milli)
     ORDER BY date DESC, record_id DESC LIMIT ?3`,
    [copy, topic, most],
  );
}

/** They leave Needs attention on every device, and the records stay as they are. */
export function acceptFindings(
  device: Device,
  farmId: string,
  findings: readonly Finding[],
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    for (const { topic, record, quantityMilli: acceptedMilli } of findings) {
      await change.add('notices', { topic, rowId: record.id, acceptedMilli, settled: true });
    }
  });
}
