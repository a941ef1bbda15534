import type { StockAtLocation, StockOnHand } from './stock-on-hand';
import { compareNames, nameKey, type Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import { describePlace } from '../records/describe';
import { NONE } from '../records/filter';
import { sumOf } from '../values/decimal';
import { groupBy } from '../values/group-by';

/** One row of the Stock screen. A group's first line is its total, and its parts follow. */
export interface StockLine {
  role: 'total' | 'part';
  title: string;
  /** Where all of a stock type is, when that is one place and so needs no line of its own. */
  onlyAt?: string;
  stockTypeId?: string;
  /** As the list of records is filtered by it. */
  locationId?: string;
  mob?: string;
  figures?: StockAtLocation;
  /** It runs with others, so the same withheld animals may be counted on their lines too. */
  mixed?: boolean;
}

function linesByType({ stockTypes }: StockOnHand, setup: Setup): StockLine[] {
  return stockTypes.flatMap(({ stockTypeId, locations, ...figures }): StockLine[] => {
    const total = {
      role: 'total',
      title: setup.stockTypeName(stockTypeId),
      stockTypeId,
      figures,
    } as const;
    const [only, other] = locations;
    if (!other)
      return [{ ...total, figures: only, onlyAt: setup.location(only?.locationId)?.name }];
    const parts = locations.map(({ locationId, ...here }): StockLine => ({
      role: 'part',
      title: setup.locationName(locationId),
      stockTypeId,
      locationId: locationId ?? NONE,
      figures: here,
    }));
    return [total, ...parts];
  });
}

function placesOf({ stockTypes }: StockOnHand): (StockAtLocation & { stockTypeId: string })[] {
  return stockTypes.flatMap(({ stockTypeId, locations }) =>
    locations.map((here) => ({ stockTypeId, ...here })),
  );
}

function linesByLocation(stock: StockOnHand, setup: Setup): StockLine[] {
  return [...groupBy(placesOf(stock), (place) => place.locationId)]
    .map(([id, held]) => ({ title: setup.locationName(id), locationId: id ?? NONE, held }))
    .sort((a, b) => compareNames(a.title, b.title))
    .flatMap(({ title, locationId, held }): StockLine[] => {
      const livestock = held.filter(({ stockTypeId }) => isLivestock(setup.stockType(stockTypeId)));
      const head = { quantityMilli: sumOf(livestock, (place) => place.quantityMilli) };
      const parts = held.map(({ stockTypeId, ...figures }): StockLine => ({
        role: 'part',
        title: setup.stockTypeName(stockTypeId),
        stockTypeId,
        locationId,
        figures,
      }));
      return [
        { role: 'total', title, locationId, figures: livestock.length > 0 ? head : undefined },
        ...parts,
      ];
    });
}

/** Livestock alone, ending with what is in no mob. */
function linesByMob(stock: StockOnHand, setup: Setup): StockLine[] {
  const parts = placesOf(stock)
    .filter(({ stockTypeId }) => isLivestock(setup.stockType(stockTypeId)))
    .flatMap(({ mobs, unnamed, ...place }) =>
      [...(mobs ?? []), mobs ? unnamed : place].flatMap((figures) =>
        figures
          ? {
              role: 'part' as const,
              title: describePlace(place, setup),
              stockTypeId: place.stockTypeId,
              locationId: place.locationId ?? NONE,
              mob: 'mob' in figures ? String(figures.mob) : undefined,
              figures,
              mixed: figures.quantityMilli < place.quantityMilli,
            }
          : [],
      ),
    )
    .sort((a, b) => Number(!a.mob) - Number(!b.mob) || compareNames(a.mob ?? '', b.mob ?? ''));
  return [...groupBy(parts, ({ mob = '' }) => nameKey(mob)).values()].flatMap(
    (same): StockLine[] => {
      const [first, other] = same;
      const total = { role: 'total', title: first?.mob ?? 'In no mob', mob: first?.mob } as const;
      if (!other)
        return [{ ...total, onlyAt: first?.title, figures: first?.figures, mixed: first?.mixed }];
      const quantityMilli = sumOf(same, ({ figures }) => figures.quantityMilli);
      return [{ ...total, figures: { quantityMilli } }, ...same];
    },
  );
}

const GROUPINGS = [
  { value: 'type', label: 'Type', heading: 'Stock type and location', lines: linesByType },
  {
    value: 'location',
    label: 'Location',
    heading: 'Location and stock type',
    lines: linesByLocation,
  },
  { value: 'mob', label: 'Mob', heading: 'Mob and where it is', lines: linesByMob },
] as const;

export type Grouping = (typeof GROUPINGS)[number];

/** The ways to group this stock, and the one that was asked for. Mobs are offered once there are any. */
export function groupingsOf(
  stock: StockOnHand | undefined,
  asked: string | undefined,
): { offered: Grouping[]; chosen: Grouping } {
  const byMob = asked === 'mob' || (stock && placesOf(stock).some(({ mobs }) => mobs));
  return {
    offered: GROUPINGS.filter(({ value }) => value !== 'mob' || byMob),
    chosen: GROUPINGS.find(({ value }) => value === asked) ?? GROUPINGS[0],
  };
}

export function lineKey({ role, title, stockTypeId, locationId, mob }: StockLine): string {
  return [role, title, stockTypeId, locationId, mob].join();
}
