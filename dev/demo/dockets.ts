import type { ContactName, StockName } from './demo-setup';
import { averaging, type Diary, type Extras } from './diary';

export const SALEYARDS = { contact: 'Hill Stock Sales', series: 'WB' } satisfies {
  contact: ContactName;
  series: string;
};

/** Each one's share of the head, and how its weight and price stand to the middle. */
type Cut = [grade: string, share: number, weight: number, price: number];

const PENS: Cut[] = [
  ['Tops', 0.55, 1.06, 1.06],
  ['Seconds', 0.45, 0.93, 0.93],
];
const GRADES: Partial<Record<StockName, Cut[]>> = {
  Lambs: [
    ['YM', 0.62, 0.97, 1],
    ['YX', 0.3, 1.12, 0.99],
    ['YL', 0.08, 0.78, 0.9],
  ],
  Steers: [
    ['P2', 0.8, 1.02, 1],
    ['L2', 0.2, 0.92, 0.96],
  ],
};

function linesOf(
  head: number,
  cuts: Cut[],
  figures: (head: number, weight: number, price: number) => Extras,
): Extras[] {
  let left = head;
  return cuts.map(([grade, share, weight, price], at) => {
    const own = at === cuts.length - 1 ? left : Math.round(head * share);
    left -= own;
    return { grade: grade || undefined, quantityMilli: own * 1000, ...figures(own, weight, price) };
  });
}

const toStep = (priceE4: number, stepE4: number): number => Math.round(priceE4 / stepE4) * stepE4;

export function sellAtYards(
  diary: Diary,
  head: number,
  stock: StockName,
  extras: Extras,
): Promise<void> {
  const { pricePerHeadE4 = 0, averageWeightMilli } = extras;
  return diary.trade('sale', head, stock, {
    ...SALEYARDS,
    ...extras,
    lines: linesOf(head, PENS, (_, weight, price) => ({
      pricePerHeadE4: toStep(pricePerHeadE4 * price, 5000),
      ...(averageWeightMilli && averaging((averageWeightMilli / 1000) * weight)),
    })),
    docketFees: [
      { label: 'Commission', basis: 'percent', valueE4: 55_000 },
      { label: 'Yard fees', basis: 'perHead', valueE4: 11_000 },
      { label: 'Freight', basis: 'amount', valueE4: diary.priceE4(560, 10) },
    ],
  });
}

/** The stock are weighed as they leave, and the works pay on the carcass weight of the kill sheet. */
export function sellToWorks(
  diary: Diary,
  head: number,
  stock: StockName,
  { carcassKg, perKg, levy }: { carcassKg: number; perKg: number; levy: number },
): Promise<void> {
  const [scheduleE4, kg] = [diary.priceE4(perKg, 0.05), diary.about(carcassKg)];
  const usualYield = carcassKg > 100 ? 0.54 : 0.44;
  return diary.trade('sale', head, stock, {
    contact: 'Valley Meats',
    series: 'KS',
    priceMode: 'perKg',
    weightBasis: 'carcass',
    lines: linesOf(head, GRADES[stock] ?? [['', 1, 1, 1]], (own, weight, price) => ({
      ...averaging((carcassKg * weight) / usualYield),
      carcassWeightMilli: Math.round(own * kg * weight * 10) * 100,
      pricePerWeightE4: toStep(scheduleE4 * price, 500),
    })),
    docketFees: [
      { label: 'Levy', basis: 'perHead', valueE4: Math.round(levy * 10_000) },
      { label: 'Farm assurance', basis: 'perHead', valueE4: -5000 },
    ],
  });
}
