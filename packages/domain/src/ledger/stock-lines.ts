import type { StockFigures, StockOnHand } from './stock-on-hand';
import { compareNames, type Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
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
  figures?: StockFigures;
}

export function linesByType({ stockTypes }: StockOnHand, setup: Setup): StockLine[] {
  return stockTypes.flatMap(({ stockTypeId, locations, ...figures }): StockLine[] => {
    const total = {
      role: 'total',
      title: setup.stockTypeName(stockTypeId),
      stockTypeId,
      figures,
    } as const;
    if (locations.length === 1)
      return [{ ...total, onlyAt: setup.location(locations[0]?.locationId)?.name }];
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

export function linesByLocation({ stockTypes }: StockOnHand, setup: Setup): StockLine[] {
  const mobs = stockTypes.flatMap(({ stockTypeId, locations }) =>
    locations.map((here) => ({ stockTypeId, ...here })),
  );
  return [...groupBy(mobs, (mob) => mob.locationId)]
    .map(([id, held]) => ({ title: setup.locationName(id), locationId: id ?? NONE, held }))
    .sort((a, b) => compareNames(a.title, b.title))
    .flatMap(({ title, locationId, held }): StockLine[] => {
      const livestock = held.filter(({ stockTypeId }) => isLivestock(setup.stockType(stockTypeId)));
      const head = { quantityMilli: sumOf(livestock, (mob) => mob.quantityMilli) };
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
