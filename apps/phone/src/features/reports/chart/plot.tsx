import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { useFont } from '@shopify/react-native-skia';
import type { Axis } from '@stockbook/domain/reports/view/chart-axes';
import { type ReactElement, useMemo } from 'react';
import {
  Area,
  BarGroup,
  CartesianChart,
  type ChartBounds,
  Line,
  type PointsArray,
  Scatter,
} from 'victory-native';
import { useColours } from '@/ui/theme';
import type { PlotProps } from './plot-types';

const LABEL_SIZE = 14;
const MOST_DOTS = 40;
const WIDEST_BAR = 28;
/** Room for half of the first and last dates, and of the lowest figure, which is otherwise left out. */
const DOMAIN_PADDING = { left: 30, right: 30, bottom: LABEL_SIZE / 2 };
const SERIES_KEYS = ['first', 'second'] as const;

/** Victory ships without the types of its scales. */
type Scale = (value: number) => number;

interface MarksProps extends Pick<PlotProps, 'chart'> {
  series: { points: PointsArray; color: string }[];
  bounds: ChartBounds;
  /** Where the lowest figure is drawn. */
  floor: number;
}

function Marks({ chart, series, bounds, floor }: MarksProps): ReactElement | null {
  if (chart.kind === 'bars') {
    const room = bounds.right - bounds.left - DOMAIN_PADDING.left - DOMAIN_PADDING.right;
    const barWidth = Math.min(
      WIDEST_BAR,
      (0.8 * room) / (chart.bands ?? chart.days).length / series.length,
    );
    return (
      <BarGroup chartBounds={bounds} barWidth={barWidth} withinGroupPadding={0}>
        {series.map((each) => (
          <BarGroup.Bar key={each.color} {...each} />
        ))}
      </BarGroup>
    );
  }
  const [line] = series;
  if (!line) return null;
  const curveType = chart.kind === 'steps' ? 'stepAfter' : 'linear';
  return (
    <>
      {chart.kind === 'steps' && <Area {...line} y0={floor} curveType={curveType} opacity={0.14} />}
      <Line {...line} curveType={curveType} strokeWidth={2.5} strokeJoin="round" />
      {chart.kind === 'line' && line.points.length <= MOST_DOTS && (
        <Scatter {...line} radius={4.5} />
      )}
    </>
  );
}

function ticksOf({ ticks }: Axis): { tickValues: number[]; tickCount: number } {
  return { tickValues: ticks.map(({ at }) => at), tickCount: ticks.length };
}

function labelAt({ ticks }: Axis): (value: number) => string {
  return (value) => ticks.find(({ at }) => at === value)?.label ?? '';
}

export default function Plot({ chart, axes }: PlotProps): ReactElement | null {
  const colours = useColours();
  const font = useFont(SourceSans3_600SemiBold, LABEL_SIZE);
  const data = useMemo(() => {
    const [first, second] = chart.series;
    return axes.positions.map((x, at) => ({
      x,
      first: first?.values[at] ?? 0,
      second: second?.values[at] ?? 0,
    }));
  }, [chart, axes]);
  if (!font) return null;

  const { x, y } = axes;
  const labels = { font, labelColor: colours.muted };
  return (
    <CartesianChart
      data={data}
      xKey="x"
      yKeys={[...SERIES_KEYS]}
      domain={{ x: [x.least, x.most], y: [y.least, y.most] }}
      domainPadding={DOMAIN_PADDING}
      padding={{ top: 12, bottom: 4 }}
      xAxis={{ ...labels, ...ticksOf(x), formatXLabel: labelAt(x), lineWidth: 0, labelOffset: 4 }}
      yAxis={[
        {
          ...labels,
          ...ticksOf(y),
          formatYLabel: labelAt(y),
          lineColor: colours.rule,
          lineWidth: 1,
        },
      ]}
    >
      {({ points, chartBounds, yScale }) => (
        <Marks
          chart={chart}
          bounds={chartBounds}
          floor={(yScale as Scale)(y.least)}
          series={chart.series.map(({ tone }, index) => ({
            points: points[SERIES_KEYS[index] ?? 'first'],
            color: colours[tone],
          }))}
        />
      )}
    </CartesianChart>
  );
}
