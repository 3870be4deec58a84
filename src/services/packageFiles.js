import { apiClient } from './apiClient';
import { uploadFile } from './upload';

/** @import { PickedFile } from '../platform/types' */
/** @import { PackageDocument } from './schema' */
/** @import { UploadOptions } from './upload' */

/**
 * Uploads the invoice of a package, replacing the current one.
 * @param {{ packageId: string, file: PickedFile, description?: string, declaredValueUsd?: number }} invoice
 * @param {UploadOptions} [options]
 * @returns {Promise<PackageDocument>}
 */
export const uploadInvoice = ({ packageId, ...body }, options) =>
  uploadFile(`/packages/${packageId}/invoice`, body, options);

/**
 * @param {{ packageId: string, file: PickedFile }} document
 * @param {UploadOptions} [options]
 * @returns {Promise<PackageDocument>}
 */
export const uploadDocument = ({ packageId, file }, options) =>
  uploadFile(`/packages/${packageId}/documents`, { file }, options);

/**
 * @param {string} documentId
 * @returns {Promise<void>}
 */
export const deleteDocument = (documentId) => apiClient.delete(`/documents/${documentId}`);
