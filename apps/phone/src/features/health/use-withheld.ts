import { totalsByType } from '@stockbook/domain/ledger/type-totals';
import { withheldOn } from '@stockbook/domain/ledger/withheld-stock';
import { isLivestock } from '@stockbook/domain/model/stock-type';
import { describeStock } from '@stockbook/domain/records/describe';
import { ONE_MILLI } from '@stockbook/domain/values/decimal';
import { useMemo } from 'react';
import { useFarm, useHeld } from '@/services/farm';
import { useToday } from '@/services/today';
import type { ListItemProps } from '@/ui/list-item';

/** Home's rows for each stock type whose meat or milk is withheld today. */
export function useWithheld(): ListItemProps[] {
  const { setup, format } = useFarm();
  const balances = useHeld('balances');
  const today = useToday();
  const totals = useMemo(() => totalsByType(balances, setup), [balances, setup]);
  return totals.flatMap(({ stockTypeId, withheldParts }) =>
    (['meat', 'milk'] as const).flatMap((period): ListItemProps[] => {
      const withheld = withheldOn(withheldParts, today, period);
      if (!withheld || !isLivestock(setup.stockType(stockTypeId))) return [];
      const [{ product, clearOn }] = withheld.products;
      const stock = describeStock(
        { stockTypeId, quantityMilli: withheld.head * ONE_MILLI },
        setup,
        format,
      );
      return [
        {
          icon: 'needle',
          title: `${period === 'milk' ? 'Milk of ' : ''}${stock} withheld`,
          detail: `${product} · clear on ${format.day(clearOn)}`,
          href: '/health',
        },
      ];
    }),
  );
}
