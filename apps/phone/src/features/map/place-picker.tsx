import { paddockAt } from '@stockbook/domain/map/display';
import { describeDays, mainAmount, stockNames } from '@stockbook/domain/map/place-words';
import type { MapPlace } from '@stockbook/domain/map/places';
import type { MapScene } from '@stockbook/domain/map/scene';
import type { Format } from '@stockbook/domain/values/format';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useFormat } from '@/services/device';
import { ListItem } from '@/ui/list-item';
import type { Option } from '@/ui/option';
import { PickerSheet } from '@/ui/picker-sheet';
import { Section } from '@/ui/section';
import { useNewLocation } from '../records/fields/use-creations';
import { LOOKING, type TaskState, type TaskSteps } from './task';

function optionOf(place: MapPlace, format: Format): Option {
  const { id, type, name, grazing } = place;
  const held = stockNames(place).join(', ');
  const rest = grazing?.state === 'rested' ? `Rested ${describeDays(grazing, format)}` : undefined;
  return {
    value: id,
    label: name,
    detail: type === 'stockType' ? 'Stock type, on the whole farm' : held || rest,
    figure: held ? format.quantity(mainAmount(place).quantityMilli) : undefined,
  };
}

/** Beside the map at a desk. */
export function PlaceList({ places, setTask }: Omit<TaskState, 'task'>): ReactElement {
  const format = useFormat();
  return (
    <FlatList
      data={[...places.values()].filter(({ type }) => type === 'location')}
      ListHeaderComponent={<Section />}
      renderItem={({ item }) => {
        const { label, detail, figure } = optionOf(item, format);
        const view = (): void => setTask({ doing: 'viewing', placeId: item.id });
        return <ListItem title={label} {...{ detail, figure }} onPress={view} />;
      }}
    />
  );
}

/** The list that a task needs, if it needs one. */
export function PlacePicker({
  task,
  setTask,
  places,
  steps,
  scene,
}: TaskState & { steps: TaskSteps; scene: MapScene }): ReactElement | null {
  const format = useFormat();
  const create = useNewLocation();
  const optionsOf = (wanted: (place: MapPlace) => boolean): Option[] =>
    [...places.values()].filter(wanted).map((place) => optionOf(place, format));
  const otherLocations = (): Option[] =>
    optionsOf(({ type, id }) => type === 'location' && id !== task.placeId);
  const shared = { value: undefined, onClose: () => setTask(LOOKING) };

  switch (task.doing) {
    case 'finding':
      return (
        <PickerSheet
          {...shared}
          title="Find a paddock"
          options={otherLocations()}
          onChange={(placeId: string) => setTask({ doing: 'viewing', placeId })}
        />
      );
    case 'listingDestinations':
      return (
        <PickerSheet
          {...shared}
          title="Move to"
          options={otherLocations()}
          create={create}
          onChange={steps.moveStockTo}
        />
      );
    case 'linkingPin': {
      const within = paddockAt(scene, task.at);
      const options = [
        ...optionsOf(({ id }) => id === within),
        ...optionsOf(({ id }) => id !== within),
      ];
      return (
        <PickerSheet
          {...shared}
          title="Link the pin to"
          options={options}
          create={create}
          onChange={(placeId) => steps.dropPin(placeId, task.at)}
        />
      );
    }
    default:
      return null;
  }
}
