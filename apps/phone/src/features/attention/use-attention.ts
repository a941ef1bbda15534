import { type Conflict, readConflicts } from '@stockbook/device/attention/conflicts';
import {
  countRefused,
  readRefused,
  type RefusedChange,
} from '@stockbook/device/attention/refused-rows';
import type { Shortfall } from '@stockbook/device/attention/shortfalls';
import { readFarm } from '@stockbook/device/device';
import type { Balance } from '@stockbook/domain/ledger/balance';
import type { Setup } from '@stockbook/domain/model/setup';
import { describeStock } from '@stockbook/domain/records/describe';
import { type Format, plural } from '@stockbook/domain/values/format';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useFormat } from '@/services/device';
import { useFarm, useHeld } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import type { ListItemProps } from '@/ui/list-item';
import { useBackupState } from '../backup/backups-context';

/** More come into view as these are dealt with. */
const MOST_SHOWN = 20;

export interface Disputes {
  conflicts: Conflict[];
  refused: RefusedChange[];
  refusedCount: number;
}

export function useDisputes(): UseQueryResult<Disputes> {
  return useFarmQuery(['disputes'], (device, farmId) =>
    readFarm(device, farmId, async (farm) => ({
      conflicts: await readConflicts(farm, MOST_SHOWN),
      refused: await readRefused(farm, MOST_SHOWN),
      refusedCount: await countRefused(farm),
    })),
  );
}

export function useShortfalls(): Balance[] {
  return useHeld('balances').filter(({ quantityMilli }) => quantityMilli < 0);
}

export function useDeletedOnServer(): boolean {
  return useBackupState().farms[useFarm().farmId]?.deletedOnServer === true;
}

/** "−10 Ewes at North" */
export function shortfallTitle(shortfall: Shortfall, setup: Setup, format: Format): string {
  const { quantityMilli, stockTypeId, locationId } = shortfall;
  const where = locationId ? ` at ${setup.locationName(locationId)}` : '';
  return `−${describeStock({ stockTypeId, quantityMilli: -quantityMilli }, setup, format)}${where}`;
}

/** A line for each kind of thing that backup has left for the user to settle. */
export function useSyncAttention(): ListItemProps[] {
  const { setup } = useFarm();
  const format = useFormat();
  const [shortfall, ...moreShortfalls] = useShortfalls();
  const { conflicts = [], refusedCount = 0 } = useDisputes().data ?? {};
  const orMore = conflicts.length === MOST_SHOWN ? '+' : '';
  const rows: (ListItemProps | false | undefined)[] = [
    useDeletedOnServer() && {
      icon: 'cloud-alert-outline',
      title: 'Deleted on another phone',
      detail: 'Keep this farm, or remove it here too',
    },
    shortfall && {
      icon: 'scale-unbalanced',
      title: shortfallTitle(shortfall, setup, format),
      detail:
        moreShortfalls.length > 0
          ? `And ${moreShortfalls.length} more below zero`
          : 'More went out than was there',
    },
    conflicts.length > 0 && {
      icon: 'compare-horizontal',
      title: `${conflicts.length}${orMore} changed on two phones`,
      detail: 'Choose which version to keep',
    },
    refusedCount > 0 && {
      icon: 'cloud-alert-outline',
      title: `${format.count(refusedCount)} ${plural(refusedCount, 'change')} not backed up`,
      detail: 'Refused by the server',
    },
  ];
  return rows.flatMap((row) =>
    row ? { ...row, onPress: () => router.navigate('/attention') } : [],
  );
}
