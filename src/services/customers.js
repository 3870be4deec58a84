import { apiClient } from './apiClient';

/** @import { User, UserList } from './schema' */

/**
 * @param {string} searchText Part of an account number, name, company, phone or e-mail.
 * @param {string | null} cursor
 * @returns {Promise<UserList>}
 */
export function listCustomers(searchText, cursor) {
  return apiClient.get('/customers', { params: { q: searchText, cursor } });
}

/** @returns {Promise<User>} */
export function getCustomer(customerId) {
  return apiClient.get(`/customers/${customerId}`);
}
