import { expect } from '@playwright/test';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const SERVER_ERROR = { status: 500, headers: CORS_HEADERS };
const NOT_FOUND = {
  status: 404,
  headers: CORS_HEADERS,
  json: { code: 'not_found', message: 'Not found.' },
};
const EMPTY_LIST = { items: [], nextCursor: null };

function matchesPath(url, apiPath) {
  return new RegExp(`^${apiPath.replaceAll('*', '[^/]+')}$`).test(new URL(url).pathname);
}

async function patchResponse(route, fields) {
  const response = await route.fetch();
  await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
}

/** Applies the `hold`, `fail`, `empty`, `missing` and `patch` options of a scene to `page`. */
export async function interceptRequests(page, { hold, fail, empty, missing, patch = {} }) {
  const routePath = (apiPath, handler) => page.route((url) => matchesPath(url, apiPath), handler);

  if (hold) await routePath(hold, () => {});
  if (fail) await routePath(fail, (route) => route.fulfill(SERVER_ERROR));
  if (empty) await routePath(empty, (route) => patchResponse(route, EMPTY_LIST));
  if (missing) await routePath(missing, (route) => route.fulfill(NOT_FOUND));
  for (const [apiPath, fields] of Object.entries(patch)) {
    await routePath(apiPath, (route) => patchResponse(route, fields));
  }
}

/** Returns a function that waits until no request is in flight, except those to `heldPath`. */
export function trackRequests(page, heldPath) {
  const pendingRequests = new Set();
  page.on('request', (request) => {
    const isHeld = heldPath && matchesPath(request.url(), heldPath);
    if (request.url().startsWith('http') && !isHeld) pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  const listPendingUrls = () => [...pendingRequests].map((request) => request.url());
  return () => expect.poll(listPendingUrls, { intervals: [50] }).toEqual([]);
}
