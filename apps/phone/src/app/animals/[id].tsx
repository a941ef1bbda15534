import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AnimalScreen } from '@/features/animals/animal-screen';
import { WithLife } from '@/features/animals/with-life';

export default function AnimalRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithLife id={id}>{(life) => <AnimalScreen life={life} />}</WithLife>;
}
