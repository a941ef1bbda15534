import type { Herd } from '@stockbook/domain/animals/herd';
import type { Place } from '@stockbook/domain/ledger/placement';
import { type ReactElement, useState } from 'react';
import { useFormat } from '@/services/device';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { toastError } from '@/ui/toast';
import { createRace } from '../yard/race';
import { RaceView } from '../yard/race-view';
import { useIsShort } from '../yard/use-is-short';
import type { FormList } from './form-list';
import { useHerd } from './use-herd';

interface ScanSheetProps {
  list: FormList;
  place: Place | undefined;
  weighs: boolean;
  onClose: () => void;
}

function Scanning({
  list,
  place,
  weighs,
  onClose,
  herd,
}: ScanSheetProps & { herd: Herd }): ReactElement {
  const format = useFormat();
  const short = useIsShort();
  const [race] = useState(() => {
    const readings = list.get().flatMap(({ id, weightMilli }) => {
      const now = herd.get(id);
      return now ? { now, isNew: false, weightMilli } : [];
    });
    return createRace(list, { readings, weighs, format });
  });
  const close = (): void => void race.finish().then(onClose, toastError);
  return (
    <Sheet
      tall
      scroll={false}
      title="Scan tags"
      onClose={close}
      footer={!short && <Button variant="secondary" label="Done" onPress={close} />}
    >
      <RaceView race={race} place={place} />
    </Sheet>
  );
}

/** The yard run's reader and pad, for the animals of one record. */
export function ScanSheet(props: ScanSheetProps): ReactElement {
  return <Loaded query={useHerd()}>{(herd) => <Scanning {...props} herd={herd} />}</Loaded>;
}
