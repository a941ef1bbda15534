import { AlarmClock } from '@stockbook/device/alarms/alarm-clock';
import type { Ring } from '@stockbook/domain/alarms/rings';
import { type ReactElement, useEffect } from 'react';
import { AppState } from 'react-native';
import { notifier } from '@/platform/notifier';
import { useDevice } from '@/services/device';
import { toastError } from '@/ui/toast';
import { useSession } from '../account/session-context';
import { permission, refreshPermission, ringing, silence } from './alarm-state';
import { RingingCard } from './ringing-card';
import { useRespond } from './use-respond';

function ring(due: Ring): void {
  notifier.announce(due);
  silence(due.alarmId);
  // A browser's notification can be hidden without the page knowing, so it is never the only sign.
  const systemRings = notifier.ringsWhileClosed && permission.get() === 'granted';
  if (!systemRings) ringing.set([...ringing.get(), due]);
}

/** Keeps the system's notifications in step with the account's alarms, and answers taps on them. */
export function AlarmWorker(): ReactElement {
  const device = useDevice();
  const { stored } = useSession().session;
  const respond = useRespond();

  useEffect(() => {
    const signedIn = (): string | undefined => stored.current()?.accountId;
    const accountId = signedIn();
    const clock = new AlarmClock(device, { schedule: notifier.schedule, ring });
    const stopWatching = permission.subscribe(() => void clock.topUp());
    const waking = AppState.addEventListener('change', (state) => {
      if (state === 'active') void Promise.all([refreshPermission(), clock.topUp()]);
    });
    void refreshPermission();
    return () => {
      clock.stop();
      stopWatching();
      waking.remove();
      ringing.set([]);
      // Closing the app unmounts this too, and then the alarms must stay.
      if (signedIn() !== accountId) void notifier.clear();
    };
  }, [device, stored]);
  useEffect(
    () => notifier.onResponse((response) => void respond(response).catch(toastError)),
    [respond],
  );

  return <RingingCard respond={respond} />;
}
