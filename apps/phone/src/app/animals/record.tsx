import { RECORD_KINDS } from '@stockbook/domain/model/record';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { handedOver } from '@/features/animals/handed-over';
import { ScatteredForm } from '@/features/animals/scattered-form';

export default function RecordAnimalsRoute(): ReactElement {
  const given = useLocalSearchParams<{ kind?: string; animals?: string }>();
  const kind = RECORD_KINDS.find((each) => each === given.kind);
  const [animals] = useState(() => handedOver(given.animals));
  return kind && animals ? (
    <ScatteredForm kind={kind} animals={animals} />
  ) : (
    <Redirect href="/animals" />
  );
}
