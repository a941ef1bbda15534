import { ONE_MILLI } from '../../values/decimal';

const MOST_BANDS = 14;
const BAND_WIDTHS = [1, 2, 5, 10, 20, 25, 50, 100, 200, 500];

/** How many fall in each band of weight. A band runs up to, and leaves out, its second figure. */
export function weightSpread(weightsMilli: readonly number[]): {
  bands: string[];
  heads: number[];
} {
  const [least, most] = [Math.min, Math.max].map(
    (end) => weightsMilli.reduce((a, b) => end(a, b)) / ONE_MILLI,
  ) as [number, number];
  const countAt = (width: number): number =>
    Math.floor(most / width) - Math.floor(least / width) + 1;
  const width = BAND_WIDTHS.find((each) => countAt(each) <= MOST_BANDS) ?? 1000;
  const first = Math.floor(least / width);
  const heads = Array<number>(countAt(width)).fill(0);
  for (const milli of weightsMilli) {
    const at = Math.floor(milli / ONE_MILLI / width) - first;
    heads[at] = (heads[at] ?? 0) + 1;
  }
  return {
    bands: heads.map((_, at) => `${(first + at) * width}–${(first + at + 1) * width}`),
    heads,
  };
}
