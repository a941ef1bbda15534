import { groupMeant, type Which } from '../ledger/cohort';
import type { Place } from '../ledger/placement';
import type { Group } from '../ledger/groups';
import type { RecordInput } from '../model/record';
import type { Day } from '../values/day';
import { multiplyDivide, ONE_MILLI, sumOf, sumOfQuantities } from '../values/decimal';
import { Refusal, refuse } from '../values/refusal';

/** One of the lots that a draft makes. */
export type Way = Pick<
  RecordInput,
  'quantityMilli' | 'toLocationId' | 'toMob' | 'averageWeightMilli' | 'mob' | 'groupId' | 'evenMix'
>;

/** The stock at a place, or one mob of it, split several ways. */
export interface Draft extends Place {
  date: Day;
  mob?: string;
  ways: readonly Way[];
}

type Lot = Way & { line: number };

export function groupsDrafted(here: readonly Group[], mob: string | undefined): Group[] {
  return here.filter(({ which }) => !mob || groupMeant(which) === groupMeant({ mob }));
}

/** Shares out among the groups the lots that name none, after those that do have had theirs. */
function shareOut(lots: readonly Lot[], groups: readonly Group[]): Lot[] {
  const heads = (of: Which): number =>
    sumOf(lots, (lot) => (groupMeant(lot) === groupMeant(of) ? lot.quantityMilli / ONE_MILLI : 0));
  const spare = groups.map(({ which, quantityMilli }) => ({
    which,
    head: Math.max(0, quantityMilli / ONE_MILLI - heads(which)),
  }));
  return lots.flatMap((lot) => {
    if (groupMeant(lot) !== undefined) return lot;
    let [wanted, among] = [lot.quantityMilli / ONE_MILLI, sumOf(spare, ({ head }) => head)];
    return spare.flatMap((group) => {
      const even = lot.evenMix && group.head > 0;
      const head = even ? multiplyDivide(wanted, group.head, among) : Math.min(wanted, group.head);
      among -= group.head;
      wanted -= head;
      group.head -= head;
      return head > 0 ? { ...lot, ...group.which, quantityMilli: head * ONE_MILLI } : [];
    });
  });
}

/**
 * The transfers, ordered so that none draws on animals that another has drafted. Lots that stay are
 * still there to be drawn on, so beside them every other lot must say which group it is from.
 */
function inTurn(lots: readonly Lot[], groups: readonly Group[], locationId?: string): Lot[] {
  const stays = (lot: Lot): boolean => lot.toLocationId === locationId;
  const loose = (lot: Lot): boolean => groupMeant(lot) === undefined;
  const [first, second] = lots.filter(stays);
  const shared = first && (second ?? !loose(first)) ? shareOut(lots, groups) : [...lots];
  const turn = (lot: Lot): number => 2 * Number(stays(lot)) + Number(loose(lot) || keepsName(lot));
  const keepsName = (lot: Lot): boolean =>
    stays(lot) && groupMeant(lot) === groupMeant({ mob: lot.toMob });
  return shared.sort((a, b) => turn(a) - turn(b));
}

/** A draft as ordinary records, each with the index of its way. `here` is what the place holds. */
export function draftRecords(
  { ways, mob, ...place }: Draft,
  here: readonly Group[],
): { line: number; record: RecordInput }[] {
  const groups = groupsDrafted(here, mob);
  const total = (parts: readonly { quantityMilli: number }[]): number =>
    sumOfQuantities(parts) / ONE_MILLI;
  if (total(ways) > total(groups)) {
    refuse('', `Only ${total(groups)} on hand, and the ways come to ${total(ways)}.`);
  }

  const lots = ways.map((way, line) => ({ ...way, line, ...(mob && { mob }) }));
  const staying = lots.filter(({ toLocationId }) => toLocationId === place.locationId);
  const untouched = staying.filter(({ toMob }) => !toMob);
  const moves = inTurn(
    lots.filter((lot) => !untouched.includes(lot)),
    groups,
    place.locationId,
  );
  const weighed = untouched.filter(({ averageWeightMilli }) => averageWeightMilli !== undefined);
  if (weighed[0] && (staying.length > 1 || total(ways) < total(groups))) {
    const message = 'Name these, to tell them from the others that stay.';
    throw new Refusal([{ field: 'toMob', message, line: weighed[0].line }]);
  }
  if (moves.length + weighed.length === 0) refuse('', 'Choose where some go, or give them a name.');
  return [
    ...moves.map(({ line, ...way }) => ({
      line,
      record: { ...place, ...way, kind: 'transfer' as const },
    })),
    ...weighed.map(({ line, quantityMilli, averageWeightMilli }) => ({
      line,
      record: { ...place, kind: 'weighing' as const, mob, quantityMilli, averageWeightMilli },
    })),
  ];
}
