import type { Reshaping } from './reshaping';

/** The carcass weight of a sale or a home kill gets fields of its own, beside the live weight's. */
export const carcassWeights: Reshaping = {
  table: 'transactions',
  having: 'weightBasis',
  toTable: 'transactions',
  reshape({ weightBasis, ...record }) {
    if (weightBasis !== 'carcass') return record;
    const { totalWeightMilli: total, averageWeightMilli: average, ...rest } = record;
    const killed = { ...rest, carcassWeightMilli: total, averageCarcassWeightMilli: average };
    // The basis is left to say which weight a trade's price is on.
    const traded = record.kind === 'sale' || record.kind === 'purchase';
    return traded && (total ?? average) ? { ...killed, weightBasis } : killed;
  },
};
