import { Ledger } from '@stockbook/domain/ledger/ledger';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Row } from '@stockbook/domain/model/row';
import { RECORDS, type RowOf, type TableName } from '@stockbook/domain/model/tables';
import { KINDS } from '@stockbook/domain/records/kinds';
import {
  type Merge,
  mergedRecord,
  mergedRow,
  reasonNotToMerge,
  repointed,
} from '@stockbook/domain/setup/merge';
import { monthsOf } from '@stockbook/domain/values/day';
import { groupBy } from '@stockbook/domain/values/group-by';
import { refuse } from '@stockbook/domain/values/refusal';
import type { OnProgress } from '@stockbook/domain/values/steps';
import { closedThrough } from '@stockbook/domain/year-end/closed-through';
import type { Device } from '../device';
import { changeFarm, type FarmChange, type Patch } from '../farm-change';
import { readInOrder, readSpan } from '../ledger/read-records';
import type { FarmCopy } from '../store/farm-copy';
import { readRows, requireRow } from '../store/rows';
import { readReferringRows, type RowName } from './usage';

const ROWS_PER_WRITE = 500;

/** How many records a merge would touch in each way. */
export interface MergePlan {
  records: number;
  reconciled: number;
  /** Moves from one of the two to the other. */
  between: number;
  /** Counts of either. */
  counts: number;
}

async function isInClosedYear(farm: FarmCopy, id: string): Promise<boolean> {
  const last = closedThrough(await requireRow(farm, 'farms', farm.farmId));
  if (!last) return false;
  const found = await farm.sql.all(
    'SELECT 1 FROM records WHERE copy = ? AND deleted_at IS NULL AND date <= ? AND body GLOB ? LIMIT 1',
    [farm.copy, last, `*${id}*`],
  );
  return found.length > 0;
}

export async function planMerge(farm: FarmCopy, merge: Merge): Promise<MergePlan> {
  const { sql, copy } = farm;
  const reason = reasonNotToMerge(merge);
  if (reason) refuse('', reason);
  if (await isInClosedYear(farm, merge.from.id)) {
    refuse(
      '',
      `${merge.from.name} has records in a closed year. Merge the other into this one, or reopen the year under Year end.`,
    );
  }
  const plans = await sql.all<MergePlan>(
    `SELECT total(body GLOB ?2) AS records,
       total(reconciled_at IS NOT NULL AND body GLOB ?2) AS reconciled,
       total(body GLOB ?2 AND body GLOB ?3) AS "between", total(kind = 'count' AND ?4) AS counts
     FROM records WHERE copy = ?1 AND deleted_at IS NULL
       AND (body GLOB ?2 OR kind = 'count' AND body GLOB ?3)`,
    [copy, `*${merge.from.id}*`, `*${merge.into.id}*`, Number(merge.table !== 'contacts')],
  );
  return (plans as [MergePlan])[0];
}

/** For each count of one of the two, what the other held of the same stock just then. */
async function readUncounted(farm: FarmCopy, { from, into }: Merge): Promise<Map<string, number>> {
  const otherOf = new Map<string | undefined, string>([
    [from.id, into.id],
    [into.id, from.id],
  ]);
  const span = await readSpan(farm);
  const ledger = new Ledger();
  const uncounted = new Map<string, number>();
  for (const month of span ? monthsOf(span) : []) {
    for (const record of await readInOrder(farm, month)) {
      ledger.apply(record);
      if (KINDS[record.kind].effect !== 'set') continue;
      const { stockTypeId, locationId } = record;
      if (!otherOf.has(stockTypeId) && !otherOf.has(locationId)) continue;
      const quantityMilli = ledger.meantBy({
        ...record,
        stockTypeId: otherOf.get(stockTypeId) ?? stockTypeId,
        locationId: otherOf.get(locationId) ?? locationId,
      });
      if (quantityMilli !== 0) uncounted.set(record.id, quantityMilli);
    }
  }
  return uncounted;
}

/** Has these rows refer to `into` in place of `from`. A reconciled record stays so: no figure changes. */
export async function repointRows(
  change: FarmChange,
  merge: Merge,
  rows: readonly RowName[],
  onProgress?: OnProgress,
): Promise<void> {
  const patchOf = (table: TableName, row: Row): Patch<TableName> | undefined => {
    if (table !== RECORDS) return repointed(row, merge);
    const removal = row.deletedAt ? undefined : { deletedAt: change.device.now() };
    return mergedRecord(row as StockRecord, merge) ?? removal;
  };
  let done = 0;
  for (const [table, ofTable] of groupBy(rows, (row) => row.table)) {
    for (let start = 0; start < ofTable.length; start += ROWS_PER_WRITE) {
      const ids = ofTable.slice(start, start + ROWS_PER_WRITE).map(({ id }) => id);
      const edits = (await readRows(change, table, ids)).flatMap((before: RowOf<TableName>) => {
        const patch = patchOf(table, before);
        return patch ? { before, after: change.version(table, before, patch) } : [];
      });
      await change.write(table, edits);
      onProgress?.((done += ids.length) / rows.length);
    }
  }
}

interface MergeOptions {
  /** The counts of each were of both together, as when two people named one paddock. */
  countedTogether?: boolean;
  onProgress?: OnProgress;
}

/** Whole or not at all. A count of one takes in what the other held, so that no total changes. */
export function mergeNamed(
  device: Device,
  farmId: string,
  { table, ...chosen }: Merge,
  { countedTogether, onProgress }: MergeOptions = {},
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    const from = await requireRow(change, table, chosen.from.id);
    const into = await requireRow(change, table, chosen.into.id);
    const merge = { table, from, into };
    const { counts } = await planMerge(change, merge);
    for (const [id, uncountedMilli] of counts && !countedTogether
      ? await readUncounted(change, merge)
      : []) {
      const count = await requireRow(change, RECORDS, id);
      await change.edit(RECORDS, id, {
        ...mergedRecord(count, merge),
        quantityMilli: Math.max(0, count.quantityMilli + uncountedMilli),
      });
    }
    await change.edit(table, into.id, mergedRow(merge));
    await repointRows(change, merge, await readReferringRows(change, from.id), onProgress);
    await change.edit(table, from.id, { deletedAt: device.now(), mergedIntoId: into.id });
  });
}
