import type { Notice } from '@stockbook/domain/model/notice';
import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import { compareWorthKeeping, likenessOf } from '@stockbook/domain/records/doubles';
import { groupBy } from '@stockbook/domain/values/group-by';
import type { FarmChange } from '../farm-change';
import { forgetUnshared, readUnsharedLike } from '../records/unshared';
import type { FarmCopy } from '../store/farm-copy';
import { readRows } from '../store/rows';
import { raiseNotices, readNotices } from './notices';

/** Two records that are alike, made on devices that had not seen each other's. */
export interface LikelyDouble extends Notice {
  kept: StockRecord;
  spare: StockRecord;
}

/** Pairs records that have just been fetched with those made here that their makers cannot have seen. */
export async function noteDoubles(
  change: FarmChange,
  fetched: readonly StockRecord[],
): Promise<void> {
  const unshared = await readUnsharedLike(change, fetched);
  if (unshared.length === 0) return;
  const alike = groupBy(unshared, likenessOf);
  const pairs = fetched.flatMap((record) => {
    const own = alike.get(likenessOf(record))?.shift();
    return own ? [[own.id, record.id].sort() as [string, string]] : [];
  });
  await forgetUnshared(change, pairs.flat());
  await raiseNotices(
    change,
    pairs.map(([rowId, otherId]) => ({ topic: 'double', rowId, otherId })),
  );
}

const BOTH_IN_THE_BOOK = `2 = (SELECT count(*) FROM records WHERE records.copy = notice.copy
  AND records.id IN (notice.parent_id, notice.body ->> '$.otherId') AND records.deleted_at IS NULL)`;

export async function readDoubles(farm: FarmCopy, most: number): Promise<LikelyDouble[]> {
  // Those that were edited until they differ stay open, and must not crowd out the rest.
  for (let asked = most; ; asked *= 4) {
    const notices = await readNotices(farm, 'double', asked, BOTH_IN_THE_BOOK);
    const ids = notices.flatMap(({ rowId, otherId = '' }) => [rowId, otherId]);
    const records = ids.length > 0 ? await readRows(farm, RECORDS, ids) : [];
    const doubles = notices.flatMap((notice) => {
      const pair = records.filter(({ id }) => id === notice.rowId || id === notice.otherId);
      const [kept, spare] = pair.sort(compareWorthKeeping);
      return kept && spare && likenessOf(kept) === likenessOf(spare)
        ? { ...notice, kept, spare }
        : [];
    });
    if (doubles.length >= most || notices.length < asked) return doubles.slice(0, most);
  }
}
