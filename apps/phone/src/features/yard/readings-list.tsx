import { FlashList } from '@shopify/flash-list';
import { animalName } from '@stockbook/domain/animals/tags';
import { showGain, showWeight } from '@stockbook/domain/animals/words';
import type { RunReading } from '@stockbook/domain/animals/yard-run';
import { type ReactElement, useMemo } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { IconButton } from '@/ui/icon-button';
import { ListItem } from '@/ui/list-item';
import { AnimalTag } from '../animals/animal-tag';
import { idOf } from './race';

interface ReadingsListProps {
  readings: readonly RunReading[];
  header: ReactElement;
  onRecall: (reading: RunReading) => void;
  onRemove: (animalId: string) => Promise<void>;
}

/** Newest first. A tap brings one back into the race, to be weighed again. */
export function ReadingsList({
  readings,
  header,
  onRecall,
  onRemove,
}: ReadingsListProps): ReactElement {
  const { setup } = useFarm();
  const format = useFormat();
  return (
    <FlashList
      data={useMemo(() => [...readings].reverse(), [readings])}
      keyExtractor={idOf}
      keyboardShouldPersistTaps="always"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <ListItem
          leading={<AnimalTag animal={item.now.animal} />}
          title={animalName(item.now.animal)}
          figure={showWeight(item.weightMilli, setup, format)}
          figureDetail={showGain(item.gainMilli, setup, format)}
          onPress={() => onRecall(item)}
          trailing={
            <IconButton
              label={`Take out ${animalName(item.now.animal)}`}
              icon="close"
              onPress={() => onRemove(idOf(item))}
            />
          }
        />
      )}
    />
  );
}
