import { registerPage } from '@stockbook/device/records/read-treatments';
import { recordTitle } from '@stockbook/domain/records/describe';
import {
  describeMark,
  describeTreated,
  type MarkedSale,
  type RegisterEntry,
} from '@stockbook/domain/reports/treatments';
import type { Day } from '@stockbook/domain/values/day';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useFarmRevision } from '@/services/farm-query';
import { usePages } from '@/services/paged-query';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { ListItem } from '@/ui/list-item';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Empty } from '@/ui/states';
import { formFor } from '../records/jobs';
import { TreatmentRow } from './treatment-row';
import { WithheldNow } from './withheld-now';

function RegisterRow({ entry }: { entry: RegisterEntry }): ReactElement {
  const { setup, format } = useFarm();
  const { head, stock, location } = describeTreated(entry, setup);
  const words = [
    head > 0 ? `${format.count(head)} ${stock}` : stock,
    entry.mob,
    setup.locations.length > 0 && location,
    entry.treated.length === 0 && 'none on hand',
  ];
  return <TreatmentRow treatment={entry} stock={words} />;
}

function SaleRow({ sale }: { sale: MarkedSale }): ReactElement {
  const format = useFormat();
  return (
    <ListItem
      title={recordTitle(sale, useFarm().setup, format)}
      detail={sale.withheld.products.map(({ product }) => product).join(', ')}
      value={format.day(sale.date)}
      onPress={() => router.push(`/records/${sale.id}`)}
    >
      <Badge status={sale.stayed ? 'neutral' : 'attention'} label={describeMark(sale)} />
    </ListItem>
  );
}

function Heading(): ReactElement {
  return (
    <View style={styles.heading}>
      <WithheldNow />
      <Section title="Treatment register" />
    </View>
  );
}

export function HealthScreen(): ReactElement {
  const { farmId, device } = useFarm();
  const pages = usePages(['register', farmId], useFarmRevision(), (upTo: Day | undefined) =>
    registerPage(device, farmId, upTo),
  );
  const entries = pages.data?.pages.flatMap((page) => page.entries) ?? [];
  const report = (
    <Button label="Report" variant="quiet" onPress={() => router.navigate('/reports/treatments')} />
  );
  return (
    <Screen
      title="Health"
      scroll={false}
      actions={entries.length > 0 && report}
      footer={
        <Button
          label="Record a treatment"
          icon="needle"
          onPress={() => router.navigate(formFor('treatment', { then: 'back' }))}
        />
      }
    >
      <PagedList
        pages={pages}
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          'stayed' in item ? <SaleRow sale={item} /> : <RegisterRow entry={item} />
        }
        ListHeaderComponent={Heading}
        empty={
          <Empty
            icon="needle"
            title="No treatments yet"
            message="Record each drench, dip or injection with its withholding days. You will be warned before selling that stock, wherever it has moved."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: 16 } });
