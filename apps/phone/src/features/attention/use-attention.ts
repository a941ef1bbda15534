import {
  countRefused,
  readRefused,
  type RefusedChange,
} from '@stockbook/device/attention/refused-rows';
import { readFarm } from '@stockbook/device/device';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { useToday } from '@/services/today';
import type { ListItemProps } from '@/ui/list-item';
import { useBackupState } from '../backup/backups-context';
import { type Listing, MOST_SHOWN } from './topic';
import { TOPICS } from './topics';

export interface Attention {
  listings: Listing[];
  refused: RefusedChange[];
  refusedCount: number;
}

export function useAttention(): UseQueryResult<Attention> {
  const { setup } = useFarm();
  return useFarmQuery(['attention', useToday()], (device, farmId) =>
    readFarm(device, farmId, async (farm) => {
      const listings: Listing[] = [];
      for (const topic of TOPICS) {
        const listing = await topic(farm, {
          device,
          setup: device.workingSet.setup(farmId) ?? setup,
        });
        if (listing) listings.push(listing);
      }
      const refused = await readRefused(farm, MOST_SHOWN);
      return { listings, refused, refusedCount: await countRefused(farm) };
    }),
  );
}

export function useDeletedOnServer(): boolean {
  return useBackupState().farms[useFarm().farmId]?.deletedOnServer === true;
}

/** A line for each kind of thing that backup has left for the user to settle. */
export function useSyncAttention(): ListItemProps[] {
  const format = useFormat();
  const { listings = [], refusedCount = 0 } = useAttention().data ?? {};
  const rows: (ListItemProps | false | undefined)[] = [
    useDeletedOnServer() && {
      icon: 'cloud-alert-outline',
      title: 'Deleted on another device',
      detail: 'Keep this farm, or remove it here too',
    },
    ...listings.map(({ icon, title, summary }) => ({
      icon,
      ...summary,
      onPress: () => router.navigate({ pathname: '/attention', params: { first: title } }),
    })),
    refusedCount > 0 && {
      icon: 'cloud-alert-outline',
      title: `${format.counted(refusedCount, 'change')} not backed up`,
      detail: 'Refused by the server',
    },
  ];
  return rows.flatMap((row) =>
    row ? { onPress: () => router.navigate('/attention'), ...row } : [],
  );
}
