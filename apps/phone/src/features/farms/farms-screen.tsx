import { plural } from '@stockbook/domain/values/format';
import { router } from 'expo-router';
import { type ReactElement, use, useState } from 'react';
import { useFarms } from '@/services/device';
import { FarmContext, useSwitchFarm } from '@/services/farm';
import { startAt } from '@/services/navigation';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { LONG_LIST, matching } from '@/ui/search';
import { Section } from '@/ui/section';
import { Empty } from '@/ui/states';
import { SearchField } from '@/ui/text-field';
import { RestorableFarms, useRestorableFarms } from '../backup/restorable-farms';
import { FarmRow } from './farm-row';

export function FarmsScreen(): ReactElement {
  const farms = useFarms();
  const openFarmId = use(FarmContext)?.farmId;
  const switchFarm = useSwitchFarm();
  const [search, setSearch] = useState('');
  const found = matching(farms, search, ({ farm }) => farm.name);
  const none = farms.length === 0;
  const restorable = useRestorableFarms();
  const newAccount = none && restorable.farms.length === 0;

  const open = async (farmId: string): Promise<void> => {
    await switchFarm(farmId);
    startAt('/');
  };

  return (
    <Screen
      title="Farms"
      subtitle={none ? undefined : `${farms.length} ${plural(farms.length, 'farm')} on this device`}
      back={openFarmId !== undefined}
      actions={
        !openFarmId && (
          <Button
            label="Account"
            icon="account-circle-outline"
            variant="quiet"
            onPress={() => router.navigate('/account')}
          />
        )
      }
      footer={
        <Button
          label={newAccount ? 'Create your first farm' : 'New farm'}
          icon="plus"
          onPress={() => router.navigate('/farms/new')}
        />
      }
    >
      {farms.length > LONG_LIST && (
        <Block>
          <SearchField label="Search farms" value={search} onChange={setSearch} />
        </Block>
      )}
      {found.length > 0 && (
        <Section>
          {found.map((summary) => (
            <FarmRow
              key={summary.farm.id}
              summary={summary}
              open={summary.farm.id === openFarmId}
              onPress={() => open(summary.farm.id)}
            />
          ))}
        </Section>
      )}
      <RestorableFarms {...restorable} onRestored={open} />
      {newAccount && (
        <Empty
          icon="barn"
          title="No farms yet"
          message="Give your farm a name, and you can be recording stock in a minute."
        />
      )}
      {!none && found.length === 0 && (
        <Empty
          icon="magnify"
          title="No farm by that name"
          message="Check the spelling, or try fewer letters."
        />
      )}
    </Screen>
  );
}
