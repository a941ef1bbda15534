import { cappedCount } from '@stockbook/device/store/farm-summary';
import { totalsByType } from '@stockbook/domain/ledger/type-totals';
import { withheldOn } from '@stockbook/domain/ledger/withheld-stock';
import { describeStock } from '@stockbook/domain/records/describe';
import { ONE_MILLI } from '@stockbook/domain/values/decimal';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useFormat } from '@/services/device';
import { useFarm, useFarmSummary, useHeld } from '@/services/farm';
import { useToday } from '@/services/today';
import { ListItem, type ListItemProps } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { useSyncAttention } from '../attention/use-attention';
import { useXeroAttention } from '../xero/use-xero-attention';

function useUnreconciled(): ListItemProps[] {
  const { unreconciled } = useFarmSummary();
  const format = useFormat();
  if (unreconciled === 0) return [];
  return [
    {
      icon: 'receipt-text-check-outline',
      title: `${cappedCount(unreconciled, format)} to reconcile`,
      detail: 'Waiting for a receipt or waybill',
      onPress: () => router.navigate('/reconcile'),
    },
  ];
}

function useWithheld(): ListItemProps[] {
  const { setup } = useFarm();
  const balances = useHeld('balances');
  const format = useFormat();
  const today = useToday();
  return useMemo(
    () =>
      totalsByType(balances, setup).flatMap(({ stockTypeId, withheldParts }): ListItemProps[] => {
        const withheld = withheldOn(withheldParts, today);
        if (!withheld) return [];
        const [{ product, clearOn }] = withheld.products;
        const stock = { stockTypeId, quantityMilli: withheld.head * ONE_MILLI };
        return [
          {
            icon: 'needle',
            title: `${describeStock(stock, setup, format)} withheld`,
            detail: `${product} · clear on ${format.day(clearOn)}`,
            onPress: () => router.navigate('/health'),
          },
        ];
      }),
    [balances, setup, format, today],
  );
}

export function NeedsAttention(): ReactElement | null {
  const rows = [
    ...useSyncAttention(),
    ...useXeroAttention(),
    ...useUnreconciled(),
    ...useWithheld(),
  ];
  if (rows.length === 0) return null;
  return (
    <Section title="Needs attention">
      {rows.map((row) => (
        <ListItem key={row.title} colour="amber" {...row} />
      ))}
    </Section>
  );
}
