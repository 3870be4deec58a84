import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../styles/createStyles';
import { spacing } from '../../styles/theme';
import { SheetPanel } from './SheetPanel';
import { ToastHost } from './ToastHost';

/**
 * A bottom sheet that scrolls and stays above the keyboard. Its children mount only while it is
 * open. Toasts, `useConfirm` and a Sheet among its children all appear above it.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {() => void} props.onClose Called by the close button, the scrim and Android's back button.
 * @param {() => void} [props.onDismissed] Called once the sheet is gone. iOS can present a sibling
 *   Sheet or a system picker only from then on.
 * @param {React.ReactNode} [props.footer] Stays in view below the scrolling children.
 */
export function Sheet({ visible, title, onClose, ...panelProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={visible}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
      >
        <SheetPanel title={title} onClose={onClose} {...panelProps} />
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      </KeyboardAvoidingView>
      {visible && <ToastHost />}
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
}));
