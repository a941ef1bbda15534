import type { Answers } from '@stockbook/domain/import/file-question';

/** What each part of the preview needs to show and take the user's answers. */
export interface Answering {
  answers: Answers;
  /** What was answered for the last file with these headers. */
  offers: Answers;
  onAnswer: (key: string, value: string) => void;
}
