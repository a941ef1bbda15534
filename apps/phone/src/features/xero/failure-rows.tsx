import { describeRecord } from '@stockbook/domain/records/describe';
import type { XeroProgress } from '@stockbook/protocol/xero';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { ListItem } from '@/ui/list-item';
import { Text } from '@/ui/text';

interface FailureRowsProps {
  progress: XeroProgress;
  most?: number;
}

export function FailureRows({ progress, most }: FailureRowsProps): ReactElement {
  const { setup } = useFarm();
  const format = useFormat();
  const shown = progress.failures.slice(0, most);
  const more = progress.failed - shown.length;
  return (
    <>
      {shown.map((record) => {
        const { title, amount } = describeRecord(record, setup, format);
        const open = (): void => router.push(`/records/${record.id}`);
        const detail = format.day(record.date);
        return (
          <ListItem key={record.id} {...{ title, detail }} value={amount} onPress={open}>
            <Text variant="detail" colour="red">
              {record.xeroError}
            </Text>
          </ListItem>
        );
      })}
      {more > 0 && <ListItem title={`And ${format.count(more)} more`} colour="muted" />}
    </>
  );
}
