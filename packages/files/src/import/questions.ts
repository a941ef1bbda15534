import type { Answers } from '@stockbook/domain/import/file-question';
import type { Field } from './fields';

export const LEAVE_OUT = 'leaveOut';

export const answerKey = {
  sheet: 'sheet',
  layout: 'layout',
  dateOrder: 'dateOrder',
  decimalMark: 'decimalMark',
  column: (header: string): string => `column:${header}`,
  kindWord: (words: string): string => `word:${words}`,
  wholeFile: (field: Field): string => `all:${field}`,
};

/**
 * What the answers for one file are worth for the next with its headers. A column or a word keeps
 * its meaning. Its stock, its paddock and its names may be others, so those are only offered.
 */
export function carriedOver(earlier: Answers): { answers: Answers; offers: Answers } {
  const only = (keys: RegExp): Answers =>
    Object.fromEntries(Object.entries(earlier).filter(([key]) => keys.test(key)));
  return { answers: only(/^(column|word):/), offers: only(/^(all:(?!date)|name:|unit:)/) };
}
