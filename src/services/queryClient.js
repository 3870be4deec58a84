import { focusManager, MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { subscribeToConnectivity } from './connectivity';

const MAX_READ_RETRIES = 2;
// A deletion request is part of its user, and completing it erases the user's other records.
const IMPLIED_CHANGES = {
  deletionRequest: ['user', 'package', 'deliveryRequest', 'supportThread'],
};

const defaultOptions = {
  queries: {
    // The default mode pauses offline, which would leave an uncached screen loading without end.
    networkMode: 'always',
    staleTime: 30_000,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    retry: (failureCount, error) =>
      failureCount < MAX_READ_RETRIES && (error.code === 'unreachable' || error.status >= 500),
    retryDelay: (failureCount) => 500 * 2 ** failureCount,
  },
  // The default mode queues an offline write and sends it on reconnect.
  mutations: { networkMode: 'always' },
};

/**
 * A query declares `meta.resources`, and a mutation `meta.changedResources`. A settled mutation
 * refreshes the queries that share a resource with it.
 * @returns {QueryClient}
 */
export function createQueryClient() {
  const mutationCache = new MutationCache({
    // Also on failure: after a conflict or a timeout, the cached data may be out of date.
    onSettled: (_data, _error, _variables, _context, mutation) => {
      invalidateResources(queryClient, mutation.meta?.changedResources ?? []);
    },
  });
  const queryClient = new QueryClient({ defaultOptions, mutationCache });
  return queryClient;
}

/**
 * Refetches the active queries that depend on any of `resources`, and marks the inactive ones stale.
 * @param {QueryClient} queryClient
 * @param {string[]} resources
 */
export async function invalidateResources(queryClient, resources) {
  const changes = resources.flatMap((resource) => [resource, ...(IMPLIED_CHANGES[resource] ?? [])]);
  const queries = queryClient.getQueryCache().findAll({
    predicate: ({ meta }) => changes.some((resource) => meta?.resources?.includes(resource)),
  });
  await Promise.all(queries.map((query) => invalidateQuery(queryClient, query)));
}

// A request in flight may predate the change, so another follows it. Cancelling it instead would
// let a steady stream of changes keep every response from arriving.
async function invalidateQuery(queryClient, query) {
  if (query.state.fetchStatus === 'fetching') await Promise.allSettled([query.promise]);
  await queryClient.invalidateQueries(
    { predicate: (candidate) => candidate === query },
    { cancelRefetch: false },
  );
}

/**
 * Makes React Query follow the connectivity and the foreground state of the device.
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToDeviceState() {
  const unsubscribe = subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline));
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state !== 'background');
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
