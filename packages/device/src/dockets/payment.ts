import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import type { Day } from '@stockbook/domain/values/day';
import { refuse } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { changeFarm } from '../farm-change';
import { requireRow } from '../store/rows';
import { changeTerms } from './whole-dockets';

/** Marks the docket that a trade is on as paid that day, or with no day as unpaid. It stays locked. */
export function setPaid(
  device: Device,
  farmId: string,
  lineId: string,
  paidOn: Day | undefined,
): Promise<StockRecord> {
  return changeFarm(device, farmId, async (change) => {
    if (paidOn && paidOn > device.today()) refuse('paidOn', 'The date cannot be later than today.');
    const line = await requireRow(change, RECORDS, lineId);
    return changeTerms(change, line, { paidOn, unpaid: paidOn === undefined || undefined });
  });
}
