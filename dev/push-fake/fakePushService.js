import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { emitEvent, readSetting, subscribeToEvent, writeSetting } from '../previewControls';
import { getPermission, requestPermission } from '../web-adapters/permissions';

const POLL_INTERVAL_MS = 500;

/**
 * Creates a PushService that receives what the dev server's recording sender sent to its token.
 *
 * Settings: `sentPushes` records those sends, and `launchPush` is the notification that launches
 * the app at the next page load. Events: `pushReceive` and `pushOpen`, with a push as the detail.
 *
 * @param {string} apiUrl
 * @returns {import('../../src/platform/types').PushService}
 */
export function createFakePushService(apiUrl) {
  const receivedIds = new Set();
  let isPolling = false;

  // A push arrives both from the sender and, through `showNotification`, from the socket.
  function receivePush(push) {
    if (receivedIds.has(push.id) || getPermission('push').status !== 'granted') return;
    receivedIds.add(push.id);
    emitEvent('pushReceive', push);
  }

  async function pollSends(token) {
    const sentPushes = readSetting('sentPushes') ?? [];
    const newPushes = await fetchSends(apiUrl, { token, offset: sentPushes.length });
    writeSetting('sentPushes', [...sentPushes, ...newPushes]);
    newPushes.forEach(receivePush);
    setTimeout(pollSends, POLL_INTERVAL_MS, token);
  }

  return {
    getPermissionStatus: async () => getPermission('push').status,
    async register() {
      if (requestPermission('push').status !== 'granted') return null;
      const token = readSetting('pushToken') ?? randomUUID();
      writeSetting('pushToken', token);
      if (!isPolling) pollSends(token);
      isPolling = true;
      return token;
    },
    onReceive: (handler) => subscribeToEvent('pushReceive', handler),
    onOpen(handler) {
      const launchPush = readSetting('launchPush');
      writeSetting('launchPush', null);
      if (launchPush) handler(launchPush);
      return subscribeToEvent('pushOpen', handler);
    },
    showNotification: async (push) => receivePush(push),

    dismissNotifications: async () => writeSetting('launchPush', null),
  };
}

async function fetchSends(apiUrl, params) {
  try {
    const response = await axios.get(`${apiUrl}/dev/pushes`, { params });
    return response.data.items;
  } catch {
    // The browser is offline or the server is restarting; the next poll uses the same offset.
    return [];
  }
}
