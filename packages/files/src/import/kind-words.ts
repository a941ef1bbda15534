import type { Answers } from '@stockbook/domain/import/file-question';
import { RECORD_KINDS, type RecordKind } from '@stockbook/domain/model/record';
import { KINDS } from '@stockbook/domain/records/kinds';
import { MapOf } from '@stockbook/domain/values/map-of';
import { wordsOf } from '../sheet/sheet';
import { answerKey, LEAVE_OUT } from './questions';

export const KIND_CHOICES = RECORD_KINDS.map((value) => ({ value, label: KINDS[value].label }));

/** Words that only a sheet uses, beside those that a search knows too. */
const IN_SHEETS: Partial<Record<RecordKind, string>> = {
  opening:
    'brought forward|b per f|b per fwd|carried over|start|beginning|beginning inventory|opening number',
  birth: 'birthed',
  death: 'deads|mortality|mortalities',
  used: 'killed for rations|house kill|dog tucker',
  treatment: 'drench|drenching|vaccinate|vaccination|vaccine|dip|wormed',
};

const KIND_BY_WORDS = new Map(
  RECORD_KINDS.flatMap((kind) =>
    [kind, KINDS[kind].words, IN_SHEETS[kind] ?? kind]
      .join('|')
      .split('|')
      .map((words) => [words, kind] as const),
  ),
);

/** `words` is as `wordsOf` gives it. */
export function kindOf(words: string): RecordKind | undefined {
  return KIND_BY_WORDS.get(words);
}

const WHOLE_WORDS = [...KIND_BY_WORDS].map(([words, kind]) => [` ${words} `, kind] as const);

/** The kinds that a remark such as "Bought at the sale" speaks of. */
export function kindsIn(text: string): RecordKind[] {
  const remark = ` ${wordsOf(text)} `;
  const named = WHOLE_WORDS.filter(([words]) => remark.includes(words));
  return [...new Set(named.map(([, kind]) => kind))];
}

export type KindMeaning = RecordKind | typeof LEAVE_OUT | 'unknown';

/** What each entry of a Kind column means, by the user's answers and our own words. */
export function kindMeanings(answers: Answers): MapOf<string, KindMeaning> {
  return new MapOf((entry): KindMeaning => {
    const words = answers[answerKey.kindWord(wordsOf(entry))] ?? wordsOf(entry);
    return words === LEAVE_OUT ? LEAVE_OUT : (kindOf(words) ?? 'unknown');
  });
}
