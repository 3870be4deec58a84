import { serverUrls } from './servers';

/**
 * Creates a client for arranging and checking data. Each method resolves to the response body, and
 * rejects when the status is not 2xx.
 * @param {{ token?: string, apiUrl?: string }} [options]
 */
export function createApiClient({ token, apiUrl = serverUrls.api } = {}) {
  async function sendRequest(method, path, { body, headers } = {}) {
    const response = await fetch(apiUrl + path, {
      method,
      body,
      headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  function sendJson(method, path, body) {
    const headers = { 'Content-Type': 'application/json' };
    return sendRequest(method, path, { body: JSON.stringify(body), headers });
  }

  return {
    get: (path, query) =>
      sendRequest('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body) => sendJson('POST', path, body),
    put: (path, body) => sendJson('PUT', path, body),
    delete: (path) => sendRequest('DELETE', path),

    /** Sends a multipart form. `file` is the result of `buildPdf` or `buildPhoto`. */
    upload(path, { file, ...fields }) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.append(name, value);
      body.append('file', new Blob([file.buffer], { type: file.mimeType }), file.name);
      return sendRequest('POST', path, { body });
    },
  };
}
