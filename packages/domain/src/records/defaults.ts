import { destinationOf, type Place, placeKey } from '../ledger/placement';
import type { RecordKind, StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { isLivestock, isOwnStock, type StockType } from '../model/stock-type';
import { KINDS } from './kinds';
import { bornAs } from './young';

/** Other people's stock arrives and leaves. Only the farm's own is bought, sold or killed. */
export function suitsOwner(stockType: Pick<StockType, 'ownerId'>, kind: RecordKind): boolean {
  const { whose } = KINDS[kind];
  return !whose || (whose === 'own') === isOwnStock(stockType);
}

export function suitsKind(stockType: StockType, kind: RecordKind): boolean {
  const { onlyFor = stockType.category } = KINDS[kind];
  return onlyFor === stockType.category && suitsOwner(stockType, kind);
}

export interface DefaultSources {
  setup: Setup;
  /** The last one entered comes first. */
  recent: readonly StockRecord[];
  balances: readonly (Place & { quantityMilli: number })[];
}

/**
 * "Used" after a day's sheep work is far more often hay or diesel than a home kill, and a sale after
 * feeding out is far more often of livestock than of hay. A run of one kind keeps to its stock.
 */
function likeliestFirst(kind: RecordKind, { setup, recent, balances }: DefaultSources): Place[] {
  const ofSupplies = kind === 'used';
  const run = (ofSupplies ? recent : recent.slice(0, 1)).filter((record) => record.kind === kind);
  // The order in which opening stock was listed says nothing of what is worked with next.
  const worked = recent.filter((record) => record.kind !== 'opening');
  const places = [...worked.map(destinationOf), ...balances];
  const usual = places.filter(
    ({ stockTypeId }) => isLivestock(setup.stockType(stockTypeId)) !== ofSupplies,
  );
  return [...run.map(destinationOf), ...usual, ...places];
}

/** Of several types of young, the one last born comes first, and then the plainest name. */
function youngOf(
  stockTypeId: string | undefined,
  stockTypes: readonly StockType[],
  recent: readonly StockRecord[],
): string | undefined {
  const find = (wanted?: string): StockType[] => stockTypes.filter(({ id }) => id === wanted);
  const born = recent.flatMap((record) =>
    record.kind === 'birth' ? find(record.stockTypeId) : [],
  );
  const plainest = [...stockTypes].sort((a, b) => a.name.length - b.name.length);
  const [stock] = find(stockTypeId);
  return stock && bornAs(stock, [...born, ...plainest])?.id;
}

/**
 * Where a new record most likely happens: where the last one left its stock, or else where most
 * is held. Whatever `given` names is kept, and only an arrival is pointed at an empty place.
 * A birth is of that stock's young.
 */
export function defaultPlace(
  kind: RecordKind,
  given: Partial<Place>,
  { setup, recent, balances }: DefaultSources,
): Partial<Place> {
  const stockTypes = setup.stockTypes.filter((each) => !each.archived && suitsKind(each, kind));
  const locations = setup.locations.filter((each) => !each.archived);
  const held = balances
    .filter(({ quantityMilli }) => quantityMilli > 0)
    .sort((a, b) => b.quantityMilli - a.quantityMilli);
  const heldKeys = new Set(held.map(placeKey));
  const fits = (place: Place): boolean =>
    stockTypes.some(({ id }) => id === place.stockTypeId) &&
    (given.stockTypeId ?? place.stockTypeId) === place.stockTypeId &&
    (given.locationId ?? place.locationId) === place.locationId &&
    !setup.location(place.locationId)?.archived &&
    (heldKeys.has(placeKey(place)) ||
      (KINDS[kind].effect === 'in' && locations.some(({ id }) => id === place.locationId)));

  const best = likeliestFirst(kind, { setup, recent, balances: held }).find(fits);
  const onlyOne = (rows: { id: string }[]): string | undefined =>
    rows.length === 1 ? rows[0]?.id : undefined;
  const stockTypeId = best?.stockTypeId ?? given.stockTypeId ?? onlyOne(stockTypes);
  return {
    stockTypeId: kind === 'birth' ? youngOf(stockTypeId, stockTypes, recent) : stockTypeId,
    locationId: best ? best.locationId : (given.locationId ?? onlyOne(locations)),
  };
}
