import { destinationOf, placeKey } from '../ledger/placement';
import { RECORD_FIELD_NAMES, type RecordInput, type StockRecord } from '../model/record';
import { nameKey } from '../model/setup';

/** Equal for records that may be of one event. Two products given at one yarding are two events. */
export function likenessOf(record: RecordInput): string {
  const { kind, date, quantityMilli, product = '' } = record;
  const places = [record, destinationOf(record)].map(placeKey);
  return [kind, date, ...places, quantityMilli, nameKey(product)].join();
}

/**
 * The one to keep comes first: reconciled, or withholding longer, or saying more, or made first.
 * Every device must offer to remove the same one, or two people could remove both between them.
 */
export function compareWorthKeeping(a: StockRecord, b: StockRecord): number {
  const said = (record: StockRecord): number =>
    RECORD_FIELD_NAMES.filter((field) => record[field] !== undefined).length;
  return (
    Number(!a.reconciledAt) - Number(!b.reconciledAt) ||
    (b.meatDays ?? 0) - (a.meatDays ?? 0) ||
    said(b) - said(a) ||
    (a.id < b.id ? -1 : 1)
  );
}
