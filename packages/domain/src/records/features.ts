import type { Balance } from '../ledger/balance';
import type { Setup } from '../model/setup';
import { isLivestock } from '../model/stock-type';

/** What is known of a farm without reading its history. */
export interface FarmNow {
  setup: Setup;
  balances: readonly Balance[];
}

/** What only some farms use, each with how to tell that this one does. */
const FEATURES = {
  mobs: ({ balances }) => balances.some(({ mobs }) => mobs),
  supplies: ({ setup }) => !setup.stockTypes.every(isLivestock),
} satisfies Record<string, (farm: FarmNow) => boolean>;

export type Feature = keyof typeof FEATURES;

export function farmUses(farm: FarmNow, feature: Feature): boolean {
  return FEATURES[feature](farm);
}
