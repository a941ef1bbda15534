import type { Day } from '@stockbook/domain/values/day';
import { refuse } from '@stockbook/domain/values/refusal';
import { whyClosed } from '@stockbook/domain/year-end/closed-through';
import type { FarmChange } from '../farm-change';

/** For a write that the guards of `writeRecords` do not see. */
export async function refuseIfClosed(
  change: FarmChange,
  day: Day | undefined,
  field = '',
): Promise<void> {
  const reason = whyClosed(day, (await change.setup()).farm, change.device.format);
  if (reason) refuse(field, reason);
}
