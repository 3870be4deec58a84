import { apiClient } from './apiClient';
import { ApiError } from './apiError';

const MAX_FILE_BYTES = 10 * 1_048_576;
const UPLOAD_TIMEOUT_MS = 5 * 60_000;
const TOO_LARGE_MESSAGE = 'This file is larger than 10 MB. Choose a smaller one.';
const INTERRUPTED_MESSAGE = 'The upload was interrupted. Check your connection and try again.';

/** @import { PickedFile } from '../platform/types' */
/** @typedef {{ onProgress?: (fraction: number) => void, signal?: AbortSignal }} UploadOptions */

/**
 * @param {PickedFile} file
 * @returns {string | null} The reason that `file` cannot be uploaded, for the user.
 */
export function getFileError({ sizeBytes }) {
  if (sizeBytes === 0) return 'This file is empty. Choose another one.';
  if (sizeBytes > MAX_FILE_BYTES) return TOO_LARGE_MESSAGE;
  return null;
}

/**
 * Posts a multipart form. Null and undefined fields are left out.
 * @param {string} path
 * @param {{ file?: PickedFile | null, [field: string]: unknown }} body
 * @param {UploadOptions} [options]
 * @returns {Promise<any>} The response body.
 */
export async function uploadFile(path, body, { onProgress, signal } = {}) {
  if (!body.file) return apiClient.post(path, buildFormData(body), { signal });

  const fileError = getFileError(body.file);
  if (fileError) throw new ApiError({ code: 'invalid_file', message: fileError });

  try {
    return await apiClient.post(path, buildFormData(body), {
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
  } catch (error) {
    throw new ApiError({ ...error, message: getUploadErrorMessage(error) });
  }
}

function buildFormData({ file, ...fields }) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null && value !== undefined) formData.append(name, String(value));
  }
  if (file) formData.append('file', file.formPart);
  return formData;
}

function getUploadErrorMessage({ code, status, message }) {
  if (code === 'unreachable') return INTERRUPTED_MESSAGE;
  // A reverse proxy answers 413 without the API's error body.
  return status === 413 ? TOO_LARGE_MESSAGE : message;
}
