import type { Place } from '@stockbook/domain/ledger/placement';
import { type ReactElement, useState } from 'react';
import { useFormat } from '@/services/device';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { toastError } from '@/ui/toast';
import { AnimalList } from './animal-list';
import type { FormList } from './form-list';
import { useAnimalList } from './use-animal-list';

interface PickSheetProps {
  list: FormList;
  place: Place | undefined;
  onClose: () => void;
}

export function PickSheet({ list, place, onClose }: PickSheetProps): ReactElement {
  const listing = useAnimalList(place ? { ...place, status: 'onHand' } : {});
  const [listed] = useState(() => new Map(list.get().map((reading) => [reading.id, reading])));
  const [ids, setIds] = useState<ReadonlySet<string>>(() => new Set(listed.keys()));
  const done = (): void => {
    try {
      list.set([...ids].map((id) => listed.get(id) ?? { id }));
      onClose();
    } catch (error) {
      toastError(error);
    }
  };
  const footer = <Button label={`Done, ${useFormat().count(ids.size)} ticked`} onPress={done} />;
  return (
    <Sheet tall scroll={false} title="Which animals?" onClose={done} footer={footer}>
      <AnimalList {...listing} selection={{ ids, onChange: setIds }} />
    </Sheet>
  );
}
