import type {
  FieldWith,
  RecordInput,
  RecordKind,
  StockRecord,
} from '@stockbook/domain/model/record';
import { DECIMALS } from '@stockbook/domain/model/record-fields/description';
import type { Setup } from '@stockbook/domain/model/setup';
import { NONE } from '@stockbook/domain/records/filter';
import { isTrade, KINDS } from '@stockbook/domain/records/kinds';
import { E4 } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import type { Problem } from '@stockbook/domain/values/refusal';
import { asTyped, plainDecimal, readTyped } from '@stockbook/domain/values/typed-number';
import {
  PLAIN_FIELDS,
  type PlainField,
  PRICE_OF_MODE,
  type RecordValues,
  typedMode,
} from './record-values';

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

type PlainInput = Partial<Pick<RecordInput, PlainField>>;

/** What is typed into a field that the form no longer shows stays there, and is not read. */
function hiddenNames({ values, setup }: Reader): (keyof RecordValues)[] {
  const prices = Object.values(PRICE_OF_MODE);
  const hidden = prices.filter((name) => name !== PRICE_OF_MODE[typedMode(values)]);
  return setup.stockType(values.stockTypeId)?.category === 'other'
    ? [...hidden, 'age', 'mob', 'toMob']
    : hidden;
}

/** Each is given, if only as undefined, so that an edit clears what was emptied. */
function readPlainFields(reader: Reader): PlainInput {
  const hidden = hiddenNames(reader);
  const read = PLAIN_FIELDS.map((plain): [string, unknown] => {
    const { field, name, kinds } = plain;
    const text = kinds.includes(reader.kind) && !hidden.includes(name) ? reader.values[name] : '';
    if (plain.holds === 'figure')
      return [field, readNumber(reader, name, text, DECIMALS[plain.unit])];
    return [field, plain.holds === 'flag' ? text !== '' || undefined : tidy(text)];
  });
  return Object.fromEntries(read);
}

function readFees(reader: Reader): RecordInput['fees'] {
  const fees = reader.values.fees.map(({ label, basis, value, premium, untaxed }, index) => {
    const field = `fees.${index}.value`;
    if (!value.trim()) reader.report(field, 'Enter the fee, or remove it.');
    const sizeE4 = readNumber(reader, field, value, E4) ?? 0;
    return {
      label: label.trim(),
      basis,
      valueE4: premium ? -sizeE4 : sizeE4,
      ...(untaxed && { untaxed }),
    };
  });
  return fees.length > 0 ? fees : undefined;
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
  if (kind !== 'valuation' && !values.locationId) report('locationId', 'Choose a location.');
  if (kind !== 'treatment' && kind !== 'valuation' && !values.quantity.trim())
    report('quantity', inUnits ? 'Enter how much.' : 'Enter how many.');
  if (kind === 'transfer' && !values.toLocationId) report('toLocationId', 'Choose where to.');
  if (kind === 'reclass' && !values.toStockTypeId) report('toStockTypeId', 'Choose a stock type.');

  const plain = readPlainFields(reader);
  if (kind === 'treatment' && plain.quantityMilli === 0)
    report('quantity', 'Enter how many, or leave it empty for all.');
  const killed = (plain.carcassWeightMilli ?? plain.averageCarcassWeightMilli) !== undefined;
  const byWeight = plain.pricePerWeightE4 !== undefined;
  const priced = byWeight || (plain.totalCents ?? plain.pricePerHeadE4) !== undefined;
  const onCarcass = isTrade(kind) && values.weightBasis === 'carcass';
  const moves = KINDS[kind].effect === 'move';
  const input = {
    ...plain,
    kind,
    date: values.date,
    stockTypeId: values.stockTypeId,
    quantityMilli: plain.quantityMilli ?? 0,
    locationId: kind === 'valuation' ? undefined : locationIdOf(values.locationId),
    toLocationId: moves ? locationIdOf(values.toLocationId || values.locationId) : undefined,
    weightBasis: onCarcass && (killed || byWeight) ? 'carcass' : undefined,
    priceMode: priced ? typedMode(values) : undefined,
    perHundredweight: (byWeight && values.pricedPer === 'hundred') || undefined,
    fees: isTrade(kind) ? readFees(reader) : undefined,
    customValues: readCustomValues(reader),
  } satisfies RecordInput & Record<FieldWith<{ form: 'own' }>, unknown>;
  return { input, problems };
}
