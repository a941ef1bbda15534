import type { AnimalNow } from '@stockbook/domain/animals/herd';
import { type ReactElement, useMemo } from 'react';
import { type Action, Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { AnimalList } from './animal-list';
import { useAnimalList } from './use-animal-list';

interface FindAnimalSheetProps {
  title: string;
  /** The animal that is asking. */
  exceptId?: string;
  onPick: (now: AnimalNow) => unknown;
  /** A use for the search's own words, where the animal may not be in the book. */
  typed?: { label: (text: string) => string; onUse: (text: string) => void };
  /** Offered while nothing is typed. */
  otherwise?: Action;
  onClose: () => void;
}

export function FindAnimalSheet(props: FindAnimalSheetProps): ReactElement {
  const { title, exceptId, onPick, typed, otherwise, onClose } = props;
  const listing = useAnimalList({});
  const animals = useMemo(
    () => listing.animals.filter(({ animal }) => animal.id !== exceptId),
    [listing.animals, exceptId],
  );
  const text = listing.query.search?.trim();
  const own =
    text && typed ? { label: typed.label(text), onPress: () => typed.onUse(text) } : otherwise;
  const takeOwn = (): void => {
    own?.onPress();
    onClose();
  };
  return (
    <Sheet
      tall
      scroll={false}
      title={title}
      onClose={onClose}
      footer={own && <Button variant="secondary" label={own.label} onPress={takeOwn} />}
    >
      <AnimalList
        {...listing}
        animals={animals}
        search={{ autoFocus: true, onSubmitEditing: text && typed ? takeOwn : undefined }}
        onPick={async (now) => {
          await onPick(now);
          onClose();
        }}
      />
    </Sheet>
  );
}
