import type { ReactElement } from 'react';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import type { Restoring } from './use-restore';

/** How far a restore has got, or why it stopped. */
export function RestoreState({
  progress,
  problem,
  stop,
}: Omit<Restoring, 'restore'>): ReactElement | null {
  if (!progress) {
    return problem ? <Banner status="error" title="Not restored" message={problem} /> : null;
  }
  const { fraction, pausedBy } = progress;
  return (
    <>
      <ProgressBar
        label={pausedBy ? 'Paused. It will go on by itself' : 'Restoring'}
        fraction={fraction}
      />
      {pausedBy ? <Text variant="detail">{pausedBy}</Text> : null}
      <Button label="Stop restoring" variant="secondary" onPress={stop} />
    </>
  );
}
