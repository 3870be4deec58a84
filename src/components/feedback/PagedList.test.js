import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Text } from '../base/Text';
import { PagedList } from './PagedList';

jest.useFakeTimers();

const error = new Error('The server is busy.');
const data = { pages: [{ items: [{ id: 'Air fryer' }] }, { items: [{ id: 'School books' }] }] };

async function renderList(queryState) {
  const query = { refetch: jest.fn(), fetchNextPage: jest.fn(), ...queryState };
  await renderAsync(
    <PagedList
      query={query}
      empty={<Text>No packages</Text>}
      renderItem={({ item }) => <Text>{item.id}</Text>}
    />,
  );
  return query;
}

test('shows a skeleton until the first page arrives', async () => {
  await renderList({});

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty state when there are no items', async () => {
  await renderList({ data: { pages: [{ items: [] }] } });

  expect(screen.getByText('No packages')).toBeOnTheScreen();
});

test('shows the cause when the first page fails', async () => {
  await renderList({ isError: true, error });

  expect(screen.getByText(error.message)).toBeOnTheScreen();
});

test('explains a first page that is paused offline', async () => {
  await renderList({ isPaused: true });

  expect(screen.getByText(/back online/)).toBeOnTheScreen();
});

test('keeps the rows of every page after a failed refetch', async () => {
  await renderList({ data, isError: true, error });

  expect(screen.getByText('Air fryer')).toBeOnTheScreen();
  expect(screen.getByText('School books')).toBeOnTheScreen();
});

test('loads the next page when the end is in view', async () => {
  const query = await renderList({ data, hasNextPage: true });

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

test('retries a failed next page only on request', async () => {
  const query = await renderList({ data, hasNextPage: true, isFetchNextPageError: true, error });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});
