import { countListed } from '../animals/readings';
import {
  type FieldWith,
  RECORD_FIELD_NAMES,
  RECORD_FIELDS,
  type RecordField,
  type StockRecord,
} from '../model/record';
import type { FigureUnit } from '../model/record-fields/description';
import { nameIn, type Setup } from '../model/setup';
import { type PriceFigures, priceFigures, tradeAmounts } from '../pricing/price';
import { isDay, localDay } from '../values/day';
import { MILLI, toNumber } from '../values/decimal';
import type { Format } from '../values/format';
import { asTyped } from '../values/typed-number';
import { describeQuantity, kindLabel } from './describe';
import { KINDS } from './kinds';

/** By label. One with no value is not shown. */
export type Facts = Record<string, string | false | undefined>;

type Describe = (record: StockRecord, setup: Setup, format: Format) => Facts;

function customFacts({ customValues }: StockRecord, setup: Setup, format: Format): Facts {
  // A record whose stock type was changed keeps the values of the type that it had.
  const fields = customValues ? setup.stockTypes.flatMap((each) => each.customFields ?? []) : [];
  const facts = fields.map(({ key, label, type }): [string, string] => {
    const value = customValues?.[key] ?? '';
    if (type === 'date' && isDay(value)) return [label, format.day(value)];
    return [label, type === 'number' ? asTyped(value, format) : value];
  });
  return Object.fromEntries(facts.filter(([, value]) => value));
}

function weightFact(figure: keyof PriceFigures, label: string): Describe {
  return (record, { farm }, format) => {
    const weight = priceFigures(record)[figure];
    return { [label]: weight !== undefined && format.weight(weight, farm.weightUnit) };
  };
}

/** A trade with no price yet may have its fees already. */
function feeFacts(record: StockRecord, { farm }: Setup, format: Format): Facts {
  const { fees } = tradeAmounts({ totalCents: 0, ...record });
  return {
    Fees: fees
      .map(({ label, cents }) => `${label} ${format.money(cents, farm.currency)}`)
      .join(', '),
  };
}

function changesPlace({ kind, locationId, toLocationId }: StockRecord): boolean {
  return KINDS[kind].effect === 'move' && toLocationId !== locationId;
}

/** For fields that cannot be shown by what they hold, or that read better with another. */
const OWN_FACTS: Record<FieldWith<{ holds: 'other'; detail: 'listed' | 'apart' }>, Describe> &
  Partial<Record<RecordField, Describe>> = {
  kind: ({ kind, stockTypeId }, setup) => ({ Kind: kindLabel(kind, setup.stockType(stockTypeId)) }),
  locationId: (record, setup) => ({
    [changesPlace(record) ? 'From' : 'Location']: record.everywhere
      ? 'Everywhere'
      : setup.locationName(record.locationId),
  }),
  toLocationId: (record, setup) => ({
    To: changesPlace(record) && setup.locationName(record.toLocationId),
  }),
  toStockTypeId: ({ toStockTypeId: id }, setup) => ({ Became: id && setup.stockTypeName(id) }),
  totalWeightMilli: weightFact('totalWeight', 'Total weight'),
  averageWeightMilli: weightFact('averageWeight', 'Average weight'),
  carcassWeightMilli: weightFact('carcassWeight', 'Total carcass weight'),
  averageCarcassWeightMilli: weightFact('averageCarcassWeight', 'Average carcass weight'),
  docketName: ({ docketName, reference }) => ({ Docket: docketName !== reference && docketName }),
  docketPart: ({ docketPart: part }) => ({
    'Docket line': part && `${part.line} of ${part.lines}`,
  }),
  totalCents: (record, { farm }, format) => ({
    Total: record.priceMode && format.money(tradeAmounts(record).grossCents, farm.currency),
  }),
  fees: feeFacts,
  animals: (record, _, format) => ({
    'Tagged animals': record.animals && format.count(countListed(record)),
  }),
  reconciledAt: ({ reconciledAt }, _, format) => ({
    'Reconciled on': reconciledAt !== undefined && format.day(localDay(reconciledAt)),
  }),
  customValues: customFacts,
};

function showFigure(
  figure: number,
  unit: FigureUnit,
  ...[record, setup, format]: Parameters<Describe>
): string {
  const { currency, weightUnit } = setup.farm;
  switch (unit) {
    case 'quantity':
      return describeQuantity(figure, setup.stockType(record.stockTypeId), format);
    case 'weight':
      return format.weight(toNumber(figure, MILLI), weightUnit);
    case 'money':
    case 'rate':
      return format[unit](figure, currency);
    case 'count':
    case 'percent':
      return format[unit](figure);
    case 'day':
    case 'month':
      return format.counted(figure, unit);
  }
}

function showValue(field: RecordField, ...about: Parameters<Describe>): string | undefined {
  const [record, setup, format] = about;
  const [described, value] = [RECORD_FIELDS[field], record[field]];
  if (typeof value === 'boolean') return value ? 'Yes' : undefined;
  if (typeof value === 'number' && described.holds === 'figure') {
    return showFigure(value, described.unit, ...about);
  }
  if (typeof value !== 'string') return undefined;
  if (described.holds === 'reference') return nameIn(setup, described.table, value);
  if (described.holds === 'choice') return described.choices[value];
  return described.holds === 'day' ? format.day(value) : value;
}

function factsOf(field: RecordField, ...about: Parameters<Describe>): Facts {
  if (about[0].kind === 'valuation' && (field === 'quantityMilli' || field === 'locationId'))
    return {};
  return (
    OWN_FACTS[field]?.(...about) ?? { [RECORD_FIELDS[field].label]: showValue(field, ...about) }
  );
}

/** What a record's page lists. */
export function recordFacts(...about: Parameters<Describe>): { label: string; value: string }[] {
  return RECORD_FIELD_NAMES.filter((field) => RECORD_FIELDS[field].detail === 'listed')
    .flatMap((field) => Object.entries(factsOf(field, ...about)))
    .flatMap(([label, value]) => (value ? { label, value } : []));
}

/** All that a user can change about a record. */
export function everyFact(...about: Parameters<Describe>): Facts {
  const shown = RECORD_FIELD_NAMES.filter((field) => RECORD_FIELDS[field].detail !== 'none');
  return Object.fromEntries(
    shown.flatMap((field) => Object.entries(factsOf(field, ...about))).filter(([, value]) => value),
  );
}

export function contactLabel({ kind }: StockRecord): string {
  if (kind === 'sale') return 'Sold to';
  return kind === 'purchase' ? 'Bought from' : 'Contact';
}

export function tradeStanding(trade: StockRecord): { status: 'good' | 'attention'; label: string } {
  if (trade.reconciledAt) return { status: 'good', label: 'Reconciled and locked' };
  return { status: 'attention', label: trade.priceMode ? 'Not reconciled' : 'No price yet' };
}
