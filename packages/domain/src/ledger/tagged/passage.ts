import type { StockRecord } from '../../model/record';
import { KINDS } from '../../records/kinds';
import type { Day } from '../../values/day';
import { type GroupKey, mobKey } from '../cohort';
import { destinationOf, type Place, placeKey, type Position } from '../placement';

export type Fate = 'sold' | 'dead' | 'left';

/** Absent where it could be in any group at its place. */
export interface Company {
  group?: GroupKey;
  mob?: string;
}

/** Where the book has a tagged animal, and how sure it is. */
export interface Whereabouts extends Place, Company {
  /**
   * `gone`: it is here, unless it left the farm. `moved`: it may be at another place instead.
   * `lost`: it is not here, and follows no stock.
   */
  doubt?: 'gone' | 'moved' | 'lost';
  /** The last record that was certainly of it. */
  seen: { date: Day; locationId?: string };
  gone?: { status: Fate; date: Day };
}

/** `lost`: the record shows that they are not here. */
export type Reach = 'all' | 'some' | 'lost';

type Deed = Pick<StockRecord, 'kind' | 'toStockTypeId' | 'toLocationId' | 'toMob'>;

/** What a record did at one place, which is all that it takes to follow any one animal there. */
export interface Passage extends Position, Place, Deed {
  /** How far it reached those of `group` that it does not list. */
  others?: Reach;
  group?: GroupKey;
  /** The company of a listed animal that was not known to be here. */
  joins?: Company;
}

export function passageOf(
  { id, date, dayOrder, kind, toStockTypeId, toLocationId, toMob }: StockRecord,
  { stockTypeId, locationId }: Place,
  reach: Pick<Passage, 'others' | 'group' | 'joins'>,
): Passage {
  const deed = { kind, toStockTypeId, toLocationId, toMob };
  return { id, date, dayOrder, stockTypeId, locationId, ...deed, ...reach };
}

export function isAt(where: Place, place: Place): boolean {
  return where.stockTypeId === place.stockTypeId && where.locationId === place.locationId;
}

/** If it is on the farm, it is where the book has it. */
export function isFollowed({ doubt, gone }: Whereabouts): boolean {
  return !gone && (doubt ?? 'gone') === 'gone';
}

export function reachOf(where: Whereabouts, passage: Passage): Reach | undefined {
  const { others, group } = passage;
  if (!others || where.gone || where.doubt === 'lost' || !isAt(where, passage)) return undefined;
  if (group === undefined || group === where.group) return others;
  const takesUnlisted = others !== 'lost' || passage.kind === 'count';
  return where.group === undefined && takesUnlisted ? 'some' : undefined;
}

function fateBy({ kind }: Deed): Fate {
  if (kind === 'sale') return 'sold';
  return kind === 'death' || kind === 'used' ? 'dead' : 'left';
}

function taken(passage: Passage, { group, mob }: Company): Whereabouts {
  const { date, toMob } = passage;
  const place = destinationOf(passage);
  return {
    ...place,
    group: toMob === undefined ? group : mobKey(toMob),
    mob: toMob ?? mob,
    doubt: undefined,
    seen: { date, locationId: place.locationId },
    gone: KINDS[passage.kind].effect === 'out' ? { status: fateBy(passage), date } : undefined,
  };
}

/** After a record that lists the animal. */
export function listed(where: Whereabouts | undefined, passage: Passage): Whereabouts {
  const known = where?.group !== undefined && isFollowed(where) && isAt(where, passage);
  const stays = known && KINDS[passage.kind].effect !== 'in';
  return taken(passage, stays ? where : (passage.joins ?? {}));
}

/** After a record that reached the animal without listing it. */
export function followed(where: Whereabouts, passage: Passage, reach: Reach): Partial<Whereabouts> {
  const { effect } = KINDS[passage.kind];
  const { doubt, seen } = where;
  if (reach === 'lost' || (reach === 'all' && effect === 'out' && doubt === 'moved'))
    return { doubt: 'lost' };
  if (reach === 'all') {
    const next = taken(passage, where);
    // The last one of a mob dying says nothing of how the others went.
    if (doubt && next.gone?.status === 'dead') next.gone.status = 'left';
    return doubt ? { ...next, doubt, seen } : next;
  }
  if (effect === 'none') return {};
  if (effect !== 'move') return { doubt: doubt ?? 'gone' };
  const namedInPlace = placeKey(destinationOf(passage)) === placeKey(passage);
  return namedInPlace ? { group: undefined, mob: undefined } : { doubt: 'moved' };
}
