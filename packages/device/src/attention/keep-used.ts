import { idsOf } from '@stockbook/domain/model/row';
import { NAMED_TABLES } from '@stockbook/domain/model/setup';
import { RECORDS } from '@stockbook/domain/model/tables';
import { deletedInOrder, mergedInto } from '@stockbook/domain/setup/deleted-rows';
import type { Merge } from '@stockbook/domain/setup/merge';
import type { FarmChange } from '../farm-change';
import { repointRows } from '../setup/merge';
import { readReferringRows, usedAmong } from '../setup/usage';
import { readRows } from '../store/rows';
import { tellPutRight } from './notices';

async function followMerge(change: FarmChange, merge: Merge): Promise<void> {
  const rows = await readReferringRows(change, merge.from.id);
  await repointRows(change, merge, rows);
  const records = await readRows(change, RECORDS, idsOf(rows));
  await tellPutRight(
    change,
    records.flatMap(({ id, kind, deletedAt }) => (kind === 'count' && !deletedAt ? id : [])),
    `It was a count of ${merge.from.name}, which another device merged. It now stands for all of ${merge.into.name}.`,
  );
}

/** One device deleted a type, location or contact while another used it. */
export async function keepUsed(change: FarmChange, ids: readonly string[]): Promise<void> {
  for (const table of NAMED_TABLES) {
    const deleted = deletedInOrder(await readRows(change, table, ids));
    const used = await usedAmong(change, idsOf(deleted));
    for (const from of deleted) {
      if (!used.includes(from.id)) continue;
      const into = mergedInto(from, await change.setup());
      if (into) await followMerge(change, { table, from, into });
      else {
        await change.undelete(table, from.id);
        await tellPutRight(
          change,
          [from.id],
          'One device deleted it while another used it, so it is back.',
        );
      }
    }
  }
}
