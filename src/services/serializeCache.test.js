import { dehydrate, QueryClient } from '@tanstack/react-query';
import { serializeCache } from './serializeCache';

async function buildCache(lists) {
  const queryClient = new QueryClient();
  for (const { name, pageCount, pageText } of lists) {
    jest.advanceTimersByTime(1);
    await queryClient.infiniteQuery({
      queryKey: [name],
      queryFn: () => pageText,
      initialPageParam: 0,
      getNextPageParam: (_page, pages) => pages.length,
      pages: pageCount,
    });
  }
  return { buster: 'user-1', timestamp: Date.now(), clientState: dehydrate(queryClient) };
}

function getPageCounts(serializedCache) {
  const { queries } = JSON.parse(serializedCache).clientState;
  return Object.fromEntries(
    queries.map(({ queryKey, state }) => [queryKey, state.data.pages.length]),
  );
}

jest.useFakeTimers();

test('stores every first page before any later page', async () => {
  const pageText = 'x'.repeat(300_000);
  const cache = await buildCache([
    { name: 'older', pageCount: 3, pageText },
    { name: 'newer', pageCount: 3, pageText },
  ]);

  expect(getPageCounts(serializeCache(cache))).toEqual({ newer: 2, older: 1 });
});

test('drops the oldest query when the first pages exceed the limit', async () => {
  const pageText = 'x'.repeat(600_000);
  const cache = await buildCache([
    { name: 'older', pageCount: 1, pageText },
    { name: 'newer', pageCount: 1, pageText },
  ]);

  expect(getPageCounts(serializeCache(cache))).toEqual({ newer: 1 });
});

test('stays under 1 MB with multi-byte text', async () => {
  const cache = await buildCache([{ name: 'list', pageCount: 50, pageText: '广'.repeat(10_000) }]);

  expect(new TextEncoder().encode(serializeCache(cache)).length).toBeLessThan(1_000_000);
});
