import { AGE_BAND_KEYS } from '@stockbook/domain/reports/view/stock-view';
import type { ReactElement } from 'react';
import { AgeBar } from '@/ui/age-bar';
import { Badge } from '@/ui/badge';
import { ListItem } from '@/ui/list-item';
import type { ReportRowProps } from './row-reader';

export function StockRow({ row }: ReportRowProps): ReactElement {
  const location = row.text('location');
  const weight = row.text('weight');
  const withheld = row.text('withheld');
  const clearOn = row.text('clearOn');
  return (
    <ListItem
      title={location ? `${row.name} · ${location}` : row.name}
      detail={weight && `${weight} on ${row.text('weighedOn') ?? ''}`}
      figure={row.text('quantity')}
      unit={row.text('unit')}
      colour={row.isTotal ? 'green' : undefined}
      onPress={row.opener('quantity')}
    >
      <AgeBar bands={AGE_BAND_KEYS.map((key) => row.number(key))} />
      {withheld && clearOn ? (
        <Badge status="attention" label={`${withheld} withheld, clear on ${clearOn}`} />
      ) : null}
    </ListItem>
  );
}
