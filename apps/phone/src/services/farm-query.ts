import type { Device } from '@stockbook/device/device';
import { hashKey, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useDevice, useWorkingSet } from './device';
import { useFarm } from './farm';

/** Rises with each change to the open farm. On a hidden screen it waits until that is shown. */
export function useFarmRevision(): number {
  const { workingSet } = useDevice();
  const { farmId } = useFarm();
  const focused = useIsFocused();
  const [seen, setSeen] = useState(() => workingSet.revision(farmId));
  const revision = useWorkingSet(() => (focused ? workingSet.revision(farmId) : seen));
  if (revision !== seen) setSeen(revision);
  return revision;
}

interface FarmQueryOptions {
  enabled?: boolean;
  /** Also keeps the last result on screen while a different key is read. */
  keepPrevious?: boolean;
}

/**
 * Reads from the open farm, and again after each change, with the last result shown meanwhile.
 * A screen that has just opened never gets an old result. `read` gives null for "none".
 */
export function useFarmQuery<Result>(
  key: QueryKey,
  read: (device: Device, farmId: string) => Promise<Result>,
  { enabled, keepPrevious = false }: FarmQueryOptions = {},
): UseQueryResult<Result> {
  const device = useDevice();
  const { farmId } = useFarm();
  const revision = useFarmRevision();
  const subject = keepPrevious ? farmId : hashKey([farmId, key]);
  return useQuery<Result>({
    queryKey: ['farm', farmId, key, revision],
    queryFn: () => read(device, farmId),
    meta: { subject },
    placeholderData: (previous, query) => (query?.meta?.subject === subject ? previous : undefined),
    staleTime: Infinity,
    gcTime: 0,
    enabled,
  });
}
