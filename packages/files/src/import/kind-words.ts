import { RECORD_KINDS, type RecordKind } from '@stockbook/domain/model/record';
import { KINDS } from '@stockbook/domain/records/kinds';

export const KIND_CHOICES = RECORD_KINDS.map((value) => ({ value, label: KINDS[value].label }));

const KIND_BY_WORDS = new Map(
  RECORD_KINDS.flatMap((kind) =>
    [kind, ...KINDS[kind].words.split('|')].map((words) => [words, kind] as const),
  ),
);

/** `words` is as `wordsOf` gives it. */
export function kindOf(words: string): RecordKind | undefined {
  return KIND_BY_WORDS.get(words);
}
