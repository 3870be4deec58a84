import { apiClient } from './apiClient';
import { uploadFile } from './upload';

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

/**
 * @param {{ file: import('../platform/types').PickedFile, validUntil: string }} certificate
 * @param {import('./upload').UploadOptions} uploadOptions
 * @returns {Promise<Certificate>}
 */
export function uploadCertificate(certificate, uploadOptions) {
  return uploadFile('/certificate', certificate, uploadOptions);
}
