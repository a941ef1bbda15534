import type { Field } from './fields';

/** The user's answers, by question key. */
export type Answers = Record<string, string | undefined>;

export interface Question {
  key: string;
  text: string;
  /** A list to choose from, or the field whose value is wanted for the whole file. */
  answer: { value: string; label: string }[] | Field;
}

export const LEAVE_OUT = 'leaveOut';

export const answerKey = {
  sheet: 'sheet',
  dateOrder: 'dateOrder',
  decimalMark: 'decimalMark',
  column: (header: string): string => `column:${header}`,
  kindWord: (words: string): string => `word:${words}`,
  wholeFile: (field: Field): string => `all:${field}`,
};

const FOR_ONE_FILE = [
  answerKey.sheet,
  answerKey.dateOrder,
  answerKey.decimalMark,
  answerKey.wholeFile('date'),
];

/** What holds for the next file with these headers. The rest would be a guess there. */
export function worthRemembering(answers: Answers): Answers {
  return Object.fromEntries(Object.entries(answers).filter(([key]) => !FOR_ONE_FILE.includes(key)));
}
