import { listUnreconciled, type UnreconciledPage } from '@stockbook/device/records/unreconciled';
import type { Position } from '@stockbook/domain/ledger/placement';
import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import { useDevice, useFarms } from '@/services/device';
import { useRevision } from '@/services/farm-query';
import { type Pages, usePages } from '@/services/paged-query';

const queryKey = ['unreconciled'];

export function useUnreconciled(farmIds: string[]): Pages<UnreconciledPage> {
  const device = useDevice();
  const revision = useRevision(useFarms().map(({ farm }) => farm.id));
  return usePages([...queryKey, farmIds], revision, (after: Position | undefined) =>
    listUnreconciled(device, farmIds, after),
  );
}

/** Takes a trade off the list at once, since reading many farms again can wait behind a backup. */
export function useTakeOffList(): (lineIds: string[]) => void {
  const queries = useQueryClient();
  return (lineIds) => {
    const without = (page: UnreconciledPage): UnreconciledPage => ({
      ...page,
      dockets: page.dockets.filter(({ lines }) => !lineIds.includes(lines[0].id)),
    });
    // A read that began before the save would put the trade back.
    void queries.cancelQueries({ queryKey });
    queries.setQueriesData<InfiniteData<UnreconciledPage>>(
      { queryKey },
      (list) => list && { ...list, pages: list.pages.map(without) },
    );
  };
}
