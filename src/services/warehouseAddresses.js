import { apiClient } from './apiClient';

/** @import { WarehouseAddress, WarehouseAddressInput } from './schema' */

/**
 * @returns {Promise<WarehouseAddress[]>} For a customer, the addresses that are set up, with the
 *   name and the account number filled in. For staff, the three templates.
 */
export async function listWarehouseAddresses() {
  const { items } = await apiClient.get('/warehouse-addresses');
  return items;
}

/**
 * @param {WarehouseAddressInput & { id: WarehouseAddress['id'] }} address
 * @returns {Promise<WarehouseAddress>}
 */
export function saveWarehouseAddress({ id, ...fields }) {
  return apiClient.put(`/warehouse-addresses/${id}`, fields);
}
