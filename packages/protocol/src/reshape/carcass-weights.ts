import type { Reshaping } from './reshaping';

/** The carcass weight of a sale or a home kill gets fields of its own, beside the live weight's. */
export const carcassWeights: Reshaping = {
  table: 'transactions',
  having: 'weightBasis',
  toTable: 'transactions',
  reshape({ weightBasis, ...record }) {
    if (weightBasis !== 'carcass') return record;
    const { totalWeightMilli: total, averageWeightMilli: average, ...rest } = record;
    return { ...rest, carcassWeightMilli: total, averageCarcassWeightMilli: average };
  },
};
