import type { LikelyDouble } from '@stockbook/device/attention/doubles';
import { settleNotice } from '@stockbook/device/attention/notices';
import { deleteRecord, undoDeleteRecord } from '@stockbook/device/records/save-record';
import { recordTitle } from '@stockbook/domain/records/describe';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { offerUndo } from '@/ui/undo-bar';
import { withQuestions } from '../corrections/with-questions';
import { useLock } from '../records/detail/lock';
import { RecordRow } from '../records/list/record-row';

export function DoubleSection({ item }: { item: LikelyDouble }): ReactElement {
  const { farmId, setup, device } = useFarm();
  const { kept, spare } = item;
  const { passLock } = useLock(spare);
  const remove = async (): Promise<void> => {
    if (!(await passLock())) return;
    if (!(await withQuestions((asking) => deleteRecord(device, farmId, spare.id, asking)))) return;
    offerUndo(`Deleted: ${recordTitle(spare, setup, device.format)}`, () =>
      withQuestions((asking) => undoDeleteRecord(device, farmId, spare.id, asking)),
    );
  };
  return (
    <Section>
      <RecordRow record={kept} />
      <RecordRow record={spare} />
      <ListItem
        icon="trash-can-outline"
        colour="red"
        title="Remove the second"
        detail="It happened once"
        onPress={remove}
      />
      <ListItem
        icon="check-all"
        title="Keep both"
        detail="It happened twice"
        onPress={() => settleNotice(device, farmId, item)}
      />
    </Section>
  );
}
