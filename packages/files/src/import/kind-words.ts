import { RECORD_KINDS, type RecordKind } from '@stockbook/domain/model/record';
import { KINDS } from '@stockbook/domain/records/kinds';

export const KIND_CHOICES = RECORD_KINDS.map((value) => ({ value, label: KINDS[value].label }));

const WORDS: Record<RecordKind, string> = {
  purchase: 'purchases|purchased|bought|bought in|buy',
  sale: 'sales|sold|sell',
  birth: 'births|born|lambed|calved|kidded|farrowed|natural increase',
  death: 'deaths|died|dead',
  transfer: 'transfers|transferred|moved|move|movement|shifted|shift',
  weighing: 'weighings|weighed|weigh|weight',
  opening: 'opening stock|opening balance',
  reclass: 'reclassed|reclassified|reclassify|class change',
  count: 'counted|stocktake|stock take|muster|tally',
  produced: 'made|harvested|baled',
  used: 'use|fed|fed out|consumed|home kill|homekill|rations',
};

const KIND_BY_WORDS = new Map(
  RECORD_KINDS.flatMap((kind) =>
    [kind, ...WORDS[kind].split('|')].map((words) => [words, kind] as const),
  ),
);

/** `words` is as `wordsOf` gives it. */
export function kindOf(words: string): RecordKind | undefined {
  return KIND_BY_WORDS.get(words);
}
