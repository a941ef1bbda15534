import type { StockRecord } from '@stockbook/domain/model/record';
import type { ReactElement } from 'react';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { useLock } from '../records/detail/lock';
import { RecordRow } from '../records/list/record-row';

export function DatedAheadSection({ item }: { item: StockRecord }): ReactElement {
  const { edit } = useLock(item);
  return (
    <Section>
      <RecordRow record={item} />
      <ListItem icon="calendar-edit" title="Correct its date" onPress={edit} />
    </Section>
  );
}
