import { apiClient } from './apiClient';

/** @returns {Promise<import('./schema').Home>} */
export function getHome() {
  return apiClient.get('/home');
}
