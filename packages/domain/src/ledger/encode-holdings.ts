import type { Cohort } from './cohort';
import type { Holding } from './holding';
import type { Stays } from './stays';
import type { Weight } from './weight';
import type { Withholding } from './withholding';

/** Cohorts are a flat list of numbers, which is a third of the size of objects and parses faster. */
type EncodedHolding = [
  stockTypeId: string,
  locationId: string,
  quantityMilli: number,
  openWeighing: number,
  weights: Weight[],
  withholdings: (readonly Withholding[])[],
  cohorts: number[],
  stays: Stays,
];

const NONE = -1;

function indexIn<Shared>(indexes: Map<Shared, number>, item: Shared | undefined): number {
  if (item === undefined) return NONE;
  return indexes.get(item) ?? indexes.set(item, indexes.size).size - 1;
}

function encode(holding: Holding): EncodedHolding {
  const weights = new Map<Weight, number>();
  const withholdings = new Map<readonly Withholding[], number>();
  const cohorts: number[] = [];
  for (const cohort of holding.cohorts) {
    cohorts.push(
      cohort.madeOn,
      cohort.ageKnown ? cohort.madeOn - cohort.bornOn : NONE,
      cohort.madeOrder,
      cohort.quantityMilli,
      indexIn(weights, cohort.weight),
      indexIn(withholdings, cohort.withheld),
    );
  }
  const { stockTypeId, locationId = '', quantityMilli, stays } = holding;
  const openWeighing = indexIn(weights, holding.openWeighing);
  return [
    stockTypeId,
    locationId,
    quantityMilli,
    openWeighing,
    [...weights.keys()],
    [...withholdings.keys()],
    cohorts,
    stays,
  ];
}

function decode(encoded: EncodedHolding): Holding {
  const [
    stockTypeId,
    locationId,
    quantityMilli,
    openWeighing,
    weights,
    withholdings,
    numbers,
    stays,
  ] = encoded;
  const cohorts: Cohort[] = [];
  let at = 0;
  const next = (): number => numbers[at++] ?? NONE;
  while (at < numbers.length) {
    const madeOn = next();
    const ageDays = next();
    cohorts.push({
      bornOn: ageDays === NONE ? madeOn : madeOn - ageDays,
      ageKnown: ageDays !== NONE,
      madeOn,
      madeOrder: next(),
      quantityMilli: next(),
      weight: itemAt(weights, next()),
      withheld: itemAt(withholdings, next()),
    });
  }
  return {
    stockTypeId,
    locationId: locationId || undefined,
    quantityMilli,
    cohorts,
    openWeighing: itemAt(weights, openWeighing),
    stays,
  };
}

function itemAt<Shared>(list: Shared[], index: number): Shared | undefined {
  return index === NONE ? undefined : list[index];
}

export function encodeHoldings(holdings: readonly Holding[]): string {
  return JSON.stringify(holdings.map(encode));
}

export function decodeHoldings(text: string): Holding[] {
  return (JSON.parse(text) as EncodedHolding[]).map(decode);
}
