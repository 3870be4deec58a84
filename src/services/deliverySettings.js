import { apiClient } from './apiClient';

/** @import { ClosureDate, DeliveryFee } from './schema' */

/** @returns {Promise<DeliveryFee[]>} One for each parish. */
export async function listDeliveryFees() {
  const { items } = await apiClient.get('/delivery-fees');
  return items;
}

/** @param {DeliveryFee[]} items Parishes that are not listed keep their fee. */
export function saveDeliveryFees(items) {
  return apiClient.put('/delivery-fees', { items });
}

/** @returns {Promise<ClosureDate[]>} From today on, earliest first. */
export async function listClosureDates() {
  const { items } = await apiClient.get('/closure-dates');
  return items;
}

/**
 * @param {ClosureDate} closure
 * @returns {Promise<ClosureDate>}
 */
export function saveClosureDate(closure) {
  return apiClient.post('/closure-dates', closure);
}

/** @param {string} date `YYYY-MM-DD` */
export function deleteClosureDate(date) {
  return apiClient.delete(`/closure-dates/${date}`);
}
