import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { spacing } from '../../styles/theme';
import { showActiveToast } from '../../utils/toast';
import { ToastCard } from './ToastCard';
import { useIsTopmostHost } from './useIsTopmostHost';

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
function renderToast({ isVisible, text1, text2 }, icon, tone) {
  return isVisible ? <ToastCard icon={icon} tone={tone} title={text1} detail={text2} /> : null;
}

const TOAST_CONFIG = {
  success: (toast) => renderToast(toast, 'checkmark-circle', 'success'),
  error: (toast) => renderToast(toast, 'alert-circle', 'danger'),
  info: (toast) => renderToast(toast, 'information-circle', 'info'),
};

/**
 * Displays toasts. The app mounts one, and so does each Sheet, because a Modal covers the app's.
 * Only the topmost host mounts a Toast, since the library targets whichever instance rendered last.
 */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isTopmost = useIsTopmostHost();

  useEffect(() => {
    if (isTopmost) showActiveToast();
  }, [isTopmost]);

  return isTopmost ? <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} /> : null;
}
