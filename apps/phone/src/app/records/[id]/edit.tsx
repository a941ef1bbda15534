import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditRecordScreen } from '@/features/records/form/edit-record-screen';
import { WithRecord } from '@/features/records/with-record';

export default function EditRecordRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithRecord id={id}>{(record) => <EditRecordScreen record={record} />}</WithRecord>;
}
