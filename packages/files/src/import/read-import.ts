import type { ImportedRow } from '@stockbook/domain/import/imported-row';
import type { Setup } from '@stockbook/domain/model/setup';
import type { Format } from '@stockbook/domain/values/format';
import { refuse } from '@stockbook/domain/values/refusal';
import { mapInSteps, type OnProgress } from '@stockbook/domain/values/steps';
import { type Sheet, wordsOf } from '../sheet/sheet';
import { CellReader } from './cell-reader';
import { type Column, isScaleFile, mapColumns, unclearColumns } from './columns';
import { type Field, FIELD_NAMES, labelOf } from './fields';
import { answerKey, type Answers, LEAVE_OUT, type Question } from './questions';
import { gatherDockets } from './read-docket';
import { type KindMeanings, kindQuestions, readKindMeanings, readRecord } from './read-record';
import { type ReadRows, readRows, splitOffTotals } from './read-rows';
import { readReading, toWeighings } from './read-scale-file';
import { findTable } from './find-table';
import type { Table } from './table';

export interface ImportContext {
  setup: Setup;
  format: Format;
  answers: Answers;
  onProgress?: OnProgress;
}

export interface ImportReading {
  columns: Column[];
  /** Answered ones too, so that an answer can be seen and changed. */
  questions: Question[];
  /** A column that the file must have, and the user must point out. */
  missing?: string;
  /** Present once nothing is missing and every question is answered. */
  read?: ReadRows<ImportedRow>;
}

export const COLUMN_CHOICES = [
  { value: LEAVE_OUT, label: 'Leave out' },
  ...FIELD_NAMES.map((value) => ({ value, label: labelOf(value) })),
];

/** The sheets that look like records. */
function likelyTables(sheets: readonly Sheet[]): Table[] {
  const tables = sheets.map(findTable).filter(({ rows }) => rows.length > 0);
  const likely = tables.filter(({ recognised }) => recognised >= 2);
  return likely.length > 0 ? likely : tables;
}

/** Equal for files with the same headers, which are given the same answers. */
export function layoutOf(sheets: readonly Sheet[]): string {
  return (likelyTables(sheets)[0]?.headers ?? []).map(wordsOf).sort().join('|');
}

function fieldQuestions(table: Table, reader: CellReader, scaleFile: boolean): Question[] {
  const ask = (answer: Field, text: string): Question => ({
    key: answerKey.wholeFile(answer),
    text,
    answer,
  });
  const lacking = (fields: Field[]): Question[] =>
    fields
      .filter((field) => !reader.columns.some((column) => column.field === field))
      .map((field) =>
        ask(field, `No column was recognised as ${labelOf(field)}. What is it for the whole file?`),
      );
  if (scaleFile) {
    return [
      ask('stockType', 'Which stock type was weighed?'),
      ask('location', 'Where are they kept?'),
      ...lacking(['date']),
    ];
  }
  return [
    ...unclearColumns(reader.columns, table).map(({ key, header }) => ({
      key,
      text: `What does the column “${header}” hold?`,
      answer: COLUMN_CHOICES,
    })),
    ...lacking(['date', 'kind', 'stockType']),
  ];
}

async function readWeighings(
  table: Table,
  reader: CellReader,
  context: ImportContext,
): Promise<ReadRows<ImportedRow>> {
  const { setup, answers, onProgress } = context;
  const { weightUnit } = setup.farm;
  const read = await readRows(
    table,
    (row, leftOut) => readReading(reader, row, weightUnit, leftOut),
    onProgress,
  );
  const [stockType = '', location] = [
    answers[answerKey.wholeFile('stockType')],
    answers[answerKey.wholeFile('location')],
  ];
  return {
    ...read,
    rows: toWeighings(read.rows, { stockType, location }, weightUnit, read.leftOut),
  };
}

function readRecords(
  table: Table,
  reader: CellReader,
  kinds: KindMeanings,
  { setup: { farm }, onProgress }: ImportContext,
): Promise<ReadRows<ImportedRow>> {
  return readRows(
    table,
    (row, leftOut) => {
      const entry = reader.text(row, 'kind') ?? '';
      const kind = kinds.get(entry) ?? refuse('', 'The kind of record is missing.');
      if (kind !== LEAVE_OUT) return readRecord(reader, row, { kind, farm }, leftOut);
      leftOut.push({ row: row.row, message: `You chose to leave “${entry}” out.` });
      return undefined;
    },
    onProgress,
  );
}

/** Turns a file's sheets into rows to import, or into the questions that must be answered first. */
export async function readImport(
  sheets: readonly Sheet[],
  context: ImportContext,
): Promise<ImportReading> {
  const { setup, format, answers } = context;
  const tables = likelyTables(sheets);
  if (tables.length === 0) refuse('', 'This file has no rows below its header.');
  const questions: Question[] = [];
  if (tables.length > 1) {
    const answer = tables.map(({ sheet }) => ({ value: sheet.name, label: sheet.name }));
    questions.push({ key: answerKey.sheet, text: 'Which sheet do you want to import?', answer });
  }
  const whole = tables.find(
    ({ sheet }) => tables.length === 1 || sheet.name === answers[answerKey.sheet],
  );
  if (!whole) return { columns: [], questions };

  const customFields = setup.stockTypes.flatMap((stockType) => stockType.customFields ?? []);
  const columns = mapColumns(whole, answers, customFields);
  const scaleFile = isScaleFile(columns);
  const body = splitOffTotals(whole, columns);
  const table = { ...whole, rows: body.rows };
  const reader = new CellReader(table, columns, answers);
  await mapInSteps(table.rows, (row) => reader.survey(row));
  const kinds = readKindMeanings(reader, table.rows, answers);
  questions.push(
    ...fieldQuestions(table, reader, scaleFile),
    ...kindQuestions(kinds),
    ...reader.questions(format),
  );

  const needed = scaleFile ? 'averageWeight' : 'quantity';
  if (!columns.some(({ field }) => field === needed)) {
    return { columns, questions, missing: `No column was recognised as ${labelOf(needed)}.` };
  }
  if (questions.some(({ key }) => !answers[key])) return { columns, questions };

  const read = await (scaleFile
    ? readWeighings(table, reader, context)
    : readRecords(table, reader, kinds, context));
  gatherDockets(read);
  const leftOut = body.leftOut.concat(read.leftOut).sort((a, b) => a.row - b.row);
  return { columns, questions, read: { ...read, leftOut } };
}
