// Android cannot read an AsyncStorage row of about 2 MB. The margin below 1 MB covers the envelope.
const MAX_CONTENT_BYTES = 990_000;

const getByteLength = (value) => new TextEncoder().encode(`${JSON.stringify(value)},`).length;
const isInfinite = (query) => query.queryType === 'infinite';

/**
 * Serializes the cache to under 1 MB. Every query's first page is stored before any later page,
 * and recently updated queries before older ones.
 * @param {import('@tanstack/react-query-persist-client').PersistedClient} persistedClient
 * @returns {string}
 */
export function serializeCache({ clientState, ...envelope }) {
  let remainingBytes = MAX_CONTENT_BYTES;
  function reserveBytes(value) {
    const byteLength = getByteLength(value);
    if (byteLength > remainingBytes) return false;
    remainingBytes -= byteLength;
    return true;
  }

  const queries = clientState.queries
    .map(clearFailure)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => reserveBytes(isInfinite(query) ? limitPages(query, 1) : query))
    .map((query) => (isInfinite(query) ? fitLaterPages(query, reserveBytes) : query));

  return JSON.stringify({ ...envelope, clientState: { ...clientState, queries } });
}

// An error does not survive JSON, and says nothing about the next launch.
function clearFailure(query) {
  const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
  return { ...query, state };
}

function fitLaterPages(query, reserveBytes) {
  const { pages, pageParams } = query.state.data;
  let pageCount = 1;
  while (pageCount < pages.length && reserveBytes([pages[pageCount], pageParams[pageCount]])) {
    pageCount += 1;
  }
  return limitPages(query, pageCount);
}

function limitPages(query, pageCount) {
  const { pages, pageParams } = query.state.data;
  const data = { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
  return { ...query, state: { ...query.state, data } };
}
