import { apiClient } from './apiClient';

/** @import { Estimate, operations, RateCard } from './schema' */
/** @typedef {operations['getEstimate']['parameters']['query']} EstimateParams */

/** @returns {Promise<RateCard[]>} The cards in force today, at most one for each mode. */
export async function listRateCards() {
  const { items } = await apiClient.get('/rate-cards');
  return items;
}

/**
 * @param {EstimateParams} params
 * @returns {Promise<Estimate>}
 */
export const getEstimate = (params) => apiClient.get('/estimate', { params });
