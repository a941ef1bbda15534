import type { StockRecord } from '../model/record';
import { likenessOf } from '../records/doubles';
import type { Format } from '../values/format';
import { groupBy } from '../values/group-by';
import type { Candidate } from './already-held';
import { type Answers, answerTo, type FileQuestion } from './file-question';
import { describeRows } from './imported-row';

export const ALIKE = 'alike';

/** Settles the rows that only the user can call new or old, and gives those to add. */
export function settleRepeats(
  { added, unmatched }: { added: Candidate[]; unmatched: readonly StockRecord[] },
  answers: Answers,
  format: Format,
): { added: Candidate[]; questions: FileQuestion[] } {
  const questions: FileQuestion[] = [];
  const skipped = new Set<Candidate>();
  const settle = (key: string, rows: Candidate[], text: string, assumed: string): void => {
    if (rows.length === 0) return;
    const answer = [
      { value: 'skip', label: 'Leave out' },
      { value: 'add', label: 'Add' },
    ];
    const which = describeRows(rows, format);
    const question = { key, text: `${which}: ${text}`, answer, assumed };
    questions.push(question);
    if (answerTo(question, answers) === 'skip') for (const row of rows) skipped.add(row);
  };

  const deleted = added.filter(({ wasDeleted }) => wasDeleted);
  settle('deleted', deleted, 'imported before, and deleted since', 'skip');
  const spare = groupBy(added.length > 0 ? unmatched : [], likenessOf);
  const alike = added.filter(
    ({ record, wasDeleted }) =>
      spare.size > 0 && !wasDeleted && spare.get(likenessOf(record))?.pop(),
  );
  settle(ALIKE, alike, 'the book has the same day, kind, stock and number already', 'add');
  return { added: skipped.size > 0 ? added.filter((row) => !skipped.has(row)) : added, questions };
}
