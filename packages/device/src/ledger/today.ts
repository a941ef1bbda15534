import { type Balance, balanceOf } from '@stockbook/domain/ledger/balance';
import type { Holding } from '@stockbook/domain/ledger/holding';
import { ledgerAsAt } from '@stockbook/domain/ledger/source';
import type { Day } from '@stockbook/domain/values/day';
import type { FarmCopy } from '../store/farm-copy';
import { readCheckpoint } from './checkpoints';
import { readInOrder, readSpan } from './read-records';

/**
 * The stored holdings follow every record. When a wrong clock has dated some ahead, this gives the
 * holdings without those, with the places that stock has left.
 */
export async function readHoldingsIfAhead(
  farm: FarmCopy,
  today: Day,
): Promise<Holding[] | undefined> {
  const span = await readSpan(farm);
  if (!span || span.to <= today) return undefined;
  const ledger = await ledgerAsAt(
    {
      span: () => Promise.resolve(span),
      checkpoint: (day, extent) => readCheckpoint(farm, day, undefined, extent),
      records: (range) => readInOrder(farm, range),
    },
    today,
    'everHeld',
  );
  return ledger.everHeld();
}

export async function readBalancesIfAhead(
  farm: FarmCopy,
  today: Day,
): Promise<Balance[] | undefined> {
  return (await readHoldingsIfAhead(farm, today))?.map(balanceOf);
}
