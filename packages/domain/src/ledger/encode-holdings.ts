import { type Cohort, type GroupKey, isMob, MOB, mobKey } from './cohort';
import { Cohorts } from './cohorts';
import type { Holding } from './holding';
import type { PlaceSet, PlaceTest } from './place-set';
import type { Place } from './placement';
import type { Stays } from './stays';
import { decodeLot, type EncodedLot, encodeLot } from './tagged/lot';
import type { Weight } from './weight';
import { NONE_WITHHELD, type Withheld } from './withheld';
import { Withholding, type WithholdingState } from './withholding';

/** Cohorts are a flat list, which is a third of the size of objects and parses faster. */
type EncodedHolding = [
  stockTypeId: string,
  locationId: string,
  quantityMilli: number,
  stays: Stays,
  weights: number[],
  cohorts: (number | string)[],
  guessedMilli: number,
  unsure: [GroupKey, number][],
  openWeighings: Holding['openWeighings'],
  withholding: EncodedWithholding | null,
  ...tagged: EncodedLot[],
];

type EncodedWithholding = Omit<WithholdingState, 'apart'> & { apart: [GroupKey, Withheld][] };

const NONE = -1;

/** In a set order, so that equal holdings are equal text. */
function entriesOf<Value>(map?: Map<GroupKey, Value>): [GroupKey, Value][] {
  return map ? [...map].sort(([a], [b]) => (a < b ? -1 : 1)) : [];
}

function encode(holding: Holding): EncodedHolding {
  // By value, so that equal holdings are equal text.
  const indexes = new Map<string, number>();
  const weights: number[] = [];
  const indexOf = ({ totalMilli, head, dayNumber }: Weight): number => {
    const key = `${totalMilli} ${head} ${dayNumber}`;
    if (!indexes.has(key)) indexes.set(key, weights.push(totalMilli, head, dayNumber) / 3 - 1);
    return indexes.get(key) ?? NONE;
  };
  let last: Weight | undefined;
  let index = NONE;
  const cohorts: (number | string)[] = [];
  for (const cohort of holding.cohorts.list()) {
    const { weight, mob } = cohort;
    if (weight !== last) index = weight ? indexOf(weight) : NONE;
    last = weight;
    cohorts.push(
      cohort.madeOn,
      cohort.ageKnown ? cohort.madeOn - cohort.bornOn : NONE,
      cohort.madeOrder,
      cohort.quantityMilli,
      cohort.arrivedMilli - cohort.quantityMilli,
      index,
      mob === undefined ? cohort.group : MOB + mob,
    );
  }
  const state = holding.withholding?.state;
  return [
    holding.stockTypeId,
    holding.locationId ?? '',
    holding.quantityMilli,
    holding.stays,
    weights,
    cohorts,
    holding.cohorts.guessedMilli,
    entriesOf(holding.cohorts.unsure),
    holding.openWeighings,
    state ? { ...state, apart: entriesOf(state.apart) } : null,
    ...(holding.tagged?.map(encodeLot) ?? []),
  ];
}

function decodeCohorts(figures: readonly number[], flat: readonly (number | string)[]): Cohort[] {
  const weights: Weight[] = [];
  for (let at = 0; at < figures.length; at += 3) {
    weights.push({
      totalMilli: figures[at] ?? 0,
      head: figures[at + 1] ?? 0,
      dayNumber: figures[at + 2] ?? 0,
    });
  }
  const cohorts: Cohort[] = [];
  for (let at = 0; at < flat.length; at += 7) {
    const madeOn = flat[at] as number;
    const ageDays = flat[at + 1] as number;
    const quantityMilli = flat[at + 3] as number;
    const weight = flat[at + 5] as number;
    const group = flat[at + 6] as string;
    const mob = isMob(group) ? group.slice(1) : undefined;
    cohorts.push({
      bornOn: ageDays === NONE ? madeOn : madeOn - ageDays,
      ageKnown: ageDays !== NONE,
      madeOn,
      madeOrder: flat[at + 2] as number,
      quantityMilli,
      arrivedMilli: quantityMilli + (flat[at + 4] as number),
      weight: weight === NONE ? undefined : weights[weight],
      group: mob === undefined ? group : mobKey(mob),
      mob,
    });
  }
  return cohorts;
}

function decodeWithholding(cohorts: Cohorts, encoded: EncodedWithholding): Withholding {
  // None is told by identity.
  const read = (withheld: Withheld): Withheld =>
    Object.keys(withheld).length ? withheld : NONE_WITHHELD;
  return new Withholding(cohorts, {
    ...encoded,
    all: read(encoded.all),
    apart: new Map(encoded.apart.map(([group, withheld]) => [group, read(withheld)])),
    apartSum: read(encoded.apartSum),
    rest: read(encoded.rest),
    strays: read(encoded.strays),
  });
}

function placeOf(encoded: EncodedHolding): Place {
  return { stockTypeId: encoded[0], locationId: encoded[1] || undefined };
}

function decode(encoded: EncodedHolding): Holding {
  const [
    ,
    ,
    quantityMilli,
    stays,
    weights,
    flat,
    guessedMilli,
    unsure,
    openWeighings,
    withholding,
    ...tagged
  ] = encoded;
  const place = placeOf(encoded);
  const cohorts = new Cohorts(decodeCohorts(weights, flat));
  cohorts.guessedMilli = guessedMilli;
  if (unsure.length > 0) cohorts.unsure = new Map(unsure);
  return {
    stockTypeId: place.stockTypeId,
    locationId: place.locationId,
    quantityMilli,
    cohorts,
    withholding: withholding ? decodeWithholding(cohorts, withholding) : undefined,
    openWeighings,
    stays,
    tagged: tagged.length > 0 ? tagged.map((lot) => decodeLot(lot, place)) : undefined,
  };
}

export function encodeHoldings(holdings: readonly Holding[]): string {
  return JSON.stringify(holdings.map(encode));
}

function parse(text: string, wanted?: PlaceTest): EncodedHolding[] {
  const all = JSON.parse(text) as EncodedHolding[];
  return wanted ? all.filter((encoded) => wanted(placeOf(encoded))) : all;
}

export function decodeHoldings(text: string, wanted?: PlaceTest): Holding[] {
  return parse(text, wanted).map(decode);
}

/** Encoded holdings, with `others` instead of those at these places. */
export function replaceHoldings(text: string, places: PlaceSet, others: string): string {
  return JSON.stringify(parse(text, (place) => !places.meets(place)).concat(parse(others)));
}
