import { replaceEqualDeep } from '@tanstack/react-query';
import { flattenPages } from './usePagedQuery';

/** @import { InfiniteData, QueryClient } from '@tanstack/react-query' */
/** @import { Package, PackageList } from '../services/schema' */

export const PACKAGE_LIST_KEY = ['packages', 'list'];

/** A package embeds its delivery request, and its branch and estimate depend on its owner. */
export const PACKAGE_RESOURCES = ['package', 'deliveryRequest', 'user'];

export const getPackageKey = (packageId) => ['packages', 'detail', packageId];

/**
 * Returns the most recently fetched copy of a package among the cached lists.
 * @param {QueryClient} queryClient
 * @returns {{ parcel: Package, updatedAt: number } | undefined}
 */
export function findListedPackage(queryClient, packageId) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: PACKAGE_LIST_KEY })
    .map(({ state }) => ({
      parcel: flattenPages(state.data).find(({ id }) => id === packageId),
      updatedAt: state.dataUpdatedAt,
    }))
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .find(({ parcel }) => parcel);
}

/**
 * Updates the detail queries that exist for `parcels`, so that none is older than its list row.
 * @param {QueryClient} queryClient
 * @param {Package[]} parcels
 */
export function updateCachedDetails(queryClient, parcels) {
  for (const parcel of parcels) {
    queryClient.setQueryData(getPackageKey(parcel.id), (cachedParcel) => cachedParcel && parcel);
  }
}

/**
 * Structural sharing by package id. The default compares by index, so one insertion would give
 * every later package a new reference and re-render its row.
 * @type {(previousData: InfiniteData<PackageList> | undefined, data: InfiniteData<PackageList>) => InfiniteData<PackageList>}
 */
export function shareUnchangedPackages(previousData, data) {
  // React Query calls this on every render that has placeholder data; a new result would loop.
  if (replaceEqualDeep(previousData, data) === previousData) return previousData;
  const previousById = new Map(flattenPages(previousData).map((parcel) => [parcel.id, parcel]));
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((parcel) => replaceEqualDeep(previousById.get(parcel.id), parcel)),
  }));
  return { ...data, pages };
}
