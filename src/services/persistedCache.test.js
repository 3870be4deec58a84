import { clearPersistedCache, startPersistingCache } from './persistedCache';
import { createQueryClient } from './queryClient';

const DAY_MS = 24 * 60 * 60_000;
const queryKey = ['packages'];
const meta = { resources: ['package'], isPersisted: true };

let stopPersisting;

async function launchApp(userId = 'user-1') {
  await jest.advanceTimersByTimeAsync(5000);
  stopPersisting?.();
  const queryClient = createQueryClient();
  stopPersisting = await startPersistingCache(queryClient, userId);
  return queryClient;
}

function fetchPackages(queryClient, options) {
  const request = queryClient.query({ queryKey, queryFn: async () => ['shoes'], meta, ...options });
  return Promise.allSettled([request]);
}

jest.useFakeTimers();
beforeEach(clearPersistedCache);

test('restores a persisted query', async () => {
  await fetchPackages(await launchApp());

  const queryClient = await launchApp();

  expect(queryClient.getQueryData(queryKey)).toEqual(['shoes']);
});

test('restores a query as stale, with its meta', async () => {
  await fetchPackages(await launchApp());

  const query = (await launchApp()).getQueryCache().find({ queryKey });

  expect(query.isStale()).toBe(true);
  expect(query.meta).toEqual(meta);
});

test('keeps a restored query that no screen opens', async () => {
  await fetchPackages(await launchApp());
  await launchApp();

  await jest.advanceTimersByTimeAsync(29 * DAY_MS);

  expect((await launchApp()).getQueryData(queryKey)).toEqual(['shoes']);
});

test('keeps a query whose last refetch failed', async () => {
  const queryClient = await launchApp();
  await fetchPackages(queryClient);

  await fetchPackages(queryClient, { staleTime: 0, queryFn: () => Promise.reject(new Error()) });

  const state = (await launchApp()).getQueryState(queryKey);
  expect(state).toMatchObject({ status: 'success', data: ['shoes'] });
});

test('does not store a query without isPersisted', async () => {
  await fetchPackages(await launchApp(), { meta: { resources: ['package'] } });

  expect((await launchApp()).getQueryData(queryKey)).toBeUndefined();
});

test("does not restore another account's cache", async () => {
  await fetchPackages(await launchApp('user-1'));

  expect((await launchApp('user-2')).getQueryData(queryKey)).toBeUndefined();
});

test('discards a cache that is older than 30 days', async () => {
  await fetchPackages(await launchApp());

  await jest.advanceTimersByTimeAsync(31 * DAY_MS);

  expect((await launchApp()).getQueryData(queryKey)).toBeUndefined();
});
