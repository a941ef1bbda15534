import type { Place } from '../ledger/placement';
import type { StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import type { Format } from '../values/format';
import { describeSubject, isHomeKill, kindLabel } from './describe';

/** "sale", "home kill" */
export function kindNoun({ kind, stockTypeId }: StockRecord, setup: Setup): string {
  const stockType = setup.stockType(stockTypeId);
  if (kind === 'used' && !isHomeKill(kind, stockType)) return 'use';
  return kindLabel(kind, stockType).toLowerCase();
}

/** As in "sale of 8 Ewes on 5 Mar 2026". */
export function nameRecord(record: StockRecord, setup: Setup, format: Format): string {
  const what = record.product
    ? `with ${record.product}`
    : `of ${describeSubject(record, setup, format)}`;
  return `${kindNoun(record, setup)} ${what} on ${format.day(record.date)}`;
}

/** " at North", or nothing on a farm with one place. */
export function atPlace({ locationId }: Place, setup: Setup): string {
  return locationId ? ` at ${setup.locationName(locationId)}` : '';
}
