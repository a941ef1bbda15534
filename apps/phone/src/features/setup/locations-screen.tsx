import { areaUnitOf, describeArea } from '@stockbook/domain/map/area';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Empty } from '@/ui/states';
import { NamedList } from './named-list';

export function LocationsScreen(): ReactElement {
  const { farm, locations } = useFarm().setup;
  const format = useFormat();
  return (
    <NamedList
      title="Locations"
      noun="location"
      parentType="location"
      path="/setup/locations"
      items={[...locations].sort((a, b) => Number(a.offFarm ?? false) - Number(b.offFarm ?? false))}
      groupOf={({ offFarm }) => (offFarm ? 'Off the farm' : 'In use')}
      describe={({ areaSquareMetres }) =>
        areaSquareMetres ? { value: describeArea(areaSquareMetres, areaUnitOf(farm), format) } : {}
      }
      empty={
        <Empty
          icon="gate"
          title="No locations yet"
          message="Add your paddocks, pens and sheds to see where stock is. Until then it is all simply on the farm."
          action={{
            label: 'Import them from a map file',
            onPress: () => router.navigate('/boundaries'),
          }}
        />
      }
    />
  );
}
