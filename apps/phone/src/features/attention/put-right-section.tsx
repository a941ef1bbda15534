import { type PutRight, settleNotice } from '@stockbook/device/attention/notices';
import { rowWords } from '@stockbook/domain/model/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { Button, ButtonRow } from '@/ui/button';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

export function PutRightSection({ item }: { item: PutRight }): ReactElement {
  const { farmId, setup, device } = useFarm();
  const { title, detail, path = '/' } = rowWords(item.table, item.row, setup, device.format);
  return (
    <Section>
      <ListItem title={title} detail={detail}>
        <Text>{item.detail}</Text>
        <ButtonRow>
          <Button
            label="Open"
            spokenLabel={`Open ${title}`}
            variant="secondary"
            onPress={() => router.navigate(path)}
          />
          <Button
            label="Got it"
            spokenLabel={`Got it: ${title}`}
            variant="secondary"
            onPress={() => settleNotice(device, farmId, item)}
          />
        </ButtonRow>
      </ListItem>
    </Section>
  );
}
