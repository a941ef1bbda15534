import type { StockAtLocation, StockOfType, StockOnHand } from './stock-on-hand';
import { compareNames, nameKey, type Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import { describePlace } from '../records/describe';
import { NONE } from '../records/filter';
import { groupStock, needsHeadings, ownerName, type StockGroup } from '../species/stock-groups';
import { sumOf } from '../values/decimal';
import { groupBy } from '../values/group-by';

/** One row of the Stock screen. A group's first line is its total, and its parts follow. */
export interface StockLine {
  role: 'total' | 'part';
  title: string;
  /** It is the first line of this species, whose heading goes above it. */
  opens?: StockGroup<StockOfType>;
  /** Whose it is, or that it is off the farm. */
  remark?: string;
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

function whereabouts(locationId: string | undefined, setup: Setup): string | undefined {
  return setup.location(locationId)?.offFarm ? 'Off the farm' : undefined;
}

function whose(stockTypeId: string, setup: Setup): string | undefined {
  const ownerId = setup.stockType(stockTypeId)?.ownerId;
  return ownerId && `Grazing for ${ownerName(ownerId, setup)}`;
}

function linesOfType(
  { stockTypeId, locations, ...figures }: StockOfType,
  setup: Setup,
): StockLine[] {
  const total = { role: 'total', title: setup.stockTypeName(stockTypeId), stockTypeId } as const;
  const [only, other] = locations;
  if (!other) {
    const onlyAt = setup.location(only?.locationId)?.name;
    return [{ ...total, figures: only, onlyAt, remark: whereabouts(only?.locationId, setup) }];
  }
  const parts = locations.map(({ locationId, ...here }): StockLine => ({
    role: 'part',
    title: setup.locationName(locationId),
    remark: whereabouts(locationId, setup),
    stockTypeId,
    locationId: locationId ?? NONE,
    figures: here,
  }));
  return [{ ...total, figures }, ...parts];
}

function linesByType({ stockTypes }: StockOnHand, setup: Setup): StockLine[] {
  const groups = groupStock(stockTypes, setup);
  return groups.flatMap((group) =>
    group.items
      .flatMap((stock) => linesOfType(stock, setup))
      .map((line, at) => (at === 0 && needsHeadings(groups) ? { ...line, opens: group } : line)),
  );
}

export function placesOf({
  stockTypes,
}: StockOnHand): (StockAtLocation & { stockTypeId: string })[] {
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
      const bySpecies = groupStock(held, setup).flatMap(({ items }) => items);
      const parts = bySpecies.map(({ stockTypeId, ...figures }): StockLine => ({
        role: 'part',
        remark: whose(stockTypeId, setup),
        title: setup.stockTypeName(stockTypeId),
        stockTypeId,
        locationId,
        figures,
      }));
      return [
        {
          role: 'total',
          title,
          remark: whereabouts(locationId, setup),
          locationId,
          figures: livestock.length > 0 ? head : undefined,
        },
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
