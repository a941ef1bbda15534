import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useFormat } from '@/services/device';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { AnimalJobs } from './animal-jobs';
import { AnimalList } from './animal-list';
import { useAnimalList } from './use-animal-list';

const addAnimal = (): void => router.navigate('/animals/edit');

const YARD_RUN = (
  <Button icon="contactless-payment" label="Yard run" onPress={() => router.navigate('/yard')} />
);

export function AnimalsScreen(): ReactElement {
  const format = useFormat();
  const listing = useAnimalList({ status: 'onHand' });
  const herd = listing.herd.data;
  const [ids, setIds] = useState<ReadonlySet<string>>();

  if (herd?.all.length === 0) {
    return (
      <Screen title="Animals" footer={YARD_RUN}>
        <Empty
          icon="contactless-payment"
          title="No tagged animals yet"
          message="Put a mob through a yard run, and each tag that you scan or type becomes an animal, with its own weights, treatments and moves."
          action={{ label: 'Add one by hand', onPress: addAnimal }}
        />
        <Button
          variant="quiet"
          label="Import a herd list or a scale’s file"
          onPress={() => router.navigate('/import')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      title={ids ? `${format.count(ids.size)} ticked` : 'Animals'}
      actions={
        ids ? (
          <Button variant="quiet" label="Done" onPress={() => setIds(undefined)} />
        ) : (
          <Button
            variant="quiet"
            icon="plus"
            label="Add"
            spokenLabel="Add an animal"
            onPress={addAnimal}
          />
        )
      }
      footer={
        ids ? <AnimalJobs animals={[...ids].flatMap((id) => herd?.get(id) ?? [])} /> : YARD_RUN
      }
    >
      <AnimalList
        {...listing}
        selection={ids && { ids, onChange: setIds }}
        action={{ label: 'Select', onPress: () => setIds(new Set()) }}
      />
    </Screen>
  );
}
