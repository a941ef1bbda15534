import { acceptFindings } from '@stockbook/device/attention/findings';
import { recordsBehind, type Shortfall } from '@stockbook/device/attention/shortfalls';
import type { Setup } from '@stockbook/domain/model/setup';
import { describeStock } from '@stockbook/domain/records/describe';
import { atPlace } from '@stockbook/domain/records/name-record';
import type { Format } from '@stockbook/domain/values/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formFor } from '@/features/records/jobs';
import { useFarm, useHeld } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { RecordRow } from '../records/list/record-row';
import { AcceptRow } from './accept-row';

/** "−10 Ewes at North" */
export function shortfallTitle(shortfall: Shortfall, setup: Setup, format: Format): string {
  return `−${describeStock(shortfall, setup, format)}${atPlace(shortfall, setup)}`;
}

export function ShortfallSection({ item }: { item: Shortfall }): ReactElement {
  const { farmId, setup, device } = useFarm();
  const { id, stockTypeId, locationId, findings } = item;
  const behind = useFarmQuery(['shortfall', findings.map(({ record }) => record.id)], () =>
    recordsBehind(device, farmId, item),
  );
  const stillShort = useHeld('balances').some((held) => held.id === id && held.quantityMilli < 0);
  const day = device.format.day(findings[0].record.date);
  const count = (): void => router.navigate(formFor('count', { stockTypeId, locationId }));
  return (
    <Section>
      <ListItem
        icon="scale-unbalanced"
        colour="amber"
        title={shortfallTitle(item, setup, device.format)}
        detail={stillShort ? `Since ${day}` : `On ${day}. Other stock has covered it.`}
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
      <AcceptRow onPress={() => acceptFindings(device, farmId, findings)} />
    </Section>
  );
}
