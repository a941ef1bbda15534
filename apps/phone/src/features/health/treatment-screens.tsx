import type { Parent } from '@stockbook/device/attachments/save-attachment';
import { type Device, readFarm } from '@stockbook/device/device';
import { findRecord } from '@stockbook/device/records/recent-records';
import { requireRow } from '@stockbook/device/store/rows';
import { isLivestock } from '@stockbook/domain/model/stock-type';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { TreatmentForm, type TreatmentFormProps } from './treatment-form';
import { ALL, mobOf } from './treatment-values';

async function startOn(
  device: Device,
  farmId: string,
  { parentType, parentId }: Parent,
): Promise<TreatmentFormProps> {
  const parent = { parentType, parentId };
  return { parent, mob: mobOf(parent, await findRecord(device, farmId, parentId)) };
}

function LoadedForm({ query }: { query: UseQueryResult<TreatmentFormProps> }): ReactElement {
  if (query.data) return <TreatmentForm {...query.data} />;
  return (
    <Screen title="Treatment">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

export function NewTreatmentScreen(): ReactElement {
  const { parentType, parentId } = useLocalSearchParams<Partial<Parent>>();
  const [first, second] = useFarm().setup.stockTypes.filter(isLivestock);
  const onlyLivestock = first && !second ? first.id : '';
  const query = useFarmQuery(['new-treatment', parentType, parentId], async (device, farmId) =>
    parentType && parentId
      ? startOn(device, farmId, { parentType, parentId })
      : { mob: { stockTypeId: onlyLivestock, locationId: ALL } },
  );
  return <LoadedForm query={query} />;
}

export function EditTreatmentScreen({ id }: { id: string }): ReactElement {
  const query = useFarmQuery(['treatment', id], async (device, farmId) => {
    const edited = await readFarm(device, farmId, (farm) => requireRow(farm, 'attachments', id));
    return { ...(await startOn(device, farmId, edited)), edited };
  });
  return <LoadedForm query={query} />;
}
