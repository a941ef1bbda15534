import { showNewDay } from '@stockbook/device/device';
import { fillOldCheckpoints } from '@stockbook/device/ledger/whole-farm';
import { useEffect, useRef } from 'react';
import { useDevice } from '@/services/device';
import { useToday } from '@/services/today';
import { toastError } from '@/ui/toast';

/** After any change, and between years, so that it keeps out of the user's way. */
const QUIET_MS = 3000;

/** Turns the day, and fills in the old checkpoints that a restore or an upgrade left for later. */
export function StockUpkeep(): null {
  const device = useDevice();
  const today = useToday();
  const shownDay = useRef(today);
  useEffect(() => {
    if (shownDay.current !== today) showNewDay(device).catch(toastError);
    shownDay.current = today;
  }, [device, today]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;
    const fill = async (): Promise<void> => {
      if (await fillOldCheckpoints(device.store)) schedule();
    };
    const schedule = (): void => {
      clearTimeout(timer);
      if (stopped) return;
      // On a full disk, old dates are only slower to read.
      timer = setTimeout(() => void fill().catch(() => undefined), QUIET_MS);
    };
    schedule();
    const unsubscribe = device.workingSet.subscribe(schedule);
    return () => {
      stopped = true;
      clearTimeout(timer);
      unsubscribe();
    };
  }, [device]);
  return null;
}
