import type { Asking } from '@stockbook/domain/corrections/question';
import type { Balance } from '@stockbook/domain/ledger/balance';
import { groupMeant } from '@stockbook/domain/ledger/cohort';
import { groupsOf } from '@stockbook/domain/ledger/groups';
import type { RecordInput, StockRecord } from '@stockbook/domain/model/record';
import { compareNames, type Setup } from '@stockbook/domain/model/setup';
import { isLivestock } from '@stockbook/domain/model/stock-type';
import type { Day } from '@stockbook/domain/values/day';
import { sumOfQuantities } from '@stockbook/domain/values/decimal';
import { groupBy } from '@stockbook/domain/values/group-by';
import { refuse } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { changeFarm, type FarmChange } from '../farm-change';
import { endOfDay, readBalancesBefore, readLedgerBefore } from './balances-before';
import { writeRecords } from './write-records';

export interface PaddockMove {
  date: Day;
  locationId?: string;
  toLocationId?: string;
  /** The `lotKey` of each lot to leave behind. */
  staying?: readonly string[];
}

/** A mob, or what there is of a stock type outside any. */
export type Lot = Pick<RecordInput, 'stockTypeId' | 'quantityMilli' | 'mob'>;

export function lotKey({ stockTypeId, mob }: Lot): string {
  return stockTypeId + (groupMeant({ mob }) ?? '');
}

/** The livestock at a location, in name order. Hay and diesel do not walk through the gate. */
export function lotsAt(
  balances: readonly Balance[],
  locationId: string | undefined,
  setup: Setup,
): Lot[] {
  return balances
    .filter(
      (held) => held.locationId === locationId && isLivestock(setup.stockType(held.stockTypeId)),
    )
    .sort((a, b) =>
      compareNames(setup.stockTypeName(a.stockTypeId), setup.stockTypeName(b.stockTypeId)),
    )
    .flatMap(({ stockTypeId, quantityMilli, mobs = [] }) => {
      const unnamed = { quantityMilli: quantityMilli - sumOfQuantities(mobs) };
      return [...mobs, unnamed].map((lot) => ({ stockTypeId, ...lot }));
    })
    .filter(({ quantityMilli }) => quantityMilli > 0);
}

/** A stock type goes whole, or group by group when some of it stays. */
async function stockMoving(
  change: FarmChange,
  { date, locationId, staying = [] }: PaddockMove,
): Promise<Lot[]> {
  const balances = await readBalancesBefore(change, endOfDay(date));
  const here = lotsAt(balances, locationId, await change.setup());
  const moves = (lot: Lot): boolean => !staying.includes(lotKey(lot));
  const moving: Lot[] = [];
  for (const [stockTypeId, lots] of groupBy(here, (lot) => lot.stockTypeId)) {
    if (lots.every(moves)) {
      moving.push({ stockTypeId, quantityMilli: sumOfQuantities(lots) });
    } else if (lots.some(moves)) {
      const ledger = await readLedgerBefore(change, endOfDay(date));
      const groups = groupsOf(ledger.holding({ stockTypeId, locationId }), date);
      const each = groups.map(({ which, quantityMilli }) => ({
        stockTypeId,
        quantityMilli,
        ...which,
      }));
      moving.push(...each.filter(moves));
    }
  }
  return moving;
}

/** Transfers what is in a paddock as the day ends: all of it, or none. */
export function moveWholePaddock(
  device: Device,
  farmId: string,
  move: PaddockMove,
  asking?: Asking,
): Promise<StockRecord[]> {
  const { date, locationId, toLocationId } = move;
  return changeFarm(device, farmId, async (change) => {
    const lines = (await stockMoving(change, move)).map((stock) => ({
      patch: { kind: 'transfer' as const, date, locationId, toLocationId, ...stock },
    }));
    if (lines.length === 0) refuse('locationId', 'There is no livestock to move from here.');
    return writeRecords(change, lines, asking);
  });
}
