import { apiClient } from './apiClient';

/** @returns {Promise<import('./schema').Today>} */
export function getToday() {
  return apiClient.get('/today');
}
