import { compareNames, type Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import { sumOf } from '../values/decimal';
import { groupBy } from '../values/group-by';
import type { Balance } from './balance';

export type TypeTotal = Pick<Balance, 'stockTypeId' | 'quantityMilli' | 'withheldParts'>;

/** Each stock type over all its locations: livestock from the most head down, then the rest by name. */
export function totalsByType(balances: readonly Balance[], setup: Setup): TypeTotal[] {
  const rank = ({ stockTypeId, quantityMilli }: TypeTotal): number =>
    isLivestock(setup.stockType(stockTypeId)) ? Math.abs(quantityMilli) : -1;
  return [...groupBy(balances, (balance) => balance.stockTypeId)]
    .map(([stockTypeId, held]) => ({
      stockTypeId,
      quantityMilli: sumOf(held, (balance) => balance.quantityMilli),
      withheldParts: held.flatMap((balance) => balance.withheldParts),
    }))
    .sort(
      (a, b) =>
        rank(b) - rank(a) ||
        compareNames(setup.stockTypeName(a.stockTypeId), setup.stockTypeName(b.stockTypeId)),
    );
}
