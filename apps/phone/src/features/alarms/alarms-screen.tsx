import type { AgendaItem } from '@stockbook/domain/alarms/agenda';
import { groupBy } from '@stockbook/domain/values/group-by';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { notifier } from '@/platform/notifier';
import { useFarm } from '@/services/farm';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { AlarmRow } from './alarm-row';
import { BROWSER_NOTE, DeliveryNotice } from './delivery-notice';
import { useAgenda } from './use-agenda';

const HEADINGS: Record<AgendaItem['state'], string> = {
  overdue: 'Due now',
  snoozed: 'Coming up',
  upcoming: 'Coming up',
  done: 'Finished',
};
/** Finished alarms pile up over the years. */
const PAGE = 30;

function Group({ title, items }: { title: string; items: readonly AgendaItem[] }): ReactElement {
  const [shown, setShown] = useState(PAGE);
  return (
    <Section title={title}>
      {items.slice(0, shown).map((item) => (
        <AlarmRow key={item.alarm.id} {...item} />
      ))}
      {items.length > shown && (
        <ListItem title="Show more" colour="green" onPress={() => setShown(shown + PAGE)} />
      )}
    </Section>
  );
}

export function AlarmsScreen(): ReactElement {
  const items = useAgenda();
  const { openExactAlarmSetting } = notifier;
  return (
    <Screen
      title="Alarms"
      subtitle={useFarm().setup.farm.name}
      footer={
        <Button label="New alarm" icon="plus" onPress={() => router.navigate('/alarms/new')} />
      }
    >
      {items.length === 0 ? (
        <Empty
          icon="bell-outline"
          title="No alarms yet"
          message="Set one for the next drench, the day the rams go out, or anything else that must not be missed."
        />
      ) : (
        <DeliveryNotice />
      )}
      {[...groupBy(items, ({ state }) => HEADINGS[state])].map(([title, group]) => (
        <Group key={title} title={title} items={group} />
      ))}
      <Block>
        {BROWSER_NOTE && (
          <Text variant="detail" align={items.length === 0 ? 'center' : 'left'}>
            {BROWSER_NOTE}
          </Text>
        )}
        {openExactAlarmSetting && items.length > 0 && (
          <Button
            label="Ringing late? Check Android’s setting"
            variant="quiet"
            onPress={openExactAlarmSetting}
          />
        )}
      </Block>
    </Screen>
  );
}
