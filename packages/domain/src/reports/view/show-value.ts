import type { DayRange } from '../../values/day';
import type { Format } from '../../values/format';
import type { Cell, Chart, ReportView, ValueType } from './report-view';

export type ShowValue = (type: ValueType, value: Cell['value']) => string;

/** Turns a report's values into the words and figures that people read. */
export function valueShower(format: Format, farm: ReportView['farm']): ShowValue {
  return (type, value) => {
    if (typeof value === 'string') {
      return type === 'day' || type === 'month' ? format[type](value) : value;
    }
    if (type === 'money' || type === 'rate') return format[type](value, farm.currency);
    if (type === 'percent') return `${format.tenths(value)}%`;
    if (type === 'tenths') return format.tenths(value);
    if (type === 'weight' || type === 'gain') return format[type](value, farm.weightUnit);
    return type === 'quantity' ? format.quantity(value) : format.count(value);
  };
}

/** Figures are aligned right. */
export function isFigure(type: ValueType): boolean {
  return type !== 'text' && type !== 'day' && type !== 'month';
}

/** A total's first cell is its label, whatever the column above it holds. */
export function typeInTotal(type: ValueType): ValueType {
  return isFigure(type) ? type : 'text';
}

export function showRange(format: Format, { from, to }: DayRange): string {
  return from === to ? format.day(to) : `${format.day(from)} to ${format.day(to)}`;
}

/** What a chart shows, for someone who cannot see it. */
export function describeChart(
  { title, kind, type, days, bands, series }: Chart,
  show: ShowValue,
): string {
  const sentences = series.map(({ label, values }) => {
    const point = (at: number): string => {
      if (bands) return `${show(type, values[at] ?? 0)} at ${bands[at] ?? ''}`;
      const day = days[at] ?? '';
      const when = kind === 'bars' ? `in ${show('month', day)}` : `on ${show('day', day)}`;
      return `${show(type, values[at] ?? 0)} ${when}`;
    };
    return kind === 'bars'
      ? `${label}: at most ${point(values.indexOf(Math.max(...values)))}.`
      : `${label}: from ${point(0)} to ${point(values.length - 1)}.`;
  });
  return [`${title}.`, ...sentences].join(' ');
}
