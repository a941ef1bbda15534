import { type Place, placeKey } from '../ledger/placement';
import type { RecordInput } from '../model/record';
import { nameKey } from '../model/setup';
import type { Day } from '../values/day';
import { groupBy } from '../values/group-by';
import { refuse } from '../values/refusal';
import { withoutUndefined } from '../values/without-undefined';
import type { AnimalNow, Herd } from './herd';
import { type Reading, withReadings } from './readings';

/** What a run is for, and the stock that is in the yard. */
export interface RunPlan extends Place {
  kind: 'weighing' | 'treatment' | 'transfer' | 'sale' | 'count';
  mob?: string;
}

export interface RunReading {
  /** As it was before this run. */
  now: AnimalNow;
  isNew: boolean;
  weightMilli?: number;
  /** A day, since its last weight. */
  gainMilli?: number;
}

export interface YardRun extends RunPlan {
  /** Its record's. */
  id: string;
  date: Day;
  /** The oldest first. */
  readings: RunReading[];
}

/** Those from one weight and below another, and where they go. */
export interface WeightDraft extends Pick<RecordInput, 'toLocationId' | 'toMob'> {
  fromMilli?: number;
  belowMilli?: number;
}

export interface RunEnding {
  /** The rest of its record, such as the product or the price. */
  fields?: Partial<RecordInput>;
  /** First move here those that the book had elsewhere. */
  mend?: boolean;
  drafts?: readonly WeightDraft[];
}

export interface AtPlace extends Place {
  animals: AnimalNow[];
}

export interface RunReview {
  unseen: AnimalNow[];
  elsewhere: AtPlace[];
}

/** Those on hand, by where the book has them. */
export function byPlace(animals: readonly AnimalNow[]): AtPlace[] {
  const placeOf = ({ stockTypeId = '', locationId }: Partial<AnimalNow>): Place => ({
    stockTypeId,
    locationId,
  });
  const onHand = animals.filter(({ status }) => status === 'onHand');
  return [...groupBy(onHand, (now) => placeKey(placeOf(now))).values()].map((there) => ({
    ...placeOf(there[0] ?? {}),
    animals: there,
  }));
}

export function reviewRun(run: YardRun, herd: Herd): RunReview {
  const seen = new Set(run.readings.map(({ now }) => now.animal.id));
  const isHere = (place: Partial<Place>): boolean =>
    place.stockTypeId === run.stockTypeId && place.locationId === run.locationId;
  const isExpected = (now: AnimalNow): boolean =>
    now.status === 'onHand' &&
    isHere(now) &&
    (!run.mob || nameKey(now.mob ?? '') === nameKey(run.mob));
  // One that an untagged move may have brought here is in the head count already.
  const followed = run.readings.flatMap(({ now }) => (now.strayed ? [] : now));
  return {
    unseen: herd.all.filter((now) => isExpected(now) && !seen.has(now.animal.id)),
    elsewhere: byPlace(followed).filter((place) => !isHere(place)),
  };
}

/** Each animal goes to the first draft that suits it. One with no weight goes to none. */
export function draftByWeight<Read extends Pick<Reading, 'weightMilli'>>(
  readings: readonly Read[],
  drafts: readonly WeightDraft[],
): Read[][] {
  const byDraft = groupBy(readings, ({ weightMilli = NaN }) =>
    drafts.findIndex(
      ({ fromMilli = 0, belowMilli = Infinity }) =>
        weightMilli >= fromMilli && weightMilli < belowMilli,
    ),
  );
  return drafts.map((_, at) => byDraft.get(at) ?? []);
}

/** A run as ordinary records, in order. `main` is the one that it was for. */
export function runRecords(
  run: YardRun,
  herd: Herd,
  { fields = {}, mend, drafts = [] }: RunEnding,
): { records: RecordInput[]; main: RecordInput } {
  const { kind, stockTypeId, locationId, mob } = run;
  const here = { date: fields.date ?? run.date, stockTypeId, locationId };
  const readings = run.readings.map(({ now, weightMilli }) => ({ id: now.animal.id, weightMilli }));
  const mends = (mend ? reviewRun(run, herd).elsewhere : []).map(
    ({ animals, ...from }): RecordInput => ({
      ...here,
      ...from,
      ...(from.stockTypeId === stockTypeId
        ? { kind: 'transfer' }
        : { kind: 'reclass', toStockTypeId: stockTypeId }),
      toLocationId: locationId,
      toMob: mob,
      ...withReadings(animals.map(({ animal: { id } }) => ({ id }))),
    }),
  );

  const drafted = draftByWeight(readings, drafts);
  const takesThem = kind === 'sale' || kind === 'transfer';
  const moves = drafts.flatMap(({ toLocationId = locationId, toMob }, at): RecordInput[] => {
    const lot = withReadings(drafted[at] ?? []);
    const stays = toLocationId === locationId && !toMob;
    if (!lot.animals || (stays && !takesThem)) return [];
    if (stays) return [{ ...here, mob, kind: 'weighing', ...lot }];
    const unweighed = withReadings((drafted[at] ?? []).map(({ id }) => ({ id })));
    return [
      { ...here, mob, kind: 'transfer', toLocationId, toMob, ...(takesThem ? lot : unweighed) },
    ];
  });

  const taken = new Set(takesThem ? drafted.flat() : []);
  const { animals, quantityMilli, ...weight } = withReadings(
    readings.filter((each) => !taken.has(each)),
  );
  const isWeighed =
    (takesThem || kind === 'weighing') && !(fields.totalWeightMilli ?? fields.averageWeightMilli);
  const own: RecordInput = {
    ...(isWeighed && weight),
    ...withoutUndefined(fields),
    ...here,
    kind,
    mob,
    animals,
    // Some may have gone through with no tag.
    quantityMilli: Math.max(quantityMilli, fields.quantityMilli ?? 0),
  };
  const made = animals ? [own, ...moves] : moves;
  return { records: [...mends, ...made], main: made[0] ?? refuse('', 'Read a tag first.') };
}
