import type { Farm } from '../model/farm';
import { isLivestock, type StockType } from '../model/stock-type';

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

/** The prices above suit only currencies of about a dollar's worth. */
const NEAR_A_DOLLAR = ['AUD', 'CAD', 'CHF', 'EUR', 'GBP', 'NZD', 'USD'];
const LB_PER_KG = 2.20462;
const ANY: Range = [0, Infinity];

/** In the farm's own weight unit and currency. */
export function usualRange(stockType: StockType | undefined, farm: Farm): Usual {
  if (!isLivestock(stockType))
    return { weight: ANY, perWeight: ANY, perHead: ANY, changePerDay: Infinity };
  const { weight, perWeight, perHead, changePerDay } = ANY_LIVESTOCK;
  const perKg = farm.weightUnit === 'lb' ? LB_PER_KG : 1;
  const priced = NEAR_A_DOLLAR.includes(farm.currency);
  return {
    weight: [weight[0] * perKg, weight[1] * perKg],
    perWeight: priced ? [perWeight[0] / perKg, perWeight[1] / perKg] : ANY,
    perHead: priced ? perHead : ANY,
    changePerDay: changePerDay * perKg,
  };
}
