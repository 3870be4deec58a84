import { apiClient } from './apiClient';

/** @returns {Promise<import('./schema').SetupStatus>} */
export function getSetupStatus() {
  return apiClient.get('/setup');
}
