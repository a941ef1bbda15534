import { compareEntries, placeKey } from '../ledger/entry';
import type { WithheldStock } from '../ledger/withheld-stock';
import type { StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';
import type { Format } from '../values/format';
import { Refusal } from '../values/refusal';

/** A refusal that the user can overrule, by confirming that the animals going are clear. */
export class WithholdingStop extends Refusal {
  constructor(record: StockRecord, withheld: WithheldStock, setup: Setup, format: Format) {
    const where = record.locationId ? ` at ${setup.locationName(record.locationId)}` : '';
    const products = withheld.products.map(
      ({ product, clearOn }) => `${product}: clear on ${format.day(clearOn)}.`,
    );
    const stock = `${setup.stockTypeName(record.stockTypeId)}${where}`;
    super([{ field: '', message: `${stock} are under withholding. ${products.join(' ')}` }]);
  }
}

/** A sale or home kill, when it is new or an edit sends other animals, or more of them. */
export function needsWithholdingCheck(
  before: StockRecord | undefined,
  after: StockRecord,
  setup: Setup,
): boolean {
  if (after.kind !== 'sale' && after.kind !== 'used') return false;
  if (!isLivestock(setup.stockType(after.stockTypeId))) return false;
  return (
    before?.kind !== after.kind ||
    placeKey(before) !== placeKey(after) ||
    compareEntries(before, after) !== 0 ||
    after.quantityMilli > before.quantityMilli
  );
}
