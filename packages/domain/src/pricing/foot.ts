import { docketAmounts } from '../dockets/amounts';
import type { Fee, RecordInput } from '../model/record';
import type { Setup } from '../model/setup';
import { singleUnit } from '../records/describe';
import { sumOf } from '../values/decimal';
import type { Format } from '../values/format';
import { groupBy } from '../values/group-by';
import { priceFigures, typedTotalCents } from './price';
import { farmTax } from './tax';

export interface DocketFigure {
  label: string;
  /** Undefined when it is not known yet. */
  value: string | undefined;
}

/** What the typed figures come to, as the foot of a docket has it. */
export interface Foot {
  /** The gross, each fee and the tax. With neither fees nor tax, the total says it all. */
  steps: DocketFigure[];
  total: DocketFigure;
}

export function ratesOf(record: RecordInput, setup: Setup, format: Format): DocketFigure[] {
  const { currency, weightUnit } = setup.farm;
  const stockType = setup.stockType(record.stockTypeId);
  const figures = priceFigures(record);
  const onCarcass = record.weightBasis === 'carcass';
  const average = onCarcass ? figures.averageCarcassWeight : figures.averageWeight;
  const rate = (rateE4?: number): string | undefined =>
    rateE4 === undefined ? undefined : format.rate(rateE4, currency);
  const perHead = { label: `Per ${singleUnit(stockType)}`, value: rate(figures.perHeadE4) };
  if (stockType?.category === 'other' && average === undefined) return [perHead];
  return [
    perHead,
    {
      label: `Per ${record.perHundredweight ? '100 ' : ''}${weightUnit}`,
      value: rate(figures.perWeightE4),
    },
    {
      label: onCarcass ? 'Carcass' : 'Average',
      value: average === undefined ? undefined : format.weight(average, weightUnit),
    },
    ...(figures.yieldE4 ? [{ label: 'Yield', value: format.percent(figures.yieldE4) }] : []),
  ];
}

/** "Commission, 5.5%", "Levy, $0.75 each", "Freight" */
export function describeFee(
  { label, basis, valueE4 }: Fee,
  currency: string,
  format: Format,
): string {
  const [name, sizeE4] = [label || 'Fee', Math.abs(valueE4)];
  if (basis === 'percent') return `${name}, ${format.percent(sizeE4)}`;
  return basis === 'perHead' ? `${name}, ${format.rate(sizeE4, currency)} each` : name;
}

export function footOf(lines: readonly RecordInput[], { farm }: Setup, format: Format): Foot {
  const amounts = docketAmounts(lines);
  const { kind, taxRateE4, docketFees = [] } = lines[0] ?? {};
  const priced = lines.some((line) => typedTotalCents(line) !== undefined);
  const money = (label: string, cents: number, sign = ''): DocketFigure => ({
    label,
    value: priced ? sign + format.money(cents, farm.currency) : undefined,
  });
  const step = (label: string, cents: number): DocketFigure =>
    money(label, Math.abs(cents), ['−', '', '+'][Math.sign(cents) + 1]);

  const charged = [
    ...lines.flatMap(({ fees = [] }, line) =>
      fees.map((fee, at) => ({ fee, amount: amounts.lines[line]?.fees[at] })),
    ),
    ...docketFees.map((fee, at) => ({ fee, amount: amounts.docketFees[at] })),
  ];
  const fees = [...groupBy(charged, ({ fee }) => describeFee(fee, farm.currency, format))].map(
    ([label, alike]) =>
      step(label, (kind === 'sale' ? -1 : 1) * sumOf(alike, ({ amount }) => amount?.cents ?? 0)),
  );
  const tax = taxRateE4 && `${farmTax(farm).taxName}, ${format.percent(taxRateE4)}`;
  const afterNet = [
    ...(tax ? [step(tax, amounts.taxCents)] : []),
    ...(amounts.roundingCents ? [step('Rounding', amounts.roundingCents)] : []),
  ];
  const steps = [...fees, ...afterNet];
  if (steps.length === 0) return { steps, total: money('Total', amounts.payableCents) };
  return {
    steps: [money('Gross', amounts.grossCents), ...steps],
    total: money(afterNet.length > 0 ? 'Payable' : 'Net', amounts.payableCents),
  };
}
