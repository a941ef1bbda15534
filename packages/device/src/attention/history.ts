import type { HistoryStep, Revision } from '@stockbook/domain/model/revision';
import type { Row } from '@stockbook/domain/model/row';
import type { RowOf, TableName } from '@stockbook/domain/model/tables';
import { historySteps } from '@stockbook/protocol/sync/history';
import type { FarmCopy } from '../store/farm-copy';
import { requireRow } from '../store/rows';
import { selectBodies } from '../store/sqlite';

/** Newest first. */
export function readRevisions({ sql, copy }: FarmCopy, id: string): Promise<Revision[]> {
  return selectBodies(
    sql,
    `SELECT body FROM farm_rows INDEXED BY rows_by_parent
     WHERE copy = ? AND parent_id = ? AND table_name = 'revisions'
     ORDER BY body ->> '$.version.updatedAt' DESC, body ->> '$.outcome'`,
    [copy, id],
  );
}

export async function readHistory<Table extends TableName>(
  farm: FarmCopy,
  table: Table,
  id: string,
): Promise<HistoryStep<RowOf<Table>>[]> {
  const revisions: HistoryStep<Row>[] = await readRevisions(farm, id);
  return historySteps(await requireRow(farm, table, id), revisions as HistoryStep<RowOf<Table>>[]);
}
