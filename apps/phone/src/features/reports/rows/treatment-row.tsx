import type { ReactElement } from 'react';
import { ListItem } from '@/ui/list-item';
import { Facts } from './facts';
import type { ReportRowProps } from './row-reader';

export function TreatmentRow({ row }: ReportRowProps): ReactElement {
  return (
    <ListItem
      title={row.name}
      detail={[row.text('day'), row.text('treatment')].filter(Boolean).join(' · ')}
      figure={row.text('head')}
      unit="head"
    >
      <Facts facts={row.facts('stock', 'location', 'withholdDays', 'clearOn', 'dose', 'batch')} />
    </ListItem>
  );
}
