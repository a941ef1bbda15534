import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import type { Pages } from '@/services/paged-query';
import { useIsShown } from './pane';
import { ErrorState, Loading } from './states';

interface PagedListProps<Item> extends FlashListProps<Item> {
  pages: Pages<unknown>;
  empty: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

/** A list that fills the screen, and reads its next page as the end comes near. */
export function PagedList<Item>({ pages, empty, ...list }: PagedListProps<Item>): ReactElement {
  // A hidden list has no height, so it is always at its end, and would read the whole history.
  const shown = useIsShown();
  if (pages.isError) return <ErrorState error={pages.error} onRetry={() => pages.refetch()} />;
  if (pages.isPending) return <Loading />;
  if (!list.data?.length) return pages.isPlaceholderData ? <Loading /> : empty;
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'}
      maintainVisibleContentPosition={{ disabled: true }}
      // As on phones. In a browser it would draw twice as far ahead.
      drawDistance={250}
      onEndReachedThreshold={2}
      onEndReached={() => {
        if (shown && pages.hasNextPage) void pages.fetchNextPage({ cancelRefetch: false });
      }}
      ListFooterComponent={pages.hasNextPage ? <Loading label="Looking further back" /> : null}
      {...list}
    />
  );
}
