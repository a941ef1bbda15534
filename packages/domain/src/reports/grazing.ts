import { destinationOf } from '../ledger/placement';
import { forEachRecord, ledgerAsAt, type LedgerSource } from '../ledger/source';
import type { StockRecord } from '../model/record';
import { compareNames, type Setup } from '../model/setup';
import { isLivestock, isOwnStock } from '../model/stock-type';
import { KINDS } from '../records/kinds';
import { addDays, type DayRange, earlierDay, laterDay, toDayNumber } from '../values/day';
import { ONE_MILLI, sumOf } from '../values/decimal';
import { groupBy } from '../values/group-by';
import { MapOf } from '../values/map-of';
import { bearingOnGain, GainPerHead } from './gain-per-head';
import { GrazingTally, joinSpells, type PlaceGrazed } from './grazing-tally';
import { inStockOrder } from './replay-range';

export interface Use {
  headDays: number;
  /** Of the stock that has stock units. Undefined when some grazed, and none of it has any. */
  unitDays?: number;
}

export interface PaddockGrazed extends Use {
  locationId?: string;
  daysGrazed: number;
  daysRested: number;
  /** How many separate times it was grazed. */
  grazings: number;
  places: PlaceGrazed[];
  /** By the feed's stock type. */
  fedMilli: ReadonlyMap<string, number>;
}

/** One stock type of another owner's. */
export interface GrazedForOwner extends Use {
  stockTypeId: string;
  head: Record<'opening' | 'arrived' | 'born' | 'died' | 'left' | 'closing', number>;
  /** In the farm's unit, by all of them. */
  weightGained?: number;
  gainPerDay?: number;
}

export interface GrazingReport {
  /** Days before the farm's first record are neither grazed nor rested. */
  range: DayRange;
  days: number;
  /** In name order, on the farm and off it. */
  paddocks: PaddockGrazed[];
  forOwners: GrazedForOwner[];
}

const MOVEMENTS: Partial<Record<StockRecord['kind'], keyof GrazedForOwner['head']>> = {
  opening: 'opening',
  arrived: 'arrived',
  birth: 'born',
  death: 'died',
  left: 'left',
};

export function totalUse(places: readonly PlaceGrazed[], setup: Setup): Use {
  const grazed = places.filter(({ headDays }) => headDays > 0);
  const known = grazed.flatMap(({ stockTypeId, headDays }) => {
    const unitsMilli = setup.stockType(stockTypeId)?.stockUnitsMilli;
    return unitsMilli === undefined ? [] : unitsMilli * headDays;
  });
  const unknown = grazed.length > 0 && known.length === 0;
  return {
    headDays: sumOf(grazed, ({ headDays }) => headDays),
    unitDays: unknown ? undefined : sumOf(known, Number) / ONE_MILLI,
  };
}

type Feeding = MapOf<string | undefined, Map<string, number>>;

/** A paddock is a location that has an area, has been fed in, or has ever held livestock. */
function paddocksOf(
  places: PlaceGrazed[],
  fed: Feeding,
  days: number,
  setup: Setup,
): PaddockGrazed[] {
  const byLocation = groupBy(places, ({ locationId }) => locationId);
  const measured = setup.locations.flatMap(({ id, areaSquareMetres }) =>
    areaSquareMetres ? id : [],
  );
  return [...new Set([...byLocation.keys(), ...fed.made.keys(), ...measured])]
    .flatMap((locationId) => {
      const here = byLocation.get(locationId) ?? [];
      const spells = joinSpells(here.flatMap((place) => place.spells));
      const location = setup.location(locationId);
      const inUse = location && !location.archived && !location.deletedAt && !location.offFarm;
      if (!inUse && spells.length === 0 && !fed.made.has(locationId)) return [];
      const daysGrazed = sumOf(spells, ([start, end]) => end - start);
      return {
        ...{ locationId, daysGrazed, daysRested: days - daysGrazed, grazings: spells.length },
        ...{ places: here, fedMilli: fed.at(locationId), ...totalUse(here, setup) },
      };
    })
    .sort((a, b) =>
      compareNames(setup.locationName(a.locationId), setup.locationName(b.locationId)),
    );
}

function gainOf(gains: GainPerHead, stockTypeId: string): Partial<GrazedForOwner> {
  const weights = gains.byStockType.at(stockTypeId);
  const { gainPerDay } = weights.figures();
  if (gainPerDay === undefined) return {};
  return { gainPerDay, weightGained: weights.sums.gainMilli.dividedBy(ONE_MILLI ** 2 / 10) / 10 };
}

export async function grazingReport(
  source: LedgerSource,
  asked: DayRange,
  setup: Setup,
): Promise<GrazingReport> {
  const firstRecordOn = (await source.span())?.from;
  const range = {
    ...asked,
    from: earlierDay(laterDay(asked.from, firstRecordOn ?? asked.to), asked.to),
  };
  const [start, end] = [toDayNumber(range.from), toDayNumber(range.to) + 1];
  const days = end - start;
  if (!firstRecordOn || firstRecordOn > range.to)
    return { range, days, paddocks: [], forOwners: [] };

  const tally = new GrazingTally();
  const fed: Feeding = new MapOf(() => new Map<string, number>());
  // An owner is charged for each gain once, so it runs from the last weight, however long ago.
  const gains = new GainPerHead(-Infinity);
  const heads = new MapOf<string, GrazedForOwner['head']>(() => ({
    ...{ opening: 0, arrived: 0, born: 0, died: 0, left: 0, closing: 0 },
  }));
  const ledger = await ledgerAsAt(source, addDays(range.from, -1), 'everHeld');
  const noteHead = (line: 'opening' | 'closing'): void => {
    for (const { stockTypeId, quantityMilli } of ledger.holdings()) {
      if (!isOwnStock(setup.stockType(stockTypeId)))
        heads.at(stockTypeId)[line] += quantityMilli / ONE_MILLI;
    }
  };

  const bearsOnGain = await bearingOnGain(source, range, setup);
  noteHead('opening');
  for (const holding of ledger.everHeld()) tally.note(holding, start);
  await forEachRecord(source, range, (record) => {
    const { kind, stockTypeId, quantityMilli, fedInId } = record;
    if (fedInId)
      fed.at(fedInId).set(stockTypeId, (fed.at(fedInId).get(stockTypeId) ?? 0) + quantityMilli);
    if (!bearsOnGain(record)) return;
    const theirs = isOwnStock(setup.stockType(stockTypeId)) ? undefined : heads.at(stockTypeId);
    ledger.apply(record, theirs && gains);
    const { effect } = KINDS[kind];
    const movement = MOVEMENTS[kind];
    if (theirs && movement) theirs[movement] += quantityMilli / ONE_MILLI;
    if (effect === 'none') return;
    const dayNumber = toDayNumber(record.date);
    tally.note(ledger.holding(record), dayNumber);
    if (effect === 'move') tally.note(ledger.holding(destinationOf(record)), dayNumber);
  });
  noteHead('closing');
  gains.countEveryDraft();

  const places = tally
    .finish(end)
    .filter((place) => isLivestock(setup.stockType(place.stockTypeId)));
  const ofType = groupBy(places, ({ stockTypeId }) => stockTypeId);
  const forOwners = [...heads.made].map(([stockTypeId, head]) => ({
    stockTypeId,
    head,
    ...totalUse(ofType.get(stockTypeId) ?? [], setup),
    ...gainOf(gains, stockTypeId),
  }));
  return {
    range,
    days,
    paddocks: paddocksOf(places, fed, days, setup),
    forOwners: inStockOrder(forOwners, setup),
  };
}
