import { compareEntries, type Place, placeKey } from '../ledger/entry';
import type { WithheldStock } from '../ledger/withheld-stock';
import type { StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import type { Format } from '../values/format';
import { Refusal } from '../values/refusal';

/** A refusal that the user can overrule, by confirming that the animals going are clear. */
export class WithholdingStop extends Refusal {
  constructor(message: string) {
    super([{ field: '', message }]);
  }
}

export function describeWithholdings({ products }: WithheldStock, format: Format): string {
  return products
    .map(({ product, clearOn }) => `${product}: clear on ${format.day(clearOn)}.`)
    .join(' ');
}

export function describeWithheldPlace(
  place: Place,
  withheld: WithheldStock,
  setup: Setup,
  format: Format,
): string {
  const where = place.locationId ? ` at ${setup.locationName(place.locationId)}` : '';
  const stock = `${setup.stockTypeName(place.stockTypeId)}${where}`;
  return `${stock} are under withholding. ${describeWithholdings(withheld, format)}`;
}

/** A sale or home kill, when it is new or brought back, or an edit sends other animals or more. */
export function needsWithholdingCheck(
  before: StockRecord | undefined,
  after: StockRecord,
  setup: Setup,
): boolean {
  if (after.kind !== 'sale' && after.kind !== 'used') return false;
  if (after.deletedAt !== undefined || !isLivestock(setup.stockType(after.stockTypeId)))
    return false;
  return (
    before?.kind !== after.kind ||
    before.deletedAt !== undefined ||
    placeKey(before) !== placeKey(after) ||
    compareEntries(before, after) !== 0 ||
    after.quantityMilli > before.quantityMilli
  );
}
