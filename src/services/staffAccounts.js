import { apiClient } from './apiClient';

/** @import { StaffAccessInput, StaffInput, User } from './schema' */

/** @returns {Promise<User[]>} Staff and admins, the active ones first. */
export async function listStaffAccounts() {
  const { items } = await apiClient.get('/staff');
  return items;
}

/**
 * @param {StaffInput} account
 * @returns {Promise<User>}
 */
export function createStaffAccount(account) {
  return apiClient.post('/staff', account);
}

/**
 * @param {StaffAccessInput & { id: string }} access
 * @returns {Promise<User>}
 */
export function updateStaffAccess({ id, ...access }) {
  return apiClient.patch(`/staff/${id}`, access);
}
