import type { StockRecord } from '../model/record';
import type { Book, RecordPatch } from './book';
import type { Outcome } from './outcome';
import type { Range } from './usual-range';

export interface Doubt {
  record: StockRecord;
  text: string;
  /** The figure in words, as it was typed. */
  typed: string;
  likely?: { patch: RecordPatch; shown: string };
}

/** A figure that is easily mistyped. */
export interface Figure {
  name: 'price' | 'weight';
  fields: readonly (keyof StockRecord)[];
  /** Whether the next one of its stock type should be like this one. */
  isGuide(record: StockRecord): boolean;
  doubt(
    record: StockRecord,
    last: StockRecord | undefined,
    book: Book,
    outcome: Outcome | undefined,
  ): Doubt | undefined;
}

const MOST_TIMES = 3;

export function isOutside(value: number, [least, most]: Range): boolean {
  return value < least || value > most;
}

export function isFarFrom(value: number, last: number): boolean {
  return value * MOST_TIMES < last || value > last * MOST_TIMES;
}

/** The figure with its decimal point moved by each of these places, where that loses no digit. */
export function shifted(field: keyof StockRecord, figure: number, places: number[]): RecordPatch[] {
  return places
    .map((place) => (place < 0 ? figure / 10 ** -place : figure * 10 ** place))
    .filter(Number.isInteger)
    .map((value) => ({ [field]: value }));
}

/** Of the slips that leave no doubt, the one that comes nearest the last figure, or else the first. */
export function likeliest(
  record: StockRecord,
  slips: readonly RecordPatch[],
  isDoubted: (record: StockRecord) => unknown,
  timesLast: (record: StockRecord) => number | undefined,
): RecordPatch | undefined {
  const distance = (slip: RecordPatch): number =>
    Math.abs(Math.log(timesLast({ ...record, ...slip }) ?? 1));
  return slips
    .filter((slip) => !isDoubted({ ...record, ...slip }))
    .sort((a, b) => distance(a) - distance(b))[0];
}
