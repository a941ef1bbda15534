import { parseDecimal, toNumber } from './decimal';
import type { Format } from './format';

const GROUPED = {
  '.': /^[1-9]\d{0,2}([,\s]\d{3})+(?=(\.\d*)?$)/,
  ',': /^[1-9]\d{0,2}([.\s]\d{3})+(?=(,\d*)?$)/,
};

function decimalMark(format: Format): '.' | ',' {
  return format.quantity(500).includes(',') ? ',' : '.';
}

function withMark(typed: string, mark: '.' | ','): string {
  return typed
    .trim()
    .replace(GROUPED[mark], (whole) => whole.replace(/\D/g, ''))
    .replace(',', '.');
}

/**
 * Typed text with a decimal point and no grouping. Either mark may be the decimal one, except
 * where the user's locale would group that way: in English "5,50" is 5.5, and "6,786" is 6786.
 */
export function plainDecimal(typed: string, format: Format): string {
  return withMark(typed, decimalMark(format));
}

/** What typed text may mean, when the locale that it was typed in is not known. */
export function possibleDecimals(typed: string): string[] {
  return [...new Set([withMark(typed, '.'), withMark(typed, ',')])];
}

export function readTyped(typed: string, decimals: number, format: Format): number | undefined {
  return parseDecimal(plainDecimal(typed, format), decimals);
}

/** A plain decimal as the user would type it. */
export function asTyped(plain: string, format: Format): string {
  return plain.replace('.', decimalMark(format));
}

export function typedFigure(figure: number | undefined, decimals: number, format: Format): string {
  return figure === undefined ? '' : asTyped(String(toNumber(figure, decimals)), format);
}

/** Money with any cents has both of their digits: 140, 140.50, 3.455. */
export function typedMoney(figure: number | undefined, decimals: number, format: Format): string {
  return typedFigure(figure, decimals, format).replace(/[.,]\d$/, '$&0');
}
