import { mergeAnimals } from '@stockbook/device/animals/merge-animals';
import { deleteAnimal } from '@stockbook/device/animals/save-animal';
import type { AnimalNow } from '@stockbook/domain/animals/herd';
import { animalName } from '@stockbook/domain/animals/tags';
import { type ReactElement, useState } from 'react';
import { useFarm } from '@/services/farm';
import { goBack } from '@/services/navigation';
import { confirm } from '@/ui/confirm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { toast } from '@/ui/toast';
import { FindAnimalSheet } from './find-animal-sheet';
import { ReplaceTagSheet } from './replace-tag-sheet';

export function AnimalUpkeep({ now: { animal, status } }: { now: AnimalNow }): ReactElement {
  const { farmId, device } = useFarm();
  const [opened, open] = useState<'tag' | 'merge'>();
  const name = animalName(animal);
  const close = (): void => open(undefined);

  const merge = async ({ animal: other }: AnimalNow): Promise<void> => {
    const question = {
      title: `Is ${animalName(other)} the same animal as ${name}?`,
      message: `Its records and tags become ${name}’s. This cannot be undone.`,
      action: 'Merge',
    };
    if (!(await confirm(question))) return;
    await mergeAnimals(device, farmId, other.id, animal.id);
    toast('Merged');
  };
  const remove = async (): Promise<void> => {
    if (!(await confirm({ title: `Delete ${name}?`, action: 'Delete', destructive: true }))) return;
    await deleteAnimal(device, farmId, animal.id);
    goBack();
  };

  return (
    <Section>
      <ListItem
        icon="swap-horizontal"
        title="Replace a tag"
        detail="The old one still finds it"
        onPress={() => open('tag')}
      />
      <ListItem
        icon="call-merge"
        title="Merge"
        detail="If it is in the book twice"
        onPress={() => open('merge')}
      />
      {status === 'unplaced' && (
        <ListItem icon="trash-can-outline" colour="red" title="Delete animal" onPress={remove} />
      )}
      {opened === 'tag' && <ReplaceTagSheet animal={animal} onClose={close} />}
      {opened === 'merge' && (
        <FindAnimalSheet
          title="Its other entry"
          exceptId={animal.id}
          onPick={merge}
          onClose={close}
        />
      )}
    </Section>
  );
}
