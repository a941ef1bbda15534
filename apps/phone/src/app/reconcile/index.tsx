import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReconcileListScreen } from '@/features/dockets/reconcile-list-screen';

export default function ReconcileListRoute(): ReactElement {
  const { farms } = useLocalSearchParams<{ farms?: string }>();
  return <ReconcileListScreen allFarms={farms === 'all'} />;
}
