import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { usePages } from './paged-query';

test('changes during a read neither hold its result back nor go unread', async () => {
  const client = new QueryClient();
  const wrapper = (props) => <QueryClientProvider client={client} {...props} />;
  const reads = [];
  const read = () => new Promise((finish) => reads.push(finish));
  const { result, rerender } = renderHook((revision) => usePages(['rows'], revision, read), {
    wrapper,
    initialProps: 0,
  });

  for (const turn of [0, 1, 2]) {
    rerender(turn + 1);
    reads[turn]({ turn });
    await waitFor(() => expect(result.current.data?.pages).toEqual([{ turn }]));
    await waitFor(() => expect(result.current.isFetching).toBe(true));
    expect(reads).toHaveLength(turn + 2);
  }
});
