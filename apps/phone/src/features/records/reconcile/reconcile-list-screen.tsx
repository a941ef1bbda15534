import type { UnreconciledTrade } from '@stockbook/device/records/unreconciled';
import { COUNT_CAP, type FarmSummary } from '@stockbook/device/store/farm-summary';
import { describeRecord } from '@stockbook/domain/records/describe';
import { KINDS } from '@stockbook/domain/records/kinds';
import { sumOf } from '@stockbook/domain/values/decimal';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFarms, useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Badge } from '@/ui/badge';
import { Block } from '@/ui/block';
import { PagedList } from '@/ui/paged-list';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { Empty } from '@/ui/states';
import { SecondLine } from '../list/record-row';
import { useUnreconciled } from './use-unreconciled';

function TradeRow({
  record,
  setup,
  namesFarm,
}: UnreconciledTrade & { namesFarm: boolean }): ReactElement {
  const format = useFormat();
  const { title, amount = 'No price yet' } = describeRecord(record, setup, format);
  const open = (): void => router.navigate(`/reconcile/${record.id}?farmId=${setup.farm.id}`);
  return (
    <ListItem icon={KINDS[record.kind].icon} title={title} value={amount} onPress={open}>
      <SecondLine
        parts={[format.day(record.date), setup.contact(record.contactId)?.name, record.reference]}
      />
      {namesFarm && <Badge icon="barn" label={setup.farm.name} />}
    </ListItem>
  );
}

function waitingOn(farms: readonly FarmSummary[]): string {
  const count = sumOf(farms, (farm) => farm.unreconciled);
  return count < COUNT_CAP ? String(count) : `${COUNT_CAP - 1}+`;
}

export function ReconcileListScreen({ allFarms }: { allFarms: boolean }): ReactElement {
  const { farmId } = useFarm();
  const all = useFarms();
  const scopes = { all, open: all.filter(({ farm }) => farm.id === farmId) };
  const [scope, setScope] = useState<keyof typeof scopes>(allFarms ? 'all' : 'open');
  const farmIds = scopes[scope].map(({ farm }) => farm.id);
  const pages = useUnreconciled(farmIds);

  return (
    <Screen title="Reconcile" subtitle="Check each against its docket" scroll={false}>
      {all.length > 1 && (
        <Block style={styles.scopes}>
          <Segmented
            hideLabel
            label="Farms to show"
            options={[
              { value: 'open', label: `This farm (${waitingOn(scopes.open)})` },
              { value: 'all', label: `All farms (${waitingOn(all)})` },
            ]}
            value={scope}
            onChange={setScope}
          />
        </Block>
      )}
      <PagedList
        key={scope}
        pages={pages}
        data={pages.data?.pages.flatMap((page) => page.trades)}
        keyExtractor={({ record, setup }) => `${setup.farm.id}/${record.id}`}
        renderItem={({ item }) => <TradeRow {...item} namesFarm={farmIds.length > 1} />}
        ListHeaderComponent={<Section />}
        empty={
          <Empty
            icon="check-decagram-outline"
            title="Nothing to reconcile"
            message="Purchases and sales wait here until you have checked them against the receipt or waybill."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ scopes: { paddingBottom: 12 } });
