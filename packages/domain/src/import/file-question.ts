/** The user's answers, by question key. */
export type Answers = Record<string, string | undefined>;

export interface AnswerOption {
  value: string;
  label: string;
  detail?: string;
}

/** A question about what a file means. */
export interface FileQuestion {
  key: string;
  text: string;
  /** A list to choose from, or the sort of value that is wanted. */
  answer: readonly AnswerOption[] | 'date' | 'stockType' | 'location' | 'unit' | 'text';
  /** What holds until the user says otherwise. Without it, the import waits for an answer. */
  assumed?: string;
  /** A likely answer, which takes one tap. */
  offered?: string;
}

export function answerTo({ key, assumed }: FileQuestion, answers: Answers): string | undefined {
  return answers[key] ?? assumed;
}

export function openQuestions(
  questions: readonly FileQuestion[],
  answers: Answers,
): FileQuestion[] {
  return questions.filter((question) => answerTo(question, answers) === undefined);
}
