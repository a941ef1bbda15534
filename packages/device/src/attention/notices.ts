import type { Notice } from '@stockbook/domain/model/notice';
import { RECORDS, type RowOf, type TableName } from '@stockbook/domain/model/tables';
import { NAMED_TABLES } from '@stockbook/domain/model/setup';
import type { Device } from '../device';
import { changeFarm, type FarmChange } from '../farm-change';
import type { FarmCopy } from '../store/farm-copy';
import { readRows } from '../store/rows';
import { selectBodies } from '../store/sqlite';

type Subject = Pick<Notice, 'topic' | 'rowId' | 'otherId' | 'detail'>;

/** Two devices may each raise the same notice. */
function keyOf({ topic, rowId, otherId, detail }: Subject): string {
  return [topic, rowId, otherId, detail].join();
}

export function raiseNotices(change: FarmChange, subjects: readonly Subject[]): Promise<void> {
  const notices = subjects.map((subject) => ({
    after: change.version('notices', undefined, subject),
  }));
  return change.write('notices', notices);
}

/** The open ones, newest first. `only` is a condition on `notice`, its row in `farm_rows`. */
export async function readNotices(
  { sql, copy }: FarmCopy,
  topic: string,
  most: number,
  only = 'TRUE',
): Promise<Notice[]> {
  const notices = await selectBodies<Notice>(
    sql,
    `SELECT body FROM farm_rows AS notice INDEXED BY open_notices
     WHERE copy = ? AND table_name = 'notices' AND body ->> '$.settled' IS NULL
       AND body ->> '$.topic' = ? AND ${only} ORDER BY rowid DESC LIMIT ?`,
    [copy, topic, most],
  );
  return [...new Map(notices.map((notice) => [keyOf(notice), notice])).values()];
}

export function settleNotice(device: Device, farmId: string, notice: Notice): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    const ofRow = await selectBodies<Notice>(
      change.sql,
      `SELECT body FROM farm_rows INDEXED BY rows_by_parent
       WHERE copy = ? AND parent_id = ? AND table_name = 'notices'`,
      [change.copy, notice.rowId],
    );
    for (const { id } of ofRow.filter((each) => !each.settled && keyOf(each) === keyOf(notice))) {
      await change.edit('notices', id, { settled: true });
    }
  });
}

/** A row that the app changed by itself, because of what two devices did between them. */
export interface PutRight extends Notice {
  table: TableName;
  row: RowOf<TableName>;
}

export function tellPutRight(
  change: FarmChange,
  rowIds: readonly string[],
  detail: string,
): Promise<void> {
  return raiseNotices(
    change,
    rowIds.map((rowId) => ({ topic: 'putRight', rowId, detail })),
  );
}

export async function readPutRight(farm: FarmCopy, most: number): Promise<PutRight[]> {
  const notices = await readNotices(farm, 'putRight', most);
  if (notices.length === 0) return [];
  const rows = new Map<string, Pick<PutRight, 'table' | 'row'>>();
  const ids = notices.map(({ rowId }) => rowId);
  for (const table of ['farms', ...NAMED_TABLES, RECORDS] as const) {
    for (const row of await readRows(farm, table, ids)) rows.set(row.id, { table, row });
  }
  return notices.flatMap((notice) => {
    const found = rows.get(notice.rowId);
    return found ? { ...notice, ...found } : [];
  });
}
