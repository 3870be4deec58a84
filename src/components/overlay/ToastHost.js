import { useEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { spacing } from '../../styles/theme';
import { repeatLastToast } from '../../utils/toast';
import { ToastCard } from './ToastCard';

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
 * A host that unmounts passes its visible toast to the host beneath.
 */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isToastVisible = useRef(false);

  useEffect(() => {
    return () => {
      if (isToastVisible.current) repeatLastToast();
    };
  }, []);

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
      onShow={() => (isToastVisible.current = true)}
      onHide={() => (isToastVisible.current = false)}
    />
  );
}
