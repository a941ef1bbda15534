import type { StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { priceFigures } from '../pricing/price';
import { describeQuantity } from './describe';
import { KINDS } from './kinds';
import { isDay, localDay } from '../values/day';
import { type Format, plural } from '../values/format';
import { asTyped } from '../values/typed-number';

type Fact = [label: string, value: string | false | undefined];

function customFacts({ customValues }: StockRecord, setup: Setup, format: Format): Fact[] {
  // A record whose stock type was changed keeps the values of the type that it had.
  const fields = customValues ? setup.stockTypes.flatMap((each) => each.customFields ?? []) : [];
  return fields.map(({ key, label, type }) => {
    const value = customValues?.[key] ?? '';
    if (type === 'date' && isDay(value)) return [label, format.day(value)];
    return [label, type === 'number' ? asTyped(value, format) : value];
  });
}

/** Each field that has a value, but for the price, the contact and the notes, which have their own places. */
export function recordFacts(
  record: StockRecord,
  setup: Setup,
  format: Format,
): { label: string; value: string }[] {
  const { kind, locationId, toLocationId, toStockTypeId, ageMonths, reconciledAt } = record;
  const moved = KINDS[kind].effect === 'move' && toLocationId !== locationId;
  const { totalWeight, averageWeight } = priceFigures(record);
  const weight = record.weightBasis === 'carcass' ? 'carcass weight' : 'weight';
  const weighing = (figure?: number): string | false =>
    figure !== undefined && format.weight(figure, setup.farm.weightUnit);
  const facts: Fact[] = [
    ['Date', format.day(record.date)],
    ['Stock type', setup.stockTypeName(record.stockTypeId)],
    ['Became', toStockTypeId && setup.stockTypeName(toStockTypeId)],
    [
      'Quantity',
      describeQuantity(record.quantityMilli, setup.stockType(record.stockTypeId), format),
    ],
    [moved ? 'From' : 'Location', setup.locationName(locationId)],
    ['To', moved && setup.locationName(toLocationId)],
    ['Age then', ageMonths !== undefined && `${ageMonths} ${plural(ageMonths, 'month')}`],
    [`Total ${weight}`, weighing(totalWeight)],
    [`Average ${weight}`, weighing(averageWeight)],
    ['Cause', record.cause],
    ['Reference', record.reference],
    ...customFacts(record, setup, format),
    ['Reconciled on', reconciledAt !== undefined && format.day(localDay(reconciledAt))],
  ];
  return facts.flatMap(([label, value]) => (value ? { label, value } : []));
}

export function contactLabel({ kind }: StockRecord): string {
  if (kind === 'sale') return 'Sold to';
  return kind === 'purchase' ? 'Bought from' : 'Contact';
}

export function tradeStanding(trade: StockRecord): { status: 'good' | 'attention'; label: string } {
  if (trade.reconciledAt) return { status: 'good', label: 'Reconciled and locked' };
  return { status: 'attention', label: trade.priceMode ? 'Not reconciled' : 'No price yet' };
}
