import type { WeightUnit } from '../model/farm';
import type { StockRecord } from '../model/record';
import { compareNames, nameKey } from '../model/setup';
import {
  carcassWeightMicro,
  type FeeAmount,
  totalWeightMicro,
  tradeAmounts,
  yieldE4Of,
} from '../pricing/price';
import { divideBig, multiplyDivide, ONE_MILLI, sumOf } from '../values/decimal';
import { FractionSum } from '../values/fraction-sum';
import { groupBy } from '../values/group-by';
import { MapOf } from '../values/map-of';

export interface TradedWeight {
  /** In the farm's unit, to 1 decimal. */
  weight: number;
  /** Gross per kg or per 100 lb, over the records that have both a weight and a price. */
  perWeightCents?: number;
}

export interface TradeFigures {
  records: number;
  /** Records that still wait for a price. They are in the quantity and weights, but in no money. */
  unpriced: number;
  quantityMilli: number;
  grossCents: number;
  feesCents: number;
  /** In name order. */
  fees: FeeAmount[];
  netCents: number;
  taxCents: number;
  payableCents: number;
  /** Gross per head, or per unit of other stock. */
  perHeadCents?: number;
  live?: TradedWeight;
  carcass?: TradedWeight;
  /** Over the records that have both weights. */
  yieldE4?: number;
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

class FeeTally {
  private readonly byLabel = new MapOf<string, FeeAmount>((label) => ({
    label,
    cents: 0,
    taxCents: 0,
  }));

  add(fees: Iterable<FeeAmount>): void {
    for (const { label, cents, taxCents } of fees) {
      const sum = this.byLabel.at(label);
      sum.cents += cents;
      sum.taxCents += taxCents;
    }
  }

  /** "Freight" and "freight" are one fee. */
  figures(): FeeAmount[] {
    const sums = [...this.byLabel.made.values()]
      .filter(({ cents }) => cents !== 0)
      .sort((a, b) => compareNames(a.label, b.label) || (a.label < b.label ? -1 : 1));
    return [...groupBy(sums, ({ label }) => nameKey(label)).values()].map((alike) => ({
      label: alike[0]?.label ?? '',
      cents: sumOf(alike, ({ cents }) => cents),
      taxCents: sumOf(alike, ({ taxCents }) => taxCents),
    }));
  }
}

/** Adds up purchases, or sales. */
export class TradeTally {
  private records = 0;
  private unpriced = 0;
  private grossCents = 0;
  private feesCents = 0;
  private netCents = 0;
  private taxCents = 0;
  private payableCents = 0;
  private readonly fees = new FeeTally();
  private quantityMilli = 0;
  /** The two sides of the average per head. */
  private pricedMilli = 0;
  private pricedCents = 0;
  private readonly live = new WeightTally();
  private readonly carcass = new WeightTally();
  /** The two sides of the yield. */
  private killedLiveMilli = 0;
  private killedCarcassMilli = 0;

  /** Gives the record's net. */
  add(record: StockRecord): number {
    const { grossCents, fees, feesCents, netCents, taxCents, payableCents } = tradeAmounts(record);
    const priced = record.priceMode !== undefined;
    this.records += 1;
    this.grossCents += grossCents;
    this.feesCents += feesCents;
    this.fees.add(fees);
    this.netCents += netCents;
    this.taxCents += taxCents;
    this.payableCents += payableCents;
    this.quantityMilli += record.quantityMilli;
    this.pricedCents += grossCents;
    if (priced) this.pricedMilli += record.quantityMilli;
    else this.unpriced += 1;

    const liveMicro = totalWeightMicro(record);
    const carcassMicro = carcassWeightMicro(record);
    if (liveMicro) this.live.add(liveMicro, priced ? grossCents : undefined);
    if (carcassMicro) this.carcass.add(carcassMicro, priced ? grossCents : undefined);
    if (liveMicro && carcassMicro) {
      this.killedLiveMilli += multiplyDivide(liveMicro, 1, ONE_MILLI);
      this.killedCarcassMilli += multiplyDivide(carcassMicro, 1, ONE_MILLI);
    }
    return netCents;
  }

  /** For stock in another unit: litres of diesel cannot be added to head, but their cost can. */
  addMoney(other: TradeTally): void {
    this.records += other.records;
    this.unpriced += other.unpriced;
    this.grossCents += other.grossCents;
    this.feesCents += other.feesCents;
    this.fees.add(other.fees.figures());
    this.netCents += other.netCents;
    this.taxCents += other.taxCents;
    this.payableCents += other.payableCents;
  }

  addTally(other: TradeTally): void {
    this.addMoney(other);
    this.quantityMilli += other.quantityMilli;
    this.pricedMilli += other.pricedMilli;
    this.pricedCents += other.pricedCents;
    this.live.addTally(other.live);
    this.carcass.addTally(other.carcass);
    this.killedLiveMilli += other.killedLiveMilli;
    this.killedCarcassMilli += other.killedCarcassMilli;
  }

  figures(unit: WeightUnit): TradeFigures {
    const { records, unpriced, quantityMilli, grossCents, feesCents, netCents, pricedMilli } = this;
    return {
      records,
      unpriced,
      quantityMilli,
      grossCents,
      feesCents,
      fees: this.fees.figures(),
      netCents,
      taxCents: this.taxCents,
      payableCents: this.payableCents,
      perHeadCents: pricedMilli
        ? multiplyDivide(this.pricedCents, ONE_MILLI, pricedMilli)
        : undefined,
      live: this.live.figures(unit),
      carcass: this.carcass.figures(unit),
      yieldE4: this.killedLiveMilli
        ? yieldE4Of(this.killedCarcassMilli, this.killedLiveMilli)
        : undefined,
    };
  }
}
