import type { RecordInput, RecordKind } from '../model/record';
import type { Setup } from '../model/setup';
import { ALL_LIVESTOCK, isLivestock, type StockType, unitOf } from '../model/stock-type';
import { priceFigures, tradeAmounts } from '../pricing/price';
import { ONE_MILLI } from '../values/decimal';
import type { Format } from '../values/format';
import { KINDS } from './kinds';

/** A record as one row of a list. */
export interface RecordWords {
  /** "Sold 200 Lambs", "Used 180 bales of Hay" */
  title: string;
  /** "South · Hill Stock Sales · WB-1311". It can be empty. */
  detail: string;
  /** A priced trade's net amount. */
  amount?: string;
}

/** Livestock that is "used" has been killed for the house or the dogs. */
export function isHomeKill(kind: RecordKind, stockType: StockType | undefined): boolean {
  return kind === 'used' && isLivestock(stockType);
}

export function kindLabel(kind: RecordKind, stockType: StockType | undefined): string {
  return isHomeKill(kind, stockType) ? 'Home kill' : KINDS[kind].label;
}

/** "Ewes" to "Ewe" and "Calves" to "Calf". "Angus" and "Charolais" are not plurals. */
function singular(name: string): string {
  return name
    .replace(/lves$/, 'lfs')
    .replace(/ies$/, 'ys')
    .replace(/(x|ch|sh|ss)es$|([a-z][^sui])s$/, '$1$2');
}

function counted(quantityMilli: number, plural: string, format: Format): string {
  const noun = quantityMilli === ONE_MILLI ? singular(plural) : plural;
  return `${format.quantity(quantityMilli)} ${noun}`;
}

/** One of a stock type's unit, as in "per head", "per bale" and "per L". */
export function singleUnit(stockType: StockType | undefined): string {
  return singular(unitOf(stockType));
}

/** "20 head", "962.5 L" */
export function describeQuantity(
  quantityMilli: number,
  stockType: StockType | undefined,
  format: Format,
): string {
  return counted(quantityMilli, unitOf(stockType), format);
}

/** What a count finds, against the balance just before it: "7 missing", "37.5 L found". */
export function describeCountDifference(
  differenceMilli: number,
  stockType: StockType | undefined,
  format: Format,
): string {
  if (differenceMilli === 0) return 'Matches the book';
  const size = Math.abs(differenceMilli);
  const amount = isLivestock(stockType)
    ? format.quantity(size)
    : describeQuantity(size, stockType, format);
  return `${amount} ${differenceMilli < 0 ? 'missing' : 'found'}`;
}

/** "20 Ewes", "1 Ewe", "962.5 L of Diesel" */
export function describeStock(
  { stockTypeId, quantityMilli }: Pick<RecordInput, 'stockTypeId' | 'quantityMilli'>,
  setup: Setup,
  format: Format,
): string {
  const stockType = setup.stockType(stockTypeId);
  const name = setup.stockTypeName(stockTypeId);
  // "Hay bales" counted in bales needs no "bales of".
  const namesUnit = name.toLowerCase().split(' ').includes(unitOf(stockType).toLowerCase());
  return stockType?.category === 'other' && !namesUnit
    ? `${describeQuantity(quantityMilli, stockType, format)} of ${name}`
    : counted(quantityMilli, name, format);
}

/** "all Ewes", "3 Ewes", "all livestock" */
function describeTreatedStock(record: RecordInput, setup: Setup, format: Format): string {
  const { stockTypeId, quantityMilli, mob, groupId } = record;
  if (stockTypeId === ALL_LIVESTOCK) {
    return quantityMilli ? `${format.quantity(quantityMilli)} head` : 'all livestock';
  }
  if (quantityMilli) return describeStock(record, setup, format);
  return `${(mob ?? groupId) ? '' : 'all '}${setup.stockTypeName(stockTypeId)}`;
}

/** "Ewes at $160.00 per head" */
function describeValuedStock(
  { stockTypeId, valueE4 }: RecordInput,
  setup: Setup,
  format: Format,
): string {
  const name = setup.stockTypeName(stockTypeId);
  if (valueE4 === undefined) return name;
  return `${name} at ${format.rate(valueE4, setup.farm.currency)} per ${singleUnit(setup.stockType(stockTypeId))}`;
}

/** The stock that a record is about, in its kind's own terms. */
export function describeSubject(record: RecordInput, setup: Setup, format: Format): string {
  if (record.kind === 'valuation') return describeValuedStock(record, setup, format);
  return (record.kind === 'treatment' ? describeTreatedStock : describeStock)(
    record,
    setup,
    format,
  );
}

export function recordTitle(record: RecordInput, setup: Setup, format: Format): string {
  const stockType = setup.stockType(record.stockTypeId);
  const stock = describeSubject(record, setup, format);
  if (record.fedInId) return `Fed out ${stock}`;
  return isHomeKill(record.kind, stockType)
    ? `Home kill of ${stock}`
    : KINDS[record.kind].title.replace('#', () => stock);
}

/** "Ewes at North" */
export function describePlace(
  { stockTypeId, locationId }: Pick<RecordInput, 'stockTypeId' | 'locationId'>,
  setup: Setup,
): string {
  return (
    setup.stockTypeName(stockTypeId) + (locationId ? ` at ${setup.locationName(locationId)}` : '')
  );
}

export function describePlaces(
  { kind, locationId, toLocationId, everywhere, fedInId }: RecordInput,
  setup: Setup,
): string {
  if (everywhere && setup.locations.length > 0) return 'Everywhere';
  const toId = KINDS[kind].effect === 'move' ? toLocationId : (fedInId ?? locationId);
  if (toId !== locationId) {
    return `${setup.locationName(locationId)} to ${setup.locationName(toId)}`;
  }
  return locationId ? setup.locationName(locationId) : '';
}

export function describeRecord(record: RecordInput, setup: Setup, format: Format): RecordWords {
  const { currency, weightUnit } = setup.farm;
  const averageWeight = KINDS[record.kind].effect === 'none' && priceFigures(record).averageWeight;
  const parts = [
    record.toStockTypeId && `Now ${setup.stockTypeName(record.toStockTypeId)}`,
    averageWeight && `${format.weight(averageWeight, weightUnit)} average`,
    record.product,
    record.matedTo && `To ${record.matedTo}`,
    record.pregnantHead !== undefined && `${format.count(record.pregnantHead)} pregnant`,
    record.lostHead && `${format.count(record.lostHead)} lost`,
    record.toMob ?? record.mob,
    record.grade,
    describePlaces(record, setup),
    record.cause,
    setup.contact(record.contactId)?.name,
    record.reference,
  ];
  return {
    title: recordTitle(record, setup, format),
    detail: parts.filter(Boolean).join(' · '),
    amount: record.priceMode && format.money(tradeAmounts(record).netCents, currency),
  };
}
