import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { AlarmRow } from './alarm-row';
import { DeliveryNotice } from './delivery-notice';
import { useAgenda } from './use-agenda';

const UPCOMING_ON_HOME = 3;
const MOST_ON_HOME = 12;

/** On Home: what is overdue, which stays until it is done, and the next few. */
export function HomeAlarms(): ReactElement {
  const open = useAgenda().filter(({ state }) => state !== 'done');
  const overdue = open.filter(({ state }) => state === 'overdue').length;
  const seeAll = (): void => router.navigate('/alarms');
  return (
    <Section
      title="Alarms"
      action={
        open.length > 0
          ? { label: 'See all', spokenLabel: 'See all alarms', onPress: seeAll }
          : undefined
      }
    >
      {open.slice(0, Math.min(overdue + UPCOMING_ON_HOME, MOST_ON_HOME)).map((item) => (
        <AlarmRow key={item.alarm.id} {...item} />
      ))}
      {overdue > MOST_ON_HOME && (
        <ListItem
          title={`${overdue - MOST_ON_HOME} more overdue`}
          colour="amber"
          onPress={seeAll}
        />
      )}
      {open.length === 0 && (
        <ListItem
          icon="bell-plus-outline"
          title="Set an alarm"
          detail="Nothing is coming up"
          href="/alarms/new"
        />
      )}
    </Section>
  );
}

/** On a record: the alarms that open it. */
export function RecordAlarms({ recordId }: { recordId: string }): ReactElement {
  const linked = useAgenda().filter(({ alarm }) => alarm.linkedId === recordId);
  return (
    <>
      <Section title="Alarms">
        {linked.map((item) => (
          <AlarmRow key={item.alarm.id} {...item} />
        ))}
        <ListItem
          icon="bell-plus-outline"
          title="Set an alarm"
          onPress={() =>
            router.navigate({ pathname: '/alarms/new', params: { linkedId: recordId } })
          }
        />
      </Section>
      {linked.some(({ state }) => state !== 'done') && <DeliveryNotice />}
    </>
  );
}
