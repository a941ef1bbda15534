import { advise, type Amiss, applyMend, leaveAsItIs } from '@stockbook/device/attention/misses';
import type { ReactElement } from 'react';
import { AcceptRow } from '@/features/attention/accept-row';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { toast } from '@/ui/toast';
import { RecordRow } from '../records/list/record-row';
import { withQuestions } from './with-questions';

/** What a save would have asked, had one phone made both records. */
export function AmissSection({ item }: { item: Amiss }): ReactElement {
  const { farmId, device } = useFarm();
  const { data: advice } = useFarmQuery(['advice', item], () => advise(device, farmId, item));
  const { label, detail, mend = [] } = advice?.offer ?? {};
  const putRight = async (): Promise<void> => {
    if (await withQuestions((asking) => applyMend(device, farmId, item, mend, asking)))
      toast('Saved');
  };
  return (
    <Section>
      <RecordRow record={item.record} />
      {item.liftedBy && <RecordRow record={item.liftedBy} />}
      {advice && <ListItem minor icon="alert-outline" colour="amber" title={advice.text} />}
      {label && (
        <ListItem icon="auto-fix" colour="green" title={label} detail={detail} onPress={putRight} />
      )}
      {advice && <AcceptRow onPress={() => leaveAsItIs(device, farmId, item)} />}
    </Section>
  );
}
