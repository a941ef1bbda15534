import { NO_BACKLOG, readXeroBacklog, type XeroBacklog } from '@stockbook/device/xero/outcomes';
import {
  getXeroAccounts,
  getXeroStatus,
  type XeroChart,
  type XeroStatus,
} from '@stockbook/protocol/xero';
import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDevice, useWorkingSet } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useApi } from '../account/session-context';

const SOONEST_LOOK_MS = 1500;
const LATEST_LOOK_MS = 5 * 60_000;
/** Reading the chart spends a call from the organisation's daily allowance. */
const CHART_FRESH_MS = 60_000;

export const statusKey = (farmId: string): QueryKey => ['xero', farmId, 'status'];

function nextLookMs(status: XeroStatus | undefined): number | false {
  const { pending = 0, checking, nextTryInMs = 0 } = status?.progress ?? {};
  if (status?.state !== 'connected' || !(pending || checking)) return false;
  return Math.min(nextTryInMs + SOONEST_LOOK_MS, LATEST_LOOK_MS);
}

/** Keeps itself current while the server is sending. */
export function useXeroStatus(farmId: string, enabled = true): UseQueryResult<XeroStatus> {
  const api = useApi();
  return useQuery({
    queryKey: statusKey(farmId),
    queryFn: ({ signal }) => api.call(getXeroStatus, { query: { farmId }, signal }),
    refetchInterval: ({ state }) => nextLookMs(state.data),
    enabled,
  });
}

export function useXeroChart(status: XeroStatus | undefined): UseQueryResult<XeroChart> {
  const api = useApi();
  const { farmId } = useFarm();
  return useQuery({
    queryKey: ['xero', farmId, 'chart', status?.organisationName],
    queryFn: () => api.call(getXeroAccounts, { query: { farmId } }),
    enabled: status !== undefined,
    staleTime: CHART_FRESH_MS,
  });
}

/** By this phone's own copy, so it needs no signal. */
export function useXeroBacklog(farmId: string): XeroBacklog {
  const device = useDevice();
  const revision = useWorkingSet((workingSet) => workingSet.revision(farmId));
  const { data = NO_BACKLOG } = useQuery({
    queryKey: ['xero', farmId, 'backlog', revision],
    queryFn: () => readXeroBacklog(device, farmId),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data;
}
