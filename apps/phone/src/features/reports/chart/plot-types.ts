import type { ChartAxes } from '@stockbook/domain/reports/view/chart-axes';
import type { Chart } from '@stockbook/domain/reports/view/report-view';

export interface PlotProps {
  chart: Chart;
  axes: ChartAxes;
}
