import { looseKey } from '@stockbook/domain/import/name-keys';
import { Balances } from '@stockbook/domain/ledger/balance-check';
import { IMPLICIT_PLACE } from '@stockbook/domain/model/location';
import type { StockRecord } from '@stockbook/domain/model/record';
import { nameKey, type Setup } from '@stockbook/domain/model/setup';
import { unitOf } from '@stockbook/domain/model/stock-type';
import { tradeAmounts } from '@stockbook/domain/pricing/price';
import { KINDS, takesStock } from '@stockbook/domain/records/kinds';
import { CENTS, E4, MILLI, toNumber } from '@stockbook/domain/values/decimal';
import { groupBy } from '@stockbook/domain/values/group-by';
import { MapOf } from '@stockbook/domain/values/map-of';

/** Whoever writes the file must keep a string as text, even one that starts like a formula. */
export type SheetValue = string | number | undefined;

export interface SheetColumn {
  header: string;
  value: (record: StockRecord) => SheetValue;
}

function figure(scaled: number | undefined, decimals: number): SheetValue {
  return scaled === undefined ? undefined : toNumber(scaled, decimals);
}

function priceColumns({ farm }: Setup): [string, SheetColumn['value']][] {
  const perWeight =
    (hundredweight: boolean) =>
    ({ pricePerWeightE4, perHundredweight = false }: StockRecord): SheetValue =>
      perHundredweight === hundredweight ? figure(pricePerWeightE4, E4) : undefined;
  const columns: [string, SheetColumn['value']][] = [
    ['Total price', (record) => figure(record.priceMode && tradeAmounts(record).grossCents, CENTS)],
    ['Price per head', (record) => figure(record.pricePerHeadE4, E4)],
    [`Price per ${farm.weightUnit}`, perWeight(false)],
  ];
  if (farm.weightUnit === 'lb') columns.push(['Price per 100 lb', perWeight(true)]);
  return columns;
}

/** Stock types that each have a field of one name share its column. */
function customColumns({ stockTypes }: Setup): [string, SheetColumn['value']][] {
  const fields = stockTypes.flatMap((stockType) => stockType.customFields ?? []);
  return [...groupBy(fields, ({ label }) => nameKey(label)).values()].map((alike) => [
    `${alike[0]?.label ?? ''} (custom)`,
    ({ customValues = {} }) => {
      const field = alike.find(({ key }) => customValues[key]);
      const value = field && customValues[field.key];
      return field?.type === 'number' && String(Number(value)) === value ? Number(value) : value;
    },
  ]);
}

/** Two phones may each have added an "Ewes". The second is "Ewes (2)", or Import would merge them. */
function namesApart(
  nameOf: (id: string) => string,
  reserved: string[] = [],
): (id: string | undefined) => string | undefined {
  const taken = new Set(reserved.map(looseKey));
  const names = new MapOf<string, string>((id) => {
    let name = nameOf(id);
    for (let nth = 2; taken.has(looseKey(name)); nth++)
      name = `${nameOf(id).slice(0, 55)} (${nth})`;
    taken.add(looseKey(name));
    return name;
  });
  return (id) => id && names.at(id);
}

/** Phones that were apart can take more than there was. Import refuses such a row unless it says so. */
function shortfallMarks(): SheetColumn['value'] {
  const balances = new Balances();
  return (record) => {
    const [from = ''] = balances.apply(record);
    return takesStock(record.kind) && balances.at(from) < 0 ? 'yes' : undefined;
  };
}

/**
 * The records sheet's columns. Rows must be written in the order that the records apply. Balances
 * are known only in a sheet that starts at the farm's first record.
 */
export function recordsSheetColumns(setup: Setup, { fromFirstRecord = true } = {}): SheetColumn[] {
  const { weightUnit } = setup.farm;
  const stockTypeName = namesApart((id) => setup.stockTypeName(id));
  const locationName = namesApart((id) => setup.locationName(id), [IMPLICIT_PLACE]);
  const destination = ({ kind, locationId, toLocationId }: StockRecord): SheetValue =>
    KINDS[kind].effect === 'move' && toLocationId !== locationId
      ? (locationName(toLocationId) ?? IMPLICIT_PLACE)
      : undefined;
  const weighed = (record: StockRecord): boolean =>
    Boolean(record.totalWeightMilli ?? record.averageWeightMilli);

  const columns: [string, SheetColumn['value']][] = [
    ['Date', (record) => record.date],
    ['Kind', (record) => record.kind],
    ['Stock type', (record) => stockTypeName(record.stockTypeId)],
    ['Quantity', (record) => figure(record.quantityMilli, MILLI)],
    ['Unit', (record) => unitOf(setup.stockType(record.stockTypeId))],
    ['Location', (record) => locationName(record.locationId)],
    ['To location', destination],
    ['To stock type', (record) => stockTypeName(record.toStockTypeId)],
    ['Age in months', (record) => record.ageMonths],
    [`Total weight (${weightUnit})`, (record) => figure(record.totalWeightMilli, MILLI)],
    [`Average weight (${weightUnit})`, (record) => figure(record.averageWeightMilli, MILLI)],
    ['Weight basis', (record) => (weighed(record) ? (record.weightBasis ?? 'live') : undefined)],
    ...priceColumns(setup),
    ['Fees', (record) => figure(record.fees && tradeAmounts(record).feesCents, CENTS)],
    ['Contact', (record) => setup.contact(record.contactId)?.name],
    ['Reference', (record) => record.reference],
    ['Cause', (record) => record.cause],
    ['Notes', (record) => record.notes],
    ['Reconciled', ({ kind, reconciledAt }) => KINDS[kind].priced && (reconciledAt ? 'yes' : 'no')],
    ['Left a shortfall', fromFirstRecord ? shortfallMarks() : () => undefined],
    ...customColumns(setup),
    ['Id', (record) => record.id],
  ];
  return columns.map(([header, value]) => ({ header, value }));
}
