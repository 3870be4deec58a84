import { act, waitFor } from '@testing-library/react-native';
import { buildPage } from '../testing/builders/page';
import { renderQueryHook } from '../testing/renderQueryHook';
import { usePagedQuery } from './usePagedQuery';

test('follows nextCursor to the last page', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(buildPage(['first'], 'cursor-1'))
    .mockResolvedValueOnce(buildPage(['second']));
  const { result } = renderQueryHook(() => usePagedQuery({ queryKey: ['list'], fetchPage }));
  await waitFor(() => expect(result.current.hasNextPage).toBe(true));

  await act(() => result.current.fetchNextPage());

  await waitFor(() => expect(result.current.hasNextPage).toBe(false));
  expect(fetchPage.mock.calls).toEqual([[null], ['cursor-1']]);
});
