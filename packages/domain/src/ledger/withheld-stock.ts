import type { Day } from '../values/day';
import { ONE_MILLI } from '../values/decimal';
import type { Holding } from './holding';
import { combineWithholdings, type Withholding, type Withholdings } from './withholding';

/** Stock that carries the same withholdings, whether or not they have cleared. */
export interface WithheldPart {
  quantityMilli: number;
  withheld: readonly Withholding[];
}

export interface WithheldStock {
  head: number;
  /** The product that clears last comes first. */
  products: [Withholding, ...Withholding[]];
}

export function withheldParts({ cohorts }: Holding): WithheldPart[] {
  const parts: WithheldPart[] = [];
  for (const { quantityMilli, withheld } of cohorts) {
    if (!withheld) continue;
    const same = parts.find((part) => part.withheld === withheld);
    if (same) same.quantityMilli += quantityMilli;
    else parts.push({ quantityMilli, withheld });
  }
  return parts;
}

/** Undefined when everything is clear on `day`. */
export function withheldOn(parts: readonly WithheldPart[], day: Day): WithheldStock | undefined {
  let quantityMilli = 0;
  let products: Withholdings;
  for (const part of parts) {
    if (!part.withheld.some(({ clearOn }) => clearOn > day)) continue;
    quantityMilli += part.quantityMilli;
    products = combineWithholdings(products, part.withheld, day);
  }
  const [last, ...others] = [...(products ?? [])].sort((a, b) =>
    `${a.clearOn}${b.product}` < `${b.clearOn}${a.product}` ? 1 : -1,
  );
  return last && { head: quantityMilli / ONE_MILLI, products: [last, ...others] };
}
