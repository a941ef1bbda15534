import { type Answers, answerTo, type FileQuestion } from '@stockbook/domain/import/file-question';
import type { FileFacts, RowNote } from '@stockbook/domain/import/imported-row';
import type { Balance } from '@stockbook/domain/ledger/balance';
import type { Setup } from '@stockbook/domain/model/setup';
import type { Day } from '@stockbook/domain/values/day';
import type { Format } from '@stockbook/domain/values/format';
import type { Grid } from './grid';
import type { Notation } from './notation';
import type { Table } from './table';

/** The farm that a file is read for, and what the user has said so far. */
export interface ImportContext {
  setup: Setup;
  balances: readonly Balance[];
  today: Day;
  format: Format;
  answers: Answers;
}

/** One pass over a file: what its steps know, and what they have to tell or ask the user. */
export interface Reading extends ImportContext {
  table: Table;
  notation: Notation;
  facts: FileFacts;
  questions: FileQuestion[];
  /** What was done to the file as a whole. */
  remarks: string[];
  problems: RowNote[];
  leftOut: RowNote[];
}

/** It runs even while questions are open, so that all of them can be asked at once. */
export type Step = (grid: Grid, reading: Reading) => Grid | Promise<Grid>;

export function ask(reading: Reading, question: FileQuestion): string | undefined {
  if (!reading.questions.some(({ key }) => key === question.key)) reading.questions.push(question);
  return answerTo(question, reading.answers);
}
