import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

export type Pages<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

/**
 * A list read from the phone a page at a time. When `revision` moves, the pages on show are read
 * again in place, so the list keeps its scroll position.
 */
export function usePages<PageMark, Page extends { next?: PageMark }>(
  key: QueryKey,
  revision: number,
  read: (after: PageMark | undefined, signal: AbortSignal) => Promise<Page>,
): Pages<Page> {
  const pages = useInfiniteQuery<Page>({
    queryKey: key,
    queryFn: ({ pageParam, signal }) => read(pageParam as PageMark | undefined, signal),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  const { refetch, isFetching } = pages;
  const shown = useRef(revision);
  useEffect(() => {
    // A read that was started again at each change would not finish until a backup did.
    if (isFetching || shown.current === revision) return;
    shown.current = revision;
    void refetch();
  }, [revision, refetch, isFetching]);
  return pages;
}
