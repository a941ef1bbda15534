import { bringBack, type Conflict, keepCurrent } from '@stockbook/device/attention/conflicts';
import { rowWords } from '@stockbook/domain/model/tables';
import { differences } from '@stockbook/domain/records/changes';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useDevice } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { withQuestions } from '../corrections/with-questions';

const UNLOCK = {
  title: 'Unreconcile this record?',
  message: 'It was reconciled on one phone while it was changed on another.',
  action: 'Unreconcile and bring back',
};

/** Both versions, by what differs between them, each with the tap that chooses it. */
export function ConflictSection({ conflict }: { conflict: Conflict }): ReactElement {
  const device = useDevice();
  const { format } = device;
  const { farmId, setup } = useFarm();
  const { table, current, lost } = conflict;
  const words = rowWords(table, current, setup, format);
  const { title, path } = words;
  const differing = differences(words, rowWords(table, lost, setup, format));
  const side = (which: 'from' | 'to'): ReactElement | false =>
    differing.length > 0 && (
      <Text>{differing.map((each) => `${each.label}: ${each[which] ?? 'none'}`).join('\n')}</Text>
    );

  const restoreLost = async (): Promise<void> => {
    const unreconcile = 'reconciledAt' in current;
    const inXero = 'xeroId' in current ? ' The copy in Xero will not change.' : '';
    if (unreconcile && !(await confirm({ ...UNLOCK, message: UNLOCK.message + inXero }))) return;
    const done = await withQuestions((asking) =>
      bringBack(device, farmId, conflict, { ...asking, unreconcile }),
    );
    if (done) toast('Brought back');
  };

  return (
    <Section>
      <ListItem
        icon="compare-horizontal"
        colour="amber"
        title={title}
        detail={words.detail}
        onPress={path ? () => router.navigate(path) : undefined}
      />
      <ListItem title="In the book now" detail={`Saved ${format.moment(current.updatedAt)}`}>
        {side('from')}
        <Button
          label="Keep this"
          spokenLabel={`Keep this version of ${title}`}
          variant="secondary"
          onPress={() => keepCurrent(device, farmId, conflict)}
        />
      </ListItem>
      <ListItem title="The other version" detail={`Saved ${format.moment(lost.updatedAt)}`}>
        {side('to')}
        <Button
          label="Bring this back"
          spokenLabel={`Bring this back for ${title}`}
          variant="secondary"
          onPress={restoreLost}
        />
      </ListItem>
    </Section>
  );
}
