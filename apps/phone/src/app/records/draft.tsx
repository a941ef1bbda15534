import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DraftScreen } from '@/features/draft/draft-screen';
import type { Given } from '@/features/records/form/start-values';

export default function DraftRoute(): ReactElement {
  return <DraftScreen given={useLocalSearchParams<Partial<Record<keyof Given, string>>>()} />;
}
