import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Renders its children above everything, an open Sheet included. iOS refuses to present a Modal
 * beside another, so there the layer is a window overlay.
 * @param {{ label: string, onRequestClose: () => void, children: React.ReactNode }} props
 */
export function DialogLayer({ label, onRequestClose, children }) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
