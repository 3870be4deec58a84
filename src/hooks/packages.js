import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  annotatePackage,
  getPackage,
  getPackageSummary,
  listPackages,
  setPackagePinned,
} from '../services/packages';
import {
  findListedPackage,
  getPackageKey,
  PACKAGE_LIST_KEY,
  PACKAGE_RESOURCES,
  shareUnchangedPackages,
} from './packageCache';
import { usePagedQuery } from './usePagedQuery';

/** @import { PackageFilter } from '../services/packages' */

/**
 * The packages that match `filter`, for any role.
 * @param {PackageFilter} filter
 * @param {object} [options] Query options, such as `enabled`.
 */
export function usePackages(filter, options) {
  return usePagedQuery({
    queryKey: [...PACKAGE_LIST_KEY, filter],
    fetchPage: (cursor) => listPackages({ ...filter, cursor }),
    structuralSharing: shareUnchangedPackages,
    meta: { resources: PACKAGE_RESOURCES },
    ...options,
  });
}

/** A customer's packages that wait at a branch, kept for offline use. */
export function usePickupPackages() {
  const meta = { resources: PACKAGE_RESOURCES, isPersisted: true };
  return usePackages({ status: 'ready_for_pickup' }, { meta });
}

/**
 * One package. Its data starts as the copy in a cached list, if there is one.
 * @param {string} packageId
 * @param {object} [options] Query options, such as `enabled`.
 */
export function usePackage(packageId, options) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getPackageKey(packageId),
    queryFn: () => getPackage(packageId),
    initialData: () => findListedPackage(queryClient, packageId)?.parcel,
    initialDataUpdatedAt: () => findListedPackage(queryClient, packageId)?.updatedAt,
    // The list that supplied `initialData` may have been invalidated since it was fetched.
    staleTime: 0,
    meta: { resources: PACKAGE_RESOURCES, isPersisted: true },
    ...options,
  });
}

/**
 * A customer's package counts by status group, and their tags.
 * @param {Pick<PackageFilter, 'q' | 'origin' | 'mode' | 'tag'>} [filter]
 */
export function usePackageSummary(filter = {}) {
  return useQuery({
    queryKey: ['packages', 'summary', filter],
    queryFn: () => getPackageSummary(filter),
    placeholderData: keepPreviousData,
    meta: { resources: ['package'], isPersisted: !filter.q },
  });
}

/** A mutation whose `mutationFn` resolves to the changed package. */
export function usePackageMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (parcel) => queryClient.setQueryData(getPackageKey(parcel.id), parcel),
    meta: { changedResources: ['package'] },
  });
}

export function useAnnotatePackage(packageId) {
  return usePackageMutation((annotation) => annotatePackage(packageId, annotation));
}

export function useSetPackagePinned() {
  return usePackageMutation(setPackagePinned);
}
