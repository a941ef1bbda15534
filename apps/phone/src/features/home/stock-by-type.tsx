import { totalsByType } from '@stockbook/domain/ledger/type-totals';
import { isLivestock, unitOf } from '@stockbook/domain/model/stock-type';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useFormat } from '@/services/device';
import { useFarm, useHeld } from '@/services/farm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Empty } from '@/ui/states';

/** Any more would push what needs attention a long way down. */
const SHOWN_AT_FIRST = 5;

export function StockByType(): ReactElement {
  const { setup } = useFarm();
  const format = useFormat();
  const balances = useHeld('balances');
  const totals = useMemo(() => totalsByType(balances, setup), [balances, setup]);
  const [expanded, setExpanded] = useState(false);

  if (totals.length === 0) {
    return (
      <Empty
        icon="sheep"
        title="No stock on hand"
        message="Start with what is on the farm today, or tap Record for a purchase or a birth."
        action={{ label: 'Enter what you have', onPress: () => router.navigate('/setup/opening') }}
      />
    );
  }
  const long = totals.length > SHOWN_AT_FIRST + 1;
  return (
    <Section
      title="Stock by type"
      action={
        long
          ? {
              label: expanded ? 'Show fewer' : `Show all ${totals.length}`,
              onPress: () => setExpanded(!expanded),
            }
          : undefined
      }
    >
      {(long && !expanded ? totals.slice(0, SHOWN_AT_FIRST) : totals).map(
        ({ stockTypeId, quantityMilli }) => {
          const stockType = setup.stockType(stockTypeId);
          return (
            <ListItem
              key={stockTypeId}
              title={setup.stockTypeName(stockTypeId)}
              figure={format.quantity(quantityMilli)}
              unit={isLivestock(stockType) ? undefined : unitOf(stockType)}
              onPress={() => router.navigate({ pathname: '/records', params: { stockTypeId } })}
            />
          );
        },
      )}
    </Section>
  );
}
