import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'updates';
const INSTALLATION_ID_KEY = 'installationId';

/**
 * Creates a PushService that has no provider: its token is an installation id, and it presents
 * pushes as local notifications.
 * @param {import('./types').SecureStorage} storage
 * @returns {import('./types').PushService}
 */
export function createPushService(storage) {
  // Without a handler, the system hides a notification while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermissionStatus,
    register: async () => ((await requestPermission()) ? getInstallationId(storage) : null),
    onReceive,
    onOpen,
    showNotification,
    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
  };
}

// Android 13 and later report "denied" before the app has asked.
async function getPermissionStatus() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

async function requestPermission() {
  // Android 13 shows the permission prompt only after a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Package updates and support replies',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { status } = await Notifications.requestPermissionsAsync();
  return status === 'granted';
}

async function getInstallationId(storage) {
  const storedId = await storage.getItem(INSTALLATION_ID_KEY);
  if (storedId) return storedId;
  const installationId = randomUUID();
  await storage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

function onReceive(handler) {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    handler(notification.request.content.data),
  );
  return () => subscription.remove();
}

function onOpen(handler) {
  function handleResponse({ notification }) {
    // Otherwise the next subscriber, possibly another account, would receive this response again.
    Notifications.clearLastNotificationResponse();
    handler(notification.request.content.data);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

async function showNotification(push) {
  await Notifications.scheduleNotificationAsync({
    // A push that is delivered twice replaces its first notification.
    identifier: push.id,
    content: { title: push.title, body: push.body, data: push, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}
