import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const DEFAULT_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

let lastToast;

function showToast(type, title, detail) {
  const visibilityTime = type === 'error' ? ERROR_DURATION_MS : DEFAULT_DURATION_MS;
  lastToast = { type, text1: title, text2: detail, visibilityTime };
  Toast.show(lastToast);
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}

/** @type {(title: string, detail?: string) => void} */
export const showSuccessToast = (title, detail) => showToast('success', title, detail);

/** @type {(title: string, detail?: string) => void} */
export const showErrorToast = (title, detail) => showToast('error', title, detail);

/** @type {(title: string, detail?: string) => void} */
export const showInfoToast = (title, detail) => showToast('info', title, detail);

/** Shows the latest toast again, on the topmost ToastHost. */
export function repeatLastToast() {
  Toast.show(lastToast);
}
