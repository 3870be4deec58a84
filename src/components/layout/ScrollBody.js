import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { spacing } from '../../styles/theme';
import { PullToRefresh } from '../feedback/PullToRefresh';
import { Footer } from './Footer';
import { useBottomSpace } from './useBottomSpace';

// Keeps the rest of the focused field and its error message above the keyboard.
const CARET_CLEARANCE = 56;

/** The scrolling body of a Screen, which documents the props. */
export function ScrollBody({ footer, onRefresh, children }) {
  const { tabBarHeight, bottomInset } = useBottomSpace();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.lg + (footer ? 0 : bottomInset);

  return (
    <>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={CARET_CLEARANCE + (footer ? footerHeight - bottomInset : 0)}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        style={styles.scrollView}
        contentContainerStyle={styles.container}
      >
        <View style={[styles.content, { paddingBottom }]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight + bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
