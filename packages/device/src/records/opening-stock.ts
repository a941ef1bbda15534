import { type Asking, placingProblems } from '@stockbook/domain/corrections/question';
import type { RecordInput } from '@stockbook/domain/model/record';
import { refuse } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { changeFarm } from '../farm-change';
import { writeRecords } from './write-records';

export type OpeningLine = Pick<
  RecordInput,
  'stockTypeId' | 'quantityMilli' | 'locationId' | 'ageMonths'
>;

/** Today's opening records, all of them or none. A problem's field starts with its stock type's id. */
export function addOpeningStock(
  device: Device,
  farmId: string,
  lines: readonly OpeningLine[],
  asking?: Asking,
): Promise<void> {
  return changeFarm(device, farmId, async (change) => {
    if (lines.length === 0) refuse('', 'Enter a number for at least one, or skip this for now.');
    const opening = { kind: 'opening', date: device.today() } as const;
    const writes = lines.map((line) => ({ patch: { ...line, ...opening } }));
    await writeRecords(change, writes, asking).catch(
      placingProblems(({ field, message, line = 0 }) => ({
        field: [lines[line]?.stockTypeId, field].join('.'),
        message,
      })),
    );
  });
}
