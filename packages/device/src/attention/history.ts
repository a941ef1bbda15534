import type { HistoryStep } from '@stockbook/domain/model/revision';
import type { RowOf, TableName } from '@stockbook/domain/model/tables';
import { historySteps } from '@stockbook/protocol/sync/history';
import type { FarmCopy } from '../store/farm-copy';
import { requireRow } from '../store/rows';
import { selectBodies } from '../store/sqlite';

export async function readHistory<Table extends TableName>(
  farm: FarmCopy,
  table: Table,
  id: string,
): Promise<HistoryStep<RowOf<Table>>[]> {
  type Step = HistoryStep<RowOf<Table>>;
  const revisions = await selectBodies<Step>(
    farm.sql,
    `SELECT body FROM farm_rows INDEXED BY rows_by_parent
     WHERE copy = ? AND parent_id = ? AND table_name = 'revisions'
     ORDER BY body ->> '$.version.updatedAt' DESC, body ->> '$.outcome'`,
    [farm.copy, id],
  );
  return historySteps(await requireRow(farm, table, id), revisions);
}
