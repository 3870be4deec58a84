import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

// A pending garbage-collection timer must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// A failed read shows its error only after 1.5 s of retries.
configure({ asyncUtilTimeout: 15_000 });

notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(() => onlineManager.setOnline(true));

/** Sets the value of `useIsOnline`. */
export async function setOnline(isOnline) {
  await act(async () => onlineManager.setOnline(isOnline));
}
