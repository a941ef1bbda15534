import type { Device } from '@stockbook/device/device';
import { sumOf } from '@stockbook/domain/values/decimal';
import { hashKey, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useIsShown } from '@/ui/pane';
import { useDevice, useWorkingSet } from './device';
import { useFarm } from './farm';

/** Rises with each change to these farms. On a hidden screen it waits until that is shown. */
export function useRevision(farmIds: readonly string[]): number {
  const { workingSet } = useDevice();
  const shown = useIsShown();
  const current = (): number => sumOf(farmIds, (farmId) => workingSet.revision(farmId));
  const [seen, setSeen] = useState(current);
  const revision = useWorkingSet(() => (shown ? current() : seen));
  if (revision !== seen) setSeen(revision);
  return revision;
}

export function useFarmRevision(): number {
  return useRevision([useFarm().farmId]);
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
  const { farmId, device } = useFarm();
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
