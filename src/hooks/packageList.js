import { keepPreviousData, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { STATUS_GROUPS } from '../constants/statusGroups';
import { listPackagesPinnedFirst, reorderPinnedPackages } from '../services/packages';
import {
  PACKAGE_LIST_KEY,
  PACKAGE_RESOURCES,
  shareUnchangedPackages,
  updateCachedDetails,
} from './packageCache';
import { useWindowedQuery } from './useWindowedQuery';

const FILTERED_LIST_GC_TIME_MS = 5 * 60_000;

function buildListOptions(queryClient, filter) {
  const { statusGroup, ...criteria } = filter;
  const isFiltered = Object.values(criteria).some(Boolean);
  return {
    queryKey: [...PACKAGE_LIST_KEY, 'pinnedFirst', statusGroup, criteria],
    async fetchPage(cursor) {
      const page = await listPackagesPinnedFirst(filter, cursor);
      updateCachedDetails(queryClient, page.items);
      return page;
    },
    structuralSharing: shareUnchangedPackages,
    // Search results would displace the tabs from the size-limited offline cache.
    meta: { resources: PACKAGE_RESOURCES, isPersisted: !isFiltered },
    gcTime: isFiltered ? FILTERED_LIST_GC_TIME_MS : Infinity,
  };
}

/**
 * A customer's own packages, the pinned ones first, as props of a PagedList.
 * @param {import('../services/packages').PackageFilter} filter Must be referentially stable.
 */
export function usePackageList(filter) {
  const queryClient = useQueryClient();
  const options = useMemo(() => buildListOptions(queryClient, filter), [queryClient, filter]);
  return useWindowedQuery({ ...options, placeholderData: keepPreviousData });
}

/** Fetches the first page of every status group, so that each opens at once and offline. */
export function usePrefetchStatusGroups() {
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const statusGroup of Object.keys(STATUS_GROUPS)) {
      const { fetchPage, ...options } = buildListOptions(queryClient, { statusGroup });
      const queryFn = () => fetchPage(null);
      queryClient.prefetchInfiniteQuery({ ...options, queryFn, initialPageParam: null, pages: 1 });
    }
  }, [queryClient]);
}

/** Takes package ids in their new order, and settles once the active lists have that order. */
export function useReorderPinnedPackages() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: reorderPinnedPackages,
    // Mutations of one scope run in series, so the last order wins.
    scope: { id: 'pinnedOrder' },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PACKAGE_LIST_KEY }),
  });
}
