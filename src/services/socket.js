import { focusManager } from '@tanstack/react-query';
import { apiClient } from './apiClient';

const LIVE_RESOURCES = [
  'package',
  'notification',
  'deliveryRequest',
  'supportThread',
  'manifest',
  'user',
  'deletionRequest',
];
const REVOKED_CLOSE_CODE = 4401;
const BATCH_WINDOW_MS = 150;
const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 15_000;

/**
 * Keeps the live-update socket open, and reports the changed resources in batches.
 * @param {object} options
 * @param {string} options.token
 * @param {(resources: string[]) => void} options.onChange
 * @param {() => void} options.onRevoked
 * @returns {() => void} Closes the socket and stops reconnecting.
 */
export function openSocket({ token, onChange, onRevoked }) {
  const batch = createBatch(onChange);
  let socket;
  let reconnectTimer;
  let failureCount = 0;

  function connect() {
    socket = new WebSocket(apiClient.getUri({ url: '/ws' }).replace(/^http/, 'ws'));
    socket.onopen = handleOpen;
    socket.onmessage = ({ data }) => batch.add(JSON.parse(data).resource);
    socket.onclose = handleClose;
  }

  function handleOpen() {
    socket.send(JSON.stringify({ token }));
    // The server does not replay what changed while the socket was closed.
    if (failureCount > 0) LIVE_RESOURCES.forEach(batch.add);
    failureCount = 0;
  }

  function handleClose({ code }) {
    if (code === REVOKED_CLOSE_CODE) {
      onRevoked();
      return;
    }
    reconnectTimer = setTimeout(connect, getBackoffMs(failureCount));
    failureCount += 1;
  }

  function disconnect() {
    clearTimeout(reconnectTimer);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  }

  connect();
  // The client never writes, so it cannot detect a connection that was lost in the background.
  const unsubscribeFromFocus = focusManager.subscribe((isForeground) => {
    if (!isForeground) return;
    disconnect();
    connect();
  });

  return () => {
    unsubscribeFromFocus();
    batch.cancel();
    disconnect();
  };
}

// Jitter spreads the clients' reconnections after a server restart.
function getBackoffMs(failureCount) {
  const limitMs = Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return limitMs * (0.5 + Math.random() / 2);
}

// The first message opens the window and later ones do not extend it, so a steady stream flushes too.
function createBatch(onFlush) {
  const resources = new Set();
  let flushTimer;

  function flush() {
    const changedResources = [...resources];
    resources.clear();
    onFlush(changedResources);
  }

  return {
    add(resource) {
      if (resources.size === 0) flushTimer = setTimeout(flush, BATCH_WINDOW_MS);
      resources.add(resource);
    },
    cancel: () => clearTimeout(flushTimer),
  };
}
