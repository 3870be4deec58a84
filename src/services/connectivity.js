import NetInfo from '@react-native-community/netinfo';
import { apiClient } from './apiClient';

const PROBE_INTERVAL_MS = 3000;

/**
 * Reports whether the device has a connection and the server answered the latest request.
 * @param {(isOnline: boolean) => void} onChange
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToConnectivity(onChange) {
  let isSubscribed = true;
  let hasConnection = true;
  let probeTimer;

  // The interceptor below records the outcome of the probe.
  const probeServer = () => apiClient.get('/healthz').catch(() => {});

  function reportReachability(isReachable) {
    if (!isSubscribed) return;
    clearTimeout(probeTimer);
    if (hasConnection && !isReachable) probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
    onChange(hasConnection && isReachable);
  }

  const interceptorId = apiClient.interceptors.response.use(
    (body) => {
      reportReachability(true);
      return body;
    },
    (error) => {
      if (error.code !== 'cancelled') reportReachability(error.code !== 'unreachable');
      throw error;
    },
  );

  // By default NetInfo polls a Google host to compute `isInternetReachable`, which is unused here.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === hasConnection) return;
    hasConnection = isConnected;
    reportReachability(isConnected);
  });

  return () => {
    isSubscribed = false;
    clearTimeout(probeTimer);
    apiClient.interceptors.response.eject(interceptorId);
    unsubscribeFromNetInfo();
  };
}
