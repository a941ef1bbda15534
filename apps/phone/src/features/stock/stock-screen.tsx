import { groupingsOf, lineKey } from '@stockbook/domain/ledger/stock-lines';
import { FlashList } from '@shopify/flash-list';
import { stockAsAt } from '@stockbook/device/ledger/source';
import type { StockOnHand } from '@stockbook/domain/ledger/stock-on-hand';
import type { Day } from '@stockbook/domain/values/day';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { useFeatures } from '@/services/features';
import { useToday } from '@/services/today';
import { Block, Columns } from '@/ui/block';
import { Button } from '@/ui/button';
import { DateField } from '@/ui/date-field';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { Empty, Loaded } from '@/ui/states';
import { useIsWide } from '@/ui/theme';
import { StockRow } from './stock-row';

function NoStock({ stock }: { stock: StockOnHand }): ReactElement {
  const format = useFormat();
  if (stock.day !== useToday()) {
    return (
      <Empty
        icon="calendar-blank-outline"
        title={`No stock on ${format.day(stock.day)}`}
        message="Try a later date."
      />
    );
  }
  return (
    <Empty
      icon="sheep"
      title="Nothing to show yet"
      message="Each stock type will show here with its paddocks, weight and ages."
      action={{ label: 'Enter what you have', onPress: () => router.navigate('/setup/opening') }}
    />
  );
}

export function StockScreen(): ReactElement {
  const { setup, format } = useFarm();
  const today = useToday();
  const wide = useIsWide();
  const uses = useFeatures();
  const [chosenDay, setChosenDay] = useState<Day>();
  const [grouping, setGrouping] = useState<string>();
  const day = chosenDay ?? today;
  const query = useFarmQuery(['stock', day], (device, farmId) => stockAsAt(device, farmId, day), {
    keepPrevious: true,
  });
  const stock = query.data;
  const { offered, chosen } = useMemo(() => groupingsOf(stock, grouping), [stock, grouping]);
  const lines = useMemo(() => stock && chosen.lines(stock, setup), [stock, chosen, setup]);
  const shownDay = stock?.day ?? day;

  return (
    <Screen
      title="Stock on hand"
      subtitle={`${stock ? format.count(stock.head) : '…'} head ${shownDay === today ? 'today' : `on ${format.day(shownDay)}`}`}
      actions={
        day !== today && (
          <Button label="Today" variant="quiet" onPress={() => setChosenDay(undefined)} />
        )
      }
      scroll={false}
    >
      <FlashList
        data={lines}
        keyExtractor={lineKey}
        getItemType={(line) => line.role}
        renderItem={({ item }) => <StockRow line={item} day={shownDay} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Block style={styles.tools}>
            <Columns least={75 * offered.length}>
              <DateField label="As at" value={day} max={today} onChange={setChosenDay} />
              {(uses('paddocks') || uses('mobs')) && (
                <Segmented
                  label="Group by"
                  hideLabel={!wide && offered.length > 2}
                  options={offered}
                  value={chosen.value}
                  onChange={setGrouping}
                />
              )}
            </Columns>
          </Block>
        }
        ListEmptyComponent={<Loaded query={query}>{(none) => <NoStock stock={none} />}</Loaded>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: 32 }, tools: { paddingBottom: 16 } });
