import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AnimalForm } from '@/features/animals/animal-form';
import { WithLife } from '@/features/animals/with-life';

export default function EditAnimalRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <WithLife id={id}>{(life) => <AnimalForm life={life} />}</WithLife> : <AnimalForm />;
}
