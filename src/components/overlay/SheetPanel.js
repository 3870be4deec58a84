import { useEffect, useEffectEvent } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../styles/createStyles';
import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const SLIDE_DISTANCE = 96;

/** The surface of a Sheet, which documents the props. */
export function SheetPanel({ title, subtitle, footer, onClose, onDismissed, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollProps = useFocusedInputScroll();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const notifyDismissed = useEffectEvent(() => onDismissed?.());

  useEffect(() => {
    offset.set(withTiming(0, { duration: 220 }));
    // Modal's own onDismiss is iOS only, but both systems unmount its children after dismissal.
    return () => notifyDismissed();
  }, [offset]);

  return (
    <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, slideStyle]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton
          icon="close"
          label="Close"
          tone="neutral"
          style={styles.close}
          onPress={onClose}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        {...scrollProps}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.content}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  panel: {
    zIndex: 1,
    flexShrink: 1,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  close: { borderRadius: radii.round },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
