import { create } from 'axios';
import { toApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 12_000;

let credentials = null;

/** Requests resolve to the response body and reject with an `ApiError`. */
export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS, allowAbsoluteUrls: false });

apiClient.interceptors.response.use(
  (response) => response.data,
  (error) => {
    if (isCurrentTokenRejected(error)) credentials.onUnauthorized();
    throw toApiError(error);
  },
);

// A late 401 for a previous session's token must not end the current session.
function isCurrentTokenRejected({ response, config }) {
  return (
    response?.status === 401 &&
    credentials !== null &&
    config.headers.Authorization === apiClient.defaults.headers.common.Authorization
  );
}

/** @param {string} apiUrl */
export function setApiUrl(apiUrl) {
  apiClient.defaults.baseURL = apiUrl;
}

/** @param {{ token: string, onUnauthorized: () => void } | null} nextCredentials */
export function setCredentials(nextCredentials) {
  credentials = nextCredentials;
  apiClient.defaults.headers.common.Authorization = credentials
    ? `Bearer ${credentials.token}`
    : undefined;
}

/**
 * Describes an authenticated request for an image `source` or for `downloads.downloadFile`.
 * @param {string} path API path, such as `/invoices/{id}/file`.
 * @returns {{ url: string, headers: Record<string, string> }}
 */
export function getFileRequest(path) {
  const { Authorization } = apiClient.defaults.headers.common;
  return { url: apiClient.getUri({ url: path }), headers: { Authorization } };
}
