import { type Balance, balanceOf } from '@stockbook/domain/ledger/balance';
import {
  comparePositions,
  type Place,
  placeKey,
  type Position,
} from '@stockbook/domain/ledger/placement';
import { Ledger } from '@stockbook/domain/ledger/ledger';
import type { StockRecord } from '@stockbook/domain/model/record';
import { type Day, earlierDay } from '@stockbook/domain/values/day';
import { type Device, readFarm } from '../device';
import { readCheckpoint } from '../ledger/checkpoints';
import { countRecordsFrom, readInOrder } from '../ledger/read-records';
import { readBalances } from '../ledger/holdings';
import type { FarmCopy } from '../store/farm-copy';

/** The point after every entry of a day. */
export function endOfDay(date: Day): Position {
  return { date, dayOrder: Number.MAX_SAFE_INTEGER, id: '' };
}

/** The ledger just before a point in the order, as if `edited` had never been recorded. */
export async function readLedgerBefore(
  farm: FarmCopy,
  point: Position,
  edited?: StockRecord,
): Promise<Ledger> {
  const start = await readCheckpoint(farm, earlierDay(point.date, edited?.date ?? point.date));
  const ledger = new Ledger(start.holdings);
  for (const entry of await readInOrder(farm, { from: start.day, to: point.date })) {
    if (entry.id !== edited?.id && comparePositions(entry, point) < 0) ledger.apply(entry);
  }
  return ledger;
}

export async function readBalancesBefore(
  farm: FarmCopy,
  point: Position,
  edited?: StockRecord,
): Promise<Balance[]> {
  if (!edited && (await countRecordsFrom(farm, point)) === 0) return readBalances(farm);
  return (await readLedgerBefore(farm, point, edited)).holdings().map(balanceOf);
}

/** Where a form's record stands: at the end of its day, or in its own place there if it is an edit. */
export function formPosition(date: Day, edited?: StockRecord): Position {
  return edited?.date === date ? edited : endOfDay(date);
}

export function balancesForForm(
  device: Device,
  farmId: string,
  date: Day,
  edited?: StockRecord,
): Promise<Balance[]> {
  const point = formPosition(date, edited);
  return readFarm(device, farmId, (farm) => readBalancesBefore(farm, point, edited));
}

export function quantityAt(balances: readonly Balance[], place: Place): number {
  const key = placeKey(place);
  return balances.find(({ id }) => id === key)?.quantityMilli ?? 0;
}
