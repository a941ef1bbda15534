import { showNewDay } from '@stockbook/device/device';
import { workWhileIdle } from '@stockbook/device/idle-work';
import { useEffect, useRef } from 'react';
import { useDevice } from '@/services/device';
import { useToday } from '@/services/today';
import { toastError } from '@/ui/toast';

/** Turns the day, and derives in idle time what a restore or a change has left for later. */
export function StockUpkeep(): null {
  const device = useDevice();
  const today = useToday();
  const shownDay = useRef(today);
  useEffect(() => {
    if (shownDay.current !== today) showNewDay(device).catch(toastError);
    shownDay.current = today;
  }, [device, today]);

  useEffect(() => {
    let working: AbortController | undefined;
    const restart = (): void => {
      working?.abort();
      working = new AbortController();
      // On a full disk, reports, searches and old dates are only slower.
      workWhileIdle(device, working.signal).catch(() => undefined);
    };
    restart();
    const unsubscribe = device.workingSet.subscribe(restart);
    return () => {
      working?.abort();
      unsubscribe();
    };
  }, [device]);
  return null;
}
