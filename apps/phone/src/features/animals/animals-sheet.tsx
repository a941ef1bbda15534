import { FlashList } from '@shopify/flash-list';
import type { AnimalNow } from '@stockbook/domain/animals/herd';
import type { ReactElement } from 'react';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { AnimalRow, openAnimal } from './animal-row';

interface AnimalsSheetProps {
  title: string;
  animals: readonly AnimalNow[];
  onClose: () => void;
}

export function AnimalsSheet({ title, animals, onClose }: AnimalsSheetProps): ReactElement {
  const open = (now: AnimalNow): void => {
    onClose();
    openAnimal(now);
  };
  return (
    <Sheet tall scroll={false} title={title} onClose={onClose}>
      <Section />
      <FlashList
        data={animals}
        keyExtractor={({ animal }) => animal.id}
        renderItem={({ item }) => <AnimalRow now={item} onPress={() => open(item)} />}
      />
    </Sheet>
  );
}
