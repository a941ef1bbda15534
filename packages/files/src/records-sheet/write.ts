import { docketIdOf } from '@stockbook/domain/dockets/docket';
import { paymentOf } from '@stockbook/domain/dockets/payment';
import { looseKey } from '@stockbook/domain/import/name-keys';
import { Balances } from '@stockbook/domain/ledger/balances';
import { Ledger } from '@stockbook/domain/ledger/ledger';
import { IMPLICIT_PLACE } from '@stockbook/domain/model/location';
import {
  type FieldWith,
  RECORD_FIELD_NAMES,
  RECORD_FIELDS,
  type RecordField,
  type StockRecord,
} from '@stockbook/domain/model/record';
import { DECIMALS, type NamedTable } from '@stockbook/domain/model/record-fields/description';
import { nameKey, type Setup } from '@stockbook/domain/model/setup';
import { unitOf } from '@stockbook/domain/model/stock-type';
import {
  carcassWeightMicro,
  tradeAmounts,
  typedFeesCents,
  typedTotalCents,
} from '@stockbook/domain/pricing/price';
import { KINDS, takesStock } from '@stockbook/domain/records/kinds';
import { CENTS, E4, MILLI, sumOf, toNumber } from '@stockbook/domain/values/decimal';
import { groupBy } from '@stockbook/domain/values/group-by';
import { MapOf } from '@stockbook/domain/values/map-of';
import { inSheetOrder } from './column-order';
import { writeNamedFees } from './named-fees';
import { setupColumns } from './setup-columns';

/** Whoever writes the file must keep a string as text, even one that starts like a formula. */
export type SheetValue = string | number | undefined;

export interface SheetColumn {
  header: string;
  value: (record: StockRecord) => SheetValue;
}

type Column = [header: string, value: SheetColumn['value']];
type Names = Record<NamedTable, (id: string | undefined) => string | undefined>;

function figure(scaled: number | undefined, decimals: number): SheetValue {
  return scaled === undefined ? undefined : toNumber(scaled, decimals);
}

/** Import would take a bare 0.5 for a spreadsheet's way of holding 50%. */
function taxRate(rateE4: number | undefined): SheetValue {
  const rate = figure(rateE4, E4);
  return rate && Number(rate) < 1 ? `${rate}%` : rate;
}

function perWeightColumns({ farm }: Setup): Column[] {
  const perWeight =
    (hundredweight: boolean) =>
    ({ pricePerWeightE4, perHundredweight = false }: StockRecord): SheetValue =>
      perHundredweight === hundredweight ? figure(pricePerWeightE4, E4) : undefined;
  const columns: Column[] = [[`Price per ${farm.weightUnit}`, perWeight(false)]];
  if (farm.weightUnit === 'lb') columns.push(['Price per 100 lb', perWeight(true)]);
  return columns;
}

/** Stock types that each have a field of one name share its column. */
function customColumns({ stockTypes }: Setup): Column[] {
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
function shortfallMarks(used?: ReadonlySet<string>): SheetColumn['value'] {
  // Only a record that names a group needs cohorts, which take several times the work.
  const namesGroups = ['mob', 'groupId'].some((field) => used?.has(field) ?? true);
  const book = namesGroups ? new Ledger() : new Balances();
  // Withholding is much of the work, and only among tagged animals can it alter which are taken.
  const hasTags = used?.has('animals') ?? true;
  return (record) => {
    const isShort = takesStock(record.kind) && book.meantBy(record) < record.quantityMilli;
    if (hasTags || record.kind !== 'treatment') book.apply(record);
    return isShort ? 'yes' : undefined;
  };
}

function plainColumn(field: RecordField, names: Names): Column {
  const described = RECORD_FIELDS[field];
  const value = (record: StockRecord): SheetValue => {
    // A payment that only Xero has told of must outlast the link to it.
    const held =
      field === 'unpaid' || field === 'paidOn' ? paymentOf(record)[field] : record[field];
    if (held === undefined) return undefined;
    if (described.holds === 'figure') return figure(held as number, DECIMALS[described.unit]);
    if (typeof held !== 'string') return held ? 'yes' : undefined;
    if (described.holds === 'reference') return names[described.table](held);
    return described.holds === 'choice' ? described.choices[held] : held;
  };
  return [described.label, value];
}

const money =
  (cents: (record: StockRecord) => number | undefined): SheetColumn['value'] =>
  (record) =>
    figure(cents(record), CENTS);

const onFirstLine =
  (value: SheetColumn['value']): SheetColumn['value'] =>
  (record) =>
    docketIdOf(record) === record.id ? value(record) : undefined;

/** Docket share, Tax and Payable are for adding up. Import works them out afresh. */
const DOCKET_COLUMNS = {
  fees: [
    ['Fees', money((record) => record.fees && typedFeesCents(record))],
    ['Fees by name', ({ fees }) => writeNamedFees(fees)],
  ],
  docketName: [['Docket', (record) => record.docketName ?? (record.docketId && record.reference)]],
  docketFees: [
    ['Docket fees by name', onFirstLine(({ docketFees }) => writeNamedFees(docketFees))],
    [
      'Docket share',
      money(({ docketShare }) => docketShare && sumOf(docketShare.fees, ({ cents }) => cents)),
    ],
  ],
  taxRateE4: [
    ['Tax rate', ({ taxRateE4 }) => taxRate(taxRateE4)],
    [
      'Tax',
      money((record) => record.priceMode && record.taxRateE4 && tradeAmounts(record).taxCents),
    ],
  ],
  amountPaidCents: [
    ['Payable', money((record) => record.priceMode && tradeAmounts(record).payableCents)],
    ['Docket amount paid', onFirstLine(money((record) => record.amountPaidCents))],
  ],
  docketId: [['Docket id', (record) => record.docketId ?? (record.docketName && record.id)]],
  docketPart: [['Docket line', (record) => record.docketPart?.line]],
} satisfies Partial<Record<RecordField, Column[]>>;

function ownColumns(setup: Setup, names: Names): Record<FieldWith<{ sheet: 'own' }>, Column[]> {
  const { weightUnit } = setup.farm;
  const destination = ({ kind, locationId, toLocationId }: StockRecord): SheetValue =>
    KINDS[kind].effect === 'move' && toLocationId !== locationId
      ? (names.locations(toLocationId) ?? IMPLICIT_PLACE)
      : undefined;
  const weight = (field: RecordField & `${string}WeightMilli`): Column[] => [
    [`${RECORD_FIELDS[field].label} (${weightUnit})`, (record) => figure(record[field], MILLI)],
  ];
  const basis = (record: StockRecord): SheetValue =>
    (record.totalWeightMilli ?? record.averageWeightMilli) && 'live';
  const pricedOn = (record: StockRecord): SheetValue =>
    KINDS[record.kind].priced && carcassWeightMicro(record) && (record.weightBasis ?? 'live');
  const total = (record: StockRecord): SheetValue => figure(typedTotalCents(record), CENTS);
  const reconciled = ({ kind, reconciledAt }: StockRecord): SheetValue =>
    KINDS[kind].priced && (reconciledAt ? 'yes' : 'no');
  return {
    date: [plainColumn('date', names)],
    kind: [plainColumn('kind', names)],
    stockTypeId: [plainColumn('stockTypeId', names)],
    quantityMilli: [
      plainColumn('quantityMilli', names),
      ['Unit', (record) => unitOf(setup.stockType(record.stockTypeId))],
    ],
    locationId: [plainColumn('locationId', names)],
    toLocationId: [['To location', destination]],
    ageMonths: [['Age in months', (record) => record.ageMonths]],
    totalWeightMilli: weight('totalWeightMilli'),
    averageWeightMilli: [...weight('averageWeightMilli'), ['Weight basis', basis]],
    carcassWeightMilli: weight('carcassWeightMilli'),
    averageCarcassWeightMilli: weight('averageCarcassWeightMilli'),
    weightBasis: [['Priced on', pricedOn]],
    // These two are told by which price column is filled.
    priceMode: [],
    perHundredweight: [],
    totalCents: [['Total price', total]],
    pricePerHeadE4: [
      ['Price per head', (record) => figure(record.pricePerHeadE4 ?? record.valueE4, E4)],
    ],
    valueE4: [],
    pricePerWeightE4: perWeightColumns(setup),
    ...DOCKET_COLUMNS,
    groupId: [['Group id', (record) => record.groupId]],
    startedFromId: [['Started from id', (record) => record.startedFromId]],
    productUseId: [['Product used id', (record) => record.productUseId]],
    reconciledAt: [['Reconciled', reconciled]],
    customValues: customColumns(setup),
  };
}

/**
 * The records sheet's columns. Rows must be written in the order that the records apply. Balances
 * are known only in a sheet that starts at the farm's first record. `used` is the fields that its
 * records have.
 */
export function recordsSheetColumns(
  setup: Setup,
  { fromFirstRecord = true, used }: { fromFirstRecord?: boolean; used?: ReadonlySet<string> } = {},
): SheetColumn[] {
  const names: Names = {
    stockTypes: namesApart((id) => setup.stockTypeName(id)),
    locations: namesApart((id) => setup.locationName(id), [IMPLICIT_PLACE]),
    contacts: (id) => setup.contact(id)?.name,
  };
  const own: Partial<Record<RecordField, Column[]>> = ownColumns(setup, names);
  const ofFields = RECORD_FIELD_NAMES.flatMap((field) => {
    const isPlain = RECORD_FIELDS[field].sheet === 'plain';
    const columns = isPlain ? [plainColumn(field, names)] : (own[field] ?? []);
    return columns.map(([header, value]) => ({ header, value, field }));
  });
  const others: Column[] = [
    ['Left a shortfall', fromFirstRecord ? shortfallMarks(used) : () => undefined],
    ['Id', (record) => record.id],
    ...setupColumns(setup, names),
  ];
  return inSheetOrder([...ofFields, ...others.map(([header, value]) => ({ header, value }))], used);
}
