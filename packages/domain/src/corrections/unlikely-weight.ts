import { liveWeightOf, type Weight } from '../ledger/weight';
import type { StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { fromDayNumber } from '../values/day';
import { MILLI, toNumber } from '../values/decimal';
import type { Book, RecordPatch } from './book';
import { type Figure, isFarFrom, isOutside, likeliest, shifted } from './figure';
import type { Outcome } from './outcome';
import { usualRange } from './usual-range';

const SHIFTS = [-1, -2, -3, 1, 2, 3];
/** How far a weight can move with no growth at all: by gut fill, or by being of a picked draft. */
const LEEWAY = { whole: 0.1, draft: 0.5 };

function meanOf(weight: Weight | undefined): number {
  return weight ? toNumber(weight.totalMilli / weight.head, MILLI) : 0;
}

/** 0 for a record with no live weight. */
function averageOf(record: StockRecord | undefined): number {
  return meanOf(record && liveWeightOf(record));
}

/** Against these animals' own last weights. It takes just one of those to make it possible. */
function isPossible(record: StockRecord, setup: Setup, outcome: Outcome): boolean {
  const weight = liveWeightOf(record);
  const { changePerDay } = usualRange(setup.stockType(record.stockTypeId), setup.farm);
  const isDraft = record.kind !== 'weighing' && record.quantityMilli < outcome.meantMilli;
  const mayFollow = (last: Weight | undefined): boolean => {
    // Two weights on one day are of two drafts.
    if (!weight || !last || last.dayNumber === weight.dayNumber) return true;
    const leeway = meanOf(last) * LEEWAY[isDraft ? 'draft' : 'whole'];
    const growth = changePerDay * (weight.dayNumber - last.dayNumber);
    return Math.abs(meanOf(weight) - meanOf(last)) <= leeway + growth;
  };
  return outcome.lastWeights?.some(mayFollow) ?? true;
}

/** Such a weight is ordinary, whatever another mob of the type weighed since. */
export function isLikeLastWeight(outcome: Outcome, setup: Setup, record = outcome.record): boolean {
  const isNear = (own: Weight | undefined): boolean =>
    !!own && !isFarFrom(averageOf(record), meanOf(own));
  return !!outcome.lastWeights?.some(isNear) && isPossible(record, setup, outcome);
}

function whyImpossible(record: StockRecord, book: Book, outcome?: Outcome): string | undefined {
  const { setup, format } = book;
  const [weight, first] = [liveWeightOf(record), outcome?.lastWeights?.[0]];
  if (!weight || !outcome || !first || isPossible(record, setup, outcome)) return undefined;

  const unit = setup.farm.weightUnit;
  const perDay = (meanOf(weight) - meanOf(first)) / (weight.dayNumber - first.dayNumber);
  const change = `${perDay > 0 ? 'gain' : 'loss'} of ${format.weight(Math.abs(perDay), unit)} a day`;
  return `They averaged ${format.weight(meanOf(first), unit)} on ${format.day(fromDayNumber(first.dayNumber))}, so ${format.weight(meanOf(weight), unit)} is a ${change}.`;
}

function whyDoubted(
  record: StockRecord,
  last: StockRecord | undefined,
  book: Book,
  outcome?: Outcome,
): string | undefined {
  const { setup, format } = book;
  const average = averageOf(record);
  const impossible = whyImpossible(record, book, outcome);
  if (average === 0 || impossible) return impossible;
  const show = (weight: number): string => format.weight(weight, setup.farm.weightUnit);
  const stock = setup.stockTypeName(record.stockTypeId);
  if (outcome && isLikeLastWeight(outcome, setup, record)) return undefined;
  if (last && averageOf(last) > 0) {
    return isFarFrom(average, averageOf(last))
      ? `This is ${show(average)} each. Your last weight for ${stock} was ${show(averageOf(last))}, on ${format.day(last.date)}.`
      : undefined;
  }
  const usual = usualRange(setup.stockType(record.stockTypeId), setup.farm).weight;
  if (!isOutside(average, usual)) return undefined;
  return `${show(average)} each is far ${average > usual[1] ? 'more' : 'less'} than ${stock} usually weigh.`;
}

function showTyped(record: StockRecord, { setup, format }: Book): string {
  const { totalWeightMilli, averageWeightMilli = 0 } = record;
  const weight = toNumber(totalWeightMilli ?? averageWeightMilli, MILLI);
  return `${format.weight(weight, setup.farm.weightUnit)} ${totalWeightMilli ? 'in all' : 'each'}`;
}

function slipsOf({ totalWeightMilli, averageWeightMilli }: StockRecord): RecordPatch[] {
  const swapped = { totalWeightMilli: averageWeightMilli, averageWeightMilli: totalWeightMilli };
  const field = totalWeightMilli ? 'totalWeightMilli' : 'averageWeightMilli';
  return [swapped, ...shifted(field, totalWeightMilli ?? averageWeightMilli ?? 0, SHIFTS)];
}

export const WEIGHT: Figure = {
  name: 'weight',
  fields: ['totalWeightMilli', 'averageWeightMilli'],
  isGuide: (record) => record.kind !== 'birth' && averageOf(record) > 0,
  doubt(record, lastOfType, book, outcome) {
    // The newborn are always far lighter than last season's were when they left.
    const last = record.kind === 'birth' ? undefined : lastOfType;
    const why = (each: StockRecord): string | undefined => whyDoubted(each, last, book, outcome);
    const text = why(record);
    if (!text) return undefined;
    const expected = meanOf(outcome?.lastWeights?.[0]) || averageOf(last);
    const timesLast = (each: StockRecord): number => (expected ? averageOf(each) / expected : 1);
    const patch = likeliest(record, slipsOf(record), why, timesLast);
    const likely = patch && { patch, shown: showTyped({ ...record, ...patch }, book) };
    return { record, text, typed: showTyped(record, book), likely };
  },
};
