import { filterFromParams } from '@stockbook/domain/records/filter-params';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordsScreen } from '@/features/records/list/records-screen';

export default function RecordsRoute(): ReactElement {
  const filter = filterFromParams(useLocalSearchParams());
  return <RecordsScreen key={JSON.stringify(filter)} opening={filter} />;
}
