import { type Asking, type Question, Unanswered } from '@stockbook/domain/corrections/question';
import { askInSheet } from './question-sheet';

/** An answer holds only for the words that were read. If the farm changes meanwhile, so do they. */
function wordsOf({ title, notes, choices }: Question): string {
  return JSON.stringify([title, notes.map(({ text }) => text), choices]);
}

/**
 * Runs a command that writes records, and runs it again with each answer that it needs.
 * Undefined when the user goes back, and then nothing was written.
 */
export async function withQuestions<Result>(
  command: (asking: Asking) => Promise<Result>,
): Promise<{ result: Result } | undefined> {
  const answers = new Map<string, string>();
  for (;;) {
    try {
      return { result: await command({ answer: (question) => answers.get(wordsOf(question)) }) };
    } catch (error) {
      if (!(error instanceof Unanswered)) throw error;
      const value = await askInSheet(error.question);
      if (value === undefined) return undefined;
      answers.set(wordsOf(error.question), value);
    }
  }
}
