import { apiClient } from './apiClient';

/** @import { Branch, BranchInput } from './schema' */

/** @returns {Promise<Branch[]>} */
export async function listBranches() {
  const { items } = await apiClient.get('/branches');
  return items;
}

/** @returns {Promise<Branch[]>} The active branches, then the inactive ones. */
export async function listAllBranches() {
  const { items } = await apiClient.get('/branches', { params: { includeInactive: true } });
  return items;
}

/**
 * @param {BranchInput & { id?: string }} branch Without `id`, a new branch.
 * @returns {Promise<Branch>}
 */
export function saveBranch({ id, ...fields }) {
  return id ? apiClient.put(`/branches/${id}`, fields) : apiClient.post('/branches', fields);
}
