import { checkChanges } from '@stockbook/domain/corrections/check-changes';
import { totalOf } from '@stockbook/domain/corrections/compare';
import { type Answer, goAhead, type Question } from '@stockbook/domain/corrections/question';
import { stockTypeIdsOf } from '@stockbook/domain/corrections/reach';
import type { Candidate } from '@stockbook/domain/import/already-held';
import type { PlannedAnimal } from '@stockbook/domain/import/animal-book';
import type { RowNote } from '@stockbook/domain/import/imported-row';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import type { StockType } from '@stockbook/domain/model/stock-type';
import { Refusal } from '@stockbook/domain/values/refusal';
import type { OnProgress } from '@stockbook/domain/values/steps';
import { unsaved } from '../animals/new-animals';
import type { FarmChange } from '../farm-change';
import { readBalances } from '../ledger/holdings';
import { openBook } from '../records/book';
import type { CheckedSave } from '../records/write-records';

/** A file's new records, each in its place in its day, with the names that they need. */
export interface Additions {
  added: readonly Candidate[];
  records: readonly StockRecord[];
  setup: Setup;
  /** Those that are new, or that the file says more about. */
  animals: readonly PlannedAnimal[];
}

export interface ImportForecast {
  /** What there is, and will be, of each stock type that the new records touch. */
  onHand: { stockType: StockType; beforeMilli: number; quantityMilli: number }[];
  problems: RowNote[];
  /** What importing will ask. */
  questions: Question[];
  /** The check's result, where that depends on no answer. */
  checked?: CheckedSave;
}

export async function checkImport(
  change: FarmChange,
  { added, setup, animals }: Additions,
  answer: Answer | undefined,
  onProgress: OnProgress,
): Promise<CheckedSave> {
  const changes = added.map(({ record }) => ({ after: record, placed: true }));
  const stored = openBook(change, setup);
  const book: typeof stored = {
    ...stored,
    async animals(ids) {
      const others = new Set(ids);
      const planned = animals.filter(({ id }) => others.delete(id)).map(unsaved);
      return planned.concat(await stored.animals([...others]));
    },
  };
  const checked = await checkChanges(book, changes, { answer, rows: added, onProgress });
  return { ...checked, docketsAreBound: checked.changes === changes };
}

/** Runs the check with each warning confirmed, and any other question given its likely answer. */
export async function forecastImport(
  change: FarmChange,
  additions: Additions,
  onProgress: OnProgress,
): Promise<ImportForecast> {
  const { added, records, setup } = additions;
  const questions: Question[] = [];
  const answer: Answer = (question) => {
    questions.push(question);
    return goAhead(question) ?? question.choices.find(({ blocked }) => !blocked)?.value;
  };
  try {
    const checked = await checkImport(change, additions, answer, onProgress);
    const held = await readBalances(change);
    const touched = stockTypeIdsOf(records);
    const onHand = setup.stockTypes
      .filter(({ id }) => touched.has(id))
      .map((stockType) => {
        const beforeMilli = totalOf(held, stockType.id);
        return {
          stockType,
          beforeMilli,
          quantityMilli: beforeMilli + checked.gainOf(stockType.id),
        };
      });
    return { onHand, problems: [], questions, checked: questions.length > 0 ? undefined : checked };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const problems = error.problems.map(({ line = 0, message }) => ({
      row: added[line]?.row ?? 1,
      message,
    }));
    return { onHand: [], problems, questions: [] };
  }
}
