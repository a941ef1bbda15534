import { chartAxes } from '@stockbook/domain/reports/view/chart-axes';
import type { Chart } from '@stockbook/domain/reports/view/report-view';
import { describeChart, type ShowValue } from '@stockbook/domain/reports/view/show-value';
import { type ReactElement, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '@/services/device';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { Chip, ChipRow } from '@/ui/chips';
import { Text } from '@/ui/text';
import { COLUMN, useColours } from '@/ui/theme';
import { LazyPlot } from './lazy-plot';

const WIDTH_PER_DATE = 104;
const NOT_DRAWN = 'The chart cannot be drawn here just now. The figures below are complete.';

function Legend({ series }: Pick<Chart, 'series'>): ReactElement {
  const colours = useColours();
  return (
    <View style={styles.legend}>
      {series.map(({ label, tone }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: colours[tone] }]} />
          <Text variant="small" colour="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

function ReportChart({ chart, show }: { chart: Chart; show: ShowValue }): ReactElement {
  const format = useFormat();
  const width = Math.min(useWindowDimensions().width, COLUMN.maxWidth);
  const dates = Math.max(2, Math.floor(width / WIDTH_PER_DATE));
  const axes = useMemo(() => chartAxes(chart, format, dates), [chart, format, dates]);
  return (
    <Block style={styles.chart}>
      <ErrorBoundary fallback={<Banner icon="chart-line" message={NOT_DRAWN} />}>
        <View style={styles.header}>
          <Text variant="label" style={styles.title}>
            {chart.title}
          </Text>
          {chart.series.length > 1 && <Legend series={chart.series} />}
        </View>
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
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  title: { flexGrow: 1, flexShrink: 1 },
  // The chart takes no touches, so a drag that starts on it scrolls the page.
  plot: { height: 208, pointerEvents: 'none' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
