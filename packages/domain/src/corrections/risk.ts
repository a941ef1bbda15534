import { NONE_WITHHELD } from '../ledger/withheld';
import { withheldOn, type WithheldStock } from '../ledger/withheld-stock';
import type { Format } from '../values/format';
import type { Outcome } from './outcome';

/** The two periods that keep an animal from slaughter. */
export type Risk = Record<'meat' | 'esi', WithheldStock | undefined>;

const NO_RISK: Risk = { meat: undefined, esi: undefined };

/** Among the animals that a record draws on, or among those going. */
export function riskOf(outcome: Outcome | undefined, part: 'among' | 'going'): Risk {
  const withheld = outcome?.withheld?.[part] ?? NONE_WITHHELD;
  if (!outcome || withheld === NONE_WITHHELD) return NO_RISK;
  const { date } = outcome.record;
  return { meat: withheldOn([withheld], date), esi: withheldOn([withheld], date, 'esi') };
}

/** More head, or another treatment, than the same record could take in the other ledger. */
export function isRiskier(outcome: Outcome | undefined, other?: Outcome): boolean {
  const [risk, known] = [riskOf(outcome, 'going'), riskOf(other, 'going')];
  return (['meat', 'esi'] as const).some((period) => {
    const [now, was] = [risk[period], known[period]];
    if (!now || !was) return now !== undefined;
    const isKnown = (id: string): boolean => was.products.some((each) => each.treatmentId === id);
    return now.head > was.head || !now.products.every(({ treatmentId }) => isKnown(treatmentId));
  });
}

export function describeRisk({ meat, esi }: Risk, format: Format): string {
  const products = [...(meat?.products ?? []), ...(esi?.products ?? [])];
  const describe = (product: string): string => {
    const [clearOn = '', exportOn = ''] = [meat, esi].map(
      (stock) => stock?.products.find((each) => each.product === product)?.clearOn,
    );
    const limits = [
      clearOn && `clear on ${format.day(clearOn)}`,
      exportOn > clearOn && `not for export until ${format.day(exportOn)}`,
    ];
    return `${product}: ${limits.filter(Boolean).join(', ')}.`;
  };
  return [...new Set(products.map(({ product }) => product))].map(describe).join(' ');
}
