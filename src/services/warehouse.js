import { apiClient } from './apiClient';
import { uploadFile } from './upload';

/** @import { Correction, CorrectionInput, Package, ReceiptInput, ReceiptLookup } from './schema' */

/**
 * @param {{ trackingNumber?: string, accountNumber?: string }} label
 * @returns {Promise<ReceiptLookup>}
 */
export function lookUpReceipt(label) {
  return apiClient.get('/packages/receipt-lookup', { params: label });
}

/**
 * @param {ReceiptInput} receipt
 * @returns {Promise<Package>}
 */
export function receivePackage(receipt) {
  return apiClient.post('/packages/receive', receipt);
}

/**
 * @param {{ packageId: string, file: import('../platform/types').PickedFile }} photo
 * @returns {Promise<Package>}
 */
export function uploadPackagePhoto({ packageId, file }) {
  return uploadFile(`/packages/${packageId}/photo`, { file });
}

/** @returns {Promise<Correction[]>} Newest first. */
export async function listCorrections(packageId) {
  const { items } = await apiClient.get(`/packages/${packageId}/corrections`);
  return items;
}

/**
 * @param {string} packageId
 * @param {CorrectionInput} correction
 * @returns {Promise<Package>}
 */
export function correctPackage(packageId, correction) {
  return apiClient.post(`/packages/${packageId}/corrections`, correction);
}

/**
 * @param {string} packageId
 * @param {{ note: string }} closing
 * @returns {Promise<Package>}
 */
export function closePackage(packageId, closing) {
  return apiClient.post(`/packages/${packageId}/close`, closing);
}
