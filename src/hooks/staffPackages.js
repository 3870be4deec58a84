import { hashKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getPackage, listPackages } from '../services/packages';
import {
  findListedPackage,
  PACKAGE_LIST_KEY,
  PACKAGE_RESOURCES,
  shareUnchangedPackages,
} from './packageCache';
import { useWindowedQuery } from './useWindowedQuery';

/**
 * The packages that match `filter`, as props of a PagedList. A live update refetches only the
 * pages near the visible rows.
 * @param {import('../services/packages').PackageFilter} filter
 */
export function useStaffPackageList(filter) {
  const filterHash = hashKey([filter]);
  const queryKey = useMemo(() => [...PACKAGE_LIST_KEY, 'staff', filterHash], [filterHash]);

  return useWindowedQuery({
    queryKey,
    fetchPage: (cursor) => listPackages({ ...filter, cursor }),
    structuralSharing: shareUnchangedPackages,
    meta: { resources: PACKAGE_RESOURCES },
  });
}

/** A package that is never refetched, for a row that only names it. A cached list saves the request. */
export function usePackageSnapshot(packageId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['packages', 'snapshot', packageId],
    queryFn: () => getPackage(packageId),
    initialData: () => findListedPackage(queryClient, packageId)?.parcel,
    staleTime: 'static',
    gcTime: 0,
  });
}
