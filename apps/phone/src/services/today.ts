import { type Day, localDay } from '@stockbook/domain/values/day';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from './services';

export function watchClock(listener: () => void): () => void {
  const timer = setInterval(listener, 30_000);
  const waking = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** Moves on at midnight, so that ages and withholding stay right in an app left open. */
export function useToday(): Day {
  const { now } = useServices();
  return useSyncExternalStore(watchClock, () => localDay(now()));
}
