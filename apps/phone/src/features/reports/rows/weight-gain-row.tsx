import type { ReactElement } from 'react';
import { ListItem } from '@/ui/list-item';
import { Facts } from './facts';
import type { ReportRowProps } from './row-reader';

function WeighingRow({ row }: ReportRowProps): ReactElement {
  return (
    <ListItem
      title={row.name}
      detail={`${row.text('day') ?? ''} · ${row.text('head') ?? ''} head`}
      figure={row.text('weight')}
      onPress={row.opener('weight')}
    />
  );
}

/** Gain per head leads when there is one. */
export function WeightGainRow({ row }: ReportRowProps): ReactElement {
  if (row.text('day')) return <WeighingRow row={row} />;
  const [lead, ...other] = row.facts('gain', 'change').filter(({ text }) => text);
  if (!lead) return <ListItem title={row.name} value={row.text('remark')} />;

  const ends = ['first', 'last'].map((end) => ({
    label: row.text(`${end}On`) ?? '',
    text: row.text(end),
  }));
  return (
    <ListItem
      title={row.name}
      detail={lead.label}
      figure={lead.text}
      onPress={row.opener('gain') ?? row.opener('change')}
    >
      <Facts facts={[...ends, ...other]} />
    </ListItem>
  );
}
