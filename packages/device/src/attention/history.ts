import type { Revision } from '@stockbook/domain/model/revision';
import type { RowOf, TableName } from '@stockbook/domain/model/tables';
import { accountsFor } from '@stockbook/protocol/sync/conflict';
import type { FarmCopy } from '../store/farm-copy';
import { requireRow } from '../store/rows';
import { selectBodies } from '../store/sqlite';

export interface HistoryStep<Version> {
  version: Version;
  /** The version that it changed. The first has none. */
  madeFrom?: Version;
  outcome: Revision['outcome'] | 'current';
}

/** Every version of a row: the current one, and then the others from newest to oldest. */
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
  const current: Step = { version: await requireRow(farm, table, id), outcome: 'current' };
  // Each device that changed a version kept it, so one may be here twice.
  const byName = new Map<string, Step>();
  for (const { version, outcome } of [current, ...revisions]) {
    const name = `${version.updatedAt} ${version.updatedBy}`;
    if (!byName.has(name)) byName.set(name, { version, outcome });
  }
  const replaced = revisions.filter(({ outcome }) => outcome === 'replaced');
  return [...byName.values()].map((step) => ({
    ...step,
    madeFrom: replaced.find(
      ({ version }) =>
        version.updatedAt < step.version.updatedAt && accountsFor(step.version, version),
    )?.version,
  }));
}
