import type { Balance } from '../ledger/balance';
import type { Setup } from '../model/setup';
import { isLivestock, isOwnStock } from '../model/stock-type';
import type { RecordKind } from './kinds';

/** Every farm has these. The stores index the other kinds, to tell which of them a farm uses. */
export const EVERYDAY_KINDS: readonly RecordKind[] = [
  'birth',
  'death',
  'transfer',
  'weighing',
  'purchase',
  'sale',
];

/** What is known of a farm without reading its history. */
export interface FarmNow {
  setup: Setup;
  balances: readonly Balance[];
  /** The kinds that it has records of, beyond the everyday ones. */
  rarerKinds: readonly RecordKind[];
  hasAnimals?: boolean;
}

function grazesForOthers({ setup }: FarmNow): boolean {
  return setup.stockTypes.some((stockType) => !stockType.archived && !isOwnStock(stockType));
}

/** What only some farms use, each with how to tell that this one does. */
const FEATURES = {
  mobs: ({ balances }) => balances.some(({ mobs }) => mobs),
  paddocks: ({ setup }) => setup.locations.length > 0,
  supplies: ({ setup }) => !setup.stockTypes.every(isLivestock),
  treatments: ({ rarerKinds }) => rarerKinds.includes('treatment'),
  breeding: ({ rarerKinds }) =>
    rarerKinds.some((kind) => kind === 'mating' || kind === 'scanning' || kind === 'weaning'),
  values: ({ rarerKinds }) => rarerKinds.includes('valuation'),
  tags: ({ hasAnimals = false }) => hasAnimals,
  movements: ({ setup }) => setup.farm.propertyNumber !== undefined,
  othersStock: grazesForOthers,
  grazing: (farm) =>
    grazesForOthers(farm) ||
    farm.setup.locations.some(({ areaSquareMetres, offFarm }) => areaSquareMetres ?? offFarm),
} satisfies Record<string, (farm: FarmNow) => boolean>;

export type Feature = keyof typeof FEATURES;

export function farmUses(farm: FarmNow, feature: Feature): boolean {
  return FEATURES[feature](farm);
}
