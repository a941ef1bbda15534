import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { loadPlot } from './load-plot';
import type { PlotProps } from './plot-types';

/** Not `lazy`, since React holds back whatever has suspended for 300 ms. */
export function LazyPlot(props: PlotProps): ReactNode {
  const { data: Plot, error } = useQuery({
    queryKey: ['plot'],
    queryFn: async () => (await loadPlot()).default,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  // With `throwOnError`, the next chart would not try again.
  if (error) throw error;
  return Plot && <Plot {...props} />;
}
