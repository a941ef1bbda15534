import { groupMeant } from '@stockbook/domain/ledger/cohort';
import { describeGroup, type Group } from '@stockbook/domain/ledger/groups';
import type { RecordInput } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import type { Format } from '@stockbook/domain/values/format';
import type { Option } from '@/ui/option';

export type WhichOnes = Pick<RecordInput, 'mob' | 'groupId' | 'evenMix'>;

export interface WhichOption extends Option {
  which: WhichOnes;
  quantityMilli?: number;
}

export function whichKey(which: WhichOnes): string {
  return groupMeant(which) ?? (which.evenMix ? 'mix' : 'any');
}

export function whichOption(label: string, which: WhichOnes, detail?: string): WhichOption {
  return { value: whichKey(which), label, detail, which };
}

export const ALL_OF_THEM = whichOption('All of them', {});
export const THE_OLDEST = whichOption('The oldest', {});
export const EVEN_MIX = whichOption('An even mix', { evenMix: true }, 'The same share of each');

/** Mobs first, then the unnamed groups from the oldest. */
export function groupOptions(
  groups: readonly Group[],
  { farm }: Setup,
  format: Format,
): WhichOption[] {
  return [...groups]
    .sort((a, b) => Number(!a.which.mob) - Number(!b.which.mob))
    .map((group) => {
      const { which, quantityMilli, withheld } = group;
      const { label, detail } = describeGroup(group, farm.weightUnit, format);
      const details = [detail, withheld && `up to ${format.count(withheld.head)} withheld`];
      return {
        ...whichOption(label, which, details.filter(Boolean).join(', ')),
        quantityMilli,
        figure: `${format.quantity(quantityMilli)} head`,
      };
    });
}
