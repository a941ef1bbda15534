import { LIGHT } from '@stockbook/domain/look/colours';
import { type Axis, chartAxes } from '@stockbook/domain/reports/view/chart-axes';
import type { Chart, Rotation } from '@stockbook/domain/reports/view/report-view';
import type { Format } from '@stockbook/domain/values/format';
import type { Block, Sheet, TextStyle } from './sheet';

export const TITLE: TextStyle = { face: 'strong', size: 10 };
export const LABEL: TextStyle = { face: 'body', size: 8, colour: LIGHT.muted };
const HEIGHT = 144;
const GUTTER = 24;
const VALUE_LABELS_WIDTH = 32;
export const DATE_LABEL_WIDTH = 56;
const MOST_DOTS = 40;

interface Plot {
  x: (position: number) => number;
  y: (value: number) => number;
  positions: number[];
}

function scale({ least, most }: Axis, start: number, end: number): (value: number) => number {
  return (value) => start + ((value - least) / (most - least)) * (end - start);
}

function drawBars(sheet: Sheet, { series }: Chart, { x, y }: Plot): void {
  const width = Math.min(22, ((x(1) - x(0)) * 0.7) / series.length);
  series.forEach(({ tone, values }, index) => {
    values.forEach((value, at) => {
      const left = x(at) + (index - series.length / 2) * width;
      if (value) sheet.box(left, y(value), width, y(0) - y(value), LIGHT[tone]);
    });
  });
}

function drawLines(sheet: Sheet, { series, kind }: Chart, { x, y, positions }: Plot): void {
  sheet.sketch((document) => {
    for (const { tone, values } of series) {
      const points = values.map((value, at) => [x(positions[at] ?? 0), y(value)] as const);
      points.forEach((point, at) => {
        const before = points[at - 1];
        if (before && kind === 'steps') document.lineTo(point[0], before[1]);
        document[before ? 'lineTo' : 'moveTo'](...point);
      });
      document.lineWidth(1.5).lineJoin('round').stroke(LIGHT[tone]);
      if (kind !== 'line' || points.length > MOST_DOTS) continue;
      for (const point of points) document.circle(...point, 2.2).fill(LIGHT[tone]);
    }
  });
}

export function drawLegend(sheet: Sheet, key: Rotation['key'], right: number, top: number): void {
  let x = right;
  for (const { label, tone } of [...key].reverse()) {
    sheet.write(label, LABEL, x, top, 1);
    x -= sheet.measure(label, LABEL) + 11;
    sheet.box(x, top + 2.5, 7, 7, LIGHT[tone]);
    x -= 12;
  }
}

function drawChart(
  sheet: Sheet,
  chart: Chart,
  format: Format,
  { left, top, width }: { left: number; top: number; width: number },
): void {
  const titleLines = sheet.wrap(chart.title, TITLE, width);
  titleLines.forEach((line, index) => sheet.write(line, TITLE, left, top + 12 + index * 12));
  if (chart.series.length > 1) drawLegend(sheet, chart.series, left + width, top + 14);

  const [start, end, bottom] = [left + VALUE_LABELS_WIDTH, left + width, top + HEIGHT - 16];
  const axes = chartAxes(chart, format, Math.floor((end - start) / DATE_LABEL_WIDTH));
  const inset = chart.kind === 'bars' ? 0 : 14;
  const x = scale(axes.x, start + inset, end - inset);
  const y = scale(axes.y, bottom, top + 24 + titleLines.length * 12);
  for (const { at, label } of axes.y.ticks) {
    sheet.box(start, y(at) - 0.25, end - start, 0.5, at === 0 ? LIGHT.outline : LIGHT.rule);
    sheet.write(label, LABEL, start - 5, y(at) - 5.5, 1);
  }
  for (const { at, label } of axes.x.ticks) {
    sheet.box(x(at) - 0.25, bottom, 0.5, 3, LIGHT.outline);
    sheet.write(label, LABEL, x(at), bottom + 4, 0.5);
  }
  (chart.kind === 'bars' ? drawBars : drawLines)(sheet, chart, { x, y, positions: axes.positions });
}

/** One chart takes the page's width, and more go side by side. */
export function chartBlocks(sheet: Sheet, charts: readonly Chart[], format: Format): Block[] {
  const across = Math.min(charts.length, Math.floor(sheet.width / 230));
  const width = (sheet.width - (across - 1) * GUTTER) / across;
  const blocks: Block[] = [];
  for (let first = 0; first < charts.length; first += across) {
    const draw = (top: number): void =>
      charts.slice(first, first + across).forEach((chart, index) => {
        drawChart(sheet, chart, format, { left: index * (width + GUTTER), top, width });
      });
    blocks.push({ height: HEIGHT, draw });
  }
  return blocks;
}
