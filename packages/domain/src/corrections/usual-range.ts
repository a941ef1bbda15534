import type { Farm } from '../model/farm';
import { isLivestock, type StockType } from '../model/stock-type';
import { type KnownSpecies, knownSpecies } from '../species/species';

export type Range = readonly [least: number, most: number];

/** Outside these, a figure is more likely a slip than a fact. Weights are in kg. */
interface Usual {
  weight: Range;
  perWeight: Range;
  perHead: Range;
  /** The most that an animal gains or loses in a day. */
  changePerDay: number;
}

const ANY_LIVESTOCK: Usual = {
  weight: [0.5, 1600],
  perWeight: [0.2, 40],
  perHead: [0.5, 50_000],
  changePerDay: 3,
};

const CATTLE: Usual = {
  weight: [15, 1600],
  perWeight: [0.5, 25],
  perHead: [10, 50_000],
  changePerDay: 3,
};
const SMALL_STOCK: Usual = {
  weight: [1, 180],
  perWeight: [0.2, 25],
  perHead: [1, 6000],
  changePerDay: 0.7,
};

/** From the newborn to a stud sire. */
const BY_SPECIES: Record<KnownSpecies, Usual> = {
  sheep: SMALL_STOCK,
  goats: SMALL_STOCK,
  beef: CATTLE,
  dairy: CATTLE,
  deer: { weight: [2, 550], perWeight: [1, 30], perHead: [20, 30_000], changePerDay: 1.2 },
  pigs: { weight: [0.5, 450], perWeight: [0.3, 20], perHead: [5, 5000], changePerDay: 1.5 },
};

/** The prices above suit only currencies of about a dollar's worth. */
const NEAR_A_DOLLAR = ['AUD', 'CAD', 'CHF', 'EUR', 'GBP', 'NZD', 'USD'];
const LB_PER_KG = 2.20462;
const ANY: Range = [0, Infinity];

/** In the farm's own weight unit and currency. */
export function usualRange(stockType: StockType | undefined, farm: Farm): Usual {
  if (!isLivestock(stockType))
    return { weight: ANY, perWeight: ANY, perHead: ANY, changePerDay: Infinity };
  const species = knownSpecies(stockType?.species);
  const { weight, perWeight, perHead, changePerDay } = species
    ? BY_SPECIES[species]
    : ANY_LIVESTOCK;
  const perKg = farm.weightUnit === 'lb' ? LB_PER_KG : 1;
  const priced = NEAR_A_DOLLAR.includes(farm.currency);
  return {
    weight: [weight[0] * perKg, weight[1] * perKg],
    perWeight: priced ? [perWeight[0] / perKg, perWeight[1] / perKg] : ANY,
    perHead: priced ? perHead : ANY,
    changePerDay: changePerDay * perKg,
  };
}
