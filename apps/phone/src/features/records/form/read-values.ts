import type { RecordInput, RecordKind, StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import { NONE } from '@stockbook/domain/records/filter';
import { isTrade, KINDS } from '@stockbook/domain/records/kinds';
import { E4 } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import type { Problem } from '@stockbook/domain/values/refusal';
import { asTyped, plainDecimal, readTyped } from '@stockbook/domain/values/typed-number';
import { type FigureName, FIGURES, PRICE_OF_MODE, type RecordValues } from './record-values';

export interface FormSubject {
  kind: RecordKind;
  setup: Setup;
  format: Format;
  edited?: StockRecord;
}

export interface Reading {
  /** As much of the record as can be read so far. What the form leaves empty is undefined. */
  input: RecordInput;
  /** What is missing or unreadable. The command checks the rest. */
  problems: Problem[];
}

interface Reader extends FormSubject {
  values: RecordValues;
  report: (field: string, message: string) => void;
}

const tidy = (text: string): string | undefined => text.trim() || undefined;

/** A chosen location as a record holds it. */
export function locationIdOf(chosen: string): string | undefined {
  return chosen === NONE ? undefined : tidy(chosen);
}

function readNumber(
  reader: Reader,
  field: string,
  text: string,
  decimals: number,
): number | undefined {
  if (!text.trim()) return undefined;
  const figure = readTyped(text, decimals, reader.format);
  if (figure !== undefined) return figure;
  const tooFine = /^\d*[.,]\d+$/.test(text.trim());
  const limit = decimals ? `Use at most ${decimals} decimals.` : 'Enter a whole number.';
  reader.report(field, tooFine ? limit : 'That cannot be read as a number.');
  return undefined;
}

function readFigure(reader: Reader, name: FigureName): number | undefined {
  return readNumber(reader, name, reader.values[name], FIGURES[name][1]);
}

function readDestination({ kind, values, report }: Reader): Partial<RecordInput> {
  if (kind === 'transfer' && !values.toLocationId) report('toLocationId', 'Choose where to.');
  if (kind === 'reclass' && !values.toStockTypeId) report('toStockTypeId', 'Choose a stock type.');
  return {
    toStockTypeId: tidy(values.toStockTypeId),
    toLocationId: locationIdOf(values.toLocationId || values.locationId),
  };
}

function readWeight(reader: Reader): Partial<RecordInput> {
  const totalWeightMilli = readFigure(reader, 'totalWeight');
  const averageWeightMilli = readFigure(reader, 'averageWeight');
  const carcass =
    reader.values.weightBasis === 'carcass' &&
    (totalWeightMilli ?? averageWeightMilli) !== undefined;
  return { totalWeightMilli, averageWeightMilli, weightBasis: carcass ? 'carcass' : undefined };
}

function readTrade(reader: Reader): Partial<RecordInput> {
  const { priceMode, pricedPer, fees } = reader.values;
  const typedIn = PRICE_OF_MODE[priceMode];
  const price = readFigure(reader, typedIn);
  const pricePerWeightE4 = typedIn === 'pricePerWeight' ? price : undefined;
  const readFees = fees.map(({ label, basis, value }, index) => {
    const field = `fees.${index}.value`;
    if (!value.trim()) reader.report(field, 'Enter the fee, or remove it.');
    return { label: label.trim(), basis, valueE4: readNumber(reader, field, value, E4) ?? 0 };
  });
  return {
    priceMode: price === undefined ? undefined : priceMode,
    totalCents: typedIn === 'totalPrice' ? price : undefined,
    pricePerHeadE4: typedIn === 'pricePerHead' ? price : undefined,
    pricePerWeightE4,
    perHundredweight: (pricePerWeightE4 !== undefined && pricedPer === 'hundred') || undefined,
    fees: readFees.length > 0 ? readFees : undefined,
  };
}

/** A value that the form does not show, such as an archived field's, is kept as it is. */
function readCustomValues({
  values,
  setup,
  format,
  edited,
  report,
}: Reader): RecordInput['customValues'] {
  const kept = new Map(Object.entries(edited?.customValues ?? {}));
  for (const { key, type, archived } of setup.stockType(values.stockTypeId)?.customFields ?? []) {
    const text = values.customValues[key]?.trim() ?? '';
    if (archived || (type === 'number' && text === asTyped(kept.get(key) ?? '', format))) continue;
    const value = type === 'number' ? plainDecimal(text, format) : text;
    if (type === 'number' && !/^(-?\d*\.?\d+)?$/.test(value)) {
      report(`customValues.${key}`, 'That cannot be read as a number.');
    }
    if (value) kept.set(key, value);
    else kept.delete(key);
  }
  return kept.size > 0 ? Object.fromEntries(kept) : undefined;
}

export function readValues(values: RecordValues, subject: FormSubject): Reading {
  const { kind, setup } = subject;
  const problems: Problem[] = [];
  const report: Reader['report'] = (field, message) => problems.push({ field, message });
  const reader = { ...subject, values, report };
  const inUnits = setup.stockType(values.stockTypeId)?.category === 'other';

  if (!values.stockTypeId) report('stockTypeId', 'Choose a stock type.');
  if (!values.locationId) report('locationId', 'Choose a location.');
  if (!values.quantity.trim()) report('quantity', inUnits ? 'Enter how much.' : 'Enter how many.');
  const input: RecordInput = {
    kind,
    date: values.date,
    stockTypeId: values.stockTypeId,
    locationId: locationIdOf(values.locationId),
    quantityMilli: readFigure(reader, 'quantity') ?? 0,
    ageMonths: KINDS[kind].takesAge && !inUnits ? readFigure(reader, 'age') : undefined,
    ...(KINDS[kind].effect === 'move' && readDestination(reader)),
    ...(isTrade(kind) && readTrade(reader)),
    ...readWeight(reader),
    contactId: tidy(values.contactId),
    reference: tidy(values.reference),
    cause: tidy(values.cause),
    notes: tidy(values.notes),
    customValues: readCustomValues(reader),
  };
  return { input, problems };
}
