import { apiClient } from './apiClient';

/** @import { Address, AddressInput } from './schema' */

/** @returns {Promise<Address[]>} */
export async function listAddresses() {
  const { items } = await apiClient.get('/addresses');
  return items;
}

/**
 * Updates the address with `id`, or creates one when `id` is absent.
 * @param {AddressInput & { id?: string }} address
 * @returns {Promise<Address>}
 */
export function saveAddress({ id, ...input }) {
  return id ? apiClient.put(`/addresses/${id}`, input) : apiClient.post('/addresses', input);
}

/** @param {string} addressId */
export function deleteAddress(addressId) {
  return apiClient.delete(`/addresses/${addressId}`);
}
