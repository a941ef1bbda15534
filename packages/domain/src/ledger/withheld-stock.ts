import type { StockRecord } from '../model/record';
import type { Day } from '../values/day';
import { ONE_MILLI } from '../values/decimal';
import { clearDayOf, type Period } from './placement';
import type { Holding } from './holding';
import { NONE_WITHHELD, plus, type Withheld, withheldMilli } from './withheld';

export interface WithheldProduct {
  product: string;
  clearOn: Day;
  /** The treatment with it that clears last. */
  treatmentId: string;
}

export interface WithheldStock {
  /** The most that could be. */
  head: number;
  /** The product that clears last comes first. */
  products: [WithheldProduct, ...WithheldProduct[]];
}

/** As a list of one or none, to be joined with other holdings'. */
export function withheldParts({ withholding }: Holding): Withheld[] {
  return withholding ? [withholding.all] : [];
}

/** Undefined when everything is clear on `day`. */
export function withheldOn(
  parts: readonly Withheld[],
  day: Day,
  period: Period = 'meat',
): WithheldStock | undefined {
  const withheld = parts.reduce(plus, NONE_WITHHELD);
  const products = Object.entries(withheld).flatMap(([key, steps]) => {
    const [clearOn = day, , treatmentId = ''] = steps[steps.length - 1] ?? [];
    const product = key.slice(period.length + 1);
    return key !== period && key.startsWith(period) && clearOn > day
      ? { product, clearOn, treatmentId }
      : [];
  });
  const [last, ...others] = products
    .sort((a, b) => (`${a.clearOn}${b.product}` < `${b.clearOn}${a.product}` ? 1 : -1))
    .filter((each, at, all) => all.findIndex(({ product }) => product === each.product) === at);
  const head = withheldMilli(withheld, day, period) / ONE_MILLI;
  return last && { head, products: [last, ...others] };
}

/** What holds longest past a treatment's clear day, wherever its stock could be. */
export function stillWithheldAfter(
  treatment: StockRecord,
  parts: readonly Withheld[],
  period: Period,
): WithheldProduct | undefined {
  const clearOn = clearDayOf(treatment) ?? treatment.date;
  const reached = parts.filter((part) =>
    [':', '='].some((how) =>
      part[`meat${how}${treatment.product ?? ''}`]?.some(([day]) => day >= clearOn),
    ),
  );
  return withheldOn(reached, clearOn, period)?.products[0];
}
