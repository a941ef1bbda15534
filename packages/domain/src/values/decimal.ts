/**
 * Figures are whole numbers of a small unit, named by their suffix:
 * `Cents` (2 decimals), `Milli` (3) and `E4` (4).
 */
export const CENTS = 2;
export const MILLI = 3;
export const E4 = 4;

/** One head, or one of any other unit, as a `Milli` figure. */
export const ONE_MILLI = 1000;
export const E4_PER_CENT = 100;
export const WHOLE_PERCENT_E4 = 1_000_000;

/** Rounds half away from zero. The divisor is positive. */
export function divideBig(dividend: bigint, divisor: bigint): number {
  const sign = dividend < 0n ? -1n : 1n;
  return Number(sign * ((sign * dividend * 2n + divisor) / (divisor * 2n)));
}

/** a × b ÷ divisor on whole numbers, exact and rounded half away from zero. */
export function multiplyDivide(a: number, b: number, divisor: number): number {
  const product = a * b;
  // BigInt is 50 times slower on a phone, so it takes only what a double cannot hold.
  if (!Number.isSafeInteger(product)) return divideBig(BigInt(a) * BigInt(b), BigInt(divisor));
  const remainder = product % divisor;
  const quotient = (product - remainder) / divisor;
  return Math.abs(remainder) * 2 >= divisor ? quotient + Math.sign(product) : quotient;
}

/**
 * Reads a number as typed on a keypad, with a decimal point or comma and no grouping.
 * Gives undefined for anything else, or for more decimals than the unit holds.
 */
export function parseDecimal(text: string, decimals: number): number | undefined {
  const match = /^(\d*)(?:[.,](\d*?)0*)?$/.exec(text.trim());
  if (!match || !/\d/.test(text)) return undefined;
  const [, whole = '', fraction = ''] = match;
  if (fraction.length > decimals) return undefined;
  const scaled = Number(whole + fraction.padEnd(decimals, '0'));
  return Number.isSafeInteger(scaled) ? scaled : undefined;
}

/** The figure as a plain number, for display and charts. Never calculate with it. */
export function toNumber(scaled: number, decimals: number): number {
  return scaled / 10 ** decimals;
}

export function sumOf<Item>(items: Iterable<Item>, figure: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += figure(item);
  return sum;
}

export function sumOfQuantities(parts: Iterable<{ quantityMilli: number }>): number {
  return sumOf(parts, (part) => part.quantityMilli);
}
