import { listRecords } from '@stockbook/device/records/list-records';
import type { Contact } from '@stockbook/domain/model/contact';
import { dialledNumber } from '@stockbook/domain/values/phone-number';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordRow } from '@/features/records/list/record-row';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { Block } from '@/ui/block';
import { Button, ButtonRow } from '@/ui/button';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { dial } from './dial';
import { ROLES } from './roles';

const TRADES_SHOWN = 20;

function Trades({ contact: { id: contactId, name } }: { contact: Contact }): ReactElement {
  const query = useFarmQuery(['trades', contactId], (device, farmId) =>
    listRecords(device, farmId, { contactId }, { size: TRADES_SHOWN }),
  );
  const showAll = (): void => router.navigate({ pathname: '/records', params: { contactId } });
  return (
    <Loaded query={query}>
      {({ records, next }) =>
        records.length === 0 ? (
          <Empty
            icon="swap-horizontal"
            title="No trades yet"
            message={`Choose ${name} on a sale or a purchase, and it will show here.`}
          />
        ) : (
          <Section title="Trades">
            {records.map((record) => (
              <RecordRow key={record.id} record={record} namesContact={false} />
            ))}
            {next && <ListItem title="All trades" colour="green" onPress={showAll} />}
          </Section>
        )
      }
    </Loaded>
  );
}

export function ContactScreen({ id }: { id: string }): ReactElement {
  const contact = useFarm().setup.contact(id);
  if (!contact || contact.deletedAt) {
    return (
      <Screen title="Contact">
        <Empty icon="account-off-outline" title="This contact has been deleted" />
      </Screen>
    );
  }
  const { name, role, phone, notes } = contact;
  const number = dialledNumber(phone);
  const edit = (): void => router.navigate({ pathname: '/contacts/edit', params: { id } });
  const footer = number && (
    <ButtonRow>
      <Button
        label="Text"
        icon="message-outline"
        variant="secondary"
        onPress={() => dial('sms', number)}
      />
      <Button label="Call" icon="phone" onPress={() => dial('tel', number)} />
    </ButtonRow>
  );
  return (
    <Screen
      title={name}
      actions={<Button label="Edit" variant="quiet" onPress={edit} />}
      footer={footer}
    >
      <Section>
        <ListItem icon={ROLES[role].icon} title={ROLES[role].label} value={phone} />
      </Section>
      {notes ? (
        <Block>
          <Text selectable>{notes}</Text>
        </Block>
      ) : null}
      <Trades contact={contact} />
    </Screen>
  );
}
