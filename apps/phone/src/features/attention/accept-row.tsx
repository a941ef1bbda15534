import type { ReactElement } from 'react';
import { ListItem } from '@/ui/list-item';

export function AcceptRow({ onPress }: { onPress: () => Promise<void> }): ReactElement {
  const detail = 'These records stay as they are';
  return <ListItem icon="check" title="Accept it" detail={detail} onPress={onPress} />;
}
