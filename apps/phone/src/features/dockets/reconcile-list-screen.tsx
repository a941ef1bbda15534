import type { UnreconciledDocket } from '@stockbook/device/records/unreconciled';
import { cappedCount } from '@stockbook/device/store/farm-summary';
import { sumOf } from '@stockbook/domain/values/decimal';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFarms } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Badge } from '@/ui/badge';
import { Block } from '@/ui/block';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { Empty } from '@/ui/states';
import { DocketRow } from './docket-row';
import { useUnreconciled } from './use-unreconciled';

function WaitingRow({
  namesFarm,
  ...docket
}: UnreconciledDocket & { namesFarm: boolean }): ReactElement {
  const { farm } = docket.setup;
  return (
    <DocketRow {...docket} href={`/reconcile/${docket.lines[0].id}?farmId=${farm.id}`}>
      {namesFarm && <Badge icon="barn" label={farm.name} />}
    </DocketRow>
  );
}

export function ReconcileListScreen({ allFarms }: { allFarms: boolean }): ReactElement {
  const { farmId, format } = useFarm();
  const all = useFarms();
  const scopes = { all, open: all.filter(({ farm }) => farm.id === farmId) };
  const [scope, setScope] = useState<keyof typeof scopes>(allFarms ? 'all' : 'open');
  const farmIds = scopes[scope].map(({ farm }) => farm.id);
  const waitingOn = (farms: typeof all): string =>
    cappedCount(
      sumOf(farms, (farm) => farm.unreconciled),
      format,
    );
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
        data={pages.data?.pages.flatMap((page) => page.dockets)}
        keyExtractor={({ lines, setup }) => `${setup.farm.id}/${lines[0].id}`}
        renderItem={({ item }) => <WaitingRow {...item} namesFarm={farmIds.length > 1} />}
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
