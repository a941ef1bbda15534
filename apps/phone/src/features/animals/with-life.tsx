import { readLife } from '@stockbook/device/animals/read-life';
import type { AnimalLife } from '@stockbook/domain/animals/life';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarmQuery } from '@/services/farm-query';
import { Empty } from '@/ui/states';
import { WaitingScreen } from '@/ui/waiting-screen';

interface WithLifeProps {
  id: string;
  children: (life: AnimalLife) => ReactElement;
}

export function WithLife({ id, children }: WithLifeProps): ReactElement {
  const query = useFarmQuery(
    ['life', id],
    async (device, farmId) => (await readLife(device, farmId, id)) ?? null,
  );
  if (query.data) return children(query.data);
  const showAll = { label: 'Show all animals', onPress: () => router.dismissTo('/animals') };
  return (
    <WaitingScreen title="Animal" query={query}>
      <Empty title="That animal is not on this farm" action={showAll} />
    </WaitingScreen>
  );
}
