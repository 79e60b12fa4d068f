import { act, renderHook } from '@testing-library/react-native';
import { usePagedQuery } from '../src/services/api/usePagedQuery';

/** Requests the next page while a fetch is running, and then ends that fetch. */
function requestPageDuringFetch({ isFetchingNextPage }) {
  const query = { hasNextPage: true, fetchNextPage: jest.fn() };
  const { result, rerender } = renderHook(usePagedQuery, {
    initialProps: { ...query, isFetching: true, isFetchingNextPage },
  });
  act(() => result.current.fetchNextPage());
  query.fetchNextPage.mockClear();
  rerender({ ...query, isFetching: false, isFetchingNextPage: false });
  return query.fetchNextPage;
}

it('fetches a page that was requested during a refetch once the refetch ends', () => {
  const fetchNextPage = requestPageDuringFetch({ isFetchingNextPage: false });

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

it('ignores a repeated request for the page that is loading', () => {
  const fetchNextPage = requestPageDuringFetch({ isFetchingNextPage: true });

  expect(fetchNextPage).not.toHaveBeenCalled();
});
