import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';
import { ListItem } from '@/ui/list-item';
import { Facts } from './facts';
import type { Fact, ReportRowProps, RowReader } from './row-reader';

function quantityWords(row: RowReader): string | undefined {
  const quantity = row.text('quantity');
  const each = row.text('perHead');
  return quantity && `${quantity} ${row.text('unit') ?? 'head'}${each ? ` at ${each}` : ''}`;
}

/** With no fees, gross is the net that the row already shows. */
function tradeFacts(row: RowReader): Fact[] {
  const money = row.number('fees') ? ['gross', 'fees'] : [];
  return row.facts(...money, 'live', 'perLive', 'carcass', 'perCarcass');
}

export function TradingRow({ row }: ReportRowProps): ReactElement {
  const unpriced = row.text('unpriced');
  const traded = row.number('sale') !== 0 || row.number('purchase') !== 0;
  return (
    <ListItem
      title={row.name}
      detail={quantityWords(row)}
      figure={row.text('net')}
      colour={row.isTotal ? 'green' : undefined}
      onPress={row.opener('net')}
    >
      <Facts facts={traded ? row.facts('sale', 'purchase') : tradeFacts(row)} />
      {unpriced ? <Badge status="attention" label={`${unpriced} with no price yet`} /> : null}
    </ListItem>
  );
}
