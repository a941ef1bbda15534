import type { StockRecord } from '../model/record';
import type { HistoryStep } from '../model/revision';
import type { Setup } from '../model/setup';
import type { Format } from '../values/format';
import { everyFact, type Facts } from './facts';

export interface Difference {
  label: string;
  from?: string;
  to?: string;
}

type Step = HistoryStep<StockRecord>;

export const LOST_CONFLICT = 'Another device’s change won';

export function differences(
  { facts: from }: { facts: Facts },
  { facts: to }: { facts: Facts },
): Difference[] {
  const given = (fact: Facts[string]): string | undefined => (fact ? fact : undefined);
  return Object.keys({ ...from, ...to })
    .map((label) => ({ label, from: given(from[label]), to: given(to[label]) }))
    .filter((difference) => difference.from !== difference.to);
}

function titleOf({ version, madeFrom }: Step): string {
  if (!version.seen) return version.importId ? 'Imported' : 'Recorded';
  if (version.deletedAt) return 'Deleted';
  if (madeFrom?.deletedAt) return 'Brought back';
  if (version.reconciledAt) return 'Marked reconciled';
  return madeFrom?.reconciledAt ? 'Unlocked' : 'Edited';
}

function describeDifference({ label, from, to }: Difference): string {
  if (!to) return `${label} removed (was ${from ?? ''})`;
  return from ? `${label}: ${from} → ${to}` : `${label}: ${to}`;
}

/** What was done in one step of a record's history, and each thing that it changed. */
export function describeStep(
  step: Step,
  setup: Setup,
  format: Format,
): { title: string; changes: string[] } {
  const [from, to] = [step.madeFrom, step.version].map((version) => {
    const { currency = setup.farm.currency, weightUnit = setup.farm.weightUnit } = version ?? {};
    const farm = { ...setup.farm, currency, weightUnit };
    return version && { facts: everyFact(version, { ...setup, farm }, format) };
  });
  const changes = (from && to ? differences(from, to) : [])
    // The title already says this one.
    .filter(({ label }) => label !== 'Reconciled on');
  return { title: titleOf(step), changes: changes.map(describeDifference) };
}
