import { addDays, type Day, daysBetween, monthsOf } from '../../values/day';
import { CENTS, toNumber } from '../../values/decimal';
import type { Format } from '../../values/format';
import type { Chart } from './report-view';

export interface Tick {
  at: number;
  label: string;
}

export interface Axis {
  least: number;
  most: number;
  ticks: Tick[];
}

/** A chart's scales and labels, so that it is the same chart wherever it is drawn. */
export interface ChartAxes {
  /** Where each of the chart's days is on the x axis. */
  positions: number[];
  x: Axis;
  y: Axis;
}

const VALUE_STEPS = 4;

function shortNumber(value: number, format: Format, largest: number): string {
  if (value === 0 || largest < 1e4) return format.quantity(value * 1000);
  return largest < 1e6 ? `${format.quantity(value)}k` : `${format.quantity(value / 1000)}M`;
}

/** Weights are drawn close up, since their change is the point. Everything else starts at zero. */
function valueAxis({ series, type }: Chart, format: Format): Axis {
  const values = series.flatMap((each) => each.values).concat(type === 'weight' ? [] : [0]);
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  const rough = Math.max((high - low) / VALUE_STEPS, type === 'money' ? 100 : 1);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((times) => times * power >= rough) ?? 10);
  const least = Math.floor(low / step) * step;
  const most = Math.max(Math.ceil(high / step) * step, least + step);

  const plain = (value: number): number => (type === 'money' ? toNumber(value, CENTS) : value);
  const ticks: Tick[] = [];
  for (let at = least; at <= most; at += step) {
    ticks.push({ at, label: shortNumber(plain(at), format, plain(Math.max(most, -least))) });
  }
  return { least, most, ticks };
}

function thinned<Item>(items: readonly Item[], most: number): Item[] {
  const step = Math.ceil(items.length / most);
  return items.filter((_, index) => index % step === 0);
}

export function dateTicks(first: Day, last: Day, format: Format, most: number): Tick[] {
  const tick = (day: Day, label: string): Tick => ({ at: daysBetween(first, day), label });
  const monthStarts = monthsOf({ from: first, to: last })
    .map((month) => month.from)
    .filter((day) => day.endsWith('-01'));
  if (monthStarts.length >= 3) {
    return thinned(monthStarts, most).map((day) => tick(day, format.month(day)));
  }
  const days = Array.from({ length: daysBetween(first, last) + 1 }, (_, at) => addDays(first, at));
  return thinned(days, most).map((day) => tick(day, format.dayOfYear(day)));
}

/** `mostDates` is how many date labels there is room for. */
export function chartAxes(chart: Chart, format: Format, mostDates: number): ChartAxes {
  const { days } = chart;
  const y = valueAxis(chart, format);
  if (chart.kind === 'bars') {
    const labels = chart.bands ?? days.map((day) => format.month(day));
    const ticks = thinned([...labels.entries()], mostDates).map(([at, label]) => ({ at, label }));
    return {
      positions: [...labels.keys()],
      x: { least: -0.5, most: labels.length - 0.5, ticks },
      y,
    };
  }
  const [first = '', last = first] = [days[0], days[days.length - 1]];
  const ticks = dateTicks(first, last, format, mostDates);
  return {
    positions: days.map((day) => daysBetween(first, day)),
    x: { least: 0, most: daysBetween(first, last), ticks },
    y,
  };
}
