import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useFarm } from '@/services/farm';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { LONG_LIST, matching } from '@/ui/search';
import { Section } from '@/ui/section';
import { Empty } from '@/ui/states';
import { SearchField } from '@/ui/text-field';
import { ContactRow } from './contact-row';
import { ROLES } from './roles';

export function ContactsScreen(): ReactElement {
  const { contacts } = useFarm().setup;
  const [search, setSearch] = useState('');
  const shown = matching(contacts, search, ({ name, role, phone = '', notes = '' }) =>
    [name, ROLES[role].label, phone, notes].join(' '),
  );
  const empty = search ? (
    <Empty icon="magnify" title="No contact matches" message="Try a name, a role or a number." />
  ) : (
    <Empty
      icon="account-multiple-outline"
      title="No contacts yet"
      message="Add your agent, your buyers and your vet, to call them in one tap and see what you have traded."
    />
  );
  return (
    <Screen
      title="Contacts"
      scroll={false}
      footer={
        <Button
          label="Add a contact"
          icon="plus"
          onPress={() => router.navigate('/contacts/edit')}
        />
      }
    >
      {(contacts.length > LONG_LIST || search !== '') && (
        <Block style={styles.search}>
          <SearchField label="Search contacts" value={search} onChange={setSearch} />
        </Block>
      )}
      {shown.length > 0 && <Section />}
      <FlatList
        data={shown}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <ContactRow contact={item} />}
        ListEmptyComponent={empty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: 12 }, list: { flexGrow: 1 } });
