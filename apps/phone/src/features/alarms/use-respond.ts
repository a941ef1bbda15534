import { linkedRecordId } from '@stockbook/device/alarms/alarms';
import { router, useSegments } from 'expo-router';
import { use, useCallback, useEffect, useState } from 'react';
import type { AlarmResponse } from '@/platform/notifier-types';
import { useDevice } from '@/services/device';
import { FarmContext, useSwitchFarm } from '@/services/farm';
import { goHome } from '@/services/navigation';
import { toast, toastError } from '@/ui/toast';
import { silence } from './alarm-state';
import { pressButton } from './buttons';

interface Destination {
  farmId: string;
  path: string;
}

/** Shows a screen of any farm, once that farm is the open one. */
function useOpenInFarm(): (destination: Destination) => void {
  const switchFarm = useSwitchFarm();
  const openFarmId = use(FarmContext)?.farmId;
  const onTabs = useSegments()[0] === '(tabs)';
  const [destination, setDestination] = useState<Destination>();
  useEffect(() => {
    if (!destination) return;
    if (destination.farmId === openFarmId) {
      setDestination(undefined);
      router.navigate(destination.path);
    } else if (onTabs || !openFarmId) {
      switchFarm(destination.farmId).catch((error: unknown) => {
        setDestination(undefined);
        toastError(error);
      });
    } else {
      // The other farm's screens close first, or a form left open would be saved to this one.
      goHome();
    }
  }, [destination, openFarmId, onTabs, switchFarm]);
  return setDestination;
}

/** Does what was asked of an alarm that rang, whichever farm it belongs to. */
export function useRespond(): (response: AlarmResponse) => Promise<void> {
  const device = useDevice();
  const openInFarm = useOpenInFarm();
  return useCallback(
    async ({ farmId, alarmId, action }) => {
      if (action !== 'open') {
        toast(await pressButton(device, { farmId, alarmId, action }));
      } else {
        const recordId = await linkedRecordId(device, farmId, alarmId);
        openInFarm({ farmId, path: recordId ? `/records/${recordId}` : '/alarms' });
      }
      silence(alarmId);
    },
    [device, openInFarm],
  );
}
