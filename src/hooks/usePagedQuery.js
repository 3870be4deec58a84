import { useInfiniteQuery } from '@tanstack/react-query';

/**
 * `useInfiniteQuery` for a list operation, in the form that `PagedList` takes.
 * @param {object} options Other options go to `useInfiniteQuery`.
 * @param {(cursor: string | null) => Promise<{ items: unknown[], nextCursor: string | null }>} options.fetchPage
 */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
}

/** Returns the items of every loaded page. `data` is undefined until the first has loaded. */
export function flattenPages(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Fetches the next page, unless that failed: the list's footer then offers a retry. */
export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetchNextPageError) {
    query.fetchNextPage({ cancelRefetch: false });
  }
}
