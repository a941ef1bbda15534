import type { PlotModule } from './plot-types';

/** Skia is started by the first chart, so that opening the app does not wait for it. */
export function loadPlot(): Promise<PlotModule> {
  return import('./plot');
}
