import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const DEFAULT_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

let activeToast = null;

/** Shows the toast that has not yet expired, if any, on the topmost ToastHost. */
export function showActiveToast() {
  if (activeToast) Toast.show(activeToast);
}

export function clearActiveToast() {
  activeToast = null;
}

function showToast(type, title, detail) {
  const visibilityTime = type === 'error' ? ERROR_DURATION_MS : DEFAULT_DURATION_MS;
  activeToast = { type, text1: title, text2: detail, visibilityTime, onHide: clearActiveToast };
  showActiveToast();
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}

/** @type {(title: string, detail?: string) => void} */
export const showSuccessToast = (title, detail) => showToast('success', title, detail);

/** @type {(title: string, detail?: string) => void} */
export const showErrorToast = (title, detail) => showToast('error', title, detail);

/** @type {(title: string, detail?: string) => void} */
export const showInfoToast = (title, detail) => showToast('info', title, detail);
