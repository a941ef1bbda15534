import { lazy, type ReactElement, Suspense } from 'react';
import type { PlotProps } from './plot-types';

// Skia is started by the first chart, so that opening the app does not wait for it.
const Plot = lazy(() => import('./plot'));

export function LazyPlot(props: PlotProps): ReactElement {
  return (
    <Suspense>
      <Plot {...props} />
    </Suspense>
  );
}

/** A phone has Skia installed. */
export function KeepPlotAtHand(): null {
  return null;
}
