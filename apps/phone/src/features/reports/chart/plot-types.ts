import type { ChartAxes } from '@stockbook/domain/reports/view/chart-axes';
import type { Chart } from '@stockbook/domain/reports/view/report-view';
import type { ComponentType } from 'react';

export interface PlotProps {
  chart: Chart;
  axes: ChartAxes;
}

export interface PlotModule {
  default: ComponentType<PlotProps>;
}
