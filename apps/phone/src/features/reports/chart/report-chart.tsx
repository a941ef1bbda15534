import { chartAxes } from '@stockbook/domain/reports/view/chart-axes';
import type { Chart } from '@stockbook/domain/reports/view/report-view';
import { describeChart, type ShowValue } from '@stockbook/domain/reports/view/show-value';
import { type ReactElement, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/services/device';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { Chip, ChipRow } from '@/ui/chips';
import { usePaneWidth } from '@/ui/pane';
import { ChartHeading } from './chart-heading';
import { LazyPlot } from './lazy-plot';

const WIDTH_PER_DATE = 104;
const NOT_DRAWN = 'The chart cannot be drawn here just now. The figures below are complete.';

function ReportChart({ chart, show }: { chart: Chart; show: ShowValue }): ReactElement {
  const format = useFormat();
  const width = usePaneWidth();
  const dates = Math.max(2, Math.floor(width / WIDTH_PER_DATE));
  const axes = useMemo(() => chartAxes(chart, format, dates), [chart, format, dates]);
  return (
    <Block style={styles.chart}>
      <ErrorBoundary fallback={<Banner icon="chart-line" message={NOT_DRAWN} />}>
        <ChartHeading title={chart.title} entries={chart.series} />
        <View accessible role="img" aria-label={describeChart(chart, show)} style={styles.plot}>
          <LazyPlot chart={chart} axes={axes} />
        </View>
      </ErrorBoundary>
    </Block>
  );
}

/** One chart at a time, with a chip for each when there are several. */
export function ReportCharts({
  charts,
  show,
}: {
  charts: Chart[];
  show: ShowValue;
}): ReactElement | null {
  const [chosenKey, setChosenKey] = useState<string>();
  // The chart that shows at first has the first chip, which is always in view.
  const fullestFirst = [...charts].sort((a, b) => b.days.length - a.days.length);
  const chosen = charts.find(({ key }) => key === chosenKey) ?? fullestFirst[0];
  if (!chosen) return null;
  return (
    <>
      {charts.length > 1 && (
        <View role="radiogroup" aria-label="Chart">
          <ChipRow scroll>
            {fullestFirst.map(({ key, title, series }) => (
              <Chip
                key={key}
                role="radio"
                label={series[0]?.label ?? title}
                selected={key === chosen.key}
                onPress={() => setChosenKey(key)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <ReportChart chart={chosen} show={show} />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 0 },
  // The chart takes no touches, so a drag that starts on it scrolls the page.
  plot: { height: 208, pointerEvents: 'none' },
});
