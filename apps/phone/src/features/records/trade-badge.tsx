import type { StockRecord } from '@stockbook/domain/model/record';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';

export function TradeBadge({ record }: { record: StockRecord }): ReactElement {
  if (record.reconciledAt)
    return <Badge status="good" icon="lock-outline" label="Reconciled and locked" />;
  return <Badge status="attention" label={record.priceMode ? 'Not reconciled' : 'No price yet'} />;
}
