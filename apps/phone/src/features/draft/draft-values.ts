import type { Place } from '@stockbook/domain/ledger/placement';
import { type Group, groupsDiffer, startingGroup } from '@stockbook/domain/ledger/groups';
import type { Draft, Way } from '@stockbook/domain/records/draft';
import type { Day } from '@stockbook/domain/values/day';
import { MILLI, ONE_MILLI, sumOf, sumOfQuantities } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import type { Problem } from '@stockbook/domain/values/refusal';
import { readTyped } from '@stockbook/domain/values/typed-number';
import type { WhichOnes } from '../mobs/which-options';
import { locationIdOf } from '../records/form/read-values';

export type Source = Place & Pick<Draft, 'mob'>;

export interface WayValues {
  toLocationId: string;
  /** One way may leave it blank, and takes the rest. */
  head: string;
  weight: string;
  toMob: string;
  /** Absent until the user chooses. */
  which?: WhichOnes;
}

export interface DraftValues {
  date: Day;
  source: Source | null;
  ways: WayValues[];
}

export interface DraftReading {
  ways: Way[];
  totalMilli: number;
  /** Not in any way. Below zero when the ways come to too many. */
  spareMilli: number;
  problems: Problem[];
}

/** `groups` are those of the stock being drafted. */
export function readDraft(
  { ways }: DraftValues,
  groups: readonly Group[],
  format: Format,
): DraftReading {
  const problems: Problem[] = [];
  const totalMilli = sumOfQuantities(groups);
  const typedMilli = ({ head }: WayValues): number => (readTyped(head, 0, format) ?? 0) * ONE_MILLI;
  const restMilli = Math.max(0, totalMilli - sumOf(ways, typedMilli));
  const rest = ways.map(({ head }) => head.trim()).lastIndexOf('');

  const read = ways.map((way, line): Way => {
    const quantityMilli = line === rest ? restMilli : typedMilli(way);
    const averageWeightMilli = readTyped(way.weight, MILLI, format);
    if (!quantityMilli) problems.push({ line, field: 'quantityMilli', message: 'Enter how many.' });
    if (way.weight.trim() && averageWeightMilli === undefined) {
      problems.push({ line, field: 'averageWeightMilli', message: 'Enter a number.' });
    }
    const sameSize = groupsDiffer(groups) ? startingGroup(groups, quantityMilli) : undefined;
    return {
      ...(way.which ?? sameSize?.which ?? { evenMix: true }),
      quantityMilli,
      averageWeightMilli,
      toLocationId: locationIdOf(way.toLocationId),
      toMob: way.toMob.trim() || undefined,
    };
  });
  const spareMilli = totalMilli - sumOfQuantities(read);
  return { ways: read, totalMilli, spareMilli, problems };
}

const WAY_FIELDS: Partial<Record<string, keyof WayValues>> = {
  quantityMilli: 'head',
  averageWeightMilli: 'weight',
  toMob: 'toMob',
};

/** The form's field that shows a problem with one of the draft's records. */
export function draftFieldFor(field: string, { line = 0 }: Problem): string | undefined {
  const name = WAY_FIELDS[field];
  return name && `ways.${line}.${name}`;
}
