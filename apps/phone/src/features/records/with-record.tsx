import { findRecord } from '@stockbook/device/records/recent-records';
import type { StockRecord } from '@stockbook/domain/model/record';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarmQuery } from '@/services/farm-query';
import { Empty } from '@/ui/states';
import { WaitingScreen } from '@/ui/waiting-screen';

interface WithRecordProps {
  id: string;
  children: (record: StockRecord) => ReactElement;
}

/** The screen for one of the open farm's records, once that has been read. */
export function WithRecord({ id, children }: WithRecordProps): ReactElement {
  const query = useFarmQuery(
    ['record', id],
    async (device, farmId) => (await findRecord(device, farmId, id)) ?? null,
  );
  if (query.data) return children(query.data);
  return (
    <WaitingScreen title="Record" query={query}>
      <Empty
        title="That record is not on this farm"
        message="It may belong to another of your farms."
        action={{ label: 'Show all records', onPress: () => router.replace('/records') }}
      />
    </WaitingScreen>
  );
}
