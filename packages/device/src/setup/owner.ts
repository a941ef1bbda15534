import { isOwnStock, type StockType } from '@stockbook/domain/model/stock-type';
import { suitsOwner } from '@stockbook/domain/records/defaults';
import { KINDS, RECORD_KINDS, type RecordKind } from '@stockbook/domain/records/kinds';
import { refuse } from '@stockbook/domain/values/refusal';
import type { FarmCopy } from '../store/farm-copy';

/** An owner is for a type's whole history, so it cannot become one that a record contradicts. */
export async function checkOwner(
  { sql, copy }: FarmCopy,
  before: StockType,
  after: StockType,
): Promise<void> {
  if (before.ownerId === after.ownerId) return;
  const against = RECORD_KINDS.filter((kind) => kind === 'reclass' || !suitsOwner(after, kind));
  const [found] = await sql.all<{ kind: RecordKind }>(
    `SELECT kind FROM records WHERE copy = ?1 AND deleted_at IS NULL
       AND ?2 IN (stock_type_id, to_stock_type_id) AND kind IN (SELECT value FROM json_each(?3)) LIMIT 1`,
    [copy, before.id, JSON.stringify(against)],
  );
  if (!found) return;
  const whose = isOwnStock(after) ? 'your own' : 'this owner’s';
  refuse(
    'ownerId',
    `${before.name} has “${KINDS[found.kind].label}” records, so its owner is fixed. Add another stock type for ${whose}.`,
  );
}
