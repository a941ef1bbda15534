import { type Axis, chartAxes } from '@stockbook/domain/reports/view/chart-axes';
import type { Chart } from '@stockbook/domain/reports/view/report-view';
import { describeChart, valueShower } from '@stockbook/domain/reports/view/show-value';
import { type KeyboardEvent, type PointerEvent, type ReactElement, useState } from 'react';
import { format } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { Key } from '../ui/key';
import { Section } from '../ui/page';

/* Everything is placed in hundredths of the plot, so a chart fits any window and any paper. */

type Scale = (value: number) => number;

interface SeriesProps {
  chart: Chart;
  index: number;
  values: number[];
  across: number[];
  down: Scale;
}

const MOST_DATES = 12;
/** The share of a month's room that its bars take, and the most of the plot's. */
const BARS_SHARE = 0.7;
const WIDEST_BARS = 10;

const scaleOf =
  ({ least, most }: Axis): Scale =>
  (value) =>
    ((value - least) / (most - least || 1)) * 100;

function Bars({ chart, index, values, across, down }: SeriesProps): ReactElement[] {
  const room = Math.min((100 / values.length) * BARS_SHARE, WIDEST_BARS);
  const width = room / chart.series.length;
  return values.map((value, at) => (
    <rect
      key={at}
      rx={2}
      x={`${(across[at] ?? 0) - room / 2 + index * width}%`}
      width={`${width * 0.92}%`}
      y={`${down(Math.max(value, 0))}%`}
      height={`${Math.abs(down(value) - down(0))}%`}
    />
  ));
}

function Line({ chart, values, across, down }: SeriesProps): ReactElement {
  const points = values.map((value, at) => ({ x: across[at] ?? 0, y: down(value) }));
  const stepped = chart.kind === 'steps';
  const path = points
    .map(({ x, y }, at) => (at === 0 ? `M${x} ${y}` : stepped ? `H${x}V${y}` : `L${x} ${y}`))
    .join('');
  return (
    <svg viewBox="0 0 100 100" preserveAspectRatio="none">
      {stepped && <path className="area" d={`${path}V${down(0)}H0Z`} />}
      <path className="line" d={path} />
      {!stepped && (
        <path className="line dots" d={points.map(({ x, y }) => `M${x} ${y}h0`).join('')} />
      )}
    </svg>
  );
}

export function ReportChart({ chart }: { chart: Chart }): ReactElement {
  const show = valueShower(format, useSetup().farm);
  const { positions, x, y } = chartAxes(chart, format, MOST_DATES);
  const across = positions.map(scaleOf(x));
  const down: Scale = (value) => 100 - scaleOf(y)(value);
  const Series = chart.kind === 'bars' ? Bars : Line;

  const [read, setRead] = useState(-1);
  const [readDay, readAt = 0] = [(chart.bands ?? chart.days)[read], across[read]];
  const point = ({ clientX, currentTarget }: PointerEvent): void => {
    const { left, width } = currentTarget.getBoundingClientRect();
    const gaps = across.map((at) => Math.abs(at - ((clientX - left) / width) * 100));
    setRead(gaps.indexOf(Math.min(...gaps)));
  };
  const step = ({ key }: KeyboardEvent): void => {
    const by = { ArrowLeft: -1, ArrowRight: 1 }[key];
    if (by) setRead(Math.max(0, Math.min(across.length - 1, read + by)));
  };

  const tones = chart.series.map(({ label, tone }) => ({ label, fill: `var(--${tone})` }));
  return (
    <Section title={chart.title} actions={tones.length > 1 && <Key entries={tones} />}>
      <div className="chart">
        <div className="plot" onPointerMove={point} onPointerLeave={() => setRead(-1)}>
          <svg
            role="img"
            aria-label={describeChart(chart, show)}
            tabIndex={0}
            onKeyDown={step}
            onBlur={() => setRead(-1)}
          >
            {y.ticks.map(({ at, label }) => (
              <g key={at}>
                <line x2="100%" y1={`${down(at)}%`} y2={`${down(at)}%`} />
                <text x={-10} y={`${down(at)}%`} dy={4} textAnchor="end">
                  {label}
                </text>
              </g>
            ))}
            <g className="dates" textAnchor="middle">
              {x.ticks.map(({ at, label }) => (
                <text key={at} x={`${scaleOf(x)(at)}%`} y="100%" dy={22}>
                  {label}
                </text>
              ))}
            </g>
            {readDay && <line className="cursor" x1={`${readAt}%`} x2={`${readAt}%`} y2="100%" />}
            {chart.series.map(({ label, tone, values }, index) => (
              <g key={label} color={`var(--${tone})`} fill="currentColor">
                <Series {...{ chart, index, values, across, down }} />
              </g>
            ))}
          </svg>
          <div aria-live="polite">
            {readDay && (
              <p
                className="reading"
                style={readAt < 50 ? { left: `${readAt}%` } : { right: `${100 - readAt}%` }}
              >
                {chart.bands ? readDay : show(chart.kind === 'bars' ? 'month' : 'day', readDay)}
                {chart.series.map(({ label, values }) => (
                  <strong key={label}>
                    {label}: {show(chart.type, values[read] ?? 0)}
                  </strong>
                ))}
              </p>
            )}
          </div>
        </div>
      </div>
    </Section>
  );
}
