import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery } from './usePagedQuery';

const WINDOW_PAGE_COUNT = 3;

function findPageIndex(data, itemId) {
  const pageIndex = data?.pages.findIndex(({ items }) => items.some(({ id }) => id === itemId));
  return Math.max(pageIndex ?? 0, 0);
}

function truncatePages(queryClient, queryKey, pageCount) {
  const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  if (!data || data.pages.length <= pageCount) return;
  queryClient.setQueryData(
    queryKey,
    { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) },
    { updatedAt: dataUpdatedAt },
  );
}

/**
 * A `usePagedQuery` whose refetch requests only the window of pages that starts at the first
 * visible row, instead of every loaded page. Earlier pages are kept, and refetched when they
 * return to view. Later pages are dropped, except offline, where they could not be fetched again.
 * @param {Parameters<typeof usePagedQuery>[0]} options `queryKey` must be referentially stable.
 * @returns {{ query: ReturnType<typeof usePagedQuery>, onViewableItemsChanged: Function }} Props of a PagedList.
 */
export function useWindowedQuery({ queryKey, fetchPage, ...options }) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [visiblePageIndex, setVisiblePageIndex] = useState(0);

  // Declared before the query, so that it runs before the refetch on mount.
  useEffect(() => {
    if (isOnline) truncatePages(queryClient, queryKey, visiblePageIndex + WINDOW_PAGE_COUNT);
  }, [isOnline, queryClient, queryKey, visiblePageIndex]);

  function fetchOrReusePage(cursor) {
    const { pages = [], pageParams = [] } = queryClient.getQueryData(queryKey) ?? {};
    const earlierPage = pages.slice(0, visiblePageIndex)[pageParams.indexOf(cursor)];
    return earlierPage ? { ...earlierPage, isStale: true } : fetchPage(cursor);
  }

  // Truncating clears the query's invalidation, so its age must not prevent the refetch on mount.
  const query = usePagedQuery({ ...options, queryKey, fetchPage: fetchOrReusePage, staleTime: 0 });
  const { data, refetch } = query;
  const isVisiblePageStale = data?.pages[visiblePageIndex]?.isStale;

  useEffect(() => {
    if (isVisiblePageStale) refetch();
  }, [isVisiblePageStale, refetch, visiblePageIndex]);

  function onViewableItemsChanged({ viewableItems: [firstRow] }) {
    if (firstRow) setVisiblePageIndex(findPageIndex(data, firstRow.key));
  }

  return { query, onViewableItemsChanged };
}
