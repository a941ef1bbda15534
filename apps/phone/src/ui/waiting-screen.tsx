import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { Screen } from './screen';
import { Loaded } from './states';

type WaitingScreenProps = PropsWithChildren<{ title: string; query: UseQueryResult }>;

/** Stands in for a screen until its query has a result. The children show if it found nothing. */
export function WaitingScreen({ title, query, children }: WaitingScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => children}</Loaded>
    </Screen>
  );
}
