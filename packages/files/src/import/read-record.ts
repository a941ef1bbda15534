import type { ImportedRow, RowNote } from '@stockbook/domain/import/imported-row';
import type { Farm } from '@stockbook/domain/model/farm';
import type { FieldWith, RecordKind } from '@stockbook/domain/model/record';
import { meansHead } from '@stockbook/domain/model/stock-type';
import { isTrade, KINDS } from '@stockbook/domain/records/kinds';
import { E4, MILLI } from '@stockbook/domain/values/decimal';
import { merged } from '@stockbook/domain/values/merged';
import { refuse } from '@stockbook/domain/values/refusal';
import { toScaled } from '../sheet/numbers';
import { type CellReader, onlyWith } from './cell-reader';
import { readAnimal } from './read-animal';
import { readDocket, readTaxRateE4 } from './read-docket';
import { moneyIn, readMoney } from './read-money';
import { readPlainColumns, YES } from './read-plain';
import { readQuantity } from './read-quantity';
import { readSetup } from './read-setup';
import { hasMoney, readTrade } from './read-trade';
import { readBasis, readWeights, type SheetWeight } from './read-weight';
import type { TableRow } from './table';

/** The fields with columns of their own, but for those that `ImportedRow` gives in another form. */
type ReadAsValue = FieldWith<{ sheet: 'own' }> & keyof ImportedRow['fields'];

/** Sheets with From and To columns put an arrival's place under To, and a sale's under From. */
function readPlaces(
  reader: CellReader,
  row: TableRow,
  kind: RecordKind,
): Pick<ImportedRow, 'location' | 'toLocation'> {
  const [at, from, to] = (['location', 'fromLocation', 'toLocation'] as const).map((field) =>
    reader.name(row, field),
  );
  const { effect } = KINDS[kind];
  if (kind === 'valuation') return {};
  if (effect === 'move') return { location: from ?? at, toLocation: to ?? at };
  const location = at ?? from ?? (effect === 'in' ? to : undefined);
  return { location, toLocation: to === location ? undefined : to };
}

/** Wool in kg or grain in tonnes is priced by weight with no weight beside it. */
function ownWeight(reader: CellReader, value: number, unit: string | undefined): SheetWeight[] {
  const weight = unit && reader.unitsOf.at(unit).weight;
  return weight ? [{ value, unit: weight, times: 1, basis: 'live' }] : [];
}

function readCustomValues(reader: CellReader, row: TableRow): ImportedRow['custom'] {
  const values = reader.customColumns.flatMap((column): [string, string][] => {
    const text = column.custom && String(row.cell(column.index));
    if (!text || !column.custom) return [];
    const { label, type } = column.custom;
    if (type === 'text' || (type === 'number' && /^\d+$/.test(text))) return [[label, text]];
    const value = type === 'date' ? reader.dayIn(text) : reader.figureIn(row, column)?.value;
    return value === undefined ? [] : [[label, String(value)]];
  });
  return values.length > 0 ? values : undefined;
}

function readAgeMonths(reader: CellReader, row: TableRow): number | undefined {
  const age = reader.figure(row, 'ageMonths');
  if (!age) return undefined;
  const { value, rest, column } = onlyWith(age, /^(months?|mths?|mo|m|years?|yrs?|y)$/);
  const unit = rest || column.units.rest;
  if (/\b(days|weeks|wks)\b/.test(unit)) refuse('', `${column.header} must be in months or years.`);
  return /\b(years?|yrs?|y)\b/.test(unit) ? value * 12 : value;
}

function readValueE4(reader: CellReader, row: TableRow, farm: Farm): number {
  const [value] = readMoney(reader, row, 'pricePerHead', farm);
  return value
    ? moneyIn(value, E4)
    : refuse('', 'A valuation needs its value under Price per head.');
}

/** Figures that the row's kind of record has no place for are noted in `leftOut`. */
export function readRecord(
  reader: CellReader,
  row: TableRow,
  { kind, farm }: { kind: RecordKind; farm: Farm },
  leftOut: RowNote[],
): ImportedRow {
  const date = reader.day(row);
  const animal = readAnimal(reader, row, farm, leftOut);
  const { quantity = 1, unit } =
    animal && !reader.text(row, 'quantity') ? {} : readQuantity(reader, row, kind);
  const quantityMilli = toScaled(quantity, MILLI);
  const weighed = readWeights(reader, row, quantity, farm.weightUnit);
  const [weight] = weighed;
  const bothWeights = merged(weight?.fields, weighed[1]?.fields ?? {});
  const weights = weight ? weighed : ownWeight(reader, quantity, unit);
  const valueE4 = kind === 'valuation' ? readValueE4(reader, row, farm) : undefined;
  const leaveOut = (message: string): void => {
    leftOut.push({ row: row.row, message });
  };
  const trade = { kind, quantityMilli, ...bothWeights };
  const { price = {}, fees } =
    kind === 'valuation' || !hasMoney(reader, row)
      ? {}
      : readTrade(reader, row, { trade, quantity, weights, farm }, leaveOut);
  const basis = price.weightBasis ?? readBasis(reader, row, 'pricedOn') ?? weighed.at(-1)?.basis;
  const ageMonths = readAgeMonths(reader, row);

  const { takesAge, label, offLedger } = KINDS[kind];
  const weightless = kind === 'count' || offLedger;
  const drop = (what: string): void => leaveOut(`${what} is left out, since “${label}” has none.`);
  const hasPrice = fees ?? price.totalCents ?? price.pricePerHeadE4 ?? price.pricePerWeightE4;
  if (hasPrice && !isTrade(kind)) drop('The price');
  if (ageMonths && !takesAge) drop('The age');
  if (weight && weightless) drop('The weight');
  const plain = readPlainColumns(reader, row, kind, drop);
  // Only trades make dockets. On any other record the number is one more reference.
  const docketNumber = !isTrade(kind) && reader.name(row, 'docket');
  if (docketNumber)
    plain.fields.reference = [docketNumber, plain.fields.reference].filter(Boolean).join(', ');
  const weightFields = weightless ? undefined : bothWeights;
  const priced = isTrade(kind) ? { fees, ...price } : undefined;
  const { location, toLocation } = readPlaces(reader, row, kind);
  const isFedOut = kind === 'used' && toLocation !== undefined;

  return {
    row: row.row,
    id: reader.text(row, 'id')?.toLowerCase(),
    stockType: reader.name(row, 'stockType') ?? refuse('stockType', 'The stock type is missing.'),
    unit,
    inHead: (!unit && meansHead(reader.text(row, 'unit') ?? '')) || undefined,
    location,
    toLocation: isFedOut ? undefined : toLocation,
    names: isFedOut ? { fedInId: toLocation, ...plain.names } : plain.names,
    setup: readSetup(reader, row, kind),
    reconciled: (isTrade(kind) && YES.test(reader.text(row, 'reconciled') ?? '')) || undefined,
    leftShortfall: YES.test(reader.text(row, 'shortfall') ?? '') || undefined,
    animals: animal && [animal],
    custom: readCustomValues(reader, row),
    docket: priced && readDocket(reader, row, farm),
    fields: {
      kind,
      date,
      quantityMilli,
      ageMonths: takesAge && ageMonths,
      totalWeightMilli: weightFields?.totalWeightMilli,
      averageWeightMilli: weightFields?.averageWeightMilli,
      carcassWeightMilli: weightFields?.carcassWeightMilli,
      averageCarcassWeightMilli: weightFields?.averageCarcassWeightMilli,
      weightBasis: priced && basis === 'carcass' ? basis : undefined,
      priceMode: priced?.priceMode,
      totalCents: priced?.totalCents,
      pricePerHeadE4: priced?.pricePerHeadE4,
      pricePerWeightE4: priced?.pricePerWeightE4,
      perHundredweight: priced?.perHundredweight,
      fees: priced?.fees,
      taxRateE4: priced && readTaxRateE4(reader, row),
      docketName: undefined,
      valueE4,
      groupId: reader.text(row, 'groupId'),
      startedFromId: reader.text(row, 'startedFromId'),
      productUseId: reader.text(row, 'productUseId'),
      // Never first: V8 would make new hidden classes for every row, and keep them long after.
      ...plain.fields,
    } satisfies Record<ReadAsValue, unknown>,
  };
}
