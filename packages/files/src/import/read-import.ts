import { type FileQuestion, openQuestions } from '@stockbook/domain/import/file-question';
import type { FileFacts, RowNote } from '@stockbook/domain/import/imported-row';
import type { RowList } from '@stockbook/domain/import/row-list';
import { refuse } from '@stockbook/domain/values/refusal';
import {
  forEachInSteps,
  type OnProgress,
  pauseIfLong,
  stageOf,
} from '@stockbook/domain/values/steps';
import { type Sheet, wordsOf } from '../sheet/sheet';
import { checkBalance } from './check-balance';
import { hasRowPerAnimal } from './columns/animal-columns';
import { choicesFor } from './columns/choices';
import { mapColumns } from './columns/map-columns';
import { labelOf } from './fields';
import { findTable } from './find-table';
import { columnOf, type Grid } from './grid';
import type { Layout } from './layouts/layout';
import { chooseLayout } from './layouts/layouts';
import { Notation } from './notation';
import { answerKey } from './questions';
import { gatherDockets } from './read-docket';
import { isExport, keepRecordRows, readRows } from './read-rows';
import { ask, type ImportContext, type Reading } from './reading';
import { carryDown } from './steps/carry-down';
import { applyCorrections } from './steps/corrections';
import { sortOutAnimals } from './steps/each-animal';
import { dropMinus } from './steps/minus';
import { dateMonths } from './steps/months';
import { findOtherParty } from './steps/other-party';
import { fillPlaces, findMobs } from './steps/places';
import { fillWholeFile, settleKinds, settleWeightUnit } from './steps/whole-file';
import type { Table } from './table';

export interface ImportReading {
  /** What the file is taken to be, and how to say that it is something else. */
  layout?: { sentence: string; question: FileQuestion };
  /** The file's own rows and columns. */
  source: Grid;
  /** What was done to the file as a whole. */
  remarks: string[];
  /** Answered ones too, so that an answer can be seen and changed. */
  questions: FileQuestion[];
  /** A column that the file must have, and the user must point out. */
  missing?: string;
  /** Present once nothing is missing and every question is answered. */
  read?: {
    rows: RowList;
    /** Any of these stops the import. */
    problems: RowNote[];
    /** Rows and figures that the import goes ahead without. */
    leftOut: RowNote[];
    facts: FileFacts;
    /** Where the file disagrees with itself. The user may go ahead. */
    doubts: RowNote[];
    /** The file before and after its layout's step, where a problem's cell is looked up. */
    grids: Grid[];
  };
}

/** The sheets that look like records. */
async function likelyTables(sheets: readonly Sheet[]): Promise<Table[]> {
  const tables: Table[] = [];
  for (const sheet of sheets) {
    const table = await findTable(sheet);
    if (table.rows.length > 0) tables.push(table);
  }
  const likely = tables.filter(({ recognised }) => recognised >= 2);
  return likely.length > 0 ? likely : tables;
}

/** Equal for files with the same headers. */
export async function headersOf(sheets: readonly Sheet[]): Promise<string> {
  return ((await likelyTables(sheets))[0]?.headers ?? []).map(wordsOf).sort().join('|');
}

/** From a file in any layout to the records sheet, with every cell that a record needs filled in. */
async function toRecordsSheet(tidied: Grid, layout: Layout, reading: Reading): Promise<Grid> {
  let grid = await layout.toRecordsSheet(tidied, reading);
  for (const step of [
    settleKinds,
    fillWholeFile,
    applyCorrections,
    dropMinus,
    findOtherParty,
    findMobs,
  ]) {
    grid = await step(grid, reading);
    await pauseIfLong(grid.rows);
  }
  const asWritten = layout.asWritten && columnOf(tidied, 'kind') && !reading.facts.stockTypeGiven;
  grid = await fillPlaces(grid, reading, Boolean(asWritten) && !hasRowPerAnimal(grid));
  return hasRowPerAnimal(grid) ? sortOutAnimals(grid, reading) : grid;
}

/** Turns a file's sheets into rows to import, or into the questions that must be answered first. */
export async function readImport(
  sheets: readonly Sheet[],
  context: ImportContext,
  onProgress?: OnProgress,
): Promise<ImportReading> {
  const { format, answers } = context;
  const tables = await likelyTables(sheets);
  if (tables.length === 0) refuse('', 'This file has no rows below its header.');
  const questions: FileQuestion[] = [];
  if (tables.length > 1) {
    const answer = tables.map(({ sheet }) => ({ value: sheet.name, label: sheet.name }));
    questions.push({ key: answerKey.sheet, text: 'Which sheet do you want to import?', answer });
  }
  const table = tables.find(
    ({ sheet }) => tables.length === 1 || sheet.name === answers[answerKey.sheet],
  );
  if (!table) return { source: { columns: [], rows: [] }, remarks: [], questions };

  const columns = await mapColumns(table, context);
  const notation = await Notation.of(table, columns, answers);
  const headed = (field: 'stockType' | 'quantity'): string =>
    columnOf({ columns }, field)?.units.rest ?? '';
  const facts = {
    listsItems: /item|product/.test(headed('stockType')) && !/head|hd/.test(headed('quantity')),
  };
  const reading: Reading = {
    ...context,
    table,
    notation,
    facts,
    questions,
    remarks: [],
    problems: [],
    leftOut: [],
  };
  const source = await keepRecordRows(columns, reading, stageOf(onProgress, 0.1, 0.2));
  const layout = chooseLayout(source, context);
  const found = { layout, source, remarks: reading.remarks, questions };
  for (const column of columns.filter(({ unclear }) => unclear)) {
    const text = `What does the column “${column.header}” hold?`;
    ask(reading, { key: column.key, text, answer: choicesFor(column) });
  }
  if (!columnOf(source, ...layout.needs)) {
    return { ...found, missing: `No column was recognised as ${labelOf(layout.needs[0])}.` };
  }

  let tidied = isExport(source) ? source : await carryDown(source, reading, !layout.undated);
  for (const step of [dateMonths, settleWeightUnit, applyCorrections])
    tidied = await step(tidied, reading);
  await forEachInSteps(tidied.rows, (row) => notation.survey(row), stageOf(onProgress, 0.2, 0.3));
  const grid = await toRecordsSheet(tidied, layout, reading);
  questions.push(...notation.questions(format, answers));
  if (openQuestions(questions, answers).length > 0) return found;

  const { problems, leftOut } = reading;
  const rows = await readRows(grid, reading, stageOf(onProgress, 0.3, 0.9));
  const doubts =
    problems.length > 0
      ? []
      : await checkBalance(tidied, rows, reading, stageOf(onProgress, 0.9, 1));
  await gatherDockets(rows.kept, problems);
  leftOut.sort((a, b) => a.row - b.row);
  return { ...found, read: { rows, problems, leftOut, facts, doubts, grids: [tidied, grid] } };
}
