import { discardRefused, type RefusedChange } from '@stockbook/device/attention/refused-rows';
import { rowWords } from '@stockbook/domain/model/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { Button, ButtonRow } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useApi } from '../account/session-context';

function RefusedRow({ refused }: { refused: RefusedChange }): ReactElement {
  const { farmId, setup, device } = useFarm();
  const client = useApi();
  const { title, detail, path } = rowWords(refused.table, refused.row, setup, device.format);
  const discard = async (): Promise<void> => {
    const question = {
      title: 'Discard this change?',
      message: 'It goes back to the backed-up version, or is deleted if there is none.',
      action: 'Discard',
      destructive: true,
    };
    if (await confirm(question)) await discardRefused(device, client, farmId, refused);
  };
  return (
    <ListItem colour="amber" title={title} detail={detail}>
      <Text>{refused.reason}</Text>
      <ButtonRow>
        {path && (
          <Button
            label="Correct"
            spokenLabel={`Correct ${title}`}
            variant="secondary"
            onPress={() => router.navigate(path)}
          />
        )}
        <Button
          label="Discard"
          spokenLabel={`Discard ${title}`}
          variant="danger"
          onPress={discard}
        />
      </ButtonRow>
    </ListItem>
  );
}

export function RefusedSection({ changes }: { changes: readonly RefusedChange[] }): ReactElement {
  return (
    <Section>
      {changes.map((refused) => (
        <RefusedRow key={refused.row.id} refused={refused} />
      ))}
    </Section>
  );
}
