import { type Day, isDay } from '../values/day';
import { multiplyDivide, ONE_MILLI, sumOf } from '../values/decimal';

export const MOST_LISTED = 5000;
export const MOST_WEIGHT_MILLI = 1e7;
export const ID_LENGTH = 36;

/** One animal on a record. */
export interface Reading {
  id: string;
  weightMilli?: number;
  /** On an arrival, a copy of the animal's birth date, since the ledger reads only records. */
  bornOn?: Day;
}

/*
 * A record keeps its readings as one text: `id=weightMilli@bornOn`, with spaces between. Lists,
 * backups and most reports never look inside it, and so pay nothing for thousands of animals.
 */
interface Listing {
  animals?: string;
}

interface Weighed {
  quantityMilli: number;
  totalWeightMilli?: number;
  averageWeightMilli?: number;
}

const READING = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}(?:=([1-9]\d*))?(?:@(.+))?$/;

export function packReadings(readings: readonly Reading[]): string | undefined {
  const pack = ({ id, weightMilli, bornOn }: Reading): string =>
    id + (weightMilli === undefined ? '' : `=${weightMilli}`) + (bornOn ? `@${bornOn}` : '');
  return readings.map(pack).join(' ') || undefined;
}

function unpack(text: string): Reading {
  const reading: Reading = { id: text.slice(0, ID_LENGTH) };
  if (text[ID_LENGTH] === '=') reading.weightMilli = parseInt(text.slice(ID_LENGTH + 1), 10);
  const at = text.indexOf('@', ID_LENGTH);
  if (at > 0) reading.bornOn = text.slice(at + 1);
  return reading;
}

export function readingsOf({ animals }: Listing): Reading[] {
  return animals ? animals.split(' ').map(unpack) : [];
}

export function countListed({ animals }: Listing): number {
  return animals ? animals.split(' ').length : 0;
}

export function isAllTagged(record: Listing & { quantityMilli: number }): boolean {
  return Boolean(record.animals) && countListed(record) * ONE_MILLI >= record.quantityMilli;
}

/** The record with only that animal left in its list. */
export function listingOnly<Record extends Listing>(record: Record, id: string): Record {
  const { animals = '' } = record;
  const at = animals.indexOf(id);
  return { ...record, animals: at < 0 ? undefined : animals.slice(at, at + 80).split(' ')[0] };
}

/** The weight on a record of one head is that animal's own. */
export function weighedReadings(record: Listing & Weighed): Reading[] {
  const readings = readingsOf(record);
  const weightMilli = record.totalWeightMilli ?? record.averageWeightMilli;
  return record.quantityMilli === ONE_MILLI && weightMilli
    ? readings.map((reading) => ({ weightMilli, ...reading }))
    : readings;
}

/** The list, head and weight of a record of exactly these animals. */
export function withReadings(readings: readonly Reading[]): Listing & Weighed {
  const weighed = readings.filter(({ weightMilli }) => weightMilli).length;
  const totalMilli = sumOf(readings, ({ weightMilli = 0 }) => weightMilli);
  const isSample = weighed > 0 && weighed < readings.length;
  return {
    animals: packReadings(readings),
    quantityMilli: readings.length * ONE_MILLI,
    totalWeightMilli: weighed > 0 && !isSample ? totalMilli : undefined,
    averageWeightMilli: isSample ? multiplyDivide(totalMilli, 1, weighed) : undefined,
  };
}

export function whyUnreadable(animals: string): string | undefined {
  const texts = animals.split(' ', MOST_LISTED + 1);
  if (texts.length > MOST_LISTED) return 'A record can list up to 5,000 animals.';
  for (const text of texts) {
    const [found, weight = '1', bornOn] = READING.exec(text) ?? [];
    if (!found || Number(weight) > MOST_WEIGHT_MILLI || (bornOn && !isDay(bornOn)))
      return 'List each animal with no weight, or one above 0 and up to 10,000.';
  }
  const ids = new Set(texts.map((text) => text.slice(0, ID_LENGTH)));
  return ids.size < texts.length ? 'An animal is listed twice.' : undefined;
}
