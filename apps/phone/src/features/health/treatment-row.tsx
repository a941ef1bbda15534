import { clearDay } from '@stockbook/domain/ledger/entry';
import type { Health } from '@stockbook/domain/model/attachment';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SecondLine } from '@/features/records/list/record-row';
import { useFormat } from '@/services/device';
import { useToday } from '@/services/today';
import { Badge } from '@/ui/badge';
import { ListItem, type ListItemProps } from '@/ui/list-item';

interface TreatmentRowProps extends Pick<ListItemProps, 'icon'> {
  id: string;
  health: Health;
  /** What was treated, where the screen does not already say. */
  stock?: string;
}

export function TreatmentRow({ id, health, stock, icon }: TreatmentRowProps): ReactElement {
  const format = useFormat();
  const today = useToday();
  const { date, product, treatment, dose, batch } = health;
  const clearOn = clearDay(date, health.withholdDays);
  return (
    <ListItem
      icon={icon}
      title={product}
      value={format.day(date)}
      onPress={() => router.navigate(`/health/${id}`)}
    >
      <SecondLine parts={[stock]} />
      <SecondLine parts={[treatment, dose, batch && `Batch\u00a0${batch}`]} />
      {clearOn > today && (
        <Badge status="attention" label={`Withheld · clear on ${format.day(clearOn)}`} />
      )}
    </ListItem>
  );
}
