import { apiClient } from './apiClient';

/** @import { operations, Package, PackageAnnotationInput, PackageList, PackageSummary } from './schema' */
/** @typedef {NonNullable<operations['listPackages']['parameters']['query']>} PackageFilter */

const PAGE_SIZE = 30;
const MAX_PINNED_COUNT = 100;

/**
 * @param {PackageFilter} params
 * @returns {Promise<PackageList>}
 */
export function listPackages(params) {
  return apiClient.get('/packages', { params });
}

/**
 * Lists the unpinned packages. The first page starts with every pinned one, in the customer's order.
 * @param {PackageFilter} filter
 * @param {string | null} cursor
 * @returns {Promise<PackageList>}
 */
export async function listPackagesPinnedFirst(filter, cursor) {
  const [pinnedPage, page] = await Promise.all([
    cursor ? { items: [] } : listPackages({ ...filter, pinned: true, limit: MAX_PINNED_COUNT }),
    listPackages({ ...filter, pinned: false, limit: PAGE_SIZE, cursor }),
  ]);
  return { ...page, items: [...pinnedPage.items, ...page.items] };
}

/**
 * @param {Pick<PackageFilter, 'q' | 'origin' | 'mode' | 'tag'>} params
 * @returns {Promise<PackageSummary>}
 */
export function getPackageSummary(params) {
  return apiClient.get('/packages/summary', { params });
}

/** @returns {Promise<Package>} */
export function getPackage(packageId) {
  return apiClient.get(`/packages/${packageId}`);
}

/**
 * @param {string} packageId
 * @param {PackageAnnotationInput} annotation
 * @returns {Promise<Package>}
 */
export function annotatePackage(packageId, annotation) {
  return apiClient.patch(`/packages/${packageId}`, annotation);
}

/**
 * @param {{ packageId: string, isPinned: boolean }} change
 * @returns {Promise<Package>}
 */
export function setPackagePinned({ packageId, isPinned }) {
  const path = `/packages/${packageId}/pin`;
  return isPinned ? apiClient.put(path) : apiClient.delete(path);
}

/** @param {string[]} packageIds Pinned packages that are omitted keep their positions. */
export async function reorderPinnedPackages(packageIds) {
  await apiClient.put('/packages/pinned-order', { packageIds });
}
