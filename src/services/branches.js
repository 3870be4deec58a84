import { apiClient } from './apiClient';

/** @import { Branch } from './schema' */

/** @returns {Promise<Branch[]>} */
export async function listBranches() {
  const { items } = await apiClient.get('/branches');
  return items;
}
