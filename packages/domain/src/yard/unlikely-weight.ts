import type { RunReading } from '../animals/yard-run';
import { usualRange } from '../corrections/usual-range';
import type { Farm } from '../model/farm';
import type { StockType } from '../model/stock-type';
import { MILLI, toNumber } from '../values/decimal';

/** A full or an empty gut changes a weight by this much overnight. */
const GUT_FILL = 0.1;

/** It is more likely a slip than a fact, and worth a look while the animal is still on the scales. */
export function isUnlikelyWeight(
  { now, weightMilli, gainMilli = 0 }: RunReading,
  stockType: StockType | undefined,
  farm: Farm,
): boolean {
  if (weightMilli === undefined) return false;
  const {
    weight: [least, most],
    changePerDay,
  } = usualRange(stockType, farm);
  const weight = toNumber(weightMilli, MILLI);
  const ratio = weightMilli / (now.weightMilli ?? weightMilli);
  const tooQuick =
    Math.abs(ratio - 1) > GUT_FILL && Math.abs(toNumber(gainMilli, MILLI)) > changePerDay;
  return weight < least || weight > most || tooQuick || ratio < 1 / 2;
}
