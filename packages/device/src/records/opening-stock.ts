import type { RecordInput } from '@stockbook/domain/model/record';
import { type Problem, Refusal, refuse, refuseAny } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { changeFarm } from '../farm-change';
import { writeRecord } from './save-record';

export type OpeningLine = Pick<
  RecordInput,
  'stockTypeId' | 'quantityMilli' | 'locationId' | 'ageMonths'
>;

/** Today's opening records, all of them or none. A problem's field starts with its stock type's id. */
export function addOpeningStock(
  device: Device,
  farmId: string,
  lines: readonly OpeningLine[],
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    if (lines.length === 0) refuse('', 'Enter a number for at least one, or skip this for now.');
    const problems: Problem[] = [];
    for (const line of lines) {
      try {
        await writeRecord(change, undefined, { ...line, kind: 'opening', date: device.today() });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        for (const { field, message } of error.problems)
          problems.push({ field: `${line.stockTypeId}.${field}`, message });
      }
    }
    refuseAny(problems);
  });
}
