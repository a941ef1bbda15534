import { type Asking, placingProblems } from '@stockbook/domain/corrections/question';
import { RECORDS } from '@stockbook/domain/model/tables';
import { type Draft, draftRecords } from '@stockbook/domain/records/draft';
import type { Device } from '../device';
import { changeFarm } from '../farm-change';
import { readRow } from '../store/rows';
import { groupsForForm } from './groups';
import { lastEnteredId } from './recent-records';
import { writeRecords } from './write-records';

/** Saves every way of a draft, or none. Its first record takes `id`, so a double tap saves once. */
export async function saveDraft(
  device: Device,
  farmId: string,
  draft: Draft,
  { id = device.newId(), ...asking }: Asking & { id?: string } = {},
): Promise<void> {
  const groups = await groupsForForm(device, farmId, draft, draft.date);
  await changeFarm(device, farmId, async (change) => {
    if (await readRow(change, RECORDS, id)) return;
    const planned = draftRecords(draft, groups);
    const writes = planned.map(({ record }, at) => ({ patch: record, id: at ? undefined : id }));
    await writeRecords(change, writes, asking).catch(
      placingProblems((each) => ({ ...each, line: planned[each.line ?? 0]?.line })),
    );
    await lastEnteredId(farmId).write(change.sql, id);
  });
}
