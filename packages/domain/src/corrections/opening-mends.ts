import { Balances } from '../ledger/balances';
import { placeKey } from '../ledger/placement';
import type { StockRecord } from '../model/record';
import { sumOfQuantities } from '../values/decimal';
import { groupBy } from '../values/group-by';
import type { Mend } from './check';
import { aheadOf, asCount, withQuantity } from './patches';
import { meets, placesOf } from './reach';

/** Records that would come before their stock's opening. */
export interface EarlyRecords {
  /** In order. */
  records: readonly [StockRecord, ...StockRecord[]];
  /** The opening records that they come before. */
  passed: readonly StockRecord[];
  /** Those, with the others of their stock types and days, in order. */
  openings: readonly StockRecord[];
  nowMs: number;
}

/** One place's opening records, against what the early records would leave there by then. */
interface Opened {
  first: StockRecord;
  records: StockRecord[];
  openedMilli: number;
  earlyMilli: number;
  touched: boolean;
  counted: boolean;
}

/** Stock left where there is no opening record has since moved to where there is one. */
function survey({ records, openings }: EarlyRecords): { places: Opened[]; moves: Mend } {
  const balances = new Balances();
  for (const record of records) balances.apply(record);
  const touched = new Map(records.flatMap(placesOf).map((place) => [placeKey(place), place]));
  const treatments = records.filter(({ kind }) => kind === 'treatment');
  const counted = new Set(records.filter(({ kind }) => kind === 'count').map(placeKey));
  const byPlace = groupBy(openings, placeKey);
  const places = [...byPlace].flatMap(([key, [first, ...others]]): Opened | [] =>
    first
      ? {
          first,
          records: [first, ...others],
          openedMilli: first.quantityMilli + sumOfQuantities(others),
          earlyMilli: balances.at(key),
          touched: touched.has(key) || treatments.some((each) => meets(each, first)),
          counted: counted.has(key),
        }
      : [],
  );

  const moves: Mend[number][] = [];
  const roomIn = (place: Opened): number => place.openedMilli - place.earlyMilli;
  for (const [key, { stockTypeId, locationId }] of touched) {
    let strayMilli = byPlace.has(key) ? 0 : balances.at(key);
    const homes = places
      .filter(({ first }) => first.stockTypeId === stockTypeId)
      .sort((a, b) => roomIn(b) - roomIn(a));
    for (const [index, home] of homes.entries()) {
      const quantityMilli = Math.min(
        strayMilli,
        index < homes.length - 1 ? roomIn(home) : Infinity,
      );
      if (quantityMilli <= 0) continue;
      const { date, dayOrder, locationId: toLocationId } = home.first;
      const move = { stockTypeId, locationId, toLocationId, quantityMilli, date };
      moves.push({ patch: { ...move, kind: 'transfer', dayOrder: dayOrder - 1 } });
      home.earlyMilli += quantityMilli;
      home.touched = true;
      strayMilli -= quantityMilli;
    }
  }
  return { places: places.filter((place) => place.touched), moves };
}

/** The numbers given stay true of their own day. */
export function countInstead(early: EarlyRecords): Mend {
  const { places, moves } = survey(early);
  return [...places.flatMap(({ records }) => asCount(records, early.nowMs)), ...moves];
}

/** Opens with what there must have been. A place where there can have been none gets a count. */
export function openEarlier(early: EarlyRecords): Mend {
  const { places, moves } = survey(early);
  const open = (place: Opened): Mend => {
    const largest = place.records.reduce((a, b) => (b.quantityMilli > a.quantityMilli ? b : a));
    const leftMilli = largest.quantityMilli - place.earlyMilli;
    if (leftMilli <= 0 || place.counted) return asCount(place.records, early.nowMs);
    return place.records.map((record) => ({
      record,
      patch: {
        ...aheadOf(record, early.records[0]),
        ...(record === largest && withQuantity(record, leftMilli)),
      },
    }));
  };
  return [...places.flatMap(open), ...moves];
}

export function openEarlierAsIs(early: EarlyRecords): Mend {
  return survey(early)
    .places.flatMap((place) => place.records)
    .map((record) => ({ record, patch: aheadOf(record, early.records[0]) }));
}
