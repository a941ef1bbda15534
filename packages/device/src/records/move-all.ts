import type { Asking } from '@stockbook/domain/corrections/question';
import type { Balance } from '@stockbook/domain/ledger/balance';
import type { StockRecord } from '@stockbook/domain/model/record';
import { compareNames, type Setup } from '@stockbook/domain/model/setup';
import { isLivestock } from '@stockbook/domain/model/stock-type';
import type { Day } from '@stockbook/domain/values/day';
import { refuse } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { changeFarm } from '../farm-change';
import { endOfDay, readBalancesBefore } from './balances-before';
import { writeRecords } from './write-records';

export interface PaddockMove {
  date: Day;
  locationId?: string;
  toLocationId?: string;
  /** Stock types to leave behind. */
  stayingTypeIds?: readonly string[];
}

/** The livestock at a location, in name order. Hay and diesel do not walk through the gate. */
export function mobsAt(
  balances: readonly Balance[],
  locationId: string | undefined,
  setup: Setup,
): Balance[] {
  return balances
    .filter((held) => held.locationId === locationId && held.quantityMilli > 0)
    .filter((held) => isLivestock(setup.stockType(held.stockTypeId)))
    .sort((a, b) =>
      compareNames(setup.stockTypeName(a.stockTypeId), setup.stockTypeName(b.stockTypeId)),
    );
}

/** One transfer for each stock type in a paddock as the day ends: all of them, or none. */
export function moveWholePaddock(
  device: Device,
  farmId: string,
  { stayingTypeIds = [], ...move }: PaddockMove,
  asking?: Asking,
): Promise<StockRecord[]> {
  return changeFarm(device, farmId, async (change) => {
    const setup = await change.setup();
    const balances = await readBalancesBefore(change, endOfDay(move.date));
    const mobs = mobsAt(balances, move.locationId, setup).filter(
      ({ stockTypeId }) => !stayingTypeIds.includes(stockTypeId),
    );
    if (mobs.length === 0) refuse('locationId', 'There is no livestock to move from here.');

    const lines = mobs.map(({ stockTypeId, quantityMilli }) => ({
      patch: { ...move, kind: 'transfer' as const, stockTypeId, quantityMilli },
    }));
    return writeRecords(change, lines, asking);
  });
}
