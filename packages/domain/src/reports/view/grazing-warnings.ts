import { compareNames, type Setup } from '../../model/setup';
import { isLivestock } from '../../model/stock-type';
import { countsStockUnits } from '../../species/stock-units';
import type { PaddockGrazed } from '../grazing';

const MOST_NAMED = 5;

function named(names: readonly string[]): string {
  const all = [...new Set(names)].sort(compareNames);
  const more = all.length - MOST_NAMED;
  return all.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

/** Names the livestock that a total of stock units leaves out. */
export function unitsWarnings(stock: readonly { stockTypeId: string }[], setup: Setup): string[] {
  const lacking = stock.flatMap(({ stockTypeId }) => {
    const stockType = setup.stockType(stockTypeId);
    return stockType && isLivestock(stockType) && stockType.stockUnitsMilli === undefined
      ? stockType.name
      : [];
  });
  return lacking.length > 0 && countsStockUnits(setup)
    ? [
        `Stock units leave out ${named(lacking)}. Give them some in Setup, under Species and stock units.`,
      ]
    : [];
}

export function grazingWarnings(onFarm: readonly PaddockGrazed[], setup: Setup): string[] {
  const hasArea = ({ locationId }: PaddockGrazed): boolean =>
    setup.location(locationId)?.areaSquareMetres !== undefined;
  const grazed = onFarm.filter(({ headDays }) => headDays > 0);
  const unmeasured = grazed.flatMap((each) =>
    hasArea(each) ? [] : setup.locationName(each.locationId),
  );
  const stock = grazed.flatMap(({ places }) => places.filter(({ headDays }) => headDays > 0));
  return [
    ...unitsWarnings(stock, setup),
    ...(unmeasured.length > 0 && onFarm.some(hasArea) && countsStockUnits(setup)
      ? [`The stocking rate leaves out the stock at ${named(unmeasured)}, where no area is given.`]
      : []),
  ];
}
