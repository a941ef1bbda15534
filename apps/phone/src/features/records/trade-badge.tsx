import type { StockRecord } from '@stockbook/domain/model/record';
import { tradeStanding } from '@stockbook/domain/records/facts';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';

export function TradeBadge({ record }: { record: StockRecord }): ReactElement {
  return (
    <Badge {...tradeStanding(record)} icon={record.reconciledAt ? 'lock-outline' : undefined} />
  );
}
