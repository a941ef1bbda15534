import { fetchXeroOutcomes } from '@stockbook/device/xero/outcomes';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useDevice, useFarms, useWorkingSet } from '@/services/device';
import { useOnline } from '@/services/online';
import { useAccount, useApi } from '../account/session-context';
import { statusKey, useXeroBacklog, useXeroStatus } from './use-xero';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

function FollowFarm({ farmId }: { farmId: string }): null {
  const device = useDevice();
  const client = useApi();
  const queries = useQueryClient();
  const online = useOnline();
  const { expired } = useAccount();
  const revision = useWorkingSet((workingSet) => workingSet.revision(farmId));
  const { pending } = useXeroBacklog(farmId);
  const fetchOutcomes = (): Promise<null> =>
    fetchXeroOutcomes({ device, client, farmId }).then(() => null);
  // The waits grow while nothing changes, and start again with each new count.
  useQuery({
    queryKey: ['xero', farmId, 'outcomes', pending],
    queryFn: fetchOutcomes,
    enabled: pending > 0 && online && !expired,
    refetchInterval: ({ state }) =>
      Math.min(
        FIRST_WAIT_MS * 1.5 ** (state.dataUpdateCount + state.errorUpdateCount),
        LONGEST_WAIT_MS,
      ),
    gcTime: 0,
  });
  // A screen that has seen a check finish would otherwise show its findings only after a backup.
  const checkedAt = useXeroStatus(farmId, false).data?.progress?.checkedAt;
  useQuery({
    queryKey: ['xero', farmId, 'checked', checkedAt],
    queryFn: fetchOutcomes,
    enabled: checkedAt !== undefined && online && !expired,
    gcTime: 0,
  });
  useEffect(() => {
    void queries.invalidateQueries({ queryKey: statusKey(farmId) });
  }, [queries, farmId, revision]);
  return null;
}

/** Brings the outcome of each pending record to this phone, without waiting for the next backup. */
export function FollowXero(): ReactNode {
  return useFarms().map(({ farm }) => <FollowFarm key={farm.id} farmId={farm.id} />);
}
