import type { ReactElement } from 'react';
import { Banner } from '@/ui/banner';
import { ProgressBar } from '@/ui/progress-bar';

/** How far a restore has got, or why it stopped. */
export function RestoreState({
  fraction,
  problem,
}: {
  fraction?: number;
  problem?: string;
}): ReactElement | null {
  if (problem) return <Banner status="error" title="Not restored" message={problem} />;
  return fraction === undefined ? null : <ProgressBar label="Restoring" fraction={fraction} />;
}
