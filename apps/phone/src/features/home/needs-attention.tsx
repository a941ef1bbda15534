import { cappedCount } from '@stockbook/device/store/farm-summary';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarmSummary } from '@/services/farm';
import { ListItem, type ListItemProps } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { useSyncAttention } from '../attention/use-attention';
import { useWithheld } from '../health/use-withheld';
import { useMovementsAttention } from '../movements/use-to-report';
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
      href: '/reconcile',
    },
  ];
}

export function NeedsAttention(): ReactElement | null {
  const rows = [
    ...useSyncAttention(),
    ...useXeroAttention(),
    ...useUnreconciled(),
    ...useMovementsAttention(),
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
