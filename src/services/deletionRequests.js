import { apiClient } from './apiClient';

/**
 * @param {string | null} cursor
 * @returns {Promise<import('./schema').DeletionRequestList>} Earliest due date first.
 */
export function listDeletionRequests(cursor) {
  return apiClient.get('/deletion-requests', { params: { cursor } });
}

/** @param {string} userId */
export function completeDeletion(userId) {
  return apiClient.post(`/deletion-requests/${userId}/complete`);
}
