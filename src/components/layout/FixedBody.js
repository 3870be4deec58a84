import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Footer } from './Footer';
import { useBottomSpace } from './useBottomSpace';

/** The non-scrolling body of a Screen, which documents the props. The keyboard shrinks it. */
export function FixedBody({ footer, children }) {
  const { bottomInset } = useBottomSpace();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>{children}</View>
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
