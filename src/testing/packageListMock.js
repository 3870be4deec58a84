import { apiMock } from './apiMock';
import { buildCounts } from './builders/home';
import { buildPage } from './builders/page';

function buildListResponse(parcels, { pinned, cursor, limit }) {
  const matches = parcels.filter((parcel) => (parcel.pinnedOrder !== null) === pinned);
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  const nextCursor = endIndex < matches.length ? String(endIndex) : null;
  return buildPage(matches.slice(startIndex, endIndex), nextCursor);
}

/**
 * Answers the requests of a customer's package list. A cursor is the index of its page's first row.
 * @param {(params: object) => import('../services/schema').Package[]} findPackages
 * @param {Partial<import('../services/schema').PackageSummary>} [summary] By default, every match counts as in transit.
 */
export function mockPackageList(findPackages, summary) {
  apiMock
    .onGet('/packages')
    .reply(({ params }) => [200, buildListResponse(findPackages(params), params)]);
  apiMock.onGet('/packages/summary').reply(({ params }) => {
    const counts = buildCounts({ inTransit: findPackages(params).length });
    return [200, { counts, tags: [], ...summary }];
  });
}

/** Returns the query parameters of each request for a page of unpinned packages, oldest first. */
export function getPageRequestParams() {
  return apiMock.history.get
    .map(({ params }) => params)
    .filter((params) => params?.pinned === false);
}
