import type { Point } from '@stockbook/domain/map/geometry';
import { refuse } from '@stockbook/domain/values/refusal';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const GIVE_UP_MS = 30_000;

/** Asked for once, when the user wants it. It is never stored or sent. */
export async function currentPosition(): Promise<Point> {
  if (!(await requestForegroundPermissionsAsync()).granted)
    refuse('', 'Allow location for Stock Book in Settings.');
  const position = await Promise.race([
    getCurrentPositionAsync({ accuracy: Accuracy.High }).catch(() => undefined),
    new Promise<undefined>((giveUp) => setTimeout(() => giveUp(undefined), GIVE_UP_MS)),
  ]);
  const { longitude, latitude } =
    position?.coords ?? refuse('', 'No position yet. Try again in the open.');
  return [longitude, latitude];
}
