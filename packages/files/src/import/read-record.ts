import type { ImportedRow, RowNote } from '@stockbook/domain/import/imported-row';
import type { Farm } from '@stockbook/domain/model/farm';
import type { RecordKind } from '@stockbook/domain/model/record';
import { isTrade, KINDS } from '@stockbook/domain/records/kinds';
import { MILLI, toNumber } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { toScaled } from '../sheet/numbers';
import { wordsOf } from '../sheet/sheet';
import { type CellReader, onlyWith } from './cell-reader';
import { KIND_CHOICES, kindOf } from './kind-words';
import { answerKey, type Answers, LEAVE_OUT, type Question } from './questions';
import { readPrice } from './read-price';
import { readWeight } from './read-weight';
import type { TableRow } from './table';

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

function readQuantity(reader: CellReader, row: TableRow): { quantity: number; unit?: string } {
  const figure = reader.figure(row, 'quantity') ?? refuse('', 'The quantity is missing.');
  const { value, written, column } = onlyWith(figure, /^(?!k$)[^\d+%]+3?$/);
  if (toNumber(toScaled(value, MILLI), MILLI) !== value) {
    refuse('', `${column.header} ${value} has more than 3 decimals.`);
  }
  const inCell = written && /[^\d\s.,][^\d]*3?$/.exec(String(row.cells[column.index]))?.[0];
  const unit = reader.text(row, 'unit') ?? inCell;
  return { quantity: value, unit: unit && !/^(heads?|hd)$/.test(wordsOf(unit)) ? unit : undefined };
}

function readCustomValues(reader: CellReader, row: TableRow): ImportedRow['custom'] {
  return reader.columns.flatMap((column): [string, string][] => {
    const text = column.custom && String(row.cells[column.index] ?? '');
    if (!text || !column.custom) return [];
    const { label, type } = column.custom;
    if (type === 'text') return [[label, text]];
    const value = type === 'date' ? reader.dayIn(text) : reader.figureIn(row, column)?.value;
    return value === undefined ? [] : [[label, String(value)]];
  });
}

/** Figures that the row's kind of record has no place for are noted in `leftOut`. */
export function readRecord(
  reader: CellReader,
  row: TableRow,
  { kind, farm }: { kind: RecordKind; farm: Farm },
  leftOut: RowNote[],
): ImportedRow {
  const date = reader.day(row);
  const { quantity, unit } = readQuantity(reader, row);
  const weight = readWeight(reader, row, quantity, farm.weightUnit);
  const price = readPrice(reader, row, { quantity, weight, farm });
  const age = reader.figure(row, 'ageMonths');
  const ageMonths = age && onlyWith(age, /^(months?|mths?|mo|m)$/).value;

  const { takesAge, label } = KINDS[kind];
  const drop = (what: string): void => {
    leftOut.push({ row: row.row, message: `${what} is left out, since “${label}” has none.` });
  };
  const hasPrice = price.fees ?? price.totalCents ?? price.pricePerHeadE4 ?? price.pricePerWeightE4;
  if (hasPrice && !isTrade(kind)) drop('The price');
  if (ageMonths && !takesAge) drop('The age');
  if (weight && kind === 'count') drop('The weight');

  return {
    row: row.row,
    id: reader.text(row, 'id')?.toLowerCase(),
    stockType: reader.text(row, 'stockType') ?? refuse('', 'The stock type is missing.'),
    unit,
    toStockType: reader.text(row, 'toStockType'),
    location: reader.text(row, 'location'),
    toLocation: reader.text(row, 'toLocation'),
    contact: reader.text(row, 'contact'),
    reconciled: isTrade(kind) && /^(yes|y|true|1|x|✓)$/i.test(reader.text(row, 'reconciled') ?? ''),
    custom: readCustomValues(reader, row),
    fields: {
      kind,
      date,
      quantityMilli: toScaled(quantity, MILLI),
      ageMonths: takesAge && ageMonths,
      reference: reader.text(row, 'reference'),
      cause: reader.text(row, 'cause'),
      notes: reader.texts(row, 'notes').join('\n') || undefined,
      ...(kind !== 'count' && weight?.fields),
      ...(isTrade(kind) && price),
    },
  };
}
