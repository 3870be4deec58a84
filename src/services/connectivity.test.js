import NetInfo from '@react-native-community/netinfo';
import { apiMock } from '../testing/apiMock';
import { apiClient } from './apiClient';
import { subscribeToConnectivity } from './connectivity';

const onChange = jest.fn();
let unsubscribe;

const emitConnection = (isConnected) => NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
const sendRequest = () => Promise.allSettled([apiClient.get('/me')]);

beforeEach(() => {
  jest.useFakeTimers();
  unsubscribe = subscribeToConnectivity(onChange);
});

afterEach(() => unsubscribe());

test("turns off NetInfo's probe of a third-party host", () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('follows the connection of the device', () => {
  emitConnection(false);
  emitConnection(true);

  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

test('goes offline when a request times out', async () => {
  apiMock.onGet('/me').timeout();

  await sendRequest();

  expect(onChange).toHaveBeenLastCalledWith(false);
});

test('stays online when the server answers with an error', async () => {
  apiMock.onGet('/me').reply(500, { code: 'internal', message: 'Something went wrong.' });

  await sendRequest();

  expect(onChange).not.toHaveBeenCalledWith(false);
});

test('probes an unreachable server until it answers', async () => {
  apiMock.onGet('/me').networkError();
  apiMock.onGet('/healthz').networkErrorOnce().onGet('/healthz').replyOnce(200);
  await sendRequest();

  await jest.runAllTimersAsync();

  expect(onChange.mock.calls).toEqual([[false], [false], [true]]);
});

test('does not probe while the device has no connection', async () => {
  apiMock.onGet('/me').networkError();
  emitConnection(false);
  await sendRequest();

  await jest.runAllTimersAsync();

  expect(apiMock.history.get.map(({ url }) => url)).toEqual(['/me']);
});
