import { FlashList } from '@shopify/flash-list';
import { animalName } from '@stockbook/domain/animals/tags';
import { showGain, showWeight, withheldWords } from '@stockbook/domain/animals/words';
import type { RunReading } from '@stockbook/domain/animals/yard-run';
import { memo, type ReactElement, useMemo } from 'react';
import { useFarm } from '@/services/farm';
import { useToday } from '@/services/today';
import { IconButton } from '@/ui/icon-button';
import { ListItem, type ListItemProps } from '@/ui/list-item';
import { AnimalTag } from '../animals/animal-tag';
import { idOf } from './race';

type ReadingRowProps = Pick<ListItemProps, 'onPress' | 'trailing'> & { reading: RunReading };

export const ReadingRow = memo(function ReadingRow({
  reading,
  ...row
}: ReadingRowProps): ReactElement {
  const { setup, format } = useFarm();
  const [withheld] = withheldWords(reading.now, useToday(), format);
  return (
    <ListItem
      {...row}
      leading={<AnimalTag animal={reading.now.animal} />}
      title={animalName(reading.now.animal)}
      detail={withheld}
      colour={withheld ? 'amber' : undefined}
      figure={showWeight(reading.weightMilli, setup, format)}
      figureDetail={showGain(reading.gainMilli, setup, format)}
    />
  );
});

interface ReadingsListProps {
  readings: readonly RunReading[];
  header: ReactElement;
  onRecall: (reading: RunReading) => void;
  onRemove: (reading: RunReading) => Promise<void>;
}

/** Newest first. A tap brings one back into the race, to be weighed again. */
export function ReadingsList({
  readings,
  header,
  onRecall,
  onRemove,
}: ReadingsListProps): ReactElement {
  return (
    <FlashList
      data={useMemo(() => [...readings].reverse(), [readings])}
      keyExtractor={idOf}
      keyboardShouldPersistTaps="always"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <ReadingRow
          reading={item}
          onPress={() => onRecall(item)}
          trailing={
            <IconButton
              label={`Take out ${animalName(item.now.animal)}`}
              icon="close"
              onPress={() => onRemove(item)}
            />
          }
        />
      )}
    />
  );
}
