import { divideBig } from './decimal';

/** As a share of the terms' size. Adding a million doubles loses less. */
const ROUNDING_ERROR = 1e-9;

/** An exact sum of fractions, so that a mean of means is rounded once, at the end. */
export class FractionSum {
  private readonly numerators = new Map<number, number>();
  /** Terms too large for a double. Real farms never reach it. */
  private readonly overflow: [denominator: number, numerator: bigint][] = [];

  /** Adds factor × numerator ÷ denominator, all whole numbers. */
  add(factor: number, numerator: number, denominator = 1): void {
    const divides = numerator % denominator === 0;
    const over = divides ? 1 : denominator;
    const term = factor * (divides ? numerator / denominator : numerator);
    const sum = (this.numerators.get(over) ?? 0) + term;
    if (Number.isSafeInteger(term) && Number.isSafeInteger(sum)) this.numerators.set(over, sum);
    else this.overflow.push([denominator, BigInt(factor) * BigInt(numerator)]);
  }

  addSum(other: FractionSum): void {
    other.numerators.forEach((numerator, denominator) => this.add(1, numerator, denominator));
    this.overflow.push(...other.overflow);
  }

  toFraction(): { numerator: bigint; denominator: bigint } {
    let numerator = 0n;
    let denominator = 1n;
    for (const [over, term] of [...this.numerators, ...this.overflow]) {
      numerator = numerator * BigInt(over) + BigInt(term) * denominator;
      denominator *= BigInt(over);
    }
    return { numerator, denominator };
  }

  /** The sum ÷ divisor, rounded half away from zero to a whole number. */
  dividedBy(divisor: number): number {
    let near = 0;
    let size = 0;
    this.numerators.forEach((term, over) => {
      const share = term / over / divisor;
      near += share;
      size += Math.abs(share);
    });
    // BigInt is slow on a phone, so it settles only what is too near a half for a double to.
    const isClear = Math.abs(Math.abs(near % 1) - 0.5) > size * ROUNDING_ERROR;
    if (isClear && this.overflow.length === 0) return Math.round(near) || 0;
    const { numerator, denominator } = this.toFraction();
    return divideBig(numerator, denominator * BigInt(divisor));
  }
}
