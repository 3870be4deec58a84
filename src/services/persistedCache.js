import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { serializeCache } from './serializeCache';

const MAX_AGE_MS = 30 * 24 * 60 * 60_000;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'queryCache',
  serialize: serializeCache,
});

// Tests the data and not the status, so that a query whose last refetch failed is kept.
function shouldDehydrateQuery({ meta, state }) {
  return (
    Boolean(meta?.isPersisted) &&
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt < MAX_AGE_MS
  );
}

/**
 * Restores the queries stored for `userId`, then stores those with `meta.isPersisted` as they change.
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {string} userId
 * @returns {Promise<() => void>} Stops storing.
 */
export async function startPersistingCache(queryClient, userId) {
  // Garbage collection would remove an inactive query from storage as well as from memory.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  const [stopPersisting, restorePromise] = persistQueryClient({
    queryClient,
    persister,
    buster: userId,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  });
  // The library discards an unreadable cache and rejects; the app then starts with an empty one.
  await Promise.allSettled([restorePromise]);
  await queryClient.invalidateQueries({ refetchType: 'none' });
  return stopPersisting;
}

/** Removes the stored queries, and cancels a throttled write that is still pending. */
export async function clearPersistedCache() {
  await persister.removeClient();
}
