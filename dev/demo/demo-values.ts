import type { StockName } from './demo-setup';
import type { Diary } from './diary';

/** Dollars for each in the first year, and the step that they are rounded to. */
const VALUES: Partial<Record<StockName, [number, number]>> = {
  Ewes: [152, 1],
  Hoggets: [124, 1],
  Lambs: [92, 1],
  Rams: [380, 5],
  Cows: [1240, 10],
  Calves: [560, 10],
  Heifers: [690, 10],
  Steers: [1180, 10],
  Bulls: [3400, 50],
  Hay: [85, 5],
  Wool: [2.9, 0.05],
  Diesel: [1.9, 0.01],
  Drench: [42, 1],
};

export async function valueStock(diary: Diary): Promise<void> {
  for (const [stock, [dollars, step]] of Object.entries(VALUES)) {
    const valueE4 = diary.priceE4(dollars, step);
    await diary.record('valuation', 0, stock as StockName, { valueE4, locationId: undefined });
  }
}
