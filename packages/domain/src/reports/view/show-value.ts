import type { DayRange } from '../../values/day';
import type { Format } from '../../values/format';
import type { Cell, ReportView, ValueType } from './report-view';

export type ShowValue = (type: ValueType, value: Cell['value']) => string;

/** Turns a report's values into the words and figures that people read. */
export function valueShower(format: Format, farm: ReportView['farm']): ShowValue {
  return (type, value) => {
    if (typeof value === 'string') {
      return type === 'day' || type === 'month' ? format[type](value) : value;
    }
    if (type === 'money') return format.money(value, farm.currency);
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
