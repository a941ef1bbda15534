import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordScreen } from '@/features/records/detail/record-screen';
import { WithRecord } from '@/features/records/with-record';

export default function RecordRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithRecord id={id}>{(record) => <RecordScreen record={record} />}</WithRecord>;
}
