import { readRun } from '@stockbook/device/animals/yard-run';
import type { YardRun } from '@stockbook/domain/animals/yard-run';
import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId } from 'react';
import { useFarmQuery } from '@/services/farm-query';

export const RUN_JOBS = {
  weighing: { job: 'Weigh', doing: 'Weighing' },
  treatment: { job: 'Treat', doing: 'Treating' },
  transfer: { job: 'Move', doing: 'Moving' },
  sale: { job: 'Sell', doing: 'Selling' },
  count: { job: 'Count', doing: 'Counting' },
} as const satisfies Record<YardRun['kind'], object>;

/** The run under way, or null. A reading is no change to the farm, so it is read at each showing. */
export function useRun(): UseQueryResult<YardRun | null> {
  return useFarmQuery(
    ['yard-run', useId(), useIsFocused()],
    async (device, farmId) => (await readRun(device, farmId)) ?? null,
    { keepPrevious: true },
  );
}
