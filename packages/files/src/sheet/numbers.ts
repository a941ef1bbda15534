import { type Cell, wordsOf } from './sheet';

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** A cell's value under each decimal mark that it fits: "1,250" is 1250, or 1.25. */
export interface NumberReadings extends Partial<Record<DecimalMark, number>> {
  /** Whatever is written after it, as `wordsOf` gives it: "kg", "c per kg". */
  unit: string;
}

const NUMBER =
  /^([-+]?)\s*(?:[a-z]{0,3}[$€£¥]|([a-z]{3})(?= ?\d))?\s*(-?)([.,]?\d(?:[\d.,' ’]*\d)?)(e[-+]?\d+)?(.*)$/i;

const SHAPES: Record<DecimalMark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[,' ’]\d{3})+)(?:\.(\d+))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[.' ’]\d{3})+)(?:,(\d+))?$/,
};

/** With three digits after it, the point could be one that parts thousands. */
const PLAIN_DECIMAL = /^\d{1,15}\.\d\d?$/;

export function numberReadings(cell: Cell): NumberReadings {
  if (typeof cell === 'number' || /^\d+$/.test(cell)) {
    return { point: Number(cell), comma: Number(cell), unit: '' };
  }
  if (PLAIN_DECIMAL.test(cell)) return { point: Number(cell), comma: undefined, unit: '' };
  const text =
    cell.length < 60
      ? cell
          .normalize('NFKC')
          .replace(/^\((.*)\)$/, '-$1')
          .replace(/[−–]/, '-')
      : '';
  const [, sign = '', code = '', lateSign = '', digits, exponent = '', after = ''] =
    NUMBER.exec(text) ?? [];
  const under = (mark: DecimalMark): number | undefined => {
    const [fits, whole = '', fraction = '0'] = SHAPES[mark].exec(digits ?? '') ?? [];
    if (!fits) return undefined;
    return Number(`${sign || lateSign}${whole.replace(/\D/g, '')}.${fraction}${exponent}`);
  };
  const readings = {
    point: under('point'),
    comma: under('comma'),
    unit: wordsOf(`${code} ${after}`),
  };
  // In 1.250E+03 the mark can only be a decimal one.
  if (exponent && digits?.includes('.')) readings.comma = undefined;
  if (exponent && digits?.includes(',')) readings.point = undefined;
  return readings;
}

/** As in "-10", "$-10" and an accountant's "(10)". */
export function hasMinus(text: string): boolean {
  return /^\D{0,4}[-−–(]\D{0,4}\d/.test(text);
}

export function withoutMinus(cell: Cell): Cell {
  if (typeof cell === 'number') return Math.abs(cell);
  return hasMinus(cell) ? cell.replace(/^\((.*)\)$|[-−–] */, '$1') : cell;
}

const POWERS_OF_TEN = Array.from({ length: 12 }, (_, power) => 10 ** power);

/** Rounds half up by the decimal digits, where multiplying would take 1.005 to 100.49999. */
export function toScaled(value: number, decimals: number): number {
  const scaled = value * (POWERS_OF_TEN[decimals] ?? 10 ** decimals);
  if (Number.isInteger(scaled) && Math.abs(scaled) < 1e15) return scaled;
  const [digits = '', exponent = ''] = value.toExponential().split('e');
  return Math.round(Number(`${digits}e${Number(exponent) + decimals}`));
}
