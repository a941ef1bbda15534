import type { WeightUnit } from '../model/farm';
import type { StockRecord } from '../model/record';
import { totalWeightMicro, tradeAmounts } from '../pricing/price';
import { divideBig, multiplyDivide, ONE_MILLI } from '../values/decimal';
import { FractionSum } from '../values/fraction-sum';

export interface TradedWeight {
  /** In the farm's unit, to 1 decimal. */
  weight: number;
  /** Gross per kg or per 100 lb, over the records that have both a weight and a price. */
  perWeightCents?: number;
}

export interface TradeFigures {
  records: number;
  /** Records that still wait for a price. They are in the quantity and weights, but in no average. */
  unpriced: number;
  quantityMilli: number;
  grossCents: number;
  feesCents: number;
  netCents: number;
  /** Gross per head, or per unit of other stock. */
  perHeadCents?: number;
  live?: TradedWeight;
  carcass?: TradedWeight;
}

/** How much weight an average price is quoted for, as each unit's markets do. */
export const QUOTED_WEIGHT: Record<WeightUnit, { units: number; label: string }> = {
  kg: { units: 1, label: 'kg' },
  lb: { units: 100, label: '100 lb' },
};

class WeightTally {
  private readonly allMilli = new FractionSum();
  private readonly pricedMilli = new FractionSum();
  private grossCents = 0;
  private records = 0;

  add(weightMicro: number, grossCents: number | undefined): void {
    this.records += 1;
    this.allMilli.add(1, weightMicro, ONE_MILLI);
    if (grossCents === undefined) return;
    this.pricedMilli.add(1, weightMicro, ONE_MILLI);
    this.grossCents += grossCents;
  }

  addTally(other: WeightTally): void {
    this.records += other.records;
    this.allMilli.addSum(other.allMilli);
    this.pricedMilli.addSum(other.pricedMilli);
    this.grossCents += other.grossCents;
  }

  figures(unit: WeightUnit): TradedWeight | undefined {
    if (this.records === 0) return undefined;
    const { numerator, denominator } = this.pricedMilli.toFraction();
    const quotedMilli = BigInt(QUOTED_WEIGHT[unit].units * ONE_MILLI);
    return {
      weight: this.allMilli.dividedBy(ONE_MILLI / 10) / 10,
      perWeightCents: numerator
        ? divideBig(BigInt(this.grossCents) * quotedMilli * denominator, numerator)
        : undefined,
    };
  }
}

/** Adds up purchases, or sales. */
export class TradeTally {
  private records = 0;
  private unpriced = 0;
  private grossCents = 0;
  private feesCents = 0;
  private netCents = 0;
  private quantityMilli = 0;
  /** The two sides of the average per head. */
  private pricedMilli = 0;
  private pricedCents = 0;
  private readonly live = new WeightTally();
  private readonly carcass = new WeightTally();

  /** Gives the record's net. */
  add(record: StockRecord): number {
    const { grossCents, feesCents, netCents } = tradeAmounts(record);
    const priced = record.priceMode !== undefined;
    this.records += 1;
    this.grossCents += grossCents;
    this.feesCents += feesCents;
    this.netCents += netCents;
    this.quantityMilli += record.quantityMilli;
    this.pricedCents += grossCents;
    if (priced) this.pricedMilli += record.quantityMilli;
    else this.unpriced += 1;

    const weightMicro = totalWeightMicro(record);
    const weights = this[record.weightBasis ?? 'live'];
    if (weightMicro) weights.add(weightMicro, priced ? grossCents : undefined);
    return netCents;
  }

  /** For stock in another unit: litres of diesel cannot be added to head, but their cost can. */
  addMoney(other: TradeTally): void {
    this.records += other.records;
    this.unpriced += other.unpriced;
    this.grossCents += other.grossCents;
    this.feesCents += other.feesCents;
    this.netCents += other.netCents;
  }

  addTally(other: TradeTally): void {
    this.addMoney(other);
    this.quantityMilli += other.quantityMilli;
    this.pricedMilli += other.pricedMilli;
    this.pricedCents += other.pricedCents;
    this.live.addTally(other.live);
    this.carcass.addTally(other.carcass);
  }

  figures(unit: WeightUnit): TradeFigures {
    const { records, unpriced, quantityMilli, grossCents, feesCents, netCents, pricedMilli } = this;
    return {
      records,
      unpriced,
      quantityMilli,
      grossCents,
      feesCents,
      netCents,
      perHeadCents: pricedMilli
        ? multiplyDivide(this.pricedCents, ONE_MILLI, pricedMilli)
        : undefined,
      live: this.live.figures(unit),
      carcass: this.carcass.figures(unit),
    };
  }
}
