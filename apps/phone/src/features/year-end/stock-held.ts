import type { Balance } from '@stockbook/domain/ledger/balance';
import type { Setup } from '@stockbook/domain/model/setup';
import { isOwnStock, type StockType } from '@stockbook/domain/model/stock-type';
import { sumOfQuantities } from '@stockbook/domain/values/decimal';
import { groupBy } from '@stockbook/domain/values/group-by';

export interface Held {
  stockType: StockType;
  quantityMilli: number;
}

/** Each of the farm's own types, with all that there is of it. An archived one is listed while it has stock. */
export function ownStock(balances: readonly Balance[], setup: Setup): Held[] {
  const byType = groupBy(balances, (held) => held.stockTypeId);
  return setup.stockTypes
    .filter((each) => isOwnStock(each) && (!each.archived || byType.has(each.id)))
    .map((stockType) => ({
      stockType,
      quantityMilli: sumOfQuantities(byType.get(stockType.id) ?? []),
    }));
}
