import { RECORD_KINDS } from '@stockbook/domain/model/record';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewRecordScreen } from '@/features/records/form/new-record-screen';
import type { Given } from '@/features/records/form/start-values';

export default function NewRecordRoute(): ReactElement {
  const { kind: asked, ...given } =
    useLocalSearchParams<Partial<Record<keyof Given | 'kind', string>>>();
  const kind = RECORD_KINDS.find((each) => each === asked);
  return kind ? (
    <NewRecordScreen key={kind} kind={kind} given={given} />
  ) : (
    <Redirect href="/record" />
  );
}
