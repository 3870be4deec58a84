import { apiClient } from './apiClient';

/** @import { Certificate } from './schema' */

/** @returns {Promise<Certificate | null>} Null until an admin has uploaded one. */
export async function getCertificate() {
  try {
    return await apiClient.get('/certificate');
  } catch (error) {
    if (error.status === 404) return null;
    throw error;
  }
}
