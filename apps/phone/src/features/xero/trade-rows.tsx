import type { StockRecord } from '@stockbook/domain/model/record';
import { describeRecord } from '@stockbook/domain/records/describe';
import type { XeroProgress } from '@stockbook/protocol/xero';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { ListItem } from '@/ui/list-item';
import { Text } from '@/ui/text';

interface TradeRowsProps {
  /** Each docket's first line. */
  trades: readonly { record: StockRecord; why?: string }[];
  total: number;
  colour: 'red' | 'amber';
}

export function TradeRows({ trades, total, colour }: TradeRowsProps): ReactElement {
  const { setup, format } = useFarm();
  const more = total - trades.length;
  return (
    <>
      {trades.map(({ record, why }) => {
        const { title, amount } = describeRecord(record, setup, format);
        const others = (record.docketPart?.lines ?? 1) - 1;
        const detail = [format.day(record.date), record.reference].filter(Boolean).join(' · ');
        return (
          <ListItem
            key={record.id}
            title={others > 0 ? `${title}, and ${format.counted(others, 'more line')}` : title}
            detail={detail}
            value={others > 0 ? undefined : amount}
            onPress={() => router.push(`/records/${record.id}`)}
          >
            <Text variant="detail" colour={colour}>
              {why}
            </Text>
          </ListItem>
        );
      })}
      {more > 0 && <ListItem title={`And ${format.count(more)} more`} colour="muted" />}
    </>
  );
}

export function FailureRows({
  progress,
  most,
}: {
  progress: XeroProgress;
  most?: number;
}): ReactElement {
  const trades = progress.failures
    .slice(0, most)
    .map((record) => ({ record, why: record.xeroError }));
  return <TradeRows trades={trades} total={progress.failed} colour="red" />;
}
