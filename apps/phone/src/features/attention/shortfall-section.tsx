import { recordsBehind } from '@stockbook/device/attention/shortfalls';
import { readFarm } from '@stockbook/device/device';
import type { Balance } from '@stockbook/domain/ledger/balance';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { RecordRow } from '../records/list/record-row';
import { shortfallTitle } from './use-attention';

export function ShortfallSection({ balance }: { balance: Balance }): ReactElement {
  const { stockTypeId, locationId } = balance;
  const behind = useFarmQuery(['shortfall', balance.id], (device, farmId) =>
    readFarm(device, farmId, (farm) => recordsBehind(farm, balance)),
  );
  const count = (): void =>
    router.navigate({
      pathname: '/records/new',
      params: { kind: 'count', stockTypeId, locationId },
    });
  return (
    <Section>
      <ListItem
        icon="scale-unbalanced"
        colour="amber"
        title={shortfallTitle(balance, useFarm().setup, useFormat())}
      />
      {behind.data?.map((record) => (
        <RecordRow key={record.id} record={record} />
      ))}
      <ListItem
        icon="counter"
        title="Record a count"
        detail="Set the book to what is there"
        onPress={count}
      />
    </Section>
  );
}
