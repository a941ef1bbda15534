import type { StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { describeStock } from '../records/describe';
import { KINDS } from '../records/kinds';
import type { Format } from '../values/format';
import type { Problem } from '../values/refusal';
import { balanceEffects, type RecordChange, type Shortage } from './balance-check';
import { compareEntries } from './entry';

/** As in "sale of 8 Ewes on 5 Mar 2026". */
export function nameRecord(record: StockRecord, setup: Setup, format: Format): string {
  const noun = record.kind === 'used' ? 'use' : KINDS[record.kind].label.toLowerCase();
  return `${noun} of ${describeStock(record, setup, format)} on ${format.day(record.date)}`;
}

/** Says why one change is refused, and what would be accepted. */
export function shortageProblem(
  { place, shortMilli, at }: Shortage,
  { after }: RecordChange,
  setup: Setup,
  format: Format,
): Problem {
  const problem = (message: string): Problem => ({ field: 'quantityMilli', message });
  const cause = at.id === after.id ? undefined : nameRecord(at, setup, format);
  const reaches = !after.deletedAt && compareEntries(after, at) <= 0;
  const effectMilli = reaches
    ? balanceEffects(after).find(([touched]) => touched === place)?.[1]
    : undefined;

  if (effectMilli !== undefined && effectMilli < 0) {
    const only = `Only ${format.quantity(Math.max(0, -effectMilli - shortMilli))} on hand`;
    return problem(cause ? `${only}: the ${cause} needs the rest.` : only);
  }
  const subject = cause ? `The ${cause}` : 'An earlier shortfall';
  if (effectMilli !== undefined) {
    return problem(`${subject} needs at least ${format.quantity(effectMilli + shortMilli)}.`);
  }
  return problem(`${subject} needs at least ${format.quantity(shortMilli)} from this record.`);
}
