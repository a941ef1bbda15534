import type { ContactName, StockName } from './demo-setup';
import type { Diary, Extras } from './diary';

export const SALEYARDS = { contact: 'Hill Stock Sales', series: 'WB' } satisfies {
  contact: ContactName;
  series: string;
};

export function sellAtYards(
  diary: Diary,
  head: number,
  stock: StockName,
  price: Extras,
): Promise<void> {
  return diary.trade('sale', head, stock, {
    ...SALEYARDS,
    ...price,
    fees: [
      { label: 'Commission', basis: 'percent', valueE4: 55_000 },
      { label: 'Yard fees', basis: 'perHead', valueE4: 11_000 },
      { label: 'Freight', basis: 'amount', valueE4: diary.priceE4(560, 10) },
    ],
  });
}

/** The works pay on the carcass weight of the kill sheet. */
export function sellToWorks(
  diary: Diary,
  head: number,
  stock: StockName,
  { carcassKg, perKg, levy }: { carcassKg: number; perKg: number; levy: number },
): Promise<void> {
  return diary.trade('sale', head, stock, {
    contact: 'Valley Meats',
    series: 'KS',
    priceMode: 'weightPerKg',
    pricePerWeightE4: diary.priceE4(perKg, 0.05),
    carcassWeightMilli: Math.round(head * diary.about(carcassKg) * 10) * 100,
    weightBasis: 'carcass',
    fees: [{ label: 'Levy', basis: 'perHead', valueE4: Math.round(levy * 10_000) }],
  });
}
