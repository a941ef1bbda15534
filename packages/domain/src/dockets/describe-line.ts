import type { RecordInput } from '../model/record';
import type { Setup } from '../model/setup';
import { priceFigures } from '../pricing/price';
import { describeStock, type RecordWords } from '../records/describe';
import type { Format } from '../values/format';

/** A line as its docket has it: "250 Lambs, YM", "4,550.0 kg carcass at $8.20", and its total. */
export function describeLine(line: RecordInput, setup: Setup, format: Format): RecordWords {
  const { currency, weightUnit } = setup.farm;
  const { pricePerHeadE4: each, pricePerWeightE4: byWeight } = line;
  const { totalCents, totalWeight, carcassWeight, yieldE4 } = priceFigures(line);
  const onCarcass = line.weightBasis === 'carcass';
  const weight = format.weight((onCarcass ? carcassWeight : totalWeight) ?? 0, weightUnit);
  const parts = [
    each !== undefined && `${format.rate(each, currency)} each`,
    byWeight !== undefined &&
      `${weight}${onCarcass ? ' carcass' : ''} at ${format.rate(byWeight, currency)}`,
    yieldE4 && `${format.percent(yieldE4)} yield`,
    line.taxRateE4 && line.untaxed && 'Untaxed',
  ];
  return {
    title: [describeStock(line, setup, format), line.grade].filter(Boolean).join(', '),
    detail: parts.filter(Boolean).join(' · '),
    amount: totalCents === undefined ? undefined : format.money(totalCents, currency),
  };
}
