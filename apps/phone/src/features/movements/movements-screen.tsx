import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Empty, Loaded } from '@/ui/states';
import { RecordRow } from '../records/list/record-row';
import { MovementDetails } from './movement-details';
import { useToReport } from './use-to-report';

const NO_NUMBER = (
  <Empty
    icon="truck-outline"
    title="Add your property number"
    message="With its PIC, NAIT number or CPH, the book lists each tagged movement until you have reported it, and makes the file."
    action={{ label: 'Farm settings', onPress: () => router.navigate('/setup/farm') }}
  />
);

const NONE_LEFT = (
  <Empty
    icon="truck-check-outline"
    title="Nothing to report"
    message="When tagged animals come or go, the movement waits here until you tick it off. Its files stay on its record."
  />
);

export function MovementsScreen(): ReactElement {
  const format = useFormat();
  const { propertyNumber } = useFarm().setup.farm;
  const query = useToReport();
  const count = query.data?.length;
  return (
    <Screen
      scroll={false}
      title="Movements"
      subtitle={count ? `${format.count(count)} to report` : undefined}
    >
      <Loaded query={query}>
        {(records) =>
          records.length === 0 ? (
            propertyNumber ? (
              NONE_LEFT
            ) : (
              NO_NUMBER
            )
          ) : (
            <FlashList
              data={records}
              keyExtractor={({ id }) => id}
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item }) => (
                <View style={styles.movement}>
                  <Section>
                    <RecordRow record={item} />
                    <MovementDetails key={item.id} record={item} />
                  </Section>
                </View>
              )}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ movement: { paddingBottom: 24 } });
