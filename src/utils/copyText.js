import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { showErrorToast, showSuccessToast } from './toast';

/**
 * Copies `text` to the clipboard and confirms with a haptic and the toast "`label` copied".
 * @param {string} text
 * @param {string} label What the text is, such as "Tracking number".
 */
export async function copyText(text, label) {
  const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
  if (!isCopied) {
    showErrorToast('We couldn’t copy that', 'Please try again.');
    return;
  }
  Haptics.selectionAsync();
  showSuccessToast(`${label} copied`);
}
