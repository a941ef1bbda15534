import { type Problem, Refusal } from '../values/refusal';

/** One thing that a change would do. */
export interface Note {
  text: string;
  /** The record that it is about. */
  recordId: string;
  /** That record's row, if it is being imported. */
  row?: number;
}

export function describeNote({ row, text }: Note): string {
  return row ? `Row ${row}: ${text}` : text;
}

export interface Choice {
  value: string;
  label: string;
  /** What follows from it. */
  detail?: string;
  /** The one that is most often right. */
  likely?: boolean;
  /** It saves what was entered, in spite of the warning. */
  goesAhead?: boolean;
  /** It could put a residue into meat. */
  risky?: boolean;
  /** Why it cannot be chosen. */
  blocked?: string;
}

export interface Question {
  title: string;
  notes: readonly Note[];
  choices: readonly Choice[];
}

/** Gives the value of a choice, or undefined to leave the question open. */
export type Answer = (question: Question) => string | undefined;

export interface Asking {
  answer?: Answer;
}

/** Nothing was written. The same command, run again with the answer, goes further. */
export class Unanswered extends Refusal {
  constructor(readonly question: Question) {
    super(question.notes.map((note) => ({ field: '', message: describeNote(note) })));
  }
}

/** For a `catch`: says where each problem of a refusal is to show. A question passes as it is. */
export function placingProblems(place: (problem: Problem) => Problem): (error: unknown) => never {
  return (error) => {
    if (!(error instanceof Refusal) || error instanceof Unanswered) throw error;
    throw new Refusal(error.problems.map(place));
  };
}

/** Confirms every warning. A question that is not just a warning stays open. */
export const goAhead: Answer = ({ choices }) => choices.find((each) => each.goesAhead)?.value;
