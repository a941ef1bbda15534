import type { Asking } from '@stockbook/domain/corrections/question';
import { purchaseOf } from '@stockbook/domain/dockets/purchase-of';
import type { RecordInput, StockRecord } from '@stockbook/domain/model/record';
import { nameKey } from '@stockbook/domain/model/setup';
import { type StockType, unitOf } from '@stockbook/domain/model/stock-type';
import { refuse } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { changeFarm, changeTwoFarms, type FarmChange } from '../farm-change';
import { saveOnce, writeRecord } from '../records/save-record';
import { type Line, writeRecords } from '../records/write-records';
import { writeNamed } from '../setup/named-rows';
import type { FarmCopy } from '../store/farm-copy';
import { contactNamed } from './other-farms';

export interface SaleOptions extends Asking {
  /** The same each time that a form tries, so that a double tap saves once. */
  id: string;
  /** What there was before the sale, of stock that is new to the book. */
  openingMilli?: number;
  /** Another of the account's farms, which is to have the purchase. */
  buyer?: { farmId: string; locationId?: string };
}

export async function hasEverHeld({ sql, copy }: FarmCopy, stockTypeId: string): Promise<boolean> {
  const query = 'SELECT 1 FROM holdings WHERE copy = ? AND stock_type_id = ? LIMIT 1';
  return (await sql.all(query, [copy, stockTypeId])).length > 0;
}

async function stockTypeLike(change: FarmChange, sold: StockType): Promise<string> {
  const { name, category, unit } = sold;
  const { farm, stockTypes } = await change.setup();
  const known = stockTypes.find((each) => nameKey(each.name) === nameKey(name));
  if (known && unitOf(known) !== unitOf(sold)) {
    refuse(
      'contactId',
      `${farm.name} counts ${known.name} in ${unitOf(known)}, and not in ${unitOf(sold)}.`,
    );
  }
  return (known ?? (await writeNamed(change, 'stockTypes', undefined, { name, category, unit })))
    .id;
}

async function writePurchase(
  seller: FarmChange,
  buyer: FarmChange,
  sale: StockRecord,
  options: SaleOptions,
): Promise<void> {
  const [from, to] = [await seller.setup(), await buyer.setup()];
  const locationId = options.buyer?.locationId;
  if (!to.location(locationId) && to.locations.some(({ archived }) => !archived)) {
    refuse('buyerLocationId', `Choose where they go on ${to.farm.name}.`);
  }
  const sold = from.stockType(sale.stockTypeId) ?? refuse('stockTypeId', 'Choose a stock type.');
  const purchase = {
    ...purchaseOf(sale, to.farm),
    stockTypeId: await stockTypeLike(buyer, sold),
    contactId: await contactNamed(buyer, { name: from.farm.name, role: 'seller' }),
    locationId,
  };
  await writeRecord(buyer, undefined, purchase, { answer: options.answer });
}

/** A new sale, and in the same save any opening stock and the buyer's purchase. Each is then its own record. */
export function addSale(
  device: Device,
  farmId: string,
  input: RecordInput,
  options: SaleOptions,
): Promise<StockRecord> {
  const { id, openingMilli, answer } = options;
  const write = (seller: FarmChange, buyer?: FarmChange): Promise<StockRecord> =>
    saveOnce(seller, id, async () => {
      const { date, stockTypeId, locationId } = input;
      const lines: Line[] = [{ id, patch: input }];
      if (openingMilli && !(await hasEverHeld(seller, stockTypeId))) {
        lines.unshift({
          patch: { kind: 'opening', date, stockTypeId, locationId, quantityMilli: openingMilli },
        });
      }
      const sale = (await writeRecords(seller, lines, { answer })).pop() as StockRecord;
      if (buyer) await writePurchase(seller, buyer, sale, options);
      return sale;
    });
  return options.buyer
    ? changeTwoFarms(device, [farmId, options.buyer.farmId], write)
    : changeFarm(device, farmId, write);
}
