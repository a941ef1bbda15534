/**
 * Shares a whole number out in proportion to the weights, of which one at least is above zero.
 * What rounding down leaves over goes to the largest remainders, so the shares add up exactly.
 */
export function shareOut(total: number, weights: readonly number[]): number[] {
  const whole = weights.reduce((sum, weight) => sum + BigInt(weight), 0n);
  const size = BigInt(Math.abs(total));
  const parts = weights.map((weight) => {
    const exact = size * BigInt(weight);
    return { share: exact / whole, remainder: exact % whole };
  });
  const leftOver = parts.reduce((rest, { share }) => rest - share, size);
  const largestFirst = [...parts].sort((a, b) => Number(b.remainder - a.remainder));
  for (const part of largestFirst.slice(0, Number(leftOver))) part.share += 1n;
  return parts.map(({ share }) => Number(total < 0 ? -share : share));
}
