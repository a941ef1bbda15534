import { readMapPlaces } from '@stockbook/device/map/places';
import {
  type MapPreferences,
  readMapPreferences,
  saveMapPreferences,
} from '@stockbook/device/map/preferences';
import { areaUnitOf } from '@stockbook/domain/map/area';
import { describeLand } from '@stockbook/domain/map/place-words';
import { type ReactElement, useState } from 'react';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { useToday } from '@/services/today';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { Loading } from '@/ui/states';
import { WaitingScreen } from '@/ui/waiting-screen';
import { FarmMap } from './farm-map';
import { MapOptions } from './map-options';
import { LOOKING, type Task } from './task';
import { useBase } from './use-base';
import type { Places } from './use-scene';

function LoadedMap({ places, stored }: { places: Places; stored: MapPreferences }): ReactElement {
  const { farmId, setup, device } = useFarm();
  // A choice shows at once, and holds until the stored preferences are next read.
  const [chosen, setChosen] = useState({ over: places, preferences: stored });
  const preferences = chosen.over === places ? chosen.preferences : stored;
  const [task, setTask] = useState<Task>(LOOKING);
  const farmBase = useBase(preferences.layer);
  const { base } = farmBase;
  const prefer = (changed: MapPreferences): void => {
    const all = { ...preferences, ...changed };
    setChosen({ over: places, preferences: all });
    // A full disk must not stop anyone from looking at the map another way.
    saveMapPreferences(device, farmId, all).catch(() => undefined);
  };
  return (
    <Screen
      title={setup.farm.name}
      subtitle={describeLand(places.values(), areaUnitOf(setup.farm), device.format) || 'Farm map'}
      scroll={false}
      actions={
        <>
          <IconButton
            label="Find a paddock"
            icon="magnify"
            onPress={() => setTask({ doing: 'finding' })}
          />
          <IconButton
            label="Map options"
            icon="layers-outline"
            onPress={() => setTask({ doing: 'options' })}
          />
        </>
      }
    >
      {base ? (
        <FarmMap
          {...farmBase}
          {...{ base, places, task, setTask, prefer }}
          shadeBy={preferences.shadeBy ?? 'stocking'}
        />
      ) : (
        <Loading label="Opening the farm image" />
      )}
      {task.doing === 'options' && (
        <MapOptions {...farmBase} prefer={prefer} onClose={() => setTask(LOOKING)} />
      )}
    </Screen>
  );
}

export function MapScreen(): ReactElement {
  const query = useFarmQuery(
    ['map', useToday()],
    async (device, farmId) => ({
      places: await readMapPlaces(device, farmId),
      stored: await readMapPreferences(device, farmId),
    }),
    { keepPrevious: true },
  );
  if (query.data) return <LoadedMap {...query.data} />;
  return <WaitingScreen title="Map" query={query} />;
}
