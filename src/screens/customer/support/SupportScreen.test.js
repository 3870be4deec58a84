import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildPackage } from '../../../testing/builders/package';
import { buildPage } from '../../../testing/builders/page';
import { buildMessage, buildThread } from '../../../testing/builders/support';
import { fillFields, pressButton } from '../../../testing/interactions';
import { setOnline } from '../../../testing/queryEnvironment';
import { renderScreen } from '../../../testing/renderScreen';
import { SupportScreen } from './SupportScreen';

jest.mock('expo-crypto', () => require('node:crypto'));

const THREAD_PATH = '/support-threads/user-1';
const MESSAGES_PATH = `${THREAD_PATH}/messages`;

const getSentValues = (name) => apiMock.history.post.map(({ data }) => data.get(name));

async function renderThread({ page = buildPage([]), thread = buildThread(), params } = {}) {
  apiMock.onGet(THREAD_PATH).reply(200, thread);
  apiMock.onGet(MESSAGES_PATH, { params: { cursor: null } }).reply(200, page);
  return renderScreen(SupportScreen, { params });
}

async function sendText(text) {
  fillFields({ Message: text });
  await pressButton('Send');
}

test('invites the first message', async () => {
  await renderThread();

  expect(await screen.findByText('How can we help?')).toBeOnTheScreen();
});

test('retries a failed message under the same client id', async () => {
  apiMock.onPost(MESSAGES_PATH).timeout();
  await renderThread();
  await sendText('Hello');

  await pressButton('Retry');

  const [firstId] = getSentValues('clientId');
  expect(getSentValues('clientId')).toEqual([expect.any(String), firstId]);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('clears the failure of a message that reached the server before the timeout', async () => {
  const page = buildPage([]);
  apiMock.onPost(MESSAGES_PATH).reply(({ data }) => {
    page.items.push(buildMessage({ clientId: data.get('clientId') }));
    return [504];
  });
  await renderThread({ page });

  await sendText('Where is my barrel?');

  expect(await screen.findByText(/Seen$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('deletes a failed message after asking', async () => {
  apiMock.onPost(MESSAGES_PATH).timeout();
  await renderThread();
  await sendText('Hello');

  await pressButton('Delete');
  await pressButton('Delete message');

  expect(await screen.findByText('How can we help?')).toBeOnTheScreen();
});

test('links only the next message to the package that was asked about', async () => {
  const parcel = buildPackage();
  apiMock.onGet(`/packages/${parcel.id}`).reply(200, parcel);
  apiMock
    .onPost(MESSAGES_PATH)
    .reply(({ data }) => [201, buildMessage({ clientId: data.get('clientId') })]);
  await renderThread({ params: { packageId: parcel.id } });

  await sendText('Is it damaged?');
  await sendText('When do you open?');

  expect(getSentValues('packageId')).toEqual([parcel.id, null]);
});

test('refuses a message that is too long', async () => {
  await renderThread();

  fillFields({ Message: 'a'.repeat(4002) });

  expect(screen.getByText('This message is 2 characters too long.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('says why a message cannot be sent offline', async () => {
  await renderThread();
  fillFields({ Message: 'Hello' });

  await setOnline(false);

  expect(screen.getByText('Connect to send a message.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('marks replies as read', async () => {
  await renderThread({ thread: buildThread({ unreadByUser: 2 }) });

  await waitFor(() => expect(getRequestBodies('post', `${THREAD_PATH}/read`)).toHaveLength(1));
});

test('loads older messages at the top of the list', async () => {
  const olderPage = buildPage([buildMessage({ id: 'older', text: 'Good morning' })]);
  apiMock.onGet(MESSAGES_PATH, { params: { cursor: 'next' } }).reply(200, olderPage);
  await renderThread({ page: buildPage([buildMessage()], 'next') });

  fireEvent(await screen.findByText('Where is my barrel?'), 'endReached');

  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
});
