import { listRecords, type RecordPage } from '@stockbook/device/records/list-records';
import type { Position } from '@stockbook/domain/ledger/placement';
import type { StockRecord } from '@stockbook/domain/model/record';
import { type RecordFilter, SEARCH_LENGTH } from '@stockbook/domain/records/filter';
import type { Day } from '@stockbook/domain/values/day';
import { describeAgo } from '@stockbook/domain/values/format';
import { groupBy } from '@stockbook/domain/values/group-by';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import type { FlashListRef } from '@shopify/flash-list';
import { AttachmentsLink } from '@/features/attachments/attachments-link';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useFarmRevision } from '@/services/farm-query';
import { usePages } from '@/services/paged-query';
import { useToday } from '@/services/today';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { SearchField } from '@/ui/text-field';
import { EDGE, themedStyles } from '@/ui/theme';
import { FilterBar } from './filter-bar';
import { RecordRow } from './record-row';

type Line = Day | StockRecord;

function underDayHeadings(pages: readonly RecordPage[] = []): Line[] {
  const records = pages.flatMap((page) => page.records);
  return [...groupBy(records, ({ date }) => date)].flat(2);
}

function DayHeading({ day, today }: { day: Day; today: Day }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.day}>
      <Text variant="heading" role="heading" aria-level={2}>
        {useFormat().day(day)}
      </Text>
      <Text variant="detail">{describeAgo(day, today)}</Text>
    </View>
  );
}

const NO_RECORDS = (
  <Empty
    title="No records yet"
    message="Each purchase, sale, birth and move that you record is listed here."
    action={{ label: 'Make a record', onPress: () => router.dismissTo('/record') }}
  />
);

export function RecordsScreen({ opening }: { opening: RecordFilter }): ReactElement {
  const styles = useStyles();
  const { farmId, device } = useFarm();
  const today = useToday();
  const [filter, setFilter] = useState(opening);
  const list = useRef<FlashListRef<Line>>(null);
  const pages = usePages(
    ['records', farmId, filter],
    useFarmRevision(),
    (after: Position | undefined, signal) => listRecords(device, farmId, filter, { after, signal }),
  );
  const lines = useMemo(() => underDayHeadings(pages.data?.pages), [pages.data]);
  const show = (next: RecordFilter): void => {
    setFilter(next);
    list.current?.scrollToTop();
  };
  const filtered = Object.values(filter).some((part) => part || part === false);
  const showAll = { label: 'Show all', onPress: () => show({}) };
  const showDeleted = {
    label: 'Look in deleted records',
    onPress: () => show({ ...filter, deleted: true }),
  };

  return (
    <Screen
      title="Records"
      subtitle={filter.deleted ? 'Open one to bring it back' : undefined}
      scroll={false}
      actions={
        filtered && (
          <>
            <AttachmentsLink {...filter} />
            <Button variant="quiet" {...showAll} />
          </>
        )
      }
    >
      <View style={styles.filters}>
        <Block>
          <SearchField
            label="Search records"
            maxLength={SEARCH_LENGTH}
            value={filter.search}
            onChange={(search) => show({ ...filter, search })}
          />
        </Block>
        <FilterBar filter={filter} onChange={(parts) => show({ ...filter, ...parts })} />
      </View>
      <PagedList
        ref={list}
        pages={pages}
        data={lines}
        keyExtractor={(line) => (typeof line === 'string' ? line : line.id)}
        getItemType={(line) => typeof line}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <DayHeading day={item} today={today} />
          ) : (
            <RecordRow record={item} dated={false} />
          )
        }
        empty={
          filtered ? (
            <Empty
              icon="magnify"
              title={filter.deleted ? 'No deleted records match' : 'No records match'}
              message="Try fewer words, or take a filter off."
              action={filter.deleted ? undefined : showDeleted}
            />
          ) : (
            NO_RECORDS
          )
        }
      />
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  filters: { gap: 8, paddingBottom: 12, borderBottomWidth: 1, borderColor: colours.rule },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: EDGE,
    paddingTop: 16,
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
}));
