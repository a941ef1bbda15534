import type { Fee, RecordInput } from '../model/record';
import type { Setup } from '../model/setup';
import { singleUnit } from '../records/describe';
import { E4 } from '../values/decimal';
import type { Format } from '../values/format';
import { typedFigure } from '../values/typed-number';
import { priceFigures, tradeAmounts } from './price';

export interface DocketFigure {
  label: string;
  /** Undefined when it is not known yet. */
  value: string | undefined;
}

/** Everything that follows from a trade's typed figures, as the foot of a docket has it. */
export interface Docket {
  /** The gross and each fee. With no fees, the total says it all. */
  lines: DocketFigure[];
  total: DocketFigure;
  rates: DocketFigure[];
}

function ratesOf(record: RecordInput, setup: Setup, format: Format): DocketFigure[] {
  const { currency, weightUnit } = setup.farm;
  const stockType = setup.stockType(record.stockTypeId);
  const { perHeadE4, perWeightE4, averageWeight } = priceFigures(record);
  const rate = (rateE4?: number): string | undefined =>
    rateE4 === undefined ? undefined : format.rate(rateE4, currency);
  const perHead = { label: `Per ${singleUnit(stockType)}`, value: rate(perHeadE4) };
  if (stockType?.category === 'other' && averageWeight === undefined) return [perHead];
  return [
    perHead,
    {
      label: `Per ${record.perHundredweight ? '100 ' : ''}${weightUnit}`,
      value: rate(perWeightE4),
    },
    {
      label: record.weightBasis === 'carcass' ? 'Carcass' : 'Average',
      value: averageWeight === undefined ? undefined : format.weight(averageWeight, weightUnit),
    },
  ];
}

export function docketOf(record: RecordInput, setup: Setup, format: Format): Docket {
  const { currency } = setup.farm;
  const { grossCents, fees, netCents } = tradeAmounts(record);
  const priced = priceFigures(record).totalCents !== undefined;
  const money = (label: string, cents: number): DocketFigure => ({
    label,
    value: priced ? format.money(cents, currency) : undefined,
  });
  const terms = (fee: Fee | undefined): string => {
    if (fee?.basis === 'percent') return `, ${typedFigure(fee.valueE4, E4, format)}%`;
    return fee?.basis === 'perHead' ? `, ${format.rate(fee.valueE4, currency)} each` : '';
  };

  const rates = ratesOf(record, setup, format);
  if (fees.length === 0) return { lines: [], total: money('Total', grossCents), rates };
  const feeLines = fees.map(({ label, cents }, index) => ({
    label: `${label || 'Fee'}${terms(record.fees?.[index])}`,
    value: `${record.kind === 'sale' ? '−' : '+'}${format.money(cents, currency)}`,
  }));
  return { lines: [money('Gross', grossCents), ...feeLines], total: money('Net', netCents), rates };
}
