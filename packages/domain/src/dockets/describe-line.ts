import type { RecordInput, StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { priceFigures, tradeAmounts } from '../pricing/price';
import { describeStock, recordTitle, type RecordWords } from '../records/describe';
import { sumOf, sumOfQuantities } from '../values/decimal';
import type { Format } from '../values/format';
import { docketDate, type Lines } from './docket';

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

/** A whole docket as one row of a list: "Sold 450 Lambs", with its net once every line has a price. */
export function describeDocket(lines: Lines, setup: Setup, format: Format): RecordWords {
  const [first] = lines;
  const alike = lines.filter(({ stockTypeId }) => stockTypeId === first.stockTypeId);
  const title = recordTitle({ ...first, quantityMilli: sumOfQuantities(alike) }, setup, format);
  const parts = [
    format.day(docketDate(lines)),
    setup.contact(first.contactId)?.name,
    first.reference,
    lines.length > 1 && `${lines.length}\u00a0lines`,
  ];
  const netCents = sumOf(lines, (line) => tradeAmounts(line).netCents);
  return {
    title: alike.length < lines.length ? `${title} and more` : title,
    detail: parts.filter(Boolean).join(' · '),
    amount: lines.every((line) => line.priceMode)
      ? format.money(netCents, setup.farm.currency)
      : undefined,
  };
}

/** What tells two versions of a docket apart. */
export function docketFacts(
  rows: readonly StockRecord[],
  setup: Setup,
  format: Format,
): Record<string, string> {
  const lines = rows.filter(({ deletedAt }) => !deletedAt);
  const words = lines.map((line) => describeLine(line, setup, format));
  return {
    Lines: words.map(({ title, amount }) => (amount ? `${title} for ${amount}` : title)).join('; '),
    'Whole docket': format.money(
      sumOf(lines, (line) => tradeAmounts(line).payableCents),
      setup.farm.currency,
    ),
  };
}
