import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditTreatmentScreen } from '@/features/health/treatment-screens';

export default function TreatmentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditTreatmentScreen id={id} />;
}
