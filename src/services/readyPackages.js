import { changeStatuses } from './batches';
import { listPackages } from './packages';

const PAGE_SIZE = 100;
// The most packages that one delivery request accepts.
const MAX_PACKAGE_COUNT = 1000;

/**
 * Fetches every page of a package list, up to MAX_PACKAGE_COUNT packages.
 * @param {import('./packages').PackageFilter} filter
 * @returns {Promise<import('./schema').Package[]>}
 */
export async function listAllPackages(filter) {
  const packages = [];
  let cursor = null;
  do {
    const page = await listPackages({ ...filter, cursor, limit: PAGE_SIZE });
    packages.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && packages.length < MAX_PACKAGE_COUNT);
  return packages;
}

/**
 * Records a pickup at the branch.
 * @param {{ packageIds: string[], recipientName: string }} pickup
 * @returns {Promise<import('./schema').BatchResult>}
 */
export function collectPackages(pickup) {
  return changeStatuses({ ...pickup, status: 'delivered' });
}
