import { apiClient } from './apiClient';
import { downloadServerFile, XLSX_MIME_TYPE } from './files';

/** @import { BatchResult, Manifest, ManifestInput, ManifestList, ManifestPackagesInput } from './schema' */

/**
 * @param {{ open: boolean, cursor: string | null }} params
 * @returns {Promise<ManifestList>}
 */
export function listManifests(params) {
  return apiClient.get('/manifests', { params });
}

/** @returns {Promise<Manifest>} */
export function getManifest(manifestId) {
  return apiClient.get(`/manifests/${manifestId}`);
}

/**
 * @param {string | undefined} manifestId Undefined creates a manifest.
 * @param {ManifestInput} details
 * @returns {Promise<Manifest>}
 */
export function saveManifest(manifestId, details) {
  return manifestId
    ? apiClient.put(`/manifests/${manifestId}`, details)
    : apiClient.post('/manifests', details);
}

export async function deleteManifest(manifestId) {
  await apiClient.delete(`/manifests/${manifestId}`);
}

/**
 * @param {string} manifestId
 * @param {ManifestPackagesInput} selection
 * @returns {Promise<BatchResult>}
 */
export function addManifestPackages(manifestId, selection) {
  return apiClient.post(`/manifests/${manifestId}/packages`, selection);
}

export async function removeManifestPackage(manifestId, packageId) {
  await apiClient.delete(`/manifests/${manifestId}/packages/${packageId}`);
}

/**
 * @param {import('../platform/types').Downloads} downloads
 * @param {Manifest} manifest
 * @returns {Promise<import('../platform/types').LocalFile>} The spreadsheet for the customs broker.
 */
export function downloadManifestExport(downloads, { id, reference }) {
  return downloadServerFile(downloads, {
    title: `Manifest ${reference}`,
    fileUrl: `/manifests/${id}/export`,
    mimeType: XLSX_MIME_TYPE,
  });
}
