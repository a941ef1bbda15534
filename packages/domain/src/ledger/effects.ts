import type { StockRecord } from '../model/record';
import { sumOf } from '../values/decimal';
import { groupMeant, mobKey, newCohort } from './cohort';
import { type ByTag, draw } from './draw';
import { carriedBy, type Holding, receive } from './holding';
import type { LedgerObserver } from './observer';
import { noteStay } from './stays';
import { combineWeights, liveWeightOf, type Weight } from './weight';
import { NONE_WITHHELD, sharedByAll } from './withheld';

export function meantAt(holding: Holding, record: StockRecord): number {
  const group = groupMeant(record);
  return group === undefined ? holding.quantityMilli : holding.cohorts.sizeOf(group);
}

export function remove(
  record: StockRecord,
  holding: Holding,
  quantityMilli: number,
  observer?: LedgerObserver,
  byTag?: ByTag,
): void {
  const { cohorts, withheld } = draw(holding, record, quantityMilli, undefined, byTag);
  observer?.drawn?.(record, holding, cohorts, withheld ?? NONE_WITHHELD);
  byTag?.drawn?.(cohorts);
}

export function count(
  record: StockRecord,
  holding: Holding,
  observer?: LedgerObserver,
  byTag?: ByTag,
): void {
  const foundMilli = record.quantityMilli - meantAt(holding, record);
  observer?.counted?.(record, foundMilli);
  if (foundMilli < 0) remove(record, holding, -foundMilli, observer, byTag);
  if (foundMilli <= 0) return;
  const { cohorts, withholding } = holding;
  const like = cohorts.oldest(groupMeant(record)) ?? newCohort(record, 0);
  const found = {
    ...like,
    quantityMilli: foundMilli,
    arrivedMilli: like.arrivedMilli + foundMilli,
  };
  const withheld =
    withholding && sharedByAll(withholding.of(like.group), cohorts.sizeOf(like.group), foundMilli);
  receive(
    holding,
    { cohorts: [found], guessedMilli: 0 },
    foundMilli,
    withheld && carriedBy(like.group, withheld),
  );
}

export function weigh(
  record: StockRecord,
  holding: Holding,
  own: Weight,
  observer?: LedgerObserver,
): void {
  const group = groupMeant(record);
  const sameDay = holding.openWeighings.filter(({ weight }) => weight.dayNumber === own.dayNumber);
  const joined = sameDay.find((open) => open.group === group)?.weight;
  const weight = joined ? combineWeights(joined, own) : own;
  observer?.weighed?.(record, holding, weight, joined);
  if (holding.cohorts.sizeOf(group) === 0) return;
  holding.cohorts.weigh(weight, group);
  const ofOthers = sameDay.filter((open) => open.group && group && open.group !== group);
  holding.openWeighings = [...ofOthers, { group, weight }];
}

export function move(
  record: StockRecord,
  from: Holding,
  to: Holding,
  observer?: LedgerObserver,
  byTag?: ByTag,
): void {
  const { quantityMilli, toMob, date } = record;
  const moved = draw(from, record, quantityMilli, to, byTag);
  const { cohorts, withheld = NONE_WITHHELD } = moved;
  observer?.drawn?.(record, from, cohorts, withheld);
  if (from.quantityMilli < 0) {
    cohorts.push(newCohort(record, quantityMilli - sumOf(cohorts, (part) => part.quantityMilli)));
  }
  const weight = liveWeightOf(record);
  if (byTag) byTag.drawn?.(cohorts);
  else if (weight) for (const part of cohorts) part.weight = weight;
  if (toMob === undefined) receive(to, moved, quantityMilli, moved.carried);
  else {
    const named = { mob: toMob, group: mobKey(toMob) };
    for (const part of cohorts) Object.assign(part, named);
    receive(to, { cohorts, guessedMilli: 0 }, quantityMilli, carriedBy(named.group, withheld));
  }
  noteStay(to.stays, to.quantityMilli > 0, date);
}
