import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MoveAllScreen } from '@/features/records/move-all-screen';

export default function MoveAllRoute(): ReactElement {
  const { locationId, toLocationId } = useLocalSearchParams<{
    locationId?: string;
    toLocationId?: string;
  }>();
  return <MoveAllScreen locationId={locationId} toLocationId={toLocationId} />;
}
