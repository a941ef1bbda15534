import type { ImportedRow, RowNote } from '@stockbook/domain/import/imported-row';
import type { Farm } from '@stockbook/domain/model/farm';
import type { FieldWith, RecordKind } from '@stockbook/domain/model/record';
import { isTrade, KINDS } from '@stockbook/domain/records/kinds';
import { E4, MILLI } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { toScaled } from '../sheet/numbers';
import { wordsOf } from '../sheet/sheet';
import { type CellReader, onlyWith } from './cell-reader';
import { KIND_CHOICES, kindOf } from './kind-words';
import { answerKey, type Answers, LEAVE_OUT, type Question } from './questions';
import { readDocket, readTaxRateE4 } from './read-docket';
import { readFees } from './read-fees';
import { moneyIn, readMoney } from './read-money';
import { readPlainColumns, YES } from './read-plain';
import { readPrice } from './read-price';
import { readQuantity } from './read-quantity';
import { readBasis, readWeights, type SheetWeight } from './read-weight';
import type { TableRow } from './table';
import { unitsIn } from './units';

/** The fields with columns of their own, but for those that `ImportedRow` gives in another form. */
type ReadAsValue = FieldWith<{ sheet: 'own' }> & keyof ImportedRow['fields'];

const MOST_WORDS_ASKED = 10;

export type KindMeanings = Map<string, RecordKind | typeof LEAVE_OUT | undefined>;

/** What each entry of the Kind column means, by our own words and then the user's answers. */
export function readKindMeanings(
  reader: CellReader,
  rows: readonly TableRow[],
  answers: Answers,
): KindMeanings {
  const entries = new Set(rows.flatMap((row) => reader.text(row, 'kind') ?? []));
  return new Map(
    [...entries].map((entry) => {
      const words = answers[answerKey.kindWord(wordsOf(entry))] ?? wordsOf(entry);
      return [entry, words === LEAVE_OUT ? LEAVE_OUT : kindOf(words)];
    }),
  );
}

/** One for each word that is not ours, answered or not. */
export function kindQuestions(meanings: KindMeanings): Question[] {
  const answer = [...KIND_CHOICES, { value: LEAVE_OUT, label: 'Leave these rows out' }];
  const questions = new Map<string, Question>();
  let open = 0;
  for (const [entry, meaning] of meanings) {
    const key = answerKey.kindWord(wordsOf(entry));
    if (kindOf(wordsOf(entry)) || questions.has(key)) continue;
    if (!meaning && ++open > MOST_WORDS_ASKED) break;
    questions.set(key, { key, text: `What kind of record is “${entry}”?`, answer });
  }
  return [...questions.values()];
}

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
function ownWeight(value: number, unit: string | undefined): SheetWeight[] {
  const weight = unit && unitsIn(wordsOf(unit)).weight;
  return weight ? [{ value, unit: weight, times: 1, basis: 'live' }] : [];
}

function readCustomValues(reader: CellReader, row: TableRow): ImportedRow['custom'] {
  return reader.columns.flatMap((column): [string, string][] => {
    const text = column.custom && String(row.cells[column.index] ?? '');
    if (!text || !column.custom) return [];
    const { label, type } = column.custom;
    if (type === 'text' || (type === 'number' && /^\d+$/.test(text))) return [[label, text]];
    const value = type === 'date' ? reader.dayIn(text) : reader.figureIn(row, column)?.value;
    return value === undefined ? [] : [[label, String(value)]];
  });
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
  const { quantity, unit } = readQuantity(reader, row, kind);
  const quantityMilli = toScaled(quantity, MILLI);
  const weighed = readWeights(reader, row, quantity, farm.weightUnit);
  const [weight] = weighed;
  const bothWeights = { ...weight?.fields, ...weighed[1]?.fields };
  const weights = weight ? weighed : ownWeight(quantity, unit);
  const valueE4 = kind === 'valuation' ? readValueE4(reader, row, farm) : undefined;
  const price = kind === 'valuation' ? {} : readPrice(reader, row, { quantity, weights, farm });
  const fees = readFees(reader, row, { kind, quantityMilli, ...bothWeights, ...price }, farm);
  const basis = price.weightBasis ?? readBasis(reader, row, 'pricedOn') ?? weighed.at(-1)?.basis;
  const ageMonths = readAgeMonths(reader, row);

  const { takesAge, label, offLedger } = KINDS[kind];
  const weightless = kind === 'count' || offLedger;
  const drop = (what: string): void => {
    leftOut.push({ row: row.row, message: `${what} is left out, since “${label}” has none.` });
  };
  const hasPrice = fees ?? price.totalCents ?? price.pricePerHeadE4 ?? price.pricePerWeightE4;
  if (hasPrice && !isTrade(kind)) drop('The price');
  if (ageMonths && !takesAge) drop('The age');
  if (weight && weightless) drop('The weight');
  const plain = readPlainColumns(reader, row, kind, drop);
  const weightFields = weightless ? undefined : bothWeights;
  const priced = isTrade(kind) ? { ...price, fees } : undefined;

  return {
    row: row.row,
    id: reader.text(row, 'id')?.toLowerCase(),
    stockType: reader.name(row, 'stockType') ?? refuse('', 'The stock type is missing.'),
    unit,
    ...readPlaces(reader, row, kind),
    names: plain.names,
    reconciled: isTrade(kind) && YES.test(reader.text(row, 'reconciled') ?? ''),
    leftShortfall: YES.test(reader.text(row, 'shortfall') ?? ''),
    custom: readCustomValues(reader, row),
    docket: priced && readDocket(reader, row, farm),
    fields: {
      ...plain.fields,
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
    } satisfies Record<ReadAsValue, unknown>,
  };
}
