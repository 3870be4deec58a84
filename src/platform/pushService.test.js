import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createPushService } from './pushService';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-notifications', () => {
  const emitter = require('react-native').DeviceEventEmitter;
  let lastResponse = null;
  emitter.addListener('response', (response) => (lastResponse = response));
  return {
    AndroidImportance: { HIGH: 6 },
    addNotificationReceivedListener: (listener) => emitter.addListener('received', listener),
    addNotificationResponseReceivedListener: (listener) =>
      emitter.addListener('response', listener),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

const push = {
  id: 'push-1',
  kind: 'status',
  title: 'At customs',
  body: 'Air fryer',
  packageId: 'package-1',
};
const notification = { request: { content: { data: push } } };
const handler = jest.fn();
let pushService;
let unsubscribe;

beforeEach(async () => {
  await AsyncStorage.clear();
  Notifications.clearLastNotificationResponse();
  pushService = createPushService(AsyncStorage);
});

afterEach(() => unsubscribe?.());

describe('register', () => {
  test('returns the same token after a restart', async () => {
    const firstToken = await pushService.register();

    const secondToken = await createPushService(AsyncStorage).register();

    expect(firstToken).toHaveLength(36);
    expect(secondToken).toBe(firstToken);
  });

  test('returns null when permission is declined', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });

    expect(await pushService.register()).toBeNull();
  });

  test('creates a channel before the permission prompt, on Android only', async () => {
    let channelIdsAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelIdsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
      return { status: 'granted' };
    });

    await pushService.register();

    expect(channelIdsAtPrompt).toEqual(Platform.select({ android: ['updates'], ios: [] }));
  });
});

test('reads the permission status without a prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'undetermined' });

  expect(await pushService.getPermissionStatus()).toBe('undetermined');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('shows a push as an immediate local notification', async () => {
  await pushService.showNotification(push);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'push-1',
    content: { title: 'At customs', body: 'Air fryer', data: push, sound: true },
    trigger: Platform.select({ android: { channelId: 'updates' }, ios: null }),
  });
});

test('shows a banner while the app is in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(notification)).toMatchObject({ shouldShowBanner: true });
});

describe.each([
  ['onReceive', 'received', notification],
  ['onOpen', 'response', { notification }],
])('%s', (method, eventName, event) => {
  test('reports the push', () => {
    unsubscribe = pushService[method](handler);

    DeviceEventEmitter.emit(eventName, event);

    expect(handler.mock.calls).toEqual([[push]]);
  });

  test('reports nothing after unsubscribing', () => {
    pushService[method](handler)();

    DeviceEventEmitter.emit(eventName, event);

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('when a notification launched the app', () => {
  beforeEach(() => DeviceEventEmitter.emit('response', { notification }));

  test('reports it to the first subscriber', () => {
    unsubscribe = pushService.onOpen(handler);

    expect(handler.mock.calls).toEqual([[push]]);
  });

  test('does not report it to a later subscriber', () => {
    pushService.onOpen(jest.fn())();

    unsubscribe = pushService.onOpen(handler);

    expect(handler).not.toHaveBeenCalled();
  });
});

test('reports a permission that can still be requested as undetermined', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: true });

  expect(await pushService.getPermissionStatus()).toBe('undetermined');
});
