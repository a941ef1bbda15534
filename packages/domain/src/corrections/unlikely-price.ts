import type { StockRecord } from '../model/record';
import { priceFigures } from '../pricing/price';
import { singleUnit } from '../records/describe';
import { E4, E4_PER_CENT, toNumber } from '../values/decimal';
import type { Book, RecordPatch } from './book';
import { type Figure, isFarFrom, isOutside, likeliest, shifted } from './figure';
import { usualRange } from './usual-range';

type Basis = 'perHead' | 'perWeight';

/** Cents typed as dollars is the commonest slip. */
const SHIFTS = [-2, -1, -3, 2, 1, 3];

function basisOf(record: StockRecord): Basis {
  return record.pricePerWeightE4 === undefined ? 'perHead' : 'perWeight';
}

function quotedE4(record: StockRecord, basis: Basis): number | undefined {
  return basis === 'perHead'
    ? (record.pricePerHeadE4 ?? priceFigures(record).perHeadE4)
    : (record.pricePerWeightE4 ?? priceFigures(record).perWeightE4);
}

/** For one head, kg or lb. 0 when it cannot be worked out. */
function priceOf(record: StockRecord, basis: Basis): number {
  const per = basis === 'perWeight' && record.perHundredweight ? 100 : 1;
  return toNumber(quotedE4(record, basis) ?? 0, E4) / per;
}

function sharedBasis(record: StockRecord, last: StockRecord): Basis {
  return priceOf(last, basisOf(record)) > 0 ? basisOf(record) : 'perHead';
}

function show(record: StockRecord, { setup, format }: Book, basis = basisOf(record)): string {
  const { currency, weightUnit } = setup.farm;
  const weight = record.perHundredweight ? `100 ${weightUnit}` : weightUnit;
  const per = basis === 'perHead' ? singleUnit(setup.stockType(record.stockTypeId)) : weight;
  return `${format.rate(quotedE4(record, basis) ?? 0, currency)} per ${per}`;
}

function showTyped(record: StockRecord, book: Book): string {
  const { totalCents } = record;
  if (totalCents === undefined) return show(record, book);
  return `${book.format.money(totalCents, book.setup.farm.currency)} in all`;
}

function whyDoubted(
  record: StockRecord,
  last: StockRecord | undefined,
  book: Book,
): string | undefined {
  const { setup, format } = book;
  const price = priceOf(record, basisOf(record));
  if (price === 0) return undefined;
  const stock = setup.stockTypeName(record.stockTypeId);
  if (last) {
    const basis = sharedBasis(record, last);
    const was = priceOf(last, basis);
    if (was > 0 && isFarFrom(priceOf(record, basis), was)) {
      return `This is ${show(record, book, basis)}. Your last price for ${stock} was ${show(last, book, basis)}, on ${format.day(last.date)}.`;
    }
    // The farm has kept such a price before.
    if (was > 0 && basis === basisOf(record)) return undefined;
  }
  const usual = usualRange(setup.stockType(record.stockTypeId), setup.farm)[basisOf(record)];
  if (!isOutside(price, usual)) return undefined;
  return `${show(record, book)} is far ${price > usual[1] ? 'more' : 'less'} than ${stock} usually fetch.`;
}

function slipsOf(record: StockRecord): RecordPatch[] {
  const { totalCents, pricePerHeadE4, pricePerWeightE4 = 0 } = record;
  if (totalCents !== undefined) {
    const perHead = { pricePerHeadE4: totalCents * E4_PER_CENT, totalCents: undefined };
    return [{ ...perHead, priceMode: 'perHead' }, ...shifted('totalCents', totalCents, SHIFTS)];
  }
  if (pricePerHeadE4 === undefined) return shifted('pricePerWeightE4', pricePerWeightE4, SHIFTS);
  const total = { totalCents: Math.round(pricePerHeadE4 / E4_PER_CENT), pricePerHeadE4: undefined };
  return [{ ...total, priceMode: 'total' }, ...shifted('pricePerHeadE4', pricePerHeadE4, SHIFTS)];
}

export const PRICE: Figure = {
  name: 'price',
  fields: ['totalCents', 'pricePerHeadE4', 'pricePerWeightE4', 'perHundredweight'],
  isGuide: (record) => priceOf(record, basisOf(record)) > 0,
  doubt(record, last, book) {
    const text = whyDoubted(record, last, book);
    if (!text) return undefined;
    const timesLast = (each: StockRecord): number | undefined =>
      last && priceOf(each, sharedBasis(each, last)) / priceOf(last, sharedBasis(each, last));
    const patch = likeliest(
      record,
      slipsOf(record),
      (each) => whyDoubted(each, last, book),
      timesLast,
    );
    const likely = patch && { patch, shown: showTyped({ ...record, ...patch }, book) };
    return { record, text, typed: showTyped(record, book), likely };
  },
};
