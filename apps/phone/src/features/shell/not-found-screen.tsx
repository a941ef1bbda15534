import type { ReactElement } from 'react';
import { startAt } from '@/services/navigation';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found">
      <Empty
        icon="sign-direction"
        title="There is nothing here"
        message="The link may be old, or what it led to has been deleted."
        action={{ label: 'Go to Home', onPress: () => startAt('/') }}
      />
    </Screen>
  );
}
