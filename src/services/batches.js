import { apiClient } from './apiClient';

/** @import { BatchResult, BatchStatusInput, PackageSelection, StatusOptions } from './schema' */

/**
 * @param {PackageSelection} selection
 * @returns {Promise<StatusOptions>}
 */
export function listStatusOptions(selection) {
  return apiClient.post('/packages/status-options', selection);
}

/**
 * @param {BatchStatusInput} batch
 * @returns {Promise<BatchResult>}
 */
export function changeStatuses(batch) {
  return apiClient.post('/packages/batch-status', batch);
}
