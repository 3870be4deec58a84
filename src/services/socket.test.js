import { focusManager } from '@tanstack/react-query';
import { FakeWebSocket } from '../testing/FakeWebSocket';
import { setApiUrl } from './apiClient';
import { openSocket } from './socket';

const onChange = jest.fn();
const onRevoked = jest.fn();
let closeSocket;

function measureReconnectDelay() {
  const closedAt = Date.now();
  FakeWebSocket.latest.emitClose();
  jest.runAllTimers();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  setApiUrl('https://api.example.com');
  closeSocket = openSocket({ token: 'abc', onChange, onRevoked });
  FakeWebSocket.latest.emitOpen();
});

afterEach(() => closeSocket());

test('sends the token as the first message and not in the URL', () => {
  expect(FakeWebSocket.latest.url).toBe('wss://api.example.com/ws');
  expect(FakeWebSocket.latest.send.mock.calls).toEqual([['{"token":"abc"}']]);
});

test('reports a burst once', () => {
  ['package', 'notification', 'package'].forEach((name) => FakeWebSocket.latest.emitChange(name));
  jest.runAllTimers();

  expect(onChange.mock.calls).toEqual([[['package', 'notification']]]);
});

test('keeps reporting during a steady stream', () => {
  for (let index = 0; index < 9; index += 1) {
    FakeWebSocket.latest.emitChange('package');
    jest.advanceTimersByTime(50);
  }

  expect(onChange).toHaveBeenCalledTimes(3);
});

test('doubles the reconnect delay up to a limit', () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(0);

  const delays = Array.from({ length: 6 }, measureReconnectDelay);

  random.mockRestore();
  expect(delays).toEqual([500, 1000, 2000, 4000, 7500, 7500]);
});

test('reports every live resource after a reconnect', () => {
  measureReconnectDelay();

  FakeWebSocket.latest.emitOpen();
  jest.runAllTimers();

  expect(onChange).toHaveBeenCalledWith(expect.arrayContaining(['package', 'supportThread']));
});

test('reports a revoked session instead of reconnecting', () => {
  FakeWebSocket.latest.emitClose(4401);
  jest.runAllTimers();

  expect(onRevoked).toHaveBeenCalledTimes(1);
  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('does not reconnect after it is closed', () => {
  closeSocket();

  FakeWebSocket.latest.emitClose(1000);
  jest.runAllTimers();

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('replaces the socket when the app returns to the foreground', () => {
  focusManager.setFocused(false);

  focusManager.setFocused(true);

  expect(FakeWebSocket.instances.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

test('stays closed when the app returns to the foreground', () => {
  focusManager.setFocused(false);
  closeSocket();

  focusManager.setFocused(true);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
