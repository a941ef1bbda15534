import { speciesOfferDeclined } from '@stockbook/device/setup/traits';
import { hasSpeciesToOffer } from '@stockbook/domain/species/propose';
import type { ReactElement } from 'react';
import { useDevice } from '@/services/device';
import { useFarm, useFarmSummary } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { IconButton } from '@/ui/icon-button';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';

/** For a farm with stock and no species, until it takes the offer or puts it away. */
export function SpeciesOffer(): ReactElement | null {
  const { store } = useDevice();
  const { farmId, setup } = useFarm();
  const { head } = useFarmSummary();
  const declined = speciesOfferDeclined(farmId);
  const enabled =
    head > 0 &&
    !setup.stockTypes.some(({ species }) => species) &&
    hasSpeciesToOffer(setup.stockTypes);
  const { data: open, refetch } = useFarmQuery(
    ['speciesOffer'],
    async () => !(await store.read((sql) => declined.read(sql))),
    { enabled },
  );
  if (!enabled || !open) return null;
  const decline = async (): Promise<void> => {
    await store.write((sql) => declined.write(sql, true));
    await refetch();
  };
  return (
    <Section>
      <ListItem
        icon="grass"
        title="See what your farm carries"
        detail="Check the suggested species and stock units"
        href="/setup/species"
        trailing={<IconButton label="No thanks" icon="close" onPress={decline} />}
      />
    </Section>
  );
}
