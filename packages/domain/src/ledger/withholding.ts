import type { Day } from '../values/day';

export interface Withholding {
  product: string;
  clearOn: Day;
}

/** Lists are shared between cohorts, so they are replaced and never changed. */
export type Withholdings = readonly Withholding[] | undefined;

/** What still holds on `day` from both lists, with each product's latest clear date. */
export function combineWithholdings(a: Withholdings, b: Withholdings, day: Day): Withholdings {
  const latest = new Map<string, Withholding>();
  for (const each of [...(a ?? []), ...(b ?? [])]) {
    if (each.clearOn > (latest.get(each.product)?.clearOn ?? day)) latest.set(each.product, each);
  }
  return latest.size > 0 ? [...latest.values()] : undefined;
}

export function sameWithholdings(a: Withholdings, b: Withholdings): boolean {
  if (a === b) return true;
  if (!a || a.length !== b?.length) return false;
  return a.every((each, at) => each.product === b[at]?.product && each.clearOn === b[at].clearOn);
}
