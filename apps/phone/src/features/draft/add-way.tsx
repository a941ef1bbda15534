import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/ui/chips';
import { Field } from '@/ui/field';
import type { Option } from '@/ui/option';
import { PickerChip } from '@/ui/picker-sheet';
import { useNewLocation } from '../records/fields/use-creations';

const MOST_OFFERED = 16;

interface AddWayProps {
  label: string;
  /** Where the stock is now. */
  fromId: string;
  /** The other places, the likeliest first. */
  places: readonly Option[];
  onAdd: (toLocationId: string) => void;
}

/** One tap on a place sends a way there. */
export function AddWay({ label, fromId, places, onAdd }: AddWayProps): ReactElement {
  const create = useNewLocation();
  return (
    <Field label={label}>
      <ChipRow>
        <Chip label="Stay here" icon="map-marker-outline" onPress={() => onAdd(fromId)} />
        {places.slice(0, MOST_OFFERED).map(({ value, label: name }) => (
          <Chip key={value} label={name} onPress={() => onAdd(value)} />
        ))}
        <PickerChip
          label="Somewhere else"
          icon="dots-horizontal"
          title={label}
          options={places}
          value={undefined}
          create={create}
          onChange={onAdd}
        />
      </ChipRow>
    </Field>
  );
}
