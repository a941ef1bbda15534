import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InFarm } from '@/features/dockets/in-farm';
import { ReconcileScreen } from '@/features/dockets/reconcile-screen';
import { WithRecord } from '@/features/records/with-record';
import { useFarm } from '@/services/farm';

export default function ReconcileRoute(): ReactElement {
  const open = useFarm();
  const { id, farmId = open.farmId } = useLocalSearchParams<{ id: string; farmId?: string }>();
  return (
    <InFarm farmId={farmId}>
      <WithRecord id={id}>{(record) => <ReconcileScreen record={record} />}</WithRecord>
    </InFarm>
  );
}
