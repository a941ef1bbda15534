import { FlashList } from '@shopify/flash-list';
import type { Parent } from '@stockbook/device/attachments/save-attachment';
import { groupBy } from '@stockbook/domain/values/group-by';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReadAttachmentsAhead } from '@/features/attachments/use-attachments';
import { ReadTreatmentsAhead } from '@/features/health/treatments-section';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { ListItem, type ListItemProps } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { LONG_LIST, matching } from '@/ui/search';
import { Section } from '@/ui/section';
import { Empty } from '@/ui/states';
import { SearchField } from '@/ui/text-field';

interface Named {
  id: string;
  name: string;
  archived?: boolean;
}

interface NamedListProps<Item extends Named> {
  title: string;
  noun: string;
  parentType: Parent['parentType'];
  /** An item's screen is under this path by its id, and the one that adds another is "new". */
  path: string;
  /** The items that are not archived, under their headings. */
  groupOf: (item: Item) => string;
  items: readonly Item[];
  describe: (item: Item) => Partial<ListItemProps>;
  empty: ReactElement;
}

/** Stock types or locations, with the archived ones last. */
export function NamedList<Item extends Named>({
  title,
  noun,
  parentType,
  path,
  groupOf,
  items,
  describe,
  empty,
}: NamedListProps<Item>): ReactElement {
  const [search, setSearch] = useState('');
  const found = [...matching(items, search, ({ name }) => name)].sort(
    (a, b) => Number(a.archived ?? false) - Number(b.archived ?? false),
  );
  const lines = [...groupBy(found, (item) => (item.archived ? 'Archived' : groupOf(item)))].flatMap(
    ([heading, group]) => [heading, ...group],
  );
  return (
    <Screen
      title={title}
      scroll={false}
      footer={
        <Button label={`New ${noun}`} icon="plus" onPress={() => router.navigate(`${path}/new`)} />
      }
    >
      {(items.length > LONG_LIST || search !== '') && (
        <Block>
          <SearchField label={`Search ${noun}s`} value={search} onChange={setSearch} />
        </Block>
      )}
      {items.length === 0 ? (
        empty
      ) : (
        <FlashList
          data={lines}
          keyExtractor={(line) => (typeof line === 'string' ? line : line.id)}
          getItemType={(line) => typeof line}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <View style={styles.heading}>
                <Section title={item} />
              </View>
            ) : (
              <ListItem title={item.name} {...describe(item)} href={`${path}/${item.id}`}>
                <ReadAttachmentsAhead parentId={item.id} />
                <ReadTreatmentsAhead parentType={parentType} parentId={item.id} />
              </ListItem>
            )
          }
          ListEmptyComponent={
            <Empty
              icon="magnify"
              title={`No ${noun} by that name`}
              message="Check the spelling, or try fewer letters."
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: 24 },
  heading: { paddingTop: 12 },
});
