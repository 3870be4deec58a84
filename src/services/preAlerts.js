import { apiClient } from './apiClient';

/**
 * Creates a pre-alert, or edits the one with `packageId`.
 * @param {import('./schema').PreAlertInput & { packageId?: string }} preAlert
 * @returns {Promise<import('./schema').Package>} A received package, if the tracking number matched one.
 */
export function savePreAlert({ packageId, ...input }) {
  return packageId
    ? apiClient.put(`/pre-alerts/${packageId}`, input)
    : apiClient.post('/pre-alerts', input);
}

/** @param {string} packageId */
export async function deletePreAlert(packageId) {
  await apiClient.delete(`/pre-alerts/${packageId}`);
}
