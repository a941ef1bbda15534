import { addPin, movePin } from '@stockbook/device/map/pins';
import type { MapPress } from '@stockbook/domain/map/display';
import type { Point } from '@stockbook/domain/map/geometry';
import type { Layer } from '@stockbook/domain/map/pins';
import type { MapPlace } from '@stockbook/domain/map/places';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';
import { useFarm } from '@/services/farm';
import { ask } from '@/ui/confirm';
import { toastError } from '@/ui/toast';
import type { Places } from './use-scene';

/** What the user is in the middle of, which decides what a tap on the map means. */
export type Task = { placeId?: string } & (
  | { doing: 'looking' | 'finding' | 'options' }
  | { doing: 'viewing'; pinId?: string }
  | { doing: 'movingStock' | 'listingDestinations' | 'placingPin' }
  | { doing: 'linkingPin'; at: Point }
  | { doing: 'movingPin'; pinId: string }
);

export const LOOKING: Task = { doing: 'looking' };

export interface TaskState {
  task: Task;
  setTask: (task: Task) => void;
  places: Places;
}

export interface TaskSteps {
  press: (press: MapPress) => void;
  dropPin: (placeId: string, at: Point) => void;
  moveStockTo: (toLocationId: string) => void;
}

/** Names a place to the record screens. */
export function placeParams({ type, id }: MapPlace): Record<string, string> {
  return { [type === 'location' ? 'locationId' : 'stockTypeId']: id };
}

async function openMove(
  from: MapPlace,
  toLocationId: string,
  toName = 'the new location',
): Promise<void> {
  const params = { ...placeParams(from), toLocationId };
  const choices = [
    { label: 'Move some', value: 'some' },
    { label: 'Move all', value: 'all' },
  ] as const;
  const amount =
    from.type === 'location' ? await ask({ title: `${from.name} to ${toName}`, choices }) : 'some';
  if (amount === 'all') router.navigate({ pathname: '/records/move-all', params });
  if (amount === 'some')
    router.navigate({ pathname: '/records/new', params: { kind: 'transfer', ...params } });
}

/** Android's back button gives up the task before it leaves the map. */
function useBackCancels({ task, setTask }: TaskState): void {
  const busy = task.doing !== 'looking';
  useFocusEffect(
    useCallback(() => {
      if (!busy || process.env.EXPO_OS !== 'android') return;
      const listening = BackHandler.addEventListener('hardwareBackPress', () => {
        setTask(LOOKING);
        return true;
      });
      return () => listening.remove();
    }, [busy, setTask]),
  );
}

export function useTaskSteps(state: TaskState, layer: Layer): TaskSteps {
  const { task, setTask, places } = state;
  const { farmId, device } = useFarm();
  useBackCancels(state);

  const dropPin = (placeId: string, at: Point): void => {
    setTask(LOOKING);
    addPin(device, farmId, placeId, layer, at).catch(toastError);
  };
  const moveStockTo = (toLocationId: string): void => {
    const from = places.get(task.placeId ?? '');
    setTask(LOOKING);
    if (from) void openMove(from, toLocationId, places.get(toLocationId)?.name);
  };
  const press = ({ at, placeId, pinId }: MapPress): void => {
    if (task.doing === 'placingPin') {
      if (task.placeId) dropPin(task.placeId, at);
      else setTask({ doing: 'linkingPin', at });
    } else if (task.doing === 'movingPin') {
      setTask(LOOKING);
      movePin(device, farmId, task.pinId, at).catch(toastError);
    } else if (task.doing === 'movingStock') {
      const to = places.get(placeId ?? '');
      if (to?.type === 'location' && to.id !== task.placeId) moveStockTo(to.id);
    } else {
      setTask(placeId ? { doing: 'viewing', placeId, pinId } : LOOKING);
    }
  };
  return { press, dropPin, moveStockTo };
}
